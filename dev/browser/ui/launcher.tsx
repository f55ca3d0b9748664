import { useFonts } from "expo-font";
import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";

import { Logo } from "@/components/ui/logo";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { FONT_ASSETS } from "@/constants/font-assets";
import { COLORS_BY_SCHEME, RADII, SPACING } from "@/constants/theme";
import { WALLPAPER_COLORS } from "@/constants/widget-styles";
import { useClock } from "@/hooks/device/use-clock";
import { createStylesHook, useScheme } from "@/hooks/ui/use-theme";

import type { SimulatedPhone } from "../SimulatedPhone";
import { LauncherWidgets } from "./launcher-widgets";
import { NotificationBanners } from "./notification-banners";

const APP_ICON_SIZE = 62;

type LauncherProps = { phone: SimulatedPhone };

/** The phone's home screen: the time, notifications, every widget and the app's icon. */
export function Launcher({ phone }: LauncherProps): ReactNode {
  const styles = useStyles();
  const scheme = useScheme();
  const { now, timeZone } = useClock();

  const [areFontsLoaded] = useFonts(FONT_ASSETS);

  if (!areFontsLoaded) return null;
  return (
    <LinearGradient role="main" aria-label="Home screen" colors={WALLPAPER_COLORS[scheme]} style={styles.screen}>
      <View>
        <Text variant="heading" align="center">
          {now.toLocaleDateString("en-US", { timeZone, weekday: "long", month: "long", day: "numeric" })}
        </Text>
        <Text variant="display" align="center">
          {now.toLocaleTimeString("en-US", { timeZone, timeStyle: "short" })}
        </Text>
      </View>
      <ScrollView contentContainerStyle={styles.content}>
        <NotificationBanners phone={phone} />
        <LauncherWidgets onOpen={(url) => phone.openApp(url)} />
      </ScrollView>
      <Touchable aria-label="Open Lovesprig" style={styles.appButton} onPress={() => phone.openApp()}>
        <View style={styles.appIcon}>
          <Logo size={APP_ICON_SIZE * 0.75} />
        </View>
        <Text variant="label">Lovesprig</Text>
      </Touchable>
    </LinearGradient>
  );
}

const useStyles = createStylesHook(() => ({
  screen: { flex: 1, gap: SPACING.xl, paddingTop: 2 * SPACING.xl, paddingBottom: SPACING.xl },
  content: { gap: SPACING.lg, paddingHorizontal: SPACING.xl },
  appButton: { alignSelf: "center", alignItems: "center", gap: SPACING.xs },
  appIcon: {
    width: APP_ICON_SIZE,
    height: APP_ICON_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.control,
    backgroundColor: COLORS_BY_SCHEME.light.surfaceTint,
  },
}));
