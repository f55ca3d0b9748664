import type { Billing, BillingClient } from "./billing";
import type { Clock, DatePicker, Lifecycle, Links, PhotoPermissions, Sharing } from "./device";
import type { DeviceLock } from "./device-lock";
import type { Connectivity, Fetch, OpenSocket } from "./network";
import type { Notifications } from "./notifications";
import type { BackgroundExecution, PushService } from "./push";
import type { EnumerableStorage, FileStorage, KeyValueStorage, TemporaryFiles } from "./storage";
import type { Widgets } from "./widgets";

export type * from "./billing";
export type * from "./device";
export type * from "./device-lock";
export type * from "./network";
export type * from "./notifications";
export type * from "./push";
export type * from "./storage";
export type * from "./widgets";

/** Everything that an entry point passes to `createServices`. */
export interface Platform {
  /** Null when the build has none; Sign-in then asks for an address. */
  defaultServerUrl: string | null;
  allowsHttpServer: boolean;
  appVersion: string;
  /** The model, which names this device in the list of signed-in phones. */
  deviceName: string | null;
  deviceLock: DeviceLock;
  createUuid: () => string;
  /** The system's current languages as BCP 47 tags, most preferred first. */
  getPreferredLocales: () => readonly string[];
  clock: Clock;
  lifecycle: Lifecycle;
  connectivity: Connectivity;
  fetch: Fetch;
  openSocket: OpenSocket;
  storage: EnumerableStorage;
  secureStorage: KeyValueStorage;
  documentFiles: FileStorage;
  /** The system can purge these files at any time. */
  cacheFiles: FileStorage;
  temporaryFiles: TemporaryFiles;
  notifications: Notifications;
  push: PushService;
  background: BackgroundExecution;
  widgets: Widgets;
  createBilling: (api: BillingClient) => Billing;
  links: Links;
  photoPermissions: PhotoPermissions;
  sharing: Sharing;
  DatePicker: DatePicker;
}
