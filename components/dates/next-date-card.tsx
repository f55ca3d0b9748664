import { getDayCount, selectFeaturedOccurrence } from "@lovesprig/core";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { Card } from "@/components/ui/card";
import { Icon, IconCircle } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { MAX_FONT_SCALE, SIZES, SPACING } from "@/constants/theme";
import { useClock } from "@/hooks/use-clock";
import { useResource } from "@/hooks/use-resource";
import { formatCalendarDate } from "@/services/format-time";

import { DayCountText } from "./day-count-text";

/** A longer label would wrap at the numeral size on a 320 dp screen. */
const MAX_NUMERAL_LABEL_LENGTH = "99 days since".length;

type NextDateCardProps = { style?: StyleProp<ViewStyle> };

export function NextDateCard({ style }: NextDateCardProps): ReactNode {
  const navigation = useNavigation();
  const milestones = useResource("milestones");
  const { today } = useClock();
  if (!milestones) return <Card style={[styles.card, style]} />;

  const openDates = (): void => navigation.navigate("Tabs", { screen: "Dates" });
  const occurrence = selectFeaturedOccurrence(milestones, today);
  if (!occurrence)
    return (
      <Card onPress={openDates} style={[styles.card, styles.emptyCard, style]}>
        <IconCircle name="calendar" size={SIZES.touchTarget} />
        <Text variant="label" color="primary" align="center" maxFontSizeMultiplier={MAX_FONT_SCALE.compact}>
          Add a special day
        </Text>
      </Card>
    );

  const { title } = occurrence.milestone;
  const count = getDayCount(occurrence.date, today);
  const formattedDate = formatCalendarDate(occurrence.date);
  return (
    <Card aria-label={`${title}, ${count.label}, ${formattedDate}`} onPress={openDates} style={[styles.card, style]}>
      <View style={styles.dateRow}>
        <Icon name="calendar" size={14} />
        <Text variant="caption" color="textMuted" maxFontSizeMultiplier={MAX_FONT_SCALE.compact} style={styles.date}>
          {formattedDate}
        </Text>
      </View>
      <Text variant="bodyBold" numberOfLines={1} maxFontSizeMultiplier={MAX_FONT_SCALE.compact}>
        {title}
      </Text>
      <DayCountText count={count} variant={count.label.length > MAX_NUMERAL_LABEL_LENGTH ? "title" : "numeral"} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: SIZES.summaryCard,
    justifyContent: "space-between",
    padding: SPACING.md,
    paddingBottom: SPACING.sm,
  },
  emptyCard: { alignItems: "center", justifyContent: "center", gap: SPACING.sm },
  dateRow: { flexDirection: "row", alignItems: "center", gap: SPACING.xs },
  date: { flexShrink: 1 },
});
