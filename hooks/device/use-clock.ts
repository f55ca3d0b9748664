import { type CalendarDate, getCalendarDate, MINUTE_MS } from "@lovesprig/core";
import { useEffect, useState } from "react";

import { useServices } from "@/hooks/services/use-services";
import type { Clock } from "@/services/platform";

export type ClockReading = { now: Date; timeZone: string; today: CalendarDate };

function readClock(clock: Clock): ClockReading {
  const now = clock.getNow();
  const timeZone = clock.getTimeZone();
  return { now, timeZone, today: getCalendarDate(now, timeZone) };
}

/** Updates at the start of every minute, and therefore at local midnight. */
export function useClock(): ClockReading {
  const { clock } = useServices().platform;
  const [reading, setReading] = useState(() => readClock(clock));
  useEffect(() => {
    const updateReading = (): void => setReading(readClock(clock));
    const timer = setTimeout(updateReading, MINUTE_MS - (reading.now.getTime() % MINUTE_MS));
    const unsubscribe = clock.subscribe(updateReading);
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [clock, reading]);
  return reading;
}
