import { waitFor } from "@testing-library/react-native";
import { Platform } from "react-native";

import type { ScheduledNotification } from "@/services/platform";
import {
  notificationChannels,
  notificationHandler,
  notificationPermissions,
  presentedRequests,
  scheduledRequests,
} from "@/test/fakes/native";

import { createNotifications } from "./notifications";

const notifications = createNotifications();
const REMINDER: ScheduledNotification = {
  identifier: "plant:2027-02-28T09:00:00.123Z",
  channel: "plant",
  title: '100% "Fern" 🌱 may be thirsty',
  body: "A little note will perk it up",
  url: "lovesprig://garden",
  triggerAt: "2027-02-28T09:00:00.123Z",
};

it("lists a scheduled notification exactly as it was given, until it is cancelled", async () => {
  await notifications.scheduleNotification(REMINDER);
  expect(await notifications.listScheduledNotifications()).toEqual([REMINDER]);
  expect(scheduledRequests.get(REMINDER.identifier)?.trigger).toEqual({
    type: "date",
    timestamp: Date.parse(REMINDER.triggerAt),
    channelId: "plant",
  });

  await notifications.cancelScheduledNotification(REMINDER.identifier);
  expect(await notifications.listScheduledNotifications()).toEqual([]);
});

it("shows a correction without a sound", async () => {
  await notifications.showNotification({ ...REMINDER, channel: "notes", isSilent: true });
  await waitFor(() =>
    expect(presentedRequests.get(REMINDER.identifier)?.content).toMatchObject({
      sound: false,
      interruptionLevel: "passive",
    }),
  );
});

it("keeps the plant reminder silent", async () => {
  await notifications.scheduleNotification(REMINDER);

  expect(scheduledRequests.get(REMINDER.identifier)?.content.sound).toBe(false);
  expect(notificationChannels.setNotificationChannelAsync.mock.calls).toEqual(
    Platform.select({ ios: [], android: [["plant", expect.objectContaining({ sound: null, enableVibrate: false })]] }),
  );
});

it("shows a note's notification at once with sound, until it is dismissed", async () => {
  await notifications.showNotification({ ...REMINDER, identifier: "note:1", channel: "notes" });
  expect(presentedRequests.get("note:1")).toMatchObject({
    content: { sound: true },
    trigger: Platform.OS === "android" ? { type: "channel", channelId: "notes" } : null,
  });
  expect(await notifications.listPresentedIdentifiers()).toEqual(["note:1"]);

  await notifications.dismissNotification("note:1");
  expect(await notifications.listPresentedIdentifiers()).toEqual([]);
});

it.each([
  ["dates", true],
  ["plant", false],
])("shows a %s reminder while the app is open, with shouldPlaySound %s", async (channel, shouldPlaySound) => {
  const notification = { request: { content: { data: { channel } } } };
  notificationHandler.emit("onHandleNotification", { id: channel, notification });

  await waitFor(() =>
    expect(notificationHandler.handleNotificationAsync).toHaveBeenCalledWith(
      channel,
      expect.objectContaining({ shouldShowBanner: true, shouldPlaySound }),
    ),
  );
});

it("reports no permission when Android's per-app switch is off", async () => {
  notificationPermissions.getPermissionsAsync.mockResolvedValue({
    status: "denied",
    granted: true,
    canAskAgain: false,
  });
  expect(await notifications.getPermission()).toEqual({ isGranted: false, canAskAgain: false });
});

it("prompts only while permission is missing", async () => {
  expect((await notifications.requestPermission()).isGranted).toBe(true);
  expect(notificationPermissions.requestPermissionsAsync).not.toHaveBeenCalled();

  notificationPermissions.getPermissionsAsync.mockResolvedValue({ status: "undetermined", canAskAgain: true });
  notificationPermissions.requestPermissionsAsync.mockResolvedValue({ status: "denied", canAskAgain: false });
  expect(await notifications.requestPermission()).toEqual({ isGranted: false, canAskAgain: false });
});
