import { applyReaction, type Note, type NoteReaction } from "@lovesprig/core";

import { assertNoteUnlocked, findNoteRow } from "./notes";
import { deleteScheduledNote } from "./scheduled-rows";
import { queryRows } from "../../db";
import { ApiError, createNotFoundError } from "../../errors";
import { releaseSentElements } from "../canvas/canvas-writes";
import type { Context } from "../context";
import { runCoupleTransaction } from "../couple/couples";
import { publishEvents } from "../events/notifications";
import { attemptFileRemoval, queueFileRemoval } from "../media/removals";
import type { Member } from "../users/users";

const INCREMENT_REVISION = "UPDATE couples SET revision = revision + 1 WHERE id = $1 RETURNING revision";

const UPDATE_REACTION = `
  WITH couple AS (${INCREMENT_REVISION})
  UPDATE notes SET seen_at = $3, liked = $4, liked_at = $5, comment = $6, commented_at = $7,
    revision = (SELECT revision FROM couple)
  WHERE id = $2`;

const REPLACE_WITH_TOMBSTONE = `
  WITH couple AS (
    UPDATE couples SET revision = revision + 1, note_bytes = note_bytes - (SELECT byte_size FROM notes WHERE id = $2)
    WHERE id = $1 RETURNING revision
  )
  UPDATE notes SET deleted_at = $3, revision = (SELECT revision FROM couple), additional_content = NULL,
    kind = NULL, strokes = NULL, texts = NULL, image_key = NULL, render_key = NULL,
    background_style = NULL, description = NULL, seen_at = NULL, liked = false, byte_size = 0,
    liked_at = NULL, comment = NULL, commented_at = NULL, reply_to_id = NULL
  WHERE id = $2`;

/** Only a post that is still in flight needs the record, so a few ids suffice. */
const RECORD_CANCELLATION = `
  UPDATE couples SET cancelled_note_ids = ($2::uuid || array_remove(cancelled_note_ids, $2))[:20] WHERE id = $1`;

export function reactToNote(context: Context, member: Member, noteId: string, reaction: NoteReaction): Promise<Note> {
  const { user, couple } = member;
  return runCoupleTransaction(context, member, async (transaction) => {
    const now = context.clock.getNow();
    const previous = await findNoteRow(transaction, couple.id, noteId);
    if (!previous || previous.deletedAt !== null) throw createNotFoundError("note", "id");
    if (previous.senderId === user.id)
      throw new ApiError("NOT_RECIPIENT", `id: The caller is not the recipient of note ${noteId}`);
    await assertNoteUnlocked(transaction, member, previous, now);

    const note = applyReaction(previous, reaction, now);
    if (note === previous) return previous;
    const { seenAt, liked, likedAt, comment, commentedAt } = note;
    await queryRows(transaction, UPDATE_REACTION, [couple.id, noteId, seenAt, liked, likedAt, comment, commentedAt]);
    await publishEvents(transaction, couple, [{ type: "note.updated", note }]);
    return note;
  });
}

/**
 * The sender can delete a note of any age, and one that is scheduled. The plant keeps what the note gave it.
 * With `cancel`, a note that has not arrived is deleted in advance.
 */
export async function deleteNote(
  context: Context,
  member: Member,
  noteId: string,
  { cancel }: { cancel: boolean },
): Promise<void> {
  const { user, couple } = member;
  const mediaKeys = await runCoupleTransaction(context, member, async (transaction) => {
    const note = await findNoteRow(transaction, couple.id, noteId);
    const scheduledKeys = note ? null : await deleteScheduledNote(transaction, user.id, noteId);
    if (!note && (cancel || scheduledKeys)) {
      await queryRows(transaction, RECORD_CANCELLATION, [couple.id, noteId]);
      return scheduledKeys ? queueFileRemoval(transaction, "key = ANY($1)", [scheduledKeys]) : [];
    }
    const isSender = note?.senderId === user.id;
    if (!note || (note.deletedAt && !isSender)) throw createNotFoundError("note", "id");
    if (!isSender) throw new ApiError("NOT_SENDER", `id: The caller is not the sender of note ${noteId}`);
    if (note.deletedAt) return [];

    await queryRows(transaction, REPLACE_WITH_TOMBSTONE, [couple.id, noteId, context.clock.getNow()]);
    await releaseSentElements(transaction, member, noteId, cancel);
    await publishEvents(transaction, couple, [{ type: "note.deleted", noteId }]);
    return queueFileRemoval(transaction, "note_id = $1", [noteId]);
  });
  await attemptFileRemoval(context, mediaKeys);
}
