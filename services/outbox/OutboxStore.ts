import {
  noteContentSchema,
  pickContentSummary,
  pickNoteOptions,
  stringifyStrokes,
  type Instant,
  type Stroke,
} from "@lovesprig/core";
import * as z from "zod";

import { SerialQueue } from "@/services/async/SerialQueue";
import { Store } from "@/services/async/Store";
import type { Draft, DraftStore } from "@/services/drafts/DraftStore";
import { reportUnexpectedError, UnreadableRecordError } from "@/services/errors/errors";
import type { Bytes } from "@/services/platform";
import { readJsonFile, readJsonItem, writeJsonItem } from "@/services/storage/json-storage";
import { PersistedStore } from "@/services/storage/PersistedStore";
import type { ScopedStorage } from "@/services/storage/ScopedStorage";

import { outboxEntrySchema, type NoteCapture, type OutboxEntry } from "./outbox-entry";

const KEY_PREFIX = "outbox.";
const DIRECTORY = "outbox";

export type EntryImageName = "render.png" | "overlay.png" | "photo.jpg";

function getFilePath(entryId: string, fileName: EntryImageName | "strokes.json"): string {
  return `${DIRECTORY}/${entryId}/${fileName}`;
}

function requireFile<T>(content: T | null, path: string): T {
  if (content === null) throw new UnreadableRecordError(`File ${path} does not exist`);
  return content;
}

/**
 * Durable outbox entries: one small item each, with strokes and images as files, because Android cannot read
 * an AsyncStorage row over 2 MB. The item is written after the files and removed before them.
 */
export class OutboxStore {
  /** In sending order. */
  readonly entries = new Store<readonly OutboxEntry[]>([]);
  /** Entries that do not match the schema. They stay stored, because another version may be able to read them. */
  readonly unreadableEntryIds = new Store<readonly string[]>([]);
  readonly cancelledNoteIds: PersistedStore<readonly string[]>;
  private readonly queue = new SerialQueue();

  constructor(
    private readonly storage: ScopedStorage,
    private readonly drafts: DraftStore,
  ) {
    this.cancelledNoteIds = new PersistedStore<readonly string[]>(
      storage.items,
      "cancelledNoteIds",
      z.array(z.string()),
      [],
    );
  }

