import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from "expo-background-task";
import { defineTask } from "expo-task-manager";

/** Resolves to whether the sync succeeded; never rejects. */
export type BackgroundSync = () => Promise<boolean>;

/** The system persists this name across app updates. */
const TASK_NAME = "lovesprig-periodic-sync";
/** The shortest interval that Android allows; the library's default there is 24 hours. */
const MIN_INTERVAL_MINUTES = 15;

export function definePeriodicSync(runSync: BackgroundSync): void {
  defineTask(TASK_NAME, async () => ((await runSync()) ? BackgroundTaskResult.Success : BackgroundTaskResult.Failed));
}

/** Idempotent: registering again does not postpone the next run. */
export function setPeriodicSyncEnabled(isEnabled: boolean): Promise<void> {
  return isEnabled
    ? registerTaskAsync(TASK_NAME, { minimumInterval: MIN_INTERVAL_MINUTES })
    : unregisterTaskAsync(TASK_NAME);
}
