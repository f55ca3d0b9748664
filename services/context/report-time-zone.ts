import type { ApiClient } from "@/services/api/ApiClient";
import { SerialQueue } from "@/services/async/SerialQueue";
import { hasErrorCode } from "@/services/errors/errors";
import type { Platform } from "@/services/platform";
import type { PersistedStore } from "@/services/storage/PersistedStore";
import type { Preferences } from "@/services/storage/preferences";

type ReporterDependencies = {
  platform: Pick<Platform, "clock">;
  api: ApiClient;
  preferences: PersistedStore<Preferences>;
};

export function createTimeZoneReporter({ platform, api, preferences }: ReporterDependencies): () => Promise<void> {
  const queue = new SerialQueue();
  return () =>
    queue.runTask(async () => {
      const timeZone = platform.clock.getTimeZone();
      if (timeZone === preferences.getValue().reportedTimeZone) return;
      await api.account.updateUser({ timeZone }).catch((error: unknown) => {
        // A zone that the server does not know must not block delivery.
        if (!hasErrorCode(error, "VALIDATION_FAILED")) throw error;
      });
      await preferences.updateFields({ reportedTimeZone: timeZone });
    });
}
