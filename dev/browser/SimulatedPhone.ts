import { Store } from "@/services/async/Store";
import type { BackgroundSettings, Clock } from "@/services/platform";
import { openPushSocket } from "@/services/realtime/push-socket";
import { createSocketSwitch } from "@/services/realtime/socket-switch";
import { SIGNED_OUT_SNAPSHOT } from "@/services/storage/widget-snapshot";

import { DEFAULT_DEVICE_SETTINGS, type DeviceSettings, type SystemRequest } from "./phone-protocol";
import { BrowserNetwork } from "./stand-ins/BrowserNetwork";
import { deriveStore } from "./stand-ins/derive-store";
import { FakePushService } from "./stand-ins/FakePushService";
import { emulateFontScale } from "./stand-ins/font-scale";
import { createDeviceStore } from "./stand-ins/local-storage";
import { NotificationCenter } from "./stand-ins/NotificationCenter";
import { SimulatedDeviceLock } from "./stand-ins/SimulatedDeviceLock";

/** The operating system around the app: the state that a real phone keeps outside it. */
export class SimulatedPhone {
  readonly settings = createDeviceStore("settings", DEFAULT_DEVICE_SETTINGS);
  readonly widgetSnapshot = createDeviceStore("widgets", SIGNED_OUT_SNAPSHOT);
  readonly backgroundSettings = new Store<BackgroundSettings | null>(null);
  readonly systemRequests = new Store<SystemRequest[]>([]);
  /** The URL of a tapped widget or notification, until the app receives it. */
  readonly pendingLink = new Store<string | null>(null);
  private readonly isInSystemSettings = new Store(false);
  readonly isForeground = deriveStore(
    [this.settings, this.isInSystemSettings],
    () => this.settings.getValue().isAppOpen && !this.isInSystemSettings.getValue(),
  );
  readonly clock = this.createClock();
  readonly deviceLock = new SimulatedDeviceLock();
  readonly network = new BrowserNetwork(
    deriveStore([this.settings], () => !this.settings.getValue().isAirplaneMode),
    () => this.settings.getValue().isNetworkSlow,
  );
  readonly notifications = new NotificationCenter(this.settings, this.clock);
  readonly push = new FakePushService(this.notifications);

  constructor() {
    // A closed app always holds the push channel: it stands in for the periodic task too, without that task's delay.
    const pushAddress = deriveStore([this.settings, this.backgroundSettings], () =>
      this.settings.getValue().isAppOpen ? null : (this.backgroundSettings.getValue()?.pushAddress ?? null),
    );
    const setPushAddress = createSocketSwitch((address) =>
      openPushSocket(this.network, address, () => void this.push.emitPush()),
    );
    pushAddress.subscribe(() => setPushAddress(pushAddress.getValue()));
    emulateFontScale(deriveStore([this.settings], () => this.settings.getValue().fontScale));
  }

  /** A permission changes while the app is in the background, as it does when a user visits the system settings. */
  async updateSettings(changes: Partial<DeviceSettings>): Promise<void> {
    if ("deniedPhotoSources" in changes || "isNotificationPermissionDenied" in changes) {
      this.isInSystemSettings.setValue(true);
      // React must commit the background state before the app returns to the foreground.
      await new Promise((resolve) => setTimeout(resolve));
    }
    this.settings.setValue({ ...this.settings.getValue(), ...changes });
    this.isInSystemSettings.setValue(false);
  }

  openApp(url: string | null = null): void {
    void this.updateSettings({ isAppOpen: true });
    this.pendingLink.setValue(url);
  }

  async recordSystemRequest(request: SystemRequest): Promise<void> {
    this.systemRequests.setValue([...this.systemRequests.getValue(), request]);
  }

  private createClock(): Clock {
    const { getValue: getSettings } = this.settings;
    const browserTimeZone = new Intl.DateTimeFormat().resolvedOptions().timeZone;
    return {
      getNow: () => new Date(Date.now() + getSettings().clockOffsetMs),
      getTimeZone: () => getSettings().timeZone ?? browserTimeZone,
      subscribe: deriveStore([this.settings], () => `${getSettings().clockOffsetMs} ${getSettings().timeZone}`)
        .subscribe,
    };
  }
}
