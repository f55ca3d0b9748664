import { MAX_HEALTH, type Plant } from "@lovesprig/core";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { SummaryCard } from "@/components/ui/summary-card";
import { Text } from "@/components/ui/text";
import { SIZES, SPACING } from "@/constants/theme";
import { usePlant } from "@/hooks/use-plant";

import { AnimatedPlant } from "./animated-plant";
import { describePlant, STAGE_NAMES, STATE_APPEARANCES } from "./plant-labels";
import { ProgressBar } from "./progress-bar";
import { useGrowthEvent } from "./use-growth-event";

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
  const { label, color } = STATE_APPEARANCES[plant.state];
  return (
    <SummaryCard
      aria-label={`${describePlant(plant)}, health ${plant.health}`}
      onPress={() => navigation.navigate("Tabs", { screen: "Garden" })}
      style={styles.card}
    >
      <CardArtwork plant={plant} />
      <View style={styles.flexible}>
        <Text variant="bodyBold" numberOfLines={1}>
          {STAGE_NAMES[plant.stage]}
        </Text>
        <Text variant="label" color={color}>
          {label}
        </Text>
        <View style={styles.health}>
          <ProgressBar label="Health" fraction={plant.health / MAX_HEALTH} color={color} style={styles.flexible} />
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
