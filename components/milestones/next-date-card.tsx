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
import { useContentWidth } from "@/hooks/ui/use-content-width";
import { formatCalendarDate } from "@/services/formatting/format-time";
import { getDayCount } from "@/services/milestones/day-count";

import { DayCountText } from "./day-count-text";
import { ICON_BY_KIND } from "./kind-icons";

const EMPTY_ICON_SIZE = 34;
/** Below this window width per unit of font scale, the title needs the room of the icon. */
const MIN_WIDE_SCALED_WIDTH = 375;

export function NextDateCard(): ReactNode {
  const navigation = useNavigation();
  const milestones = useResource("milestones");
  const { today } = useClock();
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width / fontScale < MIN_WIDE_SCALED_WIDTH;
  // The card takes half of a row.
  const countWidth = (useContentWidth() - SPACING.md) / 2 - 2 * SPACING.md;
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
      <DayCountText count={count} variant="numeral" maxWidth={countWidth} />
    </SummaryCard>
  );
}

const styles = StyleSheet.create({
  emptyCard: { alignItems: "center", gap: SPACING.xs },
  titleRow: { flexDirection: "row", alignItems: "center", gap: SPACING.xs },
  title: { flexShrink: 1 },
});
