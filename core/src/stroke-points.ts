import { RENDER_HEIGHT_PX, RENDER_WIDTH_PX } from "./limits";
import type { Point, Stroke } from "./note-content";
import { clamp } from "./scalars";

/** Four decimals resolve a tenth of a render pixel. */
export const COORDINATE_STEP_COUNT = 10_000;

/** A position in render pixels. Distances are measured here, because the normalised axes have different scales. */
export type RenderPoint = { x: number; y: number };

export function toRenderPoint(point: Point): RenderPoint {
  return { x: point[0] * RENDER_WIDTH_PX, y: point[1] * RENDER_HEIGHT_PX };
}

export function getDistancePx(start: Point, end: Point): number {
  const deltaX = (end[0] - start[0]) * RENDER_WIDTH_PX;
  const deltaY = (end[1] - start[1]) * RENDER_HEIGHT_PX;
  return Math.sqrt(deltaX * deltaX + deltaY * deltaY);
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

export function isFill({ tool }: Stroke): boolean {
  return tool === "fill";
}

export function listRings({ points, extraRings = [] }: Stroke): Point[][] {
  return [points, ...extraRings];
}

export function countPoints(strokes: readonly Stroke[]): number {
  return strokes.flatMap(listRings).reduce((pointCount, ring) => pointCount + ring.length, 0);
}

/** Returns the distance from the first point to each point, along the polyline. */
export function listDistancesPx(points: readonly Point[]): number[] {
  let distancePx = 0;
  return points.map((point, index) => (distancePx += getDistancePx(points[index - 1] ?? point, point)));
}

/** A stored width has one decimal. */
export function quantizeWidth(widthPx: number): number {
  return Math.max(1, Math.round(widthPx * 10)) / 10;
}

/** Returns the part of a line between two fractional point indexes, with `start` below `end`. */
export function extractSection(line: Stroke, start: number, end: number): Stroke {
  const sliceValues = <T>(values: T[], interpolate: (first: T, second: T, fraction: number) => T): T[] => {
    const getValue = (index: number): T =>
      interpolate(values[Math.floor(index)]!, values[Math.ceil(index)]!, index % 1);
    return [getValue(start), ...values.slice(Math.floor(start) + 1, Math.ceil(end)), getValue(end)];
  };
  const points = sliceValues(line.points, (...parameters) => quantizePoint(interpolatePoint(...parameters)));
  if (!line.pointWidths) return { ...line, points };
  const pointWidths = sliceValues(line.pointWidths, (first, second, fraction) =>
    quantizeWidth(first + (second - first) * fraction),
  );
  return { ...line, points, pointWidths };
}
