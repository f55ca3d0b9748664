import { useMutation } from "@tanstack/react-query";
import { useEffect } from "react";

import { useServices } from "@/hooks/services/use-services";
import { useReconnectEffect } from "@/hooks/sync/use-reconnect-effect";
import { useResource } from "@/hooks/sync/use-resource";

import type { FilteredPages } from "./use-filtered-pages";

export type OlderNotes = { hasOlderNotes: boolean; error: Error | null; retryLoading: () => void };

/** Extends `pages`, or else the feed, while `isEnabled`. A failure pauses it until `retryLoading` or reconnection. */
export function useOlderNotes(isEnabled: boolean, pages: FilteredPages | null): OlderNotes {
  const { sync } = useServices();
  const hasOlderNotes = useResource("feed")?.hasOlderNotes ?? false;
  const { mutate, reset, isPending, error, submittedAt } = useMutation({ mutationFn: () => sync.loadOlderNotes() });
  const shouldLoad = isEnabled && !pages && hasOlderNotes && !isPending && error === null;
  useEffect(() => {
    if (shouldLoad) mutate();
  }, [shouldLoad, submittedAt, mutate]);
  const loadNextPage = isEnabled ? pages?.loadNextPage : null;
  useEffect(() => void loadNextPage?.(), [loadNextPage, pages?.notes]);
  useReconnectEffect(() => error && reset());
  return pages ?? { hasOlderNotes, error, retryLoading: reset };
}
