import type { ReactNode } from "react";
import { Circle, Ellipse, G, Path, Rect } from "react-native-svg";

import { renderMirrored } from "./copies";
import { CLOUD_PATH, HEART_PATH, LINE_PROPS } from "./geometry";
import { DAYLIGHT_COLORS, LAMP_COLOR, type SceneColors, type Scenery } from "./scenery";

const RAINBOW_COLOR_NAMES = ["rose", "fur", "gold", "leafLight", "water", "lilac"] as const;

/** The right half of the garland; `y` lies on its cord. */
const LANTERNS = [
  { x: 22, y: 9, color: "gold", shade: "goldShade" },
  { x: 56, y: 19.4, color: "potLight", shade: "blush" },
  { x: 90, y: 23, color: "lilac", shade: "lilacShade" },
  { x: 124, y: 19.4, color: "gold", shade: "goldShade" },
  { x: 156, y: 9.6, color: "potLight", shade: "blush" },
] as const;

function renderRainbowBands(
  colors: Pick<SceneColors, (typeof RAINBOW_COLOR_NAMES)[number]>,
  outerRadius: number,
  bandWidth: number,
): ReactNode {
  return RAINBOW_COLOR_NAMES.map((name, index) => {
    const radius = outerRadius - index * bandWidth;
    return (
      <Path
        key={name}
        d={`M${-radius} 0A${radius} ${radius} 0 0 1 ${radius} 0v6`}
        fill="none"
        stroke={colors[name]}
        strokeWidth={bandWidth + 0.3}
      />
    );
  });
}

/** A rainbow is light, so it fades at night instead of darkening. */
export function Rainbow({ isLit }: Scenery): ReactNode {
  return <G opacity={isLit ? 0.38 : 0.55}>{renderRainbowBands(DAYLIGHT_COLORS, 140, 4.6)}</G>;
}

export function RainbowThumbnail({ colors }: Scenery): ReactNode {
  return (
    <>
      {renderRainbowBands(colors, 40, 4.4)}
      {renderMirrored(<Path d={CLOUD_PATH} fill={colors.waterLight} transform="translate(29 7) scale(0.58)" />)}
    </>
  );
}

export function Balloon({ colors, isLit }: Scenery): ReactNode {
  return (
    <G transform="rotate(5)">
      <Path d="M-6-16L-4-6M6-16L4-6" {...LINE_PROPS} stroke={colors.barkShade} strokeWidth={0.9} />
      {isLit && (
        <>
          <Circle cy={-12} r={8} fill={LAMP_COLOR} opacity={0.25} />
          <Ellipse cy={-12} rx={2} ry={3} fill={LAMP_COLOR} />
        </>
      )}
      <Path d="M-6-16C-12-23-20-28-20-38C-20-62 20-62 20-38C20-28 12-23 6-16Z" fill={colors.rose} />
      <Path d="M-4-16C-17-34-16-55 0-56C16-55 17-34 4-16Z" fill={colors.cream} />
      <Path d="M-1.5-16C-7-34-7-52 0-56C7-52 7-34 1.5-16Z" fill={colors.pink} />
      <Path d="M6-16C12-23 20-28 20-38C20-47 15-52 9-55C18-42 12-28 2-16Z" fill={colors.heart} opacity={0.25} />
      <Path
        d="M-19-33Q-14-27-10-31Q-5-25 0-30Q5-25 10-31Q14-27 19-33"
        {...LINE_PROPS}
        stroke={colors.goldShade}
        strokeWidth={1.3}
      />
      <Path d={HEART_PATH} fill={colors.heart} transform="translate(0 -40) scale(0.66)" />
      <Rect x={-7} y={-17.5} width={14} height={3} rx={1.5} fill={colors.goldShade} />
      <Path d="M-5.5-7H5.5L4.4-1Q4 0 3 0H-3Q-4 0-4.4-1Z" fill={colors.wood} />
      <Path d="M-5.5-6.6H5.5" {...LINE_PROPS} stroke={colors.bark} strokeWidth={1.8} />
    </G>
  );
}

export function Lanterns({ colors, isLit }: Scenery): ReactNode {
  // A lit lantern is its own light source, so the period's tint does not apply.
  const paperColors = isLit ? DAYLIGHT_COLORS : colors;
  return renderMirrored(
    <>
      <Path d="M0-2Q90 48 180-2" {...LINE_PROPS} stroke={colors.bark} strokeWidth={1.2} />
      {LANTERNS.map(({ x, y, color, shade }) => (
        <G key={x} transform={`translate(${x} ${y + 12})`}>
          {isLit && (
            <G fill={LAMP_COLOR}>
              <Circle r={17} opacity={0.1} />
              <Circle r={12.5} opacity={0.18} />
            </G>
          )}
          <Path d="M0-12V-7M0 8V13" {...LINE_PROPS} stroke={colors.bark} strokeWidth={1.1} />
          <Rect x={-3.4} y={-8.8} width={6.8} height={17.6} rx={1.2} fill={colors.barkShade} />
          <Ellipse rx={8.8} ry={7.4} fill={paperColors[shade]} />
          <Ellipse rx={6} ry={7.4} fill={paperColors[color]} />
          <Ellipse rx={isLit ? 3.4 : 2.2} ry={6.6} fill={paperColors.cream} opacity={isLit ? 0.95 : 0.55} />
        </G>
      ))}
    </>,
  );
}
