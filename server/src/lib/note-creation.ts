import {
  applyNote,
  type CreateNoteRequest,
  type CreateNoteResponse,
  type Note,
  type StoredPlant,
} from "@lovesprig/core";

import { queryRequiredRow } from "../db";
import type { Context } from "./context";
import { runCoupleTransaction } from "./couples";
import { ApiError } from "./errors";
import { findNoteRow, serializeNote } from "./notes";
import { serializePlant } from "./plants";
import { publishEvents } from "./realtime/notifications";
import type { Member } from "./users";

/** Inserts the note, claims its uploads and advances the couple in one round trip. An existing id changes nothing. */
const INSERT_NOTE = `
  WITH inserted AS (
    INSERT INTO notes (id, couple_id, sender_id, render_key, image_key, revision, ordinal,
                       kind, strokes, texts, background_style, description, created_at)
    VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13)
    ON CONFLICT (id) DO NOTHING RETURNING id
  ), claimed AS (
    UPDATE media SET note_id = $1
    WHERE key IN ($4, $5) AND EXISTS (SELECT FROM inserted)
      -- IS TRUE keeps these conditions out of index selection: only the primary key is selective at every size.
      AND (couple_id = $2 AND uploader_id = $3 AND note_id IS NULL) IS TRUE
    RETURNING key, content_type
  ), advanced AS (
    UPDATE couples SET revision = $6, last_note_ordinal = $7, plant = $14 WHERE id = $2 AND EXISTS (SELECT FROM inserted)
  )
  SELECT EXISTS (SELECT FROM inserted) AS "isInserted",
    (SELECT content_type FROM claimed WHERE key = $4) AS "renderType",
    (SELECT content_type FROM claimed WHERE key = $5) AS "imageType"`;

type InsertResult = { isInserted: boolean; renderType: string | null; imageType: string | null };

/** Strictly increases within a couple, also within one millisecond and across instances with skewed clocks. */
function getCreationTime({ lastNoteAt }: StoredPlant, now: Date): Date {
  return lastNoteAt ? new Date(Math.max(now.getTime(), Date.parse(lastNoteAt) + 1)) : now;
}

function assertClaimed(field: string, claimedType: string | null, expectedType: string): void {
  if (!claimedType) throw new ApiError("MEDIA_NOT_FOUND", `${field}: No unclaimed upload of yours has this key`);
  if (claimedType !== expectedType)
    throw new ApiError("VALIDATION_FAILED", `${field}: Expected an ${expectedType} upload`);
}

/** Idempotent by `id`: a repeat returns the stored note, or its tombstone, and has no effect. */
export async function createNote(
  context: Context,
  member: Member,
  { strokes, ...fields }: CreateNoteRequest,
): Promise<CreateNoteResponse & { isCreated: boolean }> {
  const { user, couple } = member;
  if (fields.coupleId !== couple.id) throw new ApiError("COUPLE_MISMATCH", "This note was written for another partner");
  const strokesJson = JSON.stringify(strokes);

  return runCoupleTransaction(context, member, async (transaction, previous) => {
    const now = getCreationTime(previous.plant, context.clock.getNow());
    const storedPlant = applyNote(previous.plant, user, couple.partner, now);
    const createdAt = now.toISOString();
    const note: Note = { ...fields, senderId: user.id, seenAt: null, liked: false, createdAt, deletedAt: null };
    const { isInserted, renderType, imageType } = await queryRequiredRow<InsertResult>(transaction, INSERT_NOTE, [
      note.id,
      couple.id,
      user.id,
      note.renderKey,
      note.imageKey,
      previous.revision + 1,
      previous.lastNoteOrdinal + 1,
      note.kind,
      strokesJson,
      JSON.stringify(note.texts),
      note.backgroundStyle,
      note.description,
      createdAt,
      storedPlant,
    ]);

    if (!isInserted) {
      const existing = await findNoteRow(transaction, couple.id, note.id);
      if (existing?.senderId !== user.id) throw new ApiError("NOTE_ID_CONFLICT", "id: Already used by another note");
      return { note: serializeNote(existing), plant: serializePlant(previous.plant, member, now), isCreated: false };
    }

    assertClaimed("renderKey", renderType, "image/png");
    if (note.imageKey) assertClaimed("imageKey", imageType, "image/jpeg");
    const plant = serializePlant(storedPlant, member, now);
    await publishEvents(
      transaction,
      couple,
      [
        { type: "note.created", note },
        { type: "plant.updated", plant },
      ],
      { pushToPartner: true },
    );
    return { note, plant, isCreated: true };
  });
}
