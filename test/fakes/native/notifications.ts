import { Platform } from "react-native";

import { defineExpoModule } from "./module-registry";

type Content = { title: string; body: string; sound: boolean; data: object };
type Request = { identifier: string; content: Content; trigger: { type: string } | null };

export const scheduledRequests = new Map<string, Request>();
export const presentedRequests = new Map<string, Request>();
let lastResponse: object | null = null;

/** Android returns the payload as a JSON string. iOS returns a date trigger as the interval that it had when scheduled. */
function serializeRequest({ identifier, content: { data, ...content }, trigger }: Request) {
  return Platform.OS === "android"
    ? { identifier, content: { ...content, dataString: JSON.stringify(data) }, trigger }
    : { identifier, content: { ...content, data }, trigger: trigger && { type: "timeInterval", seconds: 1 } };
}

export const notificationPermissions = defineExpoModule("ExpoNotificationPermissionsModule", {
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
});
export const notificationChannels = defineExpoModule("ExpoNotificationChannelManager", {
  setNotificationChannelAsync: jest.fn(),
});
export const notificationHandler = defineExpoModule("ExpoNotificationsHandlerModule", {
  handleNotificationAsync: jest.fn(),
});
defineExpoModule("ExpoNotificationChannelGroupManager", {});
defineExpoModule("NotificationsServerRegistrationModule", { getRegistrationInfoAsync: async () => null });
defineExpoModule("ExpoNotificationScheduler", {
  async scheduleNotificationAsync(identifier: string, content: Content, trigger: Request["trigger"]) {
    (trigger?.type === "date" ? scheduledRequests : presentedRequests).set(identifier, {
      identifier,
      content,
      trigger,
    });
  },
  getAllScheduledNotificationsAsync: async () => [...scheduledRequests.values()].map(serializeRequest),
  cancelScheduledNotificationAsync: async (identifier: string) => void scheduledRequests.delete(identifier),
});
defineExpoModule("ExpoNotificationPresenter", {
  getPresentedNotificationsAsync: async () =>
    [...presentedRequests.values()].map((request) => ({ request: serializeRequest(request) })),
  dismissNotificationAsync: async (identifier: string) => void presentedRequests.delete(identifier),
});
const emitter = defineExpoModule("ExpoNotificationsEmitter", {
  getLastNotificationResponse: () => lastResponse,
  clearLastNotificationResponse: () => void (lastResponse = null),
});

export function tapNotification(identifier: string) {
  lastResponse = { notification: { request: serializeRequest(presentedRequests.get(identifier)!) } };
  presentedRequests.delete(identifier);
  emitter.emit("onDidReceiveNotificationResponse", lastResponse);
}

beforeEach(() => {
  scheduledRequests.clear();
  presentedRequests.clear();
  lastResponse = null;
  notificationChannels.setNotificationChannelAsync.mockReset();
  notificationPermissions.requestPermissionsAsync.mockReset();
  notificationPermissions.getPermissionsAsync.mockResolvedValue({
    status: "granted",
    granted: true,
    canAskAgain: true,
  });
});
