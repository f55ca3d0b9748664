import type { Plant, PlantState } from "@lovesprig/core";
import { t } from "@lovesprig/locales";

import type { IconName } from "@/components/ui/icon";
import type { ColorName } from "@/constants/theme";

export const STATE_APPEARANCES: Record<PlantState, { color: ColorName; icon: IconName }> = {
  healthy: { color: "success", icon: "leaf" },
  thirsty: { color: "warning", icon: "water" },
  wilted: { color: "danger", icon: "sad" },
};

export function describePlant({ name, stage, state }: Plant): string {
  return `${name ?? t("plant.yourPlant")}: ${t(`plant.stage.${stage}`)}, ${t(`plant.state.${state}`)}`;
}
