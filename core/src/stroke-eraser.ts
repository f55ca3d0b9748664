import { RENDER_HEIGHT_PX, RENDER_WIDTH_PX } from "./limits";
import type { Point, Stroke } from "./note-content";
import { clamp } from "./scalars";
import { type Bounds, getBounds, intersectsBounds, overlapsBounds } from "./stroke-bounds";
import {
  extractSection,
  getDistancePx,
  isFill,
  listRings,
  memoizeByStroke,
  toRenderPoint,
  type RenderPoint,
} from "./stroke-points";
import { clipFill, createCapsuleRing, isInsideFill } from "./stroke-rings";

/** Exceeds the quantisation error, so that a cut end is never hit again by the same sweep. */
const CUT_MARGIN_PX = 0.25;
/** A shorter remnant would show as a stray dot. */
const MIN_FRAGMENT_EXTENT_PX = 2;

/** The area that a round eraser covers on its way from `start` to `end`. */
export type EraserSweep = { start: Point; end: Point; radiusPx: number; isProtected?: (stroke: Stroke) => boolean };

type Segment = { start: RenderPoint; end: RenderPoint };
/** A range of the parameter that runs from 0 to 1 along a segment. */
type Interval = [start: number, end: number];

const getStrokeBounds = memoizeByStroke((stroke) => getBounds(stroke.points));

function intersectIntervals(first: Interval | null, second: Interval | null): Interval | null {
  if (!first || !second) return null;
  const interval: Interval = [Math.max(first[0], second[0]), Math.min(first[1], second[1])];
  return interval[0] <= interval[1] ? interval : null;
}

function joinIntervals(first: Interval | null, second: Interval | null): Interval | null {
  return first && second ? [Math.min(first[0], second[0]), Math.max(first[1], second[1])] : (first ?? second);
}

/** Returns where a value that runs linearly from `startValue` to `endValue` is between `minimum` and `maximum`. */
function solveRange(startValue: number, endValue: number, minimum: number, maximum: number): Interval | null {
  const slope = endValue - startValue;
  if (slope === 0) return startValue >= minimum && startValue <= maximum ? [0, 1] : null;
  const first = (minimum - startValue) / slope;
  const second = (maximum - startValue) / slope;
  return slope > 0 ? [first, second] : [second, first];
}

function intersectCircle({ start, end }: Segment, center: RenderPoint, radius: number): Interval | null {
  const deltaX = end.x - start.x;
  const deltaY = end.y - start.y;
  const offsetX = center.x - start.x;
  const offsetY = center.y - start.y;
  const squaredLength = deltaX ** 2 + deltaY ** 2;
  const clearance = offsetX ** 2 + offsetY ** 2 - radius ** 2;
  if (squaredLength === 0) return clearance <= 0 ? [0, 1] : null;
  const nearest = (offsetX * deltaX + offsetY * deltaY) / squaredLength;
  const discriminant = nearest ** 2 - clearance / squaredLength;
  return discriminant < 0 ? null : [nearest - Math.sqrt(discriminant), nearest + Math.sqrt(discriminant)];
}

/** The rectangle extends `radius` to each side of `axis`. */
function intersectRectangle({ start, end }: Segment, axis: Segment, radius: number): Interval | null {
  const length = Math.hypot(axis.end.x - axis.start.x, axis.end.y - axis.start.y);
  if (length === 0) return null;
  const unitX = (axis.end.x - axis.start.x) / length;
  const unitY = (axis.end.y - axis.start.y) / length;
  const projectAlong = ({ x, y }: RenderPoint): number => (x - axis.start.x) * unitX + (y - axis.start.y) * unitY;
  const projectAcross = ({ x, y }: RenderPoint): number => (y - axis.start.y) * unitX - (x - axis.start.x) * unitY;
  return intersectIntervals(
    solveRange(projectAlong(start), projectAlong(end), 0, length),
    solveRange(projectAcross(start), projectAcross(end), -radius, radius),
  );
}

/** A capsule is convex, so the intervals of its two circles and its rectangle join into one. */
function intersectCapsule(segment: Segment, axis: Segment, radius: number): Interval | null {
  const circles = joinIntervals(
    intersectCircle(segment, axis.start, radius),
    intersectCircle(segment, axis.end, radius),
  );
  return intersectIntervals(joinIntervals(circles, intersectRectangle(segment, axis, radius)), [0, 1]);
}

