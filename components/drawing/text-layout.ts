import { DEFAULT_FONT_ID, type FontId, type NoteText } from "@lovesprig/core";
import type { TextStyle } from "react-native";

import { NOTE_FONTS } from "@/constants/note-fonts";

/** Text is laid out on a note of this width and then scaled, so that lines break alike on every surface. */
export const LAYOUT_WIDTH = 384;
const MAX_BOX_WIDTH = LAYOUT_WIDTH - 16;

// At a text scale of 1.
export const WRAP_WIDTH = 330;
const BOX_PADDING = 4;

/** Hebrew, Arabic and their neighbours, with their presentation forms. */
const RIGHT_TO_LEFT_PATTERN = /[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC]/;

/** A font that leans right would push its punctuation into the preceding letter of a right-to-left word. */
function getFont({ text, fontId = DEFAULT_FONT_ID }: NoteText): (typeof NOTE_FONTS)[FontId] {
  const { fontFamily, overhang } = RIGHT_TO_LEFT_PATTERN.test(text) ? NOTE_FONTS.rounded : NOTE_FONTS[fontId];
  return { ...NOTE_FONTS[fontId], fontFamily, overhang };
}

/** Handwritten glyphs overhang their advance width, and Android clips text to that width whatever its padding. */
export function padLines(text: string): string {
  return text.replace(/^.+$/gm, "\u00A0$&\u00A0");
}

export function getGlyphStyle(text: NoteText, scale = text.scale): TextStyle {
  const { fontFamily, fontSize, lineHeight } = getFont(text);
  return {
    fontFamily,
    fontSize: fontSize * scale,
    lineHeight: lineHeight * scale,
    color: text.color,
    textAlign: "center",
    includeFontPadding: false,
  };
}

/** On a background, a leaning font would look uneven with equal padding. */
export function getBoxStyle(
  text: NoteText,
  hasBackground: boolean,
): { maxWidth: number; padding: number; paddingRight: number } {
  return {
    maxWidth: Math.min(MAX_BOX_WIDTH, WRAP_WIDTH * text.scale),
    padding: BOX_PADDING * text.scale,
    paddingRight: (BOX_PADDING + (hasBackground ? getFont(text).overhang : 0)) * text.scale,
  };
}

/** Returns the largest scale that keeps a word of `wordWidth` on one line. A word that breaks at any scale sets no limit. */
export function getMaxUnbrokenScale(text: NoteText, wordWidth: number): number {
  const { padding, paddingRight } = getBoxStyle({ ...text, scale: 1 }, true);
  const boxWidth = wordWidth + padding + paddingRight;
  return boxWidth > WRAP_WIDTH ? Infinity : MAX_BOX_WIDTH / boxWidth;
}
