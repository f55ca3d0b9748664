import { z } from "zod";

import {
  DEFAULT_PAGE_SIZE,
  MAX_DESCRIPTION_LENGTH,
  MAX_NOTE_TEXT_COUNT,
  MAX_NOTE_TEXT_LENGTH,
  MAX_PAGE_SIZE,
  MAX_STROKE_WIDTH_PX,
  MAX_TEXT_SCALE,
  MIN_STROKE_WIDTH_PX,
  MIN_TEXT_SCALE,
  RENDER_WIDTH_PX,
  THUMBNAIL_WIDTH_PX,
} from "./limits";
import type { Plant } from "./plant";
import { colorSchema, idSchema, type Instant, instantSchema } from "./scalars";
import { createTextSchema, isBlank } from "./text";

export const NOTE_KINDS = ["drawing", "photo"] as const;
export type NoteKind = (typeof NOTE_KINDS)[number];

export const BACKGROUND_STYLES = ["plain", "lined", "dotted", "pink", "dark"] as const;
export type BackgroundStyle = (typeof BACKGROUND_STYLES)[number];

export const MEDIA_CONTENT_TYPES = ["image/png", "image/jpeg"] as const;
export type MediaContentType = (typeof MEDIA_CONTENT_TYPES)[number];

export const VARIANT_WIDTHS = [THUMBNAIL_WIDTH_PX, RENDER_WIDTH_PX] as const;
export type VariantWidth = (typeof VARIANT_WIDTHS)[number];

const coordinateSchema = z.number().min(0).max(1);

/** `z.tuple` would copy every point, which takes 24 MB for a drawing of 2 MB. */
const pointSchema = z.custom<Point>(
  (value) =>
    Array.isArray(value) &&
    value.length === 2 &&
    value.every((item) => typeof item === "number" && item >= 0 && item <= 1),
  "Expected [x, y], each from 0 to 1",
);

/** Media keys, cursors and page tokens. */
const opaqueStringSchema = z.string().regex(/^[\w.~-]{1,128}$/, "Expected 1 to 128 URL-safe characters");

export const strokeSchema = z.object({
  color: colorSchema,
  width: z.int().min(MIN_STROKE_WIDTH_PX).max(MAX_STROKE_WIDTH_PX),
  points: z.array(pointSchema).min(1),
});

export const noteTextValueSchema = createTextSchema(MAX_NOTE_TEXT_LENGTH).refine(
  (text) => !isBlank(text),
  "Write something first",
);

export const noteTextSchema = z.object({
  text: noteTextValueSchema,
  x: coordinateSchema,
  y: coordinateSchema,
  scale: z.number().min(MIN_TEXT_SCALE).max(MAX_TEXT_SCALE),
  color: colorSchema,
});

export const descriptionSchema = createTextSchema(MAX_DESCRIPTION_LENGTH, z.string().trim());

export const createNoteSchema = z
  .object({
    id: idSchema,
    coupleId: idSchema,
    kind: z.enum(NOTE_KINDS),
    strokes: z.array(strokeSchema),
    texts: z.array(noteTextSchema).max(MAX_NOTE_TEXT_COUNT),
    imageKey: opaqueStringSchema.nullable(),
    renderKey: opaqueStringSchema,
    backgroundStyle: z.enum(BACKGROUND_STYLES).default("plain"),
    description: descriptionSchema.nullish().transform((description) => description || null),
    sentAt: instantSchema.optional(),
  })
  .refine(hasRequiredContent, {
    path: ["texts"],
    message: "A drawing needs at least 1 stroke or 1 text, and a photo at least 1 text",
  })
  .refine((note) => (note.kind === "photo") === (note.imageKey !== null), {
    path: ["imageKey"],
    message: "Expected a media key for a photo and null for a drawing",
  });

export const noteReactionSchema = z.object({ seen: z.literal(true), liked: z.boolean() }).partial();

export const deleteNoteQuerySchema = z.object({ cancel: z.stringbool().default(false) });

export const listNotesQuerySchema = z
  .object({
    pageToken: opaqueStringSchema.optional(),
    since: opaqueStringSchema.optional(),
    limit: z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(DEFAULT_PAGE_SIZE),
  })
  .refine((query) => query.pageToken === undefined || query.since === undefined, {
    path: ["pageToken"],
    message: "Cannot be combined with since",
  });

export const mediaParametersSchema = z.object({ key: opaqueStringSchema });
export const mediaQuerySchema = z.object({ width: z.coerce.number().pipe(z.literal(VARIANT_WIDTHS)).optional() });

/** `[x, y]`, each normalised to 0–1. */
export type Point = [x: number, y: number];
/** `width` is in render pixels. */
export type Stroke = z.infer<typeof strokeSchema>;
/** `x` and `y` are the normalised centre of the text. */
export type NoteText = z.infer<typeof noteTextSchema>;
export type CreateNoteRequest = z.infer<typeof createNoteSchema>;
export type NoteReaction = z.infer<typeof noteReactionSchema>;

/** The fields that the sender authors. */
export type NoteContent = {
  kind: NoteKind;
  strokes: Stroke[];
  texts: NoteText[];
  backgroundStyle: BackgroundStyle;
  description: string | null;
};

export type Note = Omit<NoteContent, "strokes"> & {
  id: string;
  coupleId: string;
  senderId: string;
  imageKey: string | null;
  renderKey: string;
  seenAt: Instant | null;
  liked: boolean;
  /** The server's time of receipt; strictly increasing within a couple. */
  createdAt: Instant;
  deletedAt: null;
};

export type NoteWithStrokes = Note & { strokes: Stroke[] };
export type Tombstone = { id: string; deletedAt: Instant };

export type CreateNoteResponse = { note: Note | Tombstone; plant: Plant };
export type NotePage = { notes: Note[]; nextPageToken: string | null; syncCursor: string; lockedNoteCount: number };
export type NoteChanges = {
  notes: (Note | Tombstone)[];
  syncCursor: string;
  hasMore: boolean;
  /** Notes created before this instant are locked. */
  historyStart: Instant;
  lockedNoteCount: number;
};
/** The partner's latest note and the caller's own. Each is on a widget, so both are readable at any age. */
export type LatestNotes = { note: Note | null; ownNote: Note | null };

export function hasRequiredContent({ kind, strokes, texts }: Pick<NoteContent, "kind" | "strokes" | "texts">): boolean {
  return texts.length > 0 || (kind === "drawing" && strokes.length > 0);
}

export function isTombstone(note: Note | Tombstone): note is Tombstone {
  return note.deletedAt !== null;
}
