import {
  type CalendarDate,
  getDayCount,
  getNextOccurrence,
  MAX_MILESTONE_COUNT,
  type MilestoneFields,
} from "@lovesprig/core";

import { formatCalendarDate } from "@/services/format-time";

export const MILESTONE_LIMIT_MESSAGE = `You can keep up to ${MAX_MILESTONE_COUNT} dates. Delete one to add another.`;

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
