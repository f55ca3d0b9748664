import type { CalendarDate } from "@lovesprig/core";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { SPACING } from "@/constants/theme";
import { useCanNotifyOfDates } from "@/hooks/notifications/use-notification-permission";
import { type DisplayedMilestone, listCaptions } from "@/services/milestones/milestone-labels";

type MilestoneCaptionsProps = {
  milestone: DisplayedMilestone;
  today: CalendarDate;
  /** The hero centres its captions, and lists the round days separately. */
  isInHero?: boolean;
};

export function MilestoneCaptions({ milestone, today, isInHero }: MilestoneCaptionsProps): ReactNode {
  const canNotify = useCanNotifyOfDates();
  const reminderIcon = canNotify ? "notifications" : "notifications-off";
  // An inline icon ignores the font scale, and iOS would take the whole line's height from it.
  return listCaptions(milestone, today, canNotify)
    .filter(({ unit }) => !isInHero || unit === "years")
    .map(({ unit, hasReminder, text }) => (
      <View key={unit} style={[styles.row, isInHero && styles.centeredRow]}>
        <Icon name={hasReminder ? reminderIcon : "sparkles"} size={12} />
        <Text variant="caption" color="textMuted" style={styles.description}>
          {text}
        </Text>
      </View>
    ));
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.xs },
  centeredRow: { justifyContent: "center" },
  description: { flexShrink: 1 },
});
