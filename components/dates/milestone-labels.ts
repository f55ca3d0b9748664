import { type CalendarDate, getDayCount, getNextOccurrence, type MilestoneFields } from "@lovesprig/core";

import { formatCalendarDate } from "@/services/format-time";

/** Returns null without a yearly reminder. */
export function describeReminder({ date, remindYearly }: MilestoneFields, today: CalendarDate): string | null {
  if (!remindYearly) return null;
  if (date >= today) return "Reminder on";
  return `Anniversary ${getDayCount(getNextOccurrence(date, today), today).label.toLowerCase()}`;
}

export function describeMilestone(milestone: MilestoneFields, today: CalendarDate): string {
  const { title, date } = milestone;
  return [title, getDayCount(date, today).label, formatCalendarDate(date), describeReminder(milestone, today)]
    .filter(Boolean)
    .join(", ");
}
