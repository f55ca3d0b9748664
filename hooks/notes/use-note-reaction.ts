import type { NoteReaction } from "@lovesprig/core";
import { useCallback } from "react";

import { useCoupleScope } from "@/hooks/couple/use-couple-scope";
import { useServices } from "@/hooks/services/use-services";
import { useStore } from "@/hooks/ui/use-store";
import type { ListedNote } from "@/services/notes/note-list";

/** Includes the changes that the server does not have yet. */
export function useNoteReaction(note: ListedNote): { isSeen: boolean; isLiked: boolean; comment: string | null } {
  const {
    seen = note.seenAt !== null,
    liked = note.liked,
    comment = note.comment,
  } = useStore(useCoupleScope().reactions.pendingReactions)[note.id] ?? {};
  return { isSeen: seen, isLiked: liked, comment };
}

/** The returned function resolves once `reaction` is stored on the device. */
export function useAddReaction(noteId: string): (reaction: NoteReaction) => Promise<void> {
  const { sync } = useServices();
  return useCallback((reaction) => sync.addReaction(noteId, reaction), [noteId, sync]);
}
