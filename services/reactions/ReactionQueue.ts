import { noteReactionSchema, type Note, type NoteReaction } from "@lovesprig/core";
import * as z from "zod";

import type { ApiClient } from "@/services/api/ApiClient";
import { isPermanentError } from "@/services/errors/errors";
import type { KeyValueStorage } from "@/services/platform";
import { PersistedStore } from "@/services/storage/PersistedStore";

export type ReactionByNoteId = Record<string, NoteReaction>;

/** Stores "seen" and heart changes until the server has them, so that they survive being offline. */
export class ReactionQueue {
  readonly pendingReactions: PersistedStore<ReactionByNoteId>;

  constructor(
    storage: KeyValueStorage,
    private readonly api: ApiClient,
  ) {
    this.pendingReactions = new PersistedStore(storage, "reactions", z.record(z.string(), noteReactionSchema), {});
  }

  addReaction(noteId: string, reaction: NoteReaction): Promise<void> {
    return this.pendingReactions.updateValue((reactions) => ({
      ...reactions,
      [noteId]: { ...reactions[noteId], ...reaction },
    }));
  }

  /**
   * Sends the pending reactions, then runs `updateFeed`, and only then removes them, so that a heart never flickers.
   * `updateFeed` receives the updated notes, or null if any request failed. A retryable error is thrown afterwards.
   */
  async flushReactions(updateFeed: (notes: Note[] | null) => Promise<void>): Promise<void> {
    const completedReactions = new Set<NoteReaction>();
    const updatedNotes: Note[] = [];
    const results = await Promise.allSettled(
      Object.entries(this.pendingReactions.getValue()).map(async ([noteId, reaction]) => {
        try {
          updatedNotes.push((await this.api.notes.updateNote(noteId, reaction)).note);
        } catch (error) {
          if (!isPermanentError(error)) throw error;
        }
        completedReactions.add(reaction);
      }),
    );
    await updateFeed(updatedNotes.length === results.length ? updatedNotes : null);
    // A reaction that changed meanwhile is a new object, and stays pending.
    await this.pendingReactions.updateValue((reactions) =>
      Object.fromEntries(Object.entries(reactions).filter(([, reaction]) => !completedReactions.has(reaction))),
    );
    const failure = results.find((result) => result.status === "rejected");
    if (failure) throw failure.reason;
  }
}
