import { DAY_MS, DISSOLVED_RETENTION_DAYS, HOUR_MS, MINUTE_MS } from "@lovesprig/core";

import { queryBulkRows, queryRow, queryRows, rethrowDatabaseError, runTransaction, type Transaction } from "../../db";
import { describeError } from "../../errors";
import type { Context } from "../context";
import { deleteExpiredInvites } from "../couple/invites";
import { updateRetainedBytes } from "../couple/quota";
import { processFileRemovals, queueFileRemoval } from "../media/removals";
import { deleteExpiredRateLimits } from "../security/rate-limits";
import { startLoop } from "../timers";
import { deleteExpiredSessions } from "../users/sessions";

const MAINTENANCE_INTERVAL_MS = 10 * MINUTE_MS;
const UNCLAIMED_UPLOAD_TTL_MS = 48 * HOUR_MS;
export const MAINTENANCE_LOCK_ID = 5_683_777;

type Task = (context: Context, signal?: AbortSignal) => Promise<void>;

/** Runs `update` for each couple, in a transaction of its own under the couple's row lock. */
async function updateEachCouple(
  { pool }: Context,
  couples: { id: string }[],
  signal: AbortSignal | undefined,
  update: (transaction: Transaction, coupleId: string) => Promise<unknown>,
): Promise<void> {
  for (const { id } of couples) {
    if (signal?.aborted) return;
    await runTransaction(pool, async (transaction) => {
      await queryRows(transaction, "SELECT FROM couples WHERE id = $1 FOR NO KEY UPDATE", [id]);
      await update(transaction, id);
    });
  }
}

const purgeDissolvedCouples: Task = async (context, signal) => {
  const cutoff = new Date(context.clock.getNow().getTime() - DISSOLVED_RETENTION_DAYS * DAY_MS);
  const couples = await queryRows<{ id: string }>(context.pool, "SELECT id FROM couples WHERE dissolved_at <= $1", [
    cutoff,
  ]);
  await updateEachCouple(context, couples, signal, async (transaction, coupleId) => {
    await queueFileRemoval(transaction, "couple_id = $1", [coupleId]);
    await queryBulkRows(transaction, "DELETE FROM couples WHERE id = $1", [coupleId]);
  });
};

const deleteUnclaimedUploads: Task = async (context, signal) => {
  const cutoff = new Date(context.clock.getNow().getTime() - UNCLAIMED_UPLOAD_TTL_MS);
  const conditionSql = "note_id IS NULL AND created_at <= $1";
  const couples = await queryRows<{ id: string }>(
    context.pool,
    `SELECT DISTINCT couple_id AS id FROM media WHERE ${conditionSql}`,
    [cutoff],
  );
  await updateEachCouple(context, couples, signal, (transaction, coupleId) =>
    queueFileRemoval(transaction, `${conditionSql} AND couple_id = $2`, [cutoff, coupleId]),
  );
};

const releaseRetainedBytes: Task = async (context, signal) => {
  const couples = await queryRows<{ id: string }>(
    context.pool,
    "SELECT id FROM couples WHERE retained_bytes > 0 AND dissolved_at IS NULL",
  );
  await updateEachCouple(context, couples, signal, updateRetainedBytes);
};

const TASKS: Record<string, Task> = {
  purgeDissolvedCouples,
  deleteUnclaimedUploads,
  releaseRetainedBytes,
  deleteExpiredInvites,
  deleteExpiredRateLimits,
  deleteExpiredSessions,
  processFileRemovals,
};

/** Returns false if another instance holds the maintenance lock. A failed task is logged, and the others still run. */
export async function runMaintenance(context: Context, signal?: AbortSignal): Promise<boolean> {
  const lockClient = await context.pool.connect().catch(rethrowDatabaseError);
  try {
    if (!(await queryRow(lockClient, "SELECT WHERE pg_try_advisory_lock($1)", [MAINTENANCE_LOCK_ID]))) return false;
    for (const [task, runTask] of Object.entries(TASKS)) {
      if (signal?.aborted) break;
      await runTask(context, signal).catch((error: unknown) => {
        context.logger.error({ task, error: describeError(error) }, "Maintenance task failed");
      });
    }
    await queryRows(lockClient, "SELECT pg_advisory_unlock($1)", [MAINTENANCE_LOCK_ID]);
    return true;
  } finally {
    // Closing the connection releases the lock on the error paths too.
    lockClient.release(true);
  }
}

/** Runs maintenance now and periodically. The returned function stops the loop and waits for the current run. */
export function startMaintenanceLoop(context: Context): () => Promise<void> {
  return startLoop(MAINTENANCE_INTERVAL_MS, (signal) =>
    runMaintenance(context, signal).catch((error: unknown) => {
      context.logger.error({ error: describeError(error) }, "Maintenance failed");
    }),
  );
}
