import { getLuminance } from "./color-contrast";

/** In palette order. */
export const INK_COLORS = {
  Black: "#171216",
  Red: "#E5322D",
  Pink: "#F57FAE",
  Orange: "#F58A2E",
  Yellow: "#F9CB35",
  Brown: "#8A5A3C",
  White: "#FFFFFF",
  Purple: "#8A4FD0",
  Blue: "#2F5FD0",
  Sky: "#5DB8F2",
  Mint: "#6FD3B2",
  Green: "#238A4E",
} as const;

export type InkName = keyof typeof INK_COLORS;

/** In render pixels. */
export const BRUSH_WIDTHS_PX = { Thin: 6, Medium: 12, Thick: 22 } as const;
export const ERASER_RADIUS_PX = 32;
/** Marks the area of a photo that an eraser gesture clears when it ends. */
export const ERASER_TRAIL_COLOR = "rgba(255, 255, 255, 0.7)";

/** The fill behind text on a photo. Every ink keeps 3:1 on it, over a white and over a black photo. */
export function getTextBackgroundColor(inkColor: string): string {
  const luminance = getLuminance(inkColor);
  if (luminance < 0.21) return "rgba(255, 255, 255, 0.88)";
  return luminance < 0.365 ? "rgba(20, 14, 18, 0.9)" : "rgba(20, 14, 18, 0.72)";
}

/** The outline of a selected text or sticker; at least 3:1 on the paper of every background style. */
export const SELECTION_COLOR = "#D44A78";
