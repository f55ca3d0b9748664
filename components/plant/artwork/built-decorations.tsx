import type { ReactNode } from "react";
import { Circle, Ellipse, G, Path, Rect } from "react-native-svg";

import { type Placement, renderCopies, renderMirrored } from "./copies";
import { GroundShadow, SnowCap } from "./decoration-parts";
import { HEART_PATH, LINE_PROPS } from "./geometry";
import { LAMP_COLOR, type Scenery } from "./scenery";
import { SmallFlower } from "./small-flower";

/** The pickets follow the lawn's far edge. */
const PICKET_POSITIONS = Array.from({ length: 31 }, (_, index) => {
  const x = (index - 15) * 12;
  return `M${x} ${(12 * (x / 180) ** 2).toFixed(1)}`;
});
const PICKETS_PATH = PICKET_POSITIONS.map((start) => `${start}m-3.4 0v-16q0-2 3.4-5q3.4 3 3.4 5v16z`).join("");
const PICKET_SHADES_PATH = PICKET_POSITIONS.map((start) => `${start}m1.6 0v-19.4q1.8 2 1.8 3.4v16z`).join("");

const ARCH_LEAVES: Placement[] = [
  [27, -16, 0.8, 40],
  [26, -28, 0.9, -50],
  [28, -40, 1, 50],
  [24, -52, 1, 20],
  [20, -56, 0.9, -130],
  [12, -63, 1, 50],
  [4, -65, 1, -20],
];
const ARCH_FLOWERS: Placement[] = [
  [27, -22, 0.5],
  [27, -44, 0.66, 20],
  [17, -60, 0.76],
];

export function Fence({ colors, season }: Scenery): ReactNode {
  // Cream pickets would disappear against snow.
  const [face, shade] = season === "winter" ? [colors.creamShade, colors.wood] : [colors.cream, colors.creamShade];
  return (
    <>
      <Path d="M-180-1Q0-25 180-1M-180 7Q0-17 180 7" fill="none" stroke={shade} strokeWidth={2.6} />
      <Path d={PICKETS_PATH} fill={face} stroke={colors.wood} strokeWidth={0.4} />
      <Path d={PICKET_SHADES_PATH} fill={shade} />
    </>
  );
}

export function Cottage({ colors, season, isLit }: Scenery): ReactNode {
  const windowColor = isLit ? LAMP_COLOR : colors.waterLight;
  return (
    <>
      <GroundShadow colors={colors} radius={27} />
      {renderCopies(
        [
          [14, -47, 0.26, 10],
          [19, -53, 0.36, 20],
        ],
        <Path d={HEART_PATH} fill={colors.white} />,
      )}
      <Rect x={10} y={-42} width={6.5} height={14} rx={1} fill={colors.potDeep} />
      <Path d="M-20 0V-21L0-37L20-21V0Z" fill={colors.cream} />
      <Path d="M-20-21L0-37L20-21V0H16V-19L0-31L-20-16Z" fill={colors.creamShade} />
      <Path d="M-24-19Q-10-27 0-38Q10-27 24-19" {...LINE_PROPS} stroke={colors.potShade} strokeWidth={6.5} />
      <SnowCap colors={colors} season={season} path="M-24-22Q-10-30 0-41Q10-30 24-22" />
      <Path d="M-4.6 0V-10A4.6 4.6 0 0 1 4.6-10V0Z" fill={colors.lilacShade} />
      <Circle cx={2.2} cy={-6} r={0.8} fill={colors.gold} />
      <Path d={HEART_PATH} fill={isLit ? LAMP_COLOR : colors.rose} transform="translate(0 -22) scale(0.36)" />
      {renderMirrored(
        <>
          {isLit && <Circle cx={12} cy={-10} r={8} fill={LAMP_COLOR} opacity={0.3} />}
          <Rect x={8.4} y={-14} width={7.2} height={7.6} rx={1.2} fill={windowColor} />
          <Path d="M12-14v7.6M8.4-10.2h7.2" stroke={colors.wood} strokeWidth={0.8} />
          <Path d="M8.4-5.8h7.2" {...LINE_PROPS} stroke={colors.bark} strokeWidth={1.6} />
          <Path d="M15 1A4 4 0 0 1 19-4A4 4 0 0 1 26 1Z" fill={colors.leaf} />
        </>,
      )}
    </>
  );
}

