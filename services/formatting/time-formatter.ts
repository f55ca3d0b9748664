function createFormatter(hourCycle?: "h12" | "h23"): Intl.DateTimeFormat {
  return new Intl.DateTimeFormat(undefined, { hour: "numeric", minute: "2-digit", hourCycle, timeZone: "UTC" });
}

let timeFormatter = createFormatter();

/** Applies the system's 24-hour switch. With null, the default locale selects the clock. */
export function setUses24HourClock(uses24HourClock: boolean | null): void {
  timeFormatter = uses24HourClock === null ? createFormatter() : createFormatter(uses24HourClock ? "h23" : "h12");
}

/** The formatter reads the hour and the minute in UTC. */
export function getTimeFormatter(): Intl.DateTimeFormat {
  return timeFormatter;
}
