import {
  FREE_HISTORY_DAYS,
  getFreeHistoryStart,
  isScheduledNote,
  type Instant,
  type LatestNotes,
  type Note,
  type NoteWithStrokes,
} from "@lovesprig/core";

import { NOTE_COLUMNS, queryNote, type NoteRow } from "./note-rows";
import { findScheduledNoteWithStrokes } from "./scheduled-rows";
import type { Queryable } from "../../db";
import { ApiError, createNotFoundError } from "../../errors";
import type { Context } from "../context";
import { hasPremium } from "../couple/couples";
import type { Account, Member } from "../users/users";

/** Notes created before the returned instant are locked. With premium it is the epoch. */
export function getHistoryStart(member: Member, now: Date): Instant {
  return (hasPremium(member, now) ? new Date(0) : getFreeHistoryStart(now)).toISOString();
}

export function findNoteRow(database: Queryable, coupleId: string, noteId: string): Promise<NoteRow | null> {
  return queryNote(database, `SELECT ${NOTE_COLUMNS} FROM notes WHERE id = $1 AND couple_id = $2`, [noteId, coupleId]);
}

export function findNoteWithStrokes(
  database: Queryable,
  coupleId: string,
  noteId: string,
): Promise<NoteWithStrokes | null> {
  return queryNote(
    database,
    `SELECT ${NOTE_COLUMNS}, strokes FROM notes WHERE id = $1 AND couple_id = $2 AND deleted_at IS NULL`,
    [noteId, coupleId],
  );
}

function findLatestNote(database: Queryable, coupleId: string, senderId: string): Promise<Note | null> {
  return queryNote<Note>(
    database,
    `SELECT ${NOTE_COLUMNS} FROM notes
     WHERE sender_id = $2 AND couple_id = $1 AND deleted_at IS NULL ORDER BY created_at DESC LIMIT 1`,
    [coupleId, senderId],
  );
}

export async function findLatestPartnerNote(database: Queryable, { couple }: Account): Promise<Note | null> {
  return couple && findLatestNote(database, couple.id, couple.partner.id);
}

export async function findLatestNotes(database: Queryable, member: Member): Promise<LatestNotes> {
  return {
    note: await findLatestPartnerNote(database, member),
    ownNote: await findLatestNote(database, member.couple.id, member.user.id),
  };
}

/** Throws `PREMIUM_REQUIRED` for a note beyond the free history, unless it is its sender's latest. */
export async function assertNoteUnlocked(
  database: Queryable,
  member: Member,
  note: Pick<Note, "id" | "createdAt">,
  now: Date,
): Promise<void> {
  if (note.createdAt >= getHistoryStart(member, now)) return;
  if (Object.values(await findLatestNotes(database, member)).some((latestNote) => latestNote?.id === note.id)) return;
  throw new ApiError(
    "PREMIUM_REQUIRED",
    `id: Note ${note.id} is older than ${FREE_HISTORY_DAYS} days, which requires premium`,
  );
}

export async function getNoteWithStrokes(
  { pool, clock }: Context,
  member: Member,
  noteId: string,
): Promise<NoteWithStrokes> {
  const note =
    (await findNoteWithStrokes(pool, member.couple.id, noteId)) ??
    (await findScheduledNoteWithStrokes(pool, member.user.id, noteId));
  if (!note) throw createNotFoundError("note", "id");
  if (!isScheduledNote(note)) await assertNoteUnlocked(pool, member, note, clock.getNow());
  return note;
}
