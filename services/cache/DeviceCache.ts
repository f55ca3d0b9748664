import {
  canvasStatusSchema,
  getUtf8ByteLength,
  milestoneSchema,
  plantSchema,
  profileSchema,
  scheduleSchema,
  type CanvasStatus,
  type Profile,
} from "@lovesprig/core";
import type { QueryClient, QueryKey } from "@tanstack/react-query";
import * as z from "zod";

import type { KeyValueStorage } from "@/services/platform";
import { readJsonItem, writeJsonItem } from "@/services/storage/json-storage";
import { STORAGE_KEYS } from "@/services/storage/storage-keys";

import { noteFeedSchema, truncateFeed } from "./note-feed";

/** On Android the cache shares a 6 MB database with the outbox. */
export const MAX_PERSISTED_CACHE_BYTES = 1_000_000;

const ROOT_QUERY_KEY = "device";

/** A null field is not loaded yet. */
const deviceDataSchema = z.object({
  profile: profileSchema.nullable(),
  feed: noteFeedSchema.nullable().catch(null),
  plant: plantSchema.nullable().catch(null),
  milestones: z.array(milestoneSchema).nullable().catch(null),
  schedule: scheduleSchema.nullable().catch(null),
  /** A stored presence is out of date. */
  canvas: canvasStatusSchema
    .transform((status): CanvasStatus => ({ ...status, isPartnerPresent: false }))
    .nullable()
    .catch(null),
});
export type DeviceData = z.infer<typeof deviceDataSchema>;
export type Resource = keyof DeviceData;

const EMPTY_DEVICE_DATA: DeviceData = {
  profile: null,
  feed: null,
  plant: null,
  milestones: null,
  schedule: null,
  canvas: null,
};
export const RESOURCES = Object.keys(EMPTY_DEVICE_DATA) as readonly Resource[];

export function getResourceQueryKey(resource: Resource): QueryKey {
  return [ROOT_QUERY_KEY, resource];
}

/** The synced resources in the query cache, persisted in one write so that the cursor always matches its notes. */
export class DeviceCache {
  private persistedData = EMPTY_DEVICE_DATA;

  constructor(
    private readonly queryClient: QueryClient,
    private readonly storage: KeyValueStorage,
  ) {
    queryClient.setQueryDefaults([ROOT_QUERY_KEY], { gcTime: Infinity, staleTime: Infinity });
    // Structural sharing compares by index, so one new note would copy every other.
    queryClient.setQueryDefaults(getResourceQueryKey("feed"), { structuralSharing: false });
  }

  getData(): DeviceData {
    const entries = RESOURCES.map((resource) => [
      resource,
      this.queryClient.getQueryData(getResourceQueryKey(resource)) ?? null,
    ]);
    return Object.fromEntries(entries) as DeviceData;
  }

  /** Discards data that is unreadable or does not belong to `userId`; the next sync replaces it. */
  async restoreData(userId: string | null): Promise<void> {
    const data = await readJsonItem(this.storage, STORAGE_KEYS.cache, deviceDataSchema).catch(() => null);
    if (data?.profile?.user.id !== userId) return this.storage.removeItem(STORAGE_KEYS.cache);
    this.publishData(data);
    this.persistedData = this.getData();
  }

  /** Makes `changes` visible. The next `updateData` persists them. */
  publishData(changes: Partial<DeviceData>): void {
    for (const resource of RESOURCES) this.queryClient.setQueryData(getResourceQueryKey(resource), changes[resource]);
  }

  async updateData(changes: Partial<DeviceData> = {}): Promise<void> {
    this.publishData(changes);
    const data = this.getData();
    if (RESOURCES.every((resource) => data[resource] === this.persistedData[resource])) return;
    await writeJsonItem(this.storage, STORAGE_KEYS.cache, data.profile && truncateData(data));
    this.persistedData = data;
  }

  /** Keeps only `profile`, and removes every on-demand query and mutation result too. */
  resetData(profile: Profile | null): Promise<void> {
    this.queryClient.removeQueries({ predicate: ({ queryKey }) => queryKey[0] !== ROOT_QUERY_KEY });
    this.queryClient.getMutationCache().clear();
    return this.updateData({ ...EMPTY_DEVICE_DATA, profile });
  }
}

function truncateData(data: DeviceData): DeviceData {
  if (!data.feed) return data;
  const fixedBytes = getUtf8ByteLength(JSON.stringify({ ...data, feed: { ...data.feed, notes: [] } }));
  return { ...data, feed: truncateFeed(data.feed, MAX_PERSISTED_CACHE_BYTES - fixedBytes) };
}
