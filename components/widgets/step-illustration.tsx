import type { ReactNode } from "react";
import { View } from "react-native";
import Svg, { Circle, G, Path, Rect } from "react-native-svg";

import type { ThemeColors } from "@/constants/theme";
import { useColors } from "@/hooks/ui/use-theme";
import { ICONS } from "@/widgets/widget-layout";

const SIDE = 76;
const APP_ICON_XS = [19, 29.5, 40, 50.5];
const LINE_PROPS = { fill: "none", strokeWidth: 1.8, strokeLinecap: "round", strokeLinejoin: "round" } as const;

function renderAppIcons(y: number, colors: ThemeColors): ReactNode {
  return APP_ICON_XS.map((x) => (
    <Rect key={x} x={x} y={y} width={7} height={7} rx={2.2} fill={colors.outline} opacity={0.4} />
  ));
}

function renderWidget(x: number, y: number, colors: ThemeColors, rotationDegrees = 0): ReactNode {
  return (
    <G transform={`translate(${x} ${y}) rotate(${rotationDegrees})`}>
      <Rect x={-12} y={-12} width={24} height={24} rx={6} fill={colors.primary} />
      <Path d={ICONS.heart.path} fill={colors.surface} transform="scale(0.55) translate(-12 -12)" />
    </G>
  );
}

/** A pointing hand whose fingertip is at `x`, `y`. */
function renderHand(x: number, y: number, colors: ThemeColors): ReactNode {
  return (
    <Path
      {...LINE_PROPS}
      d="M-3 15V2a3 3 0 0 1 6 0v7l8 1.5q3.5 1 3 5l-1.5 9H-1l-8-9.5q1.5-4 6 0z"
      transform={`translate(${x} ${y}) rotate(-14)`}
      fill={colors.surface}
      stroke={colors.text}
    />
  );
}

const SCENES = {
  hold: (colors: ThemeColors): ReactNode => (
    <>
      {renderAppIcons(21, colors)}
      <Circle cx={36} cy={46} r={12} fill={colors.primary} opacity={0.18} />
      <Circle cx={36} cy={46} r={7} fill={colors.primary} opacity={0.5} />
      {renderHand(36, 45, colors)}
    </>
  ),
  edit: (colors: ThemeColors): ReactNode => (
    <>
      {renderAppIcons(39, colors)}
      {renderAppIcons(50, colors)}
      {renderAppIcons(61, colors)}
      <Rect x={18} y={20} width={20} height={12} rx={6} fill={colors.primary} />
      <Path {...LINE_PROPS} d="M28 23v6M25 26h6" stroke={colors.surface} />
      {renderHand(35, 31, colors)}
    </>
  ),
  menu: (colors: ThemeColors): ReactNode => (
    <>
      <Rect x={18} y={22} width={40} height={39} rx={6} fill={colors.surfaceTint} />
      <Rect x={18} y={35} width={40} height={13} fill={colors.primary} />
      <Path {...LINE_PROPS} d="M24 29h1m6 0h17M24 54h1m6 0h14" stroke={colors.outline} />
      <Path {...LINE_PROPS} d="M23 40h3v3h-3zM31 41.5h12" stroke={colors.surface} />
      {renderHand(49, 43, colors)}
    </>
  ),
  search: (colors: ThemeColors): ReactNode => (
    <>
      <Rect x={18} y={21} width={40} height={12} rx={6} fill={colors.surfaceTint} />
      <Circle {...LINE_PROPS} cx={25} cy={26.5} r={2.4} stroke={colors.primary} />
      <Path {...LINE_PROPS} d="M27 28.5l1.3 1.3M33 27h16" stroke={colors.primary} />
      {renderWidget(38, 50, colors)}
      <Rect x={24} y={66} width={28} height={5} rx={2.5} fill={colors.primary} opacity={0.4} />
    </>
  ),
  drag: (colors: ThemeColors): ReactNode => (
    <>
      <Rect {...LINE_PROPS} x={19} y={21} width={24} height={24} rx={6} stroke={colors.outline} strokeDasharray="2 4" />
      {renderWidget(42, 43, colors, 9)}
      {renderHand(49, 50, colors)}
    </>
  ),
};

export type StepScene = keyof typeof SCENES;

type StepIllustrationProps = { scene: StepScene };

/** The top of a phone, showing one gesture. Decorative. */
export function StepIllustration({ scene }: StepIllustrationProps): ReactNode {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Svg width={SIDE} height={SIDE}>
        <Rect width={SIDE} height={SIDE} rx={14} fill={colors.surfaceTint} />
        <Path
          d="M14 76V18q0-10 10-10h28q10 0 10 10v58"
          fill={colors.surface}
          stroke={colors.outline}
          strokeWidth={1.5}
        />
        <Rect x={32} y={12} width={12} height={3} rx={1.5} fill={colors.outline} />
        {SCENES[scene](colors)}
      </Svg>
    </View>
  );
}
