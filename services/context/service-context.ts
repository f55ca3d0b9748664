import { SESSION_END_REASONS, type SessionEndReason } from "@lovesprig/core";
import { QueryClient } from "@tanstack/react-query";
import * as z from "zod";

import { ApiClient } from "@/services/api/ApiClient";
import type { Endpoint } from "@/services/api/HttpClient";
import { Store } from "@/services/async/Store";
import { DeviceCache } from "@/services/cache/DeviceCache";
import { ApiError } from "@/services/errors/errors";
import type { Platform, WidgetSnapshot } from "@/services/platform";
import { PersistedStore } from "@/services/storage/PersistedStore";
import {
  DEFAULT_PREFERENCES,
  getSignedOutPreferences,
  preferencesSchema,
  type Preferences,
} from "@/services/storage/preferences";
import { receivedInvitationSchema, type ReceivedInvitation } from "@/services/storage/received-invitation";
import {
  EMPTY_REMINDER_LOG,
  migrateReminderTimes,
  reminderLogSchema,
  type ReminderLog,
} from "@/services/storage/reminder-log";
import { sessionSchema, type Session } from "@/services/storage/session";
import { STORAGE_KEYS } from "@/services/storage/storage-keys";
import { SIGNED_OUT_SNAPSHOT, widgetSnapshotSchema } from "@/services/storage/widget-snapshot";

import { CoupleScopeManager } from "./CoupleScopeManager";
import { createTimeZoneReporter } from "./report-time-zone";

/** The state that the services share. Each service picks the fields that it uses. */
export type ServiceContext = {
  platform: Platform;
  /** Sends requests as the signed-in user. */
  api: ApiClient;
  queryClient: QueryClient;
  cache: DeviceCache;
  coupleScopes: CoupleScopeManager;
  /** The address that the next sign-in uses. */
  serverUrl: PersistedStore<string | null>;
  session: PersistedStore<Session | null>;
  /** The 401 that ended the session in this process. */
  sessionError: Store<ApiError | null>;
  /** Why the server ended the last session; null after a sign-out on this device. */
  sessionEndReason: PersistedStore<SessionEndReason | "unknown" | null>;
  /** Sessions that were signed out on this device and that their server does not know of yet. */
  pendingRevocations: PersistedStore<readonly Endpoint[]>;
  /** The couples that this device saw end. It outlives sign-out. */
  endedCoupleIds: PersistedStore<readonly string[]>;
  reminderLog: PersistedStore<ReminderLog>;
  receivedInvitation: PersistedStore<ReceivedInvitation | null>;
  preferences: PersistedStore<Preferences>;
  widgetSnapshot: PersistedStore<WidgetSnapshot>;
  /** Sends the device's zone if it changed since this device last sent it. */
  reportTimeZone: () => Promise<void>;
  /** Loads the stored state once. A failure, such as a locked keychain, deletes nothing, and the next call tries again. */
  restoreState: () => Promise<void>;
};

async function restoreStoredState({
  serverUrl,
  session,
  preferences,
  widgetSnapshot,
  sessionEndReason,
  pendingRevocations,
  endedCoupleIds,
  reminderLog,
  receivedInvitation,
  platform,
  cache,
  coupleScopes,
}: ServiceContext): Promise<void> {
  await migrateReminderTimes(platform.storage);
  await Promise.all(
    [
      serverUrl,
      session,
      preferences,
      widgetSnapshot,
      sessionEndReason,
      pendingRevocations,
      endedCoupleIds,
      reminderLog,
      receivedInvitation,
    ].map((store) => store.restoreValue()),
  );
  await cache.restoreData(session.getValue()?.userId ?? null);
  const { profile } = cache.getData();
  if (profile) await coupleScopes.switchScope(profile);
  // Completes a sign-out that a crash interrupted.
  if (!session.getValue())
    await Promise.all([coupleScopes.suspendScope(), preferences.updateValue(getSignedOutPreferences)]);
}

export function createServiceContext(platform: Platform): ServiceContext {
  const { storage } = platform;
  // Requests fail at once while offline, instead of being paused by react-query.
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: { networkMode: "always", retry: false, refetchOnWindowFocus: false },
      mutations: { networkMode: "always", gcTime: 0 },
    },
  });
  const serverUrl = new PersistedStore<string | null>(
    storage,
    STORAGE_KEYS.serverUrl,
    z.string(),
    platform.defaultServerUrl,
  );
  const session = new PersistedStore<Session | null>(platform.secureStorage, STORAGE_KEYS.session, sessionSchema, null);
  const preferences = new PersistedStore(storage, STORAGE_KEYS.preferences, preferencesSchema, DEFAULT_PREFERENCES);
  const sessionError = new Store<ApiError | null>(null);
  const api = new ApiClient({
    fetch: platform.fetch,
    getEndpoint: session.getValue,
    onUnauthorized: (error) => sessionError.setValue(sessionError.getValue() ?? error),
  });
  const reportTimeZone = createTimeZoneReporter({ platform, api, preferences });

  function updateReachabilityUrl(): void {
    const url = session.getValue()?.serverUrl ?? serverUrl.getValue();
    if (url) platform.connectivity.setServerUrl(url);
  }
  serverUrl.subscribe(updateReachabilityUrl);

  let restoration: Promise<void> | null = null;
  const context: ServiceContext = {
    platform,
    api,
    queryClient,
    serverUrl,
    session,
    sessionError,
    sessionEndReason: new PersistedStore<SessionEndReason | "unknown" | null>(
      storage,
      STORAGE_KEYS.sessionEndReason,
      z.enum([...SESSION_END_REASONS, "unknown"]),
      null,
    ),
    pendingRevocations: new PersistedStore<readonly Endpoint[]>(
      platform.secureStorage,
      STORAGE_KEYS.pendingRevocations,
      z.array(sessionSchema.pick({ serverUrl: true, token: true })),
      [],
    ),
    endedCoupleIds: new PersistedStore<readonly string[]>(
      storage,
      STORAGE_KEYS.endedCoupleIds,
      z.array(z.string()),
      [],
    ),
    receivedInvitation: new PersistedStore<ReceivedInvitation | null>(
      storage,
      STORAGE_KEYS.receivedInvitation,
      receivedInvitationSchema,
      null,
    ),
    reminderLog: new PersistedStore(storage, STORAGE_KEYS.reminderLog, reminderLogSchema, EMPTY_REMINDER_LOG),
    preferences,
    cache: new DeviceCache(queryClient, storage),
    coupleScopes: new CoupleScopeManager({
      platform,
      api,
      reportTimeZone,
      getApiLevel: () => context.cache.getData().profile?.apiLevel ?? 1,
    }),
    reportTimeZone,
    widgetSnapshot: new PersistedStore(storage, STORAGE_KEYS.widgetSnapshot, widgetSnapshotSchema, SIGNED_OUT_SNAPSHOT),
    restoreState: () =>
      (restoration ??= restoreStoredState(context).then(updateReachabilityUrl, (error: unknown) => {
        restoration = null;
        throw error;
      })),
  };
  return context;
}
