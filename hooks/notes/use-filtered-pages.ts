import type { Instant, Note, NoteFilter } from "@lovesprig/core";
import { useIsFocused } from "@react-navigation/native";
import { hashKey, useInfiniteQuery } from "@tanstack/react-query";
import { useEffect, useMemo } from "react";

import { useCouple } from "@/hooks/couple/use-couple";
import { useCoupleScope } from "@/hooks/couple/use-couple-scope";
import { useServices } from "@/hooks/services/use-services";
import { useReconnectEffect } from "@/hooks/sync/use-reconnect-effect";
import { useResource } from "@/hooks/sync/use-resource";
import { useStore } from "@/hooks/ui/use-store";
import { getFilteredPagesKey, updateFilteredPages } from "@/services/notes/filtered-pages";

export type FilteredPages = {
  notes: readonly Note[];
  hasOlderNotes: boolean;
  error: Error | null;
  /** Null while a request is in progress, after a failure and at the end. */
  loadNextPage: (() => unknown) | null;
  retryLoading: () => void;
};

function getEarlierInstant(...instants: (Instant | undefined)[]): Instant | undefined {
  return instants.sort()[0];
}

/**
 * Loads the matches of `filter` that are older than the feed's window. Catch-up does not cover them, so they are
 * fetched again when the feed's cursor moves, unless that would remove `retainedNoteId` for having lost its heart.
 */
export function useFilteredPages(
  filter: NoteFilter,
  isEnabled: boolean,
  retainedNoteId?: string | null,
): FilteredPages {
  const { api, queryClient } = useServices();
  const { hasPremium } = useCouple();
  const isFocused = useIsFocused();
  const feed = useResource("feed");
  const pendingReactions = useStore(useCoupleScope().reactions.pendingReactions);
  const windowStart = feed?.notes.at(-1)?.createdAt;
  const createdBefore = getEarlierInstant(windowStart, filter.createdBefore);
  const { data, error, hasNextPage, isFetching, isPlaceholderData, isFetchNextPageError, fetchNextPage, refetch } =
    useInfiniteQuery({
      queryKey: getFilteredPagesKey(filter, createdBefore, hasPremium),
      queryFn: ({ pageParam, signal }) => api.notes.listFilteredNotes({ ...filter, createdBefore }, pageParam, signal),
      initialPageParam: undefined as string | undefined,
      getNextPageParam: ({ nextPageToken }) => nextPageToken,
      // Keeps the matches on screen when only the window has changed.
      placeholderData: (previousData, previousQuery) =>
        hashKey([previousQuery?.queryKey[1]]) === hashKey([filter]) ? previousData : undefined,
      enabled: isEnabled,
      staleTime: Infinity,
      gcTime: 0,
    });
  const notes = useMemo(
    () =>
      ((isEnabled && data?.pages) || [])
        .flatMap((page) => page.notes)
        .filter(({ createdAt }) => !windowStart || createdAt < windowStart)
        .filter(({ id, liked }) => !filter.liked || liked || id === retainedNoteId),
    [isEnabled, data, windowStart, filter.liked, retainedNoteId],
  );

  useEffect(() => {
    if (
      !isEnabled ||
      !Object.values(pendingReactions).some(({ liked, comment }) => liked !== undefined || comment !== undefined)
    )
      return;
    updateFilteredPages(queryClient, (pageNotes) =>
      pageNotes.map((note) => {
        const { liked = note.liked, comment = note.comment } = pendingReactions[note.id] ?? {};
        return { ...note, liked, comment };
      }),
    );
  }, [isEnabled, pendingReactions, queryClient]);

  const feedCursor = feed?.syncCursor;
  const pageCursor = isPlaceholderData ? undefined : data?.pages[0]?.syncCursor;
  const canRefetch = isEnabled && isFocused && !(filter.liked && notes.some(({ liked }) => !liked));
  useEffect(() => {
    if (canRefetch && pageCursor !== undefined && pageCursor !== feedCursor) void refetch();
  }, [canRefetch, pageCursor, feedCursor, refetch]);

  const retryLoading = (): void => void (isFetchNextPageError ? fetchNextPage : refetch)({ cancelRefetch: false });
  useReconnectEffect(() => isEnabled && (error || !data) && retryLoading());
  return {
    notes,
    hasOlderNotes: isEnabled && (!data || isPlaceholderData || hasNextPage),
    error: isFetching ? null : error,
    loadNextPage: isEnabled && hasNextPage && !isFetching && !error ? fetchNextPage : null,
    retryLoading,
  };
}
