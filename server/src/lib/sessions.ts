import { type Queryable, queryRow, queryRows, runTransaction, type Transaction } from "../db";
import type { Context } from "./context";
import { createUnauthorizedError } from "./errors";
import { publishRevocations } from "./realtime/notifications";
import { generateToken, hashSecret } from "./secrets";
import { type Account, createAccountFinder, lockUsers } from "./users";

const SESSION_COLUMNS = `user_id AS "userId", token_hash AS "tokenHash", push_token_hash AS "pushTokenHash"`;

const ACCOUNT_FINDER_BY_SCOPE = {
  session: createAccountFinder("SELECT user_id FROM sessions WHERE token_hash = $1"),
  push: createAccountFinder("SELECT user_id FROM sessions WHERE push_token_hash = $1"),
  widget: createAccountFinder("SELECT user_id FROM sessions WHERE widget_token_hash = $1"),
};

export type TokenScope = keyof typeof ACCOUNT_FINDER_BY_SCOPE;

/** `tokenHash` is the hash of the token that the caller presented. */
export type Session = Account & { tokenHash: string };

type SessionRow = { userId: string; tokenHash: string; pushTokenHash: string | null };

export async function findSession(database: Queryable, scope: TokenScope, token: string): Promise<Session | null> {
  const tokenHash = hashSecret(token);
  const account = await ACCOUNT_FINDER_BY_SCOPE[scope](database, tokenHash);
  return account && { ...account, tokenHash };
}

/** Returns the session token. */
export async function createSession(transaction: Transaction, userId: string, now: Date): Promise<string> {
  const token = generateToken();
  await queryRows(transaction, "INSERT INTO sessions (token_hash, user_id, created_at) VALUES ($1, $2, $3)", [
    hashSecret(token),
    userId,
    now,
  ]);
  return token;
}

async function deleteSessions(transaction: Transaction, conditionSql: string, values: unknown[]): Promise<void> {
  const sessions = await queryRows<SessionRow>(
    transaction,
    `DELETE FROM sessions WHERE ${conditionSql} RETURNING ${SESSION_COLUMNS}`,
    values,
  );
  await publishRevocations(
    transaction,
    sessions.flatMap(({ userId, tokenHash, pushTokenHash }) => [
      { userId, tokenHash },
      ...(pushTokenHash ? [{ userId, tokenHash: pushTokenHash }] : []),
    ]),
  );
}

export function revokeSession({ pool }: Context, { tokenHash }: Session): Promise<void> {
  return runTransaction(pool, (transaction) => deleteSessions(transaction, "token_hash = $1", [tokenHash]));
}

/** `transaction` must hold the user's row lock, which excludes a concurrent sign-in. */
export function revokeUserSessions(transaction: Transaction, userId: string, exceptTokenHash = ""): Promise<void> {
  return deleteSessions(transaction, "user_id = $1 AND token_hash <> $2", [userId, exceptTokenHash]);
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
