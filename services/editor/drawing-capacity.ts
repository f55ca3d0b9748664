import { getStrokesByteLength, MAX_POINT_BYTES, MAX_STROKES_BYTES, type Stroke } from "@lovesprig/core";

/** Kept free for the fields of new strokes, and for the eraser, which can add bytes by splitting a stroke. */
const HEADROOM_BYTES = 32 * 1024;
const FULL_POINT_COUNT = 100;
const ALMOST_FULL_POINT_COUNT = 5000;

/** Returns how many more points a tool may add to `strokes`. */
export function getRemainingPointCount(strokes: readonly Stroke[], pointBytes = MAX_POINT_BYTES): number {
  const pointCount = Math.floor((MAX_STROKES_BYTES - HEADROOM_BYTES - getStrokesByteLength(strokes)) / pointBytes);
  return pointCount * pointBytes < FULL_POINT_COUNT * MAX_POINT_BYTES ? 0 : pointCount;
}

export function getCapacityWarning(strokes: readonly Stroke[]): "almostFull" | "full" | null {
  const pointCount = getRemainingPointCount(strokes);
  if (pointCount === 0) return "full";
  return pointCount < ALMOST_FULL_POINT_COUNT ? "almostFull" : null;
}
