import type { ReactNode } from "react";
import { Circle, Ellipse, G, Path, Rect } from "react-native-svg";

import { renderCopies, renderMirrored } from "./copies";
import { GroundShadow, SnowCap } from "./decoration-parts";
import { HEART_PATH, LINE_PROPS } from "./geometry";
import { type Scenery } from "./scenery";

const BUTTERFLIES = [
  { transform: "translate(-7 7) rotate(-22) scale(0.8)", color: "gold", shade: "goldShade" },
  { transform: "translate(8 -9) rotate(20) scale(0.66)", color: "lilac", shade: "lilacShade" },
] as const;

const CHICKS = [
  { transform: "translate(-6 -27) rotate(-8)", color: "gold", shade: "goldShade" },
  { transform: "translate(7 -26) rotate(10) scale(0.88)", color: "lilac", shade: "lilacShade" },
] as const;

export function Butterflies({ colors }: Scenery): ReactNode {
  return BUTTERFLIES.map(({ transform, color, shade }) => (
    <G key={color} transform={transform}>
      {renderMirrored(
        <>
          <Path d="M0 0C10-1 11 8 6 9C2 9 0 4 0 0Z" fill={colors[shade]} />
          <Path d="M0 0C2-12 13-12 12-5C11 0 5 2 0 0Z" fill={colors[color]} stroke={colors[shade]} strokeWidth={0.9} />
          <Circle cx={7.4} cy={-4.8} r={2} fill={colors.cream} />
          <Circle cx={5.4} cy={5} r={1.2} fill={colors.cream} />
          <Path d="M0-4Q1-8 3-10" {...LINE_PROPS} stroke={colors.barkShade} strokeWidth={0.7} />
        </>,
      )}
      <Path d="M0-4V5" {...LINE_PROPS} stroke={colors.barkShade} strokeWidth={2.2} />
    </G>
  ));
}

export function Nest({ colors }: Scenery): ReactNode {
  return (
    <>
      <GroundShadow colors={colors} radius={16} />
      <Path d="M-14 0Q-9-4-9-16H9Q9-4 14 0Q8 2 4 0Q0 3-5 0Q-9 2-14 0Z" fill={colors.bark} />
      <Path d="M5-12Q5-5 8-1M-4-10V-4" {...LINE_PROPS} stroke={colors.barkShade} strokeWidth={1.4} />
      <Ellipse cy={-21} rx={15} ry={4} fill={colors.seedShade} />
      {CHICKS.map(({ transform, color, shade }) => (
        <G key={color} transform={transform}>
          <Path
            d="M0-6Q-1-9-3-9.5M0-6Q1-10 2.5-10M-6 3L-9 0M6 3L9 0"
            {...LINE_PROPS}
            stroke={colors[shade]}
            strokeWidth={1.8}
          />
          <Ellipse rx={6.8} ry={7.2} fill={colors[color]} />
          {renderMirrored(
            <>
              <Circle cx={2.8} cy={-1.6} r={1} fill={colors.ink} />
              <Circle cx={4.4} cy={0.8} r={1.3} fill={colors.blush} opacity={0.5} />
            </>,
          )}
          <Path d="M-1.7 0L0-1.2L1.7 0L0 2Z" fill={colors.potDeep} />
        </G>
      ))}
      <Path d="M-16-22Q0-17 16-22C17-8-17-8-16-22Z" fill={colors.straw} />
      <Path
        d="M-18-21Q-6-15 6-18M-12-15Q0-11 13-16M2-15Q12-16 18-22"
        {...LINE_PROPS}
        stroke={colors.seed}
        strokeWidth={1.3}
      />
    </>
  );
}

