import { setPushTokenSchema } from "@lovesprig/core";
import { randomUUID } from "node:crypto";

import { createFakePlatform } from "@/test/fakes/fake-platform";
import { InMemoryServer } from "@/test/fakes/InMemoryServer";
import { notificationPermissions, webSocketModule } from "@/test/fakes/native";

import { NativePushService } from "./NativePushService";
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
