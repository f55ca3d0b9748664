import { getFreeHistoryStart, type Note, SECOND_MS } from "@lovesprig/core";

import type { ServiceContext } from "@/services/context/service-context";
import { isPermanentError, NetworkError } from "@/services/errors/errors";

/** About as many notes as the persisted cache holds. */
const MAX_PREFETCH_NOTE_COUNT = 1500;
/** A background task has about 30 s, which the outbox and the widgets need too. */
const BACKGROUND_DURATION_MS = 15 * SECOND_MS;
/** A few images that the server has lost do not block the older ones. More failures indicate an outage. */
const MAX_FAILURE_COUNT = 5;

/** Returns a function that makes the notes of the free history available offline, newest first. */
export function createNotePrefetcher(
  { platform: { clock, lifecycle }, cache, coupleScopes }: Pick<ServiceContext, "platform" | "cache" | "coupleScopes">,
  loadOlderNotes: () => Promise<void>,
): () => Promise<void> {
  const completedNotes = new WeakSet<Note>();
  return async () => {
    const deadlineMs = Date.now() + BACKGROUND_DURATION_MS;
    const historyStart = getFreeHistoryStart(clock.getNow()).toISOString();
    const errorByNote = new Map<Note, unknown>();
    const isMissing = (note: Note): boolean => !completedNotes.has(note) && !errorByNote.has(note);
    while (errorByNote.size < MAX_FAILURE_COUNT && (lifecycle.isForeground() || Date.now() < deadlineMs)) {
      const { feed } = cache.getData();
      const images = coupleScopes.getValue()?.images;
      if (!feed || !images) break;
      const note = feed.notes.slice(0, MAX_PREFETCH_NOTE_COUNT).find(isMissing);
      if (note && note.createdAt >= historyStart) {
        await images.getImageUri(note, "full").then(
          () => completedNotes.add(note),
          (error: unknown) => (isPermanentError(error) ? completedNotes.add(note) : errorByNote.set(note, error)),
        );
        if (errorByNote.get(note) instanceof NetworkError) break;
      } else if (!note && feed.hasOlderNotes && feed.notes.length < MAX_PREFETCH_NOTE_COUNT) {
        await loadOlderNotes();
      } else {
        break;
      }
    }
    for (const error of errorByNote.values()) throw error;
  };
}
