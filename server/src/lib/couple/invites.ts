import {
  createStoredPlant,
  DAY_MS,
  evaluatePlant,
  type Invite,
  INVITE_CODE_LENGTH,
  INVITE_TTL_MS,
  type PairResponse,
  type StoredPlant,
} from "@lovesprig/core";
import { randomUUID } from "node:crypto";

import { queryRow, queryRows, runTransaction, type Transaction } from "../../db";
import type { Context } from "../context";
import { serializeCouple } from "./couples";
import { updateRetainedBytes } from "./quota";
import { PLANT_COLUMN } from "./stored-plants";
import { ApiError, createFixedError } from "../../errors";
import { publishEvents } from "../events/notifications";
import { limitFailures } from "../security/rate-limits";
import { generateCode } from "../security/secrets";
import { assertPaired, getAccount, isPaired, lockUsers, type Member } from "../users/users";

/** How long an expired code is reported as expired, and not as unknown. */
const EXPIRED_INVITE_RETENTION_MS = 30 * DAY_MS;

type InviteRow = { creatorId: string; isExpired: boolean };

function createAlreadyPairedError(): ApiError {
  return new ApiError("ALREADY_PAIRED", "Expected a caller without a couple, but coupleId is set");
}

function getRetentionStart(now: Date): Date {
  return new Date(now.getTime() - EXPIRED_INVITE_RETENTION_MS);
}

/** Returns the user's unexpired invite, or creates one. */
export function ensureInvite(
  { pool, clock }: Context,
  userId: string,
): Promise<{ invite: Invite; isCreated: boolean }> {
  return runTransaction(pool, async (transaction) => {
    await lockUsers(transaction, [userId]);
    if (isPaired(await getAccount(transaction, userId))) throw createAlreadyPairedError();
    const now = clock.getNow();
    let invite = await queryRow<Invite>(
      transaction,
      `SELECT code, expires_at AS "expiresAt" FROM invites WHERE creator_id = $1 AND expires_at > $2`,
      [userId, now],
    );
    const isCreated = !invite;
    while (!invite) {
      invite = await queryRow<Invite>(
        transaction,
        `INSERT INTO invites (code, creator_id, expires_at) VALUES ($1, $2, $3)
         ON CONFLICT (code) DO NOTHING RETURNING code, expires_at AS "expiresAt"`,
        [generateCode(INVITE_CODE_LENGTH), userId, new Date(now.getTime() + INVITE_TTL_MS)],
      );
    }
    return { invite, isCreated };
  });
}

/** Locks the invitee and the creator of `code`. Returns the invite if it still exists under those locks. */
async function lockInvite(
  transaction: Transaction,
  userId: string,
  code: string,
  now: Date,
): Promise<InviteRow | null> {
  const findInvite = (): Promise<InviteRow | null> =>
    queryRow(
      transaction,
      `SELECT creator_id AS "creatorId", expires_at <= $2 AS "isExpired" FROM invites
       WHERE code = $1 AND expires_at > $3`,
      [code, now, getRetentionStart(now)],
    );
  const candidate = await findInvite();
  await lockUsers(transaction, candidate ? [userId, candidate.creatorId] : [userId]);
  const invite = await findInvite();
  return invite?.creatorId === candidate?.creatorId ? invite : null;
}

/** Succeeds only for the invitee who redeemed `code`, so that a request whose response was lost can be repeated. */
async function getPairResponse(
  transaction: Transaction,
  member: Member,
  code: string,
  now: Date,
): Promise<PairResponse> {
  const row = await queryRow<{ plant: StoredPlant }>(
    transaction,
    `SELECT ${PLANT_COLUMN} FROM couples WHERE id = $1 AND invitee_id = $2 AND invite_code = $3`,
    [member.couple.id, member.user.id, code],
  );
  if (!row) throw createAlreadyPairedError();
  return { couple: serializeCouple(member, now), plant: evaluatePlant(row.plant, now) };
}

async function pairUser(transaction: Transaction, userId: string, code: string, now: Date): Promise<PairResponse> {
  const invite = await lockInvite(transaction, userId, code, now);
  const account = await getAccount(transaction, userId);
  if (isPaired(account)) return getPairResponse(transaction, account, code, now);
  if (!invite) throw createFixedError("CODE_NOT_FOUND");
  if (invite.creatorId === userId) throw createFixedError("SELF_PAIRING");
  if (invite.isExpired) throw createFixedError("CODE_EXPIRED");

  // Pairing deletes both members' invites, so the creator of an existing invite is always unpaired.
  await queryRows(
    transaction,
    `WITH couple AS (
       INSERT INTO couples (id, inviter_id, invitee_id, invite_code, plant, created_at)
       VALUES ($1, $2, $3, $4, $5::jsonb - 'streakHistory', $6)
     ), voided AS (
       DELETE FROM invites WHERE creator_id IN ($2, $3)
     )
     UPDATE users SET couple_id = $1 WHERE id IN ($2, $3)`,
    [randomUUID(), invite.creatorId, userId, code, createStoredPlant(now), now],
  );
  const member = await getAccount(transaction, userId);
  assertPaired(member);
  await updateRetainedBytes(transaction, member.couple.id);
  await publishEvents(transaction, member.couple, [{ type: "couple.created" }]);
  return getPairResponse(transaction, member, code, now);
}

export function redeemInvite(
  { pool, clock, rateLimiters }: Context,
  userId: string,
  code: string,
  address: string,
): Promise<PairResponse> {
  return limitFailures(
    [
      [rateLimiters.pairingFailuresByUser, userId],
      [rateLimiters.pairingFailuresByAddress, address],
    ],
    ["CODE_NOT_FOUND", "CODE_EXPIRED"],
    () => runTransaction(pool, (transaction) => pairUser(transaction, userId, code, clock.getNow())),
  );
}

export async function deleteExpiredInvites({ pool, clock }: Context): Promise<void> {
  // This statement does not hold the creators' locks, so it must not wait for a row.
  await queryRows(
    pool,
    "DELETE FROM invites WHERE code IN (SELECT code FROM invites WHERE expires_at <= $1 FOR UPDATE SKIP LOCKED)",
    [getRetentionStart(clock.getNow())],
  );
}
