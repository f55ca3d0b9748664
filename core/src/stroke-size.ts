import {
  MAX_CODE_UNITS_PER_GRAPHEME,
  MAX_DESCRIPTION_LENGTH,
  MAX_NOTE_BODY_BYTES,
  MAX_NOTE_TEXT_COUNT,
  MAX_NOTE_TEXT_LENGTH,
} from "./limits";
import type { Stroke } from "./note-content";
import { memoizeByStroke } from "./stroke-points";

/** A UTF-16 unit takes up to 3 bytes. A control character, always a cluster of its own, takes 3 more as a JSON escape. */
const MAX_GRAPHEME_BYTES = MAX_CODE_UNITS_PER_GRAPHEME * 3 + 3;
const MAX_TEXTS_BYTES = (MAX_NOTE_TEXT_COUNT * MAX_NOTE_TEXT_LENGTH + MAX_DESCRIPTION_LENGTH) * MAX_GRAPHEME_BYTES;
/** Field names, ids, media keys, the stickers, and the placement and style of each text. */
const MAX_ENVELOPE_BYTES = 16 * 1024;

/** Strokes of this size fit in a `POST /notes` body together with any valid texts and description. */
export const MAX_STROKES_BYTES = MAX_NOTE_BODY_BYTES - MAX_TEXTS_BYTES - MAX_ENVELOPE_BYTES;
export const MAX_POINT_BYTES = "[0.1234,0.1234],".length;
export const MAX_BRUSH_POINT_BYTES = MAX_POINT_BYTES + "12.3,".length;

const stringifyStroke = memoizeByStroke((stroke) => JSON.stringify(stroke));

/** Equal to `JSON.stringify(strokes)`, but formats the numbers of each stroke only once. */
export function stringifyStrokes(strokes: readonly Stroke[]): string {
  return `[${strokes.map(stringifyStroke).join()}]`;
}

/** A stroke's JSON is ASCII; the extra byte is its separator. */
export function getStrokesByteLength(strokes: readonly Stroke[]): number {
  return strokes.reduce((byteLength, stroke) => byteLength + stringifyStroke(stroke).length + 1, 0);
}
