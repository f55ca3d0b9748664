import * as z from "zod";

import { addCalendarDays, addCalendarYears, countDaysBetween, getCalendarYear } from "./calendar";
import { createRuleCheck } from "./input-rules";
import { MAX_MILESTONE_TITLE_LENGTH, MAX_MILESTONE_YEAR, MIN_MILESTONE_YEAR } from "./limits";
import { idSchema, instantSchema, type CalendarDate } from "./scalars";
import { createNameSchema } from "./text";

export const MILESTONE_KINDS = ["anniversary", "birthday", "countdown"] as const;
export type MilestoneKind = (typeof MILESTONE_KINDS)[number];
export const DEFAULT_MILESTONE_KIND: MilestoneKind = "anniversary";

const EARLY_ROUND_DAY_COUNTS = [100, 200, 500];
const ROUND_DAY_INTERVAL = 1000;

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
  /** When omitted, a creation takes `DEFAULT_MILESTONE_KIND`, and an update keeps the stored kind. */
  kind: z.enum(MILESTONE_KINDS).optional(),
});

export const createMilestoneSchema = milestoneFieldsSchema.extend({ id: idSchema });

export const milestoneSchema = z.object({
  id: z.string(),
  coupleId: z.string(),
  title: z.string(),
  date: z.iso.date(),
  remindYearly: z.boolean(),
  kind: z.enum(MILESTONE_KINDS).catch(DEFAULT_MILESTONE_KIND),
  /** Whether the caller chose this milestone for their widget. */
  isChosenForWidget: z.boolean().default(false),
  createdBy: z.string(),
  createdAt: instantSchema,
});

export type MilestoneFields = z.infer<typeof milestoneFieldsSchema>;
export type CreateMilestoneRequest = z.infer<typeof createMilestoneSchema>;
export type Milestone = z.infer<typeof milestoneSchema>;

export type MilestoneSchedule = Pick<Milestone, "kind" | "date" | "remindYearly">;

/** On `date`, `count` years or days have passed since the milestone's own date. */
export type Celebration = { date: CalendarDate; unit: "years" | "days"; count: number };

/** `date` is the milestone's own date or one of its anniversaries. */
export type MilestoneOccurrence = { milestone: Milestone; date: CalendarDate };

/** Returns `date` if it is not before `today`, else its first anniversary on or after `today`. */
export function getNextOccurrence(date: CalendarDate, today: CalendarDate): CalendarDate {
  if (date >= today) return date;
  const yearCount = getCalendarYear(today) - getCalendarYear(date);
  const anniversary = addCalendarYears(date, yearCount);
  return anniversary >= today ? anniversary : addCalendarYears(date, yearCount + 1);
}

/** The initial `remindYearly` of a new milestone. */
export function isYearlyByDefault(kind: MilestoneKind): boolean {
  return kind !== "countdown";
}

/** Whether the count runs to the next yearly occurrence, instead of from or to the date itself. */
export function isYearlyCountdown({ kind, remindYearly }: Omit<MilestoneSchedule, "date">): boolean {
  return kind === "birthday" || (kind === "countdown" && remindYearly);
}

/** Returns the date that lists and widgets count the days since or until. */
export function getCountedDate(milestone: MilestoneSchedule, today: CalendarDate): CalendarDate {
  return isYearlyCountdown(milestone) ? getNextOccurrence(milestone.date, today) : milestone.date;
}

/** Returns the first `limit` of an anniversary's days 100, 200, 500, 1,000, 2,000… that are not before `today`. */
export function listRoundDays({ kind, date }: MilestoneSchedule, today: CalendarDate, limit: number): Celebration[] {
  if (kind !== "anniversary") return [];
  let minimumCount = countDaysBetween(date, today);
  return Array.from({ length: limit }, () => {
    const count =
      EARLY_ROUND_DAY_COUNTS.find((dayCount) => dayCount >= minimumCount) ??
      Math.ceil(minimumCount / ROUND_DAY_INTERVAL) * ROUND_DAY_INTERVAL;
    minimumCount = count + 1;
    return { date: addCalendarDays(date, count), unit: "days", count };
  });
}

/** Returns the next yearly occurrence and the next round day, soonest first. A finished countdown has neither. */
export function listNextCelebrations(milestone: MilestoneSchedule, today: CalendarDate): Celebration[] {
  if (milestone.kind === "countdown" && getCountedDate(milestone, today) < today) return [];
  const date = getNextOccurrence(milestone.date, today);
  const occurrence: Celebration = {
    date,
    unit: "years",
    count: getCalendarYear(date) - getCalendarYear(milestone.date),
  };
  return [occurrence, ...listRoundDays(milestone, today, 1)].sort(
    (left, right) => Date.parse(left.date) - Date.parse(right.date),
  );
}

/** Returns the nearest upcoming occurrence, else the most recent past date, else null. */
export function selectFeaturedOccurrence(
  milestones: readonly Milestone[],
  today: CalendarDate,
): MilestoneOccurrence | null {
  const occurrences = milestones
    .map((milestone) => ({
      milestone,
      date: milestone.remindYearly ? getNextOccurrence(milestone.date, today) : getCountedDate(milestone, today),
    }))
    .sort((left, right) => Date.parse(left.date) - Date.parse(right.date));
  return occurrences.find(({ date }) => date >= today) ?? occurrences.at(-1) ?? null;
}

/**
 * Returns the choice of `userId`, else the anniversary that they added last, else the couple's first milestone, so
 * that no addition by the partner changes the result. `pendingId` is a choice that the server does not have yet.
 */
export function selectWidgetMilestone(
  milestones: readonly Milestone[],
  pendingId: string | null,
  userId: string | undefined,
): Milestone | null {
  const oldestFirst = [...milestones].sort((left, right) => Date.parse(left.createdAt) - Date.parse(right.createdAt));
  return (
    milestones.find(({ id }) => id === pendingId) ??
    milestones.find(({ isChosenForWidget }) => isChosenForWidget) ??
    oldestFirst.findLast(({ kind, createdBy }) => kind === "anniversary" && createdBy === userId) ??
    oldestFirst[0] ??
    null
  );
}
