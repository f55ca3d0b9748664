import { RENDER_HEIGHT_PX, RENDER_WIDTH_PX } from "./limits";
import type { Point, Stroke } from "./note-content";
import { getDistancePx, interpolatePoint, quantizePoint } from "./stroke-points";

/** Closer samples add only jitter and bytes. */
export const MIN_POINT_SPACING_PX = 3;
/** Bounds how far the curve leaves the polyline, which is what the eraser cuts. */
const MAX_CORNER_LENGTH_PX = 48;

export type LineGeometry = Pick<Stroke, "points" | "pointWidths">;

/** Converting numbers to text is most of a path's cost, and a note has only about 10,000 tenths of a pixel. */
const textByTenths = new Map<number, string>();

function formatLength(lengthPx: number): string {
  const tenths = Math.round(lengthPx * 10);
  let text = textByTenths.get(tenths);
  if (text === undefined) textByTenths.set(tenths, (text = String(tenths / 10)));
  return text;
}

export function formatPosition(xPx: number, yPx: number): string {
  return `${formatLength(xPx)} ${formatLength(yPx)}`;
}

function formatPoint(point: Point): string {
  return formatPosition(point[0] * RENDER_WIDTH_PX, point[1] * RENDER_HEIGHT_PX);
}

/** Returns the fraction of a segment, of the given extent in render pixels, that the curve around one end replaces. */
function getCornerFraction(deltaX: number, deltaY: number): number {
  const squaredLength = deltaX * deltaX + deltaY * deltaY;
  return squaredLength > 4 * MAX_CORNER_LENGTH_PX * MAX_CORNER_LENGTH_PX
    ? MAX_CORNER_LENGTH_PX / Math.sqrt(squaredLength)
    : 0.5;
}

function getCornerEnd(corner: Point, neighbor: Point): Point {
  const deltaX = (neighbor[0] - corner[0]) * RENDER_WIDTH_PX;
  return interpolatePoint(corner, neighbor, getCornerFraction(deltaX, (neighbor[1] - corner[1]) * RENDER_HEIGHT_PX));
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

export function formatRingPath(ring: readonly Point[]): string {
  return `M${ring.map(formatPoint).join("L")}Z`;
}

/** Visits the vertices of a polyline within `tolerancePx` of the curve of `formatStrokePath`. It allocates nothing. */
export function flattenCurve(
  { points, pointWidths, width }: Omit<Stroke, "color">,
  tolerancePx: number,
  visitVertex: (xPx: number, yPx: number, widthPx: number) => void,
): void {
  for (let index = 0; index < points.length; index++) {
    const point = points[index]!;
    const x = point[0] * RENDER_WIDTH_PX;
    const y = point[1] * RENDER_HEIGHT_PX;
    const widthPx = pointWidths ? pointWidths[index]! : width;
    if (index === 0 || index === points.length - 1) {
      visitVertex(x, y, widthPx);
      continue;
    }
    const previous = points[index - 1]!;
    const next = points[index + 1]!;
    const backwardX = previous[0] * RENDER_WIDTH_PX - x;
    const backwardY = previous[1] * RENDER_HEIGHT_PX - y;
    const forwardX = next[0] * RENDER_WIDTH_PX - x;
    const forwardY = next[1] * RENDER_HEIGHT_PX - y;
    const backwardFraction = getCornerFraction(backwardX, backwardY);
    const forwardFraction = getCornerFraction(forwardX, forwardY);
    // The middle of the curve is this far from the corner, and n chords leave 1/n² of that distance as their error.
    const offsetX = (backwardX * backwardFraction + forwardX * forwardFraction) / 4;
    const offsetY = (backwardY * backwardFraction + forwardY * forwardFraction) / 4;
    const squaredError = (offsetX * offsetX + offsetY * offsetY) / (tolerancePx * tolerancePx);
    if (squaredError <= 1) {
      visitVertex(x, y, widthPx);
      continue;
    }
    const chordCount = Math.ceil(squaredError ** 0.25);
    const backwardWidth = pointWidths ? pointWidths[index - 1]! - widthPx : 0;
    const forwardWidth = pointWidths ? pointWidths[index + 1]! - widthPx : 0;
    for (let step = 0; step <= chordCount; step++) {
      const progress = step / chordCount;
      const backward = (1 - progress) * (1 - progress) * backwardFraction;
      const forward = progress * progress * forwardFraction;
      visitVertex(
        x + backwardX * backward + forwardX * forward,
        y + backwardY * backward + forwardY * forward,
        widthPx + backwardWidth * backward + forwardWidth * forward,
      );
    }
  }
}

/** Quantises and thins touch samples, and extends their path without formatting earlier points again. */
export class StrokeBuilder {
  readonly points: Point[] = [];
  private commands = "";

  constructor(private readonly minSpacingPx = MIN_POINT_SPACING_PX) {}

  /** Returns false when `sample` is within `minSpacingPx` of the last point, and is dropped. */
  addSample(sample: Point): boolean {
    const point = quantizePoint(sample);
    const lastPoint = this.points.at(-1);
    if (lastPoint && getDistancePx(lastPoint, point) < this.minSpacingPx) return false;
    this.points.push(point);
    this.commands += formatCommands(this.points, this.points.length - 1);
    return true;
  }

  getGeometry(): LineGeometry {
    return { points: this.points };
  }

  /** Equal to `formatStrokePath(points)`. */
  getPath(): string {
    return this.commands + formatEnd(this.points);
  }
}
