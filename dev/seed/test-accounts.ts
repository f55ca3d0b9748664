import type { Pool } from "pg";

import { queryRow, queryRows } from "../../server/src/db";
import { deleteAccount } from "../../server/src/lib/account/account-deletion";
import { hashPassword } from "../../server/src/lib/security/secrets";
import type { RunningServer } from "../../server/src/server";
import { createAccount, type TestAccount } from "../../test/support/api-requests";
import { TEST_LOGINS, type TestLogin } from "../test-logins";

const TEST_USERNAMES = TEST_LOGINS.map(({ username }) => username);

export function createTestAccount(server: RunningServer, login: TestLogin, password: string): Promise<TestAccount> {
  const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
  return createAccount(server, { ...login, password, timeZone });
}

/** Makes `login` work again after a password change, or as a new unpaired account after deletion. */
export async function restoreTestAccount(server: RunningServer, login: TestLogin, password: string): Promise<void> {
  const row = await queryRow(
    server.context.pool,
    "UPDATE users SET password_hash = $2 WHERE username = $1 RETURNING 1",
    [login.username, await hashPassword(password)],
  );
  if (!row) await createTestAccount(server, login, password);
}

/** Sets the password of every test login, and ends their sessions. It runs before the server and its migrations. */
export async function resetTestCredentials(pool: Pool, password: string): Promise<void> {
  if (await queryRow(pool, "SELECT WHERE to_regclass('users') IS NULL")) return;
  await queryRows(
    pool,
    `WITH updated AS (UPDATE users SET password_hash = $2 WHERE username = ANY($1) RETURNING id)
     DELETE FROM sessions WHERE user_id IN (SELECT id FROM updated)`,
    [TEST_USERNAMES, await hashPassword(password)],
  );
}

export async function deleteTestAccounts({ context }: RunningServer, logins: readonly TestLogin[]): Promise<void> {
  const users = await queryRows<{ id: string }>(context.pool, "SELECT id FROM users WHERE username = ANY($1)", [
    logins.map(({ username }) => username),
  ]);
  for (const { id } of users) await deleteAccount(context, id);
}
