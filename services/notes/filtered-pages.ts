import type { Instant, Note, NoteFilter, NotePage } from "@lovesprig/core";
import type { InfiniteData, QueryClient, QueryKey } from "@tanstack/react-query";

const ROOT_QUERY_KEY = "filtered-notes";

/** The key of the pages that match `filter` among the notes before `end`. */
export function getFilteredPagesKey(filter: NoteFilter, end: Instant | undefined, hasPremium: boolean): QueryKey {
  return [ROOT_QUERY_KEY, filter, end, hasPremium];
}

/** Applies the user's own change to every loaded page, ahead of its next fetch. */
export function updateFilteredPages(queryClient: QueryClient, updateNotes: (notes: Note[]) => Note[]): void {
  queryClient.setQueriesData<InfiniteData<NotePage>>(
    { queryKey: [ROOT_QUERY_KEY] },
    (data) => data && { ...data, pages: data.pages.map((page) => ({ ...page, notes: updateNotes(page.notes) })) },
  );
}
