import fc from "fast-check";
import { afterEach, beforeEach, expect, it, vi } from "vitest";

import { CONGESTION_WAIT_MS, MAX_WAIT_MS, WorkQueue } from "./WorkQueue";

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

/** A task is named by its subject and a number, such as "a1", and runs until `finishTask`. */
function createFixture(limits = {}) {
  const queue = new WorkQueue(
    { permitCount: 1, subjectPermitCount: 1, congestionBytes: 100, ...limits },
    () => new Error("timeout"),
  );
  const resolveByName = new Map();
  return {
    queue,
    listRunning: () => [...resolveByName.keys()],
    addTask: (name, options = {}) =>
      queue
        .runTask(
          { subject: name[0], isContinuation: false, ...options },
          () => new Promise((resolve) => resolveByName.set(name, resolve)),
        )
        .catch((error) => error.message),
    async finishTask(name) {
      resolveByName.get(name)("done");
      resolveByName.delete(name);
      await vi.advanceTimersByTimeAsync(0);
    },
  };
}

it("runs continuations first, and a subject's backlog after the other subjects", async () => {
  const { addTask, finishTask, listRunning } = createFixture();
  for (const name of ["a1", "a2", "a3", "b1"]) addTask(name);
  addTask("c1", { isContinuation: true });

  for (const name of ["a1", "c1", "b1", "a2", "a3"]) {
    expect(listRunning()).toEqual([name]);
    await finishTask(name);
  }
});

it("is congested by a long wait or by waiting bytes, and not by one subject's backlog", async () => {
  const { queue, addTask, finishTask } = createFixture();
  addTask("a1");
  addTask("b1");
  addTask("b2", { byteCount: 1000 });
  expect(queue.isCongested).toBe(false);

  await vi.advanceTimersByTimeAsync(CONGESTION_WAIT_MS + 1);
  expect(queue.isCongested).toBe(true);
  await finishTask("a1");
  expect(queue).toMatchObject({ isCongested: false, runningCount: 1, waitingCount: 1 });

  addTask("c1", { byteCount: 101 });
  expect(queue.isCongested).toBe(true);
});

it("drops a waiting task on its timeout or signal, and never a running one", async () => {
  const { queue, addTask, finishTask, listRunning } = createFixture();
  const controller = new AbortController();
  const { signal } = controller;
  const outcomes = [addTask("a1", { signal }), addTask("a2"), addTask("b1", { signal }), addTask("c1")];

  controller.abort(new Error("cancelled"));
  await vi.advanceTimersByTimeAsync(MAX_WAIT_MS);

  expect(queue).toMatchObject({ runningCount: 1, waitingCount: 0, isCongested: false });
  await finishTask("a1");
  expect(await Promise.all(outcomes)).toEqual(["done", "timeout", "cancelled", "timeout"]);
  expect(listRunning()).toEqual([]);
});

it("keeps both permit limits and settles every task, under any order of arrivals, completions and cancellations", async () => {
  const step = fc.record({
    action: fc.constantFrom("add", "add", "finish", "cancel"),
    subject: fc.constantFrom("a", "b", "c"),
    isContinuation: fc.boolean(),
    index: fc.nat(),
  });
  const property = fc.asyncProperty(fc.array(step, { size: "medium" }), async (steps) => {
    const { queue, addTask, finishTask, listRunning } = createFixture({ permitCount: 3, subjectPermitCount: 2 });
    const tasks = [];
    for (const { action, subject, isContinuation, index } of steps) {
      const running = listRunning();
      if (action === "finish" && running.length > 0) await finishTask(running[index % running.length]);
      if (action === "cancel") tasks[index % tasks.length]?.controller.abort();
      if (action === "add") {
        const controller = new AbortController();
        tasks.push({
          controller,
          outcome: addTask(subject + tasks.length, { isContinuation, signal: controller.signal }),
        });
      }
      expect(listRunning().length).toBeLessThanOrEqual(3);
      expect(listRunning().filter((name) => name[0] === subject).length).toBeLessThanOrEqual(2);
    }
    await vi.advanceTimersByTimeAsync(0);
    while (listRunning().length > 0) await finishTask(listRunning()[0]);
    await Promise.all(tasks.map(({ outcome }) => outcome));
    expect(queue).toMatchObject({ runningCount: 0, waitingCount: 0 });
    expect(vi.getTimerCount()).toBe(0);
  });
  await fc.assert(property);
});
