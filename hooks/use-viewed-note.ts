import { useQuery } from "@tanstack/react-query";
import { useEffect, useMemo, useState } from "react";

import { loadLinkedNote } from "@/services/notes/load-linked-note";
import { findReplacementNote, type ListedNote } from "@/services/notes/note-list";

import { useNotes } from "./use-notes";
import { useReconnectEffect } from "./use-reconnect-effect";
import { useResource } from "./use-resource";
import { useServices } from "./use-services";

export type NoteLookup = { isLoading: boolean; error: Error | null; retryLookup: () => void };

type ViewedNote = {
  notes: readonly ListedNote[];
  /** Undefined while `lookup` is loading or has found nothing, and when `isLastNoteRemoved`. */
  note: ListedNote | undefined;
  isLastNoteRemoved: boolean;
  lookup: NoteLookup;
};

/** History's notes, followed by the partner's latest when it is older than all of them. */
function useViewableNotes(): readonly ListedNote[] {
  const { notes } = useNotes();
  const latestNote = useResource("feed")?.latestNote;
  return useMemo(
    () => (latestNote && !notes.some(({ id }) => id === latestNote.id) ? [...notes, latestNote] : notes),
    [notes, latestNote],
  );
}

/**
 * Resolves `noteId` for the full view, and calls `selectNote` when it resolves to another id: a removed note gives
 * its neighbour, and null follows the partner's latest note until a sync has confirmed it.
 */
export function useViewedNote(noteId: string | null, selectNote: (noteId: string) => void): ViewedNote {
  const services = useServices();
  const notes = useViewableNotes();
  const latestNoteId = useResource("feed")?.latestNote?.id;
  const requestedNote = notes.find(({ id }) => id === (noteId ?? latestNoteId));

  const [lastViewedNote, setLastViewedNote] = useState(requestedNote);
  if (requestedNote && requestedNote !== lastViewedNote) setLastViewedNote(requestedNote);
  const isRemoved = !requestedNote && lastViewedNote?.id === noteId;
  const note = isRemoved ? findReplacementNote(notes, lastViewedNote) : requestedNote;

  const { isFetching, isEnabled, error, refetch } = useQuery({
    queryKey: ["linked-note", noteId],
    queryFn: () => loadLinkedNote(services, noteId).then(() => null),
    enabled: noteId === null || (!note && !isRemoved),
    gcTime: 0,
  });
  const retryLookup = (): void => void refetch({ cancelRefetch: false });
  useReconnectEffect(() => isEnabled && error && retryLookup());

  const resolvedNoteId = isFetching && noteId === null ? undefined : note?.id;
  useEffect(() => {
    if (resolvedNoteId !== undefined && resolvedNoteId !== noteId) selectNote(resolvedNoteId);
  }, [resolvedNoteId, noteId, selectNote]);

  return { notes, note, isLastNoteRemoved: isRemoved && !note, lookup: { isLoading: isFetching, error, retryLookup } };
}
