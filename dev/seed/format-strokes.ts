import { getStrokePaint, getStrokePath, splitPaintLayers, type Stroke } from "@lovesprig/core";

function formatStroke(stroke: Stroke): string {
  const attributes = Object.entries(getStrokePaint(stroke)).map(
    ([name, value]) => `${name.replace(/[A-Z]/g, "-$&").toLowerCase()}="${value}"`,
  );
  return `<path d="${getStrokePath(stroke)}" ${attributes.join(" ")}/>`;
}

/** Returns the SVG elements that `StrokeLayer` draws in the app. */
export function formatStrokesSvg(strokes: readonly Stroke[]): string {
  return splitPaintLayers(strokes).flat().map(formatStroke).join("");
}
