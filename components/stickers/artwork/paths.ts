// Paths use only absolute M, L, Q, C and Z commands, so that every two numbers are a point.

/** Applied in this order: mirror, scale, rotate clockwise by `angle` degrees, translate. */
export type Placement = { x?: number; y?: number; scale?: number; angle?: number; isMirrored?: boolean };

const POINT_PATTERN = /(-?[\d.]+)(?: |(?=-))(-?[\d.]+)/g;
/** The length of a control handle that makes a cubic curve a quarter of the unit circle. */
const HANDLE_RATIO = 0.5523;

// Each is about 20 units wide and centred on the origin.
export const HEART_PATH =
  "M-1 8.4C-5 5.8-10 2-10-3.2C-10-9.4-2.6-10.8 0-5.6C2.6-10.8 10-9.4 10-3.2C10 2 5 5.8 1 8.4Q0 9-1 8.4Z";
export const DROP_PATH = "M0-10C3-5 7-1 7 3C7 12.3-7 12.3-7 3C-7-1-3-5 0-10Z";
export const SPARKLE_PATH = "M0-10Q2-2 10 0Q2 2 0 10Q-2 2-10 0Q-2-2 0-10Z";

export function transformPath(path: string, { x = 0, y = 0, scale = 1, angle = 0, isMirrored }: Placement): string {
  const cosine = Math.cos((angle * Math.PI) / 180) * scale;
  const sine = Math.sin((angle * Math.PI) / 180) * scale;
  return path.replace(POINT_PATTERN, (_, xText: string, yText: string) => {
    const [pointX, pointY] = [Number(xText) * (isMirrored ? -1 : 1), Number(yText)];
    return ` ${(x + pointX * cosine - pointY * sine).toFixed(2)} ${(y + pointX * sine + pointY * cosine).toFixed(2)}`;
  });
}

/** Returns `path` together with its reflection in the y axis. */
export function mirrorPath(path: string): string {
  return path + transformPath(path, { isMirrored: true });
}

/** Returns `count` copies of `path`, evenly rotated around the origin. */
export function radiatePath(path: string, count: number): string {
  return Array.from({ length: count }, (_, index) => transformPath(path, { angle: (360 * index) / count })).join("");
}

export function repeatPath(
  path: string,
  ...placements: [x: number, y: number, scale?: number, angle?: number][]
): string {
  return placements.map(([x, y, scale, angle]) => transformPath(path, { x, y, scale, angle })).join("");
}

export function traceEllipse(x: number, y: number, radiusX: number, radiusY: number = radiusX): string {
  const [handleX, handleY] = [radiusX * HANDLE_RATIO, radiusY * HANDLE_RATIO];
  const half = `C${handleX} ${-radiusY} ${radiusX} ${-handleY} ${radiusX} 0C${radiusX} ${handleY} ${handleX} ${radiusY} 0 ${radiusY}`;
  return `${transformPath(`M0 ${-radiusY}${half}`, { x, y })}${transformPath(half, { x, y, angle: 180 })}Z`;
}

/** A rounded rectangle that is centred on the y axis. */
export function traceBox(width: number, top: number, bottom: number, radius: number): string {
  const [outerX, innerX] = [width / 2, width / 2 - radius];
  return (
    `M${innerX} ${top}Q${outerX} ${top} ${outerX} ${top + radius}L${outerX} ${bottom - radius}` +
    `Q${outerX} ${bottom} ${innerX} ${bottom}L${-innerX} ${bottom}Q${-outerX} ${bottom} ${-outerX} ${bottom - radius}` +
    `L${-outerX} ${top + radius}Q${-outerX} ${top} ${-innerX} ${top}Z`
  );
}

/** The unit circle, so that its scale in `repeatPath` is a radius. */
export const DOT_PATH = "M0-1C0.55-1 1-0.55 1 0C1 0.55 0.55 1 0 1C-0.55 1-1 0.55-1 0C-1-0.55-0.55-1 0-1Z";
