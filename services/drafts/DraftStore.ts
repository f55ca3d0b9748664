import {
  colorSchema,
  FONT_IDS,
  MAX_STROKE_WIDTH_PX,
  noteContentSchema,
  noteOptionsSchema,
  stringifyStrokes,
  STROKE_TOOLS,
  type NoteKind,
} from "@lovesprig/core";
import * as z from "zod";

import { SerialQueue } from "@/services/async/SerialQueue";
import type { Bytes, FileStorage } from "@/services/platform";
import { readJsonFile } from "@/services/storage/json-storage";

/** Text that is typed but not confirmed. A numeric `target` is an index into `texts`, one past the end for a new text. */
const pendingInputSchema = z.object({
  target: z.union([z.int(), z.literal("description")]),
  value: z.string(),
  color: colorSchema.optional(),
  fontId: z.enum(FONT_IDS).optional(),
});

const toolSchema = z.object({
  strokeTool: z.enum(STROKE_TOOLS),
  color: colorSchema,
  widthPx: z.int().positive().max(MAX_STROKE_WIDTH_PX),
  isEraser: z.boolean(),
});

const draftSchema = noteContentSchema.extend({
  ...noteOptionsSchema.shape,
  /** Returned by `savePhoto`; null for a drawing. */
  photoPath: z.string().nullable(),
  pendingInput: pendingInputSchema.optional(),
  /** The last tool that was chosen; absent until one is. */
  tool: toolSchema.optional().catch(undefined),
});

/** A picked photo that is not cropped yet. */
const pendingCropSchema = z.object({
  path: z.string(),
  mimeType: z.string().optional().catch(undefined),
  width: z.number(),
  height: z.number(),
  isOnlyCopy: z.boolean(),
});

export type PendingInput = z.infer<typeof pendingInputSchema>;
export type Draft = z.infer<typeof draftSchema>;
export type PendingCrop = z.infer<typeof pendingCropSchema>;

const CROP_DIRECTORY = "drafts/crop";
const CROP_RECORD_PATH = `${CROP_DIRECTORY}/crop.json`;

function getDirectory(kind: NoteKind): string {
  return `drafts/${kind}`;
}

function getDraftPath(kind: NoteKind): string {
  return `${getDirectory(kind)}/draft.json`;
}

/** Runs after every gesture, so it reuses the JSON of the unchanged strokes. */
function stringifyDraft({ strokes, ...fields }: Draft): string {
  return `{"strokes":${stringifyStrokes(strokes)},${JSON.stringify(fields).slice(1)}`;
}

/** Stores one draft per note kind. */
export class DraftStore {
  private readonly queue = new SerialQueue();
  private readonly unsavedDrafts = new Map<NoteKind, Draft>();

  constructor(
    private readonly files: FileStorage,
    private readonly createUuid: () => string,
  ) {}

  /** Rejects for an unreadable draft, which stays stored. */
  loadDraft(kind: NoteKind): Promise<Draft | null> {
    return this.queue.runTask(() => readJsonFile(this.files, getDraftPath(kind), draftSchema));
  }

  /** Of the drafts passed during a write, only the last is written. */
  saveDraft(draft: Draft): Promise<void> {
    this.unsavedDrafts.set(draft.kind, draft);
    return this.queue.runTask(async () => {
      if (this.unsavedDrafts.get(draft.kind) !== draft) return;
      this.unsavedDrafts.delete(draft.kind);
      await this.files.writeFile(getDraftPath(draft.kind), stringifyDraft(draft));
    });
  }

  /** Resolves to the `photoPath`. Each photo gets a new path, because image components cache by URI. */
  savePhoto(jpegBytes: Bytes): Promise<string> {
    const photoPath = `${getDirectory("photo")}/${this.createUuid()}.jpg`;
    return this.queue.runTask(() => this.files.writeFile(photoPath, jpegBytes)).then(() => photoPath);
  }

  getPhotoUri(photoPath: string): Promise<string | null> {
    return this.files.getFileUri(photoPath);
  }

  readPhoto(photoPath: string): Promise<Bytes | null> {
    return this.files.readBytes(photoPath);
  }

  /** Replaces any earlier pending crop. The record is written last, so it never names a partial file. */
  savePendingCrop(bytes: Bytes, fileExtension: string, fields: Omit<PendingCrop, "path">): Promise<void> {
    const path = `${CROP_DIRECTORY}/${this.createUuid()}.${fileExtension}`;
    return this.queue.runTask(async () => {
      await this.files.deletePath(CROP_DIRECTORY);
      await this.files.writeFile(path, bytes);
      await this.files.writeFile(CROP_RECORD_PATH, JSON.stringify({ ...fields, path }));
    });
  }

  loadPendingCrop(): Promise<(PendingCrop & { uri: string }) | null> {
    return this.queue.runTask(async () => {
      const crop = await readJsonFile(this.files, CROP_RECORD_PATH, pendingCropSchema);
      const uri = crop && (await this.files.getFileUri(crop.path));
      return crop && uri ? { ...crop, uri } : null;
    });
  }

  deletePendingCrop(): Promise<void> {
    return this.queue.runTask(() => this.files.deletePath(CROP_DIRECTORY));
  }

  /** Also deletes every photo saved for the draft. */
  deleteDraft(kind: NoteKind): Promise<void> {
    return this.queue.runTask(() => this.files.deletePath(getDirectory(kind)));
  }
}
