import type { ComponentType } from "react";

import type { Unsubscribe } from "@/services/async/Store";

export interface Clock {
  getNow(): Date;
  /** The device's current IANA zone. */
  getTimeZone(): string;
  /** `listener` runs when the time or zone may have changed without timers running. */
  subscribe(listener: () => void): Unsubscribe;
}

export interface Lifecycle {
  isForeground(): boolean;
  /** `listener` runs when the result of `isForeground` changes. */
  subscribe(listener: () => void): Unsubscribe;
}

export interface Links {
  /** `listener` receives the `lovesprig://` URL of each tapped widget or notification once, including the one that launched the app. */
  subscribe(listener: (url: string) => void): Unsubscribe;
  /** Opens this app's page in the system settings. */
  openSettings(): Promise<void>;
  /** Opens a page of the user's server in the browser. */
  openWebPage(url: string): Promise<void>;
}

export type PhotoSource = "camera" | "gallery";

export interface PhotoPermissions {
  /** Never prompts. */
  isAccessDenied(source: PhotoSource): Promise<boolean>;
  /** Prompts only where the system requires it; resolves to whether `source` can be used. */
  requestAccess(source: PhotoSource): Promise<boolean>;
}

export interface Sharing {
  /** Adds an image file to the photo library. Resolves to false if the user denies access. */
  saveToPhotos(uri: string): Promise<boolean>;
  shareText(text: string): Promise<void>;
  shareFile(uri: string, mimeType: "image/png" | "image/webp" | "application/zip"): Promise<void>;
}

export type DatePickerProps = {
  /** The default is `date`. */
  mode?: "date" | "time";
  /** `YYYY-MM-DD` for a date, and `HH:mm` for a time. */
  value: string;
  onChange: (value: string) => void;
  /** Called when a picker that is a dialog closes, after `onChange` if a date was chosen. An inline picker never calls it. */
  onClose: () => void;
};

/** Shown while mounted: inline on iOS, as a dialog on Android. */
export type DatePicker = ComponentType<DatePickerProps>;
