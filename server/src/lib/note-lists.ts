import type { Note, NoteChanges, NotePage } from "@lovesprig/core";

import { queryRow } from "../db";
import type { Context } from "./context";
import { ApiError, createNotPairedError } from "./errors";
import { getHistoryStart, NOTE_COLUMNS, type NoteRow, serializeNote } from "./notes";
import type { Member } from "./users";

// Each list is one statement, so its notes and its cursor come from one snapshot.

const SELECT_PAGE = `
  SELECT revision,
    coalesce((
      SELECT ordinal FROM notes WHERE couple_id = $1 AND created_at < $2 ORDER BY created_at DESC LIMIT 1
    ), 0) - coalesce((
      SELECT tombstone_ordinal FROM notes
      WHERE couple_id = $1 AND created_at < $2 AND deleted_at IS NOT NULL ORDER BY created_at DESC LIMIT 1
    ), 0) AS "lockedNoteCount",
    array_to_json(ARRAY(
      SELECT page FROM (
        SELECT ${NOTE_COLUMNS} FROM notes
        WHERE couple_id = $1 AND created_at >= $2 AND created_at < $3 AND deleted_at IS NULL
        ORDER BY created_at DESC LIMIT $4
      ) page
    )) AS notes
  FROM couples WHERE id = $1 AND dissolved_at IS NULL`;

const SELECT_CHANGES = `
  SELECT revision,
    array_to_json(ARRAY(
      SELECT change FROM (
        SELECT ${NOTE_COLUMNS}, revision FROM notes
        WHERE couple_id = $1 AND revision > $2::bigint ORDER BY revision LIMIT $3
      ) change
    )) AS changes
  FROM couples WHERE id = $1 AND dissolved_at IS NULL`;

type PageRow = { revision: number; lockedNoteCount: number; notes: Note[] };
type ChangesRow = { revision: number; changes: (NoteRow & { revision: number })[] };

/** A sync cursor is a revision, and a page token a creation time in milliseconds. */
function parseCursor(parameterName: string, cursor: string): number {
  if (!/^\d{1,14}$/.test(cursor)) throw new ApiError("VALIDATION_FAILED", `${parameterName}: Malformed cursor`);
  return Number(cursor);
}

export async function listNotePage(
  { pool, clock }: Context,
  member: Member,
  pageToken: string | undefined,
  limit: number,
): Promise<NotePage> {
  const pageEnd = pageToken === undefined ? "infinity" : new Date(parseCursor("pageToken", pageToken));
  const historyStart = getHistoryStart(member, clock.getNow());
  const row = await queryRow<PageRow>(pool, SELECT_PAGE, [member.couple.id, historyStart, pageEnd, limit + 1]);
  if (!row) throw createNotPairedError();

  const notes = row.notes.slice(0, limit);
  const lastNote = notes.at(-1);
  return {
    notes,
    nextPageToken: lastNote && row.notes.length > limit ? String(Date.parse(lastNote.createdAt)) : null,
    syncCursor: String(row.revision),
    lockedNoteCount: row.lockedNoteCount,
  };
}

/** Examines at most `limit` changes. Locked notes are omitted but advance the cursor, so a batch can be empty. */
export async function listNoteChanges(
  { pool, clock }: Context,
  member: Member,
  since: string,
  limit: number,
): Promise<NoteChanges> {
  const sinceRevision = parseCursor("since", since);
  const row = await queryRow<ChangesRow>(pool, SELECT_CHANGES, [member.couple.id, sinceRevision, limit + 1]);
  if (!row) throw createNotPairedError();
  if (sinceRevision > row.revision) {
    throw new ApiError("VALIDATION_FAILED", "since: The cursor is ahead of the server; reload the note list");
  }

  const changes = row.changes.slice(0, limit);
  const hasMore = row.changes.length > limit;
  const historyStart = getHistoryStart(member, clock.getNow());
  return {
    notes: changes
      .filter(({ deletedAt, createdAt }) => deletedAt !== null || createdAt >= historyStart)
      .map(({ revision: _revision, ...note }) => serializeNote(note)),
    syncCursor: String(hasMore ? changes.at(-1)?.revision : row.revision),
    hasMore,
  };
}
