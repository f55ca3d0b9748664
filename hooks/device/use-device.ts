import { useServices } from "@/hooks/services/use-services";
import type { Platform } from "@/services/platform";

/** The device adapters that the interface uses directly. */
export function useDevice(): Pick<Platform, "DatePicker" | "links" | "sharing" | "temporaryFiles"> {
  return useServices().platform;
}
