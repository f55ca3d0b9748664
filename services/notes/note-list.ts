import { API_LEVEL, getFreeHistoryStart, INITIAL_REACTION_STATE, pickContentSummary, type Note } from "@lovesprig/core";

import type { OutboxEntry } from "@/services/outbox/outbox-entry";

/** A feed note, or an outbox entry in the same shape. */
export type ListedNote = Omit<Note, "coupleId" | "imageKey" | "renderKey" | "deletedAt"> &
  ({ renderKey: string; outboxEntry?: undefined } | { outboxEntry: OutboxEntry });

export function convertOutboxEntry(outboxEntry: OutboxEntry, senderId: string): ListedNote {
  return {
    ...pickContentSummary(outboxEntry),
    id: outboxEntry.id,
    senderId,
    contentVersion: API_LEVEL,
    createdAt: outboxEntry.queuedAt,
    ...INITIAL_REACTION_STATE,
    replyToId: outboxEntry.replyToId ?? null,
    isJoint: outboxEntry.canvasElementIds !== undefined,
    outboxEntry,
  };
}

export function isUnsent({ outboxEntry }: ListedNote): boolean {
  return outboxEntry !== undefined && outboxEntry.deliveryState !== "sent";
}

/** Newest first, without scheduled notes. An entry stays in the outbox briefly after its note reaches the feed, and is then omitted. */
export function listOutboxNotes(
  entries: readonly OutboxEntry[],
  feedNotes: readonly Note[],
  userId: string,
): ListedNote[] {
  if (entries.length === 0) return [];
  const feedNoteIds = new Set(feedNotes.map(({ id }) => id));
  return entries
    .filter(({ id, deliverAt }) => deliverAt === undefined && !feedNoteIds.has(id))
    .map((entry) => convertOutboxEntry(entry, userId))
    .reverse();
}

/** Counts the notes at the end of `feedNotes` (newest first) that are older than the free history. */
export function countExpiredNotes(feedNotes: readonly Note[], now: Date): number {
  const historyStart = getFreeHistoryStart(now).toISOString();
  return feedNotes.length - 1 - feedNotes.findLastIndex(({ createdAt }) => createdAt >= historyStart);
}

/** Returns the note of `notes` that takes the position of `removedNote`: the next one, else the last. */
export function findReplacementNote(notes: readonly ListedNote[], removedNote: ListedNote): ListedNote | undefined {
  const removedEntry = removedNote.outboxEntry;
  const nextNote = notes.find(({ outboxEntry, createdAt }) =>
    removedEntry
      ? !outboxEntry || outboxEntry.sequenceNumber < removedEntry.sequenceNumber
      : !outboxEntry && createdAt < removedNote.createdAt,
  );
  return nextNote ?? notes.at(-1);
}
