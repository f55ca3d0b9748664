import type { Plant, PlantStage, PlantState } from "@lovesprig/core";

import type { IconName } from "@/components/ui/icon";
import type { ColorName } from "@/constants/theme";

export const STAGE_NAMES: Record<PlantStage, string> = {
  seed: "Seed",
  sprout: "Sprout",
  young: "Young",
  blooming: "Blooming",
  tree: "Tree",
};

export const STATE_APPEARANCES: Record<PlantState, { label: string; color: ColorName; icon: IconName }> = {
  healthy: { label: "Healthy", color: "success", icon: "leaf" },
  thirsty: { label: "Thirsty", color: "warning", icon: "water" },
  wilted: { label: "Wilted", color: "danger", icon: "sad" },
};

export function describePlant({ name, stage, state }: Plant): string {
  return `${name ?? "Your plant"}: ${STAGE_NAMES[stage]}, ${STATE_APPEARANCES[state].label}`;
}
