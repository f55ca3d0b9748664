import {
  type DeviceFields,
  type DeviceSession,
  type ErrorBody,
  HOUR_MS,
  type Instant,
  MAX_SESSION_COUNT,
  SESSION_IDLE_TTL_MS,
  type SessionEndReason,
} from "@lovesprig/core";

import { queryRow, queryRows, runTransaction, type Transaction } from "../../db";
import { queryBatchedRow } from "../../db/batches";
import { ApiError, createNotFoundError, createUnauthorizedError } from "../../errors";
import type { Context } from "../context";
import { type Account, ACCOUNT_COLUMNS, ACCOUNT_TABLES, type AccountRow, lockUsers, mapAccountRow } from "./users";
import { publishRevocations } from "../events/notifications";
import { generateToken, hashSecret } from "../security/secrets";

const SESSION_COLUMNS = `user_id AS "userId", token_hash AS "tokenHash", push_token_hash AS "pushTokenHash"`;

const TOKEN_COLUMN_BY_SCOPE = { session: "token_hash", push: "push_token_hash", widget: "widget_token_hash" };
/** The precision of `last_used_at`, which keeps a write out of almost every request. */
const USE_RECORDING_INTERVAL_MS = HOUR_MS;

/** Authentication never waits for a lock; a later request repeats the statement. */
const MARK_ACCOUNT_USED = `
  UPDATE users SET is_unused = false WHERE id = (SELECT id FROM users WHERE id = $1 FOR NO KEY UPDATE SKIP LOCKED)`;

export type TokenScope = keyof typeof TOKEN_COLUMN_BY_SCOPE;

/** `tokenHash` is the hash of the token that the caller presented. */
export type Session = Account & { tokenHash: string };

type SessionRow = { userId: string; tokenHash: string; pushTokenHash: string | null };

type SessionEnd = { reason: SessionEndReason; now: Date };

class SessionEndedError extends ApiError {
  constructor(private readonly reason: SessionEndReason) {
    super("UNAUTHORIZED", `Authorization: The session has ended with reason ${reason}`);
  }

  override toJSON(): ErrorBody {
    return { ...super.toJSON(), reason: this.reason };
  }
}

/** Throws `UNAUTHORIZED`, with the reason if it is known. A token of any scope keeps its session from expiring. */
export async function authenticateToken({ pool, clock }: Context, scope: TokenScope, token: string): Promise<Session> {
  const tokenHash = hashSecret(token);
  const tokenColumn = TOKEN_COLUMN_BY_SCOPE[scope];
  const row = await queryBatchedRow<AccountRow & { lastUsedAt: Instant | null; startedAt: Instant; isUnused: boolean }>(
    pool,
    `SELECT ${ACCOUNT_COLUMNS}, last_used_at AS "lastUsedAt", sessions.created_at AS "startedAt",
       users.is_unused AS "isUnused"
     FROM ${ACCOUNT_TABLES} JOIN sessions ON user_id = users.id WHERE ${tokenColumn} = batch.key`,
    tokenHash,
  );
  if (!row) {
    const end = await queryRow<SessionEnd>(pool, "SELECT reason FROM ended_sessions WHERE token_hash = $1", [
      tokenHash,
    ]);
    throw end ? new SessionEndedError(end.reason) : createUnauthorizedError();
  }

  const now = clock.getNow();
  const idleMs = now.getTime() - Date.parse(row.lastUsedAt ?? row.startedAt);
  if (idleMs >= SESSION_IDLE_TTL_MS) throw new SessionEndedError("expired");
  if (idleMs >= USE_RECORDING_INTERVAL_MS)
    await queryRows(pool, `UPDATE sessions SET last_used_at = $2 WHERE ${tokenColumn} = $1`, [tokenHash, now]);
  if (row.isUnused) await queryRows(pool, MARK_ACCOUNT_USED, [row.id]);
  return { ...mapAccountRow(row), tokenHash };
}

/** Returns the number of ended sessions. The parameters of `conditionSql` start at `$3`. */
async function endSessions(
  transaction: Transaction,
  { reason, now }: SessionEnd,
  conditionSql: string,
  values: unknown[],
): Promise<number> {
  const sessions = await queryRows<SessionRow>(
    transaction,
    `WITH ended AS (
       DELETE FROM sessions WHERE ${conditionSql} RETURNING *
     ), recorded AS (
       INSERT INTO ended_sessions SELECT token_hash, $1, $2 FROM ended ON CONFLICT DO NOTHING
     )
     SELECT ${SESSION_COLUMNS} FROM ended`,
    [reason, now, ...values],
  );
  if (sessions.length === 0) return 0;
  await publishRevocations(
    transaction,
    sessions.flatMap(({ userId, tokenHash, pushTokenHash }) => [
      { userId, tokenHash },
      ...(pushTokenHash ? [{ userId, tokenHash: pushTokenHash }] : []),
    ]),
  );
  return sessions.length;
}

