import type { NoteKind } from "@lovesprig/core";

import type { DeliveryState } from "@/services/outbox/outbox-entry";

import type { ListedNote } from "./note-list";

export type NoteStatus = DeliveryState | "seen";

const KIND_LABELS: Record<NoteKind, string> = { drawing: "Drawing", photo: "Photo" };

export const STATUS_LABELS: Record<NoteStatus, string> = {
  queued: "Queued",
  uploading: "Sending…",
  sent: "Sent",
  seen: "Seen",
  failed: "Failed",
};

/** The status that the sender of `note` sees. */
export function getNoteStatus(note: ListedNote): NoteStatus {
  return note.outboxEntry?.deliveryState ?? (note.seenAt === null ? "sent" : "seen");
}

/** The accessible name of a note. Texts are read from top to bottom. */
export function formatNoteLabel({ kind, texts, description }: ListedNote, senderName: string, time: string): string {
  const quotedTexts = [...texts].sort((upper, lower) => upper.y - lower.y).map(({ text }) => `“${text}”`);
  return [`${KIND_LABELS[kind]} from ${senderName}, ${time}`, ...quotedTexts, description].filter(Boolean).join(". ");
}
