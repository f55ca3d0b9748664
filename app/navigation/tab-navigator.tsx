import { t } from "@lovesprig/locales";
import { createBottomTabNavigator, type BottomTabNavigationOptions } from "@react-navigation/bottom-tabs";
import type { ReactNode } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { HistoryScreen } from "@/app/history/history-screen";
import { HomeScreen } from "@/app/home/home-screen";
import { DatesScreen } from "@/app/milestones/dates-screen";
import { GardenScreen } from "@/app/plant/garden-screen";
import { ErrorScreenBoundary } from "@/components/ui/error-screen";
import { Icon } from "@/components/ui/icon";
import { FONTS, SIZES, type ThemeColors } from "@/constants/theme";
import type { TabRoutes } from "@/hooks/navigation/routes";
import { useAppLinks } from "@/hooks/navigation/use-app-links";
import { usePhotoRecovery } from "@/hooks/navigation/use-photo-recovery";
import { useUnseenNotes } from "@/hooks/notes/use-unseen-notes";
import { playHaptic } from "@/hooks/ui/haptics";
import { useColors } from "@/hooks/ui/use-theme";

const TAB_ICONS = { Home: "heart", History: "albums", Garden: "leaf", Dates: "calendar" } as const;

const MAX_BADGE_COUNT = 99;

const Tabs = createBottomTabNavigator<TabRoutes>();

function getBadgeOptions(count: number, colors: ThemeColors): BottomTabNavigationOptions {
  if (count === 0) return {};
  return {
    tabBarBadge: count > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : count,
    tabBarBadgeStyle: { backgroundColor: colors.primary, color: colors.surface, fontFamily: FONTS.bold, fontSize: 12 },
    tabBarAccessibilityLabel: t("home.historyWithNewNotes", { count }),
  };
}

export function TabNavigator(): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const unseenCount = useUnseenNotes().length;
  useAppLinks();
  usePhotoRecovery();
  return (
    <Tabs.Navigator
      screenLayout={ErrorScreenBoundary}
      screenListeners={{ tabPress: () => playHaptic("selection") }}
      screenOptions={({ route: { name } }) => ({
        headerShown: false,
        title: t(`common.tab.${name}`),
        tabBarAccessibilityLabel: t(`common.tab.${name}`),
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
      <Tabs.Screen name="History" component={HistoryScreen} options={getBadgeOptions(unseenCount, colors)} />
      <Tabs.Screen name="Garden" component={GardenScreen} />
      <Tabs.Screen name="Dates" component={DatesScreen} />
    </Tabs.Navigator>
  );
}
