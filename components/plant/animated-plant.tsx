import type { Plant, PlantState } from "@lovesprig/core";
import { Fragment, type ReactNode } from "react";
import { View } from "react-native";
import { useReducedMotion } from "react-native-reanimated";

import { useIsScreenVisible } from "@/hooks/device/use-is-screen-visible";
import type { GrowthEvent } from "@/hooks/plant/use-growth-event";

import { getSoilY, VIEW_SIZE } from "./artwork/geometry";
import { ConfettiEffect, REWARD_DELAY_MS, WateringEffect } from "./growth-effects";
import type { KeyframeAnimation } from "./keyframe-animation";
import { PlantArtwork } from "./plant-artwork";

function createSwayAnimation(angleDegrees: number, durationMs: number): KeyframeAnimation {
  return {
    animationName: {
      from: { transform: [{ rotate: `${-angleDegrees}deg` }] },
      to: { transform: [{ rotate: `${angleDegrees}deg` }] },
    },
    animationDuration: durationMs,
    // Starts upright, where the plant rests while the screen is hidden.
    animationDelay: -durationMs / 2,
    animationDirection: "alternate",
    animationIterationCount: "infinite",
    animationTimingFunction: "ease-in-out",
  };
}

const SWAY_BY_STATE: Record<PlantState, KeyframeAnimation> = {
  healthy: createSwayAnimation(2.4, 2200),
  thirsty: createSwayAnimation(1.4, 3000),
  wilted: createSwayAnimation(0.7, 4000),
};

type AnimatedPlantProps = { plant: Plant; size: number; growthEvent: GrowthEvent | null; isCelebrating?: boolean };

export function AnimatedPlant({
  plant: { stage, state, growthPoints, potDesign },
  size,
  growthEvent,
  isCelebrating = false,
}: AnimatedPlantProps): ReactNode {
  const isMotionReduced = useReducedMotion();
  const isAnimated = useIsScreenVisible() && !isMotionReduced;
  return (
    <View aria-hidden>
      <PlantArtwork
        stage={stage}
        state={state}
        size={size}
        potDesign={potDesign}
        isDelighted={growthEvent !== null || isCelebrating}
        foliageStyle={isAnimated && SWAY_BY_STATE[state]}
      />
      {isAnimated && growthEvent && (
        <Fragment key={growthPoints}>
          <WateringEffect size={size} soilY={getSoilY(stage) / VIEW_SIZE} />
          {growthEvent.kind !== "watered" && <ConfettiEffect size={size} delayMs={REWARD_DELAY_MS} />}
        </Fragment>
      )}
      {isAnimated && isCelebrating && <ConfettiEffect size={size} delayMs={0} />}
    </View>
  );
}
