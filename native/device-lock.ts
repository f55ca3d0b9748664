import { t } from "@lovesprig/locales";
import { authenticateAsync, cancelAuthenticate, getEnrolledLevelAsync, SecurityLevel } from "expo-local-authentication";
import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from "expo-screen-capture";
import { Platform } from "react-native";

import type { DeviceLock } from "@/services/platform";

const MAX_BLUR_INTENSITY = 1;

export const deviceLock: DeviceLock = {
  hasExternalSystemScreens: Platform.OS === "android",

  async authenticateOwner(promptMessage) {
    // A prompt whose activity has stopped can end without a callback, and the library then refuses every later one.
    if (Platform.OS === "android") await cancelAuthenticate();
    const result = await authenticateAsync({
      promptMessage,
      cancelLabel: t("common.cancel"),
      requireConfirmation: false,
    });
    if (result.success) return "granted";
    // `unavailable` unlocks the app, so a busy sensor or a failed level query alone must not give it.
    const isPasscodeError = result.error === "passcode_not_set" || result.error === "not_enrolled";
    return isPasscodeError && (await getEnrolledLevelAsync()) === SecurityLevel.NONE ? "unavailable" : "refused";
  },

  // Protection is removed first: iOS would add a second observer, and the library would skip a new Android window.
  async setSwitcherProtection(isEnabled) {
    if (Platform.OS === "ios") {
      await disableAppSwitcherProtectionAsync();
      if (isEnabled) await enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY);
    } else {
      await allowScreenCaptureAsync();
      if (isEnabled) await preventScreenCaptureAsync();
    }
  },
};
