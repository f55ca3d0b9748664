// Turns path data into strokes that look drawn with a finger. Paths use a grid of 80×100 units.
import {
  createTaperedWidths,
  interpolatePoint,
  MIN_STROKE_WIDTH_PX,
  type Point,
  quantizePoint,
  type Stroke,
} from "@lovesprig/core";

import { BRUSH_WIDTHS_PX } from "../../constants/brush";
import { getToolWidthPx } from "../../constants/tool-widths";

const GRID_WIDTH = 80;
const GRID_HEIGHT = 100;
const SAMPLE_SPACING = 0.9;
const MIN_SAMPLES_PER_DEGREE = 2;
const WOBBLE_AMPLITUDE = 0.16;
/** The brush's width at a moderate speed. */
const BRUSH_WIDTH_RATIO = 0.6;

type WidthName = keyof typeof BRUSH_WIDTHS_PX;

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
  const sampleCount = Math.max(MIN_SAMPLES_PER_DEGREE * (controlPoints.length - 1), Math.ceil(length / SAMPLE_SPACING));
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

/** The wobble depends only on the position, so shapes that meet stay aligned, and every run draws the same. */
function tracePath(path: string): Point[][] {
  const getOffset = (phase: number): number => WOBBLE_AMPLITUDE * (Math.sin(phase) + 0.45 * Math.sin(2.7 * phase));
  return samplePath(path).map((polyline) =>
    polyline.map(([x, y]) =>
      quantizePoint([
        (x + getOffset(0.19 * y + 0.07 * x)) / GRID_WIDTH,
        (y + getOffset(0.17 * x - 0.06 * y)) / GRID_HEIGHT,
      ]),
    ),
  );
}

export function rotatePoint([x, y]: Point, angle: number): Point {
  return [x * Math.cos(angle) - y * Math.sin(angle), x * Math.sin(angle) + y * Math.cos(angle)];
}

/** A subpath with only an M command is a dot. */
export function drawPen(color: string, path: string, widthName: WidthName = "Medium"): Stroke[] {
  return tracePath(path).map((points) => ({ color, width: BRUSH_WIDTHS_PX[widthName], points }));
}

export function drawBrush(color: string, path: string, widthName: WidthName = "Medium"): Stroke[] {
  const width = getToolWidthPx("brush", BRUSH_WIDTHS_PX[widthName]);
  return tracePath(path).map((points) => ({
    color,
    width,
    points,
    tool: "brush",
    pointWidths: createTaperedWidths(points, width * BRUSH_WIDTH_RATIO),
  }));
}

export function drawMarker(color: string, path: string, widthName: WidthName = "Medium"): Stroke[] {
  const width = getToolWidthPx("marker", BRUSH_WIDTHS_PX[widthName]);
  return tracePath(path).map((points) => ({ color, width, points, tool: "marker" }));
}

/** Returns one fill per subpath. Like every fill, each is drawn below all lines. */
export function fillPath(color: string, path: string): Stroke[] {
  return tracePath(path).map((points) => ({ color, width: MIN_STROKE_WIDTH_PX, points, tool: "fill" }));
}
