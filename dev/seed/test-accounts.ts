import { queryRow, queryRows } from "../../server/src/db";
import { deleteAccount } from "../../server/src/lib/account-deletion";
import { hashPassword } from "../../server/src/lib/secrets";
import type { RunningServer } from "../../server/src/server";
import { createAccount, type TestAccount } from "../../test/support/api-requests";
import { TEST_LOGIN_PASSWORD, TEST_LOGINS, type TestLogin } from "../test-logins";

export function createTestAccount(server: RunningServer, login: TestLogin): Promise<TestAccount> {
  const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
  return createAccount(server, { ...login, password: TEST_LOGIN_PASSWORD, timeZone });
}

/** Makes `login` work again after a password change, or as a new unpaired account after deletion. */
export async function restoreTestAccount(server: RunningServer, login: TestLogin): Promise<void> {
  const row = await queryRow(
    server.context.pool,
    "UPDATE users SET password_hash = $2 WHERE username = $1 RETURNING 1",
    [login.username, await hashPassword(TEST_LOGIN_PASSWORD)],
  );
  if (!row) await createTestAccount(server, login);
}

export async function deleteTestAccounts({ context }: RunningServer): Promise<void> {
  const users = await queryRows<{ id: string }>(context.pool, "SELECT id FROM users WHERE username = ANY($1)", [
    TEST_LOGINS.map(({ username }) => username),
  ]);
  for (const { id } of users) await deleteAccount(context, id);
}
