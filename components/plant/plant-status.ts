import {
  type CalendarDate,
  getCalendarDate,
  getLiveStreakDays,
  getLocalTimeAtOffset,
  getThirstyAt,
  HEALTH_PER_NOTE,
  type Plant,
} from "@lovesprig/core";

import type { ClockReading } from "@/hooks/use-clock";
import { formatUpcomingInstant } from "@/services/format-time";

import type { DayPeriod } from "./artwork/landscape";

export function getDayPeriod(hour: number): DayPeriod {
  if (hour < 5 || hour >= 20) return "night";
  if (hour < 8) return "dawn";
  return hour < 17 ? "day" : "dusk";
}

export function getCareAdvice(plant: Plant, clock: ClockReading): string {
  if (plant.state === "wilted") return "One note will bring it back";
  if (plant.state === "thirsty") return `Every note gives it ${HEALTH_PER_NOTE} health`;
  return `Gets thirsty ${formatUpcomingInstant(getThirstyAt(plant), clock)}`;
}

/** No event reports a lapsed streak, so a cached one ends here once it is live in neither partner's calendar. */
export function getCurrentStreakDays(
  { streakDays, lastNoteAt }: Plant,
  { now, timeZone }: ClockReading,
  partnerUtcOffsetMinutes: number,
): number {
  if (lastNoteAt === null) return 0;
  const countLiveDays = (getDate: (instant: Date) => CalendarDate): number =>
    getLiveStreakDays({ dayCount: streakDays, lastDate: getDate(new Date(lastNoteAt)) }, getDate(now));
  return Math.max(
    countLiveDays((instant) => getCalendarDate(instant, timeZone)),
    countLiveDays((instant) => getLocalTimeAtOffset(instant, partnerUtcOffsetMinutes).date),
  );
}
