/** Hangul, kana, Han and full-width forms, which come from the system's fonts and are one em wide. */
const FULL_WIDTH_PATTERN = /[\u1100-\u115F\u2E80-\u9FFF\uAC00-\uD7A3\uF900-\uFAFF\uFF01-\uFF60]/g;

/** `advanceEm` is the mean advance of the other characters in the font that shows `text`. */
export function estimateWidthEm(text: string, advanceEm: number): number {
  const fullWidthCount = text.match(FULL_WIDTH_PATTERN)?.length ?? 0;
  return fullWidthCount + (text.length - fullWidthCount) * advanceEm;
}
