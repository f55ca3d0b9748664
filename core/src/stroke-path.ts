import type { Point } from "./note-content";
import { getDistancePx, interpolatePoint, quantizePoint, toRenderPoint } from "./stroke-points";

/** Closer samples add only jitter and bytes. */
export const MIN_POINT_SPACING_PX = 3;
/** Bounds how far the curve leaves the polyline, which is what the eraser cuts. */
const MAX_CORNER_LENGTH_PX = 48;

function formatPoint(point: Point): string {
  const { x, y } = toRenderPoint(point);
  return `${Math.round(x * 10) / 10} ${Math.round(y * 10) / 10}`;
}

function getCornerEnd(corner: Point, neighbor: Point): Point {
  return interpolatePoint(corner, neighbor, Math.min(0.5, MAX_CORNER_LENGTH_PX / getDistancePx(corner, neighbor)));
}

/** Returns the commands that `points[index]` makes final: the start, or the curve around the point before it. */
function formatCommands(points: readonly Point[], index: number): string {
  if (index < 2) return index === 0 ? `M${formatPoint(points[0]!)}` : "";
  const [previous, corner, next] = [points[index - 2]!, points[index - 1]!, points[index]!];
  const hasStraightPart = index === 2 || getDistancePx(previous, corner) > 2 * MAX_CORNER_LENGTH_PX;
  const line = hasStraightPart ? `L${formatPoint(getCornerEnd(corner, previous))}` : "";
  return `${line}Q${formatPoint(corner)} ${formatPoint(getCornerEnd(corner, next))}`;
}

/** A single point gets a short line, because not every renderer draws the caps of a zero-length path. */
function formatEnd(points: readonly Point[]): string {
  if (points.length === 0) return "";
  return points.length === 1 ? "l0.1 0" : `L${formatPoint(points.at(-1)!)}`;
}

/** Returns smooth SVG path data in render pixels, to be drawn with round caps and joins. */
export function formatStrokePath(points: readonly Point[]): string {
  return points.map((_, index) => formatCommands(points, index)).join("") + formatEnd(points);
}

/** Quantises and thins touch samples, and extends their path without formatting earlier points again. */
export class StrokeBuilder {
  readonly points: Point[] = [];
  private commands = "";

  /** Returns false when `sample` is within `MIN_POINT_SPACING_PX` of the last point, and is dropped. */
  addSample(sample: Point): boolean {
    const point = quantizePoint(sample);
    const lastPoint = this.points.at(-1);
    if (lastPoint && getDistancePx(lastPoint, point) < MIN_POINT_SPACING_PX) return false;
    this.points.push(point);
    this.commands += formatCommands(this.points, this.points.length - 1);
    return true;
  }

  /** Equal to `formatStrokePath(points)`. */
  getPath(): string {
    return this.commands + formatEnd(this.points);
  }
}
