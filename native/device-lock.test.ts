import { Platform } from "react-native";

import { appWindow, localAuthentication } from "@/test/fakes/native";

import { deviceLock } from "./device-lock";

const IS_IOS = Platform.OS === "ios";

it.each([
  [{ success: true }, 3, "granted"],
  [{ success: false, error: "user_cancel" }, 3, "refused"],
  [{ success: false, error: "lockout" }, 1, "refused"],
  [{ success: false, error: "not_enrolled" }, 1, "refused"],
  [{ success: false, error: "not_available" }, 0, "refused"],
  [{ success: false, error: IS_IOS ? "passcode_not_set" : "not_enrolled" }, 0, "unavailable"],
])("maps %j at security level %i to %s, and allows the passcode", async (nativeResult, level, expectedResult) => {
  localAuthentication.authenticateAsync.mockResolvedValue(nativeResult);
  localAuthentication.getEnrolledLevelAsync.mockResolvedValue(level);
  expect(await deviceLock.authenticateOwner("Unlock")).toBe(expectedResult);
  expect(localAuthentication.authenticateAsync).toHaveBeenLastCalledWith({
    promptMessage: "Unlock",
    cancelLabel: "Cancel",
    requireConfirmation: false,
  });
});

it("replaces an Android prompt that never reported a result", async () => {
  let isAuthenticating = !IS_IOS;
  localAuthentication.cancelAuthenticate?.mockImplementation(async () => (isAuthenticating = false));
  localAuthentication.authenticateAsync.mockImplementation(async () =>
    isAuthenticating ? { success: false, error: "app_cancel" } : { success: true },
  );
  expect(await deviceLock.authenticateOwner("Unlock")).toBe("granted");
});

it("protects the app switcher once, also for a recreated window, and removes the protection", async () => {
  await deviceLock.setSwitcherProtection(true);
  appWindow.isSecure = false;
  await deviceLock.setSwitcherProtection(true);
  expect(appWindow).toEqual({ isSecure: !IS_IOS, blurIntensities: IS_IOS ? [1] : [] });
  await deviceLock.setSwitcherProtection(false);
  expect(appWindow).toEqual({ isSecure: false, blurIntensities: [] });
});
