import { isPremiumActive } from "@lovesprig/core";
import { DefaultTheme, NavigationContainer, type Theme } from "@react-navigation/native";
import { type ReactNode, useMemo } from "react";
import { StyleSheet } from "react-native";

import { FadeInView } from "@/components/ui/fade-in-view";
import { COLORS_BY_SCHEME, type ColorScheme } from "@/constants/theme";
import { useClock } from "@/hooks/use-clock";
import { CoupleContext, type CoupleContextValue } from "@/hooks/use-couple";
import { useResource } from "@/hooks/use-resource";
import { useServices } from "@/hooks/use-services";
import { useStore } from "@/hooks/use-store";
import { useScheme } from "@/hooks/use-theme";

import { AccountNavigator } from "./account-navigator";
import { CoupleNavigator } from "./couple-navigator";

function createNavigationTheme(scheme: ColorScheme): Theme {
  const { primary, background, surface, text, border, danger } = COLORS_BY_SCHEME[scheme];
  return {
    ...DefaultTheme,
    dark: scheme === "dark",
    colors: { primary, background, card: surface, text, border, notification: danger },
  };
}

function useCoupleContextValue(): CoupleContextValue | null {
  const profile = useResource("profile");
  const scope = useStore(useServices().coupleScopes);
  const hasPremium = isPremiumActive(profile?.couple?.premiumUntil ?? null, useClock().now);
  return useMemo(
    () =>
      scope && profile?.couple?.id === scope.coupleId
        ? { ...scope, user: profile.user, couple: profile.couple, hasPremium }
        : null,
    [profile, scope, hasPremium],
  );
}

/** The tree is keyed by couple, so that no screen state outlives a pairing. */
export function RootNavigator(): ReactNode {
  const scheme = useScheme();
  const theme = useMemo(() => createNavigationTheme(scheme), [scheme]);
  const coupleContext = useCoupleContextValue();
  return (
    <FadeInView key={coupleContext?.coupleId} style={styles.container}>
      <CoupleContext value={coupleContext}>
        <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
          {coupleContext ? <CoupleNavigator /> : <AccountNavigator />}
        </NavigationContainer>
      </CoupleContext>
    </FadeInView>
  );
}

const styles = StyleSheet.create({ container: { flex: 1 } });
