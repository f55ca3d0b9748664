import { type Point, quantizePoint, RENDER_HEIGHT_PX, RENDER_WIDTH_PX } from "@lovesprig/core";
import fc from "fast-check";

const coordinateArbitrary = fc.integer({ min: 0, max: 10_000 }).map((step) => step / 10_000);
export const pointArbitrary = fc.tuple(coordinateArbitrary, coordinateArbitrary);

export function toPoint(xPx: number, yPx: number): Point {
  return quantizePoint([xPx / RENDER_WIDTH_PX, yPx / RENDER_HEIGHT_PX]);
}

/** Returns points around the centre of the note. Angles are in radians, clockwise from the right. */
export function createArc(
  getRadiusPx: (angle: number) => number,
  startAngle = 0,
  sweepAngle = 2 * Math.PI,
  segmentCount = 120,
): Point[] {
  return Array.from({ length: segmentCount + 1 }, (_, index) => {
    const angle = startAngle + (sweepAngle * index) / segmentCount;
    const radiusPx = getRadiusPx(angle);
    return toPoint(RENDER_WIDTH_PX / 2 + radiusPx * Math.cos(angle), RENDER_HEIGHT_PX / 2 + radiusPx * Math.sin(angle));
  });
}
