import { clamp, MIN_TEXT_SCALE, type NoteKind, type NoteText } from "@lovesprig/core";

/** The range of the resize handle. */
export const RESIZE_SCALE_RANGE = { minimum: 0.5, maximum: 4 } as const;
export const INITIAL_SCALE_BY_KIND: Record<NoteKind, number> = { drawing: 1.25, photo: 1 };
/** This many lines fit in the note at the smallest scale of the resize handle. */
export const MAX_TEXT_LINE_COUNT = 20;

const MAX_TEXT_HEIGHT = 0.96;
const MAX_SHRINK_FACTOR = 0.95;
const ROW_HEIGHT = 0.12;
/** Vertical centres in order of preference. On a photo, text starts low, clear of the subject. */
const ROWS_BY_KIND: Record<NoteKind, number[]> = {
  drawing: [0.5, 0.65, 0.35, 0.8, 0.2],
  photo: [0.84, 0.71, 0.16, 0.29, 0.58, 0.42],
};

/** A fraction of the note's width and height. */
export type TextSize = { width: number; height: number };

/** Returns the first row that no text occupies. */
export function findFreeRow(kind: NoteKind, texts: readonly NoteText[], sizes: readonly TextSize[]): number {
  const rows = ROWS_BY_KIND[kind];
  const isFree = (row: number): boolean =>
    texts.every(({ y }, index) => Math.abs(y - row) >= ((sizes[index]?.height ?? 0) + ROW_HEIGHT) / 2);
  return rows.find(isFree) ?? rows[texts.length % rows.length]!;
}

function clampCenter(center: number, length: number): number {
  const margin = Math.min(length, 1) / 2;
  return clamp(center, margin, 1 - margin);
}

export function clampPosition(text: NoteText, size: TextSize): NoteText {
  return { ...text, x: clampCenter(text.x, size.width), y: clampCenter(text.y, size.height) };
}

/** Moves `text` inside the note, or shrinks it when it is too tall. Its lines then break anew, so fit it again. */
export function fitText(text: NoteText, size: TextSize): NoteText {
  if (size.height <= MAX_TEXT_HEIGHT) return clampPosition(text, size);
  const factor = Math.min(MAX_SHRINK_FACTOR, Math.sqrt(MAX_TEXT_HEIGHT / size.height));
  return { ...text, scale: Math.max(MIN_TEXT_SCALE, text.scale * factor) };
}
