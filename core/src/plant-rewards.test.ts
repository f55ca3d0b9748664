import { expect, it } from "vitest";

import { DAY_MS } from "./limits";
import { applyNote, createStoredPlant, evaluatePlant, type Plant, plantSchema } from "./plant";
import { DECORATIONS, findUncelebratedStreakGoal, getDecorationProgress, listEarnedDecorations } from "./plant-rewards";

const START = new Date("2027-01-01T12:00:00Z");

/** Returns the plant on each day. Both partners send one note daily, except on the 1-based `skippedDays`. */
function simulateDays(dayCount: number, timeZones = ["UTC", "UTC"], skippedDays: number[] = []): Plant[] {
  const [first, second] = timeZones.map((timeZone, index) => ({ id: String(index), timeZone }));
  let plant = createStoredPlant(START);
  return Array.from({ length: dayCount }, (_, index) => {
    const now = new Date(START.getTime() + index * DAY_MS);
    if (!skippedDays.includes(index + 1)) plant = applyNote(applyNote(plant, first, second, now), second, first, now);
    return evaluatePlant(plant, now);
  });
}

function listCelebrations(visitedPlants: Plant[]): number[] {
  let celebrated = null;
  return visitedPlants.flatMap((plant) => {
    const goal = findUncelebratedStreakGoal(plant, celebrated);
    if (goal) celebrated = { dayCount: plant.streakDays, expiresAt: plant.streakExpiresAt };
    return goal ?? [];
  });
}

it("spreads 18 decorations from day 30 to day 730 at one note a day each", () => {
  const counts = simulateDays(731).map(({ growthPoints }) => listEarnedDecorations(growthPoints).length);
  expect(DECORATIONS.map((_, index) => counts.indexOf(index + 1) + 1)).toEqual([
    30, 40, 55, 70, 90, 115, 145, 180, 220, 265, 315, 365, 420, 480, 540, 600, 665, 730,
  ]);
});

it("earns exactly the next decoration after the remaining points, and keeps the earlier ones", () => {
  expect([999, 29_200].map(getDecorationProgress)).toEqual([null, null]);
  for (let points = 1000; points < 29_200; points += 50) {
    const { nextDecoration, remainingPoints, fraction } = getDecorationProgress(points)!;
    const earned = listEarnedDecorations(points);
    expect(listEarnedDecorations(points + remainingPoints - 1)).toEqual(earned);
    expect(listEarnedDecorations(points + remainingPoints)).toEqual([...earned, nextDecoration]);
    expect(Math.floor(fraction)).toBe(0);
  }
});

it.each([
  ["UTC", "UTC"],
  ["America/Los_Angeles", "Pacific/Auckland"],
])("celebrates each streak goal once, in %s and %s", (...timeZones) => {
  const plants = simulateDays(380, timeZones);
  expect(listCelebrations(plants)).toEqual([7, 30, 100, 365]);
  expect(listCelebrations(plants.filter((_, index) => index % 7 === 0))).toEqual([7, 30, 100, 365]);
  expect(listCelebrations(plants.slice(200, 300))).toEqual([]);
});

it("celebrates a goal again in a new streak, also when the break was not seen", () => {
  const plants = simulateDays(15, undefined, [8]);
  expect(listCelebrations([plants[6], plants[14], plants[14]])).toEqual([7, 7]);
});

it.each([undefined, "holographic"])("reads the pot design %s as the free one", (potDesign) => {
  expect(plantSchema.parse({ ...simulateDays(1)[0], potDesign }).potDesign).toBe("classic");
});
