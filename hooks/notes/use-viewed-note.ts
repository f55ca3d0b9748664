import { isFilterEmpty, type NoteFilter } from "@lovesprig/core";
import { useQuery } from "@tanstack/react-query";
import { useEffect, useMemo, useState } from "react";

import { useServices } from "@/hooks/services/use-services";
import { useReconnectEffect } from "@/hooks/sync/use-reconnect-effect";
import { useResource } from "@/hooks/sync/use-resource";
import { listLatestNotes } from "@/services/cache/note-feed";
import { findReplacementNote, type ListedNote } from "@/services/notes/note-list";

import { useFilteredNotes } from "./use-filtered-notes";
import type { FilteredPages } from "./use-filtered-pages";

export type NoteLookup = { isLoading: boolean; error: Error | null; retryLookup: () => void };

type ViewedNote = {
  notes: readonly ListedNote[];
  pages: FilteredPages | null;
  /** Undefined while `lookup` is loading or has found nothing, and when `isLastNoteRemoved`. */
  note: ListedNote | undefined;
  isLastNoteRemoved: boolean;
  lookup: NoteLookup;
  /** Call it when the user deletes or cancels the note, so that its neighbour follows. */
  expectRemoval: () => void;
};

/** History's notes. Without a filter, each partner's latest follows where it is older than all of them. */
function useViewableNotes(filter: NoteFilter, noteId: string | null): Pick<ViewedNote, "notes" | "pages"> {
  const { notes, pages } = useFilteredNotes(filter, noteId);
  const feed = useResource("feed");
  const viewableNotes = useMemo(() => {
    const olderNotes = (feed && isFilterEmpty(filter) ? listLatestNotes(feed) : []).filter(
      (latestNote) => !notes.some(({ id }) => id === latestNote.id),
    );
    return [...notes, ...olderNotes];
  }, [notes, feed, filter]);
  return { notes: viewableNotes, pages };
}

/**
 * Resolves `noteId` for the full view, and calls `selectNote` when it resolves to another id: a note that the user
 * removes gives its neighbour, and null follows the partner's latest note until a sync has confirmed it.
 */
export function useViewedNote(
  noteId: string | null,
  filter: NoteFilter,
  selectNote: (noteId: string) => void,
): ViewedNote {
  const services = useServices();
  const { notes, pages } = useViewableNotes(filter, noteId);
  const latestNoteId = useResource("feed")?.latestNote?.id;
  const [lastViewedNote, setLastViewedNote] = useState<ListedNote>();
  const [removedNoteId, setRemovedNoteId] = useState<string>();
  const hasDisappeared = lastViewedNote !== undefined && !notes.some(({ id }) => id === lastViewedNote.id);
  const requestedId = noteId ?? (hasDisappeared ? lastViewedNote.id : latestNoteId);
  const requestedNote = notes.find(({ id }) => id === requestedId);
  if (requestedNote && requestedNote !== lastViewedNote) setLastViewedNote(requestedNote);
  const isRemoved = hasDisappeared && lastViewedNote.id === requestedId && removedNoteId === requestedId;
  const note = isRemoved ? findReplacementNote(notes, lastViewedNote) : requestedNote;

  const { isFetching, isEnabled, error, refetch } = useQuery({
    queryKey: ["linked-note", noteId],
    queryFn: () => services.notes.loadLinkedNote(noteId).then(() => null),
    enabled: noteId === null || (!note && !isRemoved),
    gcTime: 0,
  });
  const retryLookup = (): void => void refetch({ cancelRefetch: false });
  useReconnectEffect(() => isEnabled && error && retryLookup());

  const resolvedNoteId = isFetching && noteId === null ? undefined : (note?.id ?? requestedId);
  useEffect(() => {
    if (resolvedNoteId !== undefined && resolvedNoteId !== noteId) selectNote(resolvedNoteId);
  }, [resolvedNoteId, noteId, selectNote]);

  return {
    notes,
    pages,
    note,
    isLastNoteRemoved: isRemoved && !note,
    lookup: { isLoading: isFetching, error, retryLookup },
    expectRemoval: () => setRemovedNoteId(requestedId),
  };
}
