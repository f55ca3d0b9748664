import AsyncStorage from "@react-native-async-storage/async-storage";

import packageManifest from "@/package.json";
import type { BackgroundExecution, Links, PhotoPermissions, Platform, WidgetKind, Widgets } from "@/services/platform";

import { createSandboxBilling } from "../sandbox-billing";
import type { SimulatedPhone } from "./SimulatedPhone";
import { DateInput } from "./stand-ins/date-input";
import { IndexedDbFiles } from "./stand-ins/IndexedDbFiles";
import { secureStorage } from "./stand-ins/local-storage";

function createLinks(phone: SimulatedPhone): Links {
  const { pendingLink } = phone;
  return {
    subscribe: (listener) => {
      const deliverLink = (): void => {
        const url = pendingLink.getValue();
        if (url === null) return;
        pendingLink.setValue(null);
        listener(url);
      };
      // A phone reports the launch URL asynchronously.
      const timer = setTimeout(deliverLink);
      const unsubscribe = pendingLink.subscribe(deliverLink);
      return () => {
        clearTimeout(timer);
        unsubscribe();
      };
    },
    openWebPage: (url) => phone.recordSystemRequest({ type: "openWebPage", url }),
    openSettings: () => phone.recordSystemRequest({ type: "openSettings" }),
  };
}

function createBackgroundExecution(phone: SimulatedPhone): BackgroundExecution {
  return {
    get supportsInstantDelivery() {
      return phone.settings.getValue().supportsInstantDelivery;
    },
    applySettings: async (settings) => phone.backgroundSettings.setValue(settings),
    requestBatteryExemption: () => phone.recordSystemRequest({ type: "requestBatteryExemption" }),
    runWithoutSuspension: (task) => task(),
  };
}

function createWidgets(phone: SimulatedPhone): Widgets {
  const requestPin = (kind: WidgetKind): Promise<boolean> =>
    phone.recordSystemRequest({ type: "pinWidget", kind }).then(() => true);
  return {
    updateWidgets: async (snapshot) => phone.widgetSnapshot.setValue(snapshot),
    get requestPin() {
      return phone.settings.getValue().supportsWidgetPinning ? requestPin : undefined;
    },
  };
}

function createPhotoPermissions({ settings }: SimulatedPhone): PhotoPermissions {
  return {
    isAccessDenied: async (source) => settings.getValue().deniedPhotoSources.includes(source),
    requestAccess: async (source) => !settings.getValue().deniedPhotoSources.includes(source),
  };
}

export function createBrowserPlatform(phone: SimulatedPhone, defaultServerUrl: string | null): Platform {
  const { network, isForeground } = phone;
  const documentFiles = new IndexedDbFiles("documents", network);
  const cacheFiles = new IndexedDbFiles("cache", network);
  const getFileName = (uri: string): string =>
    cacheFiles.findFileName(uri) ?? documentFiles.findFileName(uri) ?? "file";
  return {
    defaultServerUrl,
    allowsHttpServer: true,
    appVersion: packageManifest.version,
    deviceName: "Browser preview",
    deviceLock: phone.deviceLock,
    createUuid: () => crypto.randomUUID(),
    getPreferredLocales: () => navigator.languages,
    clock: phone.clock,
    lifecycle: { isForeground: isForeground.getValue, subscribe: isForeground.subscribe },
    connectivity: network.connectivity,
    fetch: network.fetch,
    openSocket: network.openSocket,
    storage: AsyncStorage,
    secureStorage,
    documentFiles,
    cacheFiles,
    // These are data: and blob: URIs, which the browser releases with the page.
    temporaryFiles: {
      readBytes: async (uri) => (await fetch(uri)).bytes(),
      deleteFile: async () => {},
      deletePhotos: async () => {},
    },
    notifications: phone.notifications,
    push: phone.push,
    background: createBackgroundExecution(phone),
    widgets: createWidgets(phone),
    createBilling: (api) =>
      createSandboxBilling({
        api,
        clock: phone.clock,
        getPurchaseResult: () => phone.settings.getValue().purchaseResult,
      }),
    links: createLinks(phone),
    photoPermissions: createPhotoPermissions(phone),
    sharing: {
      shareText: (text) => phone.recordSystemRequest({ type: "shareText", text }),
      shareFile: (uri, mimeType) =>
        phone.recordSystemRequest({ type: "shareFile", uri, fileName: getFileName(uri), mimeType }),
      async saveToPhotos(uri) {
        if (phone.settings.getValue().deniedPhotoSources.includes("gallery")) return false;
        await phone.recordSystemRequest({ type: "saveToPhotos", uri, fileName: getFileName(uri), mimeType: "image/*" });
        return true;
      },
    },
    DatePicker: DateInput,
  };
}
