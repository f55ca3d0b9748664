import { NOTE_BACKGROUNDS } from "./note-backgrounds";

/** The crop screen is black in both schemes. */
export const CROP_COLORS = {
  background: "#000000",
  mask: "rgba(0, 0, 0, 0.62)",
  frame: "#FFFFFF",
  grid: "rgba(255, 255, 255, 0.4)",
  control: "rgba(255, 255, 255, 0.16)",
  /** Shows through transparent pixels, as it will in the note. */
  matte: NOTE_BACKGROUNDS.plain.paperColor,
} as const;