export function Windmill({ colors, season, isLit }: Scenery): ReactNode {
  return (
    <>
      <GroundShadow colors={colors} radius={17} />
      <Path d="M-13 0L-8-34H8L13 0Z" fill={colors.potLight} />
      <Path d="M7 0L4-34H8L13 0Z" fill={colors.pot} />
      <Path d="M-10.5-33Q-9-45 0-47Q9-45 10.5-33Z" fill={colors.lilacShade} />
      <SnowCap colors={colors} season={season} path="M-7-42Q0-50 7-42" thickness={3} />
      <Path d="M-3.6 0V-6A3.6 3.6 0 0 1 3.6-6V0Z" fill={colors.bark} />
      <Circle cy={-17} r={2.8} fill={isLit ? LAMP_COLOR : colors.cream} />
      {renderCopies(
        [35, 125, 215, 305].map((angle) => [0, -36, 1, angle]),
        <>
          <Path
            d="M0-7H6.5L8.5-26H0Z"
            fill={colors.cream}
            stroke={colors.wood}
            strokeWidth={0.9}
            strokeLinejoin="round"
          />
          <Path d="M0-13H7M0-19.5H7.7" stroke={colors.wood} strokeWidth={0.7} />
          <Path d="M0 0V-27" {...LINE_PROPS} stroke={colors.bark} strokeWidth={1.6} />
        </>,
      )}
      <Circle cy={-36} r={2.6} fill={colors.heart} />
    </>
  );
}

export function Mailbox({ colors, season }: Scenery): ReactNode {
  return (
    <>
      <GroundShadow colors={colors} radius={11} />
      <Rect x={-2.6} y={-27} width={5.2} height={27} rx={1.2} fill={colors.wood} />
      <Path d="M0.8-26H2.6V-1H0.8ZM2-15L10-26H13L2-11Z" fill={colors.bark} />
      <Path d="M-9-45H9Q17-45 17-36V-27Q17-25 15-25H-9Z" fill={colors.rose} />
      <Path d="M-9-29H17V-27Q17-25 15-25H-9Z" fill={colors.heart} />
      <Path d="M-17-25V-37A8 8 0 0 1-1-37V-25Z" fill={colors.pink} />
      <Path d="M-15-27V-37A6 6 0 0 1-3-37V-27Z" fill={colors.barkShade} />
      <SnowCap colors={colors} season={season} path="M-14-44Q-11-47-6-46H8Q12-46 14-44" />
      <G transform="translate(-14 -33) rotate(-14)">
        <Rect x={-8} y={-5} width={15} height={10} rx={1.5} fill={colors.white} />
        <Path d="M-7-4L-0.5 1L6-4" {...LINE_PROPS} stroke={colors.creamShade} strokeWidth={1} />
        <Path d={HEART_PATH} fill={colors.heart} transform="translate(-0.5 1) scale(0.24)" />
      </G>
      <Path d="M8-35V-53" {...LINE_PROPS} stroke={colors.goldShade} strokeWidth={1.8} />
      <Path d="M8-54H18L15.5-50.5L18-47H8Z" fill={colors.gold} />
      <Circle cx={8} cy={-35} r={2} fill={colors.cream} />
      <Path d="M-4 0l-3-6M4 0l3-5" {...LINE_PROPS} stroke={colors.leaf} strokeWidth={2} />
    </>
  );
}

