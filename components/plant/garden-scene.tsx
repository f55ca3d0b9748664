import { getLocalTime, listEarnedDecorations, type Plant } from "@lovesprig/core";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useReducedMotion } from "react-native-reanimated";

import { RADII } from "@/constants/theme";
import { useClock } from "@/hooks/device/use-clock";
import { useGrowthEvent } from "@/hooks/plant/use-growth-event";
import { useStreakCelebration } from "@/hooks/plant/use-streak-celebration";
import { useContentWidth } from "@/hooks/ui/use-content-width";
import { getSeason } from "@/services/plant/seasons";

import { AnimatedPlant } from "./animated-plant";
import { Landscape } from "./artwork/landscape";
import { SCENE_SIZE } from "./artwork/scenery";
import { Celebration } from "./celebration";
import { REWARD_DELAY_MS } from "./growth-effects";
import type { KeyframeAnimation } from "./keyframe-animation";
import { describePlant } from "./plant-labels";
import { getDayPeriod } from "./plant-status";

/** In scene units. The tree moves back to make room for its decorations. */
const PLANT_FRAMES = { alone: { size: 270, top: 54 }, decorated: { size: 210, top: 90 } };

const FADE_OUT_ANIMATION: KeyframeAnimation = {
  animationName: { from: { opacity: 1 }, to: { opacity: 0 } },
  animationDelay: REWARD_DELAY_MS,
  animationDuration: 900,
  animationFillMode: "both",
};

type GardenSceneProps = { plant: Plant };

export function GardenScene({ plant }: GardenSceneProps): ReactNode {
  const { now, today, timeZone } = useClock();
  const width = useContentWidth();
  const isMotionReduced = useReducedMotion();
  const growthEvent = useGrowthEvent("garden", plant.growthPoints);
  const streakGoal = useStreakCelebration(plant, growthEvent !== null);
  const decorationCount = listEarnedDecorations(plant.growthPoints).length;
  const newDecorationCount = growthEvent?.newDecorations.length ?? 0;
  const timeProps = { period: getDayPeriod(getLocalTime(now, timeZone).hour), season: getSeason(today, timeZone) };
  const frame = decorationCount > 0 ? PLANT_FRAMES.decorated : PLANT_FRAMES.alone;
  const scale = width / SCENE_SIZE;

  return (
    <View>
      <View
        accessible
        role="img"
        aria-label={describePlant(plant)}
        style={[styles.scene, { width, height: width, paddingTop: frame.top * scale }]}
      >
        <View style={StyleSheet.absoluteFill}>
          <Landscape {...timeProps} decorationCount={decorationCount} />
        </View>
        {/* The previous landscape fades out over the new one, which reveals the decorations without redrawing an SVG. */}
        {newDecorationCount > 0 && !isMotionReduced && (
          <Animated.View style={[StyleSheet.absoluteFill, FADE_OUT_ANIMATION]}>
            <Landscape {...timeProps} decorationCount={decorationCount - newDecorationCount} />
          </Animated.View>
        )}
        <AnimatedPlant
          plant={plant}
          size={Math.round(frame.size * scale)}
          growthEvent={growthEvent}
          isCelebrating={streakGoal !== null}
        />
      </View>
      <Celebration stage={plant.stage} growthEvent={growthEvent} streakGoal={streakGoal} />
    </View>
  );
}

const styles = StyleSheet.create({
  scene: { alignItems: "center", alignSelf: "center", overflow: "hidden", borderRadius: RADII.dialog },
});
