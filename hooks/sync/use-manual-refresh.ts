import { useMutation } from "@tanstack/react-query";
import type { RefreshControlProps } from "react-native";

import { useServices } from "@/hooks/services/use-services";
import { useColors } from "@/hooks/ui/use-theme";

/** Returns the props of a `RefreshControl` that reloads everything and retries unsent notes. */
export function useManualRefresh(): RefreshControlProps & { onRefresh: () => void } {
  const { sync } = useServices();
  const { primary, surface } = useColors();
  const { isPending, mutate } = useMutation({ mutationFn: () => sync.reloadFeed() });
  return {
    refreshing: isPending,
    onRefresh: () => mutate(),
    tintColor: primary,
    colors: [primary],
    progressBackgroundColor: surface,
  };
}
