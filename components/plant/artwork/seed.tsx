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
      <G transform={`translate(-6 -10) rotate(${-20 - 12 * droop})`}>
        <G transform="translate(0 -15) rotate(16)">
          <Stems stage="seed" state={state} />
        </G>
        <Path d="M0-19C8-13 13-4 13 3C13 11 7 14 0 14C-7 14-13 11-13 3C-13-4-8-13 0-19Z" fill={seedShade} />
        <Path d="M0-19C5-12 9-4 9 2C9 9 4 13-2 14C-8 13-13 10-13 3C-13-4-8-13 0-19Z" fill={seed} />
        <Path
          d="M-4-10Q-10 0-7 8M0-11V10M4-10Q10 0 7 8"
          {...LINE_PROPS}
          stroke={cream}
          strokeWidth={1.7}
          opacity={0.85}
        />
      </G>
      <Path d="M-18 3Q-3-3 12 3Q-3 7-18 3Z" fill={soil} />
    </>
  );
}
