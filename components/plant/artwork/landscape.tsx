import { memo, type ReactNode, useId } from "react";
import Svg, { Circle, Defs, G, LinearGradient, Path, Rect, Stop } from "react-native-svg";

import { LINE_PROPS, SPARKLE_PATH } from "./geometry";
import { ARTWORK_COLORS } from "./palette";

export type DayPeriod = "dawn" | "day" | "dusk" | "night";

/** `sky` runs from top to bottom, and `hills` from far to near. */
const SCENERY_BY_PERIOD = {
  dawn: {
    sky: ["#C9CDF4", "#FBDDE4", "#FFEFCF"],
    hills: ["#D3E4C6", "#B9DCAC", "#9ED19A"],
    shrub: "#7FBF8B",
    cloud: "#FFF8F4",
    light: "#FFD98A",
    lightTransform: "translate(52 186)",
  },
  day: {
    sky: ["#A5DAF7", "#D3EEFA", "#F3FAEE"],
    hills: ["#C6E8CB", "#ADDFA9", "#92D291"],
    shrub: "#6FBF85",
    cloud: "#FFFFFF",
    light: "#FFE07D",
    lightTransform: "translate(46 62)",
  },
  dusk: {
    sky: ["#8F86CF", "#F0AFC3", "#FFD9A8"],
    hills: ["#C0AEB4", "#93B398", "#77A886"],
    shrub: "#5C9177",
    cloud: "#FFDDD6",
    light: "#FFF0C2",
    lightTransform: "translate(310 186)",
  },
  night: {
    sky: ["#1F2350", "#373970", "#665590"],
    hills: ["#424B7A", "#365A6B", "#2F6362"],
    shrub: "#264F56",
    cloud: "#4C4E88",
    light: "#FFF2C4",
    lightTransform: "translate(46 62)",
  },
} as const satisfies Record<DayPeriod, unknown>;

const HILL_PATHS = [
  "M0 204Q50 180 120 202T250 200T360 196V320H0Z",
  "M0 226Q70 210 160 228T360 216V320H0Z",
  "M0 262Q180 222 360 262V320H0Z",
];
const CLOUD_PATH = "M-26 10A10 10 0 0 1-22-9A16 16 0 0 1 8-13A12 12 0 0 1 25-5A8 8 0 0 1 26 10Z";
const SHRUB_PATH = "M-24 4A10 10 0 0 1-13-9A14 14 0 0 1 13-9A10 10 0 0 1 24 4Q0 8-24 4Z";
const MOON_PATH = "M3-17A17 17 0 1 0 16 7A14 14 0 0 1 3-17Z";
const GRASS_PATH =
  "M62 270l-3-6M66 270v-8M70 270l3-5M286 296l-3-6M290 296v-8M294 296l3-5M338 274l-2-6M342 274l2-7M18 302l-2-6M22 302l2-7";

/** x, y and scale. */
type Placement = readonly [number, number, number];

const CLOUDS: Placement[] = [
  [304, 70, 1],
  [30, 132, 0.7],
  [344, 140, 0.55],
];
const STARS: Placement[] = [
  [104, 40, 0.4],
  [150, 22, 0.25],
  [206, 46, 0.3],
  [256, 28, 0.5],
  [332, 36, 0.3],
  [84, 112, 0.3],
  [282, 116, 0.42],
  [22, 168, 0.3],
  [316, 166, 0.26],
  [132, 84, 0.22],
  [236, 88, 0.22],
  [64, 158, 0.2],
];
const SHRUBS: Placement[] = [
  [26, 234, 1],
  [64, 232, 0.55],
  [326, 232, 0.85],
];
const DAISIES: Placement[] = [
  [34, 276, 1],
  [80, 294, 0.8],
  [312, 272, 0.85],
  [334, 298, 1.1],
  [272, 262, 0.6],
];
const DAISY_PETAL_ANGLES = [0, 72, 144, 216, 288];

function renderCopies(placements: readonly Placement[], shape: ReactNode): ReactNode {
  return placements.map(([x, y, scale]) => (
    <G key={x} transform={`translate(${x} ${y}) scale(${scale})`}>
      {shape}
    </G>
  ));
}

type LandscapeProps = { period: DayPeriod };

/** Covers its parent, anchored at the ground. */
export const Landscape = memo(function Landscape({ period }: LandscapeProps): ReactNode {
  const gradientId = useId();
  const { sky, hills, shrub, cloud, light, lightTransform } = SCENERY_BY_PERIOD[period];
  const isNight = period === "night";
  return (
    <Svg width="100%" height="100%" viewBox="0 0 360 320" preserveAspectRatio="xMidYMax slice">
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="0.66">
          {sky.map((color, index) => (
            <Stop key={color} offset={index / (sky.length - 1)} stopColor={color} />
          ))}
        </LinearGradient>
      </Defs>
      <Rect width={360} height={320} fill={`url(#${gradientId})`} />
      {isNight && renderCopies(STARS, <Path d={SPARKLE_PATH} fill={light} />)}
      <G transform={lightTransform} fill={light}>
        <Circle r={40} opacity={isNight ? 0.05 : 0.2} />
        <Circle r={30} opacity={isNight ? 0.07 : 0.3} />
        {isNight ? <Path d={MOON_PATH} /> : <Circle r={21} />}
      </G>
      {renderCopies(CLOUDS, <Path d={CLOUD_PATH} fill={cloud} opacity={0.85} />)}
      {HILL_PATHS.map((path, index) => (
        <Path key={path} d={path} fill={hills[index]} />
      ))}
      {renderCopies(SHRUBS, <Path d={SHRUB_PATH} fill={shrub} />)}
      <Path d={GRASS_PATH} {...LINE_PROPS} stroke={shrub} strokeWidth={2} />
      {renderCopies(
        DAISIES,
        <G opacity={isNight ? 0.55 : 1}>
          {DAISY_PETAL_ANGLES.map((angle) => (
            <Circle key={angle} cy={-4} r={2.9} fill={ARTWORK_COLORS.white} transform={`rotate(${angle})`} />
          ))}
          <Circle r={2.4} fill={ARTWORK_COLORS.gold} />
        </G>,
      )}
    </Svg>
  );
});
