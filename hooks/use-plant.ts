import { advancePlant, type Plant } from "@lovesprig/core";

import { useClock } from "./use-clock";
import { useResource } from "./use-resource";

/** The plant, with its decay and its streak's expiry continued on this device. */
export function usePlant(): Plant | null {
  const plant = useResource("plant");
  const { now } = useClock();
  return plant && advancePlant(plant, now);
}
