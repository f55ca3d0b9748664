// The stacking order of a drawing that continues another.
import { MAX_COPY_DEPTH, type NoteContent, type Stroke } from "./note-content";
import { isFill } from "./stroke-points";

export type NoteElements = Pick<NoteContent, "strokes" | "texts" | "stickers">;

/** `strokes`, and above them the stickers and texts of `copyDepth`. */
type NoteLayer = { copyDepth: number; strokes: Stroke[] };

/** A note's own elements have depth 0. */
export function getCopyDepth({ copyDepth }: { copyDepth?: number }): number {
  return copyDepth ?? 0;
}

/** In descending order. Only a sticker or a text separates the lines of two depths. */
function listLayerDepths({ texts, stickers }: NoteElements): number[] {
  return [...new Set([0, ...[...texts, ...stickers].map(getCopyDepth)])].sort((first, second) => second - first);
}

/** Returns the layers from the bottom up. Every fill is in the lowest, so that none hides a copied element. */
export function splitNoteLayers(elements: NoteElements): NoteLayer[] {
  const depths = listLayerDepths(elements);
  const findLayerDepth = (stroke: Stroke): number | undefined =>
    depths.find((depth) => isFill(stroke) || depth <= getCopyDepth(stroke));
  return depths.map((copyDepth) => ({
    copyDepth,
    strokes: elements.strokes.filter((stroke) => findLayerDepth(stroke) === copyDepth),
  }));
}

export function mapCopyDepths(elements: NoteElements, mapDepth: (depth: number) => number): NoteElements {
  const mapElement = <Element extends { copyDepth?: number }>(element: Element): Element => ({
    ...element,
    copyDepth: mapDepth(getCopyDepth(element)) || undefined,
  });
  const { strokes, texts, stickers } = elements;
  return { strokes: strokes.map(mapElement), texts: texts.map(mapElement), stickers: stickers.map(mapElement) };
}

/** Moves every layer down by one, below whatever is added next. The layers beyond `MAX_COPY_DEPTH` merge. */
export function lowerLayers(elements: NoteElements): NoteElements {
  const depths = listLayerDepths(elements);
  return mapCopyDepths(elements, (copyDepth) =>
    Math.min(MAX_COPY_DEPTH, depths.filter((depth) => depth <= copyDepth).length),
  );
}
