import { t } from "@lovesprig/locales";

import { getStickerName } from "@/services/cards/sticker-names";
import type { DeliveryState } from "@/services/outbox/outbox-entry";

import type { ListedNote } from "./note-list";

export type NoteStatus = DeliveryState | "seen";

export function getStatusLabel(status: NoteStatus): string {
  return t(`notes.status.${status}`);
}

/** The status that the sender of `note` sees. */
export function getNoteStatus(note: ListedNote): NoteStatus {
  return note.outboxEntry?.deliveryState ?? (note.seenAt === null ? "sent" : "seen");
}

/** The accessible name of a note. Texts are read from top to bottom, then each kind of sticker. `senderName` is null for the user's own. */
export function formatNoteLabel(
  { kind, texts, stickers, description, isJoint }: ListedNote,
  senderName: string | null,
  time: string,
): string {
  const quotedTexts = [...texts].sort((upper, lower) => upper.y - lower.y).map(({ text }) => `“${text}”`);
  const stickerLabels = new Set(
    stickers.map(({ stickerId }) => t("editor.stickerLabel", { name: getStickerName(stickerId) })),
  );
  const summary =
    senderName === null ? t(`notes.ownLabel.${kind}`, { time }) : t(`notes.partnerLabel.${kind}`, { senderName, time });
  return [isJoint ? t("together.noteLabel", { time }) : summary, ...quotedTexts, ...stickerLabels, description]
    .filter(Boolean)
    .join(". ");
}
