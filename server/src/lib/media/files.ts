import { VARIANT_WIDTHS, type VariantWidth } from "@lovesprig/core";

import { encodeOriginal, type ImageSource } from "./images";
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

/** Throws `NOT_FOUND` for deleted media. Returns null if the media exists and the store has lost a file of it. */
async function findImageSource(context: Context, key: string): Promise<ImageSource | null> {
  const bytes = await context.mediaStore.readFile(key).catch(rethrowStoreError);
  if (bytes) return { base: bytes };
  const row = await queryRow<{ photoKey: string | null; overlayKey: string | null }>(
    context.pool,
    `SELECT photo_key AS "photoKey", overlay_key AS "overlayKey" FROM media WHERE key = $1`,
    [key],
  );
  if (!row) throw createNotFoundError("image", "key");
  if (!row.photoKey || !row.overlayKey) return null;
  const [photo, overlay] = await Promise.all([
    findImageSource(context, row.photoKey),
    findImageSource(context, row.overlayKey),
  ]);
  return photo && overlay && { base: photo.base, overlay: overlay.base };
}

/** Like `findImageSource`, but a lost file is a store failure. */
export async function readImageSource(context: Context, key: string): Promise<ImageSource> {
  return (
    (await findImageSource(context, key)) ?? rethrowStoreError(new Error(`The store has no file for media key ${key}`))
  );
}

/** Returns the uploaded bytes, or the PNG of a composed render. Returns null if the store has lost a file. */
export async function findOriginal(context: Context, key: string): Promise<Buffer | null> {
  const source = await findImageSource(context, key);
  return source && encodeOriginal(source);
}

export async function readOriginal(context: Context, key: string): Promise<Buffer> {
  return encodeOriginal(await readImageSource(context, key));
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
