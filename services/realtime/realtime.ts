import { REALTIME_HEARTBEAT_INTERVAL_MS, REALTIME_PATH, type RealtimeEvent } from "@lovesprig/core";

import type { Session } from "@/services/account/session";
import { reportUnexpectedError } from "@/services/api/errors";
import { getSocketAddress } from "@/services/api/server-url";
import type { Unsubscribe } from "@/services/async/Store";
import type { ServiceContext } from "@/services/context";
import type { Socket } from "@/services/platform";
import { RESOURCES, type Resource } from "@/services/sync/DeviceCache";
import type { SyncService } from "@/services/sync/SyncService";

import { openReconnectingSocket } from "./reconnecting-socket";

const STALE_RESOURCES_BY_EVENT: Record<RealtimeEvent["type"], readonly Resource[]> = {
  "note.created": ["feed", "plant"],
  "note.updated": ["feed"],
  "note.deleted": ["feed"],
  "plant.updated": ["plant"],
  "milestones.updated": ["milestones"],
  "couple.created": RESOURCES,
  "couple.updated": ["profile"],
  "couple.dissolved": ["profile"],
};

/**
 * Holds `/ws` while the app is signed in and in the foreground. Events only mark resources as stale:
 * the sync is the cache's single writer, so duplicated or reordered events cannot corrupt it.
 */
export function startRealtime({ platform, session, coupleScopes }: ServiceContext, sync: SyncService): Unsubscribe {
  let connection: { token: string; socket: Socket } | null = null;

  function handleEvent(event: RealtimeEvent, { userId }: Session): void {
    void sync.syncDevice(STALE_RESOURCES_BY_EVENT[event.type]);
    const scope = coupleScopes.getValue();
    if (event.type === "note.created" && event.note.senderId !== userId && event.note.coupleId === scope?.coupleId) {
      // Downloading beside the sync saves a round trip before Home can show the note.
      scope.images.getImageUri(event.note, "full").catch(reportUnexpectedError);
    }
  }

  function openConnection(activeSession: Session): Socket {
    return openReconnectingSocket<RealtimeEvent>(platform, {
      address: getSocketAddress(activeSession.serverUrl, REALTIME_PATH, activeSession.token),
      heartbeatIntervalMs: REALTIME_HEARTBEAT_INTERVAL_MS,
      onReady: () => void sync.resumeDelivery(),
      onEvent: (event) => handleEvent(event, activeSession),
      // This also keeps the app current where WebSockets are blocked.
      onRefusal: () => void sync.syncDevice(),
    });
  }

  function updateConnection(): void {
    const activeSession = platform.lifecycle.isForeground() ? session.getValue() : null;
    if (activeSession?.token === connection?.token) return;
    connection?.socket.close();
    connection = activeSession && { token: activeSession.token, socket: openConnection(activeSession) };
  }

  const unsubscribers = [session.subscribe(updateConnection), platform.lifecycle.subscribe(updateConnection)];
  updateConnection();
  return () => {
    for (const unsubscribe of unsubscribers) unsubscribe();
    connection?.socket.close();
  };
}
