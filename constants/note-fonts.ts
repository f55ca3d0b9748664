import type { FontId } from "@lovesprig/core";

import { FONTS } from "./theme";

/** Sizes are for a text scale of 1 on a note that is 384 wide, and make the fonts look equally large. */
type NoteFont = {
  fontFamily: string;
  fontSize: number;
  lineHeight: number;
  /** How far glyphs lean beyond their advance width, on the right. */
  overhang: number;
  /** The mean advance of a Latin letter, as a multiple of `fontSize`. */
  advanceEm: number;
};

export const NOTE_FONTS: Record<FontId, NoteFont> = {
  handwriting: { fontFamily: FONTS.handwriting, fontSize: 36, lineHeight: 43, overhang: 6, advanceEm: 0.38 },
  rounded: { fontFamily: FONTS.bold, fontSize: 28, lineHeight: 38, overhang: 0, advanceEm: 0.56 },
  script: { fontFamily: "DancingScript-Bold", fontSize: 35, lineHeight: 43, overhang: 2, advanceEm: 0.4 },
};
