import { listNextCelebrations, type CalendarDate, type Milestone } from "@lovesprig/core";
import { t } from "@lovesprig/locales";

export type MilestoneSection = { key: string; title: string; data: Milestone[] };

/** Returns the non-empty sections in the order of what comes next. Finished countdowns follow, latest first. */
export function groupMilestones(milestones: readonly Milestone[], today: CalendarDate): MilestoneSection[] {
  const entries = milestones
    .map((milestone) => ({ milestone, date: listNextCelebrations(milestone, today)[0]?.date ?? milestone.date }))
    .sort((left, right) => Date.parse(left.date) - Date.parse(right.date));
  const selectMilestones = (isIncluded: (date: CalendarDate) => boolean): Milestone[] =>
    entries.filter(({ date }) => isIncluded(date)).map(({ milestone }) => milestone);
  return [
    { key: "today", title: t("milestones.today"), data: selectMilestones((date) => date === today) },
    { key: "upcoming", title: t("milestones.comingUp"), data: selectMilestones((date) => date > today) },
    { key: "past", title: t("milestones.lookingBack"), data: selectMilestones((date) => date < today).reverse() },
  ].filter(({ data }) => data.length > 0);
}
