import { DAY_MS, type CreateNoteResponse, type Instant } from "@lovesprig/core";

import { getRetryDelayMs } from "@/services/async/backoff";
import { RetryingTask } from "@/services/async/RetryingTask";
import { Store, type ReadableStore } from "@/services/async/Store";
import type { Draft } from "@/services/drafts/DraftStore";
import { isPermanentError, reportUnexpectedError } from "@/services/errors/errors";
import type { Bytes, Platform } from "@/services/platform";

import {
  getFailureChanges,
  getRetryDeadline,
  isOutageError,
  isPending,
  type NoteCapture,
  type OutboxEntry,
} from "./outbox-entry";
import { postEntry, type PostDependencies } from "./post-entry";
import { UploadProgress } from "./UploadProgress";

/** An entry can be overtaken once it has failed this often for a reason that may be its own. */
const OVERTAKING_FAILURE_COUNT = 3;

type OutboxDependencies = PostDependencies & {
  platform: Pick<Platform, "clock" | "connectivity" | "background" | "createUuid">;
};

type FailureCounts = { total: number; excludingOutages: number };
type AttemptResult = "completed" | "failure" | "outage";

/** Delivers notes in the order of Send. An entry holds up later ones, unless the server works and only it fails. */
export class Outbox {
  /** In sending order. A `sent` entry stays until the sync has put its note in the feed. */
  readonly entries: ReadableStore<readonly OutboxEntry[]>;
  readonly unreadableEntryIds: ReadableStore<readonly string[]>;
  /** Notes whose cancellation the server does not have yet. */
  readonly cancelledNoteIds: ReadableStore<readonly string[]>;
  /** Changes each time the server accepts a note, and with a null `response` when it refuses one or accepts a cancellation. */
  readonly lastCompletion = new Store<{ response: CreateNoteResponse | null }>({ response: null });
  readonly uploadProgress = new UploadProgress();
  private readonly flushTask = new RetryingTask(() => this.processEntries());
  private readonly failureCountsByNoteId = new Map<string, FailureCounts>();
  private readonly backoffTimers: ReturnType<typeof setTimeout>[] = [];
  private deadlineTimer: ReturnType<typeof setTimeout> | undefined;
  private activeAttempt: { entryId: string; controller: AbortController } | null = null;
  private isStopped = false;

  constructor(private readonly dependencies: OutboxDependencies) {
    this.entries = dependencies.store.entries;
    this.unreadableEntryIds = dependencies.store.unreadableEntryIds;
    this.cancelledNoteIds = dependencies.store.cancelledNoteIds;
  }

  /** Resolves to the note's id once it is durable and its draft is deleted. Delivery continues afterwards. */
  async enqueueNote(draft: Draft, capture: NoteCapture): Promise<string> {
    const { platform, store } = this.dependencies;
    const noteId = platform.createUuid();
    await store.addEntry(noteId, draft, capture, platform.clock.getNow().toISOString());
    this.retryNow();
    return noteId;
  }

  /** Resolves once no entry is due. Never rejects. */
  async flushEntries(): Promise<void> {
    await this.flushTask.requestRun();
  }

  /** Makes the entries due. The API client still enforces a `Retry-After`. */
  cancelBackoff(): void {
    for (const timer of this.backoffTimers.splice(0)) clearTimeout(timer);
  }

  /** Queues a failed entry again with a new retry window, together with the failed entries before it. */
  async retryEntry(entryId: string): Promise<void> {
    const { platform, store } = this.dependencies;
    const entries = this.entries.getValue();
    const retryWindowStart = platform.clock.getNow().toISOString();
    for (const { id, deliveryState } of entries.slice(0, entries.findIndex((entry) => entry.id === entryId) + 1)) {
      if (deliveryState !== "failed") continue;
      this.failureCountsByNoteId.delete(id);
      await store.updateEntry(id, { deliveryState: "queued", failureReason: null, retryWindowStart });
    }
    this.retryNow();
  }

  hasUnsentEntry(entryId: string): boolean {
    return (this.findEntry(entryId)?.deliveryState ?? "sent") !== "sent";
  }

  /** Resolves to false if the server already has the note, and so must be given the time. */
  async rescheduleEntry(entryId: string, deliverAt: Instant): Promise<boolean> {
    if (!this.hasUnsentEntry(entryId)) return false;
    await this.dependencies.store.updateEntry(entryId, { deliverAt });
    if (!this.hasUnsentEntry(entryId)) return false;
    if (this.findEntry(entryId)?.deliveryState === "failed") await this.retryEntry(entryId);
    else this.retryNow();
    return true;
  }

  /** Resolves once the cancellation is durable. If the note has reached the server, it is deleted there. */
  async cancelEntry(entryId: string): Promise<void> {
    await this.dependencies.store.cancelEntry(entryId);
    if (this.activeAttempt?.entryId === entryId) this.activeAttempt.controller.abort();
    this.failureCountsByNoteId.delete(entryId);
    this.retryNow();
  }

  /** Removes an entry whose note is in the feed or the schedule. */
  async completeEntry(entryId: string): Promise<void> {
    await this.dependencies.store.removeEntry(entryId);
    // An entry in backoff is completed when only its response was lost.
    if (this.failureCountsByNoteId.delete(entryId)) this.retryNow();
  }

  getRenderUri(entryId: string): Promise<string | null> {
    return this.dependencies.store.getImageUri(entryId, "render.png");
  }

  readRender(entryId: string): Promise<Bytes> {
    return this.dependencies.store.readImage(entryId, "render.png");
  }

