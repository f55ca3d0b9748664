import { useEffect, useEffectEvent } from "react";

import { useServices } from "@/hooks/services/use-services";

/** Runs `onReconnect` when the device goes online, or a sync succeeds after a failure. */
export function useReconnectEffect(onReconnect: () => void): void {
  const { platform, sync } = useServices();
  const handleChange = useEffectEvent(() => {
    if (platform.connectivity.isOnline() && !sync.hasFailed.getValue()) onReconnect();
  });
  useEffect(() => {
    const unsubscribers = [platform.connectivity, sync.hasFailed].map((source) =>
      source.subscribe(() => handleChange()),
    );
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  }, [platform, sync]);
}
