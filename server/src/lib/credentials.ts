import {
  type AccountResponse,
  type ChangePasswordRequest,
  type CreateAccountRequest,
  formatRecoveryKey,
  type RecoverAccountRequest,
  RECOVERY_KEY_LENGTH,
  type SessionResponse,
  type SignInRequest,
  type User,
} from "@lovesprig/core";
import { randomUUID } from "node:crypto";

import { queryRow, queryRows, runTransaction, type Transaction } from "../db";
import type { Context } from "./context";
import { ApiError, createFixedError, hasErrorCode } from "./errors";
import { limitFailures, reserveAttempt } from "./rate-limits";
import { generateCode, hashPassword, hashSecret, verifyPassword } from "./secrets";
import { createSession, revokeUserSessions, type Session } from "./sessions";
import { USER_COLUMNS } from "./users";

type VerifiedPassword = { userId: string; passwordHash: string };

function generateRecoveryKey(): { recoveryKey: string; recoveryKeyHash: string } {
  const code = generateCode(RECOVERY_KEY_LENGTH);
  return { recoveryKey: formatRecoveryKey(code), recoveryKeyHash: hashSecret(code) };
}

function limitCredentialFailures<Result>(
  { rateLimiters }: Context,
  username: string,
  address: string,
  attempt: () => Promise<Result>,
): Promise<Result> {
  return limitFailures(
    [
      [rateLimiters.credentialFailuresByAddress, address],
      [rateLimiters.credentialFailuresByUsernameAndAddress, `${address} ${username}`],
    ],
    ["SIGN_IN_FAILED"],
    attempt,
  );
}

function checkPassword(
  context: Context,
  username: string,
  password: string,
  address: string,
): Promise<VerifiedPassword> {
  return limitCredentialFailures(context, username, address, async () => {
    const row = await queryRow<VerifiedPassword>(
      context.pool,
      `SELECT id AS "userId", password_hash AS "passwordHash" FROM users WHERE username = $1`,
      [username],
    );
    const isMatch = await verifyPassword(row?.passwordHash, password);
    if (!row || !isMatch) throw createFixedError("SIGN_IN_FAILED");
    return row;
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
  throw hasErrorCode(error, "SIGN_IN_FAILED") ? new ApiError("WRONG_PASSWORD", "That password is not right") : error;
}

export async function createAccount(
  { config, pool, clock, rateLimiters }: Context,
  { username, password, displayName, timeZone }: CreateAccountRequest,
  address: string,
): Promise<AccountResponse> {
  if (!config.isRegistrationOpen) throw new ApiError("REGISTRATION_CLOSED", "This server is not taking new accounts");
  await reserveAttempt(rateLimiters.accountsByAddress, address);
  const passwordHash = await hashPassword(password);
  const { recoveryKey, recoveryKeyHash } = generateRecoveryKey();
  return runTransaction(pool, async (transaction) => {
    const user = await queryRow<User>(
      transaction,
      `INSERT INTO users (id, username, password_hash, recovery_key_hash, display_name, time_zone, created_at)
       VALUES ($1, $2, $3, $4, $5, $6, $7) ON CONFLICT (username) DO NOTHING RETURNING ${USER_COLUMNS}`,
      [randomUUID(), username, passwordHash, recoveryKeyHash, displayName, timeZone, clock.getNow()],
    );
    if (!user) throw new ApiError("USERNAME_TAKEN", "That username is taken");
    return { token: await createSession(transaction, user.id, clock.getNow()), user, recoveryKey };
  });
}

export async function signIn(
  context: Context,
  { username, password }: SignInRequest,
  address: string,
): Promise<SessionResponse> {
  const verified = await checkPassword(context, username, password, address);
  return runTransaction(context.pool, async (transaction) => {
    const user = await lockVerifiedUser(transaction, verified);
    return { token: await createSession(transaction, user.id, context.clock.getNow()), user };
  });
}

export function recoverAccount(
  context: Context,
  { username, recoveryKey, password }: RecoverAccountRequest,
  address: string,
): Promise<SessionResponse> {
  return limitCredentialFailures(context, username, address, async () => {
    const passwordHash = await hashPassword(password);
    return runTransaction(context.pool, async (transaction) => {
      const user = await queryRow<User>(
        transaction,
        `UPDATE users SET password_hash = $3 WHERE username = $1 AND recovery_key_hash = $2 RETURNING ${USER_COLUMNS}`,
        [username, hashSecret(recoveryKey), passwordHash],
      );
      if (!user) throw createFixedError("SIGN_IN_FAILED");
      await revokeUserSessions(transaction, user.id);
      return { token: await createSession(transaction, user.id, context.clock.getNow()), user };
    });
  });
}

export async function changePassword(
  context: Context,
  { user, tokenHash }: Session,
  { currentPassword, password }: ChangePasswordRequest,
  address: string,
): Promise<void> {
  const verified = await checkPassword(context, user.username, currentPassword, address).catch(rethrowAsWrongPassword);
  const passwordHash = await hashPassword(password);
  await runTransaction(context.pool, async (transaction) => {
    await lockVerifiedUser(transaction, verified).catch(rethrowAsWrongPassword);
    await queryRows(transaction, "UPDATE users SET password_hash = $2 WHERE id = $1", [user.id, passwordHash]);
    await revokeUserSessions(transaction, user.id, tokenHash);
  });
}

export async function replaceRecoveryKey(
  context: Context,
  { user }: Session,
  password: string,
  address: string,
): Promise<string> {
  const verified = await checkPassword(context, user.username, password, address).catch(rethrowAsWrongPassword);
  const { recoveryKey, recoveryKeyHash } = generateRecoveryKey();
  await runTransaction(context.pool, async (transaction) => {
    await lockVerifiedUser(transaction, verified).catch(rethrowAsWrongPassword);
    await queryRows(transaction, "UPDATE users SET recovery_key_hash = $2 WHERE id = $1", [user.id, recoveryKeyHash]);
  });
  return recoveryKey;
}
