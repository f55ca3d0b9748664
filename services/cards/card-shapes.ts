// Every coordinate and length is in render pixels.
import { RENDER_HEIGHT_PX, RENDER_WIDTH_PX } from "@lovesprig/core";

export type Vertex = readonly [x: number, y: number];

/** `size` scales a unit shape, and `angle` rotates it clockwise in degrees. */
export type ShapePlacement = readonly [x: number, y: number, size: number, angle?: number];

const FULL_TURN = 2 * Math.PI;

/** Calls `getVertex` with `segmentCount + 1` fractions from 0 to 1. */
export function sampleCurve(segmentCount: number, getVertex: (fraction: number) => Vertex): Vertex[] {
  return Array.from({ length: segmentCount + 1 }, (_, index) => getVertex(index / segmentCount));
}

function sampleLoop(segmentCount: number, getVertex: (radians: number) => Vertex): Vertex[] {
  return sampleCurve(segmentCount, (fraction) => getVertex(fraction * FULL_TURN));
}

/** Each has a radius of about 1 and is centred on the origin. */
const TRACE_UNIT_SHAPE = {
  dot: () => sampleLoop(16, (radians) => [Math.cos(radians), Math.sin(radians)]),
  disc: () => sampleLoop(72, (radians) => [Math.cos(radians), Math.sin(radians)]),
  puddle: () => sampleLoop(72, (radians) => [Math.cos(radians), 0.15 * Math.sin(radians)]),
  sparkle: () => sampleLoop(24, (radians) => [Math.cos(radians) ** 3, Math.sin(radians) ** 3]),
  leaf: () => sampleLoop(20, (radians) => [0.45 * Math.sin(radians) * Math.abs(Math.sin(radians)), Math.cos(radians)]),
  drop: () => sampleLoop(24, (radians) => [0.8 * Math.sin(radians) * Math.sin(radians / 2), -Math.cos(radians)]),
  heart: () =>
    sampleLoop(40, (radians) => [
      Math.sin(radians) ** 3,
      (5 * Math.cos(2 * radians) + 2 * Math.cos(3 * radians) + Math.cos(4 * radians) - 13 * Math.cos(radians)) / 16,
    ]),
  rosette: () =>
    sampleLoop(200, (radians) => {
      const radius = 0.93 + 0.07 * Math.abs(Math.sin(10 * radians));
      return [radius * Math.cos(radians), radius * Math.sin(radians)];
    }),
  pennant: () => [
    [-0.8, 0],
    [0.8, 0],
    [0, 1.7],
  ],
} satisfies Record<string, () => Vertex[]>;

export type ShapeName = keyof typeof TRACE_UNIT_SHAPE;

export function traceShape(name: ShapeName, [x, y, size, angle = 0]: ShapePlacement): Vertex[] {
  const cosine = size * Math.cos((angle / 360) * FULL_TURN);
  const sine = size * Math.sin((angle / 360) * FULL_TURN);
  return TRACE_UNIT_SHAPE[name]().map(([unitX, unitY]) => [
    x + unitX * cosine - unitY * sine,
    y + unitX * sine + unitY * cosine,
  ]);
}

/** The area between the bottom of the note and the curve `getY`. */
function traceGround(getY: (x: number) => number): Vertex[] {
  const top = sampleCurve(96, (fraction) => [fraction * RENDER_WIDTH_PX, getY(fraction * RENDER_WIDTH_PX)]);
  return [...top, [RENDER_WIDTH_PX, RENDER_HEIGHT_PX], [0, RENDER_HEIGHT_PX]];
}

type Wave = { y: number; amplitude: number; wavelength: number; crestX: number };

export function traceWaves({ y, amplitude, wavelength, crestX }: Wave): Vertex[] {
  return traceGround((x) => y - amplitude * Math.cos(((x - crestX) / wavelength) * FULL_TURN));
}

export function traceScallops({ y, amplitude, wavelength, crestX }: Wave): Vertex[] {
  return traceGround((x) => y - amplitude * Math.abs(Math.cos(((x - crestX) / wavelength) * Math.PI)) ** 0.8);
}

/** A closed rectangle at `inset` from the note's edges, with a concave quarter circle at each corner. */
export function traceFrame(inset: number, cornerRadius: number): Vertex[] {
  const [right, bottom] = [RENDER_WIDTH_PX - inset, RENDER_HEIGHT_PX - inset];
  const corners: Vertex[] = [
    [inset, inset],
    [right, inset],
    [right, bottom],
    [inset, bottom],
  ];
  return corners.flatMap(([x, y], index) =>
    sampleCurve(10, (fraction) => {
      const radians = ((index + 1 - fraction) / 4) * FULL_TURN;
      return [x + cornerRadius * Math.cos(radians), y + cornerRadius * Math.sin(radians)];
    }),
  );
}
