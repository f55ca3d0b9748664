import {
  DECORATIONS,
  getDecorationProgress,
  getStageProgress,
  listEarnedDecorations,
  MAX_HEALTH,
  PLANT_STAGES,
  type Plant,
} from "@lovesprig/core";
import { t } from "@lovesprig/locales";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Icon, type IconName } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { SPACING, type ColorName } from "@/constants/theme";
import { useClock } from "@/hooks/device/use-clock";

import { DecorationThumbnail } from "./decoration-thumbnail";
import { DecorationsSheet } from "./decorations-sheet";
import { STATE_APPEARANCES } from "./plant-labels";
import { getCareAdvice } from "./plant-status";
import { ProgressBar } from "./progress-bar";

const SILHOUETTE_SIZE = 48;

type MeterProps = {
  icon: IconName;
  color: ColorName;
  title: string;
  value: string;
  barLabel: string;
  fraction: number;
  caption: string;
  /** Shown beside the bar. */
  artwork?: ReactNode;
};

function Meter({ icon, color, title, value, barLabel, fraction, caption, artwork }: MeterProps): ReactNode {
  return (
    <View style={styles.meter}>
      <View style={styles.meterHeader}>
        <View style={styles.iconLabel}>
          <Icon name={icon} color={color} size={18} />
          <Text variant="heading">{title}</Text>
        </View>
        <Text variant="label" color={color}>
          {value}
        </Text>
      </View>
      <View style={styles.iconLabel}>
        <View style={styles.progress}>
          <ProgressBar label={barLabel} fraction={fraction} color={color} />
          <Text variant="caption" color="textMuted">
            {caption}
          </Text>
        </View>
        {artwork}
      </View>
    </View>
  );
}

type DecorationMeterProps = { growthPoints: number };

function DecorationMeter({ growthPoints }: DecorationMeterProps): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const progress = getDecorationProgress(growthPoints);
  return (
    <View>
      <Meter
        icon="flower"
        color="primary"
        title={t("plant.stage.tree")}
        value={t("plant.decorationCount", {
          number: listEarnedDecorations(growthPoints).length,
          total: DECORATIONS.length,
        })}
        barLabel={t("plant.growth")}
        fraction={progress?.fraction ?? 1}
        caption={
          progress
            ? t("plant.remainingDecorationPoints", {
                count: progress.remainingPoints,
                decoration: t(`plant.decoration.${progress.nextDecoration}`),
              })
            : t("plant.allDecorationsEarned")
        }
        artwork={
          progress && (
            <DecorationThumbnail decoration={progress.nextDecoration} size={SILHOUETTE_SIZE} isEarned={false} />
          )
        }
      />
      <Button
        label={t("plant.seeAllDecorations")}
        variant="text"
        isCompact
        onPress={() => setIsSheetOpen(true)}
        style={styles.sheetButton}
      />
      {isSheetOpen && <DecorationsSheet growthPoints={growthPoints} onClose={() => setIsSheetOpen(false)} />}
    </View>
  );
}

type PlantStatsProps = { plant: Plant };

export function PlantStats({ plant }: PlantStatsProps): ReactNode {
  const clock = useClock();
  const { icon, color } = STATE_APPEARANCES[plant.state];
  const progress = getStageProgress(plant.growthPoints);
  return (
    <Card style={styles.meters}>
      <Meter
        icon={icon}
        color={color}
        title={t(`plant.state.${plant.state}`)}
        value={t("plant.healthValue", { health: plant.health, maximum: MAX_HEALTH })}
        barLabel={t("plant.health")}
        fraction={plant.health / MAX_HEALTH}
        caption={getCareAdvice(plant, clock)}
      />
      {progress ? (
        <Meter
          icon="flower"
          color="primary"
          title={t(`plant.stage.${plant.stage}`)}
          value={t("plant.stageNumber", { number: PLANT_STAGES.indexOf(plant.stage) + 1, total: PLANT_STAGES.length })}
          barLabel={t("plant.growth")}
          fraction={progress.fraction}
          caption={t("plant.remainingPoints", {
            count: progress.remainingPoints,
            stage: t(`plant.stage.${progress.nextStage}`),
          })}
        />
      ) : (
        <DecorationMeter growthPoints={plant.growthPoints} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  meters: { gap: SPACING.lg },
  meter: { gap: SPACING.sm },
  meterHeader: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: SPACING.sm,
  },
  iconLabel: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  progress: { flex: 1, gap: SPACING.sm },
  sheetButton: { marginBottom: -SPACING.md },
});
