import {
  countDaysBetween,
  getNextOccurrence,
  MAX_MILESTONE_COUNT,
  type CalendarDate,
  type MilestoneFields,
} from "@lovesprig/core";
import { t } from "@lovesprig/locales";

import { formatCalendarDate } from "@/services/formatting/format-time";

import { getDayCount } from "./day-count";

export function describeMilestoneLimit(): string {
  return t("milestones.limit", { maximum: MAX_MILESTONE_COUNT });
}

/** Returns null without a yearly reminder. `canNotify` is whether this phone can show it. */
export function describeReminder(
  { date, remindYearly }: MilestoneFields,
  today: CalendarDate,
  canNotify: boolean,
): string | null {
  if (!remindYearly) return null;
  if (date >= today) return canNotify ? t("milestones.reminderOn") : t("milestones.notificationsAreOff");
  const count = countDaysBetween(today, getNextOccurrence(date, today));
  return count === 0 ? t("milestones.anniversaryToday") : t("milestones.anniversaryIn", { count });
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
