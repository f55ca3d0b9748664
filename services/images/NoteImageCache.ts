import { noteContentSchema, RENDER_WIDTH_PX, THUMBNAIL_WIDTH_PX, type Note, type Stroke } from "@lovesprig/core";
import pLimit from "p-limit";

import type { ApiClient } from "@/services/api/ApiClient";
import { CancellationError, reportUnexpectedError } from "@/services/errors/errors";
import type { Bytes, FileStorage } from "@/services/platform";
import { readJsonFile } from "@/services/storage/json-storage";

export const MAX_THUMBNAIL_DOWNLOAD_COUNT = 6;
const IMAGES_DIRECTORY = "images";

const VARIANTS = {
  thumbnail: { fileName: "thumbnail.webp", width: THUMBNAIL_WIDTH_PX },
  full: { fileName: "full.webp", width: RENDER_WIDTH_PX },
  // The share sheet shows this file name.
  original: { fileName: "Lovesprig note.png", width: undefined },
} as const;

const STROKES_FILE_NAME = "strokes.json";
const SHARED_COPY_FILE_NAME = "Lovesprig note.webp";

export type ImageVariant = keyof typeof VARIANTS;
export type NoteReference = Pick<Note, "id" | "renderKey">;

/** From the smallest to the largest. */
const VARIANT_NAMES = Object.keys(VARIANTS) as ImageVariant[];

export type SharedImage = { uri: string; mimeType: "image/png" | "image/webp" };

function getDirectory(noteId: string): string {
  return `${IMAGES_DIRECTORY}/${noteId}`;
}

function getImagePath(noteId: string, variant: ImageVariant): string {
  return `${getDirectory(noteId)}/${VARIANTS[variant].fileName}`;
}

/** Returns the load in progress for `key`, or starts one. */
function shareLoad<T>(loadByKey: Map<string, Promise<T>>, key: string, startLoad: () => Promise<T>): Promise<T> {
  const load = loadByKey.get(key) ?? startLoad().finally(() => loadByKey.delete(key));
  loadByKey.set(key, load);
  return load;
}

/** Stores renders and strokes as files per note, so that they work offline and can be deleted with their note. */
export class NoteImageCache {
  private readonly imageLoadByPath = new Map<string, Promise<string>>();
  private readonly strokesLoadByNoteId = new Map<string, Promise<Stroke[]>>();
  private readonly deletedNoteIds = new Set<string>();
  private readonly limitThumbnailDownload = pLimit(MAX_THUMBNAIL_DOWNLOAD_COUNT);

  constructor(
    private readonly files: FileStorage,
    private readonly api: ApiClient,
  ) {}

  /** Downloads the image unless it is cached. Concurrent calls share one download. */
  getImageUri(note: NoteReference, variant: ImageVariant): Promise<string> {
    return shareLoad(this.imageLoadByPath, getImagePath(note.id, variant), () => this.loadImage(note, variant));
  }

  /** For lists: downloads are queued, and one is skipped if `signal` aborts first, as when its note was scrolled past. */
  async getThumbnailUri(note: NoteReference, signal?: AbortSignal): Promise<string> {
    // A full image that is downloading substitutes as well, which saves a request for a note that has just arrived.
    await Promise.allSettled([this.imageLoadByPath.get(getImagePath(note.id, "full"))]);
    const cachedUri = await this.getCachedImageUri(note.id, "thumbnail");
    if (cachedUri) return cachedUri;
    return this.limitThumbnailDownload(() => {
      if (signal?.aborted) throw new CancellationError(`The thumbnail request for note ${note.id} was aborted`);
      return this.getImageUri(note, "thumbnail");
    });
  }

  /** A larger variant substitutes for a missing one. */
  getCachedImageUri(noteId: string, variant: ImageVariant): Promise<string | null> {
    return this.findVariant(noteId, variant, (path) => this.files.getFileUri(path));
  }

  async readImage(note: NoteReference, variant: ImageVariant): Promise<Bytes> {
    await this.getImageUri(note, variant);
    return requireImage(await this.findVariant(note.id, variant, (path) => this.files.readBytes(path)), note);
  }

  /** Resolves to the original, or to a copy of the displayed image when the original cannot be downloaded. */
  async getSharedImage(note: NoteReference): Promise<SharedImage> {
    try {
      return { uri: await this.getImageUri(note, "original"), mimeType: "image/png" };
    } catch (error) {
      const bytes = await this.files.readBytes(getImagePath(note.id, "full"));
      if (!bytes) throw error;
      return {
        uri: requireImage(await this.storeFile(note.id, SHARED_COPY_FILE_NAME, bytes), note),
        mimeType: "image/webp",
      };
    }
  }

  /** Keeps the render of a note that this device sent. */
  async storeOriginal(noteId: string, bytes: Bytes): Promise<void> {
    await this.storeFile(noteId, VARIANTS.original.fileName, bytes);
  }

  /** Downloads the strokes unless they are cached. Concurrent calls share one download. */
  getStrokes(noteId: string): Promise<Stroke[]> {
    return shareLoad(this.strokesLoadByNoteId, noteId, () => this.loadStrokes(noteId));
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

  private async loadStrokes(noteId: string): Promise<Stroke[]> {
    const path = `${getDirectory(noteId)}/${STROKES_FILE_NAME}`;
    const cachedStrokes = await readJsonFile(this.files, path, noteContentSchema.shape.strokes).catch(
      reportUnexpectedError,
    );
    if (cachedStrokes) return cachedStrokes;
    const { strokes } = (await this.api.notes.getNote(noteId)).note;
    await this.storeFile(noteId, STROKES_FILE_NAME, JSON.stringify(strokes)).catch(reportUnexpectedError);
    return strokes;
  }

  private async loadImage(note: NoteReference, variant: ImageVariant): Promise<string> {
    const cachedUri = await this.getCachedImageUri(note.id, variant);
    if (cachedUri) return cachedUri;
    const { fileName, width } = VARIANTS[variant];
    return requireImage(
      await this.storeFile(note.id, fileName, await this.api.media.downloadMedia(note.renderKey, width)),
      note,
    );
  }

  /** Resolves to the file's URI, or to null if the note was deleted meanwhile. */
  private async storeFile(noteId: string, fileName: string, content: string | Bytes): Promise<string | null> {
    const path = `${getDirectory(noteId)}/${fileName}`;
    await this.files.writeFile(path, content);
    if (this.deletedNoteIds.has(noteId)) await this.deleteImages(noteId);
    return this.files.getFileUri(path);
  }

  private async findVariant<T>(
    noteId: string,
    smallestVariant: ImageVariant,
    readFile: (path: string) => Promise<T | null>,
  ): Promise<T | null> {
    for (const variant of VARIANT_NAMES.slice(VARIANT_NAMES.indexOf(smallestVariant))) {
      const result = await readFile(getImagePath(noteId, variant));
      if (result !== null) return result;
    }
    return null;
  }
}

function requireImage<T>(image: T | null, note: NoteReference): T {
  if (image === null) throw new CancellationError(`The image of note ${note.id} was deleted while loading`);
  return image;
}
