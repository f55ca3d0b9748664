import type { Instant } from "@lovesprig/core";

import { NetworkError } from "@/services/api/errors";
import type { Services } from "@/services/create-services";
import type { NoteFeed } from "@/services/sync/note-feed";

function isBeforeWindow(feed: NoteFeed | null, instant: Instant): boolean {
  return feed !== null && feed.hasOlderNotes && instant < (feed.notes.at(-1)?.createdAt ?? "");
}

/**
 * Brings the note that a widget or notification links to into the feed. A null `noteId` is the partner's latest.
 * Rejects with `NOT_FOUND` for a deleted note, and with `PREMIUM_REQUIRED` for a locked one.
 */
export async function loadLinkedNote(
  { api, cache, sync }: Pick<Services, "api" | "cache" | "sync">,
  noteId: string | null,
): Promise<void> {
  if (!(await sync.syncDevice(["feed"]))) throw new NetworkError("The feed could not be synchronised");
  if (noteId === null || cache.getData().feed?.notes.some(({ id }) => id === noteId)) return;
  const { note } = await api.getNote(noteId);
  while (isBeforeWindow(cache.getData().feed, note.createdAt)) await sync.loadOlderNotes();
}