export function Swing({ colors, season }: Scenery): ReactNode {
  return (
    <>
      <GroundShadow colors={colors} radius={33} />
      {renderMirrored(
        <>
          <Path d="M14-60V-15" {...LINE_PROPS} stroke={colors.barkShade} strokeWidth={1.3} />
          <Path d="M27 0V-38A27 27 0 0 0 0-65" {...LINE_PROPS} stroke={colors.bark} strokeWidth={4.6} />
          {renderCopies(
            ARCH_LEAVES,
            <>
              <Path d="M0 0Q-6-6 0-12Q6-6 0 0Z" fill={colors.leafShade} />
              <Path d="M0 0Q-6-6 0-12Z" fill={colors.leaf} />
            </>,
          )}
        </>,
      )}
      <SnowCap colors={colors} season={season} path="M-22-57A28 28 0 0 1 22-57" />
      {renderMirrored(renderCopies(ARCH_FLOWERS, <SmallFlower petal={colors.rose} center={colors.cream} />))}
      {renderCopies([[0, -65, 0.9]], <SmallFlower petal={colors.pink} center={colors.gold} />)}
      <Rect x={-16} y={-29} width={32} height={14} rx={4} fill={colors.wood} />
      <Path d={HEART_PATH} fill={colors.gold} transform="translate(-7 -21) rotate(-10) scale(0.68)" />
      <Path d={HEART_PATH} fill={colors.lilac} transform="translate(7 -21) rotate(10) scale(0.68)" />
      <Rect x={-19} y={-16} width={38} height={4.6} rx={2.3} fill={colors.bark} />
    </>
  );
}

export function PicnicBasket({ colors }: Scenery): ReactNode {
  return (
    <>
      <Path d="M3-12L10-24" {...LINE_PROPS} stroke={colors.straw} strokeWidth={5.5} />
      <Circle cx={-5} cy={-15} r={4} fill={colors.heart} />
      <Path d="M-10-13C-10-31 10-31 10-13" {...LINE_PROPS} stroke={colors.bark} strokeWidth={2} />
      <Path d="M-13-13H13L11-2Q10.5 1 7 1H-7Q-10.5 1-11-2Z" fill={colors.wood} />
      <Path
        d="M-11-8H11M-10-3.5H10M-6-12V0M0-12V0M6-12V0"
        {...LINE_PROPS}
        stroke={colors.seedShade}
        strokeWidth={0.9}
      />
      <Path d="M-13-13H13" {...LINE_PROPS} stroke={colors.bark} strokeWidth={2.6} />
      <Path d="M-9-14.3H3L-3-6Z" fill={colors.white} />
    </>
  );
}

export function Picnic(scenery: Scenery): ReactNode {
  const { colors } = scenery;
  return (
    <>
      <Path
        d="M-34-13H38L48 15H-48Z"
        fill={colors.cream}
        stroke={colors.pink}
        strokeWidth={2.4}
        strokeLinejoin="round"
      />
      <G fill={colors.rose}>
        <Path
          d="M-26-13h8l-8.7 28h-10.6ZM-10-13h8l-3.3 28h-10.7ZM6-13h8l2 28h-10.7ZM22-13h8l7.3 28h-10.6Z"
          opacity={0.4}
        />
        <Path d="M-36.2-8.5H39.6L41.4-3.5H-38.7ZM-41.5 2H43.4L45.7 8.5H-44.7Z" opacity={0.4} />
      </G>
      <G transform="translate(-19 0)">
        <PicnicBasket {...scenery} />
      </G>
      {[
        { x: -20, color: colors.goldShade },
        { x: -7, color: colors.lilacShade },
      ].map(({ x, color }) => (
        <G key={x} transform={`translate(${x} 11)`}>
          <Circle cx={4} cy={-3.6} r={1.9} fill="none" stroke={color} strokeWidth={1.2} />
          <Path d="M-4-6.5H4V-3Q4 0 0 0Q-4 0-4-3Z" fill={color} />
          <Ellipse cy={-6.5} rx={3.6} ry={1.2} fill={colors.barkShade} stroke={color} strokeWidth={0.8} />
        </G>
      ))}
    </>
  );
}
