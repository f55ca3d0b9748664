import { type ReactNode, useId } from "react";
import { Circle, Defs, G, LinearGradient, Path, Rect, Stop } from "react-native-svg";

import { type Placement, renderCopies } from "./copies";
import { CLOUD_PATH, MOON_PATH, SPARKLE_PATH } from "./geometry";
import { type DayPeriod, SCENE_SIZE } from "./scenery";

/** `gradient` runs from the top to the horizon. */
const SKY_BY_PERIOD = {
  dawn: { gradient: ["#C9CDF4", "#FBDDE4", "#FFEFCF"], cloud: "#FFF8F4", light: "#FFD98A", lightPosition: "26 146" },
  day: { gradient: ["#A5DAF7", "#D3EEFA", "#F3FAEE"], cloud: "#FFFFFF", light: "#FFE07D", lightPosition: "44 84" },
  dusk: { gradient: ["#8F86CF", "#F0AFC3", "#FFD9A8"], cloud: "#FFDDD6", light: "#FFF0C2", lightPosition: "274 192" },
  night: { gradient: ["#1F2350", "#373970", "#665590"], cloud: "#4C4E88", light: "#FFF2C4", lightPosition: "44 84" },
} as const satisfies Record<DayPeriod, unknown>;

const CLOUDS: Placement[] = [
  [344, 126, 0.6],
  [22, 106, 0.55],
  [262, 66, 0.45],
];
const STARS: Placement[] = [
  [100, 66, 0.4],
  [126, 8, 0.25],
  [186, 48, 0.34],
  [266, 12, 0.3],
  [342, 52, 0.3],
  [84, 132, 0.3],
  [276, 126, 0.36],
  [14, 142, 0.3],
  [348, 140, 0.22],
  [136, 78, 0.22],
  [270, 76, 0.24],
  [70, 10, 0.22],
];

type SkyProps = { period: DayPeriod };

export function Sky({ period }: SkyProps): ReactNode {
  const gradientId = useId();
  const { gradient, cloud, light, lightPosition } = SKY_BY_PERIOD[period];
  const isNight = period === "night";
  return (
    <>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="0.58">
          {gradient.map((color, index) => (
            <Stop key={color} offset={index / (gradient.length - 1)} stopColor={color} />
          ))}
        </LinearGradient>
      </Defs>
      <Rect width={SCENE_SIZE} height={SCENE_SIZE} fill={`url(#${gradientId})`} />
      {isNight && renderCopies(STARS, <Path d={SPARKLE_PATH} fill={light} />)}
      <G transform={`translate(${lightPosition}) scale(0.85)`} fill={light}>
        <Circle r={40} opacity={isNight ? 0.05 : 0.2} />
        <Circle r={30} opacity={isNight ? 0.07 : 0.3} />
        {isNight ? <Path d={MOON_PATH} /> : <Circle r={21} />}
      </G>
      {renderCopies(CLOUDS, <Path d={CLOUD_PATH} fill={cloud} opacity={0.85} />)}
    </>
  );
}
