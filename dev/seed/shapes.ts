// Path data for common shapes, on the pen's grid.
import { rotatePoint } from "./pen";

/** Each is centred on the origin, with a radius of about 1. */
const UNIT_PATHS = {
  circle: "M0 -1C0.55 -1 1 -0.55 1 0C1 0.55 0.55 1 0 1C-0.55 1 -1 0.55 -1 0C-1 -0.55 -0.55 -1 0 -1",
  heart:
    "M0 -0.42C-0.25 -1.1 -1.05 -0.95 -1 -0.25C-0.96 0.25 -0.35 0.6 0 0.95C0.4 0.58 0.98 0.2 1 -0.3C1.02 -1 0.22 -1.1 0 -0.42",
  star: "M0 -1L0.26 -0.36L0.95 -0.31L0.42 0.14L0.59 0.81L0 0.44L-0.59 0.81L-0.42 0.14L-0.95 -0.31L-0.26 -0.36Z",
  sparkle: "M0 -1Q0.12 -0.12 0.8 0Q0.12 0.12 0 1Q-0.12 0.12 -0.8 0Q-0.12 -0.12 0 -1",
  leaf: "M0 -1Q0.95 0 0 1Q-0.95 0 0 -1",
  drop: "M0 -1C0.3 -0.3 1.2 1 0 1C-1.2 1 -0.3 -0.3 0 -1",
  shadow: "M-1 0C-1 -0.2 1 -0.2 1 0C1 0.2 -1 0.2 -1 0",
  cloud:
    "M-0.7 0.4C-1.15 0.4 -1.1 -0.2 -0.62 -0.14C-0.6 -0.7 0.15 -0.75 0.25 -0.3C0.5 -0.48 0.78 -0.3 0.72 -0.05C1.1 -0.05 1.1 0.4 0.7 0.4Z",
};

export type ShapeName = keyof typeof UNIT_PATHS;
/** `angle` is clockwise, in radians. */
export type Placement = [x: number, y: number, radius: number, angle?: number];

export function formatShapePath(name: ShapeName, [x, y, radius, angle = 0]: Placement): string {
  return UNIT_PATHS[name].replace(/(-?[\d.]+) (-?[\d.]+)/g, (_match, unitX: string, unitY: string) => {
    const [offsetX, offsetY] = rotatePoint([Number(unitX) * radius, Number(unitY) * radius], angle);
    return `${(x + offsetX).toFixed(2)} ${(y + offsetY).toFixed(2)}`;
  });
}

/** Returns `rayCount` evenly spaced lines that point away from `x`, `y`. */
export function formatRays(x: number, y: number, innerRadius: number, outerRadius: number, rayCount: number): string {
  const formatEnd = (radius: number, index: number): string => {
    const [offsetX, offsetY] = rotatePoint([0, -radius], (2 * Math.PI * index) / rayCount);
    return `${(x + offsetX).toFixed(2)} ${(y + offsetY).toFixed(2)}`;
  };
  const rays = Array.from(
    { length: rayCount },
    (_, index) => `M${formatEnd(innerRadius, index)}L${formatEnd(outerRadius, index)}`,
  );
  return rays.join("");
}
