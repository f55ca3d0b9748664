import type { ReactNode } from "react";
import { Ellipse, G, Path, Rect } from "react-native-svg";

import { type Placement, renderCopies } from "./copies";
import { GroundShadow, SmallFace, SnowCap } from "./decoration-parts";
import { HEART_PATH, LINE_PROPS } from "./geometry";
import { type Scenery } from "./scenery";

const TULIPS = [
  { x: -9, angle: -8, scale: 1.05, color: "lilac", shade: "lilacShade" },
  { x: 7, angle: 8, scale: 1.12, color: "gold", shade: "goldShade" },
  { x: -15, angle: -14, scale: 0.74, color: "gold", shade: "goldShade" },
  { x: 15, angle: 14, scale: 0.78, color: "pink", shade: "rose" },
  { x: -1, angle: 0, scale: 0.86, color: "rose", shade: "heart" },
] as const;

const STONES: Placement[] = [
  [2, 1, 0.9],
  [-7, 13, 1.15],
  [6, 28, 1.4],
];
const POND_PATH = "M-54 2C-56-12-30-19-4-18C24-21 56-14 56 0C56 15 28 20 2 18C-22 21-52 15-54 2Z";

export function Tulips({ colors, season }: Scenery): ReactNode {
  return (
    <>
      <GroundShadow colors={colors} radius={24} />
      {TULIPS.map(({ x, angle, scale, color, shade }) => (
        <G key={x} transform={`translate(${x} 0) rotate(${angle}) scale(${scale})`}>
          <Path d="M0 0V-28" {...LINE_PROPS} stroke={colors.leafShade} strokeWidth={2} />
          <Path d="M0 0Q-9-6-8-20Q-1-13 0 0Z" fill={colors.leafShade} />
          <Path d="M0 0Q9-5 8-17Q1-11 0 0Z" fill={colors.leaf} />
          <Path d="M-4-36L0-42L4-36V-30H-4Z" fill={colors[shade]} />
          <Path d="M0-26C8-26 8-34 6.5-40Q-3-37 0-26Z" fill={colors[shade]} />
          <Path d="M2-26.2C-8-24-8-34-6.5-40Q4-37 2-26.2Z" fill={colors[color]} />
          <Path d="M-4.6-35Q-5-32-3.8-30" {...LINE_PROPS} stroke={colors.white} strokeWidth={1} opacity={0.6} />
        </G>
      ))}
      <SnowCap colors={colors} season={season} path="M-19 0Q-10-3 0 0Q10-3 19 0" thickness={6} />
    </>
  );
}

export function Mushrooms({ colors, season }: Scenery): ReactNode {
  return (
    <>
      <GroundShadow colors={colors} radius={20} />
      {renderCopies(
        [
          [5, 0, 1, 5],
          [-13, 1, 0.62, -10],
        ],
        <>
          <Path d="M-5.5-16H5.5Q9-4 6.5-1Q0 2-6.5-1Q-9-4-5.5-16Z" fill={colors.cream} />
          <Path d="M-5.5-16H5.5L6.7-11.5Q0-10-6.7-11.5Z" fill={colors.creamShade} />
          <Path d="M-15-17C-14-34 14-34 15-17C15-11-15-11-15-17Z" fill={colors.heart} />
          <Path d="M-14.6-19C-12-33 8-33 12-22Q2-15-14.6-19Z" fill={colors.blush} />
          {renderCopies(
            [
              [-7, -22, 1],
              [2, -26, 0.7],
              [8, -19, 0.9],
              [-1, -17, 0.55],
            ],
            <Ellipse rx={2.9} ry={2.3} fill={colors.cream} />,
          )}
          <SnowCap colors={colors} season={season} path="M-8-27Q0-33 8-27" />
          <SmallFace colors={colors} transform="translate(0 -7) scale(0.92)" />
        </>,
      )}
    </>
  );
}

export function SteppingStones({ colors }: Scenery): ReactNode {
  return renderCopies(
    STONES,
    <>
      <Path
        d={HEART_PATH}
        fill={colors.stoneShade}
        stroke={colors.stoneShade}
        strokeWidth={2}
        strokeLinejoin="round"
        transform="translate(0 1.4) scale(1.1 0.48)"
      />
      <Path
        d={HEART_PATH}
        fill={colors.stone}
        stroke={colors.stone}
        strokeWidth={2}
        strokeLinejoin="round"
        transform="scale(1.1 0.48)"
      />
      <Path d="M-8.5-1.6Q-7-3.4-4-2.8" {...LINE_PROPS} stroke={colors.white} strokeWidth={1} />
    </>,
  );
}

export function Pond({ colors, season }: Scenery): ReactNode {
  const isWinter = season === "winter";
  return (
    <>
      <Path d={POND_PATH} fill={isWinter ? colors.white : colors.grass} transform="translate(0 1) scale(1.07 1.14)" />
      <Path d={POND_PATH} fill={isWinter ? colors.water : colors.waterShade} />
      <Path
        d={POND_PATH}
        fill={isWinter ? colors.waterLight : colors.water}
        transform="translate(0 1.8) scale(0.97 0.9)"
      />
      <Path
        d="M-40-4h10M-34-8h12M28 5h12M-4 12h16"
        {...LINE_PROPS}
        stroke={colors.white}
        strokeWidth={1.4}
        opacity={0.6}
      />
      {renderCopies(
        [
          [44, -9, 0.85, -6],
          [50, -5, 1, 4],
          [54, -2, 0.72, 14],
        ],
        <>
          <Path d="M0 0V-29M0 0Q-1-10-6-15" {...LINE_PROPS} stroke={colors.leafShade} strokeWidth={1.5} />
          <Rect x={-2.2} y={-26} width={4.4} height={11} rx={2.2} fill={colors.bark} />
        </>,
      )}
      {renderCopies(
        [
          [-51, -5, 1],
          [-42, -11, 0.72],
          [-55, 4, 0.62],
        ],
        <>
          <Ellipse rx={7} ry={4.6} fill={colors.stoneShade} />
          <Ellipse cx={-0.8} cy={-1.2} rx={5.6} ry={3.3} fill={colors.stone} />
        </>,
      )}
      {!isWinter && (
        <>
          {renderCopies(
            [
              [-32, 9, 1],
              [-17, 13, 0.6],
              [36, -4, 0.7],
            ],
            <Path d="M0 0L8-2A9 4 0 1 0 8.6 1.4Z" fill={colors.leafShade} />,
          )}
          <G transform="translate(-33 9)">
            {renderCopies(
              [
                [0, 0, 0.9, -62],
                [0, 0, 0.9, 62],
                [0, 0, 1, -30],
                [0, 0, 1, 30],
              ],
              <Path d="M0 0Q-5-4 0-9Q5-4 0 0Z" fill={colors.pink} />,
            )}
            <Path d="M0 0Q-5-4 0-10Q5-4 0 0Z" fill={colors.cream} />
          </G>
        </>
      )}
    </>
  );
}
