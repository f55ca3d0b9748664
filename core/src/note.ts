import * as z from "zod";

import { API_LEVEL } from "./api-level";
import { DEFAULT_PAGE_SIZE, MAX_PAGE_SIZE, RENDER_WIDTH_PX, THUMBNAIL_WIDTH_PX, WIDGET_IMAGE_WIDTH_PX } from "./limits";
import { commentSchema } from "./note-comment";
import {
  contentSummarySchema,
  createEmptyContent,
  hasRequiredContent,
  noteContentSchema,
  pickContentSummary,
  type ContentSummary,
  type NoteContent,
} from "./note-content";
import { isFilterEmpty, noteFilterSchema } from "./note-filter";
import { noteOptionsSchema } from "./note-options";
import { plantSchema } from "./plant";
import { idSchema, instantSchema } from "./scalars";

export const MEDIA_CONTENT_TYPES = ["image/png", "image/jpeg"] as const;
export type MediaContentType = (typeof MEDIA_CONTENT_TYPES)[number];

export const VARIANT_WIDTHS = [THUMBNAIL_WIDTH_PX, WIDGET_IMAGE_WIDTH_PX, RENDER_WIDTH_PX] as const;
export type VariantWidth = (typeof VARIANT_WIDTHS)[number];

/** Media keys, cursors and page tokens. */
const opaqueStringSchema = z.string().regex(/^[\w.~-]{1,128}$/, "Expected 1 to 128 URL-safe characters");

/** The lowest API level that accepts `overlayKey`. */
export const OVERLAY_API_LEVEL = 2;

export const createNoteSchema = noteContentSchema
  .extend({
    ...noteOptionsSchema.shape,
    id: idSchema,
    coupleId: idSchema,

    imageKey: opaqueStringSchema.nullable(),
    renderKey: opaqueStringSchema.optional(),
    /** Replaces `renderKey` for a photo: a transparent PNG, which the server composes over `imageKey`. */
    overlayKey: opaqueStringSchema.optional(),

    sentAt: instantSchema.optional(),
  })
  .refine(hasRequiredContent, {
    path: ["texts"],
    message: "A drawing needs at least 1 stroke or 1 text, and a photo at least 1 text",
  })
  .refine((note) => (note.kind === "photo") === (note.imageKey !== null), {
    path: ["imageKey"],
    message: "Expected a media key for a photo and null for a drawing",
  })
  .refine(({ renderKey, overlayKey }) => (renderKey === undefined) !== (overlayKey === undefined), {
    path: ["renderKey"],
    message: "Expected exactly one of renderKey and overlayKey",
  })
  .refine(({ kind, overlayKey }) => kind === "photo" || overlayKey === undefined, {
    path: ["overlayKey"],
    message: "Expected no overlay for a drawing",
  })
  .refine(({ canvasElementIds, kind, deliverAt }) => !canvasElementIds || (kind === "drawing" && !deliverAt), {
    path: ["canvasElementIds"],
    message: "Expected a drawing without deliverAt",
  });

export const noteReactionSchema = z
  .object({ seen: z.literal(true), liked: z.boolean(), comment: commentSchema.nullable() })
  .partial();

export const deleteNoteQuerySchema = z.object({ cancel: z.stringbool().default(false) });

export const listNotesQuerySchema = noteFilterSchema
  .extend({
    pageToken: opaqueStringSchema.optional(),
    since: opaqueStringSchema.optional(),
    limit: z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(DEFAULT_PAGE_SIZE),
  })
  .refine((query) => query.pageToken === undefined || query.since === undefined, {
    path: ["pageToken"],
    message: "Cannot be combined with since",
  })
  .refine((query) => query.since === undefined || isFilterEmpty(query), {
    path: ["since"],
    message: "Cannot be combined with a filter",
  });

export const mediaParametersSchema = z.object({ key: opaqueStringSchema });
export const mediaQuerySchema = z.object({ width: z.coerce.number().pipe(z.literal(VARIANT_WIDTHS)).optional() });

export type CreateNoteRequest = z.infer<typeof createNoteSchema>;
export type NoteReaction = z.infer<typeof noteReactionSchema>;

/** The recipient's fields of a new note. */
export const INITIAL_REACTION_STATE = { seenAt: null, liked: false, likedAt: null, comment: null, commentedAt: null };

