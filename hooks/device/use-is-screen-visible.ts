import { useIsFocused } from "@react-navigation/native";
import { useLayoutEffect } from "react";

import { useStore } from "@/hooks/ui/use-store";
import { Store } from "@/services/async/Store";

import { useIsForeground } from "./use-device-state";

const overlayCount = new Store(0);

/** Call it from a component that covers the screen while it is mounted. */
export function useOverlayRegistration(): void {
  useLayoutEffect(() => {
    overlayCount.setValue(overlayCount.getValue() + 1);
    return () => overlayCount.setValue(overlayCount.getValue() - 1);
  }, []);
}

/** Whether the screen has focus and the app is in the foreground. */
export function useIsScreenActive(): boolean {
  const isFocused = useIsFocused();
  return useIsForeground() && isFocused;
}

/** Whether the app is in the foreground and no overlay covers its screens. */
export function useIsAppUncovered(): boolean {
  const isCovered = useStore(overlayCount) > 0;
  return useIsForeground() && !isCovered;
}

/** Whether the screen is active and no overlay covers it. */
export function useIsScreenVisible(): boolean {
  const isFocused = useIsFocused();
  return useIsAppUncovered() && isFocused;
}
