import { CANVAS_SOCKET_PATH, SECOND_MS } from "@lovesprig/core";

import { getSocketAddress } from "@/services/api/server-url";
import type { CoupleScope } from "@/services/context/CoupleScopeManager";
import type { ServiceContext } from "@/services/context/service-context";
import { CancellationError, reportUnexpectedError } from "@/services/errors/errors";
import type { OutboxEntry } from "@/services/outbox/outbox-entry";
import type { SyncService } from "@/services/sync/SyncService";

import { CanvasFile } from "./CanvasFile";
import { CanvasReplica } from "./CanvasReplica";
import { CanvasSession } from "./CanvasSession";

/** The visit of a partner whose server instance crashed ends without an event. */
const PRESENCE_REFRESH_INTERVAL_MS = 60 * SECOND_MS;

/** Holds the couple's one replica of the shared canvas, which outlives the screen until its changes are sent. */
export class CanvasService {
  private loadedReplica: Promise<CanvasReplica> | null = null;
  private presenceTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly context: Pick<ServiceContext, "api" | "cache" | "coupleScopes" | "platform" | "session">,
    private readonly sync: Pick<SyncService, "syncDevice">,
  ) {
    context.coupleScopes.subscribe(() => this.stop());
  }

  async openSession(): Promise<CanvasSession> {
    const { api, coupleScopes, platform } = this.context;
    const [scope, session] = [coupleScopes.getValue(), this.context.session.getValue()];
    if (!scope || !session) throw new CancellationError("The shared canvas needs a session with a couple");
    return new CanvasSession(await this.getReplica(scope, session.userId), {
      api: api.canvas,
      platform,
      drafts: scope.drafts,
      outbox: scope.outbox,
      address: getSocketAddress(session.serverUrl, CANVAS_SOCKET_PATH, session.token),
    });
  }

  /** A device effect: sends what was drawn offline, also while the screen is closed. */
  async uploadChanges(): Promise<void> {
    const [scope, session] = [this.context.coupleScopes.getValue(), this.context.session.getValue()];
    const replica = scope && session && (await this.getReplica(scope, session.userId));
    if (replica?.hasUnsentChanges() && (await replica.syncElements())) await replica.saveRecord();
  }

  /** A device effect. */
  updatePresenceTimer(): void {
    const { cache, platform } = this.context;
    clearTimeout(this.presenceTimer);
    if (cache.getData().canvas?.isPartnerPresent && platform.lifecycle.isForeground())
      this.presenceTimer = setTimeout(() => void this.sync.syncDevice(["canvas"]), PRESENCE_REFRESH_INTERVAL_MS);
  }

  stop(): void {
    clearTimeout(this.presenceTimer);
    this.loadedReplica?.then((replica) => replica.stop()).catch(reportUnexpectedError);
    this.loadedReplica = null;
  }

  private getReplica(scope: CoupleScope, userId: string): Promise<CanvasReplica> {
    const loading = (this.loadedReplica ??= this.loadReplica(scope, userId));
    loading.catch(() => this.loadedReplica === loading && (this.loadedReplica = null));
    return loading;
  }

  private async loadReplica(scope: CoupleScope, userId: string): Promise<CanvasReplica> {
    const file = new CanvasFile(scope.storage.documentFiles);
    const { record, wasUnreadable } = await file.loadRecord();
    const replica = new CanvasReplica({ api: this.context.api.canvas, file, coupleId: scope.coupleId, userId }, record);
    if (wasUnreadable) replica.problem.setValue("unreadable");
    this.observeOutbox(scope, replica);
    return replica;
  }

  /** The elements of a queued note are hidden. They return if it fails or is cancelled. */
  private observeOutbox({ outbox }: CoupleScope, replica: CanvasReplica): void {
    let previousEntries: OutboxEntry[] = [];
    const applyEntries = (): void => {
      const entries = outbox.entries.getValue().filter(({ canvasElementIds }) => canvasElementIds);
      const undeliveredIds = [...entries.map(({ id }) => id), ...outbox.cancelledNoteIds.getValue()];
      for (const { id, canvasElementIds = [] } of previousEntries)
        if (!undeliveredIds.includes(id)) replica.removeSentElements(canvasElementIds);
      previousEntries = entries;
      replica.setSendingIds(
        entries.flatMap(({ deliveryState, canvasElementIds = [] }) =>
          deliveryState === "failed" ? [] : canvasElementIds,
        ),
      );
      // If the partner sent it first, the response is a note of another id, and only a catch-up completes the entry.
      if (entries.some(({ deliveryState }) => deliveryState === "sent")) void this.sync.syncDevice(["feed"]);
    };
    outbox.entries.subscribe(applyEntries);
    applyEntries();
  }
}
