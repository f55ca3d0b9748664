import AsyncStorage from "@react-native-async-storage/async-storage";
import { nativeApplicationVersion, nativeBuildVersion } from "expo-application";
import { randomUUID } from "expo-crypto";
import { modelName } from "expo-device";
import { Paths } from "expo-file-system";
import { getLocales } from "expo-localization";

import { parseServerUrl } from "@/services/api/server-url";
import type { Platform } from "@/services/platform";

import { createBackgroundExecution } from "./background-execution";
import { createBilling } from "./billing";
import { createClock } from "./clock";
import { createConnectivity } from "./connectivity";
import { DatePicker } from "./date-picker";
import { deviceLock } from "./device-lock";
import { fetchResponse } from "./fetch";
import { createLifecycle } from "./lifecycle";
import { links } from "./links";
import { NativeFileStorage } from "./NativeFileStorage";
import { NativePushService } from "./NativePushService";
import { createNotifications } from "./notifications";
import { photoPermissions } from "./photo-permissions";
import { createSecureStorage } from "./secure-storage";
import { sharing } from "./sharing";
import { openSocket } from "./socket";
import { temporaryFiles } from "./temporary-files";
import { createNativeWidgets } from "./widgets";

/** Expo inlines the variable at build time. An address that is not HTTPS counts as unset. */
function getDefaultServerUrl(): string | null {
  const serverUrl = parseServerUrl(process.env.EXPO_PUBLIC_SERVER_URL ?? "");
  return serverUrl?.startsWith("https:") ? serverUrl : null;
}

/** Call it once per JavaScript runtime: the adapters hold their native subscriptions until the runtime ends. */
export function createNativePlatform(): Platform {
  const lifecycle = createLifecycle();
  const clock = createClock(lifecycle);
  const connectivity = createConnectivity(fetchResponse, lifecycle);
  const notifications = createNotifications();
  const push = new NativePushService({ openSocket, connectivity, notifications, createUuid: randomUUID });
  const documentFiles = new NativeFileStorage(Paths.document);
  return {
    defaultServerUrl: getDefaultServerUrl(),
    allowsHttpServer: false,
    appVersion: `${nativeApplicationVersion} (${nativeBuildVersion})`,
    deviceName: modelName,
    deviceLock,
    createUuid: randomUUID,
    getPreferredLocales: () => getLocales().map(({ languageTag }) => languageTag),
    clock,
    lifecycle,
    connectivity,
    fetch: fetchResponse,
    openSocket,
    storage: AsyncStorage,
    secureStorage: createSecureStorage(AsyncStorage),
    documentFiles,
    cacheFiles: new NativeFileStorage(Paths.cache),
    temporaryFiles,
    notifications,
    push,
    background: createBackgroundExecution(push, lifecycle),
    widgets: createNativeWidgets({ clock, documentFiles }),
    createBilling: (api) => createBilling(api.premium, clock),
    links,
    photoPermissions,
    sharing,
    DatePicker,
  };
}