  stop(): void {
    this.isStopped = true;
    this.flushTask.stop();
    // The API client may hold another user's token from now on.
    this.activeAttempt?.controller.abort();
    this.cancelBackoff();
    clearTimeout(this.deadlineTimer);
  }

  private findEntry(entryId: string): OutboxEntry | undefined {
    return this.entries.getValue().find(({ id }) => id === entryId);
  }

  private retryNow(): void {
    this.cancelBackoff();
    void this.flushEntries();
  }

  private canSend(): boolean {
    return !this.isStopped && this.dependencies.platform.connectivity.isOnline();
  }

  private async processEntries(): Promise<void> {
    await this.failExpiredEntries();
    const hasWork = this.entries.getValue().some(isPending) || this.cancelledNoteIds.getValue().length > 0;
    if (!hasWork || !this.canSend() || this.backoffTimers.length > 0) return;
    await this.dependencies.platform.background.runWithoutSuspension(async () => {
      await this.sendCancellations();
      await this.deliverEntries();
    });
  }

  private async failExpiredEntries(): Promise<void> {
    const { platform, store } = this.dependencies;
    let nextDelayMs = Infinity;
    for (const entry of this.entries.getValue().filter(isPending)) {
      const remainingMs = getRetryDeadline(entry).getTime() - platform.clock.getNow().getTime();
      if (remainingMs > 0) nextDelayMs = Math.min(nextDelayMs, remainingMs, DAY_MS);
      else await store.updateEntry(entry.id, { deliveryState: "failed" });
    }
    clearTimeout(this.deadlineTimer);
    if (nextDelayMs < Infinity && !this.isStopped)
      this.deadlineTimer = setTimeout(() => void this.flushEntries(), nextDelayMs);
  }

  private async sendCancellations(): Promise<void> {
    const { api, store, getApiLevel } = this.dependencies;
    for (const noteId of this.cancelledNoteIds.getValue()) {
      if (!this.canSend()) return;
      try {
        await api.notes.cancelNote(noteId, getApiLevel());
      } catch (error) {
        if (!isPermanentError(error)) return void this.startBackoff(noteId, error);
      }
      await store.completeCancellation(noteId);
      this.reportCompletion(noteId, null);
    }
  }

  private async deliverEntries(): Promise<void> {
    const overtakenIds = new Set<string>();
    const cancelledNoteIds = this.cancelledNoteIds.getValue();
    // A new cancellation has requested another run, which sends it first.
    while (this.canSend() && cancelledNoteIds === this.cancelledNoteIds.getValue()) {
      const [entry, nextEntry] = this.entries
        .getValue()
        .filter((entry) => isPending(entry) && !overtakenIds.has(entry.id));
      if (!entry) return;
      // Without the health check, an outage that ends between two entries' attempts would reorder them.
      const canBeOvertaken =
        nextEntry !== undefined &&
        (this.failureCountsByNoteId.get(entry.id)?.excludingOutages ?? 0) >= OVERTAKING_FAILURE_COUNT &&
        (await this.dependencies.api.checkHealth());
      const result = await this.attemptDelivery(entry);
      if (result === "failure" && canBeOvertaken) overtakenIds.add(entry.id);
      else if (result !== "completed") return;
    }
  }

  private async attemptDelivery(entry: OutboxEntry): Promise<AttemptResult> {
    const { store } = this.dependencies;
    const controller = new AbortController();
    // A cancellation removes the entry, and so does the sync when an earlier attempt turns out to have succeeded.
    const isObsolete = (): boolean => this.isStopped || !this.findEntry(entry.id);
    this.activeAttempt = { entryId: entry.id, controller };
    let response: CreateNoteResponse | null = null;
    try {
      await store.updateEntry(entry.id, { deliveryState: "uploading" });
      if (isObsolete()) return "completed";
      response = await this.uploadProgress.trackAttempt(entry.id, (onProgress) =>
        postEntry(this.dependencies, entry, { signal: controller.signal, onProgress }),
      );
      // An entry that was rescheduled during the attempt is posted again.
      await store.updateEntry(entry.id, ({ deliverAt }) => ({
        deliveryState: deliverAt === entry.deliverAt ? "sent" : "queued",
        failureReason: null,
      }));
    } catch (error) {
      if (isObsolete()) return "completed";
      reportUnexpectedError(error);
      const changes = getFailureChanges(entry, error);
      const result = changes.deliveryState === "queued" && this.startBackoff(entry.id, error);
      await store.updateEntry(entry.id, this.canSend() || !result ? changes : { ...changes, failureReason: null });
      if (result) return result;
    }
    this.reportCompletion(entry.id, response);
    return "completed";
  }

  private reportCompletion(noteId: string, response: CreateNoteResponse | null): void {
    this.failureCountsByNoteId.delete(noteId);
    this.lastCompletion.setValue({ response });
  }

  private startBackoff(noteId: string, error: unknown): AttemptResult {
    // Reconnection resumes delivery.
    if (!this.canSend()) return "outage";
    const isOutage = isOutageError(error);
    const { total, excludingOutages } = this.failureCountsByNoteId.get(noteId) ?? { total: 0, excludingOutages: 0 };
    this.failureCountsByNoteId.set(noteId, {
      total: total + 1,
      excludingOutages: excludingOutages + (isOutage ? 0 : 1),
    });
    this.backoffTimers.push(setTimeout(() => this.retryNow(), getRetryDelayMs(total + 1, error)));
    return isOutage ? "outage" : "failure";
  }
}
