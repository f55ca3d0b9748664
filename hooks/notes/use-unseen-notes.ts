import type { Note } from "@lovesprig/core";
import { useMemo } from "react";

import { useCouple } from "@/hooks/couple/use-couple";
import { useCoupleScope } from "@/hooks/couple/use-couple-scope";
import { useStore } from "@/hooks/ui/use-store";

import { useUnlockedNotes } from "./use-notes";

/** The partner's notes in History that the user has not seen, newest first. */
export function useUnseenNotes(): readonly Note[] {
  const { user } = useCouple();
  const { notes } = useUnlockedNotes();
  const pendingReactions = useStore(useCoupleScope().reactions.pendingReactions);
  return useMemo(
    () =>
      notes.filter(
        ({ id, senderId, seenAt }) => senderId !== user.id && seenAt === null && !pendingReactions[id]?.seen,
      ),
    [notes, pendingReactions, user.id],
  );
}
