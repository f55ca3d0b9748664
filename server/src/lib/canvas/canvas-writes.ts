import {
  applyCanvasOperations,
  findExceededLimit,
  measureElement,
  type CanvasChanges,
  type CanvasElement,
  type WriteCanvasRequest,
  type CanvasUsage,
} from "@lovesprig/core";

import { advanceCanvas, ELEMENT_COLUMNS, IS_VISIBLE_SQL } from "./canvas-rows";
import { queryRequiredRow, queryRows, type Transaction } from "../../db";
import { ApiError } from "../../errors";
import type { Context } from "../context";
import { runCoupleTransaction } from "../couple/couples";
import { createQuotaError, USED_BYTES_SQL } from "../couple/quota";
import { limitAttempts } from "../security/rate-limits";
import type { Member } from "../users/users";

/** The lateral subquery makes each id one lookup in the primary key, whatever the table's statistics say. */
const SELECT_STATE = `
  SELECT canvas_revision::float8 AS revision, ${USED_BYTES_SQL}::float8 AS "usedBytes",
    (SELECT coalesce(json_agg(totals), '[]') FROM (
      SELECT field, count(*), sum(byte_size) AS "byteSize" FROM canvas_elements
      WHERE couple_id = $1 AND ${IS_VISIBLE_SQL} GROUP BY field
    ) totals) AS usage,
    (SELECT coalesce(json_agg(element), '[]') FROM unnest($2::uuid[]) element_id, LATERAL (
      SELECT ${ELEMENT_COLUMNS}, field, byte_size AS "byteSize", note_id AS "noteId", revision FROM canvas_elements
      WHERE couple_id = $1 AND id = element_id LIMIT 1
    ) element) AS elements
  FROM couples WHERE id = $1`;

const UPSERT_ELEMENTS = `
  INSERT INTO canvas_elements (couple_id, author_id, id, version, field, byte_size, content, stack_index, revision)
  SELECT $1, $2, id, version, field, byte_size, content::json, $3 + position, $3 + position
  FROM unnest($4::uuid[], $5::integer[], $6::text[], $7::integer[], $8::text[])
    WITH ORDINALITY operation (id, version, field, byte_size, content, position)
  ON CONFLICT (couple_id, id) DO UPDATE SET version = excluded.version, field = excluded.field,
    byte_size = excluded.byte_size, content = excluded.content, revision = excluded.revision`;

/** An unknown id gets a row too, so that an operation which arrives later stays off the canvas. */
const CLOSE_ELEMENTS = `
  INSERT INTO canvas_elements (couple_id, author_id, id, version, stack_index, revision, is_closed, note_id)
  SELECT $1, $2, id, 0, $3 + position, $3 + position, true, $5 FROM unnest($4::uuid[]) WITH ORDINALITY ids (id, position)
  ON CONFLICT (couple_id, id) DO UPDATE SET revision = excluded.revision, is_closed = true, note_id = excluded.note_id`;

const DELETE_CONTENTS = `
  UPDATE canvas_elements SET content = NULL, field = NULL, byte_size = 0, note_id = NULL
  WHERE couple_id = $1 AND id = ANY($2)`;

const REOPEN_ELEMENTS = `
  UPDATE canvas_elements SET is_closed = false, note_id = NULL, revision = $3 WHERE couple_id = $1 AND id = ANY($2)`;

type StoredElement = CanvasElement & {
  field: CanvasUsage["field"] | null;
  byteSize: number;
  noteId: string | null;
  revision: number;
};
type CanvasState = { revision: number; usedBytes: number; usage: CanvasUsage[]; elements: StoredElement[] };

function readState(transaction: Transaction, { couple }: Member, elementIds: string[]): Promise<CanvasState> {
  return queryRequiredRow<CanvasState>(transaction, SELECT_STATE, [couple.id, elementIds]);
}

function sumBytes(items: readonly ({ byteSize: number } | undefined)[]): number {
  return items.reduce((sum, item) => sum + (item?.byteSize ?? 0), 0);
}

function listUsage(elements: readonly StoredElement[], sign: 1 | -1): CanvasUsage[] {
  return elements.flatMap(({ field, byteSize }) => (field ? [{ field, count: sign, byteSize: sign * byteSize }] : []));
}

function runCanvasWrite<Result>(
  context: Context,
  member: Member,
  run: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  return limitAttempts(context.rateLimiters.canvasWritesByUser, member.user.id, () =>
    runCoupleTransaction(context, member, run),
  );
}

