import type { BackgroundStyle, NoteContent } from "@lovesprig/core";

import { INK_COLORS } from "./brush";
import { getContrastRatio } from "./color-contrast";

export type NoteBackground = {
  paperColor: string;
  isPremium: boolean;
  /** `color` is translucent, because the ruling is drawn above the ink. */
  ruling?: { pattern: "lines" | "dots"; color: string };
};

export const NOTE_BACKGROUNDS: Record<BackgroundStyle, NoteBackground> = {
  plain: { paperColor: "#FFFFFF", isPremium: false },
  lined: {
    paperColor: "#FFFCF2",
    isPremium: true,
    ruling: { pattern: "lines", color: "rgba(50, 100, 170, 0.2)" },
  },
  dotted: {
    paperColor: "#FDFAF6",
    isPremium: true,
    ruling: { pattern: "dots", color: "rgba(90, 60, 72, 0.24)" },
  },
  pink: { paperColor: "#FFDFE9", isPremium: true },
  dark: { paperColor: "#26213A", isPremium: true },
};

const DARK_PAPER_RULING_COLOR = "rgba(255, 255, 255, 0.26)";

/** The fields of a note that define its paper. */
export type Paper = Pick<NoteContent, "backgroundStyle" | "backgroundColor">;

export function getPaperColor({ backgroundStyle, backgroundColor }: Paper): string {
  return backgroundColor ?? NOTE_BACKGROUNDS[backgroundStyle].paperColor;
}

/** Returns black or white, whichever has more contrast on `paper`. */
export function getDefaultInkColor(paper: Paper): string {
  const { Black, White } = INK_COLORS;
  const paperColor = getPaperColor(paper);
  return getContrastRatio(paperColor, Black) >= getContrastRatio(paperColor, White) ? Black : White;
}

export function getPaperRuling(paper: Paper): NoteBackground["ruling"] {
  const { ruling } = NOTE_BACKGROUNDS[paper.backgroundStyle];
  return ruling && getDefaultInkColor(paper) === INK_COLORS.White
    ? { ...ruling, color: DARK_PAPER_RULING_COLOR }
    : ruling;
}

/** Exchanges the default inks of two papers in `item`, so that black ink turns white on dark paper, and back. */
export function swapDefaultInk<T extends { color?: string }>(item: T, colors: (string | undefined)[]): T {
  const otherColor = colors.includes(item.color) && colors.find((color) => color !== item.color);
  return otherColor ? { ...item, color: otherColor } : item;
}
