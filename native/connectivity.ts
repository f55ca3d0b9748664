import { SECOND_MS } from "@lovesprig/core";
import NetInfo, { NetInfoStateType } from "@react-native-community/netinfo";

import { ApiClient } from "@/services/api/ApiClient";
import { Store } from "@/services/async/Store";
import type { Connectivity, Fetch, Lifecycle } from "@/services/platform";

export const OFFLINE_PROBE_INTERVAL_MS = 30 * SECOND_MS;

/**
 * Offline stops the outbox and the sockets, so only the absence of any network counts as offline. That report can be
 * stale after a suspension, so the server is probed while it lasts. A probe can only change the state to online.
 */
export function createConnectivity(fetch: Fetch, lifecycle: Lifecycle): Connectivity {
  const isOnline = new Store(true);
  let serverUrl: string | null = null;
  let probeTimer: ReturnType<typeof setInterval> | undefined;
  const api = new ApiClient({ fetch, getEndpoint: () => (serverUrl ? { serverUrl, token: null } : null) });

  async function probeServer(): Promise<void> {
    if (isOnline.getValue()) return;
    if (await api.checkHealth()) isOnline.setValue(true);
  }

  isOnline.subscribe(() => {
    clearInterval(probeTimer);
    if (!isOnline.getValue()) probeTimer = setInterval(() => void probeServer(), OFFLINE_PROBE_INTERVAL_MS);
  });
  lifecycle.subscribe(() => void (lifecycle.isForeground() && probeServer()));

  // NetInfo's own probe requests a Google URL. `configure` removes all listeners, so it must be called first.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  // `isConnected` is false for an unknown network type on Android, which is also the state at start-up.
  NetInfo.addEventListener(({ type }) => isOnline.setValue(type !== NetInfoStateType.none));

  return {
    isOnline: isOnline.getValue,
    subscribe: isOnline.subscribe,
    setServerUrl(url) {
      serverUrl = url;
    },
  };
}
