import { useServices } from "@/hooks/services/use-services";

export function useAppVersion(): string {
  return useServices().platform.appVersion;
}
