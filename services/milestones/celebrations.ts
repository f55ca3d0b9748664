import { listNextCelebrations, type CalendarDate, type Milestone, type MilestoneKind } from "@lovesprig/core";
import { t } from "@lovesprig/locales";

/** The card template that a celebration and a reminder open. A countdown opens a blank note. */
export const CARD_ID_BY_KIND = {
  anniversary: "anniversary",
  birthday: "birthday",
  countdown: undefined,
} as const satisfies Record<MilestoneKind, string | undefined>;

/** Returns what `milestone` celebrates on `today`, or null. */
export function describeTodaysCelebration(milestone: Milestone, today: CalendarDate): string | null {
  const [celebration] = listNextCelebrations(milestone, today);
  if (celebration?.date !== today) return null;
  const { title, kind } = milestone;
  const { unit, count } = celebration;
  return kind === "anniversary" && count > 0
    ? t(`milestones.celebration.${unit}`, { title, count })
    : t("milestones.celebration.occurrence", { title });
}
