import { hasErrorCode } from "@/services/api/errors";
import { SerialQueue } from "@/services/async/SerialQueue";
import type { ServiceContext } from "@/services/context";

export function createTimeZoneReporter({
  platform,
  api,
  preferences,
}: Pick<ServiceContext, "platform" | "api" | "preferences">): () => Promise<void> {
  const queue = new SerialQueue();
  return () =>
    queue.runTask(async () => {
      const timeZone = platform.clock.getTimeZone();
      if (timeZone === preferences.getValue().reportedTimeZone) return;
      await api.updateUser({ timeZone }).catch((error: unknown) => {
        // A zone that the server does not know must not block delivery.
        if (!hasErrorCode(error, "VALIDATION_FAILED")) throw error;
      });
      await preferences.updateFields({ reportedTimeZone: timeZone });
    });
}
