import type { Instant } from "@lovesprig/core";

export type LocalNotification = {
  /** Showing or scheduling an identifier again replaces the earlier notification. */
  identifier: string;
  /** The `plant` channel is silent. */
  channel: "notes" | "dates" | "plant";
  /** For a correction of an earlier notification: no sound, and no banner. */
  isSilent?: boolean;
  title: string;
  body: string;
  /** Delivered through `Links` when the notification is tapped. */
  url: string;
};

export type ScheduledNotification = LocalNotification & { triggerAt: Instant };

export type NotificationPermission = { isGranted: boolean; canAskAgain: boolean };

export interface Notifications {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  showNotification(notification: LocalNotification): Promise<void>;
  listPresentedIdentifiers(): Promise<string[]>;
  dismissNotification(identifier: string): Promise<void>;
  scheduleNotification(notification: ScheduledNotification): Promise<void>;
  /** Includes notifications that are due but not yet delivered. */
  listScheduledNotifications(): Promise<ScheduledNotification[]>;
  cancelScheduledNotification(identifier: string): Promise<void>;
}
