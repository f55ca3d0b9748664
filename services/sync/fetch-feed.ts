import { type Couple, isTombstone, type NoteChanges } from "@lovesprig/core";

import type { ApiClient } from "@/services/api/ApiClient";
import { hasErrorCode } from "@/services/api/errors";
import { countExpiredNotes } from "@/services/notes/note-list";

import { appendPage, applyChanges, createFeed, type NoteFeed } from "./note-feed";

/** `deletedNoteIds` is null when catch-up was impossible: any note outside `feed` may then be deleted. */
export type FeedUpdate = { feed: NoteFeed; deletedNoteIds: string[] | null };

/** Resolves to null when the server rejects `syncCursor`, as it does after a database restore or restart. */
async function fetchAllChanges(api: ApiClient, syncCursor: string): Promise<NoteChanges | null> {
  let changes: NoteChanges = { notes: [], syncCursor, hasMore: true };
  try {
    while (changes.hasMore) {
      const page = await api.listNoteChanges(changes.syncCursor);
      changes = { ...page, notes: changes.notes.concat(page.notes) };
    }
    return changes;
  } catch (error) {
    if (hasErrorCode(error, "VALIDATION_FAILED")) return null;
    throw error;
  }
}

export function isFeedCurrentForPremium(feed: NoteFeed | null, couple: Couple): feed is NoteFeed {
  return feed?.hasPremium === (couple.premiumUntil !== null);
}

/** Catches up even before a reload, because only catch-up reports which cached notes were deleted. */
export async function fetchFeedUpdate(
  api: ApiClient,
  cachedFeed: NoteFeed | null,
  couple: Couple,
  shouldReload: boolean,
): Promise<FeedUpdate> {
  const changes = cachedFeed && (await fetchAllChanges(api, cachedFeed.syncCursor));
  let feed =
    changes && !shouldReload && isFeedCurrentForPremium(cachedFeed, couple) ? applyChanges(cachedFeed, changes) : null;
  // An emptied window no longer has a start, so it cannot be kept gapless.
  if (!feed || (feed.notes.length === 0 && feed.hasOlderNotes))
    feed = createFeed(await api.listNotes(), couple.premiumUntil !== null);
  const latestNote =
    feed.notes.find(({ senderId }) => senderId === couple.partner.id) ?? (await api.getLatestNote()).note;
  return {
    feed: JSON.stringify(latestNote) === JSON.stringify(feed.latestNote) ? feed : { ...feed, latestNote },
    deletedNoteIds: changes?.notes.filter(isTombstone).map(({ id }) => id) ?? null,
  };
}

/** Pages until the window grows: a truncated feed first passes the pages that it already holds. */
export async function fetchOlderNotes(api: ApiClient, cachedFeed: NoteFeed, now: Date): Promise<NoteFeed> {
  let feed = cachedFeed;
  while (feed.hasOlderNotes && feed.notes.length === cachedFeed.notes.length) {
    const page = await api.listNotes(feed.nextPageToken);
    // The server's count includes the window's notes that have aged past the free history since they were loaded.
    const lockedNoteCount = Math.max(0, page.lockedNoteCount - countExpiredNotes(feed.notes, now));
    feed = { ...appendPage(feed, page), lockedNoteCount };
  }
  return feed;
}
