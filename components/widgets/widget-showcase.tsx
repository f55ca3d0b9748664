import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { RADII, SIZES, SPACING } from "@/constants/theme";
import { WALLPAPER_COLORS } from "@/constants/widget-styles";
import { useScheme } from "@/hooks/ui/use-theme";
import type { WidgetKind } from "@/services/platform";
import { designWidget, type WidgetSource } from "@/widgets/design-widget";
import { FAMILY_SIZES, isLockScreenFamily, type WidgetFamily } from "@/widgets/widget-definitions";

import { WidgetPreview } from "./widget-preview";

const GRID_WIDTH = FAMILY_SIZES.systemMedium.width;
const COLUMN_GAP = GRID_WIDTH - 2 * FAMILY_SIZES.systemSmall.width;
/** The page margins and the wallpaper's padding. */
const RESERVED_WIDTH = 4 * SPACING.lg;

export type ShowcaseRows = [kind: WidgetKind, family: WidgetFamily][][];

const HOME_SCREEN_ROWS: ShowcaseRows = [
  [["note", "systemMedium"]],
  [
    ["plant", "systemSmall"],
    ["date", "systemSmall"],
  ],
];

type WidgetShowcaseProps = { source: WidgetSource; rows?: ShowcaseRows };

/** Pictures of widgets on a wallpaper as wide as the page. Without `rows`, as much of a home screen as the window allows. */
export function WidgetShowcase({ source, rows: requestedRows }: WidgetShowcaseProps): ReactNode {
  const scheme = useScheme();
  const { width, height } = useWindowDimensions();
  const rows = requestedRows ?? (height < SIZES.shortWindowHeight ? HOME_SCREEN_ROWS.slice(0, 1) : HOME_SCREEN_ROWS);
  const scale = Math.min(1, (width - RESERVED_WIDTH) / GRID_WIDTH);
  const isLockScreen = rows.flat().some(([, family]) => isLockScreenFamily(family));
  return (
    <LinearGradient colors={WALLPAPER_COLORS[isLockScreen ? "lockScreen" : scheme]} style={styles.wallpaper}>
      {rows.map((row, index) => (
        <View key={index} style={[styles.row, { gap: (isLockScreen ? SPACING.lg : COLUMN_GAP) * scale }]}>
          {row.map(([kind, family]) => (
            <WidgetPreview
              key={kind + family}
              layout={designWidget(source, { kind, family, scheme, size: FAMILY_SIZES[family] })}
              scale={scale}
            />
          ))}
        </View>
      ))}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  wallpaper: { gap: SPACING.lg, padding: SPACING.lg, borderRadius: RADII.dialog },
  row: { flexDirection: "row", justifyContent: "center" },
});
