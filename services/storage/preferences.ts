import type { Instant } from "@lovesprig/core";

/** Per-device state of the signed-in user. Sign-out resets it. */
export type Preferences = {
  widgetMilestoneId: string | null;
  hasSeenWidgetOffer: boolean;
  hasRequestedNotifications: boolean;
  /** Null until the user has answered. */
  isInstantDeliveryEnabled: boolean | null;
  /** True from a dissolution that this device did not request until the next pairing. */
  hasDissolutionNotice: boolean;
  /** The zone that this device last sent, so that two devices in different zones do not overwrite each other in a loop. */
  reportedTimeZone: string | null;
  /** `createdAt` of the newest note considered for a notification; null until the first sync. */
  notifiedThrough: Instant | null;
  /** When the user left for a checkout whose payment is not confirmed yet. */
  checkoutStartedAt: Instant | null;
  /** The plant's growth points when each screen last showed it; null until one has. */
  seenGrowthPoints: { home: number; garden: number } | null;
};

export const DEFAULT_PREFERENCES: Preferences = {
  widgetMilestoneId: null,
  hasSeenWidgetOffer: false,
  hasRequestedNotifications: false,
  isInstantDeliveryEnabled: null,
  hasDissolutionNotice: false,
  reportedTimeZone: null,
  notifiedThrough: null,
  checkoutStartedAt: null,
  seenGrowthPoints: null,
};
