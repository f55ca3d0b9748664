import { listRoundDays, type CalendarDate, type MilestoneSchedule } from "@lovesprig/core";
import { t } from "@lovesprig/locales";
import type { ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";

import { Text } from "@/components/ui/text";
import { MAX_FONT_SCALE, SIZES, SPACING } from "@/constants/theme";
import { createStylesHook } from "@/hooks/ui/use-theme";
import { formatCalendarDate } from "@/services/formatting/format-time";

const TEXT_PROPS = { align: "center", maxFontSizeMultiplier: MAX_FONT_SCALE.compact } as const;

type RoundDaysProps = { milestone: MilestoneSchedule; today: CalendarDate };

/** An anniversary's coming round days, side by side. */
export function RoundDays({ milestone, today }: RoundDaysProps): ReactNode {
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const roundDays = listRoundDays(milestone, today, width / fontScale < SIZES.narrowWindowWidth ? 2 : 3);
  if (roundDays.length === 0) return null;
  return (
    <View style={styles.row}>
      {roundDays.map(({ date, count }) => (
        <View key={count} style={styles.column}>
          <Text variant="bodyBold" color={date === today ? "primary" : "text"} {...TEXT_PROPS}>
            {t("milestones.roundDay", { count })}
          </Text>
          <Text variant="caption" color="textMuted" {...TEXT_PROPS}>
            {date === today ? t("milestones.today") : formatCalendarDate(date)}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: {
    flexDirection: "row",
    marginTop: SPACING.md,
    paddingTop: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  column: { flex: 1 },
}));
