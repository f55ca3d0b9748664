import type { NoteContent } from "@lovesprig/core";

import { SKY_MOTIFS } from "./motifs/sky";
import { INK_COLORS } from "../../constants/brush";

const MOTIFS = [...SKY_MOTIFS];

/** Cycles through the motifs, with the next caption on each pass. */
export function getSampleDrawing(index: number): NoteContent {
  const { drawLayers, captions, captionInk, description, backgroundStyle = "plain" } = MOTIFS[index % MOTIFS.length]!;
  const text = captions[Math.floor(index / MOTIFS.length) % captions.length]!;
  return {
    kind: "drawing",
    strokes: drawLayers().flat(),
    texts: [{ text, x: 0.5, y: 0.865, scale: 1.15, color: INK_COLORS[captionInk] }],
    backgroundStyle,
    description,
  };
}
