import { skipToken, useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useEffect } from "react";

import { getResourceQueryKey } from "@/services/cache/DeviceCache";

/**
 * A query that is fetched on mount and after every profile sync. That covers foregrounding, reconnection, recovery
 * from an outage and every change to the couple.
 */
export function useAccountQuery<Data>(queryName: string, fetchData: () => Promise<Data>): UseQueryResult<Data> {
  const profileSyncedAt = useQuery({ queryKey: getResourceQueryKey("profile"), queryFn: skipToken }).dataUpdatedAt;
  const query = useQuery({ queryKey: ["account", queryName], queryFn: fetchData, gcTime: 0 });
  const { refetch } = query;
  useEffect(() => void refetch(), [refetch, profileSyncedAt]);
  return query;
}
