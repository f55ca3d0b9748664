import {
  countDaysBetween,
  getCalendarYear,
  getCountedDate,
  isWithinLength,
  listNextCelebrations,
  MAX_MILESTONE_COUNT,
  MAX_MILESTONE_TITLE_LENGTH,
  type CalendarDate,
  type Celebration,
  type Milestone,
  type MilestoneKind,
  type MilestoneSchedule,
} from "@lovesprig/core";
import { t } from "@lovesprig/locales";

import { formatCalendarDate } from "@/services/formatting/format-time";

import { getDayCount } from "./day-count";

/** A birthday dated nearer than this to its creation is probably an occurrence, and not the date of birth. */
const MIN_BIRTH_YEAR_DISTANCE = 2;

/** A stored milestone, or the preview of a form. */
export type DisplayedMilestone = MilestoneSchedule & Pick<Milestone, "title"> & Partial<Pick<Milestone, "createdAt">>;

type MilestoneCaption = { unit: Celebration["unit"]; hasReminder: boolean; text: string };

export function describeMilestoneLimit(): string {
  return t("milestones.limit", { maximum: MAX_MILESTONE_COUNT });
}

export function getSuggestedTitle(kind: MilestoneKind, partnerName: string): string {
  const title = t(`milestones.suggestion.${kind}`, { partnerName });
  return isWithinLength(title, MAX_MILESTONE_TITLE_LENGTH) ? title : t(`milestones.kind.${kind}`);
}

/** Returns null where the milestone's count already says it. */
function describeCelebration(
  { kind, date: firstDate, createdAt }: DisplayedMilestone,
  { date, unit, count }: Celebration,
  today: CalendarDate,
): string | null {
  if (unit === "days")
    return date === today
      ? t("milestones.roundDayToday", { count })
      : t("milestones.roundDayOn", { count, formattedDate: formatCalendarDate(date) });
  if (
    kind === "birthday" &&
    getCalendarYear(createdAt ?? today) - getCalendarYear(firstDate) >= MIN_BIRTH_YEAR_DISTANCE
  )
    return t("milestones.turnsAge", { age: count });
  if (kind !== "anniversary" || count === 0) return null;
  return date === today
    ? t("notifications.anniversary.today", { count })
    : t("milestones.anniversaryIn", { count: countDaysBetween(today, date) });
}

/** Describes what comes next, soonest first. `canNotify` is whether this phone can show a reminder. */
export function listCaptions(
  milestone: DisplayedMilestone,
  today: CalendarDate,
  canNotify: boolean,
): MilestoneCaption[] {
  const reminderState = canNotify ? t("milestones.reminderOn") : t("milestones.notificationsAreOff");
  return listNextCelebrations(milestone, today).flatMap((celebration) => {
    const { unit } = celebration;
    const hasReminder = unit === "years" && milestone.remindYearly;
    const text = describeCelebration(milestone, celebration, today) ?? (hasReminder ? reminderState : null);
    return text === null ? [] : { unit, hasReminder, text };
  });
}

export function describeMilestone(milestone: DisplayedMilestone, today: CalendarDate, canNotify: boolean): string {
  return [
    milestone.title,
    getDayCount(getCountedDate(milestone, today), today).label,
    formatCalendarDate(milestone.date),
    ...listCaptions(milestone, today, canNotify).map(({ text }) => text),
  ].join(", ");
}
