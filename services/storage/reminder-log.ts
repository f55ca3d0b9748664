import { DAY_MS, instantSchema, type Instant } from "@lovesprig/core";
import * as z from "zod";

import type { KeyValueStorage } from "@/services/platform";

import { readJsonItem, writeJsonItem } from "./json-storage";
import { STORAGE_KEYS } from "./storage-keys";

const DELIVERY_RETENTION_MS = 7 * DAY_MS;

/** Which reminders the system has shown, so that none repeats. It outlives sign-out, and holds no text. */
export const reminderLogSchema = z.object({
  triggerAtByScheduledId: z.record(z.string(), instantSchema),
  deliveredAtById: z.record(z.string(), instantSchema),
});
export type ReminderLog = z.infer<typeof reminderLogSchema>;

export const EMPTY_REMINDER_LOG: ReminderLog = { triggerAtByScheduledId: {}, deliveredAtById: {} };

/**
 * A reminder that has left `scheduledIds` was delivered, also early while the clock was ahead. When all of them have
 * left, the system has lost its schedule, as on a phone restored from a backup, and only the due ones count.
 */
export function recordDeliveries(
  log: ReminderLog,
  scheduledIds: readonly string[],
  presentedIds: readonly string[],
  now: Date,
): ReminderLog["deliveredAtById"] {
  const newDeliveries = Object.entries(log.triggerAtByScheduledId).filter(
    ([identifier, triggerAt]) =>
      !scheduledIds.includes(identifier) &&
      (scheduledIds.length > 0 || presentedIds.includes(identifier) || triggerAt <= now.toISOString()),
  );
  return Object.fromEntries(
    [...Object.entries(log.deliveredAtById), ...newDeliveries]
      .filter(([, instant]) => now.getTime() - Date.parse(instant) < DELIVERY_RETENTION_MS)
      .map(([identifier, instant]) => [
        identifier,
        new Date(Math.min(Date.parse(instant), now.getTime())).toISOString(),
      ]),
  );
}

/** Version 1.0 kept the plant's reminder times in the preferences. */
export async function migrateReminderTimes(storage: KeyValueStorage): Promise<void> {
  const releasedSchema = z.looseObject({
    scheduledPlantReminderAt: instantSchema.nullish(),
    lastPlantReminderAt: instantSchema.nullish(),
  });
  const { scheduledPlantReminderAt, lastPlantReminderAt, ...preferences } =
    (await readJsonItem(storage, STORAGE_KEYS.preferences, releasedSchema)) ?? {};
  if (!scheduledPlantReminderAt && !lastPlantReminderAt) return;
  const createRecord = (instant?: Instant | null): Record<string, Instant> =>
    instant ? { [`plant:${instant}`]: instant } : {};
  const log: ReminderLog = {
    triggerAtByScheduledId: createRecord(scheduledPlantReminderAt),
    deliveredAtById: createRecord(lastPlantReminderAt),
  };
  await writeJsonItem(storage, STORAGE_KEYS.reminderLog, log);
  await writeJsonItem(storage, STORAGE_KEYS.preferences, preferences);
}
