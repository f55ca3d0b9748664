import { randomUUID } from "node:crypto";

import { writeMediaFile } from "./files";
import { queryRow } from "../../db";
import { createNotPairedError } from "../../errors";
import type { Context } from "../context";
import { sanitizeImage } from "./images";
import { queueFileRemoval } from "./removals";
import { assertCoupleActive, runCoupleTransaction } from "../couple/couples";
import { createQuotaError, USED_BYTES_SQL } from "../couple/quota";
import type { Member } from "../users/users";

/** The UPDATE takes the couple's row lock, so parallel uploads cannot exceed the quota. */
const INSERT_MEDIA_WITHIN_QUOTA = `
  WITH couple AS (
    UPDATE couples SET media_bytes = media_bytes + $5::integer
    WHERE id = $2 AND dissolved_at IS NULL AND ${USED_BYTES_SQL} + $5::integer <= $7 RETURNING id
  )
  INSERT INTO media (key, couple_id, uploader_id, content_type, byte_size, created_at, write_started_at)
  SELECT $1, id, $3, $4, $5, $6, $6 FROM couple RETURNING 1`;

/** Returns the media key. The row is committed before the file is written, so a crash leaves no unreferenced file. */
export async function uploadMedia(
  context: Context,
  member: Member,
  body: Buffer,
  declaredType: string | null,
): Promise<string> {
  const { bytes, contentType } = await sanitizeImage(body, declaredType);
  const key = randomUUID();
  const row = await queryRow(context.pool, INSERT_MEDIA_WITHIN_QUOTA, [
    key,
    member.couple.id,
    member.user.id,
    contentType,
    bytes.length,
    context.clock.getNow(),
    context.config.coupleQuotaBytes,
  ]);
  if (!row) {
    await assertCoupleActive(context, member);
    throw createQuotaError(bytes.length, context.config.coupleQuotaBytes);
  }

  try {
    if (await writeMediaFile(context, key, key, bytes)) return key;
  } catch (error) {
    // Releases the quota, so that retries during an outage do not fill it. If this fails too, the upload expires.
    await runCoupleTransaction(context, member, (transaction) =>
      queueFileRemoval(transaction, "key = $1", [key]),
    ).catch(() => {});
    throw error;
  }
  throw createNotPairedError();
}
