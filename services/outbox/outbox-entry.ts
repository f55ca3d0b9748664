import { contentSummarySchema, DAY_MS, instantSchema, noteOptionsSchema, type NoteOptions } from "@lovesprig/core";
import { t } from "@lovesprig/locales";
import * as z from "zod";

import { getErrorMessage } from "@/services/errors/error-messages";
import { ApiError, hasErrorCode, isPermanentError, UnreadableRecordError } from "@/services/errors/errors";
import type { Bytes } from "@/services/platform";

const RETRY_WINDOW_MS = DAY_MS;

const OUTAGE_STATUSES = [401, 403, 404, 429, 502, 503];

export const outboxEntrySchema = contentSummarySchema.extend({
  ...noteOptionsSchema.shape,
  /** The note's id, which makes posting it idempotent. */
  id: z.string(),
  /** The sending order; independent of the device clock. */
  sequenceNumber: z.number(),
  queuedAt: instantSchema,
  /** The time of Send or of the latest Retry. */
  retryWindowStart: instantSchema,
  deliveryState: z.enum(["queued", "uploading", "sent", "failed"]),
  /** Why the latest attempt failed; shown to the user. */
  failureReason: z.string().nullable(),
  /** Keys of completed uploads, kept so that a retry does not upload again. */
  renderKey: z.string().nullable(),
  imageKey: z.string().nullable(),
  overlayKey: z.string().nullish(),
  /** True until the draft that this entry came from is deleted. */
  hasDraft: z.boolean(),
});
export type OutboxEntry = z.infer<typeof outboxEntrySchema>;
export type DeliveryState = OutboxEntry["deliveryState"];

/** The PNG images of a note. `overlay` is what lies on a photo, with a transparent background; null for a drawing. */
export type NoteCapture = { render: Bytes; overlay: Bytes | null };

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

/** Returns the changes to `entry` after an attempt failed with `error`. */
export function getFailureChanges(entry: NoteOptions, error: unknown): Partial<OutboxEntry> {
  if (hasErrorCode(error, "MEDIA_NOT_FOUND"))
    return { deliveryState: "queued", renderKey: null, imageKey: null, overlayKey: null };
  // A restored database can lack the original of a reply, which must not keep the reply from arriving.
  if (entry.replyToId && hasErrorCode(error, "NOT_FOUND")) return { deliveryState: "queued", replyToId: null };
  const isPermanent = isPermanentError(error) || error instanceof UnreadableRecordError;
  const messages = entry.deliverAt ? { QUOTA_EXCEEDED: t("schedule.quotaExceeded") } : {};
  return { deliveryState: isPermanent ? "failed" : "queued", failureReason: getErrorMessage(error, messages) };
}
