import {
  countDaysBetween,
  getCalendarDate,
  getCalendarYear,
  getLocalTime,
  HOUR_MS,
  MINUTE_MS,
  type CalendarDate,
  type Instant,
  type LocalTime,
} from "@lovesprig/core";
import { t } from "@lovesprig/locales";

import { getDateTimeFormatter, type DateTimeStyle } from "./time-formatter";

const WEEK_DAY_COUNT = 7;

type DateStyle = Exclude<DateTimeStyle, "time">;

export function formatCalendarDate(date: CalendarDate, style: DateStyle = "medium"): string {
  // `Date.parse` reads a calendar date as midnight UTC.
  return getDateTimeFormatter(style).format(Date.parse(date));
}

export function formatTimeOfDay({ hour, minute }: LocalTime): string {
  return getDateTimeFormatter("time").format(Date.UTC(2000, 0, 1, hour, minute));
}

/** Formats a past `instant` as "Just now", "5 min ago", "Today, 9:41 AM", "Yesterday, …", "Monday, …" or a date. */
export function formatPastInstant(instant: Instant, { now, timeZone }: { now: Date; timeZone: string }): string {
  const elapsedMs = now.getTime() - Date.parse(instant);
  if (elapsedMs < MINUTE_MS) return t("formatting.justNow");
  if (elapsedMs < HOUR_MS) return t("formatting.minutesAgo", { count: Math.floor(elapsedMs / MINUTE_MS) });
  const localTime = getLocalTime(new Date(instant), timeZone);
  const today = getCalendarDate(now, timeZone);
  const elapsedDays = countDaysBetween(localTime.date, today);
  if (elapsedDays >= WEEK_DAY_COUNT && getCalendarYear(localTime.date) !== getCalendarYear(today))
    return formatCalendarDate(localTime.date);
  const time = formatTimeOfDay(localTime);
  if (elapsedDays === 0) return t("formatting.todayAt", { time });
  if (elapsedDays === 1) return t("formatting.yesterdayAt", { time });
  return t("formatting.dayAt", {
    day: formatCalendarDate(localTime.date, elapsedDays < WEEK_DAY_COUNT ? "weekday" : "monthAndDay"),
    time,
  });
}

/** Returns the sentence of `messageGroup` for an `instant` today, tomorrow or later in the next week. */
export function formatUpcomingInstant(
  messageGroup: "couple.codeExpiry" | "plant.thirstyTime" | "plant.streakSafety",
  instant: Date,
  { today, timeZone }: { today: CalendarDate; timeZone: string },
): string {
  const localTime = getLocalTime(instant, timeZone);
  const day = (["today", "tomorrow"] as const)[countDaysBetween(today, localTime.date)] ?? "later";
  return t(`${messageGroup}.${day}`, {
    weekday: formatCalendarDate(localTime.date, "weekday"),
    time: formatTimeOfDay(localTime),
  });
}
