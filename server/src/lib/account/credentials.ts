import {
  formatRecoveryKey,
  RECOVERY_KEY_LENGTH,
  type AccountResponse,
  type ChangePasswordRequest,
  type CreateAccountRequest,
  type DeviceFields,
  type RecoverAccountRequest,
  type SessionResponse,
  type SignInRequest,
  type User,
} from "@lovesprig/core";
import { randomUUID } from "node:crypto";

import { deleteAccount } from "./account-deletion";
import { queryRow, queryRows, runTransaction, type Transaction } from "../../db";
import { ApiError, createFixedError, hasErrorCode } from "../../errors";
import type { Context } from "../context";
import { limitFailures, reserveAttempt } from "../security/rate-limits";
import { generateCode, hashPassword, hashSecret, verifyPassword } from "../security/secrets";
import { createSession, revokeUserSessions, type Session } from "../users/sessions";
import { USER_COLUMNS } from "../users/users";

type VerifiedPassword = { userId: string; passwordHash: string };

function generateRecoveryKey(): { recoveryKey: string; recoveryKeyHash: string } {
  const code = generateCode(RECOVERY_KEY_LENGTH);
  return { recoveryKey: formatRecoveryKey(code), recoveryKeyHash: hashSecret(code) };
}

/** Each kind of credential has its own count, so that a forgotten password never blocks the recovery key. */
function limitCredentialFailures<Result>(
  { rateLimiters }: Context,
  credentialKind: "password" | "recoveryKey",
  username: string,
  address: string,
  attempt: () => Promise<Result>,
): Promise<Result> {
  return limitFailures(
    [
      [rateLimiters.credentialFailuresByAddress, `${credentialKind} ${address}`],
      [rateLimiters.credentialFailuresByUsernameAndAddress, `${credentialKind} ${address} ${username}`],
    ],
    ["SIGN_IN_FAILED"],
    attempt,
  );
}

/** Succeeds if any of `passwords` is the password of `username`. */
function checkPassword(
  context: Context,
  username: string,
  passwords: string[],
  address: string,
): Promise<VerifiedPassword> {
  return limitCredentialFailures(context, "password", username, address, async () => {
    const row = await queryRow<VerifiedPassword>(
      context.pool,
      `SELECT id AS "userId", password_hash AS "passwordHash" FROM users WHERE username = $1`,
      [username],
    );
    for (const password of passwords) if ((await verifyPassword(row?.passwordHash, password)) && row) return row;
    throw createFixedError("SIGN_IN_FAILED");
  });
}

/** Argon2 runs outside the transaction, so this fails if the password has changed since `checkPassword`. */
async function lockVerifiedUser(transaction: Transaction, { userId, passwordHash }: VerifiedPassword): Promise<User> {
  const user = await queryRow<User>(
    transaction,
    `SELECT ${USER_COLUMNS} FROM users WHERE id = $1 AND password_hash = $2 FOR NO KEY UPDATE`,
    [userId, passwordHash],
  );
  if (!user) throw createFixedError("SIGN_IN_FAILED");
  return user;
}

/** A 401 would sign the caller out, so routes with a session report a wrong password as 403. */
function rethrowAsWrongPassword(error: unknown): never {
  throw hasErrorCode(error, "SIGN_IN_FAILED")
    ? new ApiError("WRONG_PASSWORD", "password: Does not match the stored password hash")
    : error;
}

function createUsernameTakenError(username: string): ApiError {
  return new ApiError("USERNAME_TAKEN", `username: "${username}" is taken`);
}

/** Returns the password hash of the unused account that an earlier request with these credentials created, if any. */
async function findRepeatedRegistration(
  context: Context,
  { username, password }: SignInRequest,
  address: string,
): Promise<string | null> {
  if (!(await queryRow(context.pool, "SELECT FROM users WHERE username = $1 AND is_unused", [username]))) return null;
  const { passwordHash } = await checkPassword(context, username, [password], address).catch((error: unknown) => {
    throw hasErrorCode(error, "SIGN_IN_FAILED") ? createUsernameTakenError(username) : error;
  });
  return passwordHash;
}

