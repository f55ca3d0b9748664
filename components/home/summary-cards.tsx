import { memo, useDeferredValue, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { NextDateCard } from "@/components/milestones/next-date-card";
import { PlantCard } from "@/components/plant/plant-card";
import { SPACING } from "@/constants/theme";

/** The plant is the costliest part of Home, so it mounts after the note and does not render again with it. */
export const SummaryCards = memo(function SummaryCards(): ReactNode {
  const isMounted = useDeferredValue(true, false);
  if (!isMounted) return null;
  return (
    <View style={styles.row}>
      <PlantCard />
      <NextDateCard />
    </View>
  );
});

const styles = StyleSheet.create({ row: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.md } });
