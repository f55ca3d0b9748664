import { createEmptyContent, type NoteContent } from "@lovesprig/core";

import { ANIMAL_MOTIFS } from "./motifs/animals";
import { FOOD_MOTIFS } from "./motifs/food";
import { OUTDOOR_MOTIFS } from "./motifs/outdoors";
import { SKY_MOTIFS } from "./motifs/sky";

const MOTIF_GROUPS = [SKY_MOTIFS, ANIMAL_MOTIFS, FOOD_MOTIFS, OUTDOOR_MOTIFS];
/** Takes one motif from each group in turn, so that consecutive notes differ in subject. */
const MOTIFS = MOTIF_GROUPS.flatMap((group) => [...group.entries()])
  .sort(([leftIndex], [rightIndex]) => leftIndex - rightIndex)
  .map(([, motif]) => motif);

/** Cycles through the motifs, with the next caption on each pass. */
export function getSampleDrawing(index: number): NoteContent {
  const { drawLayers, captions, captionColor, fontId, description, backgroundColor } = MOTIFS[index % MOTIFS.length]!;
  const text = captions[Math.floor(index / MOTIFS.length) % captions.length]!;
  return {
    ...createEmptyContent("drawing"),
    strokes: drawLayers().flat(),
    texts: [{ text, x: 0.5, y: 0.86, scale: 1, color: captionColor, ...(fontId && { fontId }) }],
    backgroundColor,
    description,
  };
}
