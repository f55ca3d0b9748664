import type { Stroke } from "@lovesprig/core";

import { useCoupleScope } from "@/hooks/couple/use-couple-scope";
import { useServices } from "@/hooks/services/use-services";
import type { SharedImage } from "@/services/images/NoteImageCache";
import { getSharedNoteImage } from "@/services/notes/note-image-uri";
import type { ListedNote } from "@/services/notes/note-list";

type NoteCommands = {
  /** Cancels the note while it is in the outbox, and deletes it afterwards. */
  removeNote: () => Promise<void>;
  retryNote: () => Promise<void>;
  loadStrokes: () => Promise<Stroke[]>;
  loadSharedImage: () => Promise<SharedImage>;
};

export function useNoteCommands(note: ListedNote): NoteCommands {
  const { notes } = useServices();
  const scope = useCoupleScope();
  return {
    removeNote: () => (note.outboxEntry ? scope.outbox.cancelEntry(note.id) : notes.deleteNote(note.id)),
    retryNote: () => scope.outbox.retryEntry(note.id),
    loadStrokes: () => scope.images.getStrokes(note.id),
    loadSharedImage: () => getSharedNoteImage(scope, note),
  };
}
