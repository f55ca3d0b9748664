import { NOTE_ASPECT_RATIO, type Point } from "@lovesprig/core";

/** In note widths on both axes. Unlike a normalised `Point`, it preserves distances and angles. */
export type Vector = { x: number; y: number };

const RADIANS_PER_DEGREE = Math.PI / 180;

export function toVector([x, y]: Point): Vector {
  return { x, y: y / NOTE_ASPECT_RATIO };
}

export function toPoint({ x, y }: Vector): Point {
  return [x, y * NOTE_ASPECT_RATIO];
}

export function addVectors(first: Vector, second: Vector): Vector {
  return { x: first.x + second.x, y: first.y + second.y };
}

export function subtractVectors(first: Vector, second: Vector): Vector {
  return { x: first.x - second.x, y: first.y - second.y };
}

export function scaleVector({ x, y }: Vector, factor: number): Vector {
  return { x: x * factor, y: y * factor };
}

/** Positive `degrees` turn clockwise on the screen. */
export function rotateVector({ x, y }: Vector, degrees: number): Vector {
  const [sine, cosine] = [Math.sin(degrees * RADIANS_PER_DEGREE), Math.cos(degrees * RADIANS_PER_DEGREE)];
  return { x: x * cosine - y * sine, y: x * sine + y * cosine };
}

export function getLength({ x, y }: Vector): number {
  return Math.hypot(x, y);
}

/** Returns the clockwise angle from `start` to `end`. */
export function getAngleDegrees(start: Vector, end: Vector): number {
  return (Math.atan2(end.y, end.x) - Math.atan2(start.y, start.x)) / RADIANS_PER_DEGREE;
}