/** Returns the session token. At `MAX_SESSION_COUNT`, the session replaces the least recently used one. */
export async function createSession(
  transaction: Transaction,
  userId: string,
  now: Date,
  { deviceName }: DeviceFields,
): Promise<string> {
  await endSessions(
    transaction,
    { reason: "replaced", now },
    `token_hash IN (
       SELECT token_hash FROM sessions WHERE user_id = $3
       ORDER BY coalesce(last_used_at, created_at) DESC OFFSET ${MAX_SESSION_COUNT - 1}
     )`,
    [userId],
  );
  const token = generateToken();
  await queryRows(
    transaction,
    "INSERT INTO sessions (token_hash, user_id, created_at, device_name) VALUES ($1, $2, $3, $4)",
    [hashSecret(token), userId, now, deviceName],
  );
  return token;
}

export async function revokeSession({ pool, clock }: Context, { tokenHash }: Session): Promise<void> {
  await runTransaction(pool, (transaction) =>
    endSessions(transaction, { reason: "signedOut", now: clock.getNow() }, "token_hash = $3", [tokenHash]),
  );
}

/** Returns the caller's session first, then the others by most recent use. */
export function listSessions({ pool, clock }: Context, { user, tokenHash }: Session): Promise<DeviceSession[]> {
  return queryRows(
    pool,
    `SELECT public_id AS id, device_name AS "deviceName", created_at AS "createdAt",
       coalesce(last_used_at, created_at) AS "lastUsedAt", token_hash = $2 AS "isCurrent"
     FROM sessions WHERE user_id = $1 AND coalesce(last_used_at, created_at) > $3
     ORDER BY "isCurrent" DESC, "lastUsedAt" DESC, id`,
    [user.id, tokenHash, new Date(clock.getNow().getTime() - SESSION_IDLE_TTL_MS)],
  );
}

export function revokeSessionById({ pool, clock }: Context, userId: string, sessionId: string): Promise<void> {
  return runTransaction(pool, async (transaction) => {
    const end: SessionEnd = { reason: "signedOut", now: clock.getNow() };
    const endedCount = await endSessions(transaction, end, "user_id = $3 AND public_id = $4", [userId, sessionId]);
    if (endedCount === 0) throw createNotFoundError("session", "id");
  });
}

/** `transaction` must hold the user's row lock, which excludes a concurrent sign-in. */
export async function revokeUserSessions(
  transaction: Transaction,
  userId: string,
  end: SessionEnd,
  exceptTokenHash = "",
): Promise<void> {
  await endSessions(transaction, end, "user_id = $3 AND token_hash <> $4", [userId, exceptTokenHash]);
}

/** Also deletes the reasons of the sessions that ended `SESSION_IDLE_TTL_MS` ago. */
export function deleteExpiredSessions({ pool, clock }: Context): Promise<void> {
  const now = clock.getNow();
  const cutoff = new Date(now.getTime() - SESSION_IDLE_TTL_MS);
  return runTransaction(pool, async (transaction) => {
    await endSessions(
      transaction,
      { reason: "expired", now },
      `token_hash IN (
         SELECT token_hash FROM sessions WHERE coalesce(last_used_at, created_at) <= $3 FOR UPDATE SKIP LOCKED
       )`,
      [cutoff],
    );
    await queryRows(transaction, "DELETE FROM ended_sessions WHERE ended_at <= $1", [cutoff]);
  });
}

/** A push token identifies a device, so registering it removes it from any earlier session on that device. */
export function setPushToken({ pool }: Context, session: Session, pushToken: string | null): Promise<void> {
  const newHash = pushToken && hashSecret(pushToken);
  return runTransaction(pool, async (transaction) => {
    await lockUsers(transaction, [session.user.id]);
    // Serialises concurrent registrations of one token, which has no row to lock yet.
    await queryRows(transaction, "SELECT pg_advisory_xact_lock(hashtextextended($1, 0))", [newHash]);
    const rows = await queryRows<SessionRow>(
      transaction,
      `SELECT ${SESSION_COLUMNS} FROM sessions
       WHERE token_hash IN ($1, (SELECT token_hash FROM sessions WHERE push_token_hash = $2))
         -- Rechecked after a lock wait, unlike the subquery.
         AND (token_hash = $1 OR push_token_hash = $2)
       ORDER BY token_hash FOR UPDATE`,
      [session.tokenHash, newHash],
    );
    const ownRow = rows.find(({ tokenHash }) => tokenHash === session.tokenHash);
    if (!ownRow) throw createUnauthorizedError();
    if (ownRow.pushTokenHash === newHash) return;

    await queryRows(transaction, "UPDATE sessions SET push_token_hash = NULL WHERE push_token_hash = $1", [newHash]);
    await queryRows(transaction, "UPDATE sessions SET push_token_hash = $2 WHERE token_hash = $1", [
      session.tokenHash,
      newHash,
    ]);
    await publishRevocations(
      transaction,
      rows.flatMap(({ userId, pushTokenHash }) => (pushTokenHash ? [{ userId, tokenHash: pushTokenHash }] : [])),
    );
  });
}

export async function replaceWidgetToken({ pool }: Context, { tokenHash }: Session): Promise<string> {
  const widgetToken = generateToken();
  const row = await queryRow(pool, "UPDATE sessions SET widget_token_hash = $2 WHERE token_hash = $1 RETURNING 1", [
    tokenHash,
    hashSecret(widgetToken),
  ]);
  if (!row) throw createUnauthorizedError();
  return widgetToken;
}
