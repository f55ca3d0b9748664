import {
  type CalendarDate,
  getDayCount,
  getNextOccurrence,
  MAX_MILESTONE_COUNT,
  type MilestoneFields,
} from "@lovesprig/core";

import { formatCalendarDate } from "@/services/format-time";

export const MILESTONE_LIMIT_MESSAGE = `You can keep up to ${MAX_MILESTONE_COUNT} dates. Delete one to add another.`;

/** Returns null without a yearly reminder. `canNotify` is whether this phone can show it. */
export function describeReminder(
  { date, remindYearly }: MilestoneFields,
  today: CalendarDate,
  canNotify: boolean,
): string | null {
  if (!remindYearly) return null;
  if (date >= today) return canNotify ? "Reminder on" : "Notifications are off";
  return `Anniversary ${getDayCount(getNextOccurrence(date, today), today).label.toLowerCase()}`;
}

export function describeMilestone(milestone: MilestoneFields, today: CalendarDate, canNotify: boolean): string {
  const { title, date } = milestone;
  return [
    title,
    getDayCount(date, today).label,
    formatCalendarDate(date),
    describeReminder(milestone, today, canNotify),
  ]
    .filter(Boolean)
    .join(", ");
}
