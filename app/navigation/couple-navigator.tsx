import type { ReactNode } from "react";

import { WidgetGuideScreen } from "@/app/widget-guide-screen";
import { WidgetStyleScreen } from "@/app/widget-style-screen";

import { Stack, STACK_OPTIONS } from "./stack";
import { TabNavigator } from "./tab-navigator";

export function CoupleNavigator(): ReactNode {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="WidgetGuide" component={WidgetGuideScreen} />
      <Stack.Screen name="WidgetStyle" component={WidgetStyleScreen} />
    </Stack.Navigator>
  );
}
