import { getThirstyAt, HEALTH_PER_NOTE, MINUTE_MS, type Plant } from "@lovesprig/core";
import { t } from "@lovesprig/locales";

import type { ClockReading } from "@/hooks/device/use-clock";
import { formatUpcomingInstant } from "@/services/formatting/format-time";

import type { DayPeriod } from "./artwork/scenery";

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

/** Returns null for a live streak without an expiry, which a server of API level 1 sends. */
export function getStreakAdvice(
  { streakDays, streakExpiresAt, bestStreakDays }: Plant,
  clock: ClockReading,
): string | null {
  if (streakDays === 0) return bestStreakDays > 1 ? t("plant.streakEnded") : t("plant.streakInvitation");
  if (streakExpiresAt === null) return null;
  // The expiry is usually a midnight, which would be formatted as the following day.
  return formatUpcomingInstant("plant.streakSafety", new Date(Date.parse(streakExpiresAt) - MINUTE_MS), clock);
}
