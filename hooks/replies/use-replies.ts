import { REPLIES_API_LEVEL } from "@lovesprig/core";
import { t } from "@lovesprig/locales";

import { useCouple } from "@/hooks/couple/use-couple";
import { useIsOnline } from "@/hooks/device/use-device-state";
import { useAddReaction } from "@/hooks/notes/use-note-reaction";
import { playHaptic } from "@/hooks/ui/haptics";
import { useShowToast } from "@/hooks/ui/use-show-toast";
import type { ListedNote } from "@/services/notes/note-list";

/** Whether the user received `note`, and the server stores comments and replies. */
export function useCanReply(note: ListedNote): boolean {
  const { user, apiLevel } = useCouple();
  return note.senderId !== user.id && apiLevel >= REPLIES_API_LEVEL;
}

/** The returned function resolves once the comment is stored on the device. Null removes it. */
export function useSaveComment(noteId: string): (comment: string | null) => Promise<void> {
  const addReaction = useAddReaction(noteId);
  const isOnline = useIsOnline();
  const showToast = useShowToast();
  return async (comment) => {
    await addReaction({ seen: true, comment });
    playHaptic("impact");
    if (!isOnline && comment !== null) showToast(t("replies.commentQueued"));
  };
}
