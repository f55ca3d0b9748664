import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import type { ReactNode } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { DatesScreen } from "@/app/dates-screen";
import { GardenScreen } from "@/app/garden-screen";
import { HistoryScreen } from "@/app/history-screen";
import { HomeScreen } from "@/app/home-screen";
import { playHaptic } from "@/components/ui/haptics";
import { Icon } from "@/components/ui/icon";
import { FONTS, SIZES } from "@/constants/theme";
import { useColors } from "@/hooks/use-theme";

import type { TabRoutes } from "./routes";
import { useAppLinks } from "./use-app-links";
import { usePhotoRecovery } from "./use-photo-recovery";
import { useRecoveryKeyPrompt } from "./use-recovery-key-prompt";

const TAB_ICONS = { Home: "heart", History: "albums", Garden: "leaf", Dates: "calendar" } as const;

const Tabs = createBottomTabNavigator<TabRoutes>();

export function TabNavigator(): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  useAppLinks();
  useRecoveryKeyPrompt();
  usePhotoRecovery();
  return (
    <Tabs.Navigator
      screenListeners={{ tabPress: () => playHaptic("selection") }}
      screenOptions={({ route: { name } }) => ({
        headerShown: false,
        tabBarAccessibilityLabel: name,
        tabBarActiveTintColor: colors.primary,
        tabBarInactiveTintColor: colors.textMuted,
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: "below-icon",
        tabBarLabelStyle: { fontFamily: FONTS.bold, fontWeight: "normal", fontSize: 12, lineHeight: 16 },
        tabBarStyle: { height: SIZES.tabBar + insets.bottom, elevation: 0 },
        tabBarIcon: ({ focused }) => (
          <Icon
            name={focused ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`}
            size={24}
            color={focused ? "primary" : "textMuted"}
          />
        ),
      })}
    >
      <Tabs.Screen name="Home" component={HomeScreen} />
      <Tabs.Screen name="History" component={HistoryScreen} />
      <Tabs.Screen name="Garden" component={GardenScreen} />
      <Tabs.Screen name="Dates" component={DatesScreen} />
    </Tabs.Navigator>
  );
}
