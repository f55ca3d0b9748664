import { getStageProgress, MAX_HEALTH, PLANT_STAGES, type Plant } from "@lovesprig/core";
import { t } from "@lovesprig/locales";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Card } from "@/components/ui/card";
import { Icon, type IconName } from "@/components/ui/icon";
import { SummaryCard } from "@/components/ui/summary-card";
import { Text } from "@/components/ui/text";
import { SPACING, type ColorName } from "@/constants/theme";
import { useClock } from "@/hooks/device/use-clock";
import { formatPastInstant } from "@/services/formatting/format-time";

import { STATE_APPEARANCES } from "./plant-labels";
import { getCareAdvice } from "./plant-status";
import { ProgressBar } from "./progress-bar";

type MeterProps = {
  icon: IconName;
  color: ColorName;
  title: string;
  value: string;
  barLabel: string;
  fraction: number;
  caption: string;
};

function Meter({ icon, color, title, value, barLabel, fraction, caption }: MeterProps): ReactNode {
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
      <ProgressBar label={barLabel} fraction={fraction} color={color} />
      <Text variant="caption" color="textMuted">
        {caption}
      </Text>
    </View>
  );
}

type StatTileProps = { icon: IconName; label: string; value: string; isWide?: boolean };

function StatTile({ icon, label, value, isWide }: StatTileProps): ReactNode {
  return (
    <SummaryCard
      accessible
      role="group"
      aria-label={`${label}: ${value}`}
      style={[styles.tile, isWide && styles.wideTile]}
    >
      <View style={styles.iconLabel}>
        <Icon name={icon} size={16} />
        <Text variant="label" color="textMuted">
          {label}
        </Text>
      </View>
      <Text variant="heading">{value}</Text>
    </SummaryCard>
  );
}

type PlantStatsProps = { plant: Plant };

export function PlantStats({ plant }: PlantStatsProps): ReactNode {
  const clock = useClock();
  const { icon, color } = STATE_APPEARANCES[plant.state];
  const progress = getStageProgress(plant.growthPoints);
  return (
    <>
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
        <Meter
          icon="flower"
          color="primary"
          title={t(`plant.stage.${plant.stage}`)}
          value={t("plant.stageNumber", { number: PLANT_STAGES.indexOf(plant.stage) + 1, total: PLANT_STAGES.length })}
          barLabel={t("plant.growth")}
          fraction={progress?.fraction ?? 1}
          caption={
            progress
              ? t("plant.remainingPoints", {
                  count: progress.remainingPoints,
                  stage: t(`plant.stage.${progress.nextStage}`),
                })
              : t("plant.fullyGrown")
          }
        />
      </Card>
      <View style={styles.tiles}>
        <StatTile icon="flame" label={t("plant.streak")} value={t("plant.streakDays", { count: plant.streakDays })} />
        <StatTile
          isWide
          icon="mail"
          label={t("plant.lastNote")}
          value={plant.lastNoteAt ? formatPastInstant(plant.lastNoteAt, clock) : t("plant.noneYet")}
        />
      </View>
    </>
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
  tiles: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.md },
  tile: { gap: SPACING.xs, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  // Takes all the spare width of a row, while a stacked neighbour still fills its own.
  wideTile: { flexGrow: 1000 },
});
