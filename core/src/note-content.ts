import * as z from "zod";

import { getRequiredVersion, introduceField } from "./field-versions";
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

export const STROKE_TOOLS = ["pen", "brush", "marker", "fill"] as const;
export type StrokeTool = (typeof STROKE_TOOLS)[number];

export const FONT_IDS = ["handwriting", "rounded", "script"] as const;
export type FontId = (typeof FONT_IDS)[number];
export const DEFAULT_FONT_ID: FontId = "handwriting";

export const MAX_NOTE_STICKER_COUNT = 50;
/** Bounds the bitmaps that a phone needs to draw one note. */
export const MAX_COPY_DEPTH = 8;

const coordinateSchema = z.number().min(0).max(1);

const scaleSchema = z.number().min(MIN_TEXT_SCALE).max(MAX_TEXT_SCALE);
/** Clockwise. */
const rotationDegreesSchema = z.number().min(-360).max(360);
/** Set on an element that a reply copied from its original. A greater depth is drawn lower; see `splitNoteLayers`. */
const copyDepthSchema = introduceField(2, z.int().min(1).max(MAX_COPY_DEPTH).optional());

/** `z.tuple` would copy every point, which takes 24 MB for a drawing of 2 MB. */
const pointSchema = z.custom<Point>(
  (value) =>
    Array.isArray(value) &&
    value.length === 2 &&
    value.every((item) => typeof item === "number" && item >= 0 && item <= 1),
  "Expected [x, y], each from 0 to 1",
);

/** Every tool has `color`, `width` and `points`, which API level 1 draws as a pen line. */
export const strokeSchema = z
  .object({
    color: colorSchema,
    width: z.int().min(MIN_STROKE_WIDTH_PX).max(MAX_STROKE_WIDTH_PX),
    /** The centre line, or the first ring of a fill. */
    points: z.array(pointSchema).min(1),
    tool: introduceField(2, z.enum(STROKE_TOOLS).optional(), "pen"),
    /** A brush's width at each point, in render pixels. Without it, the width is constant. */
    pointWidths: introduceField(2, z.array(z.number().positive().max(MAX_STROKE_WIDTH_PX)).optional()),
    /** The holes and detached parts of a fill, which the even-odd rule combines with `points`. */
    extraRings: introduceField(2, z.array(z.array(pointSchema).min(3)).optional()),
    copyDepth: copyDepthSchema,
  })
  .refine(
    ({ tool, width, points, pointWidths }) =>
      !pointWidths ||
      (tool === "brush" && pointWidths.length === points.length && pointWidths.every((value) => value <= width)),
    { path: ["pointWidths"], message: "Expected the tool brush, and one value of at most width per point" },
  )
  .refine(({ tool, extraRings }) => !extraRings || tool === "fill", {
    path: ["extraRings"],
    message: "Expected the tool fill",
  });

export const noteTextValueSchema = createTextSchema(MAX_NOTE_TEXT_LENGTH).check(
  createRuleCheck("textRequired", (text) => !isBlank(text)),
);

export const noteTextSchema = z.object({
  text: noteTextValueSchema,
  x: coordinateSchema,
  y: coordinateSchema,
  scale: scaleSchema,
  color: colorSchema,
  rotationDegrees: introduceField(2, rotationDegreesSchema.optional(), 0),
  fontId: introduceField(2, z.enum(FONT_IDS).optional(), DEFAULT_FONT_ID),
  copyDepth: copyDepthSchema,
});

export const noteStickerSchema = z.object({
  /** Not an enum, so that a later version can add stickers. */
  stickerId: z.string().regex(/^[\w.-]{1,40}$/, "Expected 1 to 40 letters, digits, dots, hyphens or underscores"),
  x: coordinateSchema,
  y: coordinateSchema,
  scale: scaleSchema,
  rotationDegrees: rotationDegreesSchema.default(0),
  copyDepth: copyDepthSchema,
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
  /** Replaces the paper colour of `backgroundStyle`. */
  backgroundColor: introduceField(2, colorSchema.nullable().default(null)),
  stickers: introduceField(2, z.array(noteStickerSchema).max(MAX_NOTE_STICKER_COUNT).default([])),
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

/** `x` and `y` are the normalised centre of the sticker. */
export type NoteSticker = z.infer<typeof noteStickerSchema>;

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

export function hasRequiredContent({ kind, strokes, texts, stickers }: NoteContent): boolean {
  return texts.length > 0 || (kind === "drawing" && strokes.length + stickers.length > 0);
}
