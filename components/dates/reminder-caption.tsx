import type { CalendarDate, MilestoneFields } from "@lovesprig/core";
import type { ReactNode } from "react";

import { Icon } from "@/components/ui/icon";
import { Text, type TextProps } from "@/components/ui/text";

import { describeReminder } from "./milestone-labels";

type ReminderCaptionProps = Pick<TextProps, "align"> & { milestone: MilestoneFields; today: CalendarDate };

export function ReminderCaption({ milestone, today, align }: ReminderCaptionProps): ReactNode {
  const description = describeReminder(milestone, today);
  if (!description) return null;
  return (
    <Text variant="caption" color="textMuted" align={align}>
      <Icon name="notifications" size={12} /> {description}
    </Text>
  );
}