function getAxisDistance(point: Point, { start, end }: Segment): number {
  const deltaX = end.x - start.x;
  const deltaY = end.y - start.y;
  const offsetX = point[0] * RENDER_WIDTH_PX - start.x;
  const offsetY = point[1] * RENDER_HEIGHT_PX - start.y;
  const fraction = clamp((offsetX * deltaX + offsetY * deltaY) / (deltaX * deltaX + deltaY * deltaY) || 0, 0, 1);
  return Math.sqrt((offsetX - fraction * deltaX) ** 2 + (offsetY - fraction * deltaY) ** 2);
}

/** Returns the covered interval by segment index. A single point counts as one segment of zero length. */
function findCuts(points: Point[], axis: Segment, sweepBounds: Bounds, radius: number): Map<number, Interval> | null {
  const segmentCount = Math.max(1, points.length - 1);
  let cuts: Map<number, Interval> | null = null;
  let isTouched = false;
  for (let index = 0; index < segmentCount; index++) {
    const start = points[index]!;
    const end = points[index + 1] ?? start;
    if (!overlapsBounds(start, end, sweepBounds)) continue;
    // The distance of its farther end decides most segments, without an intersection.
    const distance = Math.max(getAxisDistance(start, axis), getAxisDistance(end, axis));
    if (distance <= radius) {
      (cuts ??= new Map()).set(index, [0, 1]);
      isTouched = true;
      continue;
    }
    if (distance - getDistancePx(start, end) > radius + CUT_MARGIN_PX) continue;
    const segment = { start: toRenderPoint(start), end: toRenderPoint(end) };
    const interval = intersectCapsule(segment, axis, radius + CUT_MARGIN_PX);
    if (!interval) continue;
    (cuts ??= new Map()).set(index, interval);
    isTouched ||= intersectCapsule(segment, axis, radius) !== null;
  }
  return isTouched ? cuts : null;
}

function splitLine(line: Stroke, cuts: Map<number, Interval>): Stroke[] {
  const fragments: Stroke[] = [];
  let start = 0;
  const addFragment = (end: number): void => {
    if (end > start) fragments.push(extractSection(line, start, end));
  };
  cuts.forEach((cut, index) => {
    addFragment(index + cut[0]);
    start = index + cut[1];
  });
  addFragment(line.points.length - 1);
  return fragments.filter(({ points }) =>
    points.some((point) => getDistancePx(points[0]!, point) >= MIN_FRAGMENT_EXTENT_PX),
  );
}

/** Returns what remains of `stroke`, or null when `sweep` does not touch it. */
function cutStroke(stroke: Stroke, sweep: EraserSweep, sweepBounds: Bounds): Stroke[] | null {
  if (!stroke.extraRings && !intersectsBounds(getStrokeBounds(stroke), sweepBounds)) return null;
  const { start, end, radiusPx } = sweep;
  const axis = { start: toRenderPoint(start), end: toRenderPoint(end) };
  if (!isFill(stroke)) {
    const cuts = findCuts(stroke.points, axis, sweepBounds, radiusPx + stroke.width / 2);
    return cuts && splitLine(stroke, cuts);
  }
  const touchesRing = (ring: Point[]): boolean => findCuts([...ring, ring[0]!], axis, sweepBounds, radiusPx) !== null;
  if (!isInsideFill(stroke, end) && !listRings(stroke).some(touchesRing)) return null;
  const remainder = clipFill(stroke, createCapsuleRing(start, end, radiusPx + CUT_MARGIN_PX), "outside");
  return remainder ? [remainder] : [];
}

/** Cuts all ink that `sweep` touches. Untouched strokes keep their identity, and so does `strokes` without a hit. */
export function eraseStrokes(strokes: Stroke[], sweep: EraserSweep): Stroke[] {
  const sweepBoundsByWidth: Bounds[] = [];
  const remainingStrokes: Stroke[] = [];
  let hasHit = false;
  for (const stroke of strokes) {
    const marginPx = sweep.radiusPx + stroke.width / 2 + CUT_MARGIN_PX;
    const sweepBounds = (sweepBoundsByWidth[stroke.width] ??= getBounds([sweep.start, sweep.end], marginPx));
    const fragments = sweep.isProtected?.(stroke) ? null : cutStroke(stroke, sweep, sweepBounds);
    if (fragments) remainingStrokes.push(...fragments);
    else remainingStrokes.push(stroke);
    hasHit ||= fragments !== null;
  }
  return hasHit ? remainingStrokes : strokes;
}
