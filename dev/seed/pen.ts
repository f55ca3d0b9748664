// Turns path data into strokes that look drawn with a finger. Paths use a grid of 80×100 units.
import { interpolatePoint, type Point, type Stroke, StrokeBuilder } from "@lovesprig/core";

import { BRUSH_WIDTHS_PX, INK_COLORS, type InkName } from "../../constants/brush";

const GRID_WIDTH = 80;
const GRID_HEIGHT = 100;
const SAMPLE_SPACING = 0.9;
const WOBBLE_AMPLITUDE = 0.22;
/** Slightly less than the thick brush, so that only the wobble leaves gaps. */
const HATCH_SPACING = 2.05;
const HATCH_ANGLE = 0.6;

type BrushName = keyof typeof BRUSH_WIDTHS_PX;

function getBezierPoint(controlPoints: Point[], fraction: number): Point {
  if (controlPoints.length === 1) return controlPoints[0]!;
  const reduced = controlPoints.slice(1).map((end, index) => interpolatePoint(controlPoints[index]!, end, fraction));
  return getBezierPoint(reduced, fraction);
}

/** Samples a line or Bézier curve of any degree, without its first point. */
function sampleSegment(controlPoints: Point[]): Point[] {
  const length = controlPoints
    .slice(1)
    .reduce((sum, [x, y], index) => sum + Math.hypot(x - controlPoints[index]![0], y - controlPoints[index]![1]), 0);
  const sampleCount = Math.ceil(length / SAMPLE_SPACING);
  return Array.from({ length: sampleCount }, (_, index) => getBezierPoint(controlPoints, (index + 1) / sampleCount));
}

/** Returns one polyline per subpath. Supports the absolute commands M, L, Q, C and Z, each with one segment. */
function samplePath(path: string): Point[][] {
  const polylines: Point[][] = [];
  for (const command of path.match(/[MLQCZ][^MLQCZ]*/g) ?? []) {
    const points = [...command.matchAll(/(-?[\d.]+) (-?[\d.]+)/g)].map(([, x, y]): Point => [Number(x), Number(y)]);
    const polyline = polylines.at(-1);
    if (command.startsWith("M") || !polyline) polylines.push(points);
    else polyline.push(...sampleSegment([polyline.at(-1)!, ...(command.startsWith("Z") ? [polyline[0]!] : points)]));
  }
  return polylines;
}

/** The wobble depends only on the polyline, so a drawing is the same on every run. */
function createStroke(ink: InkName, brush: BrushName, polyline: Point[]): Stroke {
  const builder = new StrokeBuilder();
  const phase = polyline[0]![0] * 7 + polyline[0]![1] * 3 + BRUSH_WIDTHS_PX[brush];
  const getOffset = (index: number): number =>
    WOBBLE_AMPLITUDE * (Math.sin(index * 0.13 + phase) + 0.45 * Math.sin(index * 0.41 + phase * 2));
  polyline.forEach(([x, y], index) =>
    builder.addSample([(x + getOffset(index)) / GRID_WIDTH, (y + getOffset(index + 37)) / GRID_HEIGHT]),
  );
  return { color: INK_COLORS[ink], width: BRUSH_WIDTHS_PX[brush], points: builder.points };
}

export function rotatePoint([x, y]: Point, angle: number): Point {
  return [x * Math.cos(angle) - y * Math.sin(angle), x * Math.sin(angle) + y * Math.cos(angle)];
}

/** Returns the sorted x coordinates at which the horizontal line at `y` crosses `polygon`. */
function findCrossings(polygon: Point[], y: number): number[] {
  const crossings = polygon.flatMap((end, index) => {
    const start = polygon.at(index - 1)!;
    return start[1] < y === end[1] < y ? [] : [interpolatePoint(start, end, (y - start[1]) / (end[1] - start[1]))[0]];
  });
  return crossings.sort((left, right) => left - right);
}

/** Returns zigzags that cover `outline`. A new set starts wherever the shape splits or joins. */
function createHatching(outline: Point[]): Point[][] {
  const polygon = outline.map((point) => rotatePoint(point, HATCH_ANGLE));
  const rows = polygon.map(([, y]) => y);
  const zigzags: Point[][] = [];
  let openZigzags: Point[][] = [];
  for (let y = Math.min(...rows) + HATCH_SPACING / 2; y < Math.max(...rows); y += HATCH_SPACING) {
    const crossings = findCrossings(polygon, y);
    if (crossings.length !== openZigzags.length * 2) {
      openZigzags = Array.from({ length: crossings.length / 2 }, () => []);
      zigzags.push(...openZigzags);
    }
    openZigzags.forEach((zigzag, index) => {
      const ends = crossings.slice(index * 2, index * 2 + 2).map((x) => rotatePoint([x, y], -HATCH_ANGLE));
      zigzag.push(...(zigzag.length % 4 === 0 ? ends : ends.reverse()));
    });
  }
  return zigzags.map((corners) =>
    corners.flatMap((corner, index) => (index === 0 ? [corner] : sampleSegment([corners[index - 1]!, corner]))),
  );
}

/** A subpath with only an M command is a dot. */
export function drawPath(ink: InkName, path: string, brush: BrushName = "Medium"): Stroke[] {
  return samplePath(path).map((polyline) => createStroke(ink, brush, polyline));
}

/** Traces each subpath with the thick brush, then colours it in. */
export function fillPath(ink: InkName, path: string): Stroke[] {
  return samplePath(path)
    .flatMap((outline) => [outline, ...createHatching(outline)])
    .map((polyline) => createStroke(ink, "Thick", polyline));
}
