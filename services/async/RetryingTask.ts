import { reportUnexpectedError } from "@/services/errors/errors";

import { getRetryDelayMs } from "./backoff";
import { SerialQueue } from "./SerialQueue";

/** Runs an idempotent task serially, merges the requests made during a run into one more run, and retries a failure with backoff. */
export class RetryingTask {
  private readonly queue = new SerialQueue();
  private pendingRun: Promise<boolean> | null = null;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  private failureCount = 0;
  private isStopped = false;

  constructor(private readonly task: () => Promise<void>) {}

  /** Resolves to whether a run that started after this call succeeded. Never rejects. */
  requestRun(): Promise<boolean> {
    this.pendingRun ??= this.queue.runTask(() => this.runOnce());
    return this.pendingRun;
  }

  stop(): void {
    this.isStopped = true;
    clearTimeout(this.retryTimer);
  }

  private async runOnce(): Promise<boolean> {
    this.pendingRun = null;
    clearTimeout(this.retryTimer);
    if (this.isStopped) return false;
    try {
      await this.task();
      this.failureCount = 0;
      return true;
    } catch (error) {
      if (this.isStopped) return false;
      reportUnexpectedError(error);
      this.failureCount += 1;
      this.retryTimer = setTimeout(() => void this.requestRun(), getRetryDelayMs(this.failureCount, error));
      return false;
    }
  }
}
