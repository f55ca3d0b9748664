// Polygon operations on fills. Clipper's integers are the steps of a stored coordinate, so uncut edges do not move.
import { area, difference, FillRule, intersect, type Path64, ramerDouglasPeucker, rectClip } from "clipper2-ts";

import { MIN_STROKE_WIDTH_PX, RENDER_HEIGHT_PX, RENDER_WIDTH_PX } from "./limits";
import type { Point, Stroke } from "./note-content";
import { getBounds, intersectsBounds } from "./stroke-bounds";
import { COORDINATE_STEP_COUNT, listRings, quantizePoint } from "./stroke-points";

const NOTE_RECTANGLE = { left: 0, top: 0, right: COORDINATE_STEP_COUNT, bottom: COORDINATE_STEP_COUNT };
/** About 0.7 render pixels. */
const SIMPLIFICATION_TOLERANCE_STEPS = 8;
/** 6 square render pixels. A smaller ring would show as a speck. */
const MIN_RING_AREA = (6 * COORDINATE_STEP_COUNT ** 2) / (RENDER_WIDTH_PX * RENDER_HEIGHT_PX);
const SEMICIRCLE_SEGMENT_COUNT = 16;

function toPath(ring: readonly Point[]): Path64 {
  return ring.map((point) => ({
    x: Math.round(point[0] * COORDINATE_STEP_COUNT),
    y: Math.round(point[1] * COORDINATE_STEP_COUNT),
  }));
}

/** Drops specks, and puts the largest ring first. */
function toRings(paths: Path64[]): Point[][] {
  return paths
    .map((path) => ({ path, ringArea: Math.abs(area(path)) }))
    .filter(({ ringArea }) => ringArea >= MIN_RING_AREA)
    .sort((left, right) => right.ringArea - left.ringArea)
    .map(({ path }) => path.map(({ x, y }) => quantizePoint([x / COORDINATE_STEP_COUNT, y / COORDINATE_STEP_COUNT])));
}

function replaceRings(
  { extraRings: _extraRings, ...fields }: Omit<Stroke, "points">,
  [points, ...extraRings]: Point[][],
): Stroke | null {
  return points ? { ...fields, points, ...(extraRings.length > 0 && { extraRings }) } : null;
}

/** Simplifies `rings` and clips them to the note. Returns null when no area remains. */
export function createFillFromRings(rings: readonly Point[][], color: string): Stroke | null {
  const paths = rings.map((ring) => ramerDouglasPeucker(toPath(ring), SIMPLIFICATION_TOLERANCE_STEPS));
  return replaceRings({ color, width: MIN_STROKE_WIDTH_PX, tool: "fill" }, toRings(rectClip(NOTE_RECTANGLE, paths)));
}

/** Returns a polygon that encloses every position within `radiusPx` of the segment from `start` to `end`. */
export function createCapsuleRing(start: Point, end: Point, radiusPx: number): Point[] {
  const direction = Math.atan2((end[1] - start[1]) * RENDER_HEIGHT_PX, (end[0] - start[0]) * RENDER_WIDTH_PX);
  const angleStep = Math.PI / SEMICIRCLE_SEGMENT_COUNT;
  const cornerRadiusPx = radiusPx / Math.cos(angleStep / 2);
  return Array.from({ length: 2 * SEMICIRCLE_SEGMENT_COUNT }, (_, index) => {
    const [x, y] = index < SEMICIRCLE_SEGMENT_COUNT ? end : start;
    const angle = direction - Math.PI / 2 + (index + 0.5) * angleStep;
    return [
      x + (Math.cos(angle) * cornerRadiusPx) / RENDER_WIDTH_PX,
      y + (Math.sin(angle) * cornerRadiusPx) / RENDER_HEIGHT_PX,
    ];
  });
}

/** Returns the part of `fill` on one `side` of `clipRing`, or null when there is none. */
export function clipFill(fill: Stroke, clipRing: readonly Point[], side: "inside" | "outside"): Stroke | null {
  const clipBounds = getBounds(clipRing);
  const nearPaths: Path64[] = [];
  const distantRings: Point[][] = [];
  // Under the even-odd rule, a ring has no effect outside its own bounds.
  for (const ring of listRings(fill)) {
    if (intersectsBounds(getBounds(ring), clipBounds)) nearPaths.push(toPath(ring));
    else if (side === "outside") distantRings.push(ring);
  }
  const clipPaths = side === "inside" ? intersect : difference;
  return replaceRings(fill, [...toRings(clipPaths(nearPaths, [toPath(clipRing)], FillRule.EvenOdd)), ...distantRings]);
}

export function isInsideFill(fill: Stroke, [x, y]: Point): boolean {
  let isInside = false;
  for (const ring of listRings(fill)) {
    let start = ring.at(-1)!;
    for (const end of ring) {
      if (start[1] > y !== end[1] > y && x < start[0] + ((y - start[1]) * (end[0] - start[0])) / (end[1] - start[1]))
        isInside = !isInside;
      start = end;
    }
  }
  return isInside;
}
