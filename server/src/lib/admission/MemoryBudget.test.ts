import fc from "fast-check";
import { afterEach, beforeEach, expect, it, vi } from "vitest";

import { MemoryBudget } from "./MemoryBudget";
import { Transfer } from "./Transfer";

const MEGABYTE_BYTES = 1_000_000;

let budget;
beforeEach(() => {
  vi.useFakeTimers();
  budget = new MemoryBudget(80 * MEGABYTE_BYTES, () => new Error("evicted"));
});
afterEach(() => void vi.useRealTimers());

function receiveBytes(allocation, sizeMb) {
  allocation.transfer?.recordProgress(allocation.byteCount + sizeMb * MEGABYTE_BYTES);
  budget.addBytes(allocation, sizeMb * MEGABYTE_BYTES);
  return allocation;
}

function allocateBytes(subject, sizeMb, fields = {}) {
  return receiveBytes(Object.assign(budget.createAllocation(subject), fields), sizeMb);
}

const startUpload = (subject, sizeMb) => allocateBytes(subject, sizeMb, { transfer: new Transfer(3 * MEGABYTE_BYTES) });
const listEvictions = (...allocations) => allocations.map(({ controller }) => controller.signal.aborted);

it("evicts a stalled upload for a new one, although it is nearly complete and sends single bytes", () => {
  allocateBytes("running", 76, { isEvictable: false });
  const stalled = startUpload("a", 2.99);
  vi.advanceTimersByTime(1000);
  const recent = startUpload("b", 1);
  vi.advanceTimersByTime(10);
  receiveBytes(stalled, 1 / MEGABYTE_BYTES);

  receiveBytes(recent, 1);

  expect(listEvictions(stalled, recent)).toEqual([true, false]);
});

it("lets the earlier of two equally slow uploads finish, and keeps a complete body", () => {
  allocateBytes("running", 76, { isEvictable: false });
  const earlier = startUpload("a", 0);
  vi.advanceTimersByTime(20_000);
  const later = startUpload("b", 0);
  vi.advanceTimersByTime(5000);
  receiveBytes(earlier, 2.5);
  receiveBytes(later, 0.5);

  const complete = allocateBytes("c", 1.2);

  expect(listEvictions(earlier, later, complete)).toEqual([false, true, false]);
});

it("evicts the newest request of a subject over its share before another subject's slow upload", () => {
  const slow = startUpload("a", 1);
  vi.advanceTimersByTime(10_000);
  const backlog = [allocateBytes("b", 39), allocateBytes("b", 40)];

  receiveBytes(slow, 1);

  expect(listEvictions(slow, ...backlog)).toEqual([false, false, true]);
});

it("refuses an announced body that does not fit only to a subject over its share", () => {
  allocateBytes("a", 79);
  expect(() => budget.createAllocation("a", 2 * MEGABYTE_BYTES)).toThrow("evicted");
  expect(() => budget.createAllocation("a", MEGABYTE_BYTES)).not.toThrow();
  expect(() => budget.createAllocation("b", 2 * MEGABYTE_BYTES)).not.toThrow();
});

it("stays within its limit, and counts exactly the allocations that remain", () => {
  const step = fc.record({ index: fc.nat(9), sizeMb: fc.nat(30) });
  const property = fc.property(fc.array(step, { size: "medium" }), (steps) => {
    const allocations = Array.from({ length: 10 }, (_, index) => startUpload(`subject-${index % 4}`, 0));
    for (const { index, sizeMb } of steps) {
      receiveBytes(allocations[index], sizeMb);
      const remaining = allocations.filter(({ controller }) => !controller.signal.aborted);
      expect(budget.usedBytes).toBe(remaining.reduce((sum, { byteCount }) => sum + byteCount, 0));
      expect(budget.usedBytes).toBeLessThanOrEqual(80 * MEGABYTE_BYTES);
    }
    for (const allocation of allocations) budget.releaseAllocation(allocation);
    expect(budget.usedBytes).toBe(0);
  });
  fc.assert(property);
});
