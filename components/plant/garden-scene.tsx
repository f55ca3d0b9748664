import { clamp, getLocalTime, type Plant } from "@lovesprig/core";
import { t } from "@lovesprig/locales";
import { useEffect, type ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { RADII, SPACING } from "@/constants/theme";
import { useClock } from "@/hooks/device/use-clock";
import { useGrowthEvent } from "@/hooks/plant/use-growth-event";
import { playHaptic } from "@/hooks/ui/haptics";
import { useShowToast } from "@/hooks/ui/use-show-toast";

import { AnimatedPlant } from "./animated-plant";
import { Landscape } from "./artwork/landscape";
import { describePlant } from "./plant-labels";
import { getDayPeriod } from "./plant-status";

const PLANT_SIZE = { windowHeightFraction: 0.315, minimum: 180, maximum: 360 };

type GardenSceneProps = { plant: Plant };

export function GardenScene({ plant }: GardenSceneProps): ReactNode {
  const { now, timeZone } = useClock();
  const { height } = useWindowDimensions();
  const plantSize = Math.round(clamp(height * PLANT_SIZE.windowHeightFraction, PLANT_SIZE.minimum, PLANT_SIZE.maximum));
  const growthEvent = useGrowthEvent("garden", plant.growthPoints);
  const stageMessage =
    growthEvent === "newStage" ? t("plant.newStage", { stage: t(`plant.stage.${plant.stage}`) }) : null;
  const showToast = useShowToast();
  useEffect(() => {
    if (!stageMessage) return;
    playHaptic("success");
    showToast(stageMessage);
  }, [showToast, stageMessage]);

  return (
    <View accessible role="img" aria-label={describePlant(plant)} style={styles.scene}>
      <View style={StyleSheet.absoluteFill}>
        <Landscape period={getDayPeriod(getLocalTime(now, timeZone).hour)} />
      </View>
      <AnimatedPlant plant={plant} size={plantSize} growthEvent={growthEvent} />
    </View>
  );
}

const styles = StyleSheet.create({
  scene: {
    alignItems: "center",
    overflow: "hidden",
    paddingTop: SPACING.xl,
    paddingBottom: SPACING.xxl,
    borderRadius: RADII.dialog,
  },
});
