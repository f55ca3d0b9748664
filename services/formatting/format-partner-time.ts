import { getLocalTimeAtOffset, getUtcOffsetMinutes, isValidTimeZone, type Partner } from "@lovesprig/core";
import { t } from "@lovesprig/locales";

import { formatCalendarDate, formatTimeOfDay } from "./format-time";

/** The server's offset becomes stale at a daylight saving change, so it only covers a zone that this device lacks. */
export type Zone = Pick<Partner, "timeZone"> & Partial<Pick<Partner, "utcOffsetMinutes">>;

export function getZoneOffsetMinutes(instant: Date, { timeZone, utcOffsetMinutes = 0 }: Zone): number {
  return isValidTimeZone(timeZone) ? getUtcOffsetMinutes(instant, timeZone) : utcOffsetMinutes;
}

/** Returns "9:41 PM for Mia", with the weekday when the dates differ, or null when both clocks read the same. */
export function formatPartnerTime(partner: Partner, { now, timeZone }: { now: Date; timeZone: string }): string | null {
  const partnerOffsetMinutes = getZoneOffsetMinutes(now, partner);
  const ownOffsetMinutes = getUtcOffsetMinutes(now, timeZone);
  if (partnerOffsetMinutes === ownOffsetMinutes) return null;
  const localTime = getLocalTimeAtOffset(now, partnerOffsetMinutes);
  const isSameDate = localTime.date === getLocalTimeAtOffset(now, ownOffsetMinutes).date;
  const values = { time: formatTimeOfDay(localTime), name: partner.displayName };
  return isSameDate
    ? t("formatting.partnerTime", values)
    : t("formatting.partnerDayAndTime", { ...values, weekday: formatCalendarDate(localTime.date, "shortWeekday") });
}
