import { DECORATIONS } from "@lovesprig/core";
import { memo, type ReactNode } from "react";
import Svg, { G } from "react-native-svg";

import type { Season } from "@/services/plant/seasons";

import { DECORATION_LAYOUTS, DECORATIONS_BY_DEPTH } from "./decoration-layouts";
import { AirDetails, Land } from "./land";
import { createScenery, type DayPeriod, SCENE_SIZE } from "./scenery";
import { Sky } from "./sky";

/** `decorationCount` selects that many of the first `DECORATIONS`. */
type LandscapeProps = { period: DayPeriod; season: Season; decorationCount: number };

/** Fills its square parent. */
export const Landscape = memo(function Landscape({ period, season, decorationCount }: LandscapeProps): ReactNode {
  const scenery = createScenery(season, period);
  const earnedDecorations = DECORATIONS_BY_DEPTH.filter(
    (decoration) => DECORATIONS.indexOf(decoration) < decorationCount,
  );

  function renderDecorations(layer: "sky" | "land"): ReactNode {
    return earnedDecorations.map((decoration) => {
      const { Artwork, x, y, isInSky } = DECORATION_LAYOUTS[decoration];
      return (
        layer === (isInSky ? "sky" : "land") && (
          <G key={decoration} transform={`translate(${x} ${y})`}>
            <Artwork {...scenery} />
          </G>
        )
      );
    });
  }

  return (
    <Svg width="100%" height="100%" viewBox={`0 0 ${SCENE_SIZE} ${SCENE_SIZE}`}>
      <Sky period={period} />
      {renderDecorations("sky")}
      <Land {...scenery} />
      {renderDecorations("land")}
      <AirDetails {...scenery} />
    </Svg>
  );
});
