import type { ReactNode } from "react";

import { Stack, STACK_OPTIONS } from "./stack";
import { TabNavigator } from "./tab-navigator";

export function CoupleNavigator(): ReactNode {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
    </Stack.Navigator>
  );
}
