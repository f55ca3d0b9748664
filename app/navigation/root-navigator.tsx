import { DefaultTheme, NavigationContainer, type NavigationState, type Theme } from "@react-navigation/native";
import { useMemo, useState, type ReactNode } from "react";
import { StyleSheet } from "react-native";

import { FadeInView } from "@/components/ui/fade-in-view";
import { COLORS_BY_SCHEME, type ColorScheme } from "@/constants/theme";
import { CoupleContext, useCoupleContextValue } from "@/hooks/couple/use-couple";
import { useUnusedInvitationNotice } from "@/hooks/invitations/use-received-invitation";
import { useActiveLocale } from "@/hooks/language/use-language";
import { useScheme } from "@/hooks/ui/use-theme";
import { Store } from "@/services/async/Store";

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

/** `t` is not reactive, so a change of locale mounts the screens again, on the routes that were open. */
function LocalizedContainer({ children }: { children: ReactNode }): ReactNode {
  const scheme = useScheme();
  const theme = useMemo(() => createNavigationTheme(scheme), [scheme]);
  const { formatTag } = useActiveLocale();
  const [navigationState] = useState(() => new Store<NavigationState | undefined>(undefined));
  return (
    <NavigationContainer
      key={formatTag}
      initialState={navigationState.getValue()}
      onStateChange={(state) => navigationState.setValue(state)}
      theme={theme}
      documentTitle={{ enabled: false }}
    >
      {children}
    </NavigationContainer>
  );
}

/** The tree is keyed by couple, so that no screen state outlives a pairing. */
export function RootNavigator(): ReactNode {
  const coupleContext = useCoupleContextValue();
  useUnusedInvitationNotice();
  return (
    <FadeInView key={coupleContext?.couple.id} style={styles.container}>
      <CoupleContext value={coupleContext}>
        <LocalizedContainer>{coupleContext ? <CoupleNavigator /> : <AccountNavigator />}</LocalizedContainer>
      </CoupleContext>
    </FadeInView>
  );
}

const styles = StyleSheet.create({ container: { flex: 1 } });
