import { getCountedDate, type CalendarDate, type Milestone } from "@lovesprig/core";
import { t } from "@lovesprig/locales";
import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { IconButton } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { IconCircle } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { MAX_FONT_SCALE, SPACING } from "@/constants/theme";
import { useCanNotifyOfDates } from "@/hooks/notifications/use-notification-permission";
import { formatCalendarDate } from "@/services/formatting/format-time";
import { getDayCount } from "@/services/milestones/day-count";
import { describeMilestone } from "@/services/milestones/milestone-labels";

import { DayCountText } from "./day-count-text";
import { ICON_BY_KIND } from "./kind-icons";
import { MilestoneCaptions } from "./milestone-captions";
import { MilestoneHero } from "./milestone-hero";
import { RoundDays } from "./round-days";

const KIND_ICON_SIZE = 40;

type MilestoneItemProps = {
  milestone: Milestone;
  today: CalendarDate;
  onEdit: (milestoneId: string) => void;
  onShowOptions: (milestoneId: string) => void;
};

type OptionsButtonProps = Pick<MilestoneItemProps, "milestone" | "onShowOptions">;

function OptionsButton({ milestone: { id, title }, onShowOptions }: OptionsButtonProps): ReactNode {
  return (
    <IconButton
      icon="ellipsis-vertical"
      color="textMuted"
      label={t("milestones.optionsForTitle", { title })}
      onPress={() => onShowOptions(id)}
      style={styles.options}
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
        <MilestoneHero milestone={milestone} today={today} badge={badge}>
          <RoundDays milestone={milestone} today={today} />
        </MilestoneHero>
      </Touchable>
      <OptionsButton milestone={milestone} onShowOptions={onShowOptions} />
    </View>
  );
}

export function MilestoneRow({ milestone, today, onEdit, onShowOptions }: MilestoneItemProps): ReactNode {
  const canNotify = useCanNotifyOfDates();
  // Large text needs the row's whole width.
  const hasIcon = useWindowDimensions().fontScale < MAX_FONT_SCALE.compact;
  const countedDate = getCountedDate(milestone, today);
  return (
    <Card style={styles.row}>
      <Touchable
        aria-label={describeMilestone(milestone, today, canNotify)}
        onPress={() => onEdit(milestone.id)}
        style={styles.rowButton}
      >
        {hasIcon && <IconCircle name={ICON_BY_KIND[milestone.kind]} size={KIND_ICON_SIZE} />}
        <View style={styles.labels}>
          <Text variant="bodyBold" style={styles.title}>
            {milestone.title}
          </Text>
          <View style={styles.countLine}>
            <DayCountText count={getDayCount(countedDate, today)} variant="title" />
            <Text variant="caption" color="textMuted">
              {formatCalendarDate(countedDate)}
            </Text>
          </View>
          <MilestoneCaptions milestone={milestone} today={today} />
        </View>
      </Touchable>
      <OptionsButton milestone={milestone} onShowOptions={onShowOptions} />
    </Card>
  );
}

const styles = StyleSheet.create({
  options: { position: "absolute", top: SPACING.xs, right: 0 },
  title: { marginRight: SPACING.xxl },
  row: { flexDirection: "row", marginTop: SPACING.sm, padding: 0 },
  rowButton: { flex: 1, flexDirection: "row", gap: SPACING.md, padding: SPACING.md, paddingLeft: SPACING.lg },
  labels: { flex: 1 },
  countLine: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    columnGap: SPACING.sm,
    marginRight: SPACING.lg,
  },
});
