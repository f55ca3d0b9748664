import { randomBytes, randomUUID } from "node:crypto";
import { createElement } from "react";

import { Store } from "@/services/async/Store";
import type {
  AuthenticationResult,
  BackgroundSettings,
  Bytes,
  Fetch,
  OpenSocket,
  PhotoSource,
  Platform,
  PurchaseResult,
  WidgetCredential,
  WidgetSnapshot,
} from "@/services/platform";

import { FakeBilling } from "./FakeBilling";
import { FakeNotifications } from "./FakeNotifications";
import { MemoryFileStorage, MemoryStorage } from "./memory-storage";

export type Network = { url: string; fetch: Fetch; openSocket: OpenSocket };
export type FakePlatform = ReturnType<typeof createFakePlatform>;

function addListener<Listener>(listeners: Set<Listener>, listener: Listener) {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

/** An in-memory device with no React Native import, so it also runs in Node. Tests drive and inspect it through `state`. */
export function createFakePlatform(network: Network) {
  const state = {
    isOnline: new Store(true),
    isForeground: new Store(true),
    timeZone: new Store("UTC"),
    preferredLocales: ["en-US"],
    clockOffsetMs: new Store(0),
    purchaseResult: "granted" as PurchaseResult,
    deniedPhotoSources: new Set<PhotoSource>(),
    temporaryFiles: new Map<string, Bytes>(),
    backgroundSettings: null as BackgroundSettings | null,
    batteryExemptionRequestCount: 0,
    openSettingsCount: 0,
    openedWebPages: [] as string[],
    authenticationResult: "granted" as AuthenticationResult | Promise<AuthenticationResult>,
    authenticationCount: 0,
    hasSwitcherProtection: false,
    widgetSnapshots: [] as WidgetSnapshot[],
    widgetCredential: null as WidgetCredential | null,
    sharedItems: [] as ({ text: string } | { savedUri: string } | { uri: string; mimeType: string })[],
  };
  const pushListeners = new Set<() => Promise<unknown>>();
  const linkListeners = new Set<(url: string) => void>();
  const notifications = new FakeNotifications();
  const fetch: Fetch = (url, request) =>
    state.isOnline.getValue() ? network.fetch(url, request) : Promise.reject(new Error("The device is offline"));
  const clock = {
    getNow: () => new Date(Date.now() + state.clockOffsetMs.getValue()),
    getTimeZone: state.timeZone.getValue,
    subscribe: state.clockOffsetMs.subscribe,
  };

  const platform = {
    defaultServerUrl: network.url as string | null,
    allowsHttpServer: false as boolean,
    appVersion: "1.2.3 (45)",
    deviceName: "Pixel 9" as string | null,
    deviceLock: {
      hasExternalSystemScreens: false as boolean,
      authenticateOwner: async () => {
        state.authenticationCount += 1;
        return state.authenticationResult;
      },
      setSwitcherProtection: async (isEnabled) => void (state.hasSwitcherProtection = isEnabled),
    },
    createUuid: () => randomUUID(),
    getPreferredLocales: () => state.preferredLocales,
    clock,
    lifecycle: { isForeground: state.isForeground.getValue, subscribe: state.isForeground.subscribe },
    connectivity: { isOnline: state.isOnline.getValue, subscribe: state.isOnline.subscribe, setServerUrl: () => {} },
    fetch,
    openSocket: network.openSocket,
    storage: new MemoryStorage(),
    secureStorage: new MemoryStorage(),
    documentFiles: new MemoryFileStorage("documents", fetch),
    cacheFiles: new MemoryFileStorage("cache", fetch),
    temporaryFiles: {
      readBytes: async (uri) =>
        state.temporaryFiles.get(uri) ?? Promise.reject(new Error(`File ${uri} does not exist`)),
      deleteFile: async (uri) => void state.temporaryFiles.delete(uri),
      deletePhotos: async () => state.temporaryFiles.clear(),
    },
    notifications,
    push: {
      registerDevice: async () =>
        (await notifications.requestPermission()).isGranted ? randomBytes(32).toString("hex") : null,
      onReceive: (listener) => addListener(pushListeners, listener),
    },
    background: {
      supportsInstantDelivery: false as boolean,
      applySettings: async (settings) => void (state.backgroundSettings = settings),
      requestBatteryExemption: async () => void (state.batteryExemptionRequestCount += 1),
      runWithoutSuspension: (task) => task(),
    },
    widgets: {
      updateWidgets: async (snapshot) => void state.widgetSnapshots.push(snapshot),
      setCredential: async (credential) => void (state.widgetCredential = credential),
    },
    createBilling: (api) =>
      new FakeBilling({
        api,
        clock,
        getPurchaseResult: () => state.purchaseResult,
        reportChange: (json) => api.sendRequest("PUT", "/sandbox/subscription", { json }),
      }),
    links: {
      subscribe: (listener) => addListener(linkListeners, listener),
      openWebPage: async (url) => void state.openedWebPages.push(url),
      openSettings: async () => void (state.openSettingsCount += 1),
    },
    photoPermissions: {
      isAccessDenied: async (source) => state.deniedPhotoSources.has(source),
      requestAccess: async (source) => !state.deniedPhotoSources.has(source),
    },
    sharing: {
      saveToPhotos: async (uri) => {
        state.sharedItems.push({ savedUri: uri });
        return true;
      },
      shareText: async (text) => void state.sharedItems.push({ text }),
      shareFile: async (uri, mimeType) => void state.sharedItems.push({ uri, mimeType }),
    },
    DatePicker: (props) => createElement("DatePicker", { testID: "date-picker", ...props }),
  } satisfies Platform;

  return {
    ...platform,
    state,
    emitPush: () => Promise.all([...pushListeners].map((listener) => listener())),
    emitLink: (url: string) => linkListeners.forEach((listener) => listener(url)),
  };
}
