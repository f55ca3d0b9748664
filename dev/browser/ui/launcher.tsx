import { useFonts } from "expo-font";
import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import { ScrollView, useWindowDimensions, View } from "react-native";

import { Logo } from "@/components/ui/logo";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { WIDGET_PREVIEW_SIZE, WidgetPreview } from "@/components/widgets/widget-preview";
import { FONT_ASSETS } from "@/constants/font-assets";
import { COLORS_BY_SCHEME, RADII, SPACING } from "@/constants/theme";
import { useClock } from "@/hooks/device/use-clock";
import { createStylesHook, useScheme } from "@/hooks/ui/use-theme";
import { useWidgetProps } from "@/hooks/widgets/use-widget-props";

import type { SimulatedPhone } from "../SimulatedPhone";
import { NotificationBanners } from "./notification-banners";

const WALLPAPER_COLORS = { light: ["#F6C6D4", "#C9D3F2"], dark: ["#4A2C44", "#1C2240"] } as const;
const APP_ICON_SIZE = 62;

type LauncherProps = { phone: SimulatedPhone };

/** The phone's home screen: the time, both widgets, notifications and the app's icon. */
export function Launcher({ phone }: LauncherProps): ReactNode {
  const styles = useStyles();
  const scheme = useScheme();
  const { now, timeZone } = useClock();
  const widgets = useWidgetProps();
  const widgetSize = Math.min(WIDGET_PREVIEW_SIZE, (useWindowDimensions().width - 3 * SPACING.xl) / 2);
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
      <View style={styles.widgets}>
        {Object.entries(widgets).map(([kind, widget]) => (
          <Touchable key={kind} testID={`${kind}-widget`} onPress={() => phone.openApp(widget.url)}>
            <WidgetPreview widget={widget} size={widgetSize} />
          </Touchable>
        ))}
      </View>
      <ScrollView contentContainerStyle={styles.notifications}>
        <NotificationBanners phone={phone} />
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
  widgets: { flexDirection: "row", justifyContent: "center", gap: SPACING.xl },
  notifications: { paddingHorizontal: SPACING.xl, paddingBottom: SPACING.xl },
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
