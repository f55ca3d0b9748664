import { Platform } from "react-native";

import { defineExpoModule } from "./module-registry";

export const localAuthentication = defineExpoModule("ExpoLocalAuthentication", {
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
  ...(Platform.OS === "android" && { cancelAuthenticate: jest.fn() }),
});

/** Android's `FLAG_SECURE`, and the blur intensity of each observer that iOS has registered. */
export const appWindow = { isSecure: false, blurIntensities: [] as number[] };

defineExpoModule("ExpoScreenCapture", {
  preventScreenCapture: async () => void (appWindow.isSecure = true),
  allowScreenCapture: async () => void (appWindow.isSecure = false),
  ...(Platform.OS === "ios" && {
    enableAppSwitcherProtection: async (intensity: number) => void appWindow.blurIntensities.push(intensity),
    disableAppSwitcherProtection: async () => void (appWindow.blurIntensities = []),
  }),
});
