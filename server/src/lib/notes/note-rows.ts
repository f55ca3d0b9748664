import {
  createEmptyContent,
  pickContentSummary,
  type ContentSummary,
  type Note,
  type Tombstone,
} from "@lovesprig/core";

import { queryRows, type Queryable } from "../../db";

/** Formats in SQL, so that a note has the same form as a row and as JSON. */
function formatInstantSql(column: string): string {
  return `to_char(${column} AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

export const NOTE_COLUMNS = `
  id, couple_id AS "coupleId", sender_id AS "senderId", kind, texts, image_key AS "imageKey",
  render_key AS "renderKey", background_style AS "backgroundStyle", description,
  additional_content AS "additionalContent", reply_to_id AS "replyToId", is_joint AS "isJoint", comment,
  ${formatInstantSql("commented_at")} AS "commentedAt", ${formatInstantSql("liked_at")} AS "likedAt",
  ${formatInstantSql("seen_at")} AS "seenAt", liked, ${formatInstantSql("created_at")} AS "createdAt",
  ${formatInstantSql("deleted_at")} AS "deletedAt"`;

export type NoteRow = Note | (Tombstone & Pick<Note, "senderId" | "createdAt">);

export function serializeNote(row: NoteRow): Note | Tombstone {
  return row.deletedAt === null ? row : { id: row.id, deletedAt: row.deletedAt };
}

/** A row of `NOTE_COLUMNS`. */
export type RawRow<Row extends NoteRow> = Row & { additionalContent: object | null };

function omitColumnFields({
  kind: _kind,
  texts: _texts,
  backgroundStyle: _backgroundStyle,
  description: _description,
  ...fields
}: ContentSummary): object {
  return fields;
}

const DEFAULT_ADDITIONAL_CONTENT = {
  ...omitColumnFields(pickContentSummary(createEmptyContent("drawing"))),
  contentVersion: 1,
};

/** Returns the value of `additional_content`, which holds every content field that has no column. */
export function stringifyAdditionalContent(note: Note): string | null {
  const { contentVersion } = note;
  return contentVersion === 1
    ? null
    : JSON.stringify({ ...omitColumnFields(pickContentSummary(note)), contentVersion });
}

/** Modifies `row`, because a copy or a `delete` would slow down a list. */
export function mapNoteRow<Row extends NoteRow>(row: RawRow<Row>): Row {
  return Object.assign(row, DEFAULT_ADDITIONAL_CONTENT, row.additionalContent, { additionalContent: undefined });
}

/** `text` selects `NOTE_COLUMNS`. */
export async function queryNotes<Row extends NoteRow>(
  database: Queryable,
  text: string,
  values: unknown[],
): Promise<Row[]> {
  return (await queryRows<RawRow<Row>>(database, text, values)).map(mapNoteRow<Row>);
}

export async function queryNote<Row extends NoteRow>(
  database: Queryable,
  text: string,
  values: unknown[],
): Promise<Row | null> {
  return (await queryNotes<Row>(database, text, values))[0] ?? null;
}
