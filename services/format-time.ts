import {
  type CalendarDate,
  countDaysBetween,
  getCalendarDate,
  getCalendarYear,
  getLocalTime,
  HOUR_MS,
  type Instant,
  type LocalTime,
  MINUTE_MS,
  parseCalendarDate,
} from "@lovesprig/core";
import { format } from "date-fns/format";

const WEEK_DAY_COUNT = 7;

// The default locale selects the 12-hour or 24-hour clock.
const timeFormatter = new Intl.DateTimeFormat(undefined, { hour: "numeric", minute: "2-digit", timeZone: "UTC" });

/** `pattern` is a date-fns format string. */
export function formatCalendarDate(date: CalendarDate, pattern: string = "MMM d, yyyy"): string {
  return format(parseCalendarDate(date), pattern);
}

export function formatTimeOfDay({ hour, minute }: LocalTime): string {
  return timeFormatter.format(Date.UTC(2000, 0, 1, hour, minute));
}

/** Formats a past `instant` as "Just now", "5 min ago", "Today, 9:41 AM", "Yesterday, …", "Monday, …" or a date. */
export function formatPastInstant(instant: Instant, { now, timeZone }: { now: Date; timeZone: string }): string {
  const elapsedMs = now.getTime() - Date.parse(instant);
  if (elapsedMs < MINUTE_MS) return "Just now";
  if (elapsedMs < HOUR_MS) return `${Math.floor(elapsedMs / MINUTE_MS)} min ago`;
  const localTime = getLocalTime(new Date(instant), timeZone);
  const today = getCalendarDate(now, timeZone);
  const elapsedDays = countDaysBetween(localTime.date, today);
  if (elapsedDays >= WEEK_DAY_COUNT && getCalendarYear(localTime.date) !== getCalendarYear(today))
    return formatCalendarDate(localTime.date);
  const day =
    ["Today", "Yesterday"][elapsedDays] ??
    formatCalendarDate(localTime.date, elapsedDays < WEEK_DAY_COUNT ? "EEEE" : "MMM d");
  return `${day}, ${formatTimeOfDay(localTime)}`;
}

/** Formats an `instant` within the next week as "today at 9:41 AM", "tomorrow at …" or "on Monday at …". */
export function formatUpcomingInstant(
  instant: Date,
  { today, timeZone }: { today: CalendarDate; timeZone: string },
): string {
  const localTime = getLocalTime(instant, timeZone);
  const day =
    ["today", "tomorrow"][countDaysBetween(today, localTime.date)] ??
    `on ${formatCalendarDate(localTime.date, "EEEE")}`;
  return `${day} at ${formatTimeOfDay(localTime)}`;
}
