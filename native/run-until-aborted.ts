/** Settles like `operation`, but rejects as soon as `signal` aborts: a cancelled native call does not always settle. */
export function runUntilAborted<T>(signal: AbortSignal, operation: () => Promise<T>): Promise<T> {
  return new Promise((resolve, reject) => {
    const handleAbort = (): void => reject(new Error("The operation's signal was aborted"));
    if (signal.aborted) return handleAbort();
    signal.addEventListener("abort", handleAbort);
    void operation()
      .then(resolve, reject)
      .finally(() => signal.removeEventListener("abort", handleAbort));
  });
}
