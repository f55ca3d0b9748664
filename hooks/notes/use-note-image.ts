import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { useState } from "react";

import { useCoupleScope } from "@/hooks/couple/use-couple-scope";
import { useIsForeground, useIsOnline } from "@/hooks/device/use-device-state";
import { useReconnectEffect } from "@/hooks/sync/use-reconnect-effect";
import { getRetryDelayMs } from "@/services/async/backoff";
import { isPermanentError } from "@/services/errors/errors";
import { getNoteImageUri } from "@/services/notes/note-image-uri";
import type { ListedNote } from "@/services/notes/note-list";

/** Bounds the reloads of a file that exists but cannot be decoded. */
const MAX_RELOAD_COUNT = 3;

export type DisplayVariant = "thumbnail" | "full";

type NoteImageSource = {
  /** Null while loading and after a failure. */
  uri: string | null;
  hasFailed: boolean;
  /** Changes when the file was loaded again, which can leave `uri` unchanged. */
  reloadCount: number;
  /** Call it when `uri` is unreadable: the system can purge the cache directory at any time. */
  reloadImage: () => Promise<void>;
};

/** Until the `full` variant is downloaded, `uri` is that of the cached thumbnail, if there is one. */
export function useNoteImage(note: ListedNote, variant: DisplayVariant): NoteImageSource {
  const scope = useCoupleScope();
  const isOnline = useIsOnline();
  const canRetry = useIsForeground() && isOnline;
  const [reloadCount, setReloadCount] = useState(0);
  const image = useQuery({
    queryKey: ["note-image", note.id, note.outboxEntry ? "outbox" : variant],
    queryFn: ({ signal }) => getNoteImageUri(scope, note, variant, signal),
    // Keeps the outbox's render on screen while the delivered note downloads.
    placeholderData: keepPreviousData,
    refetchInterval: ({ state: { error, errorUpdateCount } }) =>
      canRetry && error !== null && !isPermanentError(error) && getRetryDelayMs(errorUpdateCount, error),
  });
  const fallback = useQuery({
    queryKey: ["note-image", note.id, "fallback", variant],
    queryFn: () => scope.images.getCachedImageUri(note.id, "thumbnail"),
    enabled: variant === "full",
    gcTime: 0,
  });
  const { data, isError, errorUpdateCount, refetch } = image;
  useReconnectEffect(() => void (isError && refetch({ cancelRefetch: false })));

  const isUnreadable = reloadCount > MAX_RELOAD_COUNT;
  const uri = isUnreadable ? null : ((isError ? null : data) ?? fallback.data ?? null);
  return {
    uri,
    hasFailed: uri === null && (isUnreadable || errorUpdateCount > 0),
    reloadCount,
    reloadImage: async () => {
      await Promise.all([refetch({ cancelRefetch: false }), fallback.isEnabled && fallback.refetch()]);
      setReloadCount((count) => count + 1);
    },
  };
}
