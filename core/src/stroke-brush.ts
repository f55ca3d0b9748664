import type { Point } from "./note-content";
import { clamp } from "./scalars";
import { formatOutlinePath } from "./stroke-outline";
import { type LineGeometry, StrokeBuilder } from "./stroke-path";
import { getDistancePx, listDistancesPx, quantizeWidth } from "./stroke-points";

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
    return formatOutlinePath({ ...this.getSection(start, end), width: this.maxWidthPx });
  }
}
