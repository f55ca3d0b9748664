import { setPushTokenSchema } from "@lovesprig/core";
import { randomUUID } from "node:crypto";

import type { SocketAddress, SocketHandlers } from "@/services/platform";
import { createFakePlatform } from "@/test/fakes/fake-platform";
import { InMemoryServer } from "@/test/fakes/InMemoryServer";
import { notificationPermissions, webSocketModule } from "@/test/fakes/native";

import { MAX_SILENCE_MS, NativePushService } from "./NativePushService";
import { createNotifications } from "./notifications";
import { openSocket } from "./socket";

const push = new NativePushService({
  connectivity: createFakePlatform(new InMemoryServer()).connectivity,
  notifications: createNotifications(),
  createUuid: randomUUID,
  openSocket,
});

it("creates a new token that the server accepts on each registration", async () => {
  const pushToken = await push.registerDevice();
  expect(setPushTokenSchema.parse({ pushToken }).pushToken).toEqual(expect.any(String));
  expect(await push.registerDevice()).not.toBe(pushToken);
});

it("creates no token when permission is denied", async () => {
  notificationPermissions.getPermissionsAsync.mockResolvedValue({ status: "undetermined" });
  notificationPermissions.requestPermissionsAsync.mockResolvedValue({ status: "denied" });
  expect(await push.registerDevice()).toBeNull();
});

it("reconnects only when the address changes", () => {
  for (const token of ["first", "first", "second"]) push.setAddress({ url: "wss://lovesprig.example/ws/push", token });
  push.setAddress(null);

  expect(webSocketModule.connect.mock.calls.map(([, , { headers }]) => headers.Authorization)).toEqual([
    "Bearer first",
    "Bearer second",
  ]);
  expect(webSocketModule.close).toHaveBeenCalledTimes(2);
});

describe("while the processor can sleep", () => {
  const ADDRESS = { url: "wss://lovesprig.example/ws/push", token: "token" };

  function connectService() {
    const openFakeSocket = jest.fn((_address: SocketAddress, _handlers: SocketHandlers) => ({ close() {} }));
    const service = new NativePushService({ ...createFakePlatform(new InMemoryServer()), openSocket: openFakeSocket });
    const handleActivity = jest.fn();
    const getHandlers = () => openFakeSocket.mock.lastCall![1];
    const receiveFrame = (type: string) => getHandlers().onMessage(JSON.stringify({ type }));
    service.setAddress(ADDRESS);
    receiveFrame("ready");
    service.onActivity(handleActivity);
    return { service, openFakeSocket, handleActivity, getHandlers, receiveFrame };
  }

  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  it("reports a push and a lost connection as activity, but no heartbeat", () => {
    const { handleActivity, getHandlers, receiveFrame } = connectService();
    receiveFrame("heartbeat");
    expect(handleActivity).not.toHaveBeenCalled();
    receiveFrame("push");
    getHandlers().onClose(1006);
    expect(handleActivity).toHaveBeenCalledTimes(2);
  });

  it("reports only the loss and the first refusal of an outage", () => {
    const { handleActivity, getHandlers, openFakeSocket } = connectService();
    for (let attemptIndex = 0; attemptIndex < 10; attemptIndex += 1) {
      getHandlers().onClose(1006);
      jest.advanceTimersToNextTimer();
    }
    expect(openFakeSocket).toHaveBeenCalledTimes(11);
    expect(handleActivity).toHaveBeenCalledTimes(2);
  });

  it("replaces a connection that missed its heartbeat while no timer ran", () => {
    const { service, openFakeSocket, receiveFrame } = connectService();
    jest.setSystemTime(Date.now() + MAX_SILENCE_MS);
    receiveFrame("heartbeat");
    jest.setSystemTime(Date.now() + MAX_SILENCE_MS);
    service.setAddress(ADDRESS);
    expect(openFakeSocket).toHaveBeenCalledTimes(1);

    jest.setSystemTime(Date.now() + 1);
    service.setAddress(ADDRESS);
    service.setAddress(ADDRESS);
    expect(openFakeSocket).toHaveBeenCalledTimes(2);
  });
});
