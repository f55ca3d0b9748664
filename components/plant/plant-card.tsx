import { MAX_HEALTH, type Plant } from "@lovesprig/core";
import { t } from "@lovesprig/locales";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { Icon } from "@/components/ui/icon";
import { SummaryCard } from "@/components/ui/summary-card";
import { Text } from "@/components/ui/text";
import { MAX_FONT_SCALE, SIZES, SPACING } from "@/constants/theme";
import { useGrowthEvent } from "@/hooks/plant/use-growth-event";
import { usePlant } from "@/hooks/plant/use-plant";

import { AnimatedPlant } from "./animated-plant";
import { describePlant, STATE_APPEARANCES } from "./plant-labels";
import { ProgressBar } from "./progress-bar";

const ARTWORK_SIZE = { narrow: 46, aboveStreak: 50, regular: 64 };

type CardArtworkProps = { plant: Plant };

function CardArtwork({ plant }: CardArtworkProps): ReactNode {
  const hasStreak = plant.streakDays > 0;
  const isCompact = useWindowDimensions().width < SIZES.narrowWindowWidth;
  const width = isCompact ? ARTWORK_SIZE.narrow : ARTWORK_SIZE.regular;
  const growthEvent = useGrowthEvent("home", plant.growthPoints);
  return (
    <View style={[styles.artwork, { minWidth: width }]}>
      <AnimatedPlant
        plant={plant}
        size={hasStreak ? Math.min(width, ARTWORK_SIZE.aboveStreak) : width}
        growthEvent={growthEvent}
      />
      {hasStreak && (
        <View style={styles.streak}>
          <Icon name="flame" size={13} />
          <Text variant="label" color="primary" maxFontSizeMultiplier={MAX_FONT_SCALE.compact}>
            {plant.streakDays}
          </Text>
        </View>
      )}
    </View>
  );
}

export function PlantCard(): ReactNode {
  const navigation = useNavigation();
  const plant = usePlant();
  if (!plant) return <SummaryCard />;
  const { color } = STATE_APPEARANCES[plant.state];
  const labelValues = { description: describePlant(plant), health: plant.health, count: plant.streakDays };
  return (
    <SummaryCard
      aria-label={
        plant.streakDays > 0 ? t("plant.cardLabelWithStreak", labelValues) : t("plant.cardLabel", labelValues)
      }
      onPress={() => navigation.navigate("Tabs", { screen: "Garden" })}
      style={styles.card}
    >
      <CardArtwork plant={plant} />
      <View style={styles.flexible}>
        <Text variant="bodyBold" numberOfLines={1}>
          {t(`plant.stage.${plant.stage}`)}
        </Text>
        <Text variant="label" color={color}>
          {t(`plant.state.${plant.state}`)}
        </Text>
        <View style={styles.health}>
          <ProgressBar
            label={t("plant.health")}
            fraction={plant.health / MAX_HEALTH}
            color={color}
            style={styles.flexible}
          />
          <Text variant="label">{plant.health}</Text>
        </View>
      </View>
    </SummaryCard>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", gap: SPACING.xs, paddingLeft: SPACING.xs },
  artwork: { alignItems: "center" },
  streak: { flexDirection: "row", alignItems: "center" },
  health: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  flexible: { flex: 1 },
});
