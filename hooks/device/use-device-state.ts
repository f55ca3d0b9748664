import { useCallback, useSyncExternalStore } from "react";

import { useServices } from "@/hooks/services/use-services";

export function useIsOnline(): boolean {
  const { connectivity } = useServices().platform;
  const subscribe = useCallback((listener: () => void) => connectivity.subscribe(listener), [connectivity]);
  return useSyncExternalStore(subscribe, () => connectivity.isOnline());
}

export function useIsForeground(): boolean {
  const { lifecycle } = useServices().platform;
  const subscribe = useCallback((listener: () => void) => lifecycle.subscribe(listener), [lifecycle]);
  return useSyncExternalStore(subscribe, () => lifecycle.isForeground());
}
