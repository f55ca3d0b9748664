import { MINUTE_MS, SECOND_MS } from "@lovesprig/core";

import { getRetryAfterMs } from "@/services/errors/errors";

const MAX_RETRY_DELAY_MS = 5 * MINUTE_MS;
const JITTER_FRACTION = 0.25;

/** Returns 2 s, 4 s, 8 s… for `failureCount` 1, 2, 3…, each varied by `JITTER_FRACTION` and capped at `maxDelayMs`. */
export function getBackoffDelayMs(failureCount: number, maxDelayMs: number = MAX_RETRY_DELAY_MS): number {
  const stepMs = Math.min(maxDelayMs, 2 ** failureCount * SECOND_MS);
  return Math.min(maxDelayMs, stepMs * (1 + JITTER_FRACTION * (2 * Math.random() - 1)));
}

/** Like `getBackoffDelayMs`, but never less than the `Retry-After` of `error`. */
export function getRetryDelayMs(failureCount: number, error: unknown): number {
  return Math.max(getBackoffDelayMs(failureCount), getRetryAfterMs(error) * (1 + JITTER_FRACTION * Math.random()));
}
