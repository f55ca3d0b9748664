import { skipToken, useQuery } from "@tanstack/react-query";

import { type DeviceData, getResourceQueryKey, type Resource } from "@/services/cache/DeviceCache";

/** Observes a resource that the sync maintains. Null until it is loaded. */
export function useResource<R extends Resource>(resource: R): DeviceData[R] | null {
  return useQuery<DeviceData[R]>({ queryKey: getResourceQueryKey(resource), queryFn: skipToken }).data ?? null;
}
