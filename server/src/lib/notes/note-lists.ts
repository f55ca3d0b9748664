import type { Note, NoteChanges, NotePage } from "@lovesprig/core";

import {
  assertCursorValid,
  formatPageToken,
  formatSyncCursor,
  parsePageToken,
  parseSyncRevision,
  SYNC_POSITION_COLUMNS,
  type SyncPosition,
} from "./note-cursors";
import { mapNoteRow, NOTE_COLUMNS, serializeNote, type NoteRow, type RawRow } from "./note-rows";
import { getHistoryStart } from "./notes";
import { queryRow } from "../../db";
import { createNotPairedError } from "../../errors";
import type { Context } from "../context";
import type { Member } from "../users/users";

// Each list is one statement, so its notes and its cursor come from one snapshot.

const LOCKED_COUNT_COLUMN = `
  coalesce((
    SELECT ordinal FROM notes WHERE couple_id = $1 AND created_at < $2 ORDER BY created_at DESC LIMIT 1
  ), 0) - (
    SELECT count(*)::integer FROM notes WHERE couple_id = $1 AND created_at < $2 AND deleted_at IS NOT NULL
  ) AS "lockedNoteCount"`;

const SELECT_PAGE = `
  SELECT ${SYNC_POSITION_COLUMNS}, ${LOCKED_COUNT_COLUMN},
    array_to_json(ARRAY(
      SELECT page FROM (
        SELECT ${NOTE_COLUMNS} FROM notes
        WHERE couple_id = $1 AND created_at >= $2 AND created_at < $3 AND deleted_at IS NULL
        ORDER BY created_at DESC LIMIT $4
      ) page
    )) AS notes
  FROM couples WHERE id = $1 AND dissolved_at IS NULL`;

const SELECT_CHANGES = `
  SELECT ${SYNC_POSITION_COLUMNS}, ${LOCKED_COUNT_COLUMN},
    array_to_json(ARRAY(
      SELECT change FROM (
        SELECT ${NOTE_COLUMNS}, revision FROM notes
        WHERE couple_id = $1 AND revision > $3::bigint ORDER BY revision LIMIT $4
      ) change
    )) AS changes
  FROM couples WHERE id = $1 AND dissolved_at IS NULL`;

type PageRow = SyncPosition & { lockedNoteCount: number; notes: RawRow<Note>[] };
type ChangesRow = SyncPosition & { lockedNoteCount: number; changes: (RawRow<NoteRow> & { revision: number })[] };

export async function listNotePage(
  { pool, clock }: Context,
  member: Member,
  pageToken: string | undefined,
  limit: number,
): Promise<NotePage> {
  const pageEnd = pageToken === undefined ? "infinity" : parsePageToken(pageToken);
  const historyStart = getHistoryStart(member, clock.getNow());
  const row = await queryRow<PageRow>(pool, SELECT_PAGE, [member.couple.id, historyStart, pageEnd, limit + 1]);
  if (!row) throw createNotPairedError();

  const notes = row.notes.slice(0, limit).map(mapNoteRow<Note>);
  const lastNote = notes.at(-1);
  return {
    notes,
    nextPageToken: lastNote && row.notes.length > limit ? formatPageToken(lastNote.createdAt) : null,
    syncCursor: formatSyncCursor(row.revision, row.epoch),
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
  const historyStart = getHistoryStart(member, clock.getNow());
  const row = await queryRow<ChangesRow>(pool, SELECT_CHANGES, [
    member.couple.id,
    historyStart,
    parseSyncRevision(since),
    limit + 1,
  ]);
  if (!row) throw createNotPairedError();
  assertCursorValid(since, row);

  const changes = row.changes.slice(0, limit);
  const hasMore = row.changes.length > limit;
  const lastChange = changes.at(-1);
  return {
    notes: changes
      .filter(({ deletedAt, createdAt }) => deletedAt !== null || createdAt >= historyStart)
      .map(({ revision: _revision, ...note }) => serializeNote(mapNoteRow<NoteRow>(note))),
    syncCursor: formatSyncCursor(hasMore && lastChange ? lastChange.revision : row.revision, row.epoch),
    hasMore,
    historyStart,
    lockedNoteCount: row.lockedNoteCount,
  };
}
