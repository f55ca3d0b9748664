import type { Point } from "@lovesprig/core";

const SEGMENT_COUNT = 32;

/** A closed heart around the centre of the note, clockwise from the notch at its top. */
export const HEART_STROKE = Array.from({ length: SEGMENT_COUNT + 1 }, (_, index): Point => {
  const angle = (2 * Math.PI * index) / SEGMENT_COUNT;
  const height = 13 * Math.cos(angle) - 5 * Math.cos(2 * angle) - 2 * Math.cos(3 * angle) - Math.cos(4 * angle);
  return [0.5 + 0.4 * Math.sin(angle) ** 3, 0.46 - 0.02 * height];
});
