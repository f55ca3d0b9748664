import type { Note } from "@lovesprig/core";
import { useMemo } from "react";

import { useCouple } from "@/hooks/couple/use-couple";
import { useCoupleScope } from "@/hooks/couple/use-couple-scope";
import { useClock } from "@/hooks/device/use-clock";
import { useResource } from "@/hooks/sync/use-resource";
import { useStore } from "@/hooks/ui/use-store";
import { findNote } from "@/services/cache/note-feed";
import { countExpiredNotes, listOutboxNotes, type ListedNote } from "@/services/notes/note-list";

const NO_NOTES: readonly Note[] = [];

type NoteList = {
  /** The outbox, then the feed, each newest first. */
  notes: readonly ListedNote[];
  /** The number of notes that only premium shows. */
  lockedNoteCount: number;
};

/** The user's notes that are not in the feed yet, newest first. */
export function useOutboxNotes(): readonly ListedNote[] {
  const { user } = useCouple();
  const { outbox } = useCoupleScope();
  const entries = useStore(outbox.entries);
  const feedNotes = useResource("feed")?.notes ?? NO_NOTES;
  return useMemo(() => listOutboxNotes(entries, feedNotes, user.id), [entries, feedNotes, user.id]);
}

/** The feed without the notes that have become locked since it was fetched. */
export function useUnlockedNotes(): { notes: readonly Note[]; lockedNoteCount: number } {
  const { hasPremium } = useCouple();
  const { now } = useClock();
  const feed = useResource("feed");
  const feedNotes = feed?.notes ?? NO_NOTES;
  const expiredNoteCount = hasPremium ? 0 : countExpiredNotes(feedNotes, now);
  const notes = useMemo(() => feedNotes.slice(0, feedNotes.length - expiredNoteCount), [feedNotes, expiredNoteCount]);
  return { notes, lockedNoteCount: hasPremium ? 0 : (feed?.lockedNoteCount ?? 0) + expiredNoteCount };
}

export function useNotes(): NoteList {
  const outboxNotes = useOutboxNotes();
  const { notes: unlockedNotes, lockedNoteCount } = useUnlockedNotes();
  const notes = useMemo(() => [...outboxNotes, ...unlockedNotes], [outboxNotes, unlockedNotes]);
  return { notes, lockedNoteCount };
}

export function useCachedNote(noteId: string | null): Note | undefined {
  const feed = useResource("feed");
  return feed && noteId !== null ? findNote(feed, noteId) : undefined;
}
