import { getThirstyAt, HEALTH_PER_NOTE, type Plant } from "@lovesprig/core";
import { t } from "@lovesprig/locales";

import type { ClockReading } from "@/hooks/device/use-clock";
import { formatUpcomingInstant } from "@/services/formatting/format-time";

import type { DayPeriod } from "./artwork/landscape";

export function getDayPeriod(hour: number): DayPeriod {
  if (hour < 5 || hour >= 20) return "night";
  if (hour < 8) return "dawn";
  return hour < 17 ? "day" : "dusk";
}

export function getCareAdvice(plant: Plant, clock: ClockReading): string {
  if (plant.state === "wilted") return t("plant.wiltedAdvice");
  if (plant.state === "thirsty") return t("plant.thirstyAdvice", { healthPerNote: HEALTH_PER_NOTE });
  return formatUpcomingInstant("plant.thirstyTime", getThirstyAt(plant), clock);
}
