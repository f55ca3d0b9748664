import { celebratedStreakSchema, instantSchema } from "@lovesprig/core";
import { LANGUAGES } from "@lovesprig/locales";
import * as z from "zod";

/** Per-device state of the signed-in user. A missing or unreadable field takes its default. */
export const preferencesSchema = z.object({
  /** A choice for the date widget that the server does not have yet. */
  widgetMilestoneId: z.string().nullable().catch(null),
  /** For each milestone, the date of the celebration that the user last dismissed on Home. */
  dismissedDateByMilestoneId: z.record(z.string(), z.string()).catch({}),
  hasSeenWidgetOffer: z.boolean().catch(false),
  /** Whether widgets say only that a note is waiting. */
  isWidgetNoteHidden: z.boolean().catch(false),
  isAppLockEnabled: z.boolean().catch(false),
  /** Null follows the system. */
  language: z.enum(LANGUAGES).nullable().catch(null),
  /** Whether the user has answered or dismissed the offer of notifications. */
  hasRequestedNotifications: z.boolean().catch(false),
  /** Null until the user has answered. */
  isInstantDeliveryEnabled: z.boolean().nullable().catch(null),
  /** True from a dissolution that this device did not request until the next pairing. */
  hasDissolutionNotice: z.boolean().catch(false),
  /** The zone that this device last sent, so that two devices in different zones do not overwrite each other in a loop. */
  reportedTimeZone: z.string().nullable().catch(null),
  /** `createdAt` of the newest note considered for a notification; null until the first sync. */
  notifiedThrough: instantSchema.nullable().catch(null),
  /** The same for the partner's hearts and comments. */
  reactionsNotifiedThrough: instantSchema.nullable().catch(null),
  /** When the user left for a checkout whose payment is not confirmed yet. */
  checkoutStartedAt: instantSchema.nullable().catch(null),
  /** Null until Garden has celebrated a streak. */
  celebratedStreak: celebratedStreakSchema.nullable().catch(null),
  /** The plant's growth points when each screen last showed it; null until one has. */
  seenGrowthPoints: z.object({ home: z.number(), garden: z.number() }).nullable().catch(null),
});
export type Preferences = z.infer<typeof preferencesSchema>;

export const DEFAULT_PREFERENCES: Preferences = preferencesSchema.parse({});

/** The language and the privacy settings stay, so that a revoked session cannot silently change them. */
export function getSignedOutPreferences({ isAppLockEnabled, isWidgetNoteHidden, language }: Preferences): Preferences {
  return { ...DEFAULT_PREFERENCES, isAppLockEnabled, isWidgetNoteHidden, language };
}
