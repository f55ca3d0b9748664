import type { ReactNode } from "react";
import { Circle, Ellipse, Path } from "react-native-svg";

import { type Placement, renderCopies } from "./copies";
import { LINE_PROPS } from "./geometry";
import { LAMP_COLOR, type Scenery } from "./scenery";
import { SmallFlower } from "./small-flower";

const SHRUB_PATH = "M-24 4A10 10 0 0 1-13-9A14 14 0 0 1 13-9A10 10 0 0 1 24 4Q0 8-24 4Z";
const SHRUB_SNOW_PATH =
  "M-23-4A10 10 0 0 1-13-9A14 14 0 0 1 13-9A10 10 0 0 1 23-4Q16 0 11-5Q5-2 0-7Q-6-2-11-5Q-17 0-23-4Z";
const CROWN_PATH = "M-9-9A7 7 0 0 1-11-22A11 11 0 0 1 11-22A7 7 0 0 1 9-9Q0-5-9-9Z";
const GRASS_PATH = "M-4 0l-3-6M0 0v-8M4 0l3-5";
const FALLEN_LEAF_PATH = "M0-8L2.6-3.4L7-4.6L5.4 0L7.4 2.4L1 4.6V8H-1V4.6L-7.4 2.4L-5.4 0L-7-4.6L-2.6-3.4Z";

const DISTANT_TREES: Placement[] = [
  [10, 196, 1.15],
  [92, 204, 0.9],
  [113, 210, 0.62],
  [282, 208, 0.7],
  [261, 212, 0.5],
  [352, 200, 1],
];
const SHRUBS: Placement[] = [
  [8, 232, 1],
  [112, 230, 0.7],
  [272, 230, 0.6],
  [346, 232, 0.95],
];
const GRASS_TUFTS: Placement[] = [
  [104, 268, 0.7],
  [14, 296, 0.9],
  [346, 284, 0.8],
  [96, 350, 1],
  [268, 354, 1],
];
const GROUND_DETAILS: Placement[] = [
  [12, 268, 0.65, 20],
  [112, 340, 0.7, -30],
  [76, 346, 0.9, 110],
  [244, 338, 0.7, 50],
  [292, 272, 0.55, -70],
  [344, 262, 0.55, 10],
  [290, 350, 0.85, 140],
  [42, 297, 0.65, -100],
  [318, 312, 0.9, 40],
];
const AIR_DETAILS: Placement[] = [
  [56, 124, 0.7, 20],
  [92, 78, 0.8, 100],
  [82, 156, 1, -40],
  [146, 60, 0.7, 60],
  [222, 80, 0.8, -70],
  [290, 128, 1, 30],
  [342, 128, 0.7, 130],
  [128, 218, 0.8, -20],
  [228, 190, 0.8, 80],
  [16, 210, 0.9, 50],
  [334, 222, 0.9, -110],
  [270, 98, 0.6, 10],
];

function DistantTree({ colors, season }: Scenery): ReactNode {
  return (
    <>
      <Path d="M0 0V-10" {...LINE_PROPS} stroke={colors.bark} strokeWidth={3} />
      {season === "winter" ? (
        <>
          <Path d="M0-36L9-22H6L13-6Q0-2-13-6L-6-22H-9Z" fill={colors.crownShade} />
          <Path
            d="M0-37L7-25Q3-23 0-26Q-3-23-7-25ZM-6.6-21Q0-18 6.6-21L10-14Q5-11 2-15Q-3-10-10-14Z"
            fill={colors.crown}
          />
        </>
      ) : (
        <>
          <Path d={CROWN_PATH} fill={colors.crownShade} />
          <Path d={CROWN_PATH} fill={colors.crown} transform="translate(-1.4 -5.6) scale(0.8)" />
        </>
      )}
    </>
  );
}

function GroundDetail({ colors, season }: Scenery): ReactNode {
  if (season === "winter") return <Circle r={2} fill={colors.grass} />;
  if (season === "autumn") return <Path d={FALLEN_LEAF_PATH} fill={colors.shrub} />;
  return (
    <SmallFlower
      petal={season === "spring" ? colors.pink : colors.white}
      center={season === "spring" ? colors.cream : colors.gold}
    />
  );
}

export function Land(scenery: Scenery): ReactNode {
  const { colors, season } = scenery;
  const isWinter = season === "winter";
  return (
    <>
      <Path d="M0 188Q52 176 120 202Q180 218 246 202Q312 180 360 190V360H0Z" fill={colors.farHill} />
      {renderCopies(DISTANT_TREES, <DistantTree {...scenery} />)}
      <Path d="M0 214Q70 202 170 220Q270 206 360 212V360H0Z" fill={colors.middleHill} />
      {renderCopies(
        SHRUBS,
        <>
          <Path d={SHRUB_PATH} fill={colors.shrub} />
          <Path d={SHRUB_SNOW_PATH} fill={isWinter ? colors.crown : colors.lawnLight} opacity={isWinter ? 1 : 0.35} />
        </>,
      )}
      <Path d="M0 248Q180 224 360 248V360H0Z" fill={colors.lawn} />
      <Ellipse cx={180} cy={306} rx={136} ry={38} fill={colors.lawnLight} />
      {renderCopies(
        GRASS_TUFTS,
        <Path
          d={isWinter ? "M-9 0Q-2-6 5-1Q8-3 11 0" : GRASS_PATH}
          {...LINE_PROPS}
          stroke={colors.grass}
          strokeWidth={2}
        />,
      )}
      {renderCopies(GROUND_DETAILS, <GroundDetail {...scenery} />)}
    </>
  );
}

/** Petals in spring, fireflies on summer evenings, leaves in autumn and snow in winter. */
export function AirDetails({ colors, season, isLit }: Scenery): ReactNode {
  const shapeBySeason = {
    spring: <Path d="M0 4C-4 1-3-4-1-4L0-2.6L1-4C3-4 4 1 0 4Z" fill={colors.pink} />,
    summer: isLit && (
      <>
        <Circle r={6} fill={LAMP_COLOR} opacity={0.2} />
        <Circle r={1.9} fill={LAMP_COLOR} />
      </>
    ),
    autumn: <Path d={FALLEN_LEAF_PATH} fill={colors.furShade} transform="scale(0.66)" />,
    winter: (
      <>
        <Path d="M0-4V4M-3.5-2L3.5 2M-3.5 2L3.5-2" {...LINE_PROPS} stroke={colors.white} strokeWidth={1.4} />
        <Circle cx={20} cy={14} r={2.2} fill={colors.white} />
        <Circle cx={-14} cy={24} r={1.6} fill={colors.white} />
      </>
    ),
  };
  return renderCopies(AIR_DETAILS, shapeBySeason[season]);
}
