import { DECORATION_THRESHOLDS, DECORATIONS, FIRST_NOTE_BONUS_POINTS, GROWTH_POINTS_PER_NOTE } from "@lovesprig/core";
import { t } from "@lovesprig/locales";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { SPACING } from "@/constants/theme";
import { useTileWidth } from "@/hooks/plant/use-tile-width";

import { DecorationThumbnail } from "./decoration-thumbnail";

const THUMBNAIL_SIZE = 72;

type DecorationsSheetProps = { growthPoints: number; onClose: () => void };

export function DecorationsSheet({ growthPoints, onClose }: DecorationsSheetProps): ReactNode {
  const width = useTileWidth();
  return (
    <Sheet title={t("plant.decorations")} onClose={onClose}>
      <Text color="textMuted">
        {t("plant.decorationsExplanation", {
          notePoints: GROWTH_POINTS_PER_NOTE,
          bonusPoints: FIRST_NOTE_BONUS_POINTS,
        })}
      </Text>
      <View style={styles.grid}>
        {DECORATIONS.map((decoration) => {
          const points = DECORATION_THRESHOLDS[decoration] - growthPoints;
          const isEarned = points <= 0;
          return (
            <View key={decoration} accessible role="group" tabIndex={0} style={[styles.tile, { width }]}>
              <DecorationThumbnail decoration={decoration} size={THUMBNAIL_SIZE} isEarned={isEarned} />
              <Text variant="label" align="center">
                {t(`plant.decoration.${decoration}`)}
              </Text>
              <Text variant="caption" color={isEarned ? "success" : "textMuted"} align="center">
                {isEarned ? t("plant.decorationEarned") : t("plant.decorationPointsLeft", { points })}
              </Text>
            </View>
          );
        })}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", rowGap: SPACING.lg },
  tile: { alignItems: "center" },
});
