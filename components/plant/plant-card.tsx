import { MAX_HEALTH, type Plant } from "@lovesprig/core";
import { t } from "@lovesprig/locales";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { SummaryCard } from "@/components/ui/summary-card";
import { Text } from "@/components/ui/text";
import { SIZES, SPACING } from "@/constants/theme";
import { useGrowthEvent } from "@/hooks/plant/use-growth-event";
import { usePlant } from "@/hooks/plant/use-plant";

import { AnimatedPlant } from "./animated-plant";
import { describePlant, STATE_APPEARANCES } from "./plant-labels";
import { ProgressBar } from "./progress-bar";

const ARTWORK_SIZE = { narrow: 46, regular: 64 };

type CardArtworkProps = { plant: Plant };

function CardArtwork({ plant }: CardArtworkProps): ReactNode {
  const size = useWindowDimensions().width < SIZES.narrowWindowWidth ? ARTWORK_SIZE.narrow : ARTWORK_SIZE.regular;
  const growthEvent = useGrowthEvent("home", plant.growthPoints);
  return <AnimatedPlant plant={plant} size={size} growthEvent={growthEvent} />;
}

export function PlantCard(): ReactNode {
  const navigation = useNavigation();
  const plant = usePlant();
  if (!plant) return <SummaryCard />;
  const { color } = STATE_APPEARANCES[plant.state];
  return (
    <SummaryCard
      aria-label={t("plant.cardLabel", { description: describePlant(plant), health: plant.health })}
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
  health: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  flexible: { flex: 1 },
});
