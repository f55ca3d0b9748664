import { applicationId } from "expo-application";
import { ActivityAction, startActivityAsync } from "expo-intent-launcher";
import { AppRegistry } from "react-native";

import { SerialQueue } from "@/services/async/SerialQueue";
import type { BackgroundExecution, Lifecycle, SocketAddress } from "@/services/platform";

import { ACTION_NAME, startBackgroundAction, stopBackgroundAction } from "./background-action";
import type { NativePushService } from "./NativePushService";
import { type BackgroundSync, definePeriodicSync, setPeriodicSyncEnabled } from "./periodic-sync";

/** If one process starts the service more often than this, the periodic sync restarts it instead of Android. */
const MAX_RESUMABLE_START_COUNT = 100;

export function registerBackgroundHandlers(runSync: BackgroundSync): void {
  definePeriodicSync(runSync);
  // Android restarts a killed service with its previous task name, to which the library appended its start count.
  // The sync applies the stored settings; if they do not start the service again, it stops when this task ends.
  for (let startCount = 1; startCount <= MAX_RESUMABLE_START_COUNT; startCount += 1)
    AppRegistry.registerHeadlessTask(ACTION_NAME + startCount, () => async () => void (await runSync()));
}

export function createBackgroundExecution(
  push: Pick<NativePushService, "setAddress">,
  lifecycle: Lifecycle,
): BackgroundExecution {
  const queue = new SerialQueue();
  let isServiceRunning = false;

  async function startService(): Promise<void> {
    try {
      await startBackgroundAction();
      isServiceRunning = true;
    } catch (error) {
      await stopBackgroundAction();
      // Without the battery exemption, Android refuses a start from the background. The next sync tries again.
      if (lifecycle.isForeground()) throw error;
    }
  }

  async function updateService(pushAddress: SocketAddress | null): Promise<void> {
    if (pushAddress && !isServiceRunning) await startService();
    push.setAddress(isServiceRunning ? pushAddress : null);
    if (!pushAddress && isServiceRunning) {
      await stopBackgroundAction();
      isServiceRunning = false;
    }
  }

  return {
    supportsInstantDelivery: true,
    async applySettings({ isPeriodicSyncEnabled, isInstantDeliveryEnabled, pushAddress }) {
      await Promise.all([
        queue.runTask(() => setPeriodicSyncEnabled(isPeriodicSyncEnabled)),
        queue.runTask(() => updateService(isInstantDeliveryEnabled ? pushAddress : null)),
      ]);
    },
    async requestBatteryExemption() {
      await startActivityAsync(ActivityAction.REQUEST_IGNORE_BATTERY_OPTIMIZATIONS, {
        data: `package:${applicationId}`,
      });
    },
    // Android does not suspend a process when its activity stops; the periodic sync resumes an interrupted flush.
    runWithoutSuspension: (task) => task(),
  };
}
