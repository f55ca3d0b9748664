import { t } from "@lovesprig/locales";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { MAX_FONT_SCALE, RADII, SPACING } from "@/constants/theme";
import { playHaptic } from "@/hooks/ui/haptics";
import { createStylesHook } from "@/hooks/ui/use-theme";

type NextNoteButtonProps = { remainingCount: number; onPress: () => void };

/** Lies on the top right corner of Home's note. */
export function NextNoteButton({ remainingCount, onPress }: NextNoteButtonProps): ReactNode {
  const styles = useStyles();
  const hasMore = remainingCount > 0;
  const color = hasMore ? "surface" : "primary";
  return (
    <Touchable
      onPress={() => {
        playHaptic("selection");
        onPress();
      }}
      style={styles.target}
    >
      <View style={[styles.pill, hasMore && styles.filledPill]}>
        <Text variant="label" color={color} maxFontSizeMultiplier={MAX_FONT_SCALE.compact}>
          {hasMore ? t("home.moreNew", { count: remainingCount }) : t("home.backToLatest")}
        </Text>
        <Icon name="chevron-forward" size={14} color={color} />
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  target: { position: "absolute", top: 0, right: 0, padding: 10 },
  pill: {
    flexDirection: "row",
    alignItems: "center",
    gap: 2,
    paddingVertical: 5,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.sm,
    borderRadius: RADII.pill,
    backgroundColor: colors.surfaceTint,
  },
  filledPill: { backgroundColor: colors.primary },
}));
