import { getStrokesByteLength, MAX_POINT_BYTES, MAX_STROKES_BYTES, type Stroke } from "@lovesprig/core";

/** Kept free for the fields of new strokes, and for the eraser, which can add bytes by splitting a stroke. */
const HEADROOM_BYTES = 32 * 1024;
const FULL_POINT_COUNT = 100;
const ALMOST_FULL_POINT_COUNT = 5000;

/** Returns how many more points the brush may add to `strokes`. */
export function getRemainingPointCount(strokes: readonly Stroke[]): number {
  const pointCount = Math.floor((MAX_STROKES_BYTES - HEADROOM_BYTES - getStrokesByteLength(strokes)) / MAX_POINT_BYTES);
  return pointCount < FULL_POINT_COUNT ? 0 : pointCount;
}

export function getCapacityWarning(strokes: readonly Stroke[]): "almostFull" | "full" | null {
  const pointCount = getRemainingPointCount(strokes);
  if (pointCount === 0) return "full";
  return pointCount < ALMOST_FULL_POINT_COUNT ? "almostFull" : null;
}
