import type { CalendarDate, Milestone } from "@lovesprig/core";
import { t } from "@lovesprig/locales";
import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View, type StyleProp, type ViewStyle } from "react-native";

import { IconButton } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { MAX_FONT_SCALE, SPACING } from "@/constants/theme";
import { useCanNotifyOfDates } from "@/hooks/notifications/use-notification-permission";
import { formatCalendarDate } from "@/services/formatting/format-time";
import { getDayCount } from "@/services/milestones/day-count";
import { describeMilestone } from "@/services/milestones/milestone-labels";

import { DayCountText } from "./day-count-text";
import { MilestoneHero } from "./milestone-hero";
import { ReminderCaption } from "./reminder-caption";

type MilestoneItemProps = {
  milestone: Milestone;
  today: CalendarDate;
  onEdit: (milestoneId: string) => void;
  onShowOptions: (milestoneId: string) => void;
};

type OptionsButtonProps = Pick<MilestoneItemProps, "milestone" | "onShowOptions"> & { style?: StyleProp<ViewStyle> };

function OptionsButton({ milestone: { id, title }, onShowOptions, style }: OptionsButtonProps): ReactNode {
  return (
    <IconButton
      icon="ellipsis-vertical"
      color="textMuted"
      label={t("milestones.optionsForTitle", { title })}
      onPress={() => onShowOptions(id)}
      style={style}
    />
  );
}

export function WidgetMilestoneCard({ milestone, today, onEdit, onShowOptions }: MilestoneItemProps): ReactNode {
  const badge = { icon: "grid", label: t("milestones.onYourWidget") } as const;
  const canNotify = useCanNotifyOfDates();
  return (
    <View>
      <Touchable
        aria-label={`${describeMilestone(milestone, today, canNotify)}, ${badge.label}`}
        onPress={() => onEdit(milestone.id)}
      >
        <MilestoneHero milestone={milestone} today={today} badge={badge} />
      </Touchable>
      <OptionsButton milestone={milestone} onShowOptions={onShowOptions} style={styles.cardOptions} />
    </View>
  );
}

export function MilestoneRow({ milestone, today, onEdit, onShowOptions }: MilestoneItemProps): ReactNode {
  const canNotify = useCanNotifyOfDates();
  // Large text needs the row's whole width, so the count moves below the title.
  const isCountAtRight = useWindowDimensions().fontScale <= MAX_FONT_SCALE.compact;
  return (
    <Card style={styles.row}>
      <Touchable
        aria-label={describeMilestone(milestone, today, canNotify)}
        onPress={() => onEdit(milestone.id)}
        style={styles.rowButton}
      >
        <View style={isCountAtRight && styles.columns}>
          <View style={isCountAtRight && styles.titleColumn}>
            <Text variant="bodyBold">{milestone.title}</Text>
            <Text variant="caption" color="textMuted">
              {formatCalendarDate(milestone.date)}
            </Text>
          </View>
          <DayCountText
            count={getDayCount(milestone.date, today)}
            variant="title"
            isStacked={isCountAtRight}
            align={isCountAtRight ? "right" : "left"}
          />
        </View>
        <ReminderCaption milestone={milestone} today={today} />
      </Touchable>
      <OptionsButton milestone={milestone} onShowOptions={onShowOptions} style={styles.rowOptions} />
    </Card>
  );
}

const styles = StyleSheet.create({
  cardOptions: { position: "absolute", top: SPACING.xs, right: 0 },
  rowOptions: { marginTop: SPACING.md },
  row: { flexDirection: "row", marginTop: SPACING.sm, padding: 0 },
  rowButton: { flex: 1, paddingVertical: SPACING.md, paddingLeft: SPACING.lg },
  columns: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  titleColumn: { flex: 1 },
});