/** Applies all of `operations` or none. The result omits the contents, which the caller has. */
export function writeCanvas(
  context: Context,
  member: Member,
  { coupleId, operations }: WriteCanvasRequest,
): Promise<CanvasChanges> {
  const { user, couple } = member;
  if (coupleId !== couple.id) throw new ApiError("COUPLE_MISMATCH", `coupleId: Expected ${couple.id}`);
  const { coupleQuotaBytes } = context.config;
  return runCanvasWrite(context, member, async (transaction) => {
    const elementIds = operations.map(({ id }) => id);
    const { revision: baseRevision, ...state } = await readState(transaction, member, elementIds);
    const storedById = new Map(state.elements.map((element) => [element.id, element]));
    const elements = applyCanvasOperations(storedById, baseRevision, user.id, operations).filter(
      ({ id, isClosed }) => !isClosed || storedById.get(id)?.noteId,
    );
    const revision = baseRevision + elements.length;
    if (elements.length === 0) return { baseRevision, revision, elements };

    const replacedElements = elements.flatMap(({ id }) => storedById.get(id) ?? []);
    const sizes = elements.map(({ content }) => content && measureElement(content));
    const openElements = replacedElements.filter(({ isClosed }) => !isClosed);
    const addedUsage = sizes.flatMap((size, index) => (size && !elements[index]!.isClosed ? [size] : []));
    const limit = findExceededLimit([...state.usage, ...listUsage(openElements, -1), ...addedUsage], state.usage);
    if (limit) throw new ApiError("CANVAS_FULL", `operations: A canvas holds at most ${limit.maximum} ${limit.unit}`);
    const addedBytes = sumBytes(sizes) - sumBytes(replacedElements);
    if (addedBytes > 0 && state.usedBytes + addedBytes > coupleQuotaBytes)
      throw createQuotaError(addedBytes, coupleQuotaBytes);

    await queryRows(transaction, UPSERT_ELEMENTS, [
      couple.id,
      user.id,
      baseRevision,
      elements.map(({ id }) => id),
      elements.map(({ version }) => version),
      sizes.map((size) => size?.field),
      sizes.map((size) => size?.byteSize ?? 0),
      elements.map(({ content }) => JSON.stringify(content)),
    ]);
    const placements = elements.map(({ content: _content, ...placement }) => placement);
    const visibleElements = elements.map((element, index) => (element.isClosed ? placements[index]! : element));
    await advanceCanvas(transaction, member, { baseRevision, revision, elements: visibleElements }, addedBytes);
    return { baseRevision, revision, elements: placements };
  });
}

/** Removes the elements of both authors for good. */
export function clearCanvas(context: Context, member: Member, elementIds: string[]): Promise<void> {
  const { user, couple } = member;
  return runCanvasWrite(context, member, async (transaction) => {
    const openIds = new Set(elementIds);
    const { revision, elements } = await readState(transaction, member, [...openIds]);
    for (const { id, isClosed } of elements) if (isClosed) openIds.delete(id);
    if (openIds.size === 0) return;
    await queryRows(transaction, CLOSE_ELEMENTS, [couple.id, user.id, revision, [...openIds], null]);
    await queryRows(transaction, DELETE_CONTENTS, [couple.id, [...openIds]]);
    const freedBytes = sumBytes(elements.filter(({ isClosed }) => !isClosed));
    await advanceCanvas(transaction, member, { revision: revision + openIds.size }, -freedBytes);
  });
}

/** Returns the id of the note that took the last of `elementIds`, or null unless all of them are sent. */
export async function findSentNoteId(
  transaction: Transaction,
  member: Member,
  elementIds: string[],
): Promise<string | null> {
  const { elements } = await readState(transaction, member, elementIds);
  if (elements.length < elementIds.length || elements.some(({ noteId }) => !noteId)) return null;
  return elements.reduce((latest, element) => (element.revision > latest.revision ? element : latest)).noteId;
}

export async function markElementsSent(
  transaction: Transaction,
  member: Member,
  elementIds: string[],
  noteId: string,
): Promise<void> {
  const distinctIds = [...new Set(elementIds)];
  const { revision } = await readState(transaction, member, []);
  await queryRows(transaction, CLOSE_ELEMENTS, [member.couple.id, member.user.id, revision, distinctIds, noteId]);
  await advanceCanvas(transaction, member, { revision: revision + distinctIds.length }, 0);
}

/** Deletes the contents of a deleted note's elements. A cancelled note's return to the canvas, if they fit. */
export async function releaseSentElements(
  transaction: Transaction,
  member: Member,
  noteId: string,
  isCancelled: boolean,
): Promise<void> {
  const rows = await queryRows<{ id: string }>(transaction, "SELECT id FROM canvas_elements WHERE note_id = $1", [
    noteId,
  ]);
  if (rows.length === 0) return;
  const elementIds = rows.map(({ id }) => id);
  const { revision, usage, elements } = await readState(transaction, member, elementIds);
  const shouldRestore = isCancelled && !findExceededLimit([...usage, ...listUsage(elements, 1)]);
  if (shouldRestore) await queryRows(transaction, REOPEN_ELEMENTS, [member.couple.id, elementIds, revision + 1]);
  else await queryRows(transaction, DELETE_CONTENTS, [member.couple.id, elementIds]);
  await advanceCanvas(transaction, member, { revision: revision + 1 }, shouldRestore ? 0 : -sumBytes(elements));
}
