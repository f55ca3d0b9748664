import { VARIANT_WIDTHS, type VariantWidth } from "@lovesprig/core";

import { queryRow } from "../../db";
import { ApiError, createNotFoundError } from "../../errors";
import type { Context } from "../context";

export function getVariantName(key: string, width: VariantWidth): string {
  return `${key}.${width}.webp`;
}

/** The original is stored under its key. */
export function getFileNames(key: string): string[] {
  return [key, ...VARIANT_WIDTHS.map((width) => getVariantName(key, width))];
}

export function rethrowStoreError(cause: unknown): never {
  throw new ApiError("UNAVAILABLE", "The media store is unavailable", { cause });
}

async function hasMediaRow({ pool }: Context, key: string): Promise<boolean> {
  return (await queryRow(pool, "SELECT FROM media WHERE key = $1", [key])) !== null;
}

/** Throws `NOT_FOUND` for deleted media. Returns null if the media exists and the store has lost its file. */
export async function findOriginal(context: Context, key: string): Promise<Buffer | null> {
  const bytes = await context.mediaStore.readFile(key).catch(rethrowStoreError);
  if (!bytes && !(await hasMediaRow(context, key))) throw createNotFoundError("image", "key");
  return bytes;
}

/** Like `findOriginal`, but a lost file is a store failure. */
export async function readOriginal(context: Context, key: string): Promise<Buffer> {
  return (
    (await findOriginal(context, key)) ?? rethrowStoreError(new Error(`The store has no file for media key ${key}`))
  );
}

/**
 * Writes one file of `key`, after the caller has committed `media.write_started_at`.
 * If the media was deleted during the write, removes the file again and returns false.
 */
export async function writeMediaFile(context: Context, key: string, name: string, bytes: Buffer): Promise<boolean> {
  await context.mediaStore.writeFile(name, bytes).catch(rethrowStoreError);
  if (await hasMediaRow(context, key)) return true;
  await context.mediaStore.removeFiles([name]).catch(rethrowStoreError);
  return false;
}
