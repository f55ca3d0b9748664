import { noteReactionSchema, type NoteReaction } from "@lovesprig/core";
import { z } from "zod";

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
   * Sends the pending reactions, then runs `refreshFeed`, and only then removes them, so that a heart never flickers.
   * A failed reaction does not prevent `refreshFeed`; its error is thrown afterwards.
   */
  async flushReactions(refreshFeed: () => Promise<void>): Promise<void> {
    const completedReactions = new Set<NoteReaction>();
    const results = await Promise.allSettled(
      Object.entries(this.pendingReactions.getValue()).map(async ([noteId, reaction]) => {
        await this.api.notes.updateNote(noteId, reaction).catch((error: unknown) => {
          if (!isPermanentError(error)) throw error;
        });
        completedReactions.add(reaction);
      }),
    );
    await refreshFeed();
    // A reaction that changed meanwhile is a new object, and stays pending.
    await this.pendingReactions.updateValue((reactions) =>
      Object.fromEntries(Object.entries(reactions).filter(([, reaction]) => !completedReactions.has(reaction))),
    );
    const failure = results.find((result) => result.status === "rejected");
    if (failure) throw failure.reason;
  }
}
