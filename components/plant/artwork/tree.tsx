import type { PlantState } from "@lovesprig/core";
import type { ReactNode } from "react";
import { Circle, G, Path } from "react-native-svg";

import { Flower, HeartFruit } from "./flower";
import { DROOP_BY_STATE, HEART_PATH, LINE_PROPS } from "./geometry";
import { Leaf } from "./leaf";
import { ARTWORK_COLORS, PALETTE_BY_STATE } from "./palette";

/** A scalloped disc with a radius of about 22. */
const CLUSTER_PATH =
  "M0-20A9 9 0 0 1 14-14A9 9 0 0 1 20 0A9 9 0 0 1 14 14A9 9 0 0 1 0 20A9 9 0 0 1-14 14A9 9 0 0 1-20 0A9 9 0 0 1-14-14A9 9 0 0 1 0-20Z";
const TRUNK_PATH = "M-15 2C-6-4-5-14-7-26C-8-38-5-52-4-74H4C5-54 5-42 7-28C9-14 7-4 16 2Q0 6-15 2Z";
const TRUNK_SHADE_PATH = "M1-74H4C5-54 5-42 7-28C9-14 7-4 16 2Q10 4 4 4C2-6 5-14 3-28C1-42 2-54 1-74Z";
const BRANCHES_PATH =
  "M-2-34Q-12-44-22-64Q-36-92-58-80M2-38Q14-48 22-64Q36-92 58-80M-1-70Q-10-108-36-116M1-70Q10-108 36-116";

/** From back to front; together they form a heart. */
const CLUSTERS = [
  { x: 0, y: -54, scale: 0.72, tone: 0 },
  { x: -22, y: -70, scale: 1, tone: 0 },
  { x: 22, y: -70, scale: 1, tone: 0 },
  { x: 0, y: -98, scale: 1.25, tone: 0 },
  { x: -44, y: -89, scale: 1.05, tone: 0 },
  { x: 44, y: -89, scale: 1.05, tone: 0 },
  { x: -60, y: -114, scale: 1.1, tone: 1 },
  { x: 60, y: -114, scale: 1.1, tone: 0 },
  { x: 37, y: -128, scale: 1.3, tone: 1 },
  { x: -37, y: -128, scale: 1.3, tone: 2 },
  { x: -20, y: -94, scale: 1.05, tone: 1 },
  { x: 23, y: -97, scale: 0.95, tone: 2 },
] as const;

const LEAVES = [
  { x: -70, y: -124, angle: -52, length: 22, tone: 2 },
  { x: 70, y: -124, angle: 52, length: 22, tone: 1 },
  { x: -52, y: -84, angle: -104, length: 23, tone: 2 },
  { x: 54, y: -86, angle: 100, length: 23, tone: 1 },
  { x: -28, y: -120, angle: 30, length: 19, tone: 1 },
  { x: 44, y: -108, angle: 52, length: 19, tone: 2 },
  { x: -14, y: -64, angle: -104, length: 20, tone: 2 },
  { x: 22, y: -64, angle: 108, length: 20, tone: 1 },
  { x: -42, y: -100, angle: -48, length: 17, tone: 0 },
  { x: 22, y: -98, angle: -26, length: 17, tone: 1 },
] as const;

const FRUITS = [
  { x: -66, y: -106, angle: 12, scale: 0.76 },
  { x: 34, y: -134, angle: -10, scale: 0.9 },
  { x: 6, y: -66, angle: -8, scale: 0.75 },
  { x: -44, y: -132, angle: 10, scale: 0.85 },
  { x: -16, y: -96, angle: 8, scale: 0.9 },
  { x: 68, y: -104, angle: -14, scale: 0.72 },
  { x: 36, y: -86, angle: -6, scale: 0.72 },
];

const BLOSSOMS = [
  { x: -26, y: -145, angle: 10 },
  { x: 54, y: -136, angle: 40 },
  { x: -36, y: -80, angle: 25 },
];

const FRUIT_COUNT_BY_STATE: Record<PlantState, number> = { healthy: FRUITS.length, thirsty: 5, wilted: 2 };
const CLUSTER_SCALE_BY_STATE: Record<PlantState, number> = { healthy: 1, thirsty: 0.94, wilted: 0.74 };

/** Lowers a point of the canopy, the more so the farther it is from the trunk. */
function getDroopedY({ x, y }: { x: number; y: number }, droop: number): number {
  return y + droop * (x / 10) ** 2;
}

type BirdProps = { transform: string; color: string; wingColor: string };

function Bird({ transform, color, wingColor }: BirdProps): ReactNode {
  return (
    <G transform={transform}>
      <Path d="M6-13L11-11L6-9Z" fill={ARTWORK_COLORS.goldShade} />
      <Path d="M-13-10L-6-9C-6-20 8-20 8-9C8-3 4 0-1 0C-7 0-11-4-13-10Z" fill={color} />
      <Path d="M-7-7Q-1-10 2-7Q0-1-7-7Z" fill={wingColor} />
      <Circle cx={3.6} cy={-12.4} r={1.1} fill={ARTWORK_COLORS.ink} />
    </G>
  );
}

type TreeProps = { state: PlantState };

export function Tree({ state }: TreeProps): ReactNode {
  const { bark, barkShade, seed, gold, goldShade, lilac, lilacShade } = ARTWORK_COLORS;
  const { tones } = PALETTE_BY_STATE[state];
  const droop = DROOP_BY_STATE[state];
  return (
    <G transform={`skewX(${-5 * droop}) scale(${1 - 0.06 * droop} ${1 - 0.12 * droop})`}>
      <Path d={BRANCHES_PATH} {...LINE_PROPS} stroke={barkShade} strokeWidth={4.5} />
      <Path d={TRUNK_PATH} fill={bark} />
      <Path d={TRUNK_SHADE_PATH} fill={barkShade} />
      <Path d={HEART_PATH} fill={seed} transform="translate(-0.6 -22) scale(0.38)" />
      {CLUSTERS.map(({ x, y, scale, tone }, index) => (
        <G
          key={index}
          transform={`translate(${x} ${getDroopedY({ x, y }, droop)}) scale(${scale * CLUSTER_SCALE_BY_STATE[state]})`}
        >
          <Path d={CLUSTER_PATH} fill={tones[tone]} transform={`rotate(${index * 17})`} />
          <Path
            d={CLUSTER_PATH}
            fill={tones[tone + 1]}
            transform={`translate(-1.5 -3) rotate(${index * 17}) scale(0.84)`}
          />
        </G>
      ))}
      {LEAVES.map((leaf, index) => (
        <Leaf
          key={index}
          {...leaf}
          y={getDroopedY(leaf, droop)}
          length={leaf.length * (1 + 0.4 * droop)}
          state={state}
        />
      ))}
      {FRUITS.slice(0, FRUIT_COUNT_BY_STATE[state]).map((fruit, index) => (
        <HeartFruit key={index} {...fruit} y={getDroopedY(fruit, droop)} state={state} />
      ))}
      {state === "healthy" && (
        <>
          {BLOSSOMS.map((blossom, index) => (
            <Flower key={index} {...blossom} kind="blossom" scale={0.34} state={state} />
          ))}
          <Bird transform="translate(-24 0) scale(1.15)" color={gold} wingColor={goldShade} />
          <Bird transform="translate(25 0) scale(-1.15 1.15)" color={lilac} wingColor={lilacShade} />
        </>
      )}
    </G>
  );
}
