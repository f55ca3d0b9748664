import type { Unsubscribe } from "@/services/async/Store";

import type { SocketAddress } from "./network";

export interface PushService {
  /** Asks for notification permission; resolves to a new random token, or null when denied. */
  registerDevice(): Promise<string | null>;
  /** `listener` runs for each content-free push. */
  onReceive(listener: () => Promise<unknown>): Unsubscribe;
}

export type BackgroundSettings = {
  /** Whether the periodic background sync should be registered. */
  isPeriodicSyncEnabled: boolean;
  /** The `/ws/push` address; null without a couple or notification permission. */
  pushAddress: SocketAddress | null;
  isInstantDeliveryEnabled: boolean;
};

export interface BackgroundExecution {
  /** Whether a closed app can hold `/ws/push` (Android's foreground service). */
  readonly supportsInstantDelivery: boolean;
  /** Idempotent. Called after every sync, so that a stopped service restarts. */
  applySettings(settings: BackgroundSettings): Promise<void>;
  /** Asks the system to exempt the app from battery optimisation, which restarting the service needs. */
  requestBatteryExemption(): Promise<void>;
  /** Runs `task` while asking the system not to suspend the app. */
  runWithoutSuspension(task: () => Promise<void>): Promise<void>;
}
