import { SECOND_MS } from "@lovesprig/core";
import type { Pool } from "pg";

import { MemoryBudget } from "./MemoryBudget";
import { WorkQueue } from "./WorkQueue";
import { OverloadError } from "../../errors";

const MEBIBYTE_BYTES = 1024 * 1024;
const MAX_STARTED_NOTE_COUNT = 10_000;
const OVERLOAD_WINDOW_MS = 2 * SECOND_MS;

/** Each workload has its own permits and memory, so an excess of one leaves the others working. */
const WORKLOAD_LIMITS = {
  /** Images and ordinary notes. The permits outnumber the processors, because a task also waits for storage. */
  notes: { permitCount: 16, subjectPermitCount: 4, maxBytes: 64 * MEBIBYTE_BYTES },
  /** Parsing one blocks the event loop for up to 100 ms, and takes many times its size in memory. */
  largeNotes: { permitCount: 1, subjectPermitCount: 1, maxBytes: 32 * MEBIBYTE_BYTES },
  passwords: { permitCount: 8, subjectPermitCount: 4, maxBytes: 32 * MEBIBYTE_BYTES },
  /** A task lasts as long as its download. */
  exports: { permitCount: 8, subjectPermitCount: 2, maxBytes: 8 * MEBIBYTE_BYTES },
};

/** About 2 s of work. A refusal makes a phone repeat its whole sync, so an earlier one would add load. */
const MAX_WAITING_QUERY_COUNT = 4000;

export type WorkloadName = keyof typeof WORKLOAD_LIMITS;
export type Workload = { queue: WorkQueue; memory: MemoryBudget };
export type Refusal = { workload: WorkloadName | "database"; reason: "congestion" | "memory" | "timeout" };

/** Bounds the work in progress and the bytes held by one instance. */
export class AdmissionControl {
  readonly workloads: Record<WorkloadName, Workload>;
  /** The sessions whose latest upload started a note, oldest first. */
  private readonly startedNoteTokenHashes = new Set<string>();
  private readonly lastRefusalMsByWorkload = new Map<Refusal["workload"], number>();

  constructor(
    private readonly pool: Pool,
    private readonly onRefusal: (refusal: Refusal) => void,
  ) {
    const names = Object.keys(WORKLOAD_LIMITS) as WorkloadName[];
    const entries = names.map((name) => [name, this.createWorkload(name)]);
    this.workloads = Object.fromEntries(entries);
  }

  /** Whether `workload` has recently refused a request. */
  isOverloaded(workload: WorkloadName): boolean {
    return performance.now() - (this.lastRefusalMsByWorkload.get(workload) ?? -Infinity) < OVERLOAD_WINDOW_MS;
  }

  /** Call it before new work, and not before work that continues. */
  assertCapacity(workload: WorkloadName): void {
    if (this.workloads[workload].queue.isCongested) throw this.createRefusal({ workload, reason: "congestion" });
  }

  /** Every request waits for a database connection, so this bounds the requests that belong to no workload. */
  assertDatabaseCapacity(): void {
    if (this.pool.waitingCount < MAX_WAITING_QUERY_COUNT) return;
    throw this.createRefusal({ workload: "database", reason: "congestion" });
  }

  /**
   * Returns whether the upload continues a note, and refuses one that would start a note during congestion.
   * A note has at most two uploads, so one that starts a note entitles its session to one more.
   */
  admitUpload(tokenHash: string): boolean {
    if (this.startedNoteTokenHashes.delete(tokenHash)) return true;
    this.assertCapacity("notes");
    const [oldestTokenHash = tokenHash] = this.startedNoteTokenHashes;
    if (this.startedNoteTokenHashes.size >= MAX_STARTED_NOTE_COUNT) this.startedNoteTokenHashes.delete(oldestTokenHash);
    this.startedNoteTokenHashes.add(tokenHash);
    return false;
  }

  /** Makes the session's next upload the start of a note. */
  endUploads(tokenHash: string): void {
    this.startedNoteTokenHashes.delete(tokenHash);
  }

  private createRefusal(refusal: Refusal): OverloadError {
    this.onRefusal(refusal);
    this.lastRefusalMsByWorkload.set(refusal.workload, performance.now());
    return new OverloadError(`The server is overloaded (workload ${refusal.workload}, reason ${refusal.reason})`);
  }

  private createWorkload(workload: WorkloadName): Workload {
    const { maxBytes, ...permitCounts } = WORKLOAD_LIMITS[workload];
    // New work stops at a quarter of the memory, which leaves the rest to the requests that have been admitted.
    const queueLimits = { ...permitCounts, congestionBytes: maxBytes / 4 };
    return {
      queue: new WorkQueue(queueLimits, () => this.createRefusal({ workload, reason: "timeout" })),
      memory: new MemoryBudget(maxBytes, () => this.createRefusal({ workload, reason: "memory" })),
    };
  }
}
