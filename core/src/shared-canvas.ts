import * as z from "zod";

import { HOUR_MS, MAX_NOTE_TEXT_COUNT } from "./limits";
import {
  MAX_NOTE_STICKER_COUNT,
  noteContentSchema,
  noteStickerSchema,
  noteTextSchema,
  strokeSchema,
} from "./note-content";
import { idSchema, instantSchema } from "./scalars";
import { getStrokesByteLength, MAX_STROKES_BYTES } from "./stroke-size";
import { getUtf8ByteLength } from "./text";

/** The lowest API level that has a shared canvas. */
export const CANVAS_API_LEVEL = 2;
export const MAX_CANVAS_ELEMENT_COUNT = 5000;
export const MAX_CANVAS_OPERATION_COUNT = 500;
export const CANVAS_INVITATION_INTERVAL_MS = HOUR_MS;
/** Covers an element's id and version in a request, so that a full canvas fits in the body of a note. */
const ELEMENT_OVERHEAD_BYTES = 96;

/** One field of a note's content. A line that the eraser splits stays one element, with several strokes. */
const elementContentSchema = z
  .object({
    strokes: z.array(strokeSchema).min(1),
    texts: z.array(noteTextSchema).length(1),
    stickers: z.array(noteStickerSchema).length(1),
    paper: noteContentSchema.pick({ backgroundStyle: true, backgroundColor: true }),
  })
  .partial()
  .refine((content) => Object.keys(content).length === 1, "Expected exactly one of strokes, texts, stickers and paper");

/** Sets an element's content, or removes it when `content` is absent. Only a higher `version` has an effect. */
export const canvasOperationSchema = z.object({
  id: idSchema,
  version: z.int32().positive(),
  content: elementContentSchema.optional(),
});

export const canvasElementIdsSchema = z.array(idSchema).min(1).max(MAX_CANVAS_ELEMENT_COUNT);

export const writeCanvasSchema = z.object({
  /** Keeps what was drawn offline for one partner from reaching a later one. */
  coupleId: idSchema,
  operations: z
    .array(canvasOperationSchema)
    .min(1)
    .max(MAX_CANVAS_OPERATION_COUNT)
    .refine((items) => new Set(items.map(({ id }) => id)).size === items.length, "Expected distinct ids"),
});
export const clearCanvasSchema = z.object({ elementIds: canvasElementIdsSchema });
export const canvasQuerySchema = z.object({ since: z.coerce.number().int().min(0).default(0) });

export const canvasElementSchema = z.object({
  id: z.string(),
  authorId: z.string(),
  version: z.int(),
  /** The revision of the element's first operation. */
  stackIndex: z.int(),
  /** True once the element is sent or cleared. */
  isClosed: z.boolean(),
  /** Absent for a removed or closed element. */
  content: elementContentSchema.optional(),
});

/** The elements that changed after `baseRevision`. With a `baseRevision` of 0 they are the whole canvas. */
export const canvasChangesSchema = z.object({
  baseRevision: z.int(),
  revision: z.int(),
  elements: z.array(canvasElementSchema),
});

export const canvasStatusSchema = z.object({
  isPartnerPresent: z.boolean(),
  /** Whether the partner has added an element since the caller's last visit. */
  hasUnseenElements: z.boolean(),
  /** The time of the partner's invitation, until the caller visits or `CANVAS_INVITATION_INTERVAL_MS` passes. */
  invitedAt: instantSchema.nullable(),
});

export type ElementContent = z.infer<typeof elementContentSchema>;
export type CanvasOperation = z.infer<typeof canvasOperationSchema>;
export type WriteCanvasRequest = z.infer<typeof writeCanvasSchema>;
export type CanvasElement = z.infer<typeof canvasElementSchema>;
export type CanvasChanges = z.infer<typeof canvasChangesSchema>;
export type CanvasStatus = z.infer<typeof canvasStatusSchema>;

/** The totals of `count` elements that hold `field`. Negative totals describe a removal. */
export type CanvasUsage = { field: keyof ElementContent; count: number; byteSize: number };

export function measureElement(content: ElementContent): CanvasUsage {
  const byteSize = content.strokes ? getStrokesByteLength(content.strokes) : getUtf8ByteLength(JSON.stringify(content));
  const field = Object.keys(content)[0] as keyof ElementContent;
  return { field, count: 1, byteSize: byteSize + ELEMENT_OVERHEAD_BYTES };
}

const CANVAS_LIMITS = [
  { unit: "elements", field: null, total: "count", maximum: MAX_CANVAS_ELEMENT_COUNT },
  { unit: "bytes of strokes", field: "strokes", total: "byteSize", maximum: MAX_STROKES_BYTES },
  { unit: "texts", field: "texts", total: "count", maximum: MAX_NOTE_TEXT_COUNT },
  { unit: "stickers", field: "stickers", total: "count", maximum: MAX_NOTE_STICKER_COUNT },
] as const;

/** Returns a limit that `usage` exceeds. A total that has not grown since `previousUsage` is always allowed. */
export function findExceededLimit(
  usage: readonly CanvasUsage[],
  previousUsage: readonly CanvasUsage[] = [],
): { unit: string; maximum: number } | undefined {
  return CANVAS_LIMITS.find(({ field, total, maximum }) => {
    const sumUsage = (items: readonly CanvasUsage[]): number =>
      items.reduce((sum, item) => (field === null || item.field === field ? sum + item[total] : sum), 0);
    return sumUsage(usage) > Math.max(maximum, sumUsage(previousUsage));
  });
}

/** Returns the elements that `operations` change, each of which takes the next revision after `revision`. */
export function applyCanvasOperations(
  elementsById: ReadonlyMap<string, CanvasElement>,
  revision: number,
  authorId: string,
  operations: readonly CanvasOperation[],
): CanvasElement[] {
  return operations
    .filter(({ id, version }) => {
      const element = elementsById.get(id);
      return !element || (element.authorId === authorId && element.version < version);
    })
    .map((operation, index) => {
      const { stackIndex = revision + index + 1, isClosed = false } = elementsById.get(operation.id) ?? {};
      return { ...operation, authorId, stackIndex, isClosed };
    });
}
