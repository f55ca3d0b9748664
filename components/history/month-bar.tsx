import type { CalendarDate } from "@lovesprig/core";
import { t } from "@lovesprig/locales";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/button";
import { Text } from "@/components/ui/text";
import { MAX_FONT_SCALE, SPACING } from "@/constants/theme";
import { useContentWidth } from "@/hooks/ui/use-content-width";
import { formatCalendarDate } from "@/services/formatting/format-time";

type MonthBarProps = { month: CalendarDate; onClear: () => void };

/** Shown after a jump, because the list then omits the newer notes. */
export function MonthBar({ month, onClear }: MonthBarProps): ReactNode {
  return (
    <View style={[styles.bar, { width: useContentWidth() }]}>
      <Text variant="caption" color="textMuted" maxFontSizeMultiplier={MAX_FONT_SCALE.compact} style={styles.label}>
        {t("history.upToMonth", { month: formatCalendarDate(month, "monthAndYear") })}
      </Text>
      <Button
        label={t("history.newest")}
        icon="arrow-up"
        variant="text"
        isCompact
        onPress={onClear}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row", alignItems: "center", alignSelf: "center" },
  label: { flex: 1, paddingHorizontal: SPACING.xs },
  button: { paddingHorizontal: SPACING.xs },
});
