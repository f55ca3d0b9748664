import { reportUnexpectedError } from "@/services/errors/errors";
import type { BackgroundExecution, Lifecycle } from "@/services/platform";

import { startBackgroundAction, stopBackgroundAction } from "./background-action";
import type { NativePushService } from "./NativePushService";
import { setPeriodicSyncEnabled } from "./periodic-sync";

export { definePeriodicSync as registerBackgroundHandlers } from "./periodic-sync";

/** The iOS implementation. A suspended app cannot hold a socket, so it does not use Android's parameters. */
export function createBackgroundExecution(
  _push: Pick<NativePushService, "setAddress" | "onActivity">,
  _lifecycle: Lifecycle,
): BackgroundExecution {
  let activeTaskCount = 0;
  return {
    supportsInstantDelivery: false,
    applySettings: ({ isPeriodicSyncEnabled }) => setPeriodicSyncEnabled(isPeriodicSyncEnabled),
    // iOS has no battery optimisation setting.
    requestBatteryExemption: () => Promise.resolve(),
    async runWithoutSuspension(task) {
      activeTaskCount += 1;
      try {
        await startBackgroundAction("shortService").catch(reportUnexpectedError);
        await task();
      } finally {
        activeTaskCount -= 1;
        // The library holds a single assertion, which concurrent tasks share.
        if (activeTaskCount === 0) await stopBackgroundAction().catch(reportUnexpectedError);
      }
    },
  };
}
