import {
  isScheduledNote,
  MAX_DELIVERY_DELAY_MS,
  NEXT_DELIVERY_WINDOW_MS,
  type Instant,
  type Note,
} from "@lovesprig/core";

import type { ServiceContext } from "@/services/context/service-context";
import { hasErrorCode, reportUnexpectedError } from "@/services/errors/errors";
import type { SyncService } from "@/services/sync/SyncService";

/** Has passed for the server, however wrong the phone's clock is. */
const IMMEDIATE_DELIVERY_TIME = new Date(0).toISOString();

export class ScheduleService {
  private refreshTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly context: Pick<ServiceContext, "api" | "cache" | "coupleScopes" | "platform">,
    private readonly sync: Pick<SyncService, "commitWrite" | "syncDevice">,
  ) {}

  /** Works offline while the note is in the outbox. Rejects with `NOT_FOUND` if it no longer waits. */
  async rescheduleNote(noteId: string, deliverAt: Instant): Promise<void> {
    const { api, coupleScopes } = this.context;
    if (await coupleScopes.getValue()?.outbox.rescheduleEntry(noteId, deliverAt)) return;
    try {
      await this.commitNote(noteId, api.schedule.rescheduleNote(noteId, deliverAt));
    } catch (error) {
      if (hasErrorCode(error, "NOT_FOUND")) this.refreshNotes();
      throw error;
    }
  }

  async sendNoteNow(noteId: string): Promise<void> {
    await this.rescheduleNote(noteId, IMMEDIATE_DELIVERY_TIME);
    this.refreshNotes();
  }

  /** A note on the server needs a connection: the server would deliver it while a cancellation waited offline. */
  async cancelNote(noteId: string): Promise<void> {
    const { api, coupleScopes } = this.context;
    const scope = coupleScopes.getValue();
    if (scope?.outbox.hasUnsentEntry(noteId)) return scope.outbox.cancelEntry(noteId);
    await this.commitNote(noteId, api.notes.cancelNote(noteId));
    await scope?.images.deleteImages(noteId).catch(reportUnexpectedError);
  }

  /** A device effect: syncs when the partner's next note is due, so that it is on time without a socket. */
  updateRefreshTimer(): void {
    const { cache, platform } = this.context;
    const nextDeliveryAt = cache.getData().schedule?.nextDeliveryAt;
    this.stop();
    if (!nextDeliveryAt) return;
    const delayMs = Date.parse(nextDeliveryAt) + MAX_DELIVERY_DELAY_MS - platform.clock.getNow().getTime();
    if (delayMs > 0)
      this.refreshTimer = setTimeout(() => this.refreshNotes(), Math.min(delayMs, NEXT_DELIVERY_WINDOW_MS));
  }

  stop(): void {
    clearTimeout(this.refreshTimer);
  }

  private refreshNotes(): void {
    void this.sync.syncDevice(["feed", "plant", "schedule"]);
  }

  private commitNote(noteId: string, request: Promise<{ note: Note } | void>): Promise<void> {
    return this.sync.commitWrite(request, (response, { schedule }) => {
      const notes = (schedule?.notes ?? []).filter(({ id }) => id !== noteId);
      if (response && isScheduledNote(response.note)) notes.push(response.note);
      return { schedule: { ...schedule, notes } };
    });
  }
}
