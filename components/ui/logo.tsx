import type { ReactNode } from "react";
import Svg, { Path } from "react-native-svg";

import { LOGO_COLORS, LOGO_SHAPES, LOGO_VIEW_SIZE } from "@/constants/logo-geometry";

type LogoProps = { size: number };

/** Decorative: the app's name is always beside it. */
export function Logo({ size }: LogoProps): ReactNode {
  return (
    <Svg width={size} height={size} viewBox={`0 0 ${LOGO_VIEW_SIZE} ${LOGO_VIEW_SIZE}`} aria-hidden>
      {LOGO_SHAPES.map(({ part, path, strokeWidth }) =>
        strokeWidth ? (
          <Path
            key={path}
            d={path}
            fill="none"
            stroke={LOGO_COLORS[part]}
            strokeWidth={strokeWidth}
            strokeLinecap="round"
          />
        ) : (
          <Path key={path} d={path} fill={LOGO_COLORS[part]} />
        ),
      )}
    </Svg>
  );
}
