import type { Instant } from "@lovesprig/core";

import { removeNote, type NoteFeed } from "@/services/cache/note-feed";
import type { ServiceContext } from "@/services/context/service-context";
import { NetworkError, reportUnexpectedError } from "@/services/errors/errors";
import { SyncService } from "@/services/sync/SyncService";

import { updateFilteredPages } from "./filtered-pages";

function isBeforeWindow(feed: NoteFeed | null, instant: Instant): boolean {
  return feed !== null && feed.hasOlderNotes && instant < (feed.notes.at(-1)?.createdAt ?? "");
}

export class NoteService {
  constructor(
    private readonly context: Pick<ServiceContext, "api" | "cache" | "coupleScopes" | "queryClient">,
    private readonly sync: SyncService,
  ) {}

  async deleteNote(noteId: string): Promise<void> {
    const { api, coupleScopes, queryClient } = this.context;
    await this.sync.commitWrite(api.notes.deleteNote(noteId), (_response, { feed }) => ({
      feed: feed && removeNote(feed, noteId),
    }));
    updateFilteredPages(queryClient, (notes) => notes.filter(({ id }) => id !== noteId));
    await coupleScopes.getValue()?.images.deleteImages(noteId).catch(reportUnexpectedError);
  }

  /**
   * Brings the note that a widget or notification links to into the feed. A null `noteId` is the partner's latest.
   * Rejects with `NOT_FOUND` for a deleted note, and with `PREMIUM_REQUIRED` for a locked one.
   */
  async loadLinkedNote(noteId: string | null): Promise<void> {
    const { api, cache } = this.context;
    if (!(await this.sync.syncDevice(["feed"]))) throw new NetworkError("The feed could not be synchronised");
    if (noteId === null || cache.getData().feed?.notes.some(({ id }) => id === noteId)) return;
    const { note } = await api.notes.getNote(noteId);
    while (isBeforeWindow(cache.getData().feed, note.createdAt)) await this.sync.loadOlderNotes();
  }
}
