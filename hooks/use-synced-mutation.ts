import { useMutation, type UseMutationResult } from "@tanstack/react-query";

import type { ApiClient } from "@/services/api/ApiClient";
import type { Resource } from "@/services/sync/DeviceCache";

import { useServices } from "./use-services";

/** A mutation that stays pending until `resources` are refreshed, so that lists already show the change when it succeeds. */
export function useSyncedMutation<Variables = void>(
  resources: readonly Resource[],
  sendRequest: (api: ApiClient, variables: Variables) => Promise<unknown>,
): UseMutationResult<void, Error, Variables> {
  const { api, sync } = useServices();
  return useMutation({
    mutationFn: async (variables: Variables) => {
      await sendRequest(api, variables);
      await sync.syncDevice(resources);
    },
  });
}
