import type { ComponentProps, ReactNode } from "react";
import { StyleSheet, useWindowDimensions } from "react-native";

import { SIZES, SPACING } from "@/constants/theme";

import { Card } from "./card";

/** At a font scale of 1. */
const MIN_WIDTH = 130;

/** One of two cards in a wrapping row. They stack when large text needs the whole width. */
export function SummaryCard({ style, ...props }: ComponentProps<typeof Card>): ReactNode {
  return <Card {...props} style={[styles.card, { flexBasis: MIN_WIDTH * useWindowDimensions().fontScale }, style]} />;
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: SIZES.summaryCard,
    justifyContent: "center",
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
  },
});