export function Beehive({ colors, season, isLit }: Scenery): ReactNode {
  const areBeesFlying = season !== "winter" && !isLit;
  return (
    <>
      <GroundShadow colors={colors} radius={17} />
      <Path d="M-10-8L-12-1M10-8L12-1" {...LINE_PROPS} stroke={colors.barkShade} strokeWidth={3} />
      <Circle cy={-39} r={2.6} fill="none" stroke={colors.goldShade} strokeWidth={1.6} />
      {[8, 12.5, 15, 15.5].map((radius, index) => (
        <G key={radius} transform={`translate(0 ${-38 + index * 6.6})`}>
          <Rect x={-radius} width={2 * radius} height={8.4} rx={4.2} fill={colors.goldShade} />
          <Rect x={-radius} width={2 * radius - 3} height={5.6} rx={2.8} fill={colors.gold} />
        </G>
      ))}
      <SnowCap colors={colors} season={season} path="M-6-37Q0-40 6-37" />
      <Path d={HEART_PATH} fill={colors.barkShade} transform="translate(0 -17) scale(0.5)" />
      <Rect x={-18} y={-11} width={36} height={4} rx={2} fill={colors.bark} />
      {areBeesFlying &&
        renderCopies(
          [
            [-23, -24, 0.9, -12],
            [22, -26, 0.8, 14],
          ],
          <>
            <Path d="M0-2C-7-9 0-10 0-2C1-10 7-8 0-2Z" fill={colors.waterLight} />
            <Ellipse rx={5} ry={3.6} fill={colors.gold} />
            <Path d="M-2.4-2.8V2.8M0.6-3.3V3.3" stroke={colors.barkShade} strokeWidth={1.5} />
            <Circle cx={3.1} cy={-0.6} r={0.7} fill={colors.ink} />
          </>,
        )}
    </>
  );
}

export function Cat({ colors }: Scenery): ReactNode {
  return (
    <>
      <GroundShadow colors={colors} radius={20} />
      <Path d="M-12 0C-14-22 20-25 20-7Q20 0 12 0Z" fill={colors.fur} />
      <Path
        d="M4-17.5Q6-15 5-12M10-17Q12-14 10.5-11M15.5-14Q16.5-12 15-9.5"
        {...LINE_PROPS}
        stroke={colors.furShade}
        strokeWidth={1.9}
      />
      <Path d="M18-5Q17 1 5-0.5" {...LINE_PROPS} stroke={colors.furShade} strokeWidth={5} />
      <Circle cx={4.6} cy={-0.6} r={2.6} fill={colors.cream} />
      <G transform="translate(-10 -8) rotate(-8)">
        {renderMirrored(
          <>
            <Path d="M2-7L9-13Q11-8 9.5-3Z" fill={colors.furShade} />
            <Path d="M5-7L8.4-10.4L8.6-5Z" fill={colors.pink} />
          </>,
        )}
        <Ellipse rx={10.8} ry={8.4} fill={colors.fur} stroke={colors.furShade} strokeWidth={0.6} />
        <Ellipse cy={3.8} rx={5.4} ry={3.8} fill={colors.cream} />
        <Path d="M0-7.6V-4.6M-3-7.2V-5.4M3-7.2V-5.4" {...LINE_PROPS} stroke={colors.furShade} strokeWidth={1.3} />
        {renderMirrored(
          <>
            <Path
              d="M2.8-0.4Q4.8 1.8 6.8-0.4M0 2.8Q0.8 5 2.4 3.8"
              {...LINE_PROPS}
              stroke={colors.ink}
              strokeWidth={0.9}
            />
            <Ellipse cx={7.4} cy={3} rx={1.8} ry={1.1} fill={colors.blush} opacity={0.5} />
            <Ellipse cx={5} cy={8} rx={3.4} ry={2} fill={colors.white} />
          </>,
        )}
        <Path d="M-1.2 1.6H1.2L0 3.1Z" fill={colors.heart} />
      </G>
    </>
  );
}

/** Their necks form a heart. */
export function Swans({ colors }: Scenery): ReactNode {
  const neckPath = "M7-4C0-10 13-15 12-22C11-28 4-27 3.6-22";
  return (
    <>
      <Ellipse cy={1} rx={31} ry={4.6} fill={colors.waterShade} opacity={0.6} />
      {renderMirrored(
        <>
          <Path d={neckPath} {...LINE_PROPS} stroke={colors.stoneShade} strokeWidth={4.6} />
          <Path
            d="M3.5-5Q10-11 19-9Q25-9 29-14C30-3 24 2 14 2Q4 2 3.5-5Z"
            fill={colors.white}
            stroke={colors.stoneShade}
            strokeWidth={0.5}
          />
          <Path d={neckPath} {...LINE_PROPS} stroke={colors.white} strokeWidth={3.7} />
          <Path d="M11-5Q16-12 25-10Q23-7 21-6.5L23-5.5Q17 1 11-5Z" fill={colors.stone} />
          <Path d="M1.8-21.6L0.3-16.6L4.8-20Z" fill={colors.goldShade} />
          <Circle cx={4.2} cy={-23} r={0.75} fill={colors.ink} />
        </>,
      )}
    </>
  );
}
