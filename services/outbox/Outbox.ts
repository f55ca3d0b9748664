import type { ApiClient } from "@/services/api/ApiClient";
import { reportUnexpectedError } from "@/services/api/errors";
import { getBackoffDelayMs } from "@/services/async/backoff";
import { RetryingTask } from "@/services/async/RetryingTask";
import { type ReadableStore, Store } from "@/services/async/Store";
import type { Draft } from "@/services/couple/DraftStore";
import type { Bytes, Platform } from "@/services/platform";

import { getFailureChanges, type OutboxEntry } from "./outbox-entry";
import type { OutboxStore } from "./OutboxStore";

const UPLOADS = {
  renderKey: { fileName: "render.png", contentType: "image/png" },
  imageKey: { fileName: "photo.jpg", contentType: "image/jpeg" },
} as const;

type OutboxDependencies = {
  platform: Pick<Platform, "clock" | "connectivity" | "background" | "createUuid">;
  api: ApiClient;
  store: OutboxStore;
  coupleId: string;
  /** The first-note bonus depends on the sender's zone, so the server must have it before a note. */
  reportTimeZone: () => Promise<void>;
};

/** Delivers queued notes in order. An entry in backoff does not block later ones. */
export class Outbox {
  /** In sending order. A `sent` entry stays until the sync has put its note in the feed. */
  readonly entries: ReadableStore<readonly OutboxEntry[]>;
  /** Increases each time an entry becomes `sent` or `failed`. */
  readonly completionCount = new Store(0);
  private readonly flushTask = new RetryingTask(() => this.deliverDueEntries());
  private readonly failureCountByEntryId = new Map<string, number>();
  private readonly backoffTimerByEntryId = new Map<string, ReturnType<typeof setTimeout>>();
  private isStopped = false;

  constructor(private readonly dependencies: OutboxDependencies) {
    this.entries = dependencies.store.entries;
  }

  /** Resolves to the note's id once it is durable and its draft is deleted. Delivery continues afterwards. */
  async enqueueNote(draft: Draft, renderBytes: Bytes): Promise<string> {
    const { platform, store } = this.dependencies;
    const noteId = platform.createUuid();
    await store.addEntry(noteId, draft, renderBytes, platform.clock.getNow().toISOString());
    void this.flushEntries();
    return noteId;
  }

  /** Resolves once no entry is due. Never rejects. */
  async flushEntries(): Promise<void> {
    await this.flushTask.requestRun();
  }

  /** Makes every entry in backoff due. */
  cancelBackoff(): void {
    for (const timer of this.backoffTimerByEntryId.values()) clearTimeout(timer);
    this.backoffTimerByEntryId.clear();
  }

  /** Queues a failed entry again, with a new retry window. */
  async retryEntry(entryId: string): Promise<void> {
    const { platform, store } = this.dependencies;
    await store.updateEntry(entryId, {
      deliveryState: "queued",
      failureReason: null,
      retryWindowStart: platform.clock.getNow().toISOString(),
    });
    void this.flushEntries();
  }

  removeEntry(entryId: string): Promise<void> {
    this.failureCountByEntryId.delete(entryId);
    return this.dependencies.store.removeEntry(entryId);
  }

  getRenderUri(entryId: string): Promise<string | null> {
    return this.dependencies.store.getRenderUri(entryId);
  }

  stop(): void {
    this.isStopped = true;
    this.flushTask.stop();
    this.cancelBackoff();
  }

  private findDueEntry(): OutboxEntry | undefined {
    if (this.isStopped || !this.dependencies.platform.connectivity.isOnline()) return undefined;
    return this.entries
      .getValue()
      .find(({ id, deliveryState }) => deliveryState === "queued" && !this.backoffTimerByEntryId.has(id));
  }

  private async deliverDueEntries(): Promise<void> {
    if (!this.findDueEntry()) return;
    await this.dependencies.platform.background.runWithoutSuspension(async () => {
      for (let entry = this.findDueEntry(); entry; entry = this.findDueEntry()) await this.attemptDelivery(entry);
    });
  }

  private async attemptDelivery(entry: OutboxEntry): Promise<void> {
    const { platform, store } = this.dependencies;
    let changes: Partial<OutboxEntry> = { deliveryState: "sent" };
    try {
      await store.updateEntry(entry.id, { deliveryState: "uploading" });
      await this.postEntry(entry);
    } catch (error) {
      // The sync removes an entry, with its files, when an earlier attempt turns out to have succeeded.
      if (!this.entries.getValue().some(({ id }) => id === entry.id)) return;
      reportUnexpectedError(error);
      changes = getFailureChanges(entry, error, platform.clock.getNow(), platform.connectivity.isOnline());
    }
    if (this.isStopped) return;
    if (changes.deliveryState === "queued") this.startBackoff(entry.id);
    await store.updateEntry(entry.id, changes);
    if (changes.deliveryState === "queued") return;
    this.failureCountByEntryId.delete(entry.id);
    this.completionCount.setValue(this.completionCount.getValue() + 1);
  }

  private async postEntry(entry: OutboxEntry): Promise<void> {
    const { api, store, coupleId, reportTimeZone } = this.dependencies;
    const { id, kind, texts, backgroundStyle, description } = entry;
    await reportTimeZone();
    const uploads = [
      this.uploadImage(entry, "renderKey"),
      kind === "photo" ? this.uploadImage(entry, "imageKey") : null,
    ] as const;
    // Waiting for both keeps a retry from repeating an upload that is still in progress.
    await Promise.allSettled(uploads);
    const [renderKey, imageKey] = await Promise.all(uploads);
    const strokes = await store.readStrokes(id);
    // After `stop`, the API client may hold another user's token.
    if (!this.isStopped)
      await api.createNote({ id, coupleId, kind, strokes, texts, backgroundStyle, description, renderKey, imageKey });
  }

  private async uploadImage(entry: OutboxEntry, field: keyof typeof UPLOADS): Promise<string> {
    const { api, store } = this.dependencies;
    const existingKey = entry[field];
    if (existingKey) return existingKey;
    const { key } = await api.uploadMedia(
      await store.readImage(entry.id, UPLOADS[field].fileName),
      UPLOADS[field].contentType,
    );
    await store.updateEntry(entry.id, { [field]: key });
    return key;
  }

  private startBackoff(entryId: string): void {
    const failureCount = (this.failureCountByEntryId.get(entryId) ?? 0) + 1;
    this.failureCountByEntryId.set(entryId, failureCount);
    const timer = setTimeout(() => {
      this.backoffTimerByEntryId.delete(entryId);
      void this.flushEntries();
    }, getBackoffDelayMs(failureCount));
    this.backoffTimerByEntryId.set(entryId, timer);
  }
}
