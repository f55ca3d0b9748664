import {
  applyNote,
  evaluatePlant,
  getContentVersion,
  INITIAL_REACTION_STATE,
  type CreateNoteRequest,
  type CreateNoteResponse,
  type Note,
  type StoredPlant,
} from "@lovesprig/core";
import { randomUUID } from "node:crypto";
import pg from "pg";

import { serializeNote, stringifyAdditionalContent } from "./note-rows";
import { findNoteRow } from "./notes";
import { queryRow, type Queryable } from "../../db";
import { ApiError, createNotFoundError, createNotPairedError, OverloadError } from "../../errors";
import type { Context } from "../context";
import { createQuotaError, USED_BYTES_SQL } from "../couple/quota";
import { formatPlantAssignments, PLANT_COLUMN } from "../couple/stored-plants";
import { NOTIFICATION_CHANNEL, serializeDelivery } from "../events/notifications";
import type { Member } from "../users/users";

/**
 * IS TRUE keeps these conditions out of index selection: only the primary key is selective at every size.
 * An infinite `created_at` marks the upload of a scheduled note.
 */
const IS_UNCLAIMED_UPLOAD =
  "(couple_id = $2 AND uploader_id = $3 AND note_id IS NULL AND isfinite(created_at)) IS TRUE";

/**
 * `xmin` changes with every update of the couple's row. Each write that could invalidate this result updates that
 * row: a new or scheduled note, the removal of an upload, a plant rename and a dissolution.
 */
const SELECT_STATE = `
  SELECT xmin AS "rowVersion", ${PLANT_COLUMN}, $1 = ANY(cancelled_note_ids) AS "isCancelled",
    EXISTS (SELECT FROM notes WHERE id = $1) AS "isIdUsed", ${USED_BYTES_SQL}::float8 AS "usedBytes",
    EXISTS (SELECT FROM scheduled_notes WHERE id = $1) AS "isIdScheduled",
    (SELECT content_type FROM media WHERE key = $4 AND ${IS_UNCLAIMED_UPLOAD}) AS "pngType",
    (SELECT content_type FROM media WHERE key = $5 AND ${IS_UNCLAIMED_UPLOAD}) AS "imageType",
    EXISTS (SELECT FROM notes WHERE id = $6 AND (couple_id = $2) IS TRUE) AS "hasOriginal"
  FROM couples WHERE id = $2 AND dissolved_at IS NULL`;

/**
 * Advances the couple, inserts the note, claims its uploads and notifies. With a stale row version it does nothing.
 * A render key other than the key of the PNG upload gets the media row of a composed render.
 */
const INSERT_NOTE = `
  WITH couple AS (
    UPDATE couples SET revision = revision + 1, last_note_ordinal = last_note_ordinal + 1,
      note_bytes = note_bytes + $15::integer, ${formatPlantAssignments("$12")}
    WHERE id = $2 AND xmin = $13::xid RETURNING revision, last_note_ordinal
  ), inserted AS (
    INSERT INTO notes (id, couple_id, sender_id, render_key, image_key, kind, strokes, texts, background_style,
                       description, created_at, byte_size, additional_content, reply_to_id, is_joint, revision, ordinal)
    SELECT $1, $2, $3, $17, $5, $6, $7, $8, $9, $10, $11, $15, $16, $18, $19, revision, last_note_ordinal FROM couple
  ), claimed AS (
    UPDATE media SET note_id = $1 WHERE key IN ($4, $5) AND EXISTS (SELECT FROM couple)
  ), composed AS (
    INSERT INTO media (key, note_id, couple_id, uploader_id, overlay_key, photo_key, content_type, byte_size,
                       created_at, write_started_at)
    SELECT $17, $1, $2, $3, $4, $5, 'image/png', 0, $11, $11 FROM couple WHERE $17 <> $4
  )
  SELECT pg_notify('${NOTIFICATION_CHANNEL}', $14) FROM couple`;

/** An attempt fails only when another write to the couple succeeded, so this bounds a burst of concurrent writes. */
const MAX_ATTEMPT_COUNT = 100;

export type CoupleVersion = { rowVersion: string; plant: StoredPlant };
type CreationState = CoupleVersion & {
  isCancelled: boolean;
  isIdUsed: boolean;
  isIdScheduled: boolean;
  usedBytes: number;
  pngType: string | null;
  imageType: string | null;
  hasOriginal: boolean;
};
export type CreationResult = CreateNoteResponse & { isCreated: boolean };
/** A note that has passed every check. `pngKey` is the key of its render or overlay. */
export type ValidatedNote = { note: Note; strokesJson: string; byteSize: number; pngKey: string };
type Validation = { previousResult: CreationResult } | { validatedNote: ValidatedNote; version: CoupleVersion };

/** Strictly increases within a couple, also within one millisecond and across instances with skewed clocks. */
function getCreationTime({ lastNoteAt }: StoredPlant, now: Date): Date {
  return lastNoteAt ? new Date(Math.max(now.getTime(), Date.parse(lastNoteAt) + 1)) : now;
}

function assertUploadType(field: string, key: string, uploadType: string | null, expectedType: string): void {
  if (!uploadType)
    throw new ApiError("MEDIA_NOT_FOUND", `${field}: The caller has no unclaimed upload with key ${key}`);
  if (uploadType !== expectedType)
    throw new ApiError("VALIDATION_FAILED", `${field}: Expected an ${expectedType} upload, received ${uploadType}`);
}

