import type {
  LocalNotification,
  NotificationPermission,
  Notifications,
  ScheduledNotification,
} from "@/services/platform";

export class FakeNotifications implements Notifications {
  permission: NotificationPermission = { isGranted: false, canAskAgain: true };
  /** The user's answer to the permission prompt. */
  grantsPermission = true;
  promptCount = 0;
  /** Every notification shown so far, in order. */
  readonly history: LocalNotification[] = [];
  readonly presentedIdentifiers = new Set<string>();
  readonly scheduled = new Map<string, ScheduledNotification>();

  async getPermission() {
    return this.permission;
  }

  async requestPermission() {
    if (!this.permission.isGranted && this.permission.canAskAgain) {
      this.promptCount += 1;
      this.permission = { isGranted: this.grantsPermission, canAskAgain: true };
    }
    return this.permission;
  }

  async showNotification(notification: LocalNotification) {
    this.history.push(notification);
    this.presentedIdentifiers.add(notification.identifier);
  }

  async listPresentedIdentifiers() {
    return [...this.presentedIdentifiers];
  }

  async dismissNotification(identifier: string) {
    this.presentedIdentifiers.delete(identifier);
  }

  async scheduleNotification(notification: ScheduledNotification) {
    this.scheduled.set(notification.identifier, notification);
  }

  async listScheduledNotifications() {
    return [...this.scheduled.values()];
  }

  async cancelScheduledNotification(identifier: string) {
    this.scheduled.delete(identifier);
  }
}
