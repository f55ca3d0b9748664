import { selectFeaturedOccurrence } from "@lovesprig/core";
import { t } from "@lovesprig/locales";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { Icon, IconCircle } from "@/components/ui/icon";
import { SummaryCard } from "@/components/ui/summary-card";
import { Text } from "@/components/ui/text";
import { SPACING } from "@/constants/theme";
import { useClock } from "@/hooks/device/use-clock";
import { useResource } from "@/hooks/sync/use-resource";
import { formatCalendarDate } from "@/services/formatting/format-time";
import { getDayCount } from "@/services/milestones/day-count";

import { DayCountText } from "./day-count-text";
import { ICON_BY_KIND } from "./kind-icons";

const EMPTY_ICON_SIZE = 34;
// On a 320 dp screen, a longer label does not fit one line at the numeral size, and at the title size.
const MAX_NUMERAL_LABEL_LENGTH = "in 999 days".length;
const MAX_TITLE_LABEL_LENGTH = "999 days since".length;
/** From this window width per unit of font scale, every label fits one line. */
const MIN_WIDE_SCALED_WIDTH = 375;

export function NextDateCard(): ReactNode {
  const navigation = useNavigation();
  const milestones = useResource("milestones");
  const { today } = useClock();
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width / fontScale < MIN_WIDE_SCALED_WIDTH;
  if (!milestones) return <SummaryCard />;

  const openDates = (): void => navigation.navigate("Tabs", { screen: "Dates" });
  const occurrence = selectFeaturedOccurrence(milestones, today);
  if (!occurrence)
    return (
      <SummaryCard onPress={openDates} style={styles.emptyCard}>
        <IconCircle name="calendar" size={EMPTY_ICON_SIZE} />
        <Text variant="label" color="primary" align="center">
          {t("milestones.addADate")}
        </Text>
      </SummaryCard>
    );

  const { title, kind } = occurrence.milestone;
  const count = getDayCount(occurrence.date, today);
  return (
    <SummaryCard aria-label={`${title}, ${count.label}, ${formatCalendarDate(occurrence.date)}`} onPress={openDates}>
      <View style={styles.titleRow}>
        {!isNarrow && <Icon name={ICON_BY_KIND[kind]} size={15} />}
        <Text variant={isNarrow ? "label" : "bodyBold"} numberOfLines={1} style={styles.title}>
          {title}
        </Text>
      </View>
      <DayCountText
        count={count}
        variant={count.label.length > MAX_NUMERAL_LABEL_LENGTH ? "title" : "numeral"}
        isStacked={isNarrow && count.label.length > MAX_TITLE_LABEL_LENGTH}
      />
    </SummaryCard>
  );
}

const styles = StyleSheet.create({
  emptyCard: { alignItems: "center", gap: SPACING.xs },
  titleRow: { flexDirection: "row", alignItems: "center", gap: SPACING.xs },
  title: { flexShrink: 1 },
});
