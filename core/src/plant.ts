import * as z from "zod";

import { getCalendarDate } from "./calendar";
import { HOUR_MS, MAX_PLANT_NAME_LENGTH } from "./limits";
import { instantSchema, type Instant } from "./scalars";
import { addStreakNote, EMPTY_STREAK_HISTORY, getLiveStreak, type StreakHistory } from "./streak";
import { createNameSchema } from "./text";

export const MAX_HEALTH = 100;
export const MIN_HEALTHY_HEALTH = 40;
export const HEALTH_PER_NOTE = 15;
export const GROWTH_POINTS_PER_NOTE = 10;
export const FIRST_NOTE_BONUS_POINTS = 10;

export const PLANT_STAGES = ["seed", "sprout", "young", "blooming", "tree"] as const;
export type PlantStage = (typeof PLANT_STAGES)[number];

export const PLANT_STATES = ["healthy", "thirsty", "wilted"] as const;
export type PlantState = (typeof PLANT_STATES)[number];

export const STAGE_THRESHOLDS: Record<PlantStage, number> = {
  seed: 0,
  sprout: 50,
  young: 200,
  blooming: 500,
  tree: 1000,
};

export const POT_DESIGNS = [
  "classic",
  "porcelain",
  "strawberry",
  "starlight",
  "kitten",
  "bumblebee",
  "sweater",
  "frog",
  "cupcake",
] as const;
export type PotDesign = (typeof POT_DESIGNS)[number];
export const FREE_POT_DESIGN: PotDesign = "classic";

/** `updatedAt` is the instant at which `health` took its value. */
export type PlantHealth = { health: number; updatedAt: Instant };

export const plantSchema = z.object({
  name: z.string().nullable(),
  health: z.number(),
  updatedAt: instantSchema,
  growthPoints: z.number(),
  stage: z.enum(PLANT_STAGES).catch("tree"),
  state: z.enum(PLANT_STATES).catch("healthy"),
  streakDays: z.number(),
  /** Null without a streak. */
  streakExpiresAt: instantSchema.nullable().default(null),
  bestStreakDays: z.number().default(0),
  lastNoteAt: instantSchema.nullable(),
  /** The couple's choice, which shows only while they have premium. A design of a newer version shows as the free one. */
  potDesign: z.enum(POT_DESIGNS).catch(FREE_POT_DESIGN),
});
export type Plant = z.infer<typeof plantSchema>;

export type PlantMember = { id: string; timeZone: string };

/** The state that the server stores. */
export type StoredPlant = Pick<Plant, "name" | "health" | "updatedAt" | "growthPoints" | "lastNoteAt"> & {
  activityByMemberId: Record<string, { lastSentAt: Instant | null }>;
  streakHistory: StreakHistory;
  potDesign?: PotDesign;
};

export type StageProgress = { nextStage: PlantStage; remainingPoints: number; fraction: number };

export const plantNameSchema = createNameSchema(MAX_PLANT_NAME_LENGTH, "nameRequired");
export const updatePlantSchema = z
  .strictObject({ name: plantNameSchema.nullable(), potDesign: z.enum(POT_DESIGNS) })
  .partial()
  .refine((changes) => Object.keys(changes).length > 0, "Expected name or potDesign");
export type PlantChanges = z.infer<typeof updatePlantSchema>;

export function createStoredPlant(now: Date): StoredPlant {
  return {
    name: null,
    health: MAX_HEALTH,
    updatedAt: now.toISOString(),
    growthPoints: 0,
    lastNoteAt: null,
    activityByMemberId: {},
    streakHistory: EMPTY_STREAK_HISTORY,
  };
}

export function getPlantStage(growthPoints: number): PlantStage {
  return PLANT_STAGES.findLast((stage) => growthPoints >= STAGE_THRESHOLDS[stage]) ?? "seed";
}

export function getPlantState(health: number): PlantState {
  if (health >= MIN_HEALTHY_HEALTH) return "healthy";
  return health > 0 ? "thirsty" : "wilted";
}

