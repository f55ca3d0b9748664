import { useState } from "react";

import { useNotes } from "@/hooks/notes/use-notes";
import type { ListedNote } from "@/services/notes/note-list";

type FinishedNote = { note: ListedNote | undefined; dismissNote: () => void };

/** Returns the newest joint note that either partner has sent since mount, or since the last dismissal. */
export function useFinishedNote(): FinishedNote {
  const { notes } = useNotes();
  const listNoteIds = (): Set<string> => new Set(notes.map(({ id }) => id));
  const [knownNoteIds, setKnownNoteIds] = useState(listNoteIds);
  // An older page can load meanwhile, so the search ends at the first known note of the feed.
  const note = notes.find(({ id, isJoint, outboxEntry }) => (knownNoteIds.has(id) ? !outboxEntry : isJoint));
  return {
    note: note && !knownNoteIds.has(note.id) ? note : undefined,
    dismissNote: () => setKnownNoteIds(listNoteIds()),
  };
}
