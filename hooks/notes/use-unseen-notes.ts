import type { Note } from "@lovesprig/core";
import { useMemo } from "react";

import { useCouple } from "@/hooks/couple/use-couple";
import { useCoupleScope } from "@/hooks/couple/use-couple-scope";
import { useClock } from "@/hooks/device/use-clock";
import { useResource } from "@/hooks/sync/use-resource";
import { useStore } from "@/hooks/ui/use-store";
import { countExpiredNotes } from "@/services/notes/note-list";

/** The partner's notes in History that the user has not seen, newest first. */
export function useUnseenNotes(): readonly Note[] {
  const { user, hasPremium } = useCouple();
  const { now } = useClock();
  const notes = useResource("feed")?.notes;
  const pendingReactions = useStore(useCoupleScope().reactions.pendingReactions);
  const expiredNoteCount = hasPremium || !notes ? 0 : countExpiredNotes(notes, now);
  return useMemo(
    () =>
      notes
        ?.slice(0, notes.length - expiredNoteCount)
        .filter(({ id, senderId, seenAt }) => senderId !== user.id && seenAt === null && !pendingReactions[id]?.seen) ??
      [],
    [notes, expiredNoteCount, pendingReactions, user.id],
  );
}
