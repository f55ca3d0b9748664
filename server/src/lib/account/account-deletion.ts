import { queryBulkRows, queryRows, runTransaction, type Transaction } from "../../db";
import type { Context } from "../context";
import { dissolveCouple } from "../couple/couples";
import { attemptFileRemoval, queueFileRemoval } from "../media/removals";
import { revokeUserSessions } from "../users/sessions";
import { getAccount, lockUsers } from "../users/users";

const IS_USER_COUPLE =
  "id IN (SELECT id FROM couples WHERE inviter_id = $1 UNION SELECT id FROM couples WHERE invitee_id = $1)";
const SELECT_USER_COUPLES = `SELECT id FROM couples WHERE ${IS_USER_COUPLE} ORDER BY id`;

/**
 * Locks the user's present and past couples, then the user and the partner.
 * Returns false if the user paired in between, because that couple cannot be locked without violating the lock order.
 */
async function lockAccountData(transaction: Transaction, userId: string): Promise<boolean> {
  const lockedCouples = await queryRows(transaction, `${SELECT_USER_COUPLES} FOR NO KEY UPDATE`, [userId]);
  const { couple } = await getAccount(transaction, userId);
  await lockUsers(transaction, couple?.memberIds ?? [userId]);
  return (await queryRows(transaction, SELECT_USER_COUPLES, [userId])).length === lockedCouples.length;
}

/** Deletes the user with their sessions, invites, notes, comments, milestones and media, in past couples too. */
export async function deleteAccount(context: Context, userId: string): Promise<void> {
  let mediaKeys: string[] | null = null;
  while (!mediaKeys) {
    mediaKeys = await runTransaction(context.pool, async (transaction) => {
      if (!(await lockAccountData(transaction, userId))) return null;
      const { couple } = await getAccount(transaction, userId);
      // Revoked first, so that only the partner receives `couple.dissolved`.
      const now = context.clock.getNow();
      await revokeUserSessions(transaction, userId, { reason: "accountDeleted", now });
      if (couple) await dissolveCouple(transaction, couple, now);
      const keys = await queueFileRemoval(transaction, "uploader_id = $1", [userId]);
      await queryBulkRows(
        transaction,
        `UPDATE couples SET plant = plant #- ARRAY['activityByMemberId', $1::uuid::text]
         WHERE ${IS_USER_COUPLE}`,
        [userId],
      );
      await queryBulkRows(
        transaction,
        `UPDATE notes SET comment = NULL, commented_at = NULL
         WHERE couple_id = ANY(ARRAY(${SELECT_USER_COUPLES})) AND sender_id <> $1 AND comment IS NOT NULL`,
        [userId],
      );
      await queryBulkRows(transaction, "DELETE FROM users WHERE id = $1", [userId]);
      return keys;
    });
  }
  await attemptFileRemoval(context, mediaKeys);
}
