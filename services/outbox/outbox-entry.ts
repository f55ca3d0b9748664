import { DAY_MS, type Instant, type NoteContent } from "@lovesprig/core";

import { getErrorMessage } from "@/services/api/error-messages";
import { ApiError, hasErrorCode, isPermanentError } from "@/services/api/errors";

const RETRY_WINDOW_MS = DAY_MS;

const OUTAGE_STATUSES = [401, 403, 404, 429, 502, 503];

export type DeliveryState = "queued" | "uploading" | "sent" | "failed";

export type OutboxEntry = Omit<NoteContent, "strokes"> & {
  /** The note's id, which makes posting it idempotent. */
  id: string;
  /** The sending order; independent of the device clock. */
  sequenceNumber: number;
  queuedAt: Instant;
  /** The time of Send or of the latest Retry. */
  retryWindowStart: Instant;
  deliveryState: DeliveryState;
  /** Why the latest attempt failed; shown to the user. */
  failureReason: string | null;
  /** Keys of completed uploads, kept so that a retry does not upload again. */
  renderKey: string | null;
  imageKey: string | null;
  /** True until the draft that this entry came from is deleted. */
  hasDraft: boolean;
};

export function isPending({ deliveryState }: OutboxEntry): boolean {
  return deliveryState === "queued" || deliveryState === "uploading";
}

/** Returns the instant at which `entry` fails unless it has been sent. */
export function getRetryDeadline({ retryWindowStart }: OutboxEntry): Date {
  return new Date(Date.parse(retryWindowStart) + RETRY_WINDOW_MS);
}

/** Whether `error` affects every note alike, and so says nothing about the one that it occurred for. */
export function isOutageError(error: unknown): boolean {
  return error instanceof ApiError && OUTAGE_STATUSES.includes(error.status);
}

/** Returns the changes to an entry after an attempt failed with `error`. */
export function getFailureChanges(error: unknown): Partial<OutboxEntry> {
  if (hasErrorCode(error, "MEDIA_NOT_FOUND")) return { deliveryState: "queued", renderKey: null, imageKey: null };
  return { deliveryState: isPermanentError(error) ? "failed" : "queued", failureReason: getErrorMessage(error) };
}
