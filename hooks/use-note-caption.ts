import { formatPastInstant } from "@/services/format-time";
import { formatNoteLabel } from "@/services/notes/note-labels";
import type { ListedNote } from "@/services/notes/note-list";

import type { ClockReading } from "./use-clock";
import { useCouple } from "./use-couple";

type NoteCaption = { isOwn: boolean; senderName: string; time: string; accessibleName: string };

/** `clock` is a parameter so that a list needs one timer, not one per note. */
export function useNoteCaption(note: ListedNote, clock: ClockReading): NoteCaption {
  const { user, couple } = useCouple();
  const isOwn = note.senderId === user.id;
  const partnerName = couple.partner.displayName;
  const time = formatPastInstant(note.createdAt, clock);
  return {
    isOwn,
    time,
    senderName: isOwn ? "You" : partnerName,
    accessibleName: formatNoteLabel(note, isOwn ? "you" : partnerName, time),
  };
}
