import { getCalendars } from "expo-localization";

import { setUses24HourClock } from "@/services/formatting/time-formatter";
import type { Clock, Lifecycle } from "@/services/platform";

/** Android's 24-hour switch is a system setting outside the locale, so `Intl` does not see it. */
function applyClockFormat(): void {
  setUses24HourClock(getCalendars()[0].uses24hourClock);
}

export function createClock(lifecycle: Lifecycle): Clock {
  applyClockFormat();
  // This subscription precedes those of the clock's listeners, so they render with the new format.
  lifecycle.subscribe(applyClockFormat);
  return {
    getNow: () => new Date(),
    // Only a new formatter has the current zone: Hermes's `Date` keeps the offset that the process started with.
    getTimeZone: () => new Intl.DateTimeFormat().resolvedOptions().timeZone,
    subscribe: (listener) => lifecycle.subscribe(() => lifecycle.isForeground() && listener()),
  };
}
