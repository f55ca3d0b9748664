import { getStrokeOutlinePoints, getStrokePoints } from "perfect-freehand";

import { MAX_STROKE_WIDTH_PX } from "./limits";
import type { Point, Stroke } from "./note-content";
import { clamp } from "./scalars";
import { flattenCurve, formatPosition, formatRingPath, type LineGeometry, StrokeBuilder } from "./stroke-path";
import { getDistancePx, listDistancesPx, quantizeWidth } from "./stroke-points";
import { createCapsuleRing } from "./stroke-rings";

const CURVE_TOLERANCE_PX = 0.3;
const MIN_VERTEX_SPACING_PX = 0.5;
/** The length of a tapered end, as a multiple of the brush's width. */
const TAPER_LENGTH_RATIO = 2.2;
const TIP_WIDTH_PX = 2;
const MIN_WIDTH_RATIO = 0.3;
const INITIAL_WIDTH_RATIO = 0.7;
/** The speed at which a finger draws halfway between the widest and the narrowest line. */
const MEDIAN_SPEED_PX_PER_MS = 1.2;
/** The distance over which the width follows a change of speed or pressure. */
const SMOOTHING_LENGTH_PX = 40;
/** The active path is outlined in sections of this many points, so that a sample costs the same in a long stroke. */
const SECTION_POINT_COUNT = 32;

/** `pressure`, from 0 to 1, takes precedence. `speedPxPerMs` is measured on the screen, in render pixels without zoom. */
export type BrushDynamics = { speedPxPerMs?: number; pressure?: number };

/** Returns the outline of a brush stroke as SVG path data in render pixels, to be filled with the nonzero rule. */
export function formatBrushPath(stroke: Omit<Stroke, "color">): string {
  const vertices: [x: number, y: number, pressure: number][] = [];
  flattenCurve(stroke, CURVE_TOLERANCE_PX, (x, y, widthPx) => {
    const previous = vertices.at(-1);
    // A repeated vertex has no direction.
    if (!previous || Math.hypot(x - previous[0], y - previous[1]) > MIN_VERTEX_SPACING_PX)
      vertices.push([x, y, widthPx / MAX_STROKE_WIDTH_PX]);
  });
  // perfect-freehand ignores the pressure of fewer than 3 points.
  if (vertices.length < 3) {
    const radiusPx = (Math.max(...vertices.map((vertex) => vertex[2])) * MAX_STROKE_WIDTH_PX) / 2;
    return formatRingPath(createCapsuleRing(stroke.points[0]!, stroke.points.at(-1)!, radiusPx));
  }
  // With a `thinning` of 1, the radius is `size` times the pressure.
  const options = { size: MAX_STROKE_WIDTH_PX / 2, thinning: 1, smoothing: 0.03, simulatePressure: false };
  const outline = getStrokeOutlinePoints(getStrokePoints(vertices, { size: 0, streamline: 0, last: true }), options);
  return `M${outline.map((vertex) => formatPosition(vertex[0], vertex[1])).join("L")}Z`;
}

function getTaperedWidth(widthPx: number, tipDistancePx: number, taperLengthPx: number): number {
  if (tipDistancePx >= taperLengthPx || widthPx <= TIP_WIDTH_PX) return quantizeWidth(widthPx);
  const progress = tipDistancePx / taperLengthPx;
  return quantizeWidth(TIP_WIDTH_PX + (widthPx - TIP_WIDTH_PX) * progress * (2 - progress));
}

/** A dab, which is shorter than the brush is wide or has no middle point, keeps its round ends. */
function getTaperLengthPx(brushWidthPx: number, distancesPx: readonly number[]): number {
  const lengthPx = distancesPx.at(-1)!;
  return distancesPx.length < 3 || lengthPx < brushWidthPx
    ? 0
    : Math.min(TAPER_LENGTH_RATIO * brushWidthPx, lengthPx / 2);
}

/** Returns the `pointWidths` of a line that is `widthPx` wide between its tapered ends. */
export function createTaperedWidths(points: readonly Point[], widthPx: number): number[] {
  const distancesPx = listDistancesPx(points);
  const taperLengthPx = getTaperLengthPx(widthPx, distancesPx);
  return distancesPx.map((distancePx) =>
    getTaperedWidth(widthPx, Math.min(distancePx, distancesPx.at(-1)! - distancePx), taperLengthPx),
  );
}

function getWidthRatio({ speedPxPerMs, pressure }: BrushDynamics): number {
  if (pressure === undefined && speedPxPerMs === undefined) return INITIAL_WIDTH_RATIO;
  const force = pressure ?? 1 / (1 + speedPxPerMs! / MEDIAN_SPEED_PX_PER_MS);
  return MIN_WIDTH_RATIO + (1 - MIN_WIDTH_RATIO) * clamp(force, 0, 1);
}

/** Also gives each point a width: wide when slow or pressed hard, and tapered towards both ends. */
export class BrushBuilder extends StrokeBuilder {
  private readonly widthsPx: number[] = [];
  private readonly distancesPx: number[] = [];
  private finalPath = "";
  private finalIndex = 0;

  constructor(
    private readonly maxWidthPx: number,
    minSpacingPx?: number,
  ) {
    super(minSpacingPx);
  }

  override addSample(sample: Point, dynamics: BrushDynamics = {}): boolean {
    if (!super.addSample(sample)) return false;
    const point = this.points.at(-1)!;
    const stepPx = getDistancePx(this.points.at(-2) ?? point, point);
    const targetPx = this.maxWidthPx * getWidthRatio(dynamics);
    const previousPx = this.widthsPx.at(-1) ?? targetPx;
    this.widthsPx.push(targetPx + (previousPx - targetPx) * Math.exp(-stepPx / SMOOTHING_LENGTH_PX));
    this.distancesPx.push((this.distancesPx.at(-1) ?? 0) + stepPx);
    return true;
  }

  override getGeometry(): LineGeometry {
    return this.getSection(0, this.points.length);
  }

  override getPath(): string {
    if (this.points.length === 0) return "";
    const sectionEnd = this.finalIndex + SECTION_POINT_COUNT;
    const tipDistancePx = this.distancesPx.at(-1)! - (this.distancesPx[sectionEnd] ?? Infinity);
    if (tipDistancePx > 2 * TAPER_LENGTH_RATIO * this.maxWidthPx) {
      this.finalPath += this.formatSection(this.finalIndex, sectionEnd + 1);
      this.finalIndex = sectionEnd;
    }
    return this.finalPath + this.formatSection(this.finalIndex, this.points.length);
  }

  private getSection(start: number, end: number): LineGeometry {
    const lengthPx = this.distancesPx.at(-1)!;
    const taperLengthPx = getTaperLengthPx(this.maxWidthPx, this.distancesPx);
    const pointWidths = this.distancesPx
      .slice(start, end)
      .map((distancePx, offset) =>
        getTaperedWidth(this.widthsPx[start + offset]!, Math.min(distancePx, lengthPx - distancePx), taperLengthPx),
      );
    return { points: this.points.slice(start, end), pointWidths };
  }

  private formatSection(start: number, end: number): string {
    return formatBrushPath({ ...this.getSection(start, end), width: this.maxWidthPx });
  }
}
