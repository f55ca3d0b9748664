import { isScheduledNote } from "@lovesprig/core";

import type { Unsubscribe } from "@/services/async/Store";
import type { ServiceContext } from "@/services/context/service-context";
import type { SyncService } from "@/services/sync/SyncService";

import { startRealtime } from "./realtime";

/** Subscribes `sync` to everything that can make the device's state stale. */
export function startSyncTriggers(
  context: Pick<ServiceContext, "platform" | "session" | "coupleScopes" | "preferences">,
  sync: SyncService,
): Unsubscribe {
  const { platform, coupleScopes, preferences } = context;
  const { lifecycle, connectivity, clock, push } = platform;
  const unsubscribers = [
    startRealtime(context, sync),
    lifecycle.subscribe(() => void (lifecycle.isForeground() && sync.resumeDelivery())),
    connectivity.subscribe(() => void (connectivity.isOnline() && sync.resumeDelivery())),
    clock.subscribe(() => void sync.syncDevice()),
    preferences.subscribe(() => void sync.applyEffects()),
    push.onReceive(() => sync.runBackgroundSync()),
    coupleScopes.subscribe(() => {
      const outbox = coupleScopes.getValue()?.outbox;
      outbox?.lastCompletion.subscribe(() => {
        const { response } = outbox.lastCompletion.getValue();
        // The profile is included because a rejected note can mean that the couple has ended.
        if (!response) return void sync.syncDevice(["profile", "feed", "plant", "schedule"]);
        if (isScheduledNote(response.note)) return void sync.syncDevice(["schedule"]);
        void sync.receiveNote(response.note);
        void sync.receivePlant(response.plant);
      });
      // Each queued note has a reminder for its deadline.
      let previousDeadlines = "";
      outbox?.entries.subscribe(() => {
        const deadlines = outbox.entries
          .getValue()
          .map(({ retryWindowStart }) => retryWindowStart)
          .join();
        if (deadlines !== previousDeadlines || deadlines === "") void sync.applyEffects();
        previousDeadlines = deadlines;
      });
    }),
  ];
  return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
}
