import type { BackgroundStyle } from "@lovesprig/core";

import { INK_COLORS } from "./brush";

export type NoteBackground = {
  paperColor: string;
  defaultInkColor: string;
  isPremium: boolean;
  /** `color` is translucent, because the ruling is drawn above the ink. */
  ruling?: { pattern: "lines" | "dots"; color: string };
};

export const NOTE_BACKGROUNDS: Record<BackgroundStyle, NoteBackground> = {
  plain: { paperColor: "#FFFFFF", defaultInkColor: INK_COLORS.Black, isPremium: false },
  lined: {
    paperColor: "#FFFCF2",
    defaultInkColor: INK_COLORS.Black,
    isPremium: true,
    ruling: { pattern: "lines", color: "rgba(50, 100, 170, 0.2)" },
  },
  dotted: {
    paperColor: "#FDFAF6",
    defaultInkColor: INK_COLORS.Black,
    isPremium: true,
    ruling: { pattern: "dots", color: "rgba(90, 60, 72, 0.24)" },
  },
  pink: { paperColor: "#FFDFE9", defaultInkColor: INK_COLORS.Black, isPremium: true },
  dark: { paperColor: "#26213A", defaultInkColor: INK_COLORS.White, isPremium: true },
};