/** Returns null at the last stage. */
export function getStageProgress(growthPoints: number): StageProgress | null {
  const nextStage = PLANT_STAGES.find((stage) => growthPoints < STAGE_THRESHOLDS[stage]);
  if (!nextStage) return null;
  const startPoints = STAGE_THRESHOLDS[getPlantStage(growthPoints)];
  const endPoints = STAGE_THRESHOLDS[nextStage];
  return {
    nextStage,
    remainingPoints: endPoints - growthPoints,
    fraction: (growthPoints - startPoints) / (endPoints - startPoints),
  };
}

/** Advances `updatedAt` by whole hours only, so repeated application equals a single application. */
export function applyDecay<T extends PlantHealth>(plant: T, now: Date): T & { state: PlantState } {
  const updatedAtMs = Date.parse(plant.updatedAt);
  const elapsedHours = Math.max(0, Math.floor((now.getTime() - updatedAtMs) / HOUR_MS));
  const lostHealth = Math.min(plant.health, elapsedHours);
  const health = plant.health - lostHealth;
  return {
    ...plant,
    health,
    state: getPlantState(health),
    updatedAt: new Date(updatedAtMs + lostHealth * HOUR_MS).toISOString(),
  };
}

/** Returns the instant at which decay takes health below the healthy range; in the past once it has. */
export function getThirstyAt({ health, updatedAt }: PlantHealth): Date {
  return new Date(Date.parse(updatedAt) + (health - MIN_HEALTHY_HEALTH + 1) * HOUR_MS);
}

function isFirstNoteOfDay(lastSentAt: Instant | null, now: Date, timeZone: string): boolean {
  return lastSentAt === null || getCalendarDate(new Date(lastSentAt), timeZone) < getCalendarDate(now, timeZone);
}

/** Only the streak uses `sentAt`. */
export function applyNote(
  plant: StoredPlant,
  sender: PlantMember,
  recipient: PlantMember,
  now: Date,
  sentAt: Date = now,
): StoredPlant {
  const arrivedAt = now.toISOString();
  const lastSentAt = plant.activityByMemberId[sender.id]?.lastSentAt ?? null;
  const bonusPoints = isFirstNoteOfDay(lastSentAt, now, sender.timeZone) ? FIRST_NOTE_BONUS_POINTS : 0;
  return {
    ...plant,
    health: Math.min(MAX_HEALTH, applyDecay(plant, now).health + HEALTH_PER_NOTE),
    updatedAt: arrivedAt,
    growthPoints: plant.growthPoints + GROWTH_POINTS_PER_NOTE + bonusPoints,
    lastNoteAt: arrivedAt,
    activityByMemberId: { ...plant.activityByMemberId, [sender.id]: { lastSentAt: arrivedAt } },
    streakHistory: addStreakNote(plant.streakHistory, [sender.timeZone, recipient.timeZone], sentAt, now),
  };
}

export function evaluatePlant(storedPlant: StoredPlant, now: Date): Plant {
  const { activityByMemberId: _activityByMemberId, streakHistory, ...plant } = applyDecay(storedPlant, now);
  const streak = getLiveStreak(streakHistory, now);
  return {
    ...plant,
    stage: getPlantStage(plant.growthPoints),
    streakDays: streak?.dayCount ?? 0,
    streakExpiresAt: streak?.expiresAt ?? null,
    bestStreakDays: streakHistory.bestDayCount,
    potDesign: plant.potDesign ?? FREE_POT_DESIGN,
  };
}

/** Continues a plant that the server sent: its health decays and its streak expires. */
export function advancePlant(plant: Plant, now: Date): Plant {
  const hasStreakExpired = plant.streakExpiresAt !== null && plant.streakExpiresAt <= now.toISOString();
  return { ...applyDecay(plant, now), ...(hasStreakExpired && { streakDays: 0, streakExpiresAt: null }) };
}
