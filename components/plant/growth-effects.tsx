import { memo, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import Animated from "react-native-reanimated";
import Svg, { Path } from "react-native-svg";

import { GROWTH_EVENT_DURATION_MS } from "@/hooks/plant/use-growth-event";

import { DROP_PATH, HEART_PATH, LINE_PROPS, SPARKLE_PATH } from "./artwork/geometry";
import { ARTWORK_COLORS } from "./artwork/palette";
import type { KeyframeAnimation } from "./keyframe-animation";

const { blush, cream, gold, lilac, lilacShade, water } = ARTWORK_COLORS;

// Positions and sizes are fractions of the artwork's side.
const DROP_OFFSETS_X = [-0.12, -0.22, -0.06, -0.17, -0.26, -0.1, -0.2, -0.14];
const DROP_START_Y = 0.2;
const DROP_TIMING_MS = { delay: 450, interval: 110, duration: 600 };
const CONFETTI_COUNT = 15;
/** Centred on straight up; the gap keeps the pot's face clear. */
const CONFETTI_ARC_RADIANS = 1.3 * Math.PI;
const CONFETTI_COLORS = [blush, gold, lilac, gold];
/** When the watering has nearly ended. */
export const REWARD_DELAY_MS = 1500;
const CONFETTI_TIMING_MS = { interval: 120, duration: 1700 };

type SpriteProps = { x: number; y: number; size: number; animation: KeyframeAnimation; children: ReactNode };

/** A 20×20 drawing centred on `x` and `y`, transparent outside its animation. */
function Sprite({ x, y, size, animation, children }: SpriteProps): ReactNode {
  return (
    <Animated.View style={[styles.sprite, { left: x - size / 2, top: y - size / 2 }, animation]}>
      <Svg width={size} height={size} viewBox="-10 -10 20 20">
        {children}
      </Svg>
    </Animated.View>
  );
}

const POUR_ANIMATION: KeyframeAnimation = {
  animationName: {
    "0%": { opacity: 0, transform: [{ rotate: "12deg" }] },
    "12%": { opacity: 1, transform: [{ rotate: "0deg" }] },
    "26%": { opacity: 1, transform: [{ rotate: "-34deg" }] },
    "70%": { opacity: 1, transform: [{ rotate: "-40deg" }] },
    "86%": { opacity: 1, transform: [{ rotate: "0deg" }] },
    "100%": { opacity: 0, transform: [{ rotate: "8deg" }] },
  },
  animationDuration: GROWTH_EVENT_DURATION_MS.watered,
};

/** `soilY` is a fraction of `size`. */
type WateringEffectProps = { size: number; soilY: number };

export const WateringEffect = memo(function WateringEffect({ size, soilY }: WateringEffectProps): ReactNode {
  return (
    <>
      {DROP_OFFSETS_X.map((offsetX, index) => (
        <Sprite
          key={offsetX}
          x={0.67 * size}
          y={DROP_START_Y * size}
          size={0.06 * size}
          animation={{
            animationName: {
              "0%": { opacity: 0, transform: [{ translateX: 0 }, { translateY: 0 }] },
              "15%": { opacity: 1 },
              "85%": { opacity: 1 },
              "100%": {
                opacity: 0,
                transform: [{ translateX: offsetX * size }, { translateY: (soilY - DROP_START_Y) * size }],
              },
            },
            animationDelay: DROP_TIMING_MS.delay + index * DROP_TIMING_MS.interval,
            animationDuration: DROP_TIMING_MS.duration,
            animationTimingFunction: "ease-in",
          }}
        >
          <Path d={DROP_PATH} fill={water} stroke={cream} strokeWidth={1.5} transform="scale(0.9)" />
        </Sprite>
      ))}
      <Sprite x={0.83 * size} y={0.14 * size} size={0.34 * size} animation={POUR_ANIMATION}>
        <Path d="M5-2C10-4 10.5 3 5.6 3.4M-2 3.4L-7.4-1.8" {...LINE_PROPS} stroke={lilacShade} strokeWidth={1.5} />
        <Path d="M-9.6-1.2L-6.8-4.2L-6.2-0.6Z" fill={gold} stroke={gold} strokeWidth={0.7} strokeLinejoin="round" />
        <Path d="M-2-3.6H5.2L6.2 4.4Q6.4 6 4.8 6H-1.6Q-3.2 6-3 4.4Z" fill={lilac} />
        <Path d="M-2-3.6H5.2" {...LINE_PROPS} stroke={lilacShade} strokeWidth={1.3} />
        <Path d={HEART_PATH} fill={cream} transform="translate(1.6 1.6) scale(0.22)" />
      </Sprite>
    </>
  );
});

type ConfettiEffectProps = { size: number; delayMs: number };

export const ConfettiEffect = memo(function ConfettiEffect({ size, delayMs }: ConfettiEffectProps): ReactNode {
  return Array.from({ length: CONFETTI_COUNT }, (_, index) => {
    const angle = CONFETTI_ARC_RADIANS * (index / (CONFETTI_COUNT - 1) - 0.5);
    const distance = (0.38 + 0.07 * (index % 3)) * size;
    const translateX = Math.sin(angle) * distance;
    const translateY = -Math.cos(angle) * distance * 0.85;
    return (
      <Sprite
        key={index}
        x={0.5 * size}
        y={0.42 * size}
        size={0.085 * size}
        animation={{
          animationName: {
            "0%": { opacity: 1, transform: [{ translateX: 0 }, { translateY: 0 }, { scale: 0.2 }] },
            "55%": { opacity: 1, transform: [{ translateX }, { translateY }, { scale: 1 }] },
            "100%": {
              opacity: 0,
              transform: [{ translateX }, { translateY: translateY + 0.08 * size }, { scale: 0.7 }],
            },
          },
          animationDelay: delayMs + (index % 3) * CONFETTI_TIMING_MS.interval,
          animationDuration: CONFETTI_TIMING_MS.duration,
          animationTimingFunction: "ease",
        }}
      >
        <Path d={index % 2 === 0 ? HEART_PATH : SPARKLE_PATH} fill={CONFETTI_COLORS[index % CONFETTI_COLORS.length]} />
      </Sprite>
    );
  });
});

const styles = StyleSheet.create({ sprite: { position: "absolute", opacity: 0, pointerEvents: "none" } });
