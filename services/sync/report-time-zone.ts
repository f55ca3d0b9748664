import { hasErrorCode } from "@/services/api/errors";
import type { ServiceContext } from "@/services/context";

/** Sends the device's zone if it changed since this device last sent it. */
export async function reportTimeZone({
  platform,
  api,
  preferences,
}: Pick<ServiceContext, "platform" | "api" | "preferences">): Promise<void> {
  const timeZone = platform.clock.getTimeZone();
  if (timeZone === preferences.getValue().reportedTimeZone) return;
  await api.updateUser({ timeZone }).catch((error: unknown) => {
    // A zone that the server does not know must not block delivery.
    if (!hasErrorCode(error, "VALIDATION_FAILED")) throw error;
  });
  await preferences.updateFields({ reportedTimeZone: timeZone });
}
