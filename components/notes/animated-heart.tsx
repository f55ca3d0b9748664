import { type ReactNode, useEffect, useRef } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  Easing,
  interpolate,
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";

import { Icon } from "@/components/ui/icon";

const DURATION_MS = 750;

/** Offsets and scales are multiples of the heart's size. */
const PARTICLES = [
  { offsetX: -1.5, offsetY: -1.1, scale: 0.45 },
  { offsetX: -0.9, offsetY: -2.3, scale: 0.7 },
  { offsetX: -0.1, offsetY: -3.1, scale: 0.5 },
  { offsetX: 0.5, offsetY: -2.1, scale: 0.6 },
  { offsetX: 1.1, offsetY: -1.3, scale: 0.4 },
] as const;

type ParticleProps = (typeof PARTICLES)[number] & { size: number; progress: SharedValue<number> };

function Particle({ offsetX, offsetY, scale, size, progress }: ParticleProps): ReactNode {
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), [0, 0.15, 0.75, 1], [0, 1, 1, 0]),
    transform: [
      { translateX: offsetX * size * progress.get() },
      { translateY: offsetY * size * progress.get() },
      { rotate: `${offsetX * 20}deg` },
      { scale },
    ],
  }));
  return (
    <Animated.View style={[styles.particle, animatedStyle]}>
      <Icon name="heart" size={size} />
    </Animated.View>
  );
}

type AnimatedHeartProps = { isFilled: boolean; size: number; pulsesOnMount?: boolean };

/** Pulses and emits small hearts when `isFilled` becomes true. Reanimated skips this under reduced motion. */
export function AnimatedHeart({ isFilled, size, pulsesOnMount }: AnimatedHeartProps): ReactNode {
  const progress = useSharedValue(1);
  const wasFilled = useRef(isFilled && !pulsesOnMount);
  useEffect(() => {
    if (isFilled && !wasFilled.current) {
      progress.set(0);
      progress.set(withTiming(1, { duration: DURATION_MS, easing: Easing.out(Easing.quad) }));
    }
    wasFilled.current = isFilled;
  }, [isFilled, progress]);
  const pulseStyle = useAnimatedStyle(() => ({
    transform: [{ scale: interpolate(progress.get(), [0, 0.35, 0.7, 1], [0.6, 1.35, 0.92, 1]) }],
  }));
  return (
    <View aria-hidden style={styles.container}>
      {isFilled &&
        PARTICLES.map((particle) => <Particle key={particle.offsetX} {...particle} size={size} progress={progress} />)}
      <Animated.View style={pulseStyle}>
        <Icon name={isFilled ? "heart" : "heart-outline"} size={size} />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({ container: { pointerEvents: "none" }, particle: { position: "absolute" } });
