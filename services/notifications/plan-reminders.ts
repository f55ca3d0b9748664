import {
  addCalendarDays,
  DAY_MS,
  getCalendarDate,
  getCalendarYear,
  getInstantAtLocalHour,
  getNextOccurrence,
  getThirstyAt,
  HOUR_MS,
  type CalendarDate,
  type Milestone,
  type Plant,
  type User,
} from "@lovesprig/core";
import { t } from "@lovesprig/locales";

import { CARD_ID_BY_KIND } from "@/services/milestones/celebrations";
import { formatAppLink } from "@/services/navigation/app-links";
import { getRetryDeadline, type OutboxEntry } from "@/services/outbox/outbox-entry";
import type { LocalNotification, ScheduledNotification } from "@/services/platform";
import type { ReminderLog } from "@/services/storage/reminder-log";

/** iOS keeps at most 64 pending notifications. */
export const MAX_REMINDER_COUNT = 60;
const REMINDER_HOUR = 9;
const OCCURRENCES_PER_MILESTONE = 3;
const MIN_PLANT_REMINDER_INTERVAL_MS = DAY_MS;
/** Notes that fail within this time of each other share one notification. */
const MIN_OUTBOX_REMINDER_INTERVAL_MS = HOUR_MS;

export const PLANT_REMINDER_PREFIX = "plant:";
export const OUTBOX_REMINDER_PREFIX = "outbox:";

export type ReminderInput = {
  user: Pick<User, "notifyDates" | "notifyPlant">;
  milestones: readonly Milestone[];
  plant: Plant | null;
  outboxEntries: readonly OutboxEntry[];
  deliveredAtById: ReminderLog["deliveredAtById"];
  now: Date;
  timeZone: string;
};

type DatedNotification = LocalNotification & { date: CalendarDate };

function describeOccurrence(milestone: Milestone, occurrence: CalendarDate, day: "today" | "tomorrow"): string {
  const yearCount = getCalendarYear(occurrence) - getCalendarYear(milestone.date);
  return yearCount === 0 || milestone.kind !== "anniversary"
    ? t(`notifications.firstOccurrence.${day}`)
    : t(`notifications.anniversary.${day}`, { count: yearCount });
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
        url: formatAppLink({ target: "canvas", cardId: CARD_ID_BY_KIND[milestone.kind] }),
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

/** One reminder each time the plant becomes thirsty, deferred until the minimum interval after the previous one. */
function planPlantReminders({ plant, deliveredAtById }: ReminderInput): ScheduledNotification[] {
  if (!plant) return [];
  const thirstyAt = getThirstyAt(plant).toISOString();
  // The latest note left the plant thirsty.
  if (plant.lastNoteAt && thirstyAt <= plant.lastNoteAt) return [];
  const identifier = PLANT_REMINDER_PREFIX + thirstyAt;
  const earliestTimesMs = Object.entries(deliveredAtById)
    .filter(([deliveredId]) => deliveredId.startsWith(PLANT_REMINDER_PREFIX))
    .map(([, deliveredAt]) => Date.parse(deliveredAt) + MIN_PLANT_REMINDER_INTERVAL_MS);
  const triggerAt = new Date(Math.max(Date.parse(thirstyAt), ...earliestTimesMs)).toISOString();
  return [
    {
      identifier,
      channel: "plant",
      // A closed app may not know of the partner's latest note.
      title: plant.name ? t("notifications.namedPlantThirsty", { name: plant.name }) : t("notifications.plantThirsty"),
      body: t("notifications.plantThirstyBody"),
      url: formatAppLink({ target: "garden" }),
      triggerAt,
    },
  ];
}

function planOutboxReminders({ outboxEntries }: ReminderInput): ScheduledNotification[] {
  const deadlinesMs = outboxEntries
    .filter(({ deliveryState }) => deliveryState !== "sent")
    .map((entry) => getRetryDeadline(entry).getTime())
    .sort((left, right) => left - right);
  const reminders: ScheduledNotification[] = [];
  let previousDeadlineMs = -Infinity;
  for (const deadlineMs of deadlinesMs) {
    if (deadlineMs - previousDeadlineMs < MIN_OUTBOX_REMINDER_INTERVAL_MS) continue;
    previousDeadlineMs = deadlineMs;
    const triggerAt = new Date(deadlineMs).toISOString();
    reminders.push({
      identifier: OUTBOX_REMINDER_PREFIX + triggerAt,
      channel: "notes",
      title: t("notifications.yourNoteWasntSent"),
      body: t("notifications.unsentNoteBody"),
      url: formatAppLink({ target: "home" }),
      triggerAt,
    });
  }
  return reminders;
}

/** Returns every valid reminder, including those that are due or delivered. */
export function planReminders(input: ReminderInput): ScheduledNotification[] {
  const reminders = [...planOutboxReminders(input), ...(input.user.notifyPlant ? planPlantReminders(input) : [])];
  const remainingCount = Math.max(0, MAX_REMINDER_COUNT - reminders.length);
  return [...reminders, ...(input.user.notifyDates ? planMilestoneReminders(input, remainingCount) : [])];
}