const noteMetadataSchema = z.object({
  id: z.string(),
  coupleId: z.string(),
  senderId: z.string(),
  imageKey: z.string().nullable(),
  renderKey: z.string(),
  contentVersion: z.int().default(1),
  seenAt: instantSchema.nullable(),
  liked: z.boolean(),
  /** The time of the first heart. It outlasts the heart, so toggling one notifies once. */
  likedAt: instantSchema.nullable().default(null),
  /** The recipient's. */
  comment: z.string().nullable().default(null),
  /** The time of the latest change to `comment`, including its removal. */
  commentedAt: instantSchema.nullable().default(null),
  replyToId: z.string().nullable().default(null),
  /** True for a note that was sent from the shared canvas. */
  isJoint: z.boolean().default(false),
  /** The server's time of receipt; strictly increasing within a couple. */
  createdAt: instantSchema,
  deletedAt: z.null(),
});

/** Reads content that this version cannot parse as that of a newer version, which shows as its rendered image. */
const newerNoteSchema = noteMetadataSchema
  .extend({
    kind: noteContentSchema.shape.kind.catch("drawing"),
    texts: noteContentSchema.shape.texts.catch([]),
    description: z.string().nullable().catch(null),
  })
  .transform((note) => ({
    ...pickContentSummary(createEmptyContent(note.kind)),
    ...note,
    contentVersion: Math.max(note.contentVersion, API_LEVEL + 1),
  }));

export const noteSchema: z.ZodType<Note> = z.union([
  noteMetadataSchema.extend(contentSummarySchema.shape),
  newerNoteSchema,
]);
export const noteWithStrokesSchema: z.ZodType<NoteWithStrokes> = z.union([
  noteMetadataSchema.extend(noteContentSchema.shape),
  newerNoteSchema.transform((note) => ({ ...note, strokes: [] })),
]);

const tombstoneSchema = z.object({ id: z.string(), deletedAt: instantSchema });
const noteChangeSchema = z.union([tombstoneSchema, noteSchema]);

export const createNoteResponseSchema = z.object({ note: noteChangeSchema, plant: plantSchema });
export const notePageSchema = z.object({
  notes: z.array(noteSchema),
  nextPageToken: z.string().nullable(),
  syncCursor: z.string(),
  lockedNoteCount: z.number(),
});

/** A server of API level 1 omits the optional fields. */
export const noteChangesSchema = z.object({
  notes: z.array(noteChangeSchema),
  syncCursor: z.string(),
  hasMore: z.boolean(),
  /** Notes created before this instant are locked. */
  historyStart: instantSchema.optional(),
  lockedNoteCount: z.number().optional(),
});

/** The partner's latest note and the caller's own. Each is on a widget, so both are readable at any age. */
export const latestNotesSchema = z.object({
  note: noteSchema.nullable(),
  ownNote: noteSchema.nullable().default(null),
});

export type Note = z.infer<typeof noteMetadataSchema> & ContentSummary;
export type NoteWithStrokes = Note & NoteContent;
export type Tombstone = z.infer<typeof tombstoneSchema>;
export type CreateNoteResponse = z.infer<typeof createNoteResponseSchema>;
export type NotePage = z.infer<typeof notePageSchema>;
export type NoteChanges = z.infer<typeof noteChangesSchema>;
export type LatestNotes = z.infer<typeof latestNotesSchema>;

/** Replay draws from the content, which needs a version that knows all of its fields. */
export function canReplayNote({ kind, contentVersion }: Pick<Note, "kind" | "contentVersion">): boolean {
  return kind === "drawing" && contentVersion <= API_LEVEL;
}

export function isTombstone(note: Note | Tombstone): note is Tombstone {
  return note.deletedAt !== null;
}

/** Returns `note` itself when `reaction` changes nothing, so a repeated request has no effect. */
export function applyReaction(note: Note, reaction: NoteReaction, now: Date): Note {
  const { seen, liked = note.liked, comment = note.comment } = reaction;
  const instant = now.toISOString();
  const seenAt = note.seenAt ?? (seen ? instant : null);
  if (seenAt === note.seenAt && liked === note.liked && comment === note.comment) return note;
  const likedAt = note.likedAt ?? (liked && !note.liked ? instant : null);
  return {
    ...note,
    seenAt,
    liked,
    likedAt,
    comment,
    commentedAt: comment === note.comment ? note.commentedAt : instant,
  };
}
