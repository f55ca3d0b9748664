import { SECOND_MS } from "@lovesprig/core";

import type { ReadableStore } from "@/services/async/Store";
import type {
  Clock,
  LocalNotification,
  NotificationPermission,
  Notifications,
  ScheduledNotification,
} from "@/services/platform";

import type { DeviceSettings } from "../phone-protocol";
import { createDeviceStore } from "./local-storage";

type NotificationState = {
  hasRequestedPermission: boolean;
  scheduled: ScheduledNotification[];
  /** Newest first. */
  presented: (LocalNotification & { arrivedInForeground: boolean })[];
};

function omitNotification<T extends LocalNotification>(notifications: T[], identifier: string): T[] {
  return notifications.filter((notification) => notification.identifier !== identifier);
}

/** Keeps the schedule across reloads, and presents each notification once the clock reaches it. */
export class NotificationCenter implements Notifications {
  readonly state = createDeviceStore<NotificationState>("notifications", {
    hasRequestedPermission: false,
    scheduled: [],
    presented: [],
  });

  constructor(
    private readonly settings: ReadableStore<DeviceSettings>,
    private readonly clock: Clock,
  ) {
    clock.subscribe(() => this.presentDueNotifications());
    setInterval(() => this.presentDueNotifications(), SECOND_MS);
    this.presentDueNotifications();
  }

  async getPermission(): Promise<NotificationPermission> {
    const isDenied = this.settings.getValue().isNotificationPermissionDenied;
    return { isGranted: !isDenied && this.state.getValue().hasRequestedPermission, canAskAgain: !isDenied };
  }

  requestPermission(): Promise<NotificationPermission> {
    this.updateState({ hasRequestedPermission: true });
    return this.getPermission();
  }

  async showNotification(notification: LocalNotification): Promise<void> {
    const { isNotificationPermissionDenied, isAppOpen } = this.settings.getValue();
    if (isNotificationPermissionDenied) return;
    const others = omitNotification(this.state.getValue().presented, notification.identifier);
    this.updateState({ presented: [{ ...notification, arrivedInForeground: isAppOpen }, ...others] });
  }

  async listPresentedIdentifiers(): Promise<string[]> {
    return this.state.getValue().presented.map(({ identifier }) => identifier);
  }

  async dismissNotification(identifier: string): Promise<void> {
    this.updateState({ presented: omitNotification(this.state.getValue().presented, identifier) });
  }

  async scheduleNotification(notification: ScheduledNotification): Promise<void> {
    const others = omitNotification(this.state.getValue().scheduled, notification.identifier);
    this.updateState({ scheduled: [...others, notification].sort((a, b) => a.triggerAt.localeCompare(b.triggerAt)) });
  }

  async listScheduledNotifications(): Promise<ScheduledNotification[]> {
    return this.state.getValue().scheduled;
  }

  async cancelScheduledNotification(identifier: string): Promise<void> {
    this.updateState({ scheduled: omitNotification(this.state.getValue().scheduled, identifier) });
  }

  /** Synchronous, so that the sync which follows a clock change cannot cancel a due reminder first. */
  private presentDueNotifications(): void {
    const now = this.clock.getNow().toISOString();
    for (const notification of this.state.getValue().scheduled.filter(({ triggerAt }) => triggerAt <= now)) {
      void this.cancelScheduledNotification(notification.identifier);
      void this.showNotification(notification);
    }
  }

  private updateState(changes: Partial<NotificationState>): void {
    this.state.setValue({ ...this.state.getValue(), ...changes });
  }
}
