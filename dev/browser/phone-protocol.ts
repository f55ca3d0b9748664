// What the preview page and the browser tests can do with a simulated phone. This module loads in Node too.
import type { SignInRequest } from "@lovesprig/core";

import type {
  BackgroundSettings,
  LocalNotification,
  PhotoSource,
  PurchaseResult,
  ScheduledNotification,
  WidgetKind,
  WidgetSnapshot,
} from "@/services/platform";

/** The query parameter that gives a phone its server, so that one web export works with any port. */
export const SERVER_URL_PARAMETER = "server";

/** Stored by the phone, and kept across reloads. */
export type DeviceSettings = {
  isAppOpen: boolean;
  isAirplaneMode: boolean;
  isNetworkSlow: boolean;
  deniedPhotoSources: PhotoSource[];
  isNotificationPermissionDenied: boolean;
  purchaseResult: PurchaseResult;
  supportsInstantDelivery: boolean;
  supportsWidgetPinning: boolean;
  /** The system's text size; 2 is 200%. */
  fontScale: number;
  clockOffsetMs: number;
  /** Null selects the browser's zone. */
  timeZone: string | null;
};

export const DEFAULT_DEVICE_SETTINGS: DeviceSettings = {
  isAppOpen: true,
  isAirplaneMode: false,
  isNetworkSlow: false,
  deniedPhotoSources: [],
  isNotificationPermissionDenied: false,
  purchaseResult: "granted",
  supportsInstantDelivery: false,
  supportsWidgetPinning: false,
  fontScale: 1,
  clockOffsetMs: 0,
  timeZone: null,
};

export type SharedFile = { uri: string; fileName: string; mimeType: string };

/** A call that opens system UI on a real phone. */
export type SystemRequest =
  | { type: "shareText"; text: string }
  | ({ type: "shareFile" | "saveToPhotos" } & SharedFile)
  | { type: "openSettings" }
  | { type: "openWebPage"; url: string }
  | { type: "requestBatteryExemption" }
  | { type: "pinWidget"; kind: WidgetKind };

export type DeviceState = {
  settings: DeviceSettings;
  /** Null while signed out. */
  username: string | null;
  /** The app link of the invitation that Pairing shows. */
  invitationLink: string | null;
  /** Since the page loaded, oldest first. */
  systemRequests: SystemRequest[];
  presentedNotifications: LocalNotification[];
  scheduledNotifications: ScheduledNotification[];
  widgetSnapshot: WidgetSnapshot;
  backgroundSettings: BackgroundSettings | null;
};

export interface PhoneControls {
  getState(): DeviceState;
  updateSettings(changes: Partial<DeviceSettings>): Promise<void>;
  /** Also answers the prompt for notification permission. */
  signIn(credentials: SignInRequest): Promise<void>;
  openLink(url: string): void;
  /** Resolves once the app has handled the push. */
  emitPush(): Promise<void>;
}

/** Posted by the preview page to a phone's frame, which posts its `DeviceState` after every change. */
export type PhoneCommand =
  | { type: "updateSettings"; changes: Partial<DeviceSettings> }
  | { type: "signIn"; credentials: SignInRequest }
  | { type: "openLink"; url: string }
  | ({ type: "saveFile" } & SharedFile);

declare global {
  interface Window {
    phoneControls: PhoneControls;
  }
}

export function getPhoneUrl(appOrigin: string, serverUrl: string): string {
  return `${appOrigin}/?${new URLSearchParams({ [SERVER_URL_PARAMETER]: serverUrl })}`;
}
