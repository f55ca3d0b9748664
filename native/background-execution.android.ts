import { MINUTE_MS, SECOND_MS } from "@lovesprig/core";
import { applicationId } from "expo-application";
import { ActivityAction, startActivityAsync } from "expo-intent-launcher";
import { AppRegistry } from "react-native";

import { SerialQueue } from "@/services/async/SerialQueue";
import { reportUnexpectedError } from "@/services/errors/errors";
import type { BackgroundExecution, Lifecycle, SocketAddress } from "@/services/platform";

import {
  ACTION_NAME,
  renewWakeLock,
  type ServiceType,
  startBackgroundAction,
  stopBackgroundAction,
} from "./background-action";
import type { NativePushService } from "./NativePushService";
import { type BackgroundSync, definePeriodicSync, setPeriodicSyncEnabled } from "./periodic-sync";

/** If one process starts the service more often than this, the periodic sync restarts it instead of Android. */
const MAX_RESUMABLE_START_COUNT = 100;
/** Covers the sync after a push, or the first attempts to reconnect. */
const PUSH_WAKE_LOCK_MS = 30 * SECOND_MS;
const UPLOAD_WAKE_LOCK_MS = 3 * MINUTE_MS;

export function registerBackgroundHandlers(runSync: BackgroundSync): void {
  definePeriodicSync(runSync);
  // Android restarts a killed service with its previous task name, to which the library appended its start count.
  // The sync applies the stored settings; if they do not start the service again, it stops when this task ends.
  for (let startCount = 1; startCount <= MAX_RESUMABLE_START_COUNT; startCount += 1)
    AppRegistry.registerHeadlessTask(ACTION_NAME + startCount, () => async () => void (await runSync()));
}

/** One foreground service runs while Instant delivery is on or an upload is active. */
export function createBackgroundExecution(
  push: Pick<NativePushService, "setAddress" | "onActivity">,
  lifecycle: Lifecycle,
): BackgroundExecution {
  const queue = new SerialQueue();
  let runningType: ServiceType | null = null;
  /** Null while Instant delivery is off, and undefined until the settings are first applied. */
  let deliveryAddress: SocketAddress | null | undefined;
  let activeTaskCount = 0;

  function updateWakeLock(): void {
    if (runningType)
      renewWakeLock(activeTaskCount > 0 ? UPLOAD_WAKE_LOCK_MS : PUSH_WAKE_LOCK_MS).catch(reportUnexpectedError);
  }

  async function startService(serviceType: ServiceType): Promise<void> {
    try {
      await startBackgroundAction(serviceType);
      runningType = serviceType;
      updateWakeLock();
    } catch (error) {
      await stopBackgroundAction();
      // Without the battery exemption, Android refuses a start from the background. The next sync tries again.
      if (lifecycle.isForeground()) throw error;
    }
  }

  async function updateService(): Promise<void> {
    const uploadType = activeTaskCount > 0 ? "shortService" : null;
    const requiredType = deliveryAddress ? "specialUse" : uploadType;
    if (runningType && runningType !== requiredType) {
      runningType = null;
      push.setAddress(null);
      await stopBackgroundAction();
    }
    if (requiredType && !runningType) await startService(requiredType);
    push.setAddress(runningType === "specialUse" ? (deliveryAddress ?? null) : null);
  }

  async function changeTaskCount(difference: number): Promise<void> {
    activeTaskCount += difference;
    updateWakeLock();
    // Android may have restarted Instant delivery's service, which could not start again once an upload had stopped it.
    if (deliveryAddress === undefined && difference > 0 && !lifecycle.isForeground()) return;
    await queue.runTask(updateService).catch(reportUnexpectedError);
  }

  push.onActivity(updateWakeLock);
  return {
    supportsInstantDelivery: true,
    async applySettings({ isPeriodicSyncEnabled, isInstantDeliveryEnabled, pushAddress }) {
      deliveryAddress = isInstantDeliveryEnabled ? pushAddress : null;
      await Promise.all([
        queue.runTask(() => setPeriodicSyncEnabled(isPeriodicSyncEnabled)),
        queue.runTask(updateService),
      ]);
    },
    async requestBatteryExemption() {
      await startActivityAsync(ActivityAction.REQUEST_IGNORE_BATTERY_OPTIMIZATIONS, {
        data: `package:${applicationId}`,
      });
    },
    // Once the user leaves, React Native pauses timers, and Android 15 blocks the network, unless a service runs.
    async runWithoutSuspension(task) {
      // The upload does not wait for the service.
      void changeTaskCount(1);
      try {
        await task();
      } finally {
        await changeTaskCount(-1);
      }
    },
  };
}
