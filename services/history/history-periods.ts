import {
  addCalendarDays,
  addCalendarMonths,
  getCalendarYear,
  getInstantAtLocalHour,
  getMonthStart,
  type CalendarDate,
  type Instant,
} from "@lovesprig/core";

export const MONTHS_PER_YEAR = 12;
/** The last day of February follows January 28 to 31 by one month. */
const CLAMPED_DAY_OFFSETS = [0, 1, 2, 3];

/** The days whose notes are exactly `monthCount` months old. */
export type MemoryPeriod = { monthCount: number; firstDate: CalendarDate; lastDate: CalendarDate };

export function getDayStart(date: CalendarDate, timeZone: string): Instant {
  return getInstantAtLocalHour(date, 0, timeZone).toISOString();
}

/**
 * Returns the periods of "On this day" that end on or after `earliestDate`: one month ago, then each whole year ago.
 * A day that today's month lacks counts on its last day, so every note has exactly one such day for each distance.
 */
export function listMemoryPeriods(today: CalendarDate, earliestDate: CalendarDate): MemoryPeriod[] {
  const yearCount = getCalendarYear(today) - getCalendarYear(earliestDate);
  const monthCounts = [1, ...Array.from({ length: yearCount }, (_, index) => (index + 1) * MONTHS_PER_YEAR)];
  return monthCounts.flatMap((monthCount) => {
    const firstDate = addCalendarMonths(today, -monthCount);
    const lastDate = CLAMPED_DAY_OFFSETS.map((offset) => addCalendarDays(firstDate, offset)).findLast(
      (date) => addCalendarMonths(date, monthCount) === today,
    );
    return lastDate && lastDate >= earliestDate ? { monthCount, firstDate, lastDate } : [];
  });
}

/** Returns the first day of each month from `earliestDate` to `today`, in calendar order within years, latest year first. */
export function listMonthsByYear(earliestDate: CalendarDate, today: CalendarDate): [number, CalendarDate[]][] {
  const monthsByYear = new Map<number, CalendarDate[]>();
  let month = getMonthStart(today);
  do {
    const year = getCalendarYear(month);
    monthsByYear.set(year, [month, ...(monthsByYear.get(year) ?? [])]);
    month = addCalendarMonths(month, -1);
  } while (month >= getMonthStart(earliestDate));
  return [...monthsByYear];
}
