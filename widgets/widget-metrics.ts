import { NOTE_ASPECT_RATIO } from "@lovesprig/core";

import type { DayCount } from "@/services/milestones/day-count";

export type WidgetSize = { width: number; height: number };

/** In dp, for both layouts and the in-app preview. */
export const WIDGET_METRICS = {
  cornerRadius: 22,
  padding: 14,
  notePadding: 8,
  gap: 4,
  imageRadius: 12,
  fontSize: 13,
  lineHeight: 18,
  titleFontSize: 15,
  maxNumeralFontSize: 54,
  captionIconSize: 12,
  messageIconSize: 28,
} as const;

const MIN_NUMERAL_FONT_SIZE = 16;
/** Upper bounds for Nunito Black, as multiples of the font size. */
const NUMERAL_ADVANCE_EM = 0.63;
export const NUMERAL_LINE_HEIGHT_EM = 1.4;
const PREFIX_WIDTH = 20;

/** Returns the largest size that shows the whole note above its caption. Cropping could cut off a word. */
export function getNoteImageSize({ width, height }: WidgetSize): WidgetSize {
  const { notePadding, gap, lineHeight } = WIDGET_METRICS;
  const maxHeight = height - 2 * notePadding - gap - lineHeight;
  const imageWidth = Math.min(width - 2 * notePadding, maxHeight * NOTE_ASPECT_RATIO);
  return { width: imageWidth, height: imageWidth / NOTE_ASPECT_RATIO };
}

/** Returns the largest font size at which the count fits between a two-line title and the suffix. */
export function getNumeralFontSize({ prefix, value }: DayCount, { width, height }: WidgetSize): number {
  const { padding, lineHeight } = WIDGET_METRICS;
  const sizeForWidth = (width - 2 * padding - (prefix ? PREFIX_WIDTH : 0)) / (value.length * NUMERAL_ADVANCE_EM);
  const sizeForHeight = (height - 2 * padding - 3 * lineHeight) / NUMERAL_LINE_HEIGHT_EM;
  return Math.floor(
    Math.max(MIN_NUMERAL_FONT_SIZE, Math.min(WIDGET_METRICS.maxNumeralFontSize, sizeForWidth, sizeForHeight)),
  );
}
