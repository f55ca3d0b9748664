import type { PlantState } from "@lovesprig/core";
import type { ReactNode } from "react";
import { Circle, G, Path } from "react-native-svg";

import { HEART_PATH, LINE_PROPS, type StemPoint } from "./geometry";
import { ARTWORK_COLORS, PALETTE_BY_STATE } from "./palette";

const PETAL_ANGLES = [0, 72, 144, 216, 288];

type BlossomProps = { state: PlantState };

function OpenBlossom({ state }: BlossomProps): ReactNode {
  const { petal, petalShade } = PALETTE_BY_STATE[state];
  const layers = [
    { fill: petalShade, transform: "translate(0 -11) scale(1.04 1.15)" },
    { fill: petal, transform: "translate(0 -8.6) scale(0.74 0.9)" },
    { fill: ARTWORK_COLORS.cream, transform: "translate(0 -5.4) scale(0.36 0.5)" },
  ];
  return (
    <>
      {layers.map(({ fill, transform }) =>
        PETAL_ANGLES.map((angle) => (
          <Path key={`${fill}${angle}`} d={HEART_PATH} fill={fill} transform={`rotate(${angle}) ${transform}`} />
        )),
      )}
      <Circle r={5} fill={ARTWORK_COLORS.goldShade} />
      <Circle cx={-0.6} cy={-0.8} r={4} fill={ARTWORK_COLORS.gold} />
      <Circle cx={-1.8} cy={-2} r={1.1} fill={ARTWORK_COLORS.cream} />
    </>
  );
}

function ClosedBlossom({ state }: BlossomProps): ReactNode {
  const { petal, petalShade, stem } = PALETTE_BY_STATE[state];
  return (
    <>
      <Path d="M0 0C-12-4-9-20 0-27C9-20 12-4 0 0Z" fill={petalShade} />
      <Path d="M0 1C-14 0-10-15-14-24C-4-22 2-12 0 1ZM0 1C14 0 10-15 14-24C4-22-2-12 0 1Z" fill={petal} />
      <Path d="M0 3Q-8 1-8-7L-3-4L0-9L3-4L8-7Q8 1 0 3Z" fill={stem} />
    </>
  );
}

export type FlowerShape = { kind: "blossom" | "bud"; scale: number };

type FlowerProps = StemPoint & FlowerShape & BlossomProps;

export function Flower({ x, y, angle, kind, scale, state }: FlowerProps): ReactNode {
  const Blossom = state === "wilted" ? ClosedBlossom : OpenBlossom;
  // A thirsty blossom nods, which foreshortens it.
  const heightScale = kind === "blossom" && state === "thirsty" ? 0.74 : 1;
  return (
    <G transform={`translate(${x} ${y}) rotate(${angle}) scale(${scale} ${scale * heightScale})`}>
      {kind === "bud" ? <HeartFruit x={0} y={-6} scale={1} state={state} /> : <Blossom state={state} />}
    </G>
  );
}

type HeartFruitProps = BlossomProps & { x: number; y: number; scale: number; angle?: number };

export function HeartFruit({ x, y, scale, angle = 0, state }: HeartFruitProps): ReactNode {
  const { fruit, petal } = PALETTE_BY_STATE[state];
  return (
    <G transform={`translate(${x} ${y}) rotate(${angle}) scale(${scale})`}>
      <Path d={HEART_PATH} fill={fruit} />
      <Path d="M-7-3Q-7-6-4.4-6" {...LINE_PROPS} stroke={petal} strokeWidth={2} />
    </G>
  );
}
