import type { ReactNode } from "react";
import { Circle, Ellipse, G, Path } from "react-native-svg";

import { renderMirrored } from "./copies";
import { LINE_PROPS } from "./geometry";
import type { SceneColors, Scenery } from "./scenery";

type GroundShadowProps = { colors: SceneColors; radius: number };

export function GroundShadow({ colors, radius }: GroundShadowProps): ReactNode {
  return <Ellipse rx={radius} ry={2 + radius / 14} fill={colors.ink} opacity={0.14} />;
}

type SmallFaceProps = { colors: SceneColors; transform: string };

/** About 14 units wide. */
export function SmallFace({ colors, transform }: SmallFaceProps): ReactNode {
  return (
    <G transform={transform}>
      {renderMirrored(
        <>
          <Ellipse cx={5.2} cy={2} rx={1.8} ry={1.1} fill={colors.blush} opacity={0.55} />
          <Circle cx={3.2} r={1.05} fill={colors.ink} />
        </>,
      )}
      <Path d="M-1.3 1.4Q0 3 1.3 1.4" {...LINE_PROPS} stroke={colors.ink} strokeWidth={0.8} />
    </G>
  );
}

type SnowCapProps = Pick<Scenery, "colors" | "season"> & { path: string; thickness?: number };

/** A line of snow along `path`, in winter only. */
export function SnowCap({ colors, season, path, thickness = 4 }: SnowCapProps): ReactNode {
  return season === "winter" && <Path d={path} {...LINE_PROPS} stroke={colors.white} strokeWidth={thickness} />;
}
