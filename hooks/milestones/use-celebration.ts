import { useMemo } from "react";

import { useClock } from "@/hooks/device/use-clock";
import { useServices } from "@/hooks/services/use-services";
import { useResource } from "@/hooks/sync/use-resource";
import { useStore } from "@/hooks/ui/use-store";
import { reportUnexpectedError } from "@/services/errors/errors";
import { CARD_ID_BY_KIND, describeTodaysCelebration } from "@/services/milestones/celebrations";

type TodaysCelebration = { label: string; cardId: string | undefined; dismissCelebration: () => void };

/** The first of today's celebrations that the user has not dismissed. */
export function useCelebration(): TodaysCelebration | null {
  const { preferences } = useServices();
  const { dismissedDateByMilestoneId } = useStore(preferences);
  const milestones = useResource("milestones");
  const { today } = useClock();
  const celebrations = useMemo(
    () => (milestones ?? []).map((milestone) => ({ ...milestone, label: describeTodaysCelebration(milestone, today) })),
    [milestones, today],
  );
  const celebration = celebrations.find(({ id, label }) => label && dismissedDateByMilestoneId[id] !== today);
  if (!celebration?.label) return null;
  const { id, kind, label } = celebration;
  return {
    label,
    cardId: CARD_ID_BY_KIND[kind],
    dismissCelebration: () =>
      void preferences
        .updateFields({ dismissedDateByMilestoneId: { ...dismissedDateByMilestoneId, [id]: today } })
        .catch(reportUnexpectedError),
  };
}
