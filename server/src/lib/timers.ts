import { setTimeout as sleep } from "node:timers/promises";

/** Resolves after `delayMs`, or as soon as `signal` aborts. Returns false if it aborted. */
export function waitForDelay(delayMs: number, signal: AbortSignal): Promise<boolean> {
  return sleep(delayMs, true, { signal }).catch(() => false);
}
