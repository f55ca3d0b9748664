import { type Note, RENDER_WIDTH_PX, THUMBNAIL_WIDTH_PX } from "@lovesprig/core";

import type { ApiClient } from "@/services/api/ApiClient";
import { CancellationError } from "@/services/api/errors";
import { ConcurrencyLimiter } from "@/services/async/ConcurrencyLimiter";
import type { Bytes, FileStorage } from "@/services/platform";

export const MAX_THUMBNAIL_DOWNLOAD_COUNT = 6;
const IMAGES_DIRECTORY = "images";

const VARIANTS = {
  thumbnail: { fileName: "thumbnail.webp", width: THUMBNAIL_WIDTH_PX },
  full: { fileName: "full.webp", width: RENDER_WIDTH_PX },
  // The share sheet shows this file name.
  original: { fileName: "Lovesprig note.png", width: undefined },
} as const;

export type ImageVariant = keyof typeof VARIANTS;
export type NoteReference = Pick<Note, "id" | "renderKey">;

function getDirectory(noteId: string): string {
  return `${IMAGES_DIRECTORY}/${noteId}`;
}

function getImagePath(noteId: string, variant: ImageVariant): string {
  return `${getDirectory(noteId)}/${VARIANTS[variant].fileName}`;
}

/** Stores renders as files per note, so that they work offline and can be deleted with their note. */
export class NoteImageCache {
  private readonly requestByPath = new Map<string, Promise<string>>();
  private readonly deletedNoteIds = new Set<string>();
  private readonly thumbnailLimiter = new ConcurrencyLimiter(MAX_THUMBNAIL_DOWNLOAD_COUNT);

  constructor(
    private readonly files: FileStorage,
    private readonly api: ApiClient,
  ) {}

  /** Downloads the image unless it is cached. Concurrent calls share one download. */
  getImageUri(note: NoteReference, variant: ImageVariant): Promise<string> {
    const path = getImagePath(note.id, variant);
    const request =
      this.requestByPath.get(path) ?? this.loadImage(note, variant).finally(() => this.requestByPath.delete(path));
    this.requestByPath.set(path, request);
    return request;
  }

  /** For lists: downloads are queued, and one is skipped if `signal` aborts first, as when its note was scrolled past. */
  async getThumbnailUri(note: NoteReference, signal?: AbortSignal): Promise<string> {
    const cachedUri = await this.getCachedImageUri(note.id, "thumbnail");
    if (cachedUri) return cachedUri;
    return this.thumbnailLimiter.runTask(() => {
      if (signal?.aborted) throw new CancellationError(`The thumbnail request for note ${note.id} was aborted`);
      return this.getImageUri(note, "thumbnail");
    });
  }

  getCachedImageUri(noteId: string, variant: ImageVariant): Promise<string | null> {
    return this.files.getFileUri(getImagePath(noteId, variant));
  }

  async readImage(note: NoteReference, variant: ImageVariant): Promise<Bytes> {
    await this.getImageUri(note, variant);
    return requireImage(await this.files.readBytes(getImagePath(note.id, variant)), note);
  }

  deleteImages(noteId: string): Promise<void> {
    this.deletedNoteIds.add(noteId);
    return this.files.deletePath(getDirectory(noteId));
  }

  /** Deletes the images of every other note. `notes` can include deleted ones that a restore has brought back. */
  async retainImages(notes: readonly NoteReference[]): Promise<void> {
    this.deletedNoteIds.clear();
    for (const noteId of await this.files.listDirectory(IMAGES_DIRECTORY)) {
      if (!notes.some(({ id }) => id === noteId)) await this.files.deletePath(getDirectory(noteId));
    }
  }

  private async loadImage(note: NoteReference, variant: ImageVariant): Promise<string> {
    const cachedUri = await this.getCachedImageUri(note.id, variant);
    if (cachedUri) return cachedUri;
    await this.files.writeFile(
      getImagePath(note.id, variant),
      await this.api.downloadMedia(note.renderKey, VARIANTS[variant].width),
    );
    if (this.deletedNoteIds.has(note.id)) await this.deleteImages(note.id);
    return requireImage(await this.getCachedImageUri(note.id, variant), note);
  }
}

function requireImage<T>(image: T | null, note: NoteReference): T {
  if (image === null) throw new CancellationError(`The image of note ${note.id} was deleted while loading`);
  return image;
}
