import { useServices } from "@/hooks/services/use-services";
import { useStore } from "@/hooks/ui/use-store";
import type { MilestoneService } from "@/services/milestones/MilestoneService";

/** The milestone that the user chose for the widget. */
export function useWidgetMilestoneId(): string | null {
  return useStore(useServices().preferences).widgetMilestoneId;
}

export function useMilestoneCommands(): MilestoneService {
  return useServices().milestones;
}
