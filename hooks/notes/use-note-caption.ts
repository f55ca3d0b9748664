import { t } from "@lovesprig/locales";

import { useCouple } from "@/hooks/couple/use-couple";
import type { ClockReading } from "@/hooks/device/use-clock";
import { formatPastInstant } from "@/services/formatting/format-time";
import { formatNoteLabel } from "@/services/notes/note-labels";
import type { ListedNote } from "@/services/notes/note-list";

type NoteCaption = { isOwn: boolean; senderName: string; authorLabel: string; time: string; accessibleName: string };

/** `clock` is a parameter so that a list needs one timer, not one per note. */
export function useNoteCaption(note: ListedNote, clock: ClockReading): NoteCaption {
  const { user, couple } = useCouple();
  const isOwn = note.senderId === user.id;
  const partnerName = couple.partner.displayName;
  const senderName = isOwn ? t("notes.you") : partnerName;
  const time = formatPastInstant(note.createdAt, clock);
  return {
    isOwn,
    time,
    senderName,
    authorLabel: note.isJoint ? t("together.byYouBoth") : senderName,
    accessibleName: formatNoteLabel(note, isOwn ? null : partnerName, time),
  };
}
