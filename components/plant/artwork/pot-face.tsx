import type { PlantState } from "@lovesprig/core";
import type { ReactNode } from "react";
import { Circle, Ellipse, G, Path } from "react-native-svg";

import { DROP_PATH, LINE_PROPS } from "./geometry";
import { ARTWORK_COLORS } from "./palette";

const { ink, white, blush, water } = ARTWORK_COLORS;
const INK_LINE_PROPS = { ...LINE_PROPS, stroke: ink, strokeWidth: 2 };

export type Expression = PlantState | "delighted";

const OPEN_EYE = (
  <>
    <Ellipse rx={3.9} ry={4.5} fill={ink} />
    <Circle cx={-1.1} cy={-1.7} r={1.5} fill={white} />
    <Circle cx={1.4} cy={1.7} r={0.7} fill={white} />
  </>
);

const OPEN_SMILE = (
  <>
    <Path d="M-5.5 3Q0 4.4 5.5 3C5.5 12-5.5 12-5.5 3Z" fill={ink} />
    <Path d="M-3.2 8.4Q0 5.4 3.2 8.4Q0 11-3.2 8.4Z" fill={blush} />
  </>
);

/** `eye` is drawn twice; `features` is the mouth and everything else. */
const FACES: Record<Expression, { eye: ReactNode; features: ReactNode; blushOpacity: number }> = {
  healthy: { eye: OPEN_EYE, features: OPEN_SMILE, blushOpacity: 0.55 },
  delighted: { eye: <Path d="M-4 1.5Q0-5 4 1.5" {...INK_LINE_PROPS} />, features: OPEN_SMILE, blushOpacity: 0.8 },
  thirsty: {
    eye: OPEN_EYE,
    features: (
      <>
        <Path d="M-19-6.5Q-15-6.5-12-9M19-6.5Q15-6.5 12-9" {...INK_LINE_PROPS} strokeWidth={1.5} />
        <Path d="M-2 6H4V9.5A3 3 0 0 1-2 9.5Z" fill={ARTWORK_COLORS.heart} />
        <Path d="M-5 7Q0 4.4 5 6.4" {...INK_LINE_PROPS} />
        <Path d={DROP_PATH} fill={water} transform="translate(27 -5) scale(0.48)" />
      </>
    ),
    blushOpacity: 0.35,
  },
  wilted: {
    eye: <Path d="M-4 0Q0 4 4 0" {...INK_LINE_PROPS} />,
    features: (
      <>
        <Path d="M-19-4.5Q-14-5-11-8M19-4.5Q14-5 11-8" {...INK_LINE_PROPS} strokeWidth={1.5} />
        <Path d="M-4 9Q0 4.6 4 9" {...INK_LINE_PROPS} />
        <Path d={DROP_PATH} fill={water} transform="translate(-17 8.5) scale(0.44)" />
      </>
    ),
    blushOpacity: 0.2,
  },
};

type PotFaceProps = { expression: Expression };

export function PotFace({ expression }: PotFaceProps): ReactNode {
  const { eye, features, blushOpacity } = FACES[expression];
  return (
    <G transform="translate(0 34)">
      {[-1, 1].map((side) => (
        <G key={side} transform={`translate(${side * 14.5} 0)`}>
          <Ellipse cx={side * 7.5} cy={6.5} rx={5.2} ry={3.2} fill={blush} opacity={blushOpacity} />
          {eye}
        </G>
      ))}
      {features}
    </G>
  );
}
