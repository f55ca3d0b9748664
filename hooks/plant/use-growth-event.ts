import { type Decoration, getPlantStage, listEarnedDecorations } from "@lovesprig/core";
import { useEffect } from "react";

import { useIsScreenVisible } from "@/hooks/device/use-is-screen-visible";
import { useServices } from "@/hooks/services/use-services";
import { useStore } from "@/hooks/ui/use-store";
import { reportUnexpectedError } from "@/services/errors/errors";
import type { Preferences } from "@/services/storage/preferences";

type GrowthKind = "watered" | "newStage" | "newDecoration";
export type GrowthEvent = { kind: GrowthKind; newDecorations: Decoration[] };

/** A new stage or decoration is watered first, then celebrated. */
export const GROWTH_EVENT_DURATION_MS: Record<GrowthKind, number> = {
  watered: 2000,
  newStage: 3600,
  newDecoration: 3600,
};

type ScreenKey = keyof NonNullable<Preferences["seenGrowthPoints"]>;

function createGrowthEvent(seenPoints: number, growthPoints: number): GrowthEvent {
  const newDecorations = listEarnedDecorations(growthPoints).slice(listEarnedDecorations(seenPoints).length);
  if (newDecorations.length > 0) return { kind: "newDecoration", newDecorations };
  return { kind: getPlantStage(seenPoints) === getPlantStage(growthPoints) ? "watered" : "newStage", newDecorations };
}

function markGrowthSeen(preferences: Preferences, screenKey: ScreenKey, growthPoints: number): Preferences {
  const previous = preferences.seenGrowthPoints;
  // Growth points never decrease, so a higher stored value belongs to an earlier couple's plant.
  const isSamePlant = previous && Math.max(previous.home, previous.garden) <= growthPoints;
  return {
    ...preferences,
    seenGrowthPoints: isSamePlant
      ? { ...previous, [screenKey]: growthPoints }
      : { home: growthPoints, garden: growthPoints },
  };
}

/**
 * Returns the growth that this screen has not shown yet, for the duration of its animation. The baseline is
 * persisted, so growth while the screen was hidden or the app was closed plays on the next visit.
 */
export function useGrowthEvent(screenKey: ScreenKey, growthPoints: number): GrowthEvent | null {
  const { preferences } = useServices();
  const isVisible = useIsScreenVisible();
  const seenPoints = useStore(preferences).seenGrowthPoints?.[screenKey] ?? growthPoints;
  const event = isVisible && growthPoints > seenPoints ? createGrowthEvent(seenPoints, growthPoints) : null;
  const kind = event?.kind;

  useEffect(() => {
    if (!isVisible) return;
    const saveBaseline = (): void =>
      void preferences
        .updateValue((value) => markGrowthSeen(value, screenKey, growthPoints))
        .catch(reportUnexpectedError);
    if (!kind) return saveBaseline();
    const timer = setTimeout(saveBaseline, GROWTH_EVENT_DURATION_MS[kind]);
    return () => clearTimeout(timer);
  }, [kind, growthPoints, isVisible, preferences, screenKey]);

  return event;
}
