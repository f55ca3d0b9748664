import { isDeliveryDue, type Instant, type Note, type ScheduledNote } from "@lovesprig/core";

import { convertOutboxEntry, type ListedNote } from "@/services/notes/note-list";
import type { OutboxEntry } from "@/services/outbox/outbox-entry";

import { compareDeliveryTimes } from "./delivery-times";

/** A scheduled note, on the server or still in the outbox. */
export type WaitingNote = ListedNote & { deliverAt: Instant };
export type WaitingStatus = "queued" | "uploading" | "failed" | "waiting" | "due";

type WaitingSources = {
  userId: string;
  entries: readonly OutboxEntry[];
  cancelledNoteIds: readonly string[];
  scheduledNotes?: readonly ScheduledNote[];
  feedNotes?: readonly Note[];
};

/** Soonest first. An outbox entry replaces the server's copy, because it can hold a newer time. */
export function listWaitingNotes({
  userId,
  entries,
  cancelledNoteIds,
  scheduledNotes = [],
  feedNotes = [],
}: WaitingSources): WaitingNote[] {
  const outboxNotes = entries.flatMap((entry) =>
    entry.deliverAt === undefined ? [] : { ...convertOutboxEntry(entry, userId), deliverAt: entry.deliverAt },
  );
  const noteById = new Map<string, WaitingNote>([...scheduledNotes, ...outboxNotes].map((note) => [note.id, note]));
  for (const noteId of cancelledNoteIds) noteById.delete(noteId);
  for (const { id } of feedNotes) noteById.delete(id);
  return [...noteById.values()].sort(compareDeliveryTimes);
}

export function getWaitingStatus({ outboxEntry, deliverAt }: WaitingNote, now: Date): WaitingStatus {
  if (outboxEntry && outboxEntry.deliveryState !== "sent") return outboxEntry.deliveryState;
  return isDeliveryDue(deliverAt, now) ? "due" : "waiting";
}
