import { SECOND_MS } from "@lovesprig/core";
import { t } from "@lovesprig/locales";
import { NativeModules } from "react-native";
import BackgroundActions from "react-native-background-actions";

import { COLORS_BY_SCHEME } from "@/constants/theme";

/** Android ends a `shortService` after 3 minutes, and needs no permission or store review for it. */
export type ServiceType = "specialUse" | "shortService";

export const ACTION_NAME = "lovesprig-delivery";
export const START_TIMEOUT_MS = 10 * SECOND_MS;

/**
 * Keeps JavaScript running until `stopBackgroundAction`: in a foreground service on Android, and for about 30 s on iOS.
 * Resolves once the action runs. Android can refuse the service without an error, and crashes an app that stops it earlier.
 */
export function startBackgroundAction(serviceType: ServiceType): Promise<void> {
  const isUpload = serviceType === "shortService";
  let timer: ReturnType<typeof setTimeout>;
  return new Promise<void>((resolve, reject) => {
    timer = setTimeout(
      () => reject(new Error(`Background action ${ACTION_NAME} did not start within ${START_TIMEOUT_MS} ms`)),
      START_TIMEOUT_MS,
    );
    function runAction(): Promise<void> {
      resolve();
      // When this promise resolves, the library stops whichever action is current, which may be a later one.
      return new Promise(() => undefined);
    }
    BackgroundActions.start(runAction, {
      taskName: ACTION_NAME,
      taskTitle: isUpload ? t("notifications.uploadTitle") : t("common.instantDelivery"),
      taskDesc: isUpload ? t("notifications.uploadDescription") : t("notifications.serviceDescription"),
      // The expo-notifications config plugin generates this resource.
      taskIcon: { name: "notification_icon", type: "drawable" },
      color: COLORS_BY_SCHEME.light.primary,
      foregroundServiceType: [serviceType],
    }).catch(reject);
  }).finally(() => clearTimeout(timer));
}

export function stopBackgroundAction(): Promise<void> {
  return BackgroundActions.stop();
}

/** Holds the Android service's wake lock for `timeoutMs` from now, and no longer. A patch adds the native method. */
export function renewWakeLock(timeoutMs: number): Promise<void> {
  return (NativeModules.RNBackgroundActions as { renewWakeLock: typeof renewWakeLock }).renewWakeLock(timeoutMs);
}
