import type { CalendarDate, MilestoneFields } from "@lovesprig/core";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { SPACING } from "@/constants/theme";
import { useCanNotifyOfDates } from "@/hooks/notifications/use-notification-permission";
import { describeReminder } from "@/services/milestones/milestone-labels";

type ReminderCaptionProps = { milestone: MilestoneFields; today: CalendarDate; isCentered?: boolean };

export function ReminderCaption({ milestone, today, isCentered }: ReminderCaptionProps): ReactNode {
  const canNotify = useCanNotifyOfDates();
  const description = describeReminder(milestone, today, canNotify);
  if (!description) return null;
  // An inline icon ignores the font scale, and iOS would take the whole line's height from it.
  return (
    <View style={[styles.row, isCentered && styles.centeredRow]}>
      <Icon name={canNotify ? "notifications" : "notifications-off"} size={12} />
      <Text variant="caption" color="textMuted" style={styles.description}>
        {description}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.xs },
  centeredRow: { justifyContent: "center" },
  description: { flexShrink: 1 },
});
