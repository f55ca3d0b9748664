import { MINUTE_MS, SECOND_MS } from "@lovesprig/core";

import { getFileNames } from "./files";
import { type Queryable, queryBulkRows, queryRequiredRow, queryRows, type Transaction } from "../../db";
import { describeError } from "../../errors";
import type { Context } from "../context";

const BATCH_SIZE = 100;
/** An upper bound on the duration of a file write. */
const WRITE_GRACE_PERIOD_MS = 5 * MINUTE_MS;
/** How long a request spends on removals before it leaves the rest to maintenance. */
const REQUEST_BUDGET_MS = 3 * SECOND_MS;

/** A write that started before the returned instant has finished or crashed. */
function getWriteCutoff({ clock }: Context): Date {
  return new Date(clock.getNow().getTime() - WRITE_GRACE_PERIOD_MS);
}

/**
 * Moves the `media` rows that match `conditionSql` to the removal queue, releases their quota and returns their keys.
 * `transaction` must hold the row lock of every affected couple.
 */
export async function queueFileRemoval(
  transaction: Transaction,
  conditionSql: string,
  values: unknown[],
): Promise<string[]> {
  const rows = await queryBulkRows<{ key: string }>(
    transaction,
    `WITH deleted AS (
       DELETE FROM media WHERE ${conditionSql} RETURNING key, couple_id, byte_size, write_started_at
     ), released AS (
       UPDATE couples SET media_bytes = media_bytes - totals.byte_size
       FROM (SELECT couple_id, sum(byte_size) AS byte_size FROM deleted GROUP BY couple_id) totals
       WHERE couples.id = totals.couple_id
     )
     INSERT INTO file_removals (key, write_started_at) SELECT key, write_started_at FROM deleted RETURNING key`,
    values,
  );
  return rows.map(({ key }) => key);
}

/** Returns false on a failure, which leaves `keys` queued. */
async function removeBatch(context: Context, keys: string[]): Promise<boolean> {
  const writeCutoff = getWriteCutoff(context);
  try {
    await context.mediaStore.removeFiles(keys.flatMap(getFileNames));
    // A key with a recent write stays queued: that write may complete after this removal, and its process then crash.
    await queryRows(context.pool, "DELETE FROM file_removals WHERE key = ANY($1) AND write_started_at < $2", [
      keys,
      writeCutoff,
    ]);
    return true;
  } catch (error) {
    context.logger.warn({ keyCount: keys.length, error: describeError(error) }, "File removal failed and stays queued");
    return false;
  }
}

/** Removes the files of queued `keys` after their transaction has committed. Never rejects: maintenance retries. */
export async function attemptFileRemoval(context: Context, keys: string[]): Promise<void> {
  const deadlineMs = performance.now() + REQUEST_BUDGET_MS;
  for (let index = 0; index < keys.length && performance.now() < deadlineMs; index += BATCH_SIZE) {
    if (!(await removeBatch(context, keys.slice(index, index + BATCH_SIZE)))) return;
  }
}

/** Attempts every queued removal once. A failed batch does not block the later ones. */
export async function processFileRemovals(context: Context, signal?: AbortSignal): Promise<void> {
  let lastKey: string | undefined = "";
  while (lastKey !== undefined && !signal?.aborted) {
    const rows: { key: string }[] = await queryRows(
      context.pool,
      "SELECT key FROM file_removals WHERE key > $1 ORDER BY key LIMIT $2",
      [lastKey, BATCH_SIZE],
    );
    const keys = rows.map(({ key }) => key);
    if (keys.length > 0) await removeBatch(context, keys);
    lastKey = keys.at(-1);
  }
  await context.mediaStore.removeIncompleteWrites?.(getWriteCutoff(context));
}

export async function countPendingRemovals(database: Queryable): Promise<number> {
  return (await queryRequiredRow<{ count: number }>(database, "SELECT count(*)::integer FROM file_removals")).count;
}
