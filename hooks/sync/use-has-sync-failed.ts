import { useServices } from "@/hooks/services/use-services";
import { useStore } from "@/hooks/ui/use-store";

export function useHasSyncFailed(): boolean {
  return useStore(useServices().sync.hasFailed);
}
