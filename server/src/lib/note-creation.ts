import {
  applyNote,
  type CreateNoteRequest,
  type CreateNoteResponse,
  evaluatePlant,
  type Note,
  type StoredPlant,
} from "@lovesprig/core";
import pg from "pg";

import { type Queryable, queryRow } from "../db";
import type { Context } from "./context";
import { runCoupleTransaction } from "./couples";
import { ApiError, createNotPairedError } from "./errors";
import { findNoteRow, serializeNote } from "./notes";
import { createQuotaError, USED_BYTES_SQL } from "./quota";
import { NOTIFICATION_CHANNEL, serializeDelivery } from "./realtime/notifications";
import { formatPlantAssignments, PLANT_COLUMN } from "./stored-plants";
import type { Member } from "./users";

/** IS TRUE keeps these conditions out of index selection: only the primary key is selective at every size. */
const IS_UNCLAIMED_UPLOAD = "(couple_id = $2 AND uploader_id = $3 AND note_id IS NULL) IS TRUE";

/**
 * `xmin` changes with every update of the couple's row. Each write that could invalidate this result updates that
 * row: a new note, the removal of an upload, a plant rename and a dissolution.
 */
const SELECT_STATE = `
  SELECT xmin AS "rowVersion", ${PLANT_COLUMN}, $1 = ANY(cancelled_note_ids) AS "isCancelled",
    EXISTS (SELECT FROM notes WHERE id = $1) AS "isIdUsed", ${USED_BYTES_SQL}::float8 AS "usedBytes",
    (SELECT content_type FROM media WHERE key = $4 AND ${IS_UNCLAIMED_UPLOAD}) AS "renderType",
    (SELECT content_type FROM media WHERE key = $5 AND ${IS_UNCLAIMED_UPLOAD}) AS "imageType"
  FROM couples WHERE id = $2 AND dissolved_at IS NULL`;

/** Advances the couple, inserts the note, claims its uploads and notifies. With a stale row version it does nothing. */
const INSERT_NOTE = `
  WITH couple AS (
    UPDATE couples SET revision = revision + 1, last_note_ordinal = last_note_ordinal + 1,
      note_bytes = note_bytes + $15::integer, ${formatPlantAssignments("$12")}
    WHERE id = $2 AND xmin = $13::xid RETURNING revision, last_note_ordinal
  ), inserted AS (
    INSERT INTO notes (id, couple_id, sender_id, render_key, image_key, kind, strokes, texts, background_style,
                       description, created_at, byte_size, revision, ordinal)
    SELECT $1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $15, revision, last_note_ordinal FROM couple
  ), claimed AS (
    UPDATE media SET note_id = $1 WHERE key IN ($4, $5) AND EXISTS (SELECT FROM couple)
  )
  SELECT pg_notify('${NOTIFICATION_CHANNEL}', $14) FROM couple`;

type CreationState = {
  rowVersion: string;
  plant: StoredPlant;
  isCancelled: boolean;
  isIdUsed: boolean;
  usedBytes: number;
  renderType: string | null;
  imageType: string | null;
};
type CreationResult = CreateNoteResponse & { isCreated: boolean };

/** Strictly increases within a couple, also within one millisecond and across instances with skewed clocks. */
function getCreationTime({ lastNoteAt }: StoredPlant, now: Date): Date {
  return lastNoteAt ? new Date(Math.max(now.getTime(), Date.parse(lastNoteAt) + 1)) : now;
}

function assertUploadType(field: string, uploadType: string | null, expectedType: string): void {
  if (!uploadType) throw new ApiError("MEDIA_NOT_FOUND", `${field}: No unclaimed upload of yours has this key`);
  if (uploadType !== expectedType)
    throw new ApiError("VALIDATION_FAILED", `${field}: Expected an ${expectedType} upload`);
}

function createIdConflictError(): ApiError {
  return new ApiError("NOTE_ID_CONFLICT", "id: Already used by another note");
}

/** Another couple can take the id without changing this couple's row version. */
function rethrowInsertError(error: unknown): never {
  throw error instanceof pg.DatabaseError && error.constraint === "notes_pkey" ? createIdConflictError() : error;
}

/** Returns null, without any effect, if the couple's row changed between the read and the write. */
async function attemptCreation(
  database: Queryable,
  { clock, config }: Context,
  member: Member,
  { strokes, sentAt, ...fields }: CreateNoteRequest,
): Promise<CreationResult | null> {
  const { user, couple } = member;
  const identifiers = [fields.id, couple.id, user.id, fields.renderKey, fields.imageKey];
  const state = await queryRow<CreationState>(database, SELECT_STATE, identifiers);
  if (!state) throw createNotPairedError();
  const now = getCreationTime(state.plant, clock.getNow());
  if (state.isIdUsed) {
    const existing = await findNoteRow(database, couple.id, fields.id);
    if (existing?.senderId !== user.id) throw createIdConflictError();
    return { note: serializeNote(existing), plant: evaluatePlant(state.plant, now), isCreated: false };
  }
  if (state.isCancelled) {
    const tombstone = { id: fields.id, deletedAt: now.toISOString() };
    return { note: tombstone, plant: evaluatePlant(state.plant, now), isCreated: false };
  }
  assertUploadType("renderKey", state.renderType, "image/png");
  if (fields.imageKey) assertUploadType("imageKey", state.imageType, "image/jpeg");
  const strokesJson = JSON.stringify(strokes);
  const textsJson = JSON.stringify(fields.texts);
  const byteSize = Buffer.byteLength(strokesJson) + Buffer.byteLength(textsJson + (fields.description ?? ""));
  if (state.usedBytes + byteSize > config.coupleQuotaBytes) throw createQuotaError(byteSize, config.coupleQuotaBytes);

  const createdAt = now.toISOString();
  const note: Note = { ...fields, senderId: user.id, seenAt: null, liked: false, createdAt, deletedAt: null };
  const storedPlant = applyNote(state.plant, user, couple.partner, now, new Date(sentAt ?? now));
  const plant = evaluatePlant(storedPlant, now);
  const payload = serializeDelivery(couple, [
    { type: "note.created", note },
    { type: "plant.updated", plant },
  ]);
  const row = await queryRow(database, INSERT_NOTE, [
    ...identifiers,
    note.kind,
    strokesJson,
    textsJson,
    note.backgroundStyle,
    note.description,
    createdAt,
    storedPlant,
    state.rowVersion,
    payload,
    byteSize,
  ]).catch(rethrowInsertError);
  return row && { note, plant, isCreated: true };
}

/**
 * Idempotent by `id`: a repeat returns the stored note, or its tombstone, and has no effect.
 * The first attempt is optimistic, which saves the round trips of a transaction.
 */
export async function createNote(
  context: Context,
  member: Member,
  request: CreateNoteRequest,
): Promise<CreationResult> {
  if (request.coupleId !== member.couple.id)
    throw new ApiError("COUPLE_MISMATCH", "This note was written for another partner");
  const result =
    (await attemptCreation(context.pool, context, member, request)) ??
    (await runCoupleTransaction(context, member, (transaction) =>
      attemptCreation(transaction, context, member, request),
    ));
  if (!result) throw new Error(`The row of couple ${member.couple.id} changed while it was locked`);
  return result;
}
