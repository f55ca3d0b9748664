import { getThirstyAt, HEALTH_PER_NOTE, type Plant } from "@lovesprig/core";

import type { ClockReading } from "@/hooks/use-clock";
import { formatUpcomingInstant } from "@/services/format-time";

import type { DayPeriod } from "./artwork/landscape";

export function getDayPeriod(hour: number): DayPeriod {
  if (hour < 5 || hour >= 20) return "night";
  if (hour < 8) return "dawn";
  return hour < 17 ? "day" : "dusk";
}

export function getCareAdvice(plant: Plant, clock: ClockReading): string {
  if (plant.state === "wilted") return "One note will bring it back";
  if (plant.state === "thirsty") return `Every note gives it ${HEALTH_PER_NOTE} health`;
  return `Gets thirsty ${formatUpcomingInstant(getThirstyAt(plant), clock)}`;
}
