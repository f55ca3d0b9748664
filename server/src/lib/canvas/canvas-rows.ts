import type { CanvasChanges } from "@lovesprig/core";

import { queryRow, queryRows, type Queryable, type Transaction } from "../../db";
import { createNotPairedError } from "../../errors";
import { NOTIFICATION_CHANNEL, serializeCanvasChanges, serializeDelivery } from "../events/notifications";
import type { Member } from "../users/users";

/** A removed or closed element keeps its row for this many revisions. An older cursor gets the whole canvas. */
export const RETAINED_REVISION_COUNT = 20_000;
export const IS_VISIBLE_SQL = "(content IS NOT NULL AND NOT is_closed)";

/** Whether user `$2` of couple `$1` has the canvas open. */
export const IS_PRESENT_SQL =
  "EXISTS (SELECT FROM canvas_visits WHERE couple_id = $1 AND user_id = $2 AND expires_at > now())";

/** A `CanvasElement` without its content. */
export const ELEMENT_COLUMNS = `
  id, author_id AS "authorId", version, stack_index AS "stackIndex", is_closed AS "isClosed"`;

/** One statement, so that the revision matches the elements. PostgreSQL builds the JSON, which can take megabytes. */
const SELECT_CHANGES = `
  SELECT format('{"baseRevision":%s,"revision":%s,"elements":[%s]}', base, canvas_revision, (
    SELECT string_agg(element, ',' ORDER BY stack_index) FROM (
      SELECT "stackIndex", to_json(visible)::text FROM (
        SELECT ${ELEMENT_COLUMNS}, content FROM canvas_elements
        WHERE couple_id = $1 AND revision > base AND ${IS_VISIBLE_SQL}
      ) visible
      UNION ALL SELECT "stackIndex", to_json(hidden)::text FROM (
        SELECT ${ELEMENT_COLUMNS} FROM canvas_elements
        WHERE couple_id = $1 AND revision > base AND base > 0 AND NOT ${IS_VISIBLE_SQL}
      ) hidden
    ) elements (stack_index, element)
  )) AS json
  FROM couples, LATERAL (
    SELECT CASE WHEN canvas_revision - $2::bigint BETWEEN 0 AND ${RETAINED_REVISION_COUNT} THEN $2 ELSE 0 END
  ) cursor (base)
  WHERE id = $1 AND dissolved_at IS NULL`;

/** The partner's Home hears of a change at once only if the author is absent. Otherwise the visit's end tells it. */
const ADVANCE_CANVAS = `
  WITH purged AS (
    DELETE FROM canvas_elements
    WHERE couple_id = $1 AND revision <= $3::bigint - ${RETAINED_REVISION_COUNT} AND NOT ${IS_VISIBLE_SQL}
    RETURNING byte_size
  )
  UPDATE couples
  SET canvas_revision = $3, note_bytes = note_bytes + $4::bigint - (SELECT coalesce(sum(byte_size), 0) FROM purged)
  WHERE id = $1
  RETURNING pg_notify($5, $6), CASE WHEN NOT ${IS_PRESENT_SQL} THEN pg_notify($5, $7) END`;

/** Returns the `CanvasChanges` after revision `since`, as JSON. */
export async function readCanvasJson(database: Queryable, { couple }: Member, since = 0): Promise<string> {
  const row = await queryRow<{ json: string }>(database, SELECT_CHANGES, [couple.id, since]);
  if (!row) throw createNotPairedError();
  return row.json;
}

/** Completes a change to the elements: stores its revision and size, and announces it to the open canvases. */
export async function advanceCanvas(
  transaction: Transaction,
  { user, couple }: Member,
  changes: CanvasChanges | Pick<CanvasChanges, "revision">,
  addedBytes: number,
): Promise<void> {
  await queryRows(transaction, ADVANCE_CANVAS, [
    couple.id,
    user.id,
    changes.revision,
    addedBytes,
    NOTIFICATION_CHANNEL,
    serializeCanvasChanges(couple.id, user.id, couple.partner.id, changes),
    serializeDelivery(couple, [{ type: "canvas.updated" }]),
  ]);
}
