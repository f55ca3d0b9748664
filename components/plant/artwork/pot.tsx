import type { PlantState, PotDesign } from "@lovesprig/core";
import { type ReactNode, useId } from "react";
import { Defs, Ellipse, G, LinearGradient, Path, Stop } from "react-native-svg";

import { LINE_PROPS, SOIL_HEIGHT } from "./geometry";
import { ARTWORK_COLORS, PALETTE_BY_STATE } from "./palette";
import { APPEARANCE_BY_POT_DESIGN } from "./pot-designs";
import { type Expression, PotFace } from "./pot-face";

const BODY_PATH = "M-37 10C-40 36-34 58-16 58H16C34 58 40 36 37 10Z";
const RIM_PATH = "M-42 0H42V7C42 20-42 20-42 7Z";
const RIM_SHADOW_PATH = "M-37.4 12H37.4L37.7 16C24 23-24 23-37.7 16Z";

const RAISED_ARM_PATH = "M36 34Q45 32 49 23";
const RESTING_ARM_PATH = "M36 30Q44 33 45 41";
const LIMP_ARM_PATH = "M35 32Q41 39 39 48";

/** The left arm's path, which is mirrored, and the right arm's. */
const ARM_PATHS: Record<Expression, readonly [string, string]> = {
  healthy: [RESTING_ARM_PATH, RAISED_ARM_PATH],
  delighted: [RAISED_ARM_PATH, RAISED_ARM_PATH],
  thirsty: [RESTING_ARM_PATH, RESTING_ARM_PATH],
  wilted: [LIMP_ARM_PATH, LIMP_ARM_PATH],
};

type PotProps = { state: PlantState; expression: Expression; design: PotDesign };

export function Pot({ state, expression, design }: PotProps): ReactNode {
  // In a browser, a shared id could resolve to the gradient of a hidden screen, which paints nothing.
  const gradientId = useId();
  const { creamShade, ink, white } = ARTWORK_COLORS;
  const { tones, rim, lip, backDetails, bodyDetails, rimDetails } = APPEARANCE_BY_POT_DESIGN[design];
  const [potLight, pot, potShade, potDeep] = tones;
  return (
    <>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0.2" x2="1" y2="0.8">
          <Stop offset="0" stopColor={potLight} />
          <Stop offset="0.55" stopColor={pot} />
          <Stop offset="1" stopColor={potShade} />
        </LinearGradient>
      </Defs>
      <Ellipse cy={SOIL_HEIGHT} rx={42} ry={5} fill={ink} opacity={0.16} />
      {backDetails}
      {ARM_PATHS[expression].map((armPath, index) => (
        <G key={index} transform={`scale(${index === 0 ? -1 : 1} 1)`}>
          <Path d={armPath} {...LINE_PROPS} stroke={index === 0 ? pot : potShade} strokeWidth={8} />
          <Ellipse cx={17} cy={57.5} rx={9} ry={4.8} fill={potDeep} />
        </G>
      ))}
      <Path d={BODY_PATH} fill={`url(#${gradientId})`} />
      <Path d={RIM_SHADOW_PATH} fill={potDeep} opacity={0.35} />
      <Path d="M-32.5 25Q-32.6 30-31.8 34" {...LINE_PROPS} stroke={white} strokeWidth={2.6} opacity={0.55} />
      {bodyDetails}
      <Path d={RIM_PATH} fill={rim} />
      {rimDetails}
      <Ellipse rx={42} ry={8} fill={lip} />
      <Ellipse rx={36} ry={5.6} fill={PALETTE_BY_STATE[state].soil} />
      <Path
        d="M-28 0h2M25 1h2M17-2.5h1M-19-2.5h1"
        {...LINE_PROPS}
        stroke={creamShade}
        strokeWidth={1.4}
        opacity={0.5}
      />
      <PotFace expression={expression} />
    </>
  );
}
