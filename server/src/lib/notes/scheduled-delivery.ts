import { MINUTE_MS, noteSchema, SECOND_MS, type Note } from "@lovesprig/core";

import { insertNote, type CoupleVersion, type CreationResult, type ValidatedNote } from "./note-creation";
import { publishScheduleUpdate } from "./scheduled-rows";
import { queryRequiredRow, queryRow, queryRows, runTransaction, type Transaction } from "../../db";
import { describeError, hasErrorCode } from "../../errors";
import type { Context } from "../context";
import { PLANT_COLUMN } from "../couple/stored-plants";
import { startLoop } from "../timers";
import { assertPaired, getAccount, type Member } from "../users/users";

const POLL_INTERVAL_MS = SECOND_MS;
const RETRY_DELAY_MS = MINUTE_MS;
/** Leaves most of the pool's connections to requests. */
const WORKER_COUNT = 2;

const SELECT_ANY_DUE_NOTE = "SELECT FROM scheduled_notes WHERE attempt_at <= $1 ORDER BY attempt_at LIMIT 1";

/** Instances and workers share the work by skipping the couples that another one has locked. */
const LOCK_DUE_COUPLE = `
  SELECT couple.id FROM scheduled_notes, LATERAL (
    SELECT id FROM couples WHERE id = couple_id FOR NO KEY UPDATE SKIP LOCKED
  ) couple WHERE attempt_at <= $1 ORDER BY attempt_at LIMIT 1`;

/** IS TRUE keeps the index on `attempt_at`, which every due note matches, out of the plan. */
const SELECT_FIRST_DUE_NOTE = `
  SELECT id, sender_id AS "senderId" FROM scheduled_notes
  WHERE couple_id = $1 AND (attempt_at <= $2) IS TRUE ORDER BY deliver_at, sequence_number LIMIT 1`;

/** The insertion counts the bytes again. */
const REMOVE_SCHEDULED_NOTE = `
  WITH deleted AS (DELETE FROM scheduled_notes WHERE id = $1 RETURNING couple_id, byte_size, media_keys, note, strokes)
  UPDATE couples SET note_bytes = note_bytes - byte_size FROM deleted WHERE id = couple_id
  RETURNING couples.xmin AS "rowVersion", ${PLANT_COLUMN}, note, strokes::text AS "strokesJson",
    byte_size AS "byteSize", note ->> 'renderKey' AS "pngKey", media_keys AS "mediaKeys"`;

type RemovedRow = CoupleVersion & ValidatedNote & { mediaKeys: string[] };

/** Turns a waiting note of `sender` into an ordinary one. `transaction` must hold the couple's row lock. */
export async function deliverScheduledNote(
  transaction: Transaction,
  context: Context,
  sender: Member,
  noteId: string,
): Promise<CreationResult & { note: Note }> {
  const row = await queryRequiredRow<RemovedRow>(transaction, REMOVE_SCHEDULED_NOTE, [noteId]);
  // A note can wait across upgrades: a field that it lacks takes its default, and an unknown one survives.
  const note = { ...noteSchema.parse(row.note), ...row.note };
  const result = await insertNote(transaction, context, sender, row, { ...row, note });
  if (!result) throw new Error(`The row of couple ${sender.couple.id} changed although it is locked`);
  await queryRows(transaction, "UPDATE media SET note_id = $1, created_at = $2 WHERE key = ANY($3)", [
    noteId,
    result.note.createdAt,
    row.mediaKeys,
  ]);
  await publishScheduleUpdate(transaction, sender.user.id);
  return result;
}

/** Resolves to false when no unlocked couple has a due note. A note that fails is postponed, so it blocks no other. */
async function deliverNextNote(context: Context): Promise<boolean> {
  const { pool, clock, logger } = context;
  const now = clock.getNow();
  let noteId: string | undefined;
  try {
    return await runTransaction(pool, async (transaction) => {
      const couple = await queryRow<{ id: string }>(transaction, LOCK_DUE_COUPLE, [now]);
      if (!couple) return false;
      // Only a statement that starts after the lock sees a cancellation or a delivery that committed just before it.
      const note = await queryRow<Pick<Note, "id" | "senderId">>(transaction, SELECT_FIRST_DUE_NOTE, [couple.id, now]);
      if (!note) return true;
      noteId = note.id;
      const sender = await getAccount(transaction, note.senderId);
      assertPaired(sender);
      await deliverScheduledNote(transaction, context, sender, note.id);
      return true;
    });
  } catch (error) {
    if (noteId === undefined || hasErrorCode(error, "UNAVAILABLE")) throw error;
    logger.error({ noteId, error: describeError(error) }, "Scheduled note failed and is postponed");
    await queryRows(pool, "UPDATE scheduled_notes SET attempt_at = greatest(deliver_at, $2) WHERE id = $1", [
      noteId,
      new Date(now.getTime() + RETRY_DELAY_MS),
    ]);
    return true;
  }
}

/** Delivers the notes that are due by the injected clock, each couple's in the order of their times. */
export async function deliverDueNotes(context: Context, signal?: AbortSignal): Promise<void> {
  if (!(await queryRow(context.pool, SELECT_ANY_DUE_NOTE, [context.clock.getNow()]))) return;
  const workers = Array.from({ length: WORKER_COUNT }, async () => {
    while (!signal?.aborted && (await deliverNextNote(context)));
  });
  // No worker may outlive this call, even when another has failed.
  await Promise.allSettled(workers);
  await Promise.all(workers);
}

/** Polls, because a timer would miss another instance's notes and a change of the clock. */
export function startDeliveryLoop(context: Context): () => Promise<void> {
  let hasFailed = false;
  return startLoop(POLL_INTERVAL_MS, async (signal) => {
    try {
      await deliverDueNotes(context, signal);
      hasFailed = false;
    } catch (error) {
      // An outage is logged once, not every second.
      if (!hasFailed) context.logger.error({ error: describeError(error) }, "Scheduled delivery failed");
      hasFailed = true;
    }
  });
}