  /** Also completes an addition, a cancellation or a removal that a crash interrupted. */
  async restoreEntries(): Promise<void> {
    const { items, documentFiles } = this.storage;
    const keys = (await items.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
    const storedEntries = await Promise.all(keys.map((key) => readJsonItem(items, key, outboxEntrySchema)));
    this.unreadableEntryIds.setValue(
      keys.filter((_key, index) => !storedEntries[index]).map((key) => key.slice(KEY_PREFIX.length)),
    );
    const entries = await Promise.all(
      storedEntries.filter((entry) => entry !== null).map((entry) => this.deleteSourceDraft(entry)),
    );
    for (const entryId of await documentFiles.listDirectory(DIRECTORY)) {
      if (!keys.includes(KEY_PREFIX + entryId)) await documentFiles.deletePath(`${DIRECTORY}/${entryId}`);
    }
    this.entries.setValue(
      entries
        .map((entry): OutboxEntry =>
          entry.deliveryState === "uploading" ? { ...entry, deliveryState: "queued" } : entry,
        )
        .sort((left, right) => left.sequenceNumber - right.sequenceNumber),
    );
    await this.cancelledNoteIds.restoreValue();
    for (const noteId of this.cancelledNoteIds.getValue()) await this.removeEntry(noteId);
  }

  /** Moves `draft` into the outbox. If this rejects, nothing was queued and the draft is intact. */
  addEntry(id: string, draft: Draft, { render, overlay }: NoteCapture, queuedAt: Instant): Promise<void> {
    const { strokes, photoPath } = draft;
    const { documentFiles } = this.storage;
    return this.queue.runTask(async () => {
      const photoBytes = photoPath === null ? null : requireFile(await this.drafts.readPhoto(photoPath), photoPath);
      await Promise.all([
        documentFiles.writeFile(getFilePath(id, "strokes.json"), stringifyStrokes(strokes)),
        documentFiles.writeFile(getFilePath(id, "render.png"), render),
        overlay && documentFiles.writeFile(getFilePath(id, "overlay.png"), overlay),
        photoBytes && documentFiles.writeFile(getFilePath(id, "photo.jpg"), photoBytes),
      ]);
      const entry: OutboxEntry = {
        ...pickContentSummary(draft),
        ...pickNoteOptions(draft),
        id,
        queuedAt,
        sequenceNumber: (this.entries.getValue().at(-1)?.sequenceNumber ?? 0) + 1,
        retryWindowStart: queuedAt,
        deliveryState: "queued",
        failureReason: null,
        renderKey: null,
        imageKey: null,
        // A note of the shared canvas leaves the private draft as it is.
        hasDraft: !draft.canvasElementIds,
      };
      await this.writeEntry(entry);
      // The note is now durable. Reporting a failure from here on would make the user send it twice.
      await this.deleteSourceDraft(entry).catch(reportUnexpectedError);
      this.entries.setValue([...this.entries.getValue(), { ...entry, hasDraft: false }]);
    });
  }

  /** Has no effect on a removed entry. A failed write is tolerated: delivery is idempotent, and must work on a full disk. */
  updateEntry(
    entryId: string,
    changes: Partial<OutboxEntry> | ((entry: OutboxEntry) => Partial<OutboxEntry>),
  ): Promise<void> {
    return this.queue.runTask(async () => {
      const entries = this.entries
        .getValue()
        .map((entry) =>
          entry.id === entryId ? { ...entry, ...(typeof changes === "function" ? changes(entry) : changes) } : entry,
        );
      const updatedEntry = entries.find(({ id }) => id === entryId);
      if (!updatedEntry) return;
      await this.writeEntry(updatedEntry).catch(reportUnexpectedError);
      this.entries.setValue(entries);
    });
  }

  /** Replaces the entry with its id in `cancelledNoteIds`. */
  async cancelEntry(entryId: string): Promise<void> {
    await this.cancelledNoteIds.updateValue((noteIds) => [...new Set([...noteIds, entryId])]);
    await this.removeEntry(entryId);
  }

  completeCancellation(noteId: string): Promise<void> {
    return this.cancelledNoteIds.updateValue((noteIds) => noteIds.filter((id) => id !== noteId));
  }

  removeEntry(entryId: string): Promise<void> {
    return this.queue.runTask(async () => {
      await this.storage.items.removeItem(KEY_PREFIX + entryId);
      this.entries.setValue(this.entries.getValue().filter(({ id }) => id !== entryId));
      this.unreadableEntryIds.setValue(this.unreadableEntryIds.getValue().filter((id) => id !== entryId));
      await this.storage.documentFiles.deletePath(`${DIRECTORY}/${entryId}`);
    });
  }

  async readStrokes(entryId: string): Promise<Stroke[]> {
    const path = getFilePath(entryId, "strokes.json");
    return requireFile(await readJsonFile(this.storage.documentFiles, path, noteContentSchema.shape.strokes), path);
  }

  async readImage(entryId: string, fileName: EntryImageName): Promise<Bytes> {
    const path = getFilePath(entryId, fileName);
    return requireFile(await this.storage.documentFiles.readBytes(path), path);
  }

  getImageUri(entryId: string, fileName: EntryImageName): Promise<string | null> {
    return this.storage.documentFiles.getFileUri(getFilePath(entryId, fileName));
  }

  private writeEntry(entry: OutboxEntry): Promise<void> {
    return writeJsonItem(this.storage.items, KEY_PREFIX + entry.id, entry);
  }

  private async deleteSourceDraft(entry: OutboxEntry): Promise<OutboxEntry> {
    if (!entry.hasDraft) return entry;
    await this.drafts.deleteDraft(entry.kind);
    const updatedEntry = { ...entry, hasDraft: false };
    await this.writeEntry(updatedEntry);
    return updatedEntry;
  }
}
