import { MAX_HEALTH, type Plant } from "@lovesprig/core";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { type StyleProp, StyleSheet, useWindowDimensions, View, type ViewStyle } from "react-native";

import { Card } from "@/components/ui/card";
import { Text } from "@/components/ui/text";
import { MAX_FONT_SCALE, SIZES, SPACING } from "@/constants/theme";
import { usePlant } from "@/hooks/use-plant";

import { AnimatedPlant } from "./animated-plant";
import { describePlant, STAGE_NAMES, STATE_APPEARANCES } from "./plant-labels";
import { ProgressBar } from "./progress-bar";
import { useGrowthEvent } from "./use-growth-event";

const NARROW_WINDOW_WIDTH = 360;
const ARTWORK_SIZE = { narrow: 46, regular: 62 };

type CardArtworkProps = { plant: Plant };

function CardArtwork({ plant }: CardArtworkProps): ReactNode {
  const size = useWindowDimensions().width < NARROW_WINDOW_WIDTH ? ARTWORK_SIZE.narrow : ARTWORK_SIZE.regular;
  const growthEvent = useGrowthEvent("home", plant.growthPoints);
  return (
    <View style={styles.artwork}>
      <AnimatedPlant plant={plant} size={size} growthEvent={growthEvent} />
    </View>
  );
}

type PlantCardProps = { style?: StyleProp<ViewStyle> };

export function PlantCard({ style }: PlantCardProps): ReactNode {
  const navigation = useNavigation();
  const plant = usePlant();
  if (!plant) return <Card style={[styles.card, style]} />;
  const { label, color } = STATE_APPEARANCES[plant.state];
  return (
    <Card
      aria-label={`${describePlant(plant)}, health ${plant.health}`}
      onPress={() => navigation.navigate("Tabs", { screen: "Garden" })}
      style={[styles.card, style]}
    >
      <View style={styles.summary}>
        <CardArtwork plant={plant} />
        <View>
          <Text variant="bodyBold" maxFontSizeMultiplier={MAX_FONT_SCALE.compact}>
            {STAGE_NAMES[plant.stage]}
          </Text>
          <Text variant="label" color={color} maxFontSizeMultiplier={MAX_FONT_SCALE.compact}>
            {label}
          </Text>
        </View>
      </View>
      <View style={styles.health}>
        <ProgressBar label="Health" fraction={plant.health / MAX_HEALTH} color={color} style={styles.bar} />
        <Text variant="label" maxFontSizeMultiplier={MAX_FONT_SCALE.compact}>
          {plant.health}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { minHeight: SIZES.summaryCard, justifyContent: "space-between", padding: SPACING.md },
  summary: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: SPACING.xs,
    marginRight: -SPACING.sm,
  },
  artwork: { marginTop: -SPACING.xs, marginLeft: -SPACING.xs },
  health: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  bar: { flex: 1 },
});
