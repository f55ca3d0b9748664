import { SECOND_MS } from "@lovesprig/core";
import PQueue from "p-queue";

/** A burst drains within this time. A longer wait means that work arrives faster than it completes. */
export const CONGESTION_WAIT_MS = SECOND_MS;
/** Below the app's request timeout, so that no task runs for a client that has given up. */
export const MAX_WAIT_MS = 8 * SECOND_MS;

export type WorkQueueLimits = {
  permitCount: number;
  /** How many tasks of one subject can run or compete for a permit. Its other tasks wait behind those. */
  subjectPermitCount: number;
  /** The queue is congested while the tasks that compete for a permit hold more. */
  congestionBytes: number;
};

export type TaskOptions = {
  /** The user or address that the task is for. */
  subject: string;
  /** A task that continues earlier work runs before every task that starts new work. */
  isContinuation: boolean;
  /** The memory that the task holds while it waits. */
  byteCount?: number;
  /** Cancels the task unless it has started. */
  signal?: AbortSignal;
};

type Waiter = { startTimeMs: number; byteCount: number };

/** Runs a bounded number of tasks at a time, fairly across subjects. */
export class WorkQueue {
  private readonly sharedQueue: PQueue;
  private readonly queueBySubject = new Map<string, PQueue>();
  /** The tasks that wait in `sharedQueue`, oldest first. */
  private readonly waiters = new Set<Waiter>();
  private waitingBytes = 0;
  private taskCount = 0;

  constructor(
    private readonly limits: WorkQueueLimits,
    private readonly createTimeoutError: () => Error,
  ) {
    this.sharedQueue = new PQueue({ concurrency: limits.permitCount });
  }

  get runningCount(): number {
    return this.sharedQueue.pending;
  }

  get waitingCount(): number {
    return this.taskCount - this.runningCount;
  }

  /** A subject's own backlog does not count, so one subject cannot congest the queue for the others. */
  get isCongested(): boolean {
    const [oldestWaiter] = this.waiters;
    if (!oldestWaiter) return false;
    const waitMs = performance.now() - oldestWaiter.startTimeMs;
    return waitMs > CONGESTION_WAIT_MS || this.waitingBytes > this.limits.congestionBytes;
  }

  /** Holds a permit until `task` settles. Rejects without running it after `MAX_WAIT_MS`, or when `signal` aborts. */
  async runTask<Result>(options: TaskOptions, task: () => Promise<Result>): Promise<Result> {
    options.signal?.throwIfAborted();
    const subjectQueue = this.getSubjectQueue(options.subject);
    const hasPermit = [subjectQueue, this.sharedQueue].every((queue) => queue.pending + queue.size < queue.concurrency);
    this.taskCount += 1;
    try {
      if (hasPermit) return await subjectQueue.add(() => this.sharedQueue.add(task));
      return await this.runAfterWait(subjectQueue, options, task);
    } finally {
      this.taskCount -= 1;
    }
  }

  private runAfterWait<Result>(
    subjectQueue: PQueue,
    { isContinuation, byteCount = 0, signal }: TaskOptions,
    task: () => Promise<Result>,
  ): Promise<Result> {
    // p-queue frees the permit of a running task whose signal aborts, so this one aborts only during the wait.
    const waitController = new AbortController();
    const queueOptions = { priority: Number(isContinuation), signal: waitController.signal };
    const timer = setTimeout(() => waitController.abort(this.createTimeoutError()), MAX_WAIT_MS);
    const cancelWait = (): void => waitController.abort(signal?.reason);
    const waiter: Waiter = { startTimeMs: 0, byteCount };

    const endWait = (): void => {
      clearTimeout(timer);
      signal?.removeEventListener("abort", cancelWait);
      if (this.waiters.delete(waiter)) this.waitingBytes -= byteCount;
    };
    const startTask = (): Promise<Result> => {
      endWait();
      return task();
    };
    const enterSharedQueue = (): Promise<Result> => {
      waiter.startTimeMs = performance.now();
      this.waiters.add(waiter);
      this.waitingBytes += byteCount;
      return this.sharedQueue.add(startTask, queueOptions);
    };

    signal?.addEventListener("abort", cancelWait);
    return subjectQueue.add(enterSharedQueue, queueOptions).finally(endWait);
  }

  private getSubjectQueue(subject: string): PQueue {
    let queue = this.queueBySubject.get(subject);
    if (!queue) {
      queue = new PQueue({ concurrency: this.limits.subjectPermitCount });
      queue.once("idle", () => this.queueBySubject.delete(subject));
      this.queueBySubject.set(subject, queue);
    }
    return queue;
  }
}
