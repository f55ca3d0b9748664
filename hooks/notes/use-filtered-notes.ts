import { createNoteMatcher, isFilterEmpty, type NoteFilter } from "@lovesprig/core";
import { useMemo } from "react";

import { useCouple } from "@/hooks/couple/use-couple";
import { useCoupleScope } from "@/hooks/couple/use-couple-scope";
import { useResource } from "@/hooks/sync/use-resource";
import { useStore } from "@/hooks/ui/use-store";
import type { ListedNote } from "@/services/notes/note-list";

import { type FilteredPages, useFilteredPages } from "./use-filtered-pages";
import { useNotes } from "./use-notes";

export const EMPTY_FILTER: NoteFilter = {};

type FilteredNotes = {
  /** The outbox, then the sent notes, each newest first. */
  notes: readonly ListedNote[];
  lockedNoteCount: number;
  /** The source of older matches, for `useOlderNotes`. Null when they come from extending the feed. */
  pages: FilteredPages | null;
};

/**
 * Filters the notes on the device, so that results are immediate and work offline, and appends the server's matches
 * among older notes. `retainedNoteId` stays in the result when it stops matching.
 */
export function useFilteredNotes(filter: NoteFilter, retainedNoteId?: string | null): FilteredNotes {
  const { notes: cachedNotes, lockedNoteCount } = useNotes();
  const pendingReactions = useStore(useCoupleScope().reactions.pendingReactions);
  const feed = useResource("feed");
  // A server of API level 1 has no filters.
  const usesServerFilter = useCouple().apiLevel >= 2 && !isFilterEmpty(filter);
  const windowStart = feed?.notes.at(-1)?.createdAt;
  const isWithinWindow =
    !feed?.hasOlderNotes || (windowStart !== undefined && (filter.createdFrom ?? "") >= windowStart);
  const pages = useFilteredPages(filter, usesServerFilter && !isWithinWindow, retainedNoteId);
  const notes = useMemo(() => {
    if (isFilterEmpty(filter)) return cachedNotes;
    const isMatch = createNoteMatcher(filter);
    const cachedMatches = cachedNotes.filter((note) => {
      const reaction = pendingReactions[note.id];
      return note.id === retainedNoteId || isMatch(reaction ? { ...note, ...reaction } : note);
    });
    return [...cachedMatches, ...pages.notes];
  }, [filter, cachedNotes, pendingReactions, retainedNoteId, pages.notes]);
  return { notes, lockedNoteCount, pages: usesServerFilter || isWithinWindow ? pages : null };
}
