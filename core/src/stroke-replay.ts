import type { Point, Stroke } from "./note-content";
import { extractSection, getDistancePx, isFill } from "./stroke-points";
import { clipFill, createCapsuleRing } from "./stroke-rings";

const FILL_STEP_COUNT = 40;

function getStepCount(stroke: Stroke): number {
  if (stroke.copyDepth) return 0;
  return isFill(stroke) ? FILL_STEP_COUNT : stroke.points.length;
}

/** A line takes one step per point, a fill a fixed number, and a copied stroke none. */
export function countReplaySteps(strokes: readonly Stroke[]): number {
  return strokes.reduce((stepCount, stroke) => stepCount + getStepCount(stroke), 0);
}

/** A fill spreads as a disc from its middle. */
function sliceFill(fill: Stroke, fraction: number): Stroke | null {
  const { points } = fill;
  const getMean = (axis: 0 | 1): number => points.reduce((sum, point) => sum + point[axis], 0) / points.length;
  const center: Point = [getMean(0), getMean(1)];
  const radiusPx = points.reduce((maximum, point) => Math.max(maximum, getDistancePx(center, point)), 0);
  return clipFill(fill, createCapsuleRing(center, center, radiusPx * fraction), "inside");
}

function sliceStroke(stroke: Stroke, stepCount: number): Stroke | null {
  if (stepCount >= getStepCount(stroke)) return stroke;
  return isFill(stroke) ? sliceFill(stroke, stepCount / FILL_STEP_COUNT) : extractSection(stroke, 0, stepCount - 1);
}

/** Returns the first `fraction` (0–1) of the replay steps of a drawing. Complete strokes keep their identity. */
export function sliceStrokes(strokes: readonly Stroke[], fraction: number): Stroke[] {
  const slice: Stroke[] = [];
  let remainingCount = countReplaySteps(strokes) * fraction;
  for (const stroke of strokes) {
    if (remainingCount < 1 && !stroke.copyDepth) continue;
    const visiblePart = sliceStroke(stroke, Math.max(0, remainingCount));
    if (visiblePart) slice.push(visiblePart);
    remainingCount -= getStepCount(stroke);
  }
  return slice;
}
