import { foldSearchText, type Note, type NoteChanges, type NoteFilter, type NotePage } from "@lovesprig/core";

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
import { updateSearchIndex } from "./note-search";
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

const IS_IN_PAGE_RANGE = `
  couple_id = $1 AND created_at >= greatest($2::timestamptz, $5) AND created_at < least($3::timestamptz, $6)`;

/** Appends the values of `filter` to `values`. Each combination of filters is its own statement, with its own index. */
function buildPageStatement({ senderId, kind, liked, searchText }: NoteFilter, values: unknown[]): string {
  const bindValue = (value: string): string => `$${values.push(value)}`;
  const conditions = [
    "deleted_at IS NULL",
    senderId && `sender_id = ${bindValue(senderId)}`,
    kind && `kind = ${bindValue(kind)}`,
    liked && "liked",
  ]
    .filter(Boolean)
    .join(" AND ");
  // LIMIT 1 prevents a join plan that would read the notes without a match.
  const selectNotes = searchText
    ? `SELECT note.* FROM note_search_texts search, LATERAL (
         SELECT ${NOTE_COLUMNS} FROM notes
         WHERE couple_id = $1 AND created_at = search.created_at AND ${conditions} LIMIT 1
       ) note
       WHERE ${IS_IN_PAGE_RANGE} AND strpos(folded_text, ${bindValue(searchText)}) > 0`
    : `SELECT ${NOTE_COLUMNS} FROM notes WHERE ${IS_IN_PAGE_RANGE} AND ${conditions}`;
  return `
    SELECT ${SYNC_POSITION_COLUMNS}, ${LOCKED_COUNT_COLUMN},
      array_to_json(ARRAY(SELECT page FROM (${selectNotes} ORDER BY created_at DESC LIMIT $4) page)) AS notes
    FROM couples WHERE id = $1 AND dissolved_at IS NULL`;
}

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
  context: Context,
  member: Member,
  pageToken: string | undefined,
  limit: number,
  filter: NoteFilter = {},
): Promise<NotePage> {
  const searchText = foldSearchText(filter.searchText ?? "");
  if (searchText) await updateSearchIndex(context, member);
  const values = [
    member.couple.id,
    getHistoryStart(member, context.clock.getNow()),
    pageToken === undefined ? "infinity" : parsePageToken(pageToken),
    limit + 1,
    ...[filter.createdFrom, filter.createdBefore].map((instant) => instant && new Date(instant)),
  ];
  const statement = buildPageStatement({ ...filter, searchText }, values);
  const row = await queryRow<PageRow>(context.pool, statement, values);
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
