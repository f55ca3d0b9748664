import type { Instant, Note } from "@lovesprig/core";
import { t } from "@lovesprig/locales";
import { useMemo, useState } from "react";

import { useCouple } from "@/hooks/couple/use-couple";
import { useResource } from "@/hooks/sync/use-resource";
import { describeReaction, getNoteCategory, listPartnerReactions } from "@/services/notes/partner-activity";

import { useUnseenNotes } from "./use-unseen-notes";

export type Arrival = { note: Note; message: string; occurredAt: Instant; dismissArrival: () => void };

type ArrivalOptions = { isHomeFocused: boolean; viewedNoteId: string | null | undefined };

/**
 * Returns a function that acknowledges `occurredAt`, or null once that is done. The first value that is not undefined
 * is acknowledged at once, and so is any while `isSuppressed`.
 */
function useAcknowledgement(occurredAt: Instant | undefined, isSuppressed: boolean): (() => void) | null {
  const [acknowledgedThrough, setAcknowledgedThrough] = useState(occurredAt);
  if (occurredAt === undefined || (acknowledgedThrough !== undefined && occurredAt <= acknowledgedThrough)) return null;
  if (acknowledgedThrough !== undefined && !isSuppressed) return () => setAcknowledgedThrough(occurredAt);
  setAcknowledgedThrough(occurredAt);
  return null;
}

/** The partner's newest note, or else reaction, that arrived since mount and that the focused screen does not show. */
export function useArrival({ isHomeFocused, viewedNoteId }: ArrivalOptions): Arrival | null {
  const { user, couple } = useCouple();
  const name = couple.partner.displayName;
  const feed = useResource("feed");
  const notes = feed?.notes;
  const [note] = useUnseenNotes();
  const [reaction] = useMemo(() => listPartnerReactions(notes ?? [], user.id), [notes, user.id]);
  const dismissNote = useAcknowledgement(
    notes && (note?.createdAt ?? ""),
    isHomeFocused || viewedNoteId === null || note?.id === viewedNoteId,
  );
  const dismissReaction = useAcknowledgement(
    notes && (reaction?.occurredAt ?? ""),
    reaction?.note.id === (isHomeFocused && reaction?.type === "heart" ? feed?.ownLatestNote?.id : viewedNoteId),
  );

  if (note && dismissNote) {
    const message = t(`notifications.arrival.${getNoteCategory(note)}`, { name });
    return { note, message, occurredAt: note.createdAt, dismissArrival: dismissNote };
  }
  return reaction && dismissReaction
    ? { ...reaction, message: describeReaction(reaction, name), dismissArrival: dismissReaction }
    : null;
}
