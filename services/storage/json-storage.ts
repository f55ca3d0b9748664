import type * as z from "zod";

import { reportUnexpectedError, UnreadableRecordError } from "@/services/errors/errors";
import type { FileStorage, KeyValueStorage } from "@/services/platform";

/** The error omits its cause, which can quote a note's text or a token. */
export function parseRecord<T>(schema: z.ZodType<T>, json: string, recordName: string): T {
  try {
    return schema.parse(JSON.parse(json));
  } catch {
    throw new UnreadableRecordError(`Record ${recordName} does not match its schema`);
  }
}

/** Resolves to null for an item that is missing or unreadable. Rejects when `storage` fails. */
export async function readJsonItem<T>(storage: KeyValueStorage, key: string, schema: z.ZodType<T>): Promise<T | null> {
  const json = await storage.getItem(key);
  try {
    return json === null ? null : parseRecord(schema, json, key);
  } catch (error) {
    reportUnexpectedError(error);
    return null;
  }
}

/** Resolves to null for a missing file. Rejects with `UnreadableRecordError` for an unreadable one. */
export async function readJsonFile<T>(files: FileStorage, path: string, schema: z.ZodType<T>): Promise<T | null> {
  const json = await files.readText(path);
  return json === null ? null : parseRecord(schema, json, path);
}

/** A null `value` removes the item. */
export function writeJsonItem(storage: KeyValueStorage, key: string, value: unknown): Promise<void> {
  return value === null ? storage.removeItem(key) : storage.setItem(key, JSON.stringify(value));
}
