import {
  isScheduledNote,
  OVERLAY_API_LEVEL,
  pickContentSummary,
  pickNoteOptions,
  type CreateNoteResponse,
  type ScheduleNoteRequest,
} from "@lovesprig/core";

import type { ApiClient } from "@/services/api/ApiClient";

import type { OutboxEntry } from "./outbox-entry";
import type { OutboxStore } from "./OutboxStore";

const UPLOADS = {
  renderKey: { fileName: "render.png", contentType: "image/png" },
  overlayKey: { fileName: "overlay.png", contentType: "image/png" },
  imageKey: { fileName: "photo.jpg", contentType: "image/jpeg" },
} as const;

type UploadField = keyof typeof UPLOADS;
type UploadKeys = Partial<Record<UploadField, string>>;

export type PostDependencies = {
  api: ApiClient;
  store: OutboxStore;
  coupleId: string;
  /** Returns the server's API level as of the latest sync. */
  getApiLevel: () => number;
  /** The first-note bonus and the streak depend on the sender's zone, so the server must have it before a note. */
  reportTimeZone: () => Promise<void>;
};

type PostOptions = {
  signal: AbortSignal;
  /** Receives the sent share of this attempt's image bytes, from 0 to 1. */
  onProgress: (fraction: number) => void;
};

/** The server composes a photo's render, unless its API level is too low or the entry is from version 1.0.0. */
async function selectUploads(
  { store, getApiLevel }: PostDependencies,
  { id, kind }: OutboxEntry,
): Promise<UploadField[]> {
  if (kind === "drawing") return ["renderKey"];
  const canCompose = getApiLevel() >= OVERLAY_API_LEVEL && (await store.getImageUri(id, "overlay.png")) !== null;
  return ["imageKey", canCompose ? "overlayKey" : "renderKey"];
}

/** Uploads, in parallel, the images that the server lacks. */
async function uploadImages(
  dependencies: PostDependencies,
  entry: OutboxEntry,
  { signal, onProgress }: PostOptions,
): Promise<UploadKeys> {
  const { api, store } = dependencies;
  const byteCounts = { sent: 0, total: 0 };

  async function uploadImage(field: UploadField): Promise<string> {
    const { fileName, contentType } = UPLOADS[field];
    const bytes = await store.readImage(entry.id, fileName);
    byteCounts.total += bytes.length;
    let countedBytes = 0;
    const onUploadProgress = (sentBytes: number): void => {
      byteCounts.sent += sentBytes - countedBytes;
      countedBytes = sentBytes;
      onProgress(byteCounts.sent / byteCounts.total);
    };
    const { key } = await api.media.uploadMedia(bytes, contentType, { signal, onUploadProgress });
    onUploadProgress(bytes.length);
    await store.updateEntry(entry.id, { [field]: key });
    return key;
  }

  const fields = await selectUploads(dependencies, entry);
  const uploads = fields.map(async (field) => [field, entry[field] ?? (await uploadImage(field))] as const);
  // Waiting for all keeps a retry from repeating an upload that is still in progress.
  await Promise.allSettled(uploads);
  return Object.fromEntries(await Promise.all(uploads));
}

/** After a lost response, a repeated post returns the first attempt's time, so a later change needs an update. */
async function postScheduledNote(
  api: ApiClient,
  request: ScheduleNoteRequest,
  signal: AbortSignal,
): Promise<CreateNoteResponse> {
  const response = await api.schedule.scheduleNote(request, signal);
  return isScheduledNote(response.note) && response.note.deliverAt !== request.deliverAt
    ? { ...response, ...(await api.schedule.rescheduleNote(request.id, request.deliverAt)) }
    : response;
}

/** Uploads the images that the server lacks, then posts the note. */
export async function postEntry(
  dependencies: PostDependencies,
  entry: OutboxEntry,
  options: PostOptions,
): Promise<CreateNoteResponse> {
  const { api, store, coupleId, reportTimeZone } = dependencies;
  const { id, deliverAt, retryWindowStart: sentAt } = entry;
  await reportTimeZone();
  const keys = await uploadImages(dependencies, entry, options);
  const strokes = await store.readStrokes(id);
  const request = {
    ...pickContentSummary(entry),
    ...pickNoteOptions(entry),
    imageKey: null,
    ...keys,
    strokes,
    id,
    coupleId,
    sentAt,
  };
  return deliverAt
    ? postScheduledNote(api, { ...request, deliverAt }, options.signal)
    : api.notes.createNote(request, options.signal);
}
