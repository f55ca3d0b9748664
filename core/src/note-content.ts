import { z } from "zod";

import { getRequiredVersion } from "./field-versions";
import { createRuleCheck } from "./input-rules";
import {
  MAX_DESCRIPTION_LENGTH,
  MAX_NOTE_TEXT_COUNT,
  MAX_NOTE_TEXT_LENGTH,
  MAX_STROKE_WIDTH_PX,
  MAX_TEXT_SCALE,
  MIN_STROKE_WIDTH_PX,
  MIN_TEXT_SCALE,
} from "./limits";
import { colorSchema } from "./scalars";
import { createTextSchema, isBlank } from "./text";

export const NOTE_KINDS = ["drawing", "photo"] as const;
export type NoteKind = (typeof NOTE_KINDS)[number];

export const BACKGROUND_STYLES = ["plain", "lined", "dotted", "pink", "dark"] as const;
export type BackgroundStyle = (typeof BACKGROUND_STYLES)[number];

const coordinateSchema = z.number().min(0).max(1);

/** `z.tuple` would copy every point, which takes 24 MB for a drawing of 2 MB. */
const pointSchema = z.custom<Point>(
  (value) =>
    Array.isArray(value) &&
    value.length === 2 &&
    value.every((item) => typeof item === "number" && item >= 0 && item <= 1),
  "Expected [x, y], each from 0 to 1",
);

export const strokeSchema = z.object({
  color: colorSchema,
  width: z.int().min(MIN_STROKE_WIDTH_PX).max(MAX_STROKE_WIDTH_PX),
  points: z.array(pointSchema).min(1),
});

export const noteTextValueSchema = createTextSchema(MAX_NOTE_TEXT_LENGTH).check(
  createRuleCheck("textRequired", (text) => !isBlank(text)),
);

export const noteTextSchema = z.object({
  text: noteTextValueSchema,
  x: coordinateSchema,
  y: coordinateSchema,
  scale: z.number().min(MIN_TEXT_SCALE).max(MAX_TEXT_SCALE),
  color: colorSchema,
});

export const descriptionSchema = createTextSchema(MAX_DESCRIPTION_LENGTH, z.string().trim());

/**
 * The fields that the sender authors. Drafts, the outbox, requests, the database, replay and the export all derive
 * from this schema. Wrap a new field, at any depth, in `introduceField`. A released enum gains no value.
 */
export const noteContentSchema = z.object({
  kind: z.enum(NOTE_KINDS),
  strokes: z.array(strokeSchema),
  texts: z.array(noteTextSchema).max(MAX_NOTE_TEXT_COUNT),
  backgroundStyle: z.enum(BACKGROUND_STYLES).default("plain"),
  description: descriptionSchema.nullish().transform((description) => description || null),
});

/** Strokes can take megabytes, so lists and events leave them out. */
export const contentSummarySchema = noteContentSchema.omit({ strokes: true });

/** `[x, y]`, each normalised to 0–1. */
export type Point = [x: number, y: number];
/** `width` is in render pixels. */
export type Stroke = z.infer<typeof strokeSchema>;
/** `x` and `y` are the normalised centre of the text. */
export type NoteText = z.infer<typeof noteTextSchema>;

export type NoteContent = z.infer<typeof noteContentSchema>;
export type VisibleContent = Omit<NoteContent, "description">;
export type ContentSummary = z.infer<typeof contentSummarySchema>;

export function createEmptyContent(kind: NoteKind): NoteContent {
  return noteContentSchema.parse({ kind, strokes: [], texts: [] });
}

/** Returns the fields of `source` that belong to a `ContentSummary`. */
export function pickContentSummary(source: ContentSummary): ContentSummary {
  const fieldNames = Object.keys(contentSummarySchema.shape) as (keyof ContentSummary)[];
  return Object.fromEntries(fieldNames.map((fieldName) => [fieldName, source[fieldName]])) as ContentSummary;
}

/** Returns the lowest API level at which a server can store `content` and an app can draw it. */
export function getContentVersion(content: NoteContent): number {
  return getRequiredVersion(noteContentSchema, content);
}

export function hasRequiredContent({ kind, strokes, texts }: NoteContent): boolean {
  return texts.length > 0 || (kind === "drawing" && strokes.length > 0);
}
