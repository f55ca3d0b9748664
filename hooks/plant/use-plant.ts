import { advancePlant, FREE_POT_DESIGN, type Plant } from "@lovesprig/core";

import { useCouple } from "@/hooks/couple/use-couple";
import { useClock } from "@/hooks/device/use-clock";
import { useServices } from "@/hooks/services/use-services";
import { useResource } from "@/hooks/sync/use-resource";
import type { PlantService } from "@/services/plant/PlantService";

/** The plant, with its decay and its streak's expiry continued on this device, in the pot that the couple can use. */
export function usePlant(): Plant | null {
  const plant = useResource("plant");
  const { now } = useClock();
  const { hasPremium } = useCouple();
  return plant && { ...advancePlant(plant, now), potDesign: hasPremium ? plant.potDesign : FREE_POT_DESIGN };
}

export function usePlantCommands(): PlantService {
  return useServices().plant;
}
