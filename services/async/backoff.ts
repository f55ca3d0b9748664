import { MINUTE_MS, SECOND_MS } from "@lovesprig/core";

const MAX_RETRY_DELAY_MS = 5 * MINUTE_MS;

/** Returns 2 s, 4 s, 8 s… for `failureCount` 1, 2, 3…, capped at `maxDelayMs`. */
export function getBackoffDelayMs(failureCount: number, maxDelayMs: number = MAX_RETRY_DELAY_MS): number {
  return Math.min(maxDelayMs, 2 ** failureCount * SECOND_MS);
}
