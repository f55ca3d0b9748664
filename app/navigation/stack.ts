import { createNativeStackNavigator, type NativeStackNavigationOptions } from "@react-navigation/native-stack";

import type { StackRoutes } from "@/hooks/navigation/routes";

export const Stack = createNativeStackNavigator<StackRoutes>();

export const STACK_OPTIONS: NativeStackNavigationOptions = { headerShown: false };

/** Not a native modal: toasts must show above it, and a swipe must draw instead of dismissing it. */
export const SLIDE_UP_OPTIONS: NativeStackNavigationOptions = {
  animation: "slide_from_bottom",
  animationDuration: 280,
  gestureEnabled: false,
};
