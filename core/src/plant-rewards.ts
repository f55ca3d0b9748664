import * as z from "zod";

import { DAY_MS } from "./limits";
import { type Plant, STAGE_THRESHOLDS } from "./plant";
import { instantSchema } from "./scalars";

/**
 * The growth points that earn each decoration, ascending. One note a day from each partner gives 40 points, so the
 * last one takes 730 days. Never raise a threshold: that would remove an earned decoration.
 */
export const DECORATION_THRESHOLDS = {
  tulips: 1200,
  mailbox: 1600,
  butterflies: 2200,
  fence: 2800,
  mushrooms: 3600,
  lanterns: 4600,
  nest: 5800,
  pond: 7200,
  swing: 8800,
  steppingStones: 10_600,
  beehive: 12_600,
  cottage: 14_600,
  picnic: 16_800,
  cat: 19_200,
  windmill: 21_600,
  swans: 24_000,
  balloon: 26_600,
  rainbow: 29_200,
} as const;
export type Decoration = keyof typeof DECORATION_THRESHOLDS;
export const DECORATIONS = Object.keys(DECORATION_THRESHOLDS) as Decoration[];

export const STREAK_GOALS = [7, 30, 100, 365] as const;
export type StreakGoal = (typeof STREAK_GOALS)[number];

/** A goal that the streak passed this many days ago is no longer celebrated. */
const STREAK_CELEBRATION_DAY_COUNT = 7;

/** The streak's values at its latest celebration. */
export const celebratedStreakSchema = z.object({ dayCount: z.number(), expiresAt: instantSchema });
type CelebratedStreak = z.infer<typeof celebratedStreakSchema>;

type DecorationProgress = { nextDecoration: Decoration; remainingPoints: number; fraction: number };

export function listEarnedDecorations(growthPoints: number): Decoration[] {
  return DECORATIONS.filter((decoration) => growthPoints >= DECORATION_THRESHOLDS[decoration]);
}

/** Returns null before the tree stage and after the last decoration. */
export function getDecorationProgress(growthPoints: number): DecorationProgress | null {
  const nextDecoration = DECORATIONS.find((decoration) => growthPoints < DECORATION_THRESHOLDS[decoration]);
  if (!nextDecoration || growthPoints < STAGE_THRESHOLDS.tree) return null;
  const latestDecoration = listEarnedDecorations(growthPoints).at(-1);
  const startPoints = latestDecoration ? DECORATION_THRESHOLDS[latestDecoration] : STAGE_THRESHOLDS.tree;
  const endPoints = DECORATION_THRESHOLDS[nextDecoration];
  return {
    nextDecoration,
    remainingPoints: endPoints - growthPoints,
    fraction: (growthPoints - startPoints) / (endPoints - startPoints),
  };
}

/** Returns the goal that the live streak reached recently, unless `celebrated` covers it. Each new streak counts anew. */
export function findUncelebratedStreakGoal(
  { streakDays, streakExpiresAt }: Pick<Plant, "streakDays" | "streakExpiresAt">,
  celebrated: CelebratedStreak | null,
): StreakGoal | null {
  const goal = STREAK_GOALS.findLast((dayCount) => dayCount <= streakDays);
  if (!goal || !streakExpiresAt || streakDays - goal >= STREAK_CELEBRATION_DAY_COUNT) return null;
  if (!celebrated) return goal;
  // Within one streak the expiry has advanced by `streakDays - celebrated.dayCount` days, and across a break by more.
  const isNewStreak = Date.parse(streakExpiresAt) - Date.parse(celebrated.expiresAt) >= (streakDays - 1) * DAY_MS;
  return isNewStreak || celebrated.dayCount < goal ? goal : null;
}
