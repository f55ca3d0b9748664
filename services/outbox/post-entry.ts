import { pickContentSummary } from "@lovesprig/core";

import { ApiClient } from "@/services/api/ApiClient";

import type { OutboxEntry } from "./outbox-entry";
import { OutboxStore } from "./OutboxStore";

const UPLOADS = {
  renderKey: { fileName: "render.png", contentType: "image/png" },
  imageKey: { fileName: "photo.jpg", contentType: "image/jpeg" },
} as const;

export type PostDependencies = {
  api: ApiClient;
  store: OutboxStore;
  coupleId: string;
  /** The first-note bonus and the streak depend on the sender's zone, so the server must have it before a note. */
  reportTimeZone: () => Promise<void>;
};

async function uploadImage(
  { api, store }: PostDependencies,
  entry: OutboxEntry,
  field: keyof typeof UPLOADS,
  signal: AbortSignal,
): Promise<string> {
  const existingKey = entry[field];
  if (existingKey) return existingKey;
  const { fileName, contentType } = UPLOADS[field];
  const { key } = await api.media.uploadMedia(await store.readImage(entry.id, fileName), contentType, signal);
  await store.updateEntry(entry.id, { [field]: key });
  return key;
}

/** Uploads the images that the server lacks, then posts the note. */
export async function postEntry(
  dependencies: PostDependencies,
  entry: OutboxEntry,
  signal: AbortSignal,
): Promise<void> {
  const { api, store, coupleId, reportTimeZone } = dependencies;
  const { id, kind, retryWindowStart: sentAt } = entry;
  await reportTimeZone();
  const uploads = [
    uploadImage(dependencies, entry, "renderKey", signal),
    kind === "photo" ? uploadImage(dependencies, entry, "imageKey", signal) : null,
  ] as const;
  // Waiting for both keeps a retry from repeating an upload that is still in progress.
  await Promise.allSettled(uploads);
  const [renderKey, imageKey] = await Promise.all(uploads);
  const strokes = await store.readStrokes(id);
  await api.notes.createNote(
    { ...pickContentSummary(entry), strokes, id, coupleId, renderKey, imageKey, sentAt },
    signal,
  );
}
