import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions } from "react-native";

import { Card } from "@/components/ui/card";
import { RADII, SPACING } from "@/constants/theme";
import { WIDGET_KINDS } from "@/widgets/widget-definitions";
import type { WidgetPropsByKind } from "@/widgets/widget-props";

import { WIDGET_PREVIEW_SIZE, WidgetPreview } from "./widget-preview";

/** The page margins, the card's padding and border, and the gap between the widgets. */
const RESERVED_WIDTH = 2 * (SPACING.lg + SPACING.md + 1) + SPACING.md;

type WidgetPreviewRowProps = { widgets: WidgetPropsByKind };

/** Both widgets side by side, in a card as wide as the page. */
export function WidgetPreviewRow({ widgets }: WidgetPreviewRowProps): ReactNode {
  const size = Math.min(WIDGET_PREVIEW_SIZE, Math.floor((useWindowDimensions().width - RESERVED_WIDTH) / 2));
  return (
    <Card style={styles.card}>
      {WIDGET_KINDS.map((kind) => (
        <WidgetPreview key={kind} widget={widgets[kind]} size={size} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    justifyContent: "center",
    gap: SPACING.md,
    padding: SPACING.md,
    borderRadius: RADII.dialog,
  },
});
