import { type ReactNode, useEffect } from "react";
import type { ViewProps } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";

const DURATION_MS = 220;

/** Fades in on mount. Reanimated skips the animation under reduced motion. */
export function FadeInView({ style, ...props }: ViewProps): ReactNode {
  const opacity = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => opacity.set(withTiming(1, { duration: DURATION_MS })), [opacity]);
  return <Animated.View {...props} style={[style, animatedStyle]} />;
}
