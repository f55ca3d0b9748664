import type { KeyValueStorage } from "@/services/platform";

export async function readJsonItem<T>(storage: KeyValueStorage, key: string): Promise<T | null> {
  return JSON.parse((await storage.getItem(key)) ?? "null") as T | null;
}

/** A null `value` removes the item. */
export function writeJsonItem(storage: KeyValueStorage, key: string, value: unknown): Promise<void> {
  return value === null ? storage.removeItem(key) : storage.setItem(key, JSON.stringify(value));
}
