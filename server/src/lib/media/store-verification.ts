import { ConfigError } from "../../config";
import { queryBulkRows, runTransaction } from "../../db";
import type { Context } from "../context";

const SAMPLE_SIZE = 50;
/**
 * Keys are random, so the first order gives a uniform sample from an index. The second scans the table, and finds the
 * images that have arrived since an accepted loss.
 */
const SAMPLE_ORDERS = ["key", "created_at DESC"];

/** A composed render has no file. An unclaimed upload may have none, because its row is committed first. */
async function sampleNoteKeys({ pool }: Context, orderSql: string): Promise<string[]> {
  const text = `SELECT key FROM media WHERE note_id IS NOT NULL AND overlay_key IS NULL ORDER BY ${orderSql} LIMIT $1`;
  const rows = await runTransaction(pool, (transaction) =>
    queryBulkRows<{ key: string }>(transaction, text, [SAMPLE_SIZE]),
  );
  return rows.map(({ key }) => key);
}

/** Throws a `ConfigError` unless the store holds an image that the database names, or the database names none. */
export async function verifyMediaStore(context: Context): Promise<void> {
  const { config, mediaStore, logger } = context;
  const missingKeys = new Set<string>();
  for (const orderSql of SAMPLE_ORDERS) {
    for (const key of await sampleNoteKeys(context, orderSql)) {
      const hasFile = await mediaStore.hasFile(key).catch((error: unknown) => {
        throw new ConfigError(`${mediaStore.description}: Cannot read the media store (${String(error)})`);
      });
      if (hasFile) return;
      missingKeys.add(key);
    }
  }
  if (missingKeys.size === 0) return;
  const message = `${mediaStore.description}: The media store has none of the images that the database names (${missingKeys.size} checked)`;
  if (!config.acceptsMediaLoss) {
    throw new ConfigError(
      `${message}. Mount its volume or correct the variable. If the images are permanently lost, set LOVESPRIG_ACCEPT_MEDIA_LOSS=true.`,
    );
  }
  logger.warn(message);
}
