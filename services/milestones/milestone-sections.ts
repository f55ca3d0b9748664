import type { CalendarDate, Milestone } from "@lovesprig/core";
import { t } from "@lovesprig/locales";

export type MilestoneSection = { key: string; title: string; data: Milestone[] };

/** Returns the non-empty sections, each ordered by distance from `today`. */
export function groupMilestones(milestones: readonly Milestone[], today: CalendarDate): MilestoneSection[] {
  const sorted = [...milestones].sort((left, right) => Date.parse(left.date) - Date.parse(right.date));
  return [
    { key: "upcoming", title: t("milestones.comingUp"), data: sorted.filter(({ date }) => date >= today) },
    { key: "past", title: t("milestones.lookingBack"), data: sorted.filter(({ date }) => date < today).reverse() },
  ].filter(({ data }) => data.length > 0);
}
