import { useState } from "react";

import { useIsScreenActive } from "@/hooks/device/use-is-screen-visible";
import { useResource } from "@/hooks/sync/use-resource";
import type { ListedNote } from "@/services/notes/note-list";

import { useOutboxNotes } from "./use-notes";
import { useUnseenNotes } from "./use-unseen-notes";

export type HomeNoteSelection = {
  /** The partner's latest note or the one that the user stepped to; without any, the user's own latest. */
  note: ListedNote | undefined;
  /** Unseen notes other than `note`. */
  remainingCount: number;
  /** Shows the next unseen note, and after the last one the latest again. Null when there is neither. */
  showNextNote: (() => void) | null;
};

/** The selection returns to the latest note when a newer one arrives, and when the user leaves Home. */
export function useHomeNote(): HomeNoteSelection {
  const feed = useResource("feed");
  const outboxNotes = useOutboxNotes();
  const unseenNotes = useUnseenNotes();
  const isActive = useIsScreenActive();
  const [selection, setSelection] = useState<{ noteId: string; latestNoteId: string } | null>(null);
  const latestNote = feed?.latestNote;
  if (selection && (!isActive || selection.latestNoteId !== latestNote?.id)) setSelection(null);
  if (!latestNote)
    return { note: outboxNotes[0] ?? feed?.ownLatestNote ?? undefined, remainingCount: 0, showNextNote: null };

  const selectedNote = selection && feed.notes.find(({ id }) => id === selection.noteId);
  const note = selectedNote ?? latestNote;
  const remainingNotes = unseenNotes.filter(({ id }) => id !== note.id);
  const nextNote =
    remainingNotes.find(({ createdAt }) => createdAt < note.createdAt) ?? remainingNotes[0] ?? latestNote;
  return {
    note,
    remainingCount: remainingNotes.length,
    showNextNote:
      nextNote.id === note.id ? null : () => setSelection({ noteId: nextNote.id, latestNoteId: latestNote.id }),
  };
}
