import { countDaysBetween } from "./calendar";
import type { CalendarDate } from "./scalars";

/** `lastDate` is recorded when a note arrives, so a later time zone change does not recount earlier days. */
export type Streak = { dayCount: number; lastDate: CalendarDate };

/** A streak is live through the day after `lastDate`. After westward travel, `today` can precede `lastDate`. */
export function getLiveStreakDays(streak: Streak | undefined, today: CalendarDate): number {
  if (!streak) return 0;
  return today <= streak.lastDate || countDaysBetween(streak.lastDate, today) === 1 ? streak.dayCount : 0;
}

export function extendStreak(streak: Streak | undefined, today: CalendarDate): Streak {
  if (streak && today <= streak.lastDate) return streak;
  return { dayCount: getLiveStreakDays(streak, today) + 1, lastDate: today };
}
