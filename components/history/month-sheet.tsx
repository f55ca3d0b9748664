import { getMonthStart, type CalendarDate } from "@lovesprig/core";
import { t } from "@lovesprig/locales";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Icon } from "@/components/ui/icon";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { MAX_FONT_SCALE, RADII, SIZES, SPACING } from "@/constants/theme";
import { useClock } from "@/hooks/device/use-clock";
import { useHistoryRange } from "@/hooks/history/use-history-range";
import { createStylesHook } from "@/hooks/ui/use-theme";
import { formatCalendarDate } from "@/services/formatting/format-time";
import { listMonthsByYear } from "@/services/history/history-periods";

type MonthSheetProps = {
  /** The first day of the selected month, or null for the current month. */
  value: CalendarDate | null;
  onChange: (month: CalendarDate | null) => void;
  onClose: () => void;
};

export function MonthSheet({ value, onChange, onClose }: MonthSheetProps): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const clock = useClock();
  const { pairingDate, firstReadableDate } = useHistoryRange(clock);
  const currentMonth = getMonthStart(clock.today);

  function renderMonth(month: CalendarDate): ReactNode {
    const name = formatCalendarDate(month, "monthAndYear");
    const isLocked = month < getMonthStart(firstReadableDate);
    const isSelected = month === (value ?? currentMonth);
    return (
      <View key={month} style={styles.cell}>
        <Touchable
          aria-label={isLocked ? t("history.lockedMonth", { month: name }) : name}
          onPress={() => {
            onClose();
            if (isLocked) navigation.navigate("Paywall");
            else onChange(month === currentMonth ? null : month);
          }}
          style={[styles.month, isSelected && styles.selectedMonth]}
        >
          {isLocked && <Icon name="lock-closed" size={12} color={isSelected ? "surface" : "primary"} />}
          <Text
            variant="bodyBold"
            color={isSelected ? "surface" : "primary"}
            maxFontSizeMultiplier={MAX_FONT_SCALE.compact}
          >
            {formatCalendarDate(month, "shortMonth")}
          </Text>
        </Touchable>
      </View>
    );
  }

  return (
    <Sheet title={t("history.jumpToMonth")} onClose={onClose}>
      {listMonthsByYear(pairingDate, clock.today).map(([year, months]) => (
        <View key={year}>
          <Text variant="label" color="textMuted" role="heading">
            {year}
          </Text>
          <View style={styles.months}>{months.map(renderMonth)}</View>
        </View>
      ))}
    </Sheet>
  );
}

const useStyles = createStylesHook((colors) => ({
  months: { flexDirection: "row", flexWrap: "wrap", marginHorizontal: -SPACING.xs },
  cell: { width: "25%", padding: SPACING.xs },
  month: {
    minHeight: SIZES.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.xs,
    borderRadius: RADII.control,
    backgroundColor: colors.surfaceTint,
  },
  selectedMonth: { backgroundColor: colors.primary },
}));
