import { type ErrorCode, FIXED_ERROR_MESSAGES, HOUR_MS, MINUTE_MS } from "@lovesprig/core";

import { formatQuantity } from "@/services/format-quantity";

import { ApiError, getRetryAfterMs, NetworkError } from "./errors";

export type ErrorMessages = Partial<Record<ErrorCode, string>>;

const MESSAGE_BY_CODE: ErrorMessages = {
  ...FIXED_ERROR_MESSAGES,
  ALREADY_PAIRED: "You’re already paired",
  COUPLE_MISMATCH: "You’re no longer paired",
  INVALID_IMAGE: "The picture couldn’t be read",
  NOT_FOUND: "This is no longer available",
  NOT_PAIRED: "You’re no longer paired",
  PAYLOAD_TOO_LARGE: "This is too large to send",
  PREMIUM_REQUIRED: "This needs Premium",
  QUOTA_EXCEEDED: "Your shared storage is full. Delete some notes to make room.",
  REGISTRATION_CLOSED: "This server isn’t accepting new accounts",
  USERNAME_TAKEN: "That username is taken",
  WRONG_PASSWORD: "That password isn’t right",
};

/** A file download does not expose `Retry-After`. No rate limit has a longer window than this. */
const DEFAULT_RETRY_DELAY_MS = HOUR_MS;

export function formatRetryDelay(error: unknown): string {
  return formatQuantity(Math.ceil((getRetryAfterMs(error) || DEFAULT_RETRY_DELAY_MS) / MINUTE_MS), "minute");
}

/** Returns the text that users see for `error`. */
export function getErrorMessage(error: unknown, overrides: ErrorMessages = {}): string {
  if (error instanceof NetworkError) return "Can’t reach Lovesprig. Check your connection and try again.";
  if (error instanceof ApiError) {
    const message = error.code && (overrides[error.code] ?? MESSAGE_BY_CODE[error.code]);
    if (message) return message;
    if (error.status === 429) return `Too many tries. Try again in ${formatRetryDelay(error)}.`;
    if (error.status >= 500) return "Lovesprig is unavailable right now. Try again soon.";
  }
  return "Something went wrong. Try again.";
}
