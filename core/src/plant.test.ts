import fc from "fast-check";
import { describe, expect, it } from "vitest";

import { DAY_MS, HOUR_MS, MINUTE_MS } from "./limits";
import {
  applyDecay,
  applyNote,
  createStoredPlant,
  evaluatePlant,
  getPlantStage,
  getStageProgress,
  getThirstyAt,
} from "./plant";

const START = new Date("2027-05-31T20:00:00Z");
const TOKYO = { id: "tokyo", timeZone: "Asia/Tokyo" };
const LOS_ANGELES = { id: "los-angeles", timeZone: "America/Los_Angeles" };
const NEW_PLANT = createStoredPlant(START);

const getInstant = (elapsedMs) => new Date(START.getTime() + elapsedMs);
const applyNotes = (instants, sender, recipient) =>
  instants.reduce((plant, instant) => applyNote(plant, sender, recipient, new Date(instant)), NEW_PLANT);

describe("health", () => {
  it("decays from 45 to 35 in 10 hours, and a note raises it to 50", () => {
    const plant = { ...NEW_PLANT, health: 45 };
    const now = getInstant(10 * HOUR_MS);
    expect(evaluatePlant(plant, now)).toMatchObject({ health: 35, state: "thirsty" });
    expect(evaluatePlant(applyNote(plant, TOKYO, LOS_ANGELES, now), now)).toMatchObject({
      health: 50,
      state: "healthy",
    });
  });

  it("falls by 10 when read every 30 minutes for 10 hours", () => {
    let plant = NEW_PLANT;
    for (let index = 1; index <= 20; index += 1) plant = applyDecay(plant, getInstant(index * 30 * MINUTE_MS));
    expect(plant.health).toBe(90);
  });

  it("does not depend on intermediate reads", () => {
    fc.assert(
      fc.property(fc.nat(100), fc.nat(5 * DAY_MS), fc.nat(5 * DAY_MS), (health, firstMs, secondMs) => {
        const plant = { ...NEW_PLANT, health };
        const end = getInstant(firstMs + secondMs);
        expect(applyDecay(applyDecay(plant, getInstant(firstMs)), end)).toEqual(applyDecay(plant, end));
        expect(getThirstyAt(applyDecay(plant, end))).toEqual(getThirstyAt(plant));
      }),
    );
  });

  it("becomes thirsty exactly at getThirstyAt", () => {
    fc.assert(
      fc.property(fc.integer({ min: 40, max: 100 }), (health) => {
        const plant = { ...NEW_PLANT, health };
        expect(applyDecay(plant, new Date(getThirstyAt(plant).getTime() - 1)).state).toBe("healthy");
        expect(applyDecay(plant, getThirstyAt(plant)).state).toBe("thirsty");
      }),
    );
  });

  it("keeps the stage of a wilted plant and revives it with a note", () => {
    const plant = { ...NEW_PLANT, growthPoints: 500 };
    const now = getInstant(30 * DAY_MS);
    expect(evaluatePlant(plant, now)).toMatchObject({ health: 0, state: "wilted", stage: "blooming" });
    expect(applyNote(plant, TOKYO, LOS_ANGELES, now).health).toBe(15);
  });
});

describe("growth", () => {
  it.each([
    [49, "seed"],
    [50, "sprout"],
    [199, "sprout"],
    [200, "young"],
    [500, "blooming"],
    [999, "blooming"],
    [1000, "tree"],
  ])("maps %i points to %s", (growthPoints, expectedStage) => {
    expect(getPlantStage(growthPoints)).toBe(expectedStage);
  });

  it("reports progress within the stage", () => {
    expect(getStageProgress(125)).toEqual({ nextStage: "young", remainingPoints: 75, fraction: 0.5 });
    expect(getStageProgress(1000)).toBeNull();
  });

  it("gives each partner one bonus per day in that partner's zone", () => {
    const plant = applyNotes(
      ["2027-06-01T08:00+09:00", "2027-06-01T23:59+09:00", "2027-06-02T00:01+09:00"],
      TOKYO,
      LOS_ANGELES,
    );
    expect(plant.growthPoints).toBe(20 + 10 + 20);
    expect(applyNote(plant, LOS_ANGELES, TOKYO, new Date("2027-06-02T00:02+09:00")).growthPoints).toBe(70);
  });
});
