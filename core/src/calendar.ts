import { addDays } from "date-fns/addDays";
import { addMonths } from "date-fns/addMonths";
import { addYears } from "date-fns/addYears";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { formatISO } from "date-fns/formatISO";
import { parseISO } from "date-fns/parseISO";

import { DAY_MS, HOUR_MS, MINUTE_MS } from "./limits";
import type { CalendarDate } from "./scalars";

const formatterByTimeZone = new Map<string, Intl.DateTimeFormat>();
const lastOffsetByFormatter = new Map<Intl.DateTimeFormat, { epochMinute: number; offsetMinutes: number }>();

/** Throws `RangeError` for an unknown `timeZone`. The key is lowercased because zone names are case-insensitive. */
function getFormatter(timeZone: string): Intl.DateTimeFormat {
  const key = timeZone.toLowerCase();
  let formatter = formatterByTimeZone.get(key);
  if (!formatter) {
    formatter = new Intl.DateTimeFormat("en-US", {
      timeZone,
      hour12: false,
      year: "numeric",
      month: "numeric",
      day: "numeric",
      hour: "numeric",
      minute: "numeric",
    });
    formatterByTimeZone.set(key, formatter);
  }
  return formatter;
}

export function isValidTimeZone(timeZone: string): boolean {
  try {
    getFormatter(timeZone);
    return true;
  } catch {
    return false;
  }
}

/** Uses `Intl` because Hermes's `Date` keeps a stale UTC offset after the device changes zone. */
function computeUtcOffsetMinutes(instant: Date, formatter: Intl.DateTimeFormat): number {
  const formattedTime = formatter.format(instant);
  const fields = formattedTime.match(/\d+/g) ?? [];
  const [month, day, year, hour, minute] = fields.map(Number) as [number, number, number, number, number];
  // With `hour12: false`, some engines format midnight as hour 24, and the user's 12-hour setting can override it on iOS.
  const dayPeriod = /[AP]M/.exec(formattedTime)?.[0];
  const hourOfDay = dayPeriod ? (hour % 12) + (dayPeriod === "PM" ? 12 : 0) : hour % 24;
  const wallClockMs = Date.UTC(year, month - 1, day, hourOfDay, minute);
  return wallClockMs / MINUTE_MS - Math.floor(instant.getTime() / MINUTE_MS);
}

/** Caches the last result of each zone, because formatting is slow and most calls are for the current minute. */
export function getUtcOffsetMinutes(instant: Date, timeZone: string): number {
  const formatter = getFormatter(timeZone);
  const epochMinute = Math.floor(instant.getTime() / MINUTE_MS);
  let lastOffset = lastOffsetByFormatter.get(formatter);
  if (lastOffset?.epochMinute !== epochMinute) {
    lastOffset = { epochMinute, offsetMinutes: computeUtcOffsetMinutes(instant, formatter) };
    lastOffsetByFormatter.set(formatter, lastOffset);
  }
  return lastOffset.offsetMinutes;
}

export type LocalTime = { date: CalendarDate; hour: number; minute: number };

export function getLocalTimeAtOffset(instant: Date, utcOffsetMinutes: number): LocalTime {
  const shifted = new Date(instant.getTime() + utcOffsetMinutes * MINUTE_MS);
  return { date: shifted.toISOString().slice(0, 10), hour: shifted.getUTCHours(), minute: shifted.getUTCMinutes() };
}

export function getLocalTime(instant: Date, timeZone: string): LocalTime {
  return getLocalTimeAtOffset(instant, getUtcOffsetMinutes(instant, timeZone));
}

export function getCalendarDate(instant: Date, timeZone: string): CalendarDate {
  return getLocalTime(instant, timeZone).date;
}

/** Returns the first instant at which the clock in `timeZone` reads `hour`:00 or later on `date`. */
export function getInstantAtLocalHour(date: CalendarDate, hour: number, timeZone: string): Date {
  const wallClockMs = Date.parse(`${date}T00:00:00Z`) + hour * HOUR_MS;
  const getOffsetMs = (timeMs: number): number => getUtcOffsetMinutes(new Date(timeMs), timeZone) * MINUTE_MS;
  const candidates = [wallClockMs - DAY_MS, wallClockMs + DAY_MS]
    .map((sampleMs) => wallClockMs - getOffsetMs(sampleMs))
    .filter((candidateMs) => candidateMs + getOffsetMs(candidateMs) >= wallClockMs);
  return new Date(Math.min(...candidates));
}

/** Returns noon of `date` in the runtime's zone, for date-fns arithmetic and formatting. */
export function parseCalendarDate(date: CalendarDate): Date {
  return parseISO(`${date}T12:00`);
}

export function serializeCalendarDate(localDate: Date): CalendarDate {
  return formatISO(localDate, { representation: "date" });
}

/** Positive when `end` is after `start`. */
export function countDaysBetween(start: CalendarDate, end: CalendarDate): number {
  return differenceInCalendarDays(parseCalendarDate(end), parseCalendarDate(start));
}

export function addCalendarDays(date: CalendarDate, dayCount: number): CalendarDate {
  return serializeCalendarDate(addDays(parseCalendarDate(date), dayCount));
}

/** A day that the resulting month lacks maps to its last day. */
export function addCalendarMonths(date: CalendarDate, monthCount: number): CalendarDate {
  return serializeCalendarDate(addMonths(parseCalendarDate(date), monthCount));
}

export function getMonthStart(date: CalendarDate): CalendarDate {
  return date.replace(/\d+$/, "01");
}

/** February 29 maps to February 28 in a non-leap year. */
export function addCalendarYears(date: CalendarDate, yearCount: number): CalendarDate {
  return serializeCalendarDate(addYears(parseCalendarDate(date), yearCount));
}

export function getCalendarYear(date: CalendarDate): number {
  return Number(date.slice(0, 4));
}
