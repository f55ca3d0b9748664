import { z } from "zod";

import { addCalendarYears, countDaysBetween, getCalendarYear } from "./calendar";
import { MAX_MILESTONE_TITLE_LENGTH, MAX_MILESTONE_YEAR, MIN_MILESTONE_YEAR } from "./limits";
import { type CalendarDate, idSchema, type Instant } from "./scalars";
import { createNameSchema } from "./text";

export const milestoneFieldsSchema = z.object({
  title: createNameSchema(MAX_MILESTONE_TITLE_LENGTH, "Enter a title"),
  date: z.iso
    .date({ message: "Choose a valid date (YYYY-MM-DD)", abort: true })
    .refine(
      (date) => getCalendarYear(date) >= MIN_MILESTONE_YEAR && getCalendarYear(date) <= MAX_MILESTONE_YEAR,
      `Choose a year from ${MIN_MILESTONE_YEAR} to ${MAX_MILESTONE_YEAR}`,
    ),
  remindYearly: z.boolean(),
});

export const createMilestoneSchema = milestoneFieldsSchema.extend({ id: idSchema });

export type MilestoneFields = z.infer<typeof milestoneFieldsSchema>;
export type CreateMilestoneRequest = z.infer<typeof createMilestoneSchema>;
export type Milestone = CreateMilestoneRequest & { coupleId: string; createdBy: string; createdAt: Instant };

/** `date` is the milestone's own date or one of its anniversaries. */
export type MilestoneOccurrence = { milestone: Milestone; date: CalendarDate };

/** `label` is the non-empty parts joined by spaces; layouts enlarge `value`. */
export type DayCount = { prefix: string; value: string; suffix: string; label: string };

export function getDayCount(date: CalendarDate, today: CalendarDate): DayCount {
  const elapsedDays = countDaysBetween(date, today);
  if (elapsedDays === 0) return { prefix: "", value: "Today", suffix: "", label: "Today" };
  const value = String(Math.abs(elapsedDays));
  const unit = value === "1" ? "day" : "days";
  return elapsedDays > 0
    ? { prefix: "", value, suffix: `${unit} since`, label: `${value} ${unit} since` }
    : { prefix: "in", value, suffix: unit, label: `in ${value} ${unit}` };
}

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
