import {
  evaluatePlant,
  exceedsScheduleRange,
  isDeliveryDue,
  MAX_SCHEDULE_DAYS,
  MAX_SCHEDULED_NOTE_COUNT,
  type Instant,
  type Note,
  type ScheduledNote,
  type ScheduleNoteRequest,
} from "@lovesprig/core";

import { rethrowInsertError, validateNote, type CreationResult } from "./note-creation";
import { assertNoteUnlocked, findNoteRow } from "./notes";
import { deliverScheduledNote } from "./scheduled-delivery";
import { findScheduledNote, publishScheduleUpdate } from "./scheduled-rows";
import { queryRow, queryRows, type Transaction } from "../../db";
import { ApiError, createNotFoundError } from "../../errors";
import type { Context } from "../context";
import { runCoupleTransaction } from "../couple/couples";
import type { Member } from "../users/users";

/** Counts the note toward the quota, and reserves its uploads. A photo with an overlay gets its composed render now. */
const INSERT_SCHEDULED_NOTE = `
  WITH couple AS (
    UPDATE couples SET note_bytes = note_bytes + $5::integer WHERE id = $2
  ), reserved AS (
    UPDATE media SET created_at = 'infinity' WHERE key IN ($8, $9) RETURNING key
  ), composed AS (
    INSERT INTO media (key, couple_id, uploader_id, overlay_key, photo_key, content_type, byte_size, created_at,
                       write_started_at)
    SELECT $10, $2, $3, $8, $9, 'image/png', 0, 'infinity', $11 WHERE $10 <> $8 RETURNING key
  )
  INSERT INTO scheduled_notes (id, couple_id, sender_id, deliver_at, attempt_at, byte_size, note, strokes, media_keys)
  VALUES ($1, $2, $3, $4, $4, $5, $6, $7, ARRAY(TABLE reserved UNION ALL TABLE composed))`;

/** Returns `deliverAt` in UTC, or `now` if it has passed. */
function normalizeDeliveryTime(deliverAt: Instant, now: Date): Instant {
  if (exceedsScheduleRange(deliverAt, now))
    throw new ApiError(
      "VALIDATION_FAILED",
      `deliverAt: Expected at most ${MAX_SCHEDULE_DAYS} days ahead, received ${deliverAt}`,
    );
  return (isDeliveryDue(deliverAt, now) ? now : new Date(deliverAt)).toISOString();
}

async function assertScheduleCapacity(transaction: Transaction, senderId: string): Promise<void> {
  const text = "SELECT FROM scheduled_notes WHERE sender_id = $1 HAVING count(*) >= $2";
  if (await queryRow(transaction, text, [senderId, MAX_SCHEDULED_NOTE_COUNT]))
    throw new ApiError("QUOTA_EXCEEDED", `The caller already has ${MAX_SCHEDULED_NOTE_COUNT} scheduled notes`);
}

/** Idempotent by `id`: a repeat returns the note as it is now, whether it waits, was delivered or was cancelled. */
export function scheduleNote(context: Context, member: Member, request: ScheduleNoteRequest): Promise<CreationResult> {
  const { user, couple } = member;
  return runCoupleTransaction(context, member, async (transaction, lockedCouple) => {
    const now = context.clock.getNow();
    const deliverAt = normalizeDeliveryTime(request.deliverAt, now);
    const plant = evaluatePlant(lockedCouple.plant, now);
    const existingNote = await findScheduledNote(transaction, user.id, request.id);
    if (existingNote) return { note: existingNote, plant, isCreated: false };
    const validation = await validateNote(transaction, context, member, request);
    if ("previousResult" in validation) return validation.previousResult;

    const isDue = isDeliveryDue(deliverAt, now);
    if (!isDue) await assertScheduleCapacity(transaction, user.id);
    const { note, byteSize, strokesJson, pngKey } = validation.validatedNote;
    await queryRows(transaction, INSERT_SCHEDULED_NOTE, [
      note.id,
      couple.id,
      user.id,
      deliverAt,
      byteSize,
      note,
      strokesJson,
      pngKey,
      note.imageKey,
      note.renderKey,
      now,
    ]).catch((error: unknown) => rethrowInsertError(error, note.id));
    if (isDue) return deliverScheduledNote(transaction, context, member, note.id);
    await publishScheduleUpdate(transaction, user.id);
    const scheduledNote: ScheduledNote = { ...note, deliverAt };
    return { note: scheduledNote, plant, isCreated: true };
  });
}

/** A `requestedTime` that has passed delivers the note now, and can be repeated after that. */
export function rescheduleNote(
  context: Context,
  member: Member,
  noteId: string,
  requestedTime: Instant,
): Promise<Note | ScheduledNote> {
  const { user, couple } = member;
  return runCoupleTransaction(context, member, async (transaction) => {
    const now = context.clock.getNow();
    const deliverAt = normalizeDeliveryTime(requestedTime, now);
    const isDue = isDeliveryDue(deliverAt, now);
    const note = await findScheduledNote(transaction, user.id, noteId);
    if (!note) {
      const deliveredNote = await findNoteRow(transaction, couple.id, noteId);
      if (deliveredNote?.deletedAt !== null) throw createNotFoundError("note", "id");
      if (deliveredNote.senderId !== user.id)
        throw new ApiError("NOT_SENDER", `id: The caller is not the sender of note ${noteId}`);
      if (!isDue) throw createNotFoundError("scheduled note", "id");
      await assertNoteUnlocked(transaction, member, deliveredNote, now);
      return deliveredNote;
    }
    if (isDue) return (await deliverScheduledNote(transaction, context, member, noteId)).note;
    await queryRows(transaction, "UPDATE scheduled_notes SET deliver_at = $2, attempt_at = $2 WHERE id = $1", [
      noteId,
      deliverAt,
    ]);
    await publishScheduleUpdate(transaction, user.id);
    return { ...note, deliverAt };
  });
}
