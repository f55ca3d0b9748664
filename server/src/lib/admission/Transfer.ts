/** Less than this does not count as progress, so a byte at a time does not hide a stall. */
const PROGRESS_STEP_BYTES = 16 * 1024;

/** The progress of a request or response body. */
export class Transfer {
  private readonly startTimeMs = performance.now();
  private progressTimeMs = this.startTimeMs;
  private progressBytes = PROGRESS_STEP_BYTES;

  constructor(private readonly totalBytes: number) {}

  recordProgress(transferredBytes: number): void {
    if (transferredBytes < this.progressBytes + PROGRESS_STEP_BYTES) return;
    this.progressBytes = transferredBytes;
    this.progressTimeMs = performance.now();
  }

  /** The time for the remaining bytes at the average rate, plus the duration of the current stall. */
  estimateRemainingMs(nowMs: number): number {
    const remainingBytes = Math.max(0, this.totalBytes - this.progressBytes);
    return ((nowMs - this.startTimeMs) * remainingBytes) / this.progressBytes + (nowMs - this.progressTimeMs);
  }
}
