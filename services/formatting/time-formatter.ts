import { getActiveLocale } from "@lovesprig/locales";

const OPTIONS_BY_STYLE = {
  time: { hour: "numeric", minute: "2-digit" },
  medium: { year: "numeric", month: "short", day: "numeric" },
  long: { year: "numeric", month: "long", day: "numeric" },
  full: { weekday: "long", year: "numeric", month: "short", day: "numeric" },
  monthAndDay: { month: "short", day: "numeric" },
  monthAndYear: { year: "numeric", month: "long" },
  shortMonth: { month: "short" },
  weekday: { weekday: "long" },
  shortWeekday: { weekday: "short" },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateTimeStyle = keyof typeof OPTIONS_BY_STYLE;

/** Creating a formatter is far slower than using one. */
const formatterByKey = new Map<string, Intl.DateTimeFormat>();
let hourCycle: "h12" | "h23" | undefined;

/** Applies the system's 24-hour switch. With null, the active locale selects the clock. */
export function setUses24HourClock(uses24HourClock: boolean | null): void {
  if (uses24HourClock === null) hourCycle = undefined;
  else hourCycle = uses24HourClock ? "h23" : "h12";
}

/** Returns the active locale's formatter, which reads its argument in UTC. */
export function getDateTimeFormatter(style: DateTimeStyle): Intl.DateTimeFormat {
  const { formatTag } = getActiveLocale();
  const key = `${formatTag} ${hourCycle} ${style}`;
  const formatter =
    formatterByKey.get(key) ??
    new Intl.DateTimeFormat(formatTag, { ...OPTIONS_BY_STYLE[style], hourCycle, timeZone: "UTC" });
  formatterByKey.set(key, formatter);
  return formatter;
}
