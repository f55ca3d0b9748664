import {
  addCalendarDays,
  countDaysBetween,
  exceedsScheduleRange,
  getCalendarYear,
  getInstantAtLocalHour,
  getLocalTimeAtOffset,
  HOUR_MS,
  isDeliveryDue,
  isValidTimeZone,
  listNextCelebrations,
  MINUTE_MS,
  type Instant,
  type LocalTime,
  type Milestone,
  type Partner,
} from "@lovesprig/core";
import { t } from "@lovesprig/locales";

import { getZoneOffsetMinutes, type Zone } from "@/services/formatting/format-partner-time";
import { formatCalendarDate, formatTimeOfDay } from "@/services/formatting/format-time";

const MORNING = { hour: 8, minute: 0 };
const NIGHT_START_HOUR = 22;
const NIGHT_END_HOUR = 7;
const MAX_DATE_SUGGESTION_COUNT = 3;

export type DateSuggestion = { milestone: Milestone; deliverAt: Instant };

export function getZoneTime(instant: Date, zone: Zone): LocalTime {
  return getLocalTimeAtOffset(instant, getZoneOffsetMinutes(instant, zone));
}

/** A time that a clock change repeats is its first occurrence, and one that it skips moves forward. */
export function getZoneInstant({ date, hour, minute }: LocalTime, { timeZone, utcOffsetMinutes = 0 }: Zone): Instant {
  const hourCount = hour + (minute * MINUTE_MS) / HOUR_MS;
  const instant = isValidTimeZone(timeZone)
    ? getInstantAtLocalHour(date, hourCount, timeZone)
    : new Date(getInstantAtLocalHour(date, hourCount, "UTC").getTime() - utcOffsetMinutes * MINUTE_MS);
  return instant.toISOString();
}

export function isNight({ hour }: LocalTime): boolean {
  return hour >= NIGHT_START_HOUR || hour < NIGHT_END_HOUR;
}

export function getNextMorning(zone: Zone, now: Date): Instant {
  const { date, hour } = getZoneTime(now, zone);
  return getZoneInstant({ date: hour < MORNING.hour ? date : addCalendarDays(date, 1), ...MORNING }, zone);
}

export function findTimeProblem(deliverAt: Instant, now: Date): "past" | "tooDistant" | null {
  if (isDeliveryDue(deliverAt, now)) return "past";
  return exceedsScheduleRange(deliverAt, now) ? "tooDistant" : null;
}

/** Returns the mornings, in `zone`, of the nearest upcoming dates. */
export function listDateSuggestions(milestones: readonly Milestone[], zone: Zone, now: Date): DateSuggestion[] {
  const firstDate = getZoneTime(new Date(getNextMorning(zone, now)), zone).date;
  return milestones
    .flatMap((milestone) =>
      listNextCelebrations(milestone, firstDate)
        .filter(({ unit }) => unit === "years")
        .map(({ date }) => ({ milestone, deliverAt: getZoneInstant({ date, ...MORNING }, zone) })),
    )
    .filter(({ deliverAt }) => findTimeProblem(deliverAt, now) === null)
    .sort(compareDeliveryTimes)
    .slice(0, MAX_DATE_SUGGESTION_COUNT);
}

export function compareDeliveryTimes(left: { deliverAt: Instant }, right: { deliverAt: Instant }): number {
  return Date.parse(left.deliverAt) - Date.parse(right.deliverAt);
}

/** "Today" and "Tomorrow" are those of `zone`. */
function formatZoneTime(instant: Date, zone: Zone, now: Date): string {
  const localTime = getZoneTime(instant, zone);
  const today = getZoneTime(now, zone).date;
  const time = formatTimeOfDay(localTime);
  const dayCount = countDaysBetween(today, localTime.date);
  if (dayCount === 0) return t("formatting.todayAt", { time });
  if (dayCount === 1) return t("schedule.tomorrowAt", { time });
  const style = getCalendarYear(localTime.date) === getCalendarYear(today) ? "monthAndDay" : "medium";
  return t("formatting.dayAt", { day: formatCalendarDate(localTime.date, style), time });
}

/** Returns the time for the partner and for the user, or only one text when their clocks read the same then. */
export function formatDeliveryTime(
  deliverAt: Instant,
  partner: Partner,
  { now, timeZone }: { now: Date; timeZone: string },
): [partnerTime: string, ownTime?: string] {
  const instant = new Date(deliverAt);
  const ownTime = formatZoneTime(instant, { timeZone }, now);
  if (getZoneOffsetMinutes(instant, partner) === getZoneOffsetMinutes(instant, { timeZone })) return [ownTime];
  return [
    t("formatting.partnerTime", { time: formatZoneTime(instant, partner, now), name: partner.displayName }),
    t("schedule.ownTime", { time: ownTime }),
  ];
}
