import {
  getUtf8ByteLength,
  isTombstone,
  noteSchema,
  type Note,
  type NoteChanges,
  type NotePage,
  type Tombstone,
} from "@lovesprig/core";
import * as z from "zod";

/** A gapless window of the couple's newest notes, stored together with the cursor that it is current to. */
export const noteFeedSchema = z.object({
  /** Newest first. */
  notes: z.array(noteSchema),
  /** The partner's latest note, which may be older than the window. */
  latestNote: noteSchema.nullable().default(null),
  /** The user's own latest note, likewise. */
  ownLatestNote: noteSchema.nullable().default(null),
  syncCursor: z.string(),
  hasOlderNotes: z.boolean(),
  /** Null while `hasOlderNotes` is true means that paging restarts from the first page. */
  nextPageToken: z.string().nullable(),
  /** Locked notes outside the window. */
  lockedNoteCount: z.number(),
  /** Whether the couple had premium when the window was loaded. */
  hasPremium: z.boolean(),
});
export type NoteFeed = z.infer<typeof noteFeedSchema>;

function mergeNotes(notes: readonly Note[], changes: readonly (Note | Tombstone)[]): Note[] {
  const noteById = new Map(notes.map((note) => [note.id, note]));
  for (const change of changes) {
    if (isTombstone(change)) noteById.delete(change.id);
    else noteById.set(change.id, change);
  }
  return [...noteById.values()].sort((left, right) => (left.createdAt < right.createdAt ? 1 : -1));
}

export function createFeed(
  { notes, syncCursor, nextPageToken, lockedNoteCount }: NotePage,
  hasPremium: boolean,
): NoteFeed {
  return {
    notes,
    latestNote: null,
    ownLatestNote: null,
    syncCursor,
    hasOlderNotes: nextPageToken !== null,
    nextPageToken,
    lockedNoteCount,
    hasPremium,
  };
}

/**
 * Ignores a change to a note older than the window: adding it would leave a gap, and paging loads its current state.
 * Drops the notes that have become locked, because catch-up no longer reports their changes.
 */
export function applyChanges(
  feed: NoteFeed,
  { notes: changes, syncCursor, historyStart = "", lockedNoteCount = feed.lockedNoteCount }: NoteChanges,
): NoteFeed {
  if (changes.length === 0 && syncCursor === feed.syncCursor && lockedNoteCount === feed.lockedNoteCount) return feed;
  const windowStart = (feed.hasOlderNotes && feed.notes.at(-1)?.createdAt) || "";
  const notes = mergeNotes(
    feed.notes,
    changes.filter((change) => isTombstone(change) || change.createdAt >= windowStart),
  ).filter(({ createdAt }) => createdAt >= historyStart);
  return { ...feed, notes, syncCursor, lockedNoteCount };
}

/** Newest first. */
export function listLatestNotes({ latestNote, ownLatestNote }: NoteFeed): Note[] {
  return mergeNotes(
    [latestNote, ownLatestNote].flatMap((note) => note ?? []),
    [],
  );
}

/** Applies a new or changed note ahead of catch-up. The cursor stays, so catch-up still reports its current state. */
export function putNote(feed: NoteFeed, note: Note, userId: string): NoteFeed {
  const latestField = note.senderId === userId ? "ownLatestNote" : "latestNote";
  const isLatest = note.createdAt >= (feed[latestField]?.createdAt ?? "");
  // A latest note stays readable after it is locked, and `lockedNoteCount` already includes it.
  const isOutsideWindow = note.id === feed[latestField]?.id && !feed.notes.some(({ id }) => id === note.id);
  return {
    ...applyChanges(feed, { notes: isOutsideWindow ? [] : [note], syncCursor: feed.syncCursor, hasMore: false }),
    ...(isLatest && { [latestField]: note }),
  };
}

export function findNote(feed: NoteFeed, noteId: string): Note | undefined {
  return [...listLatestNotes(feed), ...feed.notes].find(({ id }) => id === noteId);
}

/** Applies a deletion ahead of catch-up. */
export function removeNote(feed: NoteFeed, noteId: string): NoteFeed {
  const notes = feed.notes.filter(({ id }) => id !== noteId);
  const replaceLatestNote = (latestNote: Note | null): Note | null =>
    latestNote?.id === noteId ? (notes.find(({ senderId }) => senderId === latestNote.senderId) ?? null) : latestNote;
  return {
    ...feed,
    notes,
    latestNote: replaceLatestNote(feed.latestNote),
    ownLatestNote: replaceLatestNote(feed.ownLatestNote),
  };
}

/** Keeps the feed's cursor, and takes only notes older than the window: newer ones arrive through catch-up. */
export function appendPage(feed: NoteFeed, { notes, nextPageToken }: NotePage): NoteFeed {
  const windowStart = feed.notes.at(-1)?.createdAt;
  const olderNotes = notes.filter(({ createdAt }) => windowStart === undefined || createdAt <= windowStart);
  return { ...feed, notes: mergeNotes(feed.notes, olderNotes), hasOlderNotes: nextPageToken !== null, nextPageToken };
}

const byteCountByNote = new WeakMap<Note, number>();

/** Keeps the newest notes whose JSON fits in `maxBytes`. */
export function truncateFeed(feed: NoteFeed, maxBytes: number): NoteFeed {
  let totalBytes = 0;
  const endIndex = feed.notes.findIndex((note) => {
    const byteCount = byteCountByNote.get(note) ?? getUtf8ByteLength(`${JSON.stringify(note)},`);
    byteCountByNote.set(note, byteCount);
    totalBytes += byteCount;
    return totalBytes > maxBytes;
  });
  return endIndex === -1
    ? feed
    : { ...feed, notes: feed.notes.slice(0, endIndex), hasOlderNotes: true, nextPageToken: null };
}
