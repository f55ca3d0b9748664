import type { StrokeTool } from "@lovesprig/core";
import type { ReactNode } from "react";
import Svg, { Circle, Path } from "react-native-svg";

import { Icon } from "@/components/ui/icon";
import { INK_COLORS } from "@/constants/brush";
import type { ColorName } from "@/constants/theme";
import { useColors } from "@/hooks/ui/use-theme";

const ICON_SIZE = 22;
const ICON_NAMES = { pen: "pencil", brush: "brush", fill: "color-fill" } as const;
/** Ionicons has no marker and no eraser. */
const ICON_PATHS = {
  marker: {
    outline: "M7.5 11l-1 4 2.5 2.5 4-1M6.5 15L3 19h4.5L9 17.5M12 21h9",
    body: "M7.5 11l8-7.5q1.2-1 2.4 0l2.6 2.6q1 1.2 0 2.4l-7.5 8z",
  },
  eraser: {
    outline: "M8 9.5l-4 4q-1.4 1.5 0 3L7.5 20H20M11.5 20l3.5-3.5",
    body: "M8 9.5l5-5q1.5-1.4 3 0l4 4q1.4 1.5 0 3l-5 5z",
  },
};
const WHEEL_INK_NAMES = ["Red", "Orange", "Yellow", "Mint", "Sky", "Blue", "Purple", "Pink"] as const;
const WHEEL_RADIUS = 13;
const WHEEL_ARC_LENGTH = (2 * Math.PI * WHEEL_RADIUS) / WHEEL_INK_NAMES.length;

export type ToolName = StrokeTool | "eraser";

type ToolIconProps = { name: ToolName; color: ColorName };

export function ToolIcon({ name, color }: ToolIconProps): ReactNode {
  const stroke = useColors()[color];
  if (name !== "marker" && name !== "eraser") return <Icon name={ICON_NAMES[name]} size={ICON_SIZE} color={color} />;
  const strokeProps = { stroke, strokeWidth: 1.8, strokeLinecap: "round", strokeLinejoin: "round" } as const;
  return (
    <Svg width={24} height={24} viewBox="0 0 24 24">
      <Path {...strokeProps} fill="none" d={ICON_PATHS[name].outline} />
      <Path {...strokeProps} fill={stroke} d={ICON_PATHS[name].body} />
    </Svg>
  );
}

type ColorWheelIconProps = { inkColor: string };

export function ColorWheelIcon({ inkColor }: ColorWheelIconProps): ReactNode {
  return (
    <Svg width={32} height={32} viewBox="-16 -16 32 32">
      {WHEEL_INK_NAMES.map((name, index) => (
        <Circle
          key={name}
          r={WHEEL_RADIUS}
          fill="none"
          stroke={INK_COLORS[name]}
          strokeWidth={4.5}
          strokeDasharray={[WHEEL_ARC_LENGTH, WHEEL_ARC_LENGTH * WHEEL_INK_NAMES.length]}
          transform={`rotate(${(360 * index) / WHEEL_INK_NAMES.length})`}
        />
      ))}
      <Circle r={7.5} fill={inkColor} stroke={useColors().outline} strokeWidth={0.75} />
    </Svg>
  );
}
