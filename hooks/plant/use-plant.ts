import { advancePlant, type Plant } from "@lovesprig/core";

import { useClock } from "@/hooks/device/use-clock";
import { useServices } from "@/hooks/services/use-services";
import { useResource } from "@/hooks/sync/use-resource";
import type { PlantService } from "@/services/plant/PlantService";

/** The plant, with its decay and its streak's expiry continued on this device. */
export function usePlant(): Plant | null {
  const plant = useResource("plant");
  const { now } = useClock();
  return plant && advancePlant(plant, now);
}

export function usePlantCommands(): PlantService {
  return useServices().plant;
}
