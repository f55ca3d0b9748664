import type { Transfer } from "./Transfer";

/** A subject that holds more than this fraction of a full budget is evicted first. */
const SUBJECT_SHARE = 1 / 8;

/** The memory that one request holds. */
export type Allocation = {
  readonly subject: string;
  /** Aborts on eviction. The holder must then drop its bytes. */
  readonly controller: AbortController;
  byteCount: number;
  /** The body that is being received or sent. */
  transfer: Transfer | null;
  /** False while the handler runs, because its bytes cannot be dropped. */
  isEvictable: boolean;
};

/**
 * Bounds the bytes that requests hold. Bytes count when they arrive, and not when they are announced. A full budget
 * evicts the request that would hold its bytes longest, so slow peers cannot exclude fast ones.
 */
export class MemoryBudget {
  usedBytes = 0;
  /** Oldest first. */
  private readonly allocations = new Set<Allocation>();
  private readonly usedBytesBySubject = new Map<string, number>();

  constructor(
    private readonly maxBytes: number,
    private readonly createEvictionError: () => Error,
  ) {}

  /** Throws if `announcedBytes` would only evict the subject's own allocations. */
  createAllocation(subject: string, announcedBytes = 0): Allocation {
    if (this.usedBytes + announcedBytes > this.maxBytes && this.getExcessBytes(subject) > 0)
      throw this.createEvictionError();
    const allocation = { subject, controller: new AbortController(), byteCount: 0, transfer: null, isEvictable: true };
    this.allocations.add(allocation);
    return allocation;
  }

  /** Evicts allocations, possibly `allocation` itself, until the budget is met. Ignores a released `allocation`. */
  addBytes(allocation: Allocation, byteCount: number): void {
    if (!this.allocations.has(allocation)) return;
    this.updateUsage(allocation, byteCount);
    while (this.usedBytes > this.maxBytes) {
      const victim = this.findVictim();
      if (!victim) return;
      this.releaseAllocation(victim);
      victim.controller.abort(this.createEvictionError());
    }
  }

  /** Idempotent. */
  releaseAllocation(allocation: Allocation): void {
    if (this.allocations.delete(allocation)) this.updateUsage(allocation, -allocation.byteCount);
  }

  private getSubjectBytes(subject: string): number {
    return this.usedBytesBySubject.get(subject) ?? 0;
  }

  private getExcessBytes(subject: string): number {
    return Math.max(0, this.getSubjectBytes(subject) - this.maxBytes * SUBJECT_SHARE);
  }

  private updateUsage(allocation: Allocation, deltaBytes: number): void {
    const subjectBytes = this.getSubjectBytes(allocation.subject) + deltaBytes;
    if (subjectBytes > 0) this.usedBytesBySubject.set(allocation.subject, subjectBytes);
    else this.usedBytesBySubject.delete(allocation.subject);
    allocation.byteCount += deltaBytes;
    this.usedBytes += deltaBytes;
  }

  /** Prefers the subject that is furthest over its share, then the longest remaining transfer, then the newest. */
  private findVictim(): Allocation | undefined {
    const nowMs = performance.now();
    let victim: { allocation: Allocation; excessBytes: number; remainingMs: number } | undefined;
    for (const allocation of this.allocations) {
      if (!allocation.isEvictable) continue;
      const excessBytes = this.getExcessBytes(allocation.subject);
      const remainingMs = allocation.transfer?.estimateRemainingMs(nowMs) ?? 0;
      if (!victim || (excessBytes - victim.excessBytes || remainingMs - victim.remainingMs) >= 0) {
        victim = { allocation, excessBytes, remainingMs };
      }
    }
    return victim?.allocation;
  }
}
