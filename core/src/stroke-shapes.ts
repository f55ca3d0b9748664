// Recognises a hand-drawn line, ellipse or heart.
import { RENDER_HEIGHT_PX, RENDER_WIDTH_PX } from "./limits";
import type { Point } from "./note-content";
import {
  getDistancePx,
  interpolatePoint,
  listDistancesPx,
  quantizePoint,
  type RenderPoint,
  toRenderPoint,
} from "./stroke-points";

const SAMPLE_COUNT = 48;
const OUTPUT_SPACING_PX = 8;
/** The largest distance of a line from its chord, as a fraction of the chord. */
const MAX_LINE_DEVIATION = 0.07;
/** A line within this slope of an axis is aligned with it. */
const MAX_AXIS_SLOPE = 0.06;
/** The largest distance between the ends of a closed shape, as a fraction of its length. */
const MAX_OPENING_RATIO = 0.18;
/** Root mean square, in units of the radius. A square is 0.13 from a circle, a triangle 0.21 from a heart. */
const MAX_ERROR_BY_SHAPE = { circle: 0.115, heart: 0.165 };
const MIN_CIRCLE_ASPECT_RATIO = 0.78;
/** In radians. */
const TILT_ANGLES = [0, -0.2, 0.2, -0.4, 0.4, -0.65, 0.65];
/** Error added per radian, so that a nearly upright shape becomes upright. */
const TILT_PENALTY = 0.05;

/** Maps an angle from 0 to 2π to a position on an outline that spans −1 to 1, clockwise from the top. */
type Outline = (angle: number) => RenderPoint;

const OUTLINES = {
  circle: (angle) => ({ x: Math.sin(angle), y: -Math.cos(angle) }),
  heart: getHeartPosition,
} satisfies Record<string, Outline>;

export type ShapeName = "line" | keyof typeof OUTLINES;
export type TidyShape = { name: ShapeName; points: Point[] };

/** The bounding box of a shape, in axes that are rotated by `tilt`. */
type Frame = { tilt: number; centerX: number; centerY: number; radiusX: number; radiusY: number };

/** Each half is a circular lobe from the notch, then a quadratic curve along its tangent to the tip. */
function getHeartPosition(angle: number): RenderPoint {
  const side = angle <= Math.PI ? 1 : -1;
  const progress = 2 * (1 - Math.abs(angle / Math.PI - 1));
  const lobeRadius = 0.54;
  const lobeX = 1 - lobeRadius;
  const lobeY = lobeRadius * 1.15 - 1;
  if (progress <= 1) {
    const lobeAngle = Math.acos(-lobeX / lobeRadius) * (1 - progress);
    return { x: side * (lobeX + lobeRadius * Math.cos(lobeAngle)), y: lobeY - (lobeY + 1) * Math.sin(lobeAngle) };
  }
  const fraction = progress - 1;
  const controlY = 0.25;
  return {
    x: side * (1 - fraction ** 2),
    y: (1 - fraction) ** 2 * lobeY + 2 * fraction * (1 - fraction) * controlY + fraction ** 2,
  };
}

function rotatePosition({ x, y }: RenderPoint, angle: number): RenderPoint {
  return { x: x * Math.cos(angle) - y * Math.sin(angle), y: x * Math.sin(angle) + y * Math.cos(angle) };
}

function sampleEvenly<T>(segmentCount: number, getSample: (fraction: number) => T): T[] {
  return Array.from({ length: segmentCount + 1 }, (_, index) => getSample(index / segmentCount));
}

function resamplePoints(points: readonly Point[], distancesPx: number[]): Point[] {
  let index = 1;
  return sampleEvenly(SAMPLE_COUNT, (fraction) => {
    const distancePx = fraction * distancesPx.at(-1)!;
    while (distancesPx[index]! < distancePx) index++;
    const startPx = distancesPx[index - 1]!;
    return interpolatePoint(
      points[index - 1]!,
      points[index]!,
      (distancePx - startPx) / (distancesPx[index]! - startPx) || 0,
    );
  });
}

