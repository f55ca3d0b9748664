/** Runs at most `maxTaskCount` tasks at a time, starting them in submission order. */
export class ConcurrencyLimiter {
  private readonly waiters: (() => void)[] = [];
  private runningTaskCount = 0;

  constructor(private readonly maxTaskCount: number) {}

  async runTask<T>(task: () => Promise<T>): Promise<T> {
    if (this.runningTaskCount < this.maxTaskCount) this.runningTaskCount += 1;
    else await new Promise<void>((resolve) => this.waiters.push(resolve));
    try {
      return await task();
    } finally {
      const startNextTask = this.waiters.shift();
      if (startNextTask) startNextTask();
      else this.runningTaskCount -= 1;
    }
  }
}
