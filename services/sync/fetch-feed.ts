import { type Couple, isTombstone, type NoteChanges } from "@lovesprig/core";

import type { ApiClient } from "@/services/api/ApiClient";
import { appendPage, applyChanges, createFeed, type NoteFeed } from "@/services/cache/note-feed";
import { hasErrorCode } from "@/services/errors/errors";

/** `deletedNoteIds` is null when catch-up was impossible: any note outside `feed` may then be deleted. */
export type FeedUpdate = { feed: NoteFeed; deletedNoteIds: string[] | null };

/** Resolves to null when the server rejects `syncCursor`, as it does after a database restore or restart. */
async function fetchAllChanges(api: ApiClient, syncCursor: string): Promise<NoteChanges | null> {
  try {
    let changes = await api.notes.listNoteChanges(syncCursor);
    while (changes.hasMore) {
      const page = await api.notes.listNoteChanges(changes.syncCursor);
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

/** An emptied window no longer has a start, so it cannot be kept gapless. */
function hasWindowStart({ notes, hasOlderNotes }: NoteFeed): boolean {
  return notes.length > 0 || !hasOlderNotes;
}

/** Asks the server only for a latest note that can be outside the window. */
async function addLatestNotes(api: ApiClient, feed: NoteFeed, partnerId: string): Promise<NoteFeed> {
  const note = feed.notes.find(({ senderId }) => senderId === partnerId) ?? null;
  const ownNote = feed.notes.find(({ senderId }) => senderId !== partnerId) ?? null;
  const hasNotesOutsideWindow = feed.hasOlderNotes || feed.lockedNoteCount > 0;
  const latestNotes =
    (note && ownNote) || !hasNotesOutsideWindow ? { note, ownNote } : await api.notes.getLatestNotes();
  return { ...feed, latestNote: note ?? latestNotes.note, ownLatestNote: ownNote ?? latestNotes.ownNote };
}

/** Catches up even before a reload, because only catch-up reports which cached notes were deleted. */
export async function fetchFeedUpdate(
  api: ApiClient,
  cachedFeed: NoteFeed | null,
  couple: Couple,
  shouldReload: boolean,
): Promise<FeedUpdate> {
  const changes = cachedFeed && (await fetchAllChanges(api, cachedFeed.syncCursor));
  const canCatchUp =
    changes && !shouldReload && isFeedCurrentForPremium(cachedFeed, couple) && hasWindowStart(cachedFeed);
  let feed = canCatchUp ? applyChanges(cachedFeed, changes) : null;
  if (!feed || !hasWindowStart(feed)) feed = createFeed(await api.notes.listNotes(), couple.premiumUntil !== null);
  return {
    feed: feed === cachedFeed ? feed : await addLatestNotes(api, feed, couple.partner.id),
    deletedNoteIds: changes?.notes.filter(isTombstone).map(({ id }) => id) ?? null,
  };
}

/** Pages until the window grows: a truncated feed first passes the pages that it already holds. */
export async function fetchOlderNotes(api: ApiClient, cachedFeed: NoteFeed): Promise<NoteFeed> {
  let feed = cachedFeed;
  while (feed.hasOlderNotes && feed.notes.length === cachedFeed.notes.length)
    feed = appendPage(feed, await api.notes.listNotes(feed.nextPageToken));
  return feed;
}
