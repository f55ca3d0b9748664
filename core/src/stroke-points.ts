import { RENDER_HEIGHT_PX, RENDER_WIDTH_PX } from "./limits";
import type { Point, Stroke } from "./note-content";
import { clamp } from "./scalars";

/** Four decimals resolve a tenth of a render pixel. */
const COORDINATE_STEP_COUNT = 10_000;

/** A position in render pixels. Distances are measured here, because the normalised axes have different scales. */
export type RenderPoint = { x: number; y: number };

export function toRenderPoint(point: Point): RenderPoint {
  return { x: point[0] * RENDER_WIDTH_PX, y: point[1] * RENDER_HEIGHT_PX };
}

export function getDistancePx(start: Point, end: Point): number {
  return Math.hypot((end[0] - start[0]) * RENDER_WIDTH_PX, (end[1] - start[1]) * RENDER_HEIGHT_PX);
}

function quantizeCoordinate(coordinate: number): number {
  return Math.round(clamp(coordinate, 0, 1) * COORDINATE_STEP_COUNT) / COORDINATE_STEP_COUNT;
}

/** Also clamps `point` to the note. */
export function quantizePoint(point: Point): Point {
  return [quantizeCoordinate(point[0]), quantizeCoordinate(point[1])];
}

export function interpolatePoint(start: Point, end: Point, fraction: number): Point {
  return [start[0] + (end[0] - start[0]) * fraction, start[1] + (end[1] - start[1]) * fraction];
}

/** Strokes are immutable, so a value derived from one is computed once. */
export function memoizeByStroke<T>(compute: (stroke: Stroke) => T): (stroke: Stroke) => T {
  const valueByStroke = new WeakMap<Stroke, T>();
  return (stroke) => {
    let value = valueByStroke.get(stroke);
    if (value === undefined) valueByStroke.set(stroke, (value = compute(stroke)));
    return value;
  };
}

export function countPoints(strokes: readonly Stroke[]): number {
  return strokes.reduce((pointCount, { points }) => pointCount + points.length, 0);
}

/** Returns the first `fraction` (0–1) of a drawing, measured in points. Complete strokes keep their identity. */
export function sliceStrokes(strokes: readonly Stroke[], fraction: number): Stroke[] {
  const slice: Stroke[] = [];
  let remainingCount = countPoints(strokes) * fraction;
  for (const stroke of strokes) {
    if (remainingCount < 1) break;
    if (remainingCount >= stroke.points.length) slice.push(stroke);
    else {
      const points = stroke.points.slice(0, Math.floor(remainingCount));
      points.push(interpolatePoint(points.at(-1)!, stroke.points[points.length]!, remainingCount % 1));
      slice.push({ ...stroke, points });
    }
    remainingCount -= stroke.points.length;
  }
  return slice;
}
