import {
  NEXT_DELIVERY_WINDOW_MS,
  type Instant,
  type Note,
  type NoteWithStrokes,
  type Schedule,
  type ScheduledNote,
} from "@lovesprig/core";

import { queryRow, queryRows, type Queryable, type Transaction } from "../../db";
import type { Context } from "../context";
import { publishEvents } from "../events/notifications";
import type { Account, Member } from "../users/users";

type ScheduledRow = { note: Note; deliverAt: Instant };

const SCHEDULED_COLUMNS = `note, deliver_at AS "deliverAt"`;

const SELECT_NEXT_DELIVERY = `
  SELECT min(deliver_at) AS "nextDeliveryAt" FROM scheduled_notes WHERE sender_id = $1 AND deliver_at <= $2`;

/** One statement, because every full sync runs it. Without a note of the caller it returns one row with a null note. */
const SELECT_SCHEDULE = `
  SELECT "nextDeliveryAt", ${SCHEDULED_COLUMNS}
  FROM (${SELECT_NEXT_DELIVERY}) next_delivery LEFT JOIN scheduled_notes ON sender_id = $3
  ORDER BY deliver_at, sequence_number`;

const DELETE_SCHEDULED_NOTE = `
  WITH deleted AS (DELETE FROM scheduled_notes WHERE id = $1 AND sender_id = $2 RETURNING couple_id, byte_size, media_keys)
  UPDATE couples SET note_bytes = note_bytes - byte_size FROM deleted WHERE id = couple_id
  RETURNING media_keys AS "mediaKeys"`;

type NextDeliveryRow = { nextDeliveryAt: Instant | null };

function getWindowEnd({ clock }: Context): Date {
  return new Date(clock.getNow().getTime() + NEXT_DELIVERY_WINDOW_MS);
}

/** Resolves to the time of the partner's next note, if that is within `NEXT_DELIVERY_WINDOW_MS`. */
export async function findNextDeliveryTime(context: Context, { couple }: Account): Promise<Instant | undefined> {
  const row =
    couple &&
    (await queryRow<NextDeliveryRow>(context.pool, SELECT_NEXT_DELIVERY, [couple.partner.id, getWindowEnd(context)]));
  return row?.nextDeliveryAt ?? undefined;
}

export async function getSchedule(context: Context, { user, couple }: Member): Promise<Schedule> {
  const values = [couple.partner.id, getWindowEnd(context), user.id];
  const rows = await queryRows<NextDeliveryRow & (ScheduledRow | { note: null })>(
    context.pool,
    SELECT_SCHEDULE,
    values,
  );
  return {
    notes: rows.flatMap((row) => (row.note ? { ...row.note, deliverAt: row.deliverAt } : [])),
    nextDeliveryAt: rows[0]?.nextDeliveryAt ?? undefined,
  };
}

export async function findScheduledNote(
  database: Queryable,
  senderId: string,
  noteId: string,
): Promise<ScheduledNote | null> {
  const text = `SELECT ${SCHEDULED_COLUMNS} FROM scheduled_notes WHERE id = $1 AND sender_id = $2`;
  const row = await queryRow<ScheduledRow>(database, text, [noteId, senderId]);
  return row && { ...row.note, deliverAt: row.deliverAt };
}

export async function findScheduledNoteWithStrokes(
  database: Queryable,
  senderId: string,
  noteId: string,
): Promise<(ScheduledNote & NoteWithStrokes) | null> {
  const text = `SELECT ${SCHEDULED_COLUMNS}, strokes FROM scheduled_notes WHERE id = $1 AND sender_id = $2`;
  const row = await queryRow<ScheduledRow & Pick<NoteWithStrokes, "strokes">>(database, text, [noteId, senderId]);
  return row && { ...row.note, deliverAt: row.deliverAt, strokes: row.strokes };
}

/** Only the sender's phones are told. */
export function publishScheduleUpdate(transaction: Transaction, senderId: string): Promise<void> {
  return publishEvents(transaction, { memberIds: [senderId] }, [{ type: "schedule.updated" }]);
}

/**
 * Resolves to the keys of the note's uploads, which the caller must remove, or to null if no such note waits.
 * `transaction` must hold the couple's row lock.
 */
export async function deleteScheduledNote(
  transaction: Transaction,
  senderId: string,
  noteId: string,
): Promise<string[] | null> {
  const row = await queryRow<{ mediaKeys: string[] }>(transaction, DELETE_SCHEDULED_NOTE, [noteId, senderId]);
  if (row) await publishScheduleUpdate(transaction, senderId);
  return row && row.mediaKeys;
}
