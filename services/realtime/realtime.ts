import {
  canReplayNote,
  type Note,
  type Plant,
  REALTIME_HEARTBEAT_INTERVAL_MS,
  REALTIME_PATH,
  realtimeEventSchema,
  type RealtimeEvent,
} from "@lovesprig/core";

import { getSocketAddress } from "@/services/api/server-url";
import type { Unsubscribe } from "@/services/async/Store";
import { RESOURCES, type Resource } from "@/services/cache/DeviceCache";
import type { ServiceContext } from "@/services/context/service-context";
import { reportUnexpectedError } from "@/services/errors/errors";
import type { SyncService } from "@/services/sync/SyncService";

import { openReconnectingSocket } from "./reconnecting-socket";
import { createSocketSwitch } from "./socket-switch";

type SignalEvent = Exclude<RealtimeEvent, { note: Note } | { plant: Plant }>;

const STALE_RESOURCES_BY_EVENT: Record<SignalEvent["type"], readonly Resource[]> = {
  "note.deleted": ["feed"],
  "schedule.updated": ["schedule"],
  "canvas.updated": ["canvas"],
  "canvas.invited": ["canvas"],
  "milestones.updated": ["milestones"],
  "couple.created": RESOURCES,
  "couple.updated": ["profile"],
  "couple.dissolved": ["profile"],
};

/**
 * Holds `/ws` while the app is signed in and in the foreground. The sync is the cache's single writer, and
 * fetches whatever an event cannot prove to be current, so duplicated or reordered events cannot corrupt it.
 */
export function startRealtime(
  { platform, session, coupleScopes }: Pick<ServiceContext, "platform" | "session" | "coupleScopes">,
  sync: SyncService,
): Unsubscribe {
  function handleFrame(frame: unknown): void {
    const event = realtimeEventSchema.safeParse(frame).data;
    if (!event) return;
    const userId = session.getValue()?.userId;
    if ("note" in event) void sync.receiveNote(event.note);
    else if ("plant" in event) void sync.receivePlant(event.plant);
    else void sync.syncDevice(STALE_RESOURCES_BY_EVENT[event.type]);
    const scope = coupleScopes.getValue();
    if (event.type === "note.created" && event.note.senderId !== userId && event.note.coupleId === scope?.coupleId) {
      // Downloading beside the sync saves a round trip before Home can show or replay the note.
      scope.images.getImageUri(event.note, "full").catch(reportUnexpectedError);
      if (canReplayNote(event.note)) scope.images.getStrokes(event.note.id).catch(reportUnexpectedError);
    }
  }

  const setAddress = createSocketSwitch((address) =>
    openReconnectingSocket(platform, {
      address,
      heartbeatIntervalMs: REALTIME_HEARTBEAT_INTERVAL_MS,
      onReady: () => void sync.resumeDelivery(),
      onEvent: handleFrame,
      // This also keeps the app current where WebSockets are blocked.
      onRefusal: () => void sync.syncDevice(),
    }),
  );

  function updateConnection(): void {
    const activeSession = platform.lifecycle.isForeground() ? session.getValue() : null;
    setAddress(activeSession && getSocketAddress(activeSession.serverUrl, REALTIME_PATH, activeSession.token));
  }

  const unsubscribers = [session.subscribe(updateConnection), platform.lifecycle.subscribe(updateConnection)];
  updateConnection();
  return () => {
    for (const unsubscribe of unsubscribers) unsubscribe();
    setAddress(null);
  };
}
