import { getCalendarDate, getFreeHistoryStart, type CalendarDate } from "@lovesprig/core";

import { useCouple } from "@/hooks/couple/use-couple";
import type { ClockReading } from "@/hooks/device/use-clock";

/** The day of pairing, and the first day whose notes the couple can read. */
export function useHistoryRange({ now, timeZone }: ClockReading): {
  pairingDate: CalendarDate;
  firstReadableDate: CalendarDate;
} {
  const { couple, hasPremium } = useCouple();
  const pairingDate = getCalendarDate(new Date(couple.createdAt), timeZone);
  return {
    pairingDate,
    firstReadableDate: hasPremium ? pairingDate : getCalendarDate(getFreeHistoryStart(now), timeZone),
  };
}
