import type { VisibleContent } from "@lovesprig/core";

import { getPaperColor } from "@/constants/note-backgrounds";

/** Out of 255. Ink that is this close to the paper in every channel cannot be made out. */
const MAX_CHANNEL_DIFFERENCE = 16;

function isSimilarColor(...colors: [string, string]): boolean {
  return [1, 3, 5].every((offset) => {
    const [first, second] = colors.map((color) => parseInt(color.slice(offset, offset + 2), 16));
    return Math.abs(first! - second!) <= MAX_CHANNEL_DIFFERENCE;
  });
}

/** Whether a drawing would arrive as an empty sheet, because all of its ink has the paper's colour. */
export function isVisuallyBlank(content: VisibleContent): boolean {
  const { kind, strokes, texts, stickers } = content;
  if (kind === "photo" || stickers.length > 0) return false;
  return [...strokes, ...texts].every(({ color }) => isSimilarColor(color, getPaperColor(content)));
}
