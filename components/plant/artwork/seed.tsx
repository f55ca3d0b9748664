import type { PlantState } from "@lovesprig/core";
import type { ReactNode } from "react";
import { G, Path, Rect } from "react-native-svg";

import { DROOP_BY_STATE, HEART_PATH, LINE_PROPS } from "./geometry";
import { ARTWORK_COLORS, PALETTE_BY_STATE } from "./palette";
import { Stems } from "./stems";

type SeedProps = { state: PlantState };

/** A germinating seed beside a plant marker in the shape of an envelope. */
export function Seed({ state }: SeedProps): ReactNode {
  const { seed, seedShade, cream, creamShade, bark } = ARTWORK_COLORS;
  const { soil, fruit } = PALETTE_BY_STATE[state];
  const droop = DROOP_BY_STATE[state];
  return (
    <>
      <G transform={`translate(20 1) rotate(${14 + 20 * droop})`}>
        <Path d="M0 0V-24" {...LINE_PROPS} stroke={bark} strokeWidth={2.4} />
        <Rect x={-12} y={-38} width={24} height={17} rx={3} fill={cream} stroke={creamShade} strokeWidth={1.2} />
        <Path d="M-11-36L0-28L11-36" {...LINE_PROPS} stroke={creamShade} strokeWidth={1.2} />
        <Path d={HEART_PATH} fill={fruit} transform="translate(0 -28.5) scale(0.42)" />
      </G>
      <G transform={`translate(-8 -12) rotate(${-10 - 14 * droop})`}>
        <G transform="translate(0 -7)">
          <Stems stage="seed" state={state} />
        </G>
        <Path d="M0 16C-9 13-17 6-17-3C-17-14-4-17 0-8C4-17 17-14 17-3C17 6 9 13 0 16Z" fill={seedShade} />
        <Path d="M-5 14C-12 10-17 4-17-3C-17-14-4-17 0-8C3-15 13-14 13-5C13 4 5 11-5 14Z" fill={seed} />
        <Path d="M-13-3Q-13-8-8.5-9" {...LINE_PROPS} stroke={cream} strokeWidth={2.4} opacity={0.85} />
        <Path d="M0-8L1.6-4L-1-1.5L0.8 2" {...LINE_PROPS} stroke={bark} strokeWidth={1.2} />
      </G>
      <Path d="M-20 3Q-6-3 9 3Q-6 7-20 3Z" fill={soil} />
    </>
  );
}
