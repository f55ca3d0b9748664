import type { ServiceContext } from "@/services/context";
import type { ScheduledNotification } from "@/services/platform";

import { planReminders } from "./plan-reminders";

function isSameNotification(left: ScheduledNotification, right: ScheduledNotification): boolean {
  return (["identifier", "title", "body", "triggerAt"] as const).every((field) => left[field] === right[field]);
}

/** Changes only the reminders that differ from the plan. Android's alarms are inexact, so a due one is neither cancelled nor scheduled again. */
export async function reconcileReminders({
  platform: { notifications, clock },
  cache,
  preferences,
}: ServiceContext): Promise<void> {
  const [{ isGranted }, scheduledReminders] = await Promise.all([
    notifications.getPermission(),
    notifications.listScheduledNotifications(),
  ]);
  const { profile, plant, milestones } = cache.getData();
  const now = clock.getNow();
  const isFuture = (instant: string): boolean => instant > now.toISOString();

  const { scheduledPlantReminderAt, lastPlantReminderAt: storedReminderAt } = preferences.getValue();
  const lastPlantReminderAt =
    scheduledPlantReminderAt && !isFuture(scheduledPlantReminderAt) ? scheduledPlantReminderAt : storedReminderAt;
  const plannedReminders =
    profile?.couple && isGranted
      ? planReminders({
          user: profile.user,
          milestones: milestones ?? [],
          plant,
          lastPlantReminderAt,
          now,
          timeZone: clock.getTimeZone(),
        })
      : [];
  const futureReminders = plannedReminders.filter(({ triggerAt }) => isFuture(triggerAt));
  if (profile) {
    await preferences.updateFields({
      lastPlantReminderAt,
      scheduledPlantReminderAt: futureReminders.find(({ channel }) => channel === "plant")?.triggerAt ?? null,
    });
  }

  for (const { identifier } of scheduledReminders) {
    if (!plannedReminders.some((reminder) => reminder.identifier === identifier))
      await notifications.cancelScheduledNotification(identifier);
  }
  for (const reminder of futureReminders) {
    if (!scheduledReminders.some((scheduled) => isSameNotification(scheduled, reminder)))
      await notifications.scheduleNotification(reminder);
  }
}
