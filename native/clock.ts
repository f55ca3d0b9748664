import type { Clock, Lifecycle } from "@/services/platform";

export function createClock(lifecycle: Lifecycle): Clock {
  return {
    getNow: () => new Date(),
    // Only a new formatter has the current zone: Hermes's `Date` keeps the offset that the process started with.
    getTimeZone: () => new Intl.DateTimeFormat().resolvedOptions().timeZone,
    subscribe: (listener) => lifecycle.subscribe(() => lifecycle.isForeground() && listener()),
  };
}