function createIdConflictError(noteId: string): ApiError {
  return new ApiError("NOTE_ID_CONFLICT", `id: Another note has the id ${noteId}`);
}

/** Another couple can take the id without changing this couple's row version. */
export function rethrowInsertError(error: unknown, noteId: string): never {
  const isIdConflict = error instanceof pg.DatabaseError && error.constraint?.endsWith("notes_pkey");
  throw isIdConflict ? createIdConflictError(noteId) : error;
}

/** Writes nothing. For a repeated or cancelled request, it returns the result to respond with. */
export async function validateNote(
  database: Queryable,
  { clock, config }: Context,
  { user, couple }: Member,
  {
    strokes,
    sentAt: _sentAt,
    deliverAt: _deliverAt,
    overlayKey,
    replyToId = null,
    canvasElementIds,
    ...fields
  }: CreateNoteRequest,
): Promise<Validation> {
  if (fields.coupleId !== couple.id) throw new ApiError("COUPLE_MISMATCH", `coupleId: Expected ${couple.id}`);
  const renderKey = fields.renderKey ?? randomUUID();
  const pngKey = overlayKey ?? renderKey;
  const values = [fields.id, couple.id, user.id, pngKey, fields.imageKey, replyToId];
  const state = await queryRow<CreationState>(database, SELECT_STATE, values);
  if (!state) throw createNotPairedError();
  const now = getCreationTime(state.plant, clock.getNow());
  if (state.isIdUsed || state.isCancelled) {
    const existing = state.isIdUsed ? await findNoteRow(database, couple.id, fields.id) : null;
    if (state.isIdUsed && existing?.senderId !== user.id) throw createIdConflictError(fields.id);
    const note = existing ? serializeNote(existing) : { id: fields.id, deletedAt: now.toISOString() };
    return { previousResult: { note, plant: evaluatePlant(state.plant, now), isCreated: false } };
  }
  if (state.isIdScheduled) throw createIdConflictError(fields.id);
  if (replyToId && !state.hasOriginal) throw createNotFoundError("note", "replyToId");
  assertUploadType(overlayKey ? "overlayKey" : "renderKey", pngKey, state.pngType, "image/png");
  if (fields.imageKey) assertUploadType("imageKey", fields.imageKey, state.imageType, "image/jpeg");
  const note: Note = {
    ...fields,
    renderKey,
    contentVersion: getContentVersion({ ...fields, strokes }),
    senderId: user.id,
    ...INITIAL_REACTION_STATE,
    replyToId,
    isJoint: canvasElementIds !== undefined,
    createdAt: now.toISOString(),
    deletedAt: null,
  };
  const strokesJson = JSON.stringify(strokes);
  const otherContent = [JSON.stringify(note.texts), note.description, stringifyAdditionalContent(note)].join("");
  const byteSize = Buffer.byteLength(strokesJson) + Buffer.byteLength(otherContent);
  if (state.usedBytes + byteSize > config.coupleQuotaBytes) throw createQuotaError(byteSize, config.coupleQuotaBytes);
  return { validatedNote: { note, strokesJson, byteSize, pngKey }, version: state };
}

/** Gives the note its `createdAt`. Returns null, without any effect, if the couple's row has changed since `version`. */
export async function insertNote(
  database: Queryable,
  { clock }: Context,
  { user, couple }: Member,
  version: CoupleVersion,
  { strokesJson, byteSize, pngKey, sentAt, ...validated }: ValidatedNote & Pick<CreateNoteRequest, "sentAt">,
): Promise<(CreationResult & { note: Note }) | null> {
  const now = getCreationTime(version.plant, clock.getNow());
  const note = { ...validated.note, createdAt: now.toISOString() };
  const storedPlant = applyNote(version.plant, user, couple.partner, now, new Date(sentAt ?? now));
  const plant = evaluatePlant(storedPlant, now);
  const payload = serializeDelivery(couple, [
    { type: "note.created", note },
    { type: "plant.updated", plant },
  ]);
  const row = await queryRow(database, INSERT_NOTE, [
    note.id,
    couple.id,
    user.id,
    pngKey,
    note.imageKey,
    note.kind,
    strokesJson,
    JSON.stringify(note.texts),
    note.backgroundStyle,
    note.description,
    note.createdAt,
    storedPlant,
    version.rowVersion,
    payload,
    byteSize,
    stringifyAdditionalContent(note),
    note.renderKey,
    note.replyToId,
    note.isJoint,
  ]).catch((error: unknown) => rethrowInsertError(error, note.id));
  return row && { note, plant, isCreated: true };
}

/**
 * Idempotent by `id`: a repeat returns the stored note, or its tombstone, and has no effect.
 * Optimistic concurrency saves the round trips of a transaction.
 */
export async function createNote(
  context: Context,
  member: Member,
  request: CreateNoteRequest,
): Promise<CreationResult> {
  const { sentAt, deliverAt } = request;
  if (deliverAt) throw new ApiError("VALIDATION_FAILED", "deliverAt: Expected only in POST /notes/scheduled");
  for (let attemptCount = 0; attemptCount < MAX_ATTEMPT_COUNT; attemptCount += 1) {
    const validation = await validateNote(context.pool, context, member, request);
    if ("previousResult" in validation) return validation.previousResult;
    const { version, validatedNote } = validation;
    const result = await insertNote(context.pool, context, member, version, { ...validatedNote, sentAt });
    if (result) return result;
  }
  throw new OverloadError(`The row of couple ${member.couple.id} changed during each of ${MAX_ATTEMPT_COUNT} attempts`);
}
