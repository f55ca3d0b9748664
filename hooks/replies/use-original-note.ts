import { useQuery } from "@tanstack/react-query";

import { useCouple } from "@/hooks/couple/use-couple";
import { useNotes } from "@/hooks/notes/use-notes";
import { useServices } from "@/hooks/services/use-services";
import { useReconnectEffect } from "@/hooks/sync/use-reconnect-effect";
import { useResource } from "@/hooks/sync/use-resource";
import { listLatestNotes } from "@/services/cache/note-feed";
import { hasErrorCode } from "@/services/errors/errors";
import type { ListedNote } from "@/services/notes/note-list";

/** `unavailable` also covers the time of loading. */
export type OriginalNote = { status: "found"; note: ListedNote } | { status: "deleted" | "locked" | "unavailable" };

/** Looks up the note that a reply answers: on the device, and otherwise on the server. */
export function useOriginalNote(noteId: string): OriginalNote {
  const { api } = useServices();
  const { hasPremium } = useCouple();
  const feed = useResource("feed");
  const isOriginal = ({ id }: ListedNote): boolean => id === noteId;
  const cachedNote = useNotes().notes.find(isOriginal) ?? (feed && listLatestNotes(feed).find(isOriginal));
  const { data, error, refetch } = useQuery({
    queryKey: ["original-note", noteId, hasPremium],
    queryFn: () => api.notes.getNote(noteId),
    enabled: !cachedNote,
    gcTime: 0,
  });
  useReconnectEffect(() => void (error && !cachedNote && refetch({ cancelRefetch: false })));

  const note = cachedNote ?? (error ? null : data?.note);
  if (note) return { status: "found", note };
  if (hasErrorCode(error, "NOT_FOUND")) return { status: "deleted" };
  return { status: hasErrorCode(error, "PREMIUM_REQUIRED") ? "locked" : "unavailable" };
}
