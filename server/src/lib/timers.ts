import { setTimeout as sleep } from "node:timers/promises";

/** Resolves after `delayMs`, or as soon as `signal` aborts. Returns false if it aborted. */
export function waitForDelay(delayMs: number, signal: AbortSignal): Promise<boolean> {
  return sleep(delayMs, true, { signal }).catch(() => false);
}

/** Runs `runTask` now, and `intervalMs` after each run. The returned function stops the loop and waits for the current run. */
export function startLoop(intervalMs: number, runTask: (signal: AbortSignal) => Promise<unknown>): () => Promise<void> {
  const controller = new AbortController();
  async function runLoop(): Promise<void> {
    do await runTask(controller.signal);
    while (await waitForDelay(intervalMs, controller.signal));
  }
  const loop = runLoop();
  return () => {
    controller.abort();
    return loop;
  };
}
