import { useIsFocused } from "@react-navigation/native";

import { useIsForeground } from "./use-device-state";

export function useIsScreenVisible(): boolean {
  const isFocused = useIsFocused();
  return useIsForeground() && isFocused;
}
