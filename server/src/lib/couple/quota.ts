// An active couple's row holds its three byte counters, so the row lock or row version makes a quota check exact.
import { queryBulkRows, type Transaction } from "../../db";
import { ApiError } from "../../errors";

/** An expression over the columns of `couples`. */
export const USED_BYTES_SQL = "(media_bytes + note_bytes + retained_bytes)";

const UPDATE_RETAINED_BYTES = `
  UPDATE couples SET retained_bytes = (
    SELECT coalesce(sum(byte_size), 0) FROM (
      SELECT couple_id, byte_size FROM notes WHERE sender_id IN (inviter_id, invitee_id)
      UNION ALL SELECT couple_id, byte_size FROM media WHERE uploader_id IN (inviter_id, invitee_id)
    ) stored WHERE couple_id <> $1
  ) WHERE id = $1`;

export function createQuotaError(byteSize: number, quotaBytes: number): ApiError {
  return new ApiError(
    "QUOTA_EXCEEDED",
    `Storing ${byteSize} bytes would exceed the couple's quota of ${quotaBytes} bytes`,
  );
}

/**
 * Counts what the members themselves stored in earlier couples, which stays until its purge. A former partner's data
 * does not count, so nobody can fill another couple's quota. `transaction` must hold the couple's row lock.
 */
export async function updateRetainedBytes(transaction: Transaction, coupleId: string): Promise<void> {
  await queryBulkRows(transaction, UPDATE_RETAINED_BYTES, [coupleId]);
}
