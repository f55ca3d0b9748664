// How a stroke is drawn as one SVG path.
import type { Stroke } from "./note-content";
import { formatOutlinePath } from "./stroke-outline";
import { formatRingPath, formatStrokePath } from "./stroke-path";
import { isFill, listRings, memoizeByStroke } from "./stroke-points";

const MARKER_OPACITY = 0.45;

export type StrokeStyle = Pick<Stroke, "color" | "width" | "tool">;

/** SVG presentation attributes. */
export type StrokePaint = {
  fill: string;
  fillRule?: "evenodd" | "nonzero";
  stroke?: string;
  strokeWidth?: number;
  strokeOpacity?: number;
  strokeLinecap?: "round";
  strokeLinejoin?: "round";
};

export function getStrokePaint({ color, width, tool }: StrokeStyle): StrokePaint {
  if (tool === "fill") return { fill: color, fillRule: "evenodd" };
  if (tool === "brush") return { fill: color, fillRule: "nonzero" };
  const paint = {
    fill: "none",
    stroke: color,
    strokeWidth: width,
    strokeLinecap: "round",
    strokeLinejoin: "round",
  } as const;
  return tool === "marker" ? { ...paint, strokeOpacity: MARKER_OPACITY } : paint;
}

/** Returns SVG path data in render pixels. */
export const getStrokePath = memoizeByStroke((stroke): string => {
  if (stroke.tool === "fill") return listRings(stroke).map(formatRingPath).join("");
  return stroke.tool === "brush" ? formatOutlinePath(stroke) : formatStrokePath(stroke.points);
});

/** Returns the strokes from the bottom up. Every fill is below every line, so appending one never covers an outline. */
export function splitPaintLayers(strokes: readonly Stroke[]): [fills: Stroke[], lines: Stroke[]] {
  return [strokes.filter(isFill), strokes.filter((stroke) => !isFill(stroke))];
}
