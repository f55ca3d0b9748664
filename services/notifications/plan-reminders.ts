import {
  addCalendarDays,
  type CalendarDate,
  DAY_MS,
  getCalendarDate,
  getCalendarYear,
  getInstantAtLocalHour,
  getNextOccurrence,
  getThirstyAt,
  type Instant,
  type Milestone,
  type Plant,
  type User,
} from "@lovesprig/core";

import { formatAppLink } from "@/services/app-links";
import { formatQuantity } from "@/services/format-quantity";
import type { LocalNotification, ScheduledNotification } from "@/services/platform";

/** iOS keeps at most 64 pending notifications. */
export const MAX_REMINDER_COUNT = 60;
const REMINDER_HOUR = 9;
const OCCURRENCES_PER_MILESTONE = 3;
const MIN_PLANT_REMINDER_INTERVAL_MS = DAY_MS;

export type ReminderInput = {
  user: Pick<User, "notifyDates" | "notifyPlant">;
  milestones: readonly Milestone[];
  plant: Plant | null;
  lastPlantReminderAt: Instant | null;
  now: Date;
  timeZone: string;
};

type DatedNotification = LocalNotification & { date: CalendarDate };

function describeOccurrence(milestone: Milestone, occurrence: CalendarDate, day: "today" | "tomorrow"): string {
  const yearCount = getCalendarYear(occurrence) - getCalendarYear(milestone.date);
  return yearCount === 0 ? `It’s ${day}` : `${formatQuantity(yearCount, "year")} ${day}`;
}

/** Uses single dates, because yearly triggers mishandle February 29. */
function listMilestoneNotifications(milestone: Milestone, today: CalendarDate): DatedNotification[] {
  const notifications: DatedNotification[] = [];
  let startDate = today;
  for (let index = 0; index < OCCURRENCES_PER_MILESTONE; index += 1) {
    const occurrence = getNextOccurrence(milestone.date, startDate);
    for (const [date, day] of [
      [addCalendarDays(occurrence, -1), "tomorrow"],
      [occurrence, "today"],
    ] as const) {
      notifications.push({
        date,
        identifier: `milestone:${milestone.id}:${date}`,
        channel: "dates",
        title: milestone.title,
        body: describeOccurrence(milestone, occurrence, day),
        url: formatAppLink({ target: "dates" }),
      });
    }
    startDate = addCalendarDays(occurrence, 1);
  }
  return notifications.filter(({ date }) => date >= today);
}

function planMilestoneReminders(
  { milestones, now, timeZone }: ReminderInput,
  maxCount: number,
): ScheduledNotification[] {
  const today = getCalendarDate(now, timeZone);
  return milestones
    .filter(({ remindYearly }) => remindYearly)
    .flatMap((milestone) => listMilestoneNotifications(milestone, today))
    .sort((left, right) => Date.parse(left.date) - Date.parse(right.date))
    .slice(0, maxCount)
    .map(({ date, ...notification }) => ({
      ...notification,
      triggerAt: getInstantAtLocalHour(date, REMINDER_HOUR, timeZone).toISOString(),
    }));
}

function planPlantReminders({ plant, lastPlantReminderAt }: ReminderInput): ScheduledNotification[] {
  if (!plant) return [];
  const triggerAt = getThirstyAt(plant).toISOString();
  const intervalMs = lastPlantReminderAt === null ? Infinity : Date.parse(triggerAt) - Date.parse(lastPlantReminderAt);
  // An interval of 0 is the last reminder itself, which may be due but not yet delivered.
  if (intervalMs !== 0 && intervalMs < MIN_PLANT_REMINDER_INTERVAL_MS) return [];
  return [
    {
      identifier: `plant:${triggerAt}`,
      channel: "plant",
      // A closed app may not know of the partner's latest note.
      title: `${plant.name ?? "Your plant"} may be thirsty`,
      body: "A little note will perk it up",
      url: formatAppLink({ target: "garden" }),
      triggerAt,
    },
  ];
}

/** Returns every valid reminder, including those whose `triggerAt` has passed but that may not be delivered yet. */
export function planReminders(input: ReminderInput): ScheduledNotification[] {
  const plantReminders = input.user.notifyPlant ? planPlantReminders(input) : [];
  const milestoneReminders = input.user.notifyDates
    ? planMilestoneReminders(input, MAX_REMINDER_COUNT - plantReminders.length)
    : [];
  return [...plantReminders, ...milestoneReminders];
}
