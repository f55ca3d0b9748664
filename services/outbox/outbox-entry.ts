import { DAY_MS, type Instant, type NoteContent } from "@lovesprig/core";

import { getErrorMessage } from "@/services/api/error-messages";
import { hasErrorCode, isPermanentError } from "@/services/api/errors";

const RETRY_WINDOW_MS = DAY_MS;

export type DeliveryState = "queued" | "uploading" | "sent" | "failed";

export type OutboxEntry = Omit<NoteContent, "strokes"> & {
  /** The note's id, which makes posting it idempotent. */
  id: string;
  /** The sending order; independent of the device clock. */
  sequenceNumber: number;
  queuedAt: Instant;
  retryWindowStart: Instant;
  deliveryState: DeliveryState;
  /** Shown to the user while `deliveryState` is `failed`. */
  failureReason: string | null;
  /** Keys of completed uploads, kept so that a retry does not upload again. */
  renderKey: string | null;
  imageKey: string | null;
  /** True until the draft that this entry came from is deleted. */
  hasDraft: boolean;
};

/** Returns the changes to `entry` after an attempt failed with `error`. */
export function getFailureChanges(
  entry: OutboxEntry,
  error: unknown,
  now: Date,
  isOnline: boolean,
): Partial<OutboxEntry> {
  if (hasErrorCode(error, "MEDIA_NOT_FOUND")) return { deliveryState: "queued", renderKey: null, imageKey: null };
  const isExpired = isOnline && now.getTime() - Date.parse(entry.retryWindowStart) >= RETRY_WINDOW_MS;
  return isExpired || isPermanentError(error)
    ? { deliveryState: "failed", failureReason: getErrorMessage(error) }
    : { deliveryState: "queued" };
}
