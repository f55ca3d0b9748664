import { type ReactNode, useEffect } from "react";
import { type StyleProp, View, type ViewStyle } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";

import { type ColorName, RADII } from "@/constants/theme";
import { createStylesHook, useColors } from "@/hooks/ui/use-theme";

const BAR_HEIGHT = 8;
const FILL_DURATION_MS = 500;

type ProgressBarProps = { label: string; fraction: number; color: ColorName; style?: StyleProp<ViewStyle> };

export function ProgressBar({ label, fraction, color, style }: ProgressBarProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const percentage = Math.round(fraction * 100);
  const fillPercentage = useSharedValue(percentage);
  const fillStyle = useAnimatedStyle(() => ({ width: `${fillPercentage.get()}%` }));
  useEffect(
    () => fillPercentage.set(withTiming(percentage, { duration: FILL_DURATION_MS })),
    [fillPercentage, percentage],
  );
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
      <Animated.View style={[styles.fill, { backgroundColor: colors[color] }, fillStyle]} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  track: { height: BAR_HEIGHT, overflow: "hidden", borderRadius: RADII.pill, backgroundColor: colors.border },
  fill: { height: BAR_HEIGHT, borderRadius: RADII.pill },
}));
