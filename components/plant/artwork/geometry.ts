import type { PlantStage, PlantState } from "@lovesprig/core";

export const VIEW_SIZE = 200;

/** The pot and the foliage are drawn around the centre of the soil, which is this far above the ground. */
export const SOIL_HEIGHT = 60;
const GROUND_Y = 192;
const STEM_SEGMENT_COUNT = 24;

/** Early stages are drawn larger, so that every stage fills the view. */
const SCALE_BY_STAGE: Record<PlantStage, number> = { seed: 1.3, sprout: 1.22, young: 1.06, blooming: 1, tree: 0.87 };

/** 0 is upright and 1 is fully drooping. */
export const DROOP_BY_STATE: Record<PlantState, number> = { healthy: 0, thirsty: 0.5, wilted: 1 };

// Each shape is about 20 units wide and centred on the origin.
export const HEART_PATH = "M0 9C-4 6-10 2-10-3.5C-10-9.5-2.5-11 0-5C2.5-11 10-9.5 10-3.5C10 2 4 6 0 9Z";
export const DROP_PATH = "M0-10C3-5 7-1 7 3A7 7 0 0 1-7 3C-7-1-3-5 0-10Z";
export const SPARKLE_PATH = "M0-10Q1.5-1.5 10 0Q1.5 1.5 0 10Q-1.5 1.5-10 0Q-1.5-1.5 0-10Z";

export const CLOUD_PATH = "M-26 10A10 10 0 0 1-22-9A16 16 0 0 1 8-13A12 12 0 0 1 25-5A8 8 0 0 1 26 10Z";
export const MOON_PATH = "M3-17A17 17 0 1 0 16 7A14 14 0 0 1 3-17Z";

export const LINE_PROPS = { fill: "none", strokeLinecap: "round", strokeLinejoin: "round" } as const;

/** `angle` is in degrees, clockwise from straight up. */
export type StemPoint = { x: number; y: number; angle: number };

/** `bend` is the turn in degrees from base to tip; `droopBend` is added to it, mostly near the tip, at full droop. */
export type StemShape = { x: number; angle: number; length: number; bend: number; droopBend: number };

/** Returns the y coordinate of the soil's centre in the view. */
export function getSoilY(stage: PlantStage): number {
  return GROUND_Y - SOIL_HEIGHT * SCALE_BY_STAGE[stage];
}

/** Maps coordinates around the soil's centre to the view. */
export function getStageTransform(stage: PlantStage): string {
  return `translate(${VIEW_SIZE / 2} ${getSoilY(stage)}) scale(${SCALE_BY_STAGE[stage]})`;
}

/** Returns the path of the first `fraction` of a stem, and the point at which it ends. */
export function traceStem(stem: StemShape, droop: number, fraction: number = 1): { path: string; end: StemPoint } {
  const segmentLength = (stem.length * fraction) / STEM_SEGMENT_COUNT;
  let end: StemPoint = { x: stem.x, y: 0, angle: stem.angle };
  let path = `M${end.x} ${end.y}`;
  for (let index = 1; index <= STEM_SEGMENT_COUNT; index += 1) {
    const position = (index / STEM_SEGMENT_COUNT) * fraction;
    const angle = stem.angle + stem.bend * position + stem.droopBend * droop ** 1.6 * position ** 3;
    const radians = (angle * Math.PI) / 180;
    end = { x: end.x + Math.sin(radians) * segmentLength, y: end.y - Math.cos(radians) * segmentLength, angle };
    path += `L${end.x.toFixed(2)} ${end.y.toFixed(2)}`;
  }
  return { path, end };
}
