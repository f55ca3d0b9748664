import type { ServiceContext } from "@/services/context/service-context";
import type { ScheduledNotification } from "@/services/platform";
import { recordDeliveries } from "@/services/storage/reminder-log";

import { OUTBOX_REMINDER_PREFIX, planReminders, PLANT_REMINDER_PREFIX } from "./plan-reminders";

function isSameNotification(left: ScheduledNotification, right: ScheduledNotification): boolean {
  return (["identifier", "title", "body", "url", "triggerAt"] as const).every((field) => left[field] === right[field]);
}

/** Changes only the reminders that differ from the plan. Android's alarms are inexact, so a due one is neither cancelled nor scheduled again. */
export async function reconcileReminders({
  platform: { notifications, clock },
  cache,
  coupleScopes,
  reminderLog,
}: Pick<ServiceContext, "platform" | "cache" | "coupleScopes" | "reminderLog">): Promise<void> {
  const [{ isGranted }, scheduledReminders, presentedIds] = await Promise.all([
    notifications.getPermission(),
    notifications.listScheduledNotifications(),
    notifications.listPresentedIdentifiers(),
  ]);
  const { profile, plant, milestones } = cache.getData();
  const now = clock.getNow();
  const scheduledIds = scheduledReminders.map(({ identifier }) => identifier);
  const deliveredAtById = recordDeliveries(reminderLog.getValue(), scheduledIds, presentedIds, now);
  const plannedReminders =
    profile?.couple && isGranted
      ? planReminders({
          user: profile.user,
          milestones: milestones ?? [],
          plant,
          outboxEntries: coupleScopes.getValue()?.outbox.entries.getValue() ?? [],
          deliveredAtById,
          now,
          timeZone: clock.getTimeZone(),
        })
      : [];
  const isPlanned = (identifier: string): boolean =>
    plannedReminders.some((reminder) => reminder.identifier === identifier);
  const retainedReminders = scheduledReminders.filter(({ identifier }) => isPlanned(identifier));
  const newReminders = plannedReminders.filter(
    (reminder) =>
      reminder.triggerAt > now.toISOString() &&
      !(reminder.identifier in deliveredAtById) &&
      !scheduledReminders.some((scheduled) => isSameNotification(scheduled, reminder)),
  );
  const writeLog = (reminders: ScheduledNotification[]): Promise<void> =>
    reminderLog.updateValue(() => ({
      deliveredAtById,
      triggerAtByScheduledId: Object.fromEntries(
        reminders.map(({ identifier, triggerAt }) => [identifier, triggerAt]).sort(),
      ),
    }));

  // The log never names a reminder that is not scheduled, or a crash would make it count as delivered.
  await writeLog(retainedReminders);
  for (const identifier of scheduledIds)
    if (!isPlanned(identifier)) await notifications.cancelScheduledNotification(identifier);
  for (const reminder of newReminders) await notifications.scheduleNotification(reminder);
  await writeLog([...retainedReminders, ...newReminders]);

  // These describe a state, so they become untrue when it ends.
  for (const identifier of presentedIds) {
    if (
      [PLANT_REMINDER_PREFIX, OUTBOX_REMINDER_PREFIX].some((prefix) => identifier.startsWith(prefix)) &&
      !isPlanned(identifier)
    )
      await notifications.dismissNotification(identifier);
  }
}
