/** Runs tasks one at a time, in submission order. A task must not await another task of the same queue. */
export class SerialQueue {
  private tail: Promise<unknown> = Promise.resolve();

  runTask<T>(task: () => Promise<T>): Promise<T> {
    const result = this.tail.then(task);
    this.tail = result.catch(() => undefined);
    return result;
  }
}
