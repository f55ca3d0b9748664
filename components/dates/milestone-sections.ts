import type { CalendarDate, Milestone } from "@lovesprig/core";

export type MilestoneSection = { key: string; title: string; data: Milestone[] };

/** Returns the non-empty sections, each ordered by distance from `today`. */
export function groupMilestones(milestones: readonly Milestone[], today: CalendarDate): MilestoneSection[] {
  const sorted = [...milestones].sort((left, right) => Date.parse(left.date) - Date.parse(right.date));
  return [
    { key: "upcoming", title: "Coming up", data: sorted.filter(({ date }) => date >= today) },
    { key: "past", title: "Looking back", data: sorted.filter(({ date }) => date < today).reverse() },
  ].filter(({ data }) => data.length > 0);
}
