import { z } from "zod";

import { addCalendarYears, getCalendarYear } from "./calendar";
import { createRuleCheck } from "./input-rules";
import { MAX_MILESTONE_TITLE_LENGTH, MAX_MILESTONE_YEAR, MIN_MILESTONE_YEAR } from "./limits";
import { idSchema, instantSchema, type CalendarDate } from "./scalars";
import { createNameSchema } from "./text";

export const milestoneFieldsSchema = z.object({
  title: createNameSchema(MAX_MILESTONE_TITLE_LENGTH, "titleRequired"),
  date: z.string().check(
    createRuleCheck("validDate", (date) => z.regexes.date.test(date)),
    createRuleCheck(
      "yearRange",
      (date) => getCalendarYear(date) >= MIN_MILESTONE_YEAR && getCalendarYear(date) <= MAX_MILESTONE_YEAR,
      { minimum: MIN_MILESTONE_YEAR, maximum: MAX_MILESTONE_YEAR },
    ),
  ),
  remindYearly: z.boolean(),
});

export const createMilestoneSchema = milestoneFieldsSchema.extend({ id: idSchema });

export const milestoneSchema = z.object({
  id: z.string(),
  coupleId: z.string(),
  title: z.string(),
  date: z.iso.date(),
  remindYearly: z.boolean(),
  createdBy: z.string(),
  createdAt: instantSchema,
});

export type MilestoneFields = z.infer<typeof milestoneFieldsSchema>;
export type CreateMilestoneRequest = z.infer<typeof createMilestoneSchema>;
export type Milestone = z.infer<typeof milestoneSchema>;

/** `date` is the milestone's own date or one of its anniversaries. */
export type MilestoneOccurrence = { milestone: Milestone; date: CalendarDate };

/** Returns `date` if it is not before `today`, else its first anniversary on or after `today`. */
export function getNextOccurrence(date: CalendarDate, today: CalendarDate): CalendarDate {
  if (date >= today) return date;
  const yearCount = getCalendarYear(today) - getCalendarYear(date);
  const anniversary = addCalendarYears(date, yearCount);
  return anniversary >= today ? anniversary : addCalendarYears(date, yearCount + 1);
}

/** Returns the nearest upcoming occurrence, else the most recent past date, else null. */
export function selectFeaturedOccurrence(
  milestones: readonly Milestone[],
  today: CalendarDate,
): MilestoneOccurrence | null {
  const occurrences = milestones
    .map((milestone) => ({
      milestone,
      date: milestone.remindYearly ? getNextOccurrence(milestone.date, today) : milestone.date,
    }))
    .sort((left, right) => Date.parse(left.date) - Date.parse(right.date));
  return occurrences.find(({ date }) => date >= today) ?? occurrences.at(-1) ?? null;
}

/** Returns the milestone with `selectedId`, else the one added last, else null. */
export function selectWidgetMilestone(milestones: readonly Milestone[], selectedId: string | null): Milestone | null {
  return (
    milestones.find(({ id }) => id === selectedId) ??
    milestones.reduce<Milestone | null>(
      (newest, milestone) => (newest && newest.createdAt > milestone.createdAt ? newest : milestone),
      null,
    )
  );
}
