import { useMutation } from "@tanstack/react-query";
import { useEffect } from "react";

import { useServices } from "@/hooks/services/use-services";
import { useReconnectEffect } from "@/hooks/sync/use-reconnect-effect";
import { useResource } from "@/hooks/sync/use-resource";

export type OlderNotes = { hasOlderNotes: boolean; error: Error | null; retryLoading: () => void };

/** Extends the feed page by page while `isEnabled`. A failure pauses it until `retryLoading` or reconnection. */
export function useOlderNotes(isEnabled: boolean): OlderNotes {
  const { sync } = useServices();
  const hasOlderNotes = useResource("feed")?.hasOlderNotes ?? false;
  const { mutate, reset, isPending, error, submittedAt } = useMutation({ mutationFn: () => sync.loadOlderNotes() });
  const shouldLoad = isEnabled && hasOlderNotes && !isPending && error === null;
  useEffect(() => {
    if (shouldLoad) mutate();
  }, [shouldLoad, submittedAt, mutate]);
  useReconnectEffect(() => error && reset());
  return { hasOlderNotes, error, retryLoading: reset };
}
