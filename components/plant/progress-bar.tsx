import type { ReactNode } from "react";
import { type StyleProp, View, type ViewStyle } from "react-native";

import { type ColorName, RADII } from "@/constants/theme";
import { createStylesHook, useColors } from "@/hooks/use-theme";

const BAR_HEIGHT = 8;

type ProgressBarProps = { label: string; fraction: number; color: ColorName; style?: StyleProp<ViewStyle> };

export function ProgressBar({ label, fraction, color, style }: ProgressBarProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const percentage = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={[styles.track, style]}
    >
      <View style={[styles.fill, { width: `${percentage}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  track: { height: BAR_HEIGHT, overflow: "hidden", borderRadius: RADII.pill, backgroundColor: colors.border },
  fill: { height: BAR_HEIGHT, borderRadius: RADII.pill },
}));
