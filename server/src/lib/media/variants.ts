import type { VariantWidth } from "@lovesprig/core";

import { getVariantName, readImageSource, rethrowStoreError, writeMediaFile } from "./files";
import { encodeVariant } from "./images";
import { queryRow } from "../../db";
import { describeError } from "../../errors";
import type { Context } from "../context";

export const VARIANT_CONTENT_TYPE = "image/webp";

async function storeVariant(context: Context, key: string, name: string, bytes: Buffer): Promise<void> {
  const row = await queryRow(context.pool, "UPDATE media SET write_started_at = $2 WHERE key = $1 RETURNING 1", [
    key,
    context.clock.getNow(),
  ]);
  if (row) await writeMediaFile(context, key, name, bytes);
}

async function loadOrGenerateVariant(context: Context, key: string, width: VariantWidth): Promise<Buffer> {
  const name = getVariantName(key, width);
  const storedBytes = await context.mediaStore.readFile(name).catch(rethrowStoreError);
  if (storedBytes) return storedBytes;
  const source = await readImageSource(context, key);
  const bytes = await encodeVariant(source, width, context.admission.isOverloaded("notes"));
  // A variant is only a cache, so a full or read-only store still serves it.
  await storeVariant(context, key, name, bytes).catch((error: unknown) => {
    context.logger.warn({ error: describeError(error) }, "Variant was not stored");
  });
  return bytes;
}

/** Returns the WebP variant, which is generated on first use. Concurrent callers share one load. */
export function readVariant(context: Context, key: string, width: VariantWidth): Promise<Buffer> {
  const { pendingVariants } = context;
  const name = getVariantName(key, width);
  let pendingVariant = pendingVariants.get(name);
  if (!pendingVariant) {
    pendingVariant = loadOrGenerateVariant(context, key, width).finally(() => pendingVariants.delete(name));
    pendingVariants.set(name, pendingVariant);
  }
  return pendingVariant;
}
