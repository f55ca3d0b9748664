import {
  type CalendarDate,
  countDaysBetween,
  getCalendarDate,
  getLocalTime,
  type Instant,
  type Subscription,
} from "@lovesprig/core";

import { formatCalendarDate, formatTimeOfDay } from "@/services/format-time";

export function formatInviteExpiry(
  expiresAt: Instant,
  { today, timeZone }: { today: CalendarDate; timeZone: string },
): string {
  const localTime = getLocalTime(new Date(expiresAt), timeZone);
  const day =
    ["today", "tomorrow"][countDaysBetween(today, localTime.date)] ?? formatCalendarDate(localTime.date, "MMM d");
  return `Expires ${day} at ${formatTimeOfDay(localTime)}`;
}

export function formatSubscriptionTerm({ premiumUntil, willRenew }: Subscription, timeZone: string): string {
  return `${willRenew ? "Renews" : "Ends"} on ${formatCalendarDate(getCalendarDate(new Date(premiumUntil), timeZone))}`;
}
