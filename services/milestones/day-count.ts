import { countDaysBetween, type CalendarDate } from "@lovesprig/core";
import { t } from "@lovesprig/locales";

/** `label` is the whole text. Layouts enlarge `value`, which the catalogue encloses in brackets. */
export type DayCount = { prefix: string; value: string; suffix: string; label: string };

export function getDayCount(date: CalendarDate, today: CalendarDate): DayCount {
  const elapsedDays = countDaysBetween(date, today);
  const message =
    elapsedDays === 0
      ? t("milestones.dayCount.today")
      : t(`milestones.dayCount.${elapsedDays > 0 ? "since" : "until"}`, { count: Math.abs(elapsedDays) });
  const [prefix = "", value = "", suffix = ""] = message.split(/[[\]]/);
  return { prefix: prefix.trim(), value, suffix: suffix.trim(), label: prefix + value + suffix };
}
