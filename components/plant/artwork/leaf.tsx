import type { PlantState } from "@lovesprig/core";
import type { ReactNode } from "react";
import { G, Path } from "react-native-svg";

import { DROOP_BY_STATE, LINE_PROPS } from "./geometry";
import { PALETTE_BY_STATE } from "./palette";

const PATH_LENGTH = 100;
const WILTED_ANGLE = 128;

/** Each leaf points along the x axis, with its lit half on top. */
const PATHS_BY_STATE: Record<PlantState, { blade: string; litHalf: string; veins: string }> = {
  healthy: {
    blade: "M0 0C8-36 62-46 100-2C72 34 16 38 0 0Z",
    litHalf: "M0 0C8-36 62-46 100-2Q50-8 0 0Z",
    veins: "M4 0Q44-6 78-4M26-3Q32-14 42-20M48-5Q55-13 63-17M30-3Q37 8 47 13M53-4Q59 3 67 7",
  },
  thirsty: {
    blade: "M0 0C14-36 76-36 96 20C66 26 18 32 0 0Z",
    litHalf: "M0 0C14-36 76-36 96 20Q56-12 0 0Z",
    veins: "M4-1Q46-7 76 7M28-3Q36-12 46-15M32-3Q38 8 47 13",
  },
  wilted: {
    blade: "M0 0C20-32 84-22 84 42C74 28 66 32 58 24C48 28 40 20 32 21C18 20 6 12 0 0Z",
    litHalf: "M0 0C20-32 84-22 84 42Q60-8 0 0Z",
    veins: "M4-1Q48-4 70 20",
  },
};

/** `angle` is the healthy direction in degrees, clockwise from straight up. A higher `tone` is lighter. */
export type LeafShape = { angle: number; length: number; tone: 0 | 1 | 2 };

type LeafProps = LeafShape & { x: number; y: number; state: PlantState };

export function Leaf({ x, y, angle, length, tone, state }: LeafProps): ReactNode {
  const { tones } = PALETTE_BY_STATE[state];
  const { blade, litHalf, veins } = PATHS_BY_STATE[state];
  const droop = DROOP_BY_STATE[state];
  const loweredAngle = Math.abs(angle) + (WILTED_ANGLE - Math.abs(angle)) * droop * 0.85;
  const scale = (length / PATH_LENGTH) * (1 - 0.1 * droop);
  return (
    <G transform={`translate(${x} ${y}) scale(${angle < 0 ? -scale : scale} ${scale}) rotate(${loweredAngle - 90})`}>
      <Path d={blade} fill={tones[tone]} />
      <Path d={litHalf} fill={tones[tone + 1]} />
      <Path d={veins} {...LINE_PROPS} stroke={tones[tone + 2]} strokeWidth={2.8} />
    </G>
  );
}