/** Until the account is used, the request can be repeated after a lost response, and gives a new recovery key. */
export async function createAccount(
  context: Context,
  request: CreateAccountRequest & DeviceFields,
  address: string,
): Promise<AccountResponse> {
  const { config, pool, clock, rateLimiters } = context;
  const { username, password, displayName, timeZone } = request;
  if (!config.isRegistrationOpen) throw new ApiError("REGISTRATION_CLOSED", "LOVESPRIG_REGISTRATION_OPEN is false");
  await reserveAttempt(rateLimiters.accountsByAddress, address);
  const passwordHash = (await findRepeatedRegistration(context, request, address)) ?? (await hashPassword(password));
  const { recoveryKey, recoveryKeyHash } = generateRecoveryKey();
  return runTransaction(pool, async (transaction) => {
    const user = await queryRow<User>(
      transaction,
      `INSERT INTO users (id, username, password_hash, recovery_key_hash, display_name, time_zone, created_at, is_unused)
       VALUES ($1, $2, $3, $4, $5, $6, $7, true)
       ON CONFLICT (username) DO UPDATE SET recovery_key_hash = $4, display_name = $5, time_zone = $6
         WHERE users.is_unused AND users.password_hash = $3
       RETURNING ${USER_COLUMNS}`,
      [randomUUID(), username, passwordHash, recoveryKeyHash, displayName, timeZone, clock.getNow()],
    );
    if (!user) throw createUsernameTakenError(username);
    return { token: await createSession(transaction, user.id, clock.getNow(), request), user, recoveryKey };
  });
}

export async function signIn(
  context: Context,
  { username, password, deviceName }: SignInRequest & DeviceFields,
  address: string,
): Promise<SessionResponse> {
  const verified = await checkPassword(context, username, [password], address);
  return runTransaction(context.pool, async (transaction) => {
    const user = await lockVerifiedUser(transaction, verified);
    return { token: await createSession(transaction, user.id, context.clock.getNow(), { deviceName }), user };
  });
}

/** For a caller without a session. A failure counts against the same limits as a failed sign-in. */
export async function deleteAccountByPassword(
  context: Context,
  { username, password }: SignInRequest,
  address: string,
): Promise<void> {
  const { userId } = await checkPassword(context, username, [password], address);
  await deleteAccount(context, userId);
}

export function recoverAccount(
  context: Context,
  { username, recoveryKey, password, deviceName }: RecoverAccountRequest & DeviceFields,
  address: string,
): Promise<SessionResponse> {
  return limitCredentialFailures(context, "recoveryKey", username, address, async () => {
    const passwordHash = await hashPassword(password);
    return runTransaction(context.pool, async (transaction) => {
      const user = await queryRow<User>(
        transaction,
        `UPDATE users SET password_hash = $3 WHERE username = $1 AND recovery_key_hash = $2 RETURNING ${USER_COLUMNS}`,
        [username, hashSecret(recoveryKey), passwordHash],
      );
      if (!user) throw createFixedError("SIGN_IN_FAILED");
      const now = context.clock.getNow();
      await revokeUserSessions(transaction, user.id, { reason: "passwordChanged", now });
      return { token: await createSession(transaction, user.id, now, { deviceName }), user };
    });
  });
}

/** A session that has changed the password can repeat the request, when `password` is already the stored one. */
export async function changePassword(
  context: Context,
  { user, tokenHash }: Session,
  { currentPassword, password }: ChangePasswordRequest,
  address: string,
): Promise<void> {
  const canBeRepeat = await queryRow(
    context.pool,
    "SELECT FROM sessions WHERE token_hash = $1 AND has_changed_password",
    [tokenHash],
  );
  const passwords = canBeRepeat ? [currentPassword, password] : [currentPassword];
  const verified = await checkPassword(context, user.username, passwords, address).catch(rethrowAsWrongPassword);
  const passwordHash = await hashPassword(password);
  await runTransaction(context.pool, async (transaction) => {
    await lockVerifiedUser(transaction, verified).catch(rethrowAsWrongPassword);
    await queryRows(transaction, "UPDATE users SET password_hash = $2 WHERE id = $1", [user.id, passwordHash]);
    await queryRows(transaction, "UPDATE sessions SET has_changed_password = true WHERE token_hash = $1", [tokenHash]);
    await revokeUserSessions(
      transaction,
      user.id,
      { reason: "passwordChanged", now: context.clock.getNow() },
      tokenHash,
    );
  });
}

export async function replaceRecoveryKey(
  context: Context,
  { user }: Session,
  password: string,
  address: string,
): Promise<string> {
  const verified = await checkPassword(context, user.username, [password], address).catch(rethrowAsWrongPassword);
  const { recoveryKey, recoveryKeyHash } = generateRecoveryKey();
  await runTransaction(context.pool, async (transaction) => {
    await lockVerifiedUser(transaction, verified).catch(rethrowAsWrongPassword);
    await queryRows(transaction, "UPDATE users SET recovery_key_hash = $2 WHERE id = $1", [user.id, recoveryKeyHash]);
  });
  return recoveryKey;
}
