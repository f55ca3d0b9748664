import { HOUR_MS, MINUTE_MS, type ErrorCode } from "@lovesprig/core";
import { findMessage, t } from "@lovesprig/locales";

import { ApiError, getRetryAfterMs, NetworkError, UnreadableRecordError } from "./errors";

export type ErrorMessages = Partial<Record<ErrorCode, string>>;

/** A file download does not expose `Retry-After`. No rate limit has a longer window than this. */
const DEFAULT_RETRY_DELAY_MS = HOUR_MS;

export function getRetryDelayMinutes(error: unknown): number {
  return Math.ceil((getRetryAfterMs(error) || DEFAULT_RETRY_DELAY_MS) / MINUTE_MS);
}

/** Returns the text that users see for `error`. */
export function getErrorMessage(error: unknown, overrides: ErrorMessages = {}): string {
  if (error instanceof NetworkError) return t("errors.network");
  if (error instanceof UnreadableRecordError) return t("errors.unreadable");
  if (error instanceof ApiError) {
    const message = error.code && (overrides[error.code] ?? findMessage(`errors.code.${error.code}`));
    if (message) return message;
    if (error.status === 429) return t("errors.rateLimited", { count: getRetryDelayMinutes(error) });
    if (error.status >= 500) return t("errors.unavailable");
  }
  return t("errors.unknown");
}
