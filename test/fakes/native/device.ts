import AsyncStorage from "@react-native-async-storage/async-storage";
import { randomUUID } from "node:crypto";
import { AppState, type AppStateStatus, DeviceEventEmitter, Linking } from "react-native";

import { defineExpoModule, defineReactNativeModule } from "./module-registry";

jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);

AppState.addEventListener = (_type, listener) => DeviceEventEmitter.addListener("appState", listener);
Linking.addEventListener = (type, listener) => DeviceEventEmitter.addListener(type, listener);

export function setAppState(state: AppStateStatus) {
  AppState.currentState = state;
  DeviceEventEmitter.emit("appState", state);
}

let linkingUrl: string | null = null;
defineExpoModule("ExpoLinking", { getLinkingURL: () => linkingUrl, clearInitialURL: () => void (linkingUrl = null) });

export function openAppUrl(url: string) {
  linkingUrl = url;
  DeviceEventEmitter.emit("url", { url });
}

export const keychainItems = new Map<string, string>();
export const secureStore = defineExpoModule("ExpoSecureStore", {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  getValueWithKeyAsync: async (key: string) => keychainItems.get(key) ?? null,
  setValueWithKeyAsync: async (value: string, key: string, _options: object) => void keychainItems.set(key, value),
  deleteValueWithKeyAsync: async (key: string) => void keychainItems.delete(key),
});

export const localization = defineExpoModule("ExpoLocalization", {
  getLocales: jest.fn(() => [{ languageTag: "en-US" }]),
  getCalendars: jest.fn(() => [{ uses24hourClock: false }]),
});
defineExpoModule("ExpoCrypto", { randomUUID });
export const splashScreen = defineExpoModule("ExpoSplashScreen", {
  preventAutoHideAsync: jest.fn(async () => true),
  hide: jest.fn(),
});
export const sharingModule = defineExpoModule("ExpoSharing", { shareAsync: jest.fn() });
export const mediaLibrary = defineExpoModule("ExpoMediaLibraryNext", {
  Album: class {},
  Query: class {},
  Asset: class {
    static create = jest.fn(async (_uri: string) => ({}));
  },
  requestPermissionsAsync: jest.fn(),
});

export const imagePicker = defineExpoModule("ExponentImagePicker", {
  getCameraPermissionsAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
  getMediaLibraryPermissionsAsync: jest.fn(),
  requestMediaLibraryPermissionsAsync: jest.fn(),
});
export const dateDialog = defineReactNativeModule("RNCDatePicker", { open: jest.fn(), dismiss: jest.fn() });
defineReactNativeModule("RNCTimePicker", dateDialog);
for (const name of ["RNCMaterialDatePicker", "RNCMaterialTimePicker"]) defineReactNativeModule(name, {});

beforeEach(async () => {
  DeviceEventEmitter.removeAllListeners("appState");
  AppState.currentState = "active";
  linkingUrl = null;
  keychainItems.clear();
  await AsyncStorage.clear();
});
