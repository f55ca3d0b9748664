import { selectWidgetMilestone, type Milestone } from "@lovesprig/core";

import { useCouple } from "@/hooks/couple/use-couple";
import { useServices } from "@/hooks/services/use-services";
import { useResource } from "@/hooks/sync/use-resource";
import { useStore } from "@/hooks/ui/use-store";
import type { MilestoneService } from "@/services/milestones/MilestoneService";

/** `isChosen` is false while the widget shows `milestone` by default. */
export function useWidgetMilestone(): { milestone: Milestone | null; isChosen: boolean } {
  const pendingId = useStore(useServices().preferences).widgetMilestoneId;
  const milestone = selectWidgetMilestone(useResource("milestones") ?? [], pendingId, useCouple().user.id);
  return { milestone, isChosen: milestone !== null && (milestone.isChosenForWidget || milestone.id === pendingId) };
}

/** A server of API level 1 stores every milestone as an anniversary. */
export function useHasMilestoneKinds(): boolean {
  return useCouple().apiLevel >= 2;
}

export function useMilestoneCommands(): MilestoneService {
  return useServices().milestones;
}
