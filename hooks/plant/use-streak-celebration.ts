import { findUncelebratedStreakGoal, type Plant, type StreakGoal } from "@lovesprig/core";
import { useEffect } from "react";

import { useIsScreenVisible } from "@/hooks/device/use-is-screen-visible";
import { useServices } from "@/hooks/services/use-services";
import { useStore } from "@/hooks/ui/use-store";
import { reportUnexpectedError } from "@/services/errors/errors";

export const STREAK_CELEBRATION_DURATION_MS = 4000;

/** Returns the goal that this device has not celebrated yet, for the duration of its celebration. `isPaused` defers it. */
export function useStreakCelebration(plant: Plant, isPaused: boolean): StreakGoal | null {
  const { preferences } = useServices();
  const { celebratedStreak } = useStore(preferences);
  const goal = useIsScreenVisible() && !isPaused ? findUncelebratedStreakGoal(plant, celebratedStreak) : null;
  const { streakDays: dayCount, streakExpiresAt: expiresAt } = plant;

  useEffect(() => {
    if (!goal || !expiresAt) return;
    const saveCelebration = (): void =>
      void preferences
        .updateValue((value) => ({ ...value, celebratedStreak: { dayCount, expiresAt } }))
        .catch(reportUnexpectedError);
    const timer = setTimeout(saveCelebration, STREAK_CELEBRATION_DURATION_MS);
    return () => clearTimeout(timer);
  }, [dayCount, expiresAt, goal, preferences]);

  return goal;
}