function fitLine(samples: Point[]): Point[] | null {
  let [start, end] = [samples[0]!, samples.at(-1)!];
  const lengthPx = getDistancePx(start, end);
  const isStraight = samples.every(
    (sample, index) =>
      getDistancePx(sample, interpolatePoint(start, end, index / SAMPLE_COUNT)) < MAX_LINE_DEVIATION * lengthPx,
  );
  if (!isStraight) return null;
  const [middleX, middleY] = interpolatePoint(start, end, 0.5);
  const extent = toRenderPoint([Math.abs(end[0] - start[0]), Math.abs(end[1] - start[1])]);
  if (extent.y < MAX_AXIS_SLOPE * extent.x)
    [start, end] = [
      [start[0], middleY],
      [end[0], middleY],
    ];
  if (extent.x < MAX_AXIS_SLOPE * extent.y)
    [start, end] = [
      [middleX, start[1]],
      [middleX, end[1]],
    ];
  return sampleEvenly(Math.ceil(lengthPx / OUTPUT_SPACING_PX), (fraction) => interpolatePoint(start, end, fraction));
}

function fitFrame(samples: Point[], tilt: number): { frame: Frame; unitSamples: RenderPoint[] } {
  const positions = samples.map((sample) => rotatePosition(toRenderPoint(sample), -tilt));
  const measureAxis = (values: number[]): [center: number, radius: number] => {
    const [minimum, maximum] = [Math.min(...values), Math.max(...values)];
    return [(minimum + maximum) / 2, Math.max(1, (maximum - minimum) / 2)];
  };
  const [centerX, radiusX] = measureAxis(positions.map(({ x }) => x));
  const [centerY, radiusY] = measureAxis(positions.map(({ y }) => y));
  return {
    frame: { tilt, centerX, centerY, radiusX, radiusY },
    unitSamples: positions.map(({ x, y }) => ({ x: (x - centerX) / radiusX, y: (y - centerY) / radiusY })),
  };
}

/** Returns the root mean square of the distances from each of `sources` to the nearest of `targets`. */
function measureError(sources: RenderPoint[], targets: RenderPoint[]): number {
  let sum = 0;
  for (const { x, y } of sources)
    sum += Math.min(...targets.map((target) => (target.x - x) * (target.x - x) + (target.y - y) * (target.y - y)));
  return Math.sqrt(sum / sources.length);
}

function traceOutline(name: keyof typeof OUTLINES, { tilt, centerX, centerY, radiusX, radiusY }: Frame): Point[] {
  const meanRadius = (radiusX + radiusY) / 2;
  const isRound = name === "circle" && Math.min(radiusX / radiusY, radiusY / radiusX) >= MIN_CIRCLE_ASPECT_RATIO;
  // An even count puts a point on the tip of a heart.
  const segmentCount = Math.max(SAMPLE_COUNT, 2 * Math.ceil((Math.PI * meanRadius) / OUTPUT_SPACING_PX));
  return sampleEvenly(segmentCount, (fraction) => {
    const unit = OUTLINES[name](2 * Math.PI * fraction);
    const { x, y } = rotatePosition(
      {
        x: centerX + unit.x * (isRound ? meanRadius : radiusX),
        y: centerY + unit.y * (isRound ? meanRadius : radiusY),
      },
      tilt,
    );
    return [x / RENDER_WIDTH_PX, y / RENDER_HEIGHT_PX];
  });
}

function fitClosedShape(samples: Point[]): TidyShape | null {
  const fits = TILT_ANGLES.map((tilt) => fitFrame(samples, tilt));
  const [best] = (["circle", "heart"] as const)
    .flatMap((name) => {
      const outline = sampleEvenly(SAMPLE_COUNT, (fraction) => OUTLINES[name](2 * Math.PI * fraction));
      return fits.map(({ frame, unitSamples }) => {
        const error = Math.max(measureError(unitSamples, outline), measureError(outline, unitSamples));
        return { name, frame, error: error + TILT_PENALTY * Math.abs(frame.tilt) };
      });
    })
    .filter(({ name, error }) => error <= MAX_ERROR_BY_SHAPE[name])
    .sort((left, right) => left.error - right.error);
  return best ? { name: best.name, points: traceOutline(best.name, best.frame) } : null;
}

/** Returns the regular shape that `points` resemble. Returns null for any other line, and below `minLengthPx` (> 0). */
export function recognizeShape(points: readonly Point[], minLengthPx: number): TidyShape | null {
  const distancesPx = listDistancesPx(points);
  const lengthPx = distancesPx.at(-1) ?? 0;
  if (lengthPx < minLengthPx) return null;
  const samples = resamplePoints(points, distancesPx);
  const line = fitLine(samples);
  if (line) return { name: "line", points: line.map(quantizePoint) };
  const shape =
    getDistancePx(points[0]!, points.at(-1)!) <= MAX_OPENING_RATIO * lengthPx ? fitClosedShape(samples) : null;
  return shape && { ...shape, points: shape.points.map(quantizePoint) };
}
