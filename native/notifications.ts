import { t } from "@lovesprig/locales";
import * as ExpoNotifications from "expo-notifications";
import { Platform } from "react-native";

import type {
  LocalNotification,
  NotificationPermission,
  Notifications,
  ScheduledNotification,
} from "@/services/platform";

type Channel = LocalNotification["channel"];
/** iOS converts a date trigger to an interval, so `triggerAt` can be read back only from the payload. */
type Payload = Pick<ScheduledNotification, "channel" | "url" | "triggerAt">;

const { AndroidImportance, PermissionStatus, SchedulableTriggerInputTypes } = ExpoNotifications;

const SILENT_CHANNEL: Channel = "plant";
const ANDROID_CHANNELS: Record<Channel, Omit<ExpoNotifications.NotificationChannelInput, "name">> = {
  notes: { importance: AndroidImportance.HIGH, enableVibrate: true },
  dates: { importance: AndroidImportance.DEFAULT, enableVibrate: true },
  plant: { importance: AndroidImportance.DEFAULT, enableVibrate: false, sound: null },
};

/** Idempotent: Android keeps the user's changes to an existing channel. */
async function createChannel(channel: Channel): Promise<void> {
  if (Platform.OS === "android")
    await ExpoNotifications.setNotificationChannelAsync(channel, {
      ...ANDROID_CHANNELS[channel],
      name: t(`notifications.channel.${channel}`),
    });
}

/** Reads `status`, because `granted` ignores Android's per-app notification switch. */
function parsePermission({
  status,
  canAskAgain,
}: ExpoNotifications.NotificationPermissionsStatus): NotificationPermission {
  return { isGranted: status === PermissionStatus.GRANTED, canAskAgain };
}

async function getPermission(): Promise<NotificationPermission> {
  return parsePermission(await ExpoNotifications.getPermissionsAsync());
}

async function requestPermission(): Promise<NotificationPermission> {
  // A request needs an activity on Android, and a background sync has none.
  const permission = await getPermission();
  if (permission.isGranted) return permission;
  // Android 13 shows its prompt only once a channel exists.
  await createChannel("notes");
  return parsePermission(
    await ExpoNotifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } }),
  );
}

async function submitNotification(
  { identifier, title, body, isSilent, ...payload }: LocalNotification,
  trigger: ExpoNotifications.NotificationTriggerInput,
): Promise<void> {
  await createChannel(payload.channel);
  await ExpoNotifications.scheduleNotificationAsync({
    identifier,
    content: {
      title,
      body,
      data: payload,
      sound: !isSilent && payload.channel !== SILENT_CHANNEL,
      ...(isSilent && { interruptionLevel: "passive" }),
    },
    trigger,
  });
}

export function createNotifications(): Notifications {
  // Without a handler, a reminder that is due while the app is open is dropped.
  ExpoNotifications.setNotificationHandler({
    handleNotification: async ({ request }) => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: request.content.data?.channel !== SILENT_CHANNEL,
      shouldSetBadge: false,
    }),
  });
  return {
    getPermission,
    requestPermission,
    showNotification: (notification) => submitNotification(notification, { channelId: notification.channel }),
    scheduleNotification: (notification) =>
      submitNotification(notification, {
        type: SchedulableTriggerInputTypes.DATE,
        date: Date.parse(notification.triggerAt),
        channelId: notification.channel,
      }),
    listPresentedIdentifiers: async () =>
      (await ExpoNotifications.getPresentedNotificationsAsync()).map(({ request }) => request.identifier),
    listScheduledNotifications: async () =>
      (await ExpoNotifications.getAllScheduledNotificationsAsync()).map(({ identifier, content }) => ({
        ...(content.data as Payload),
        identifier,
        title: content.title ?? "",
        body: content.body ?? "",
      })),
    dismissNotification: ExpoNotifications.dismissNotificationAsync,
    cancelScheduledNotification: ExpoNotifications.cancelScheduledNotificationAsync,
  };
}
