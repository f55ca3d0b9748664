import { RENDER_HEIGHT_PX, RENDER_WIDTH_PX } from "./limits";
import type { Point } from "./note-content";

/** In normalised coordinates, so that only the points inside need converting to render pixels. */
export type Bounds = { left: number; top: number; right: number; bottom: number };

export function getBounds(points: readonly Point[], marginPx = 0): Bounds {
  let left = Infinity;
  let top = Infinity;
  let right = -Infinity;
  let bottom = -Infinity;
  for (let index = 0; index < points.length; index++) {
    const point = points[index]!;
    if (point[0] < left) left = point[0];
    if (point[0] > right) right = point[0];
    if (point[1] < top) top = point[1];
    if (point[1] > bottom) bottom = point[1];
  }
  const marginX = marginPx / RENDER_WIDTH_PX;
  const marginY = marginPx / RENDER_HEIGHT_PX;
  return { left: left - marginX, top: top - marginY, right: right + marginX, bottom: bottom + marginY };
}

export function intersectsBounds(first: Bounds, second: Bounds): boolean {
  return (
    first.left <= second.right && second.left <= first.right && first.top <= second.bottom && second.top <= first.bottom
  );
}

/** Tests the box that has `first` and `second` as opposite corners. */
export function overlapsBounds(first: Point, second: Point, bounds: Bounds): boolean {
  return (
    (first[0] >= bounds.left || second[0] >= bounds.left) &&
    (first[0] <= bounds.right || second[0] <= bounds.right) &&
    (first[1] >= bounds.top || second[1] >= bounds.top) &&
    (first[1] <= bounds.bottom || second[1] <= bounds.bottom)
  );
}
