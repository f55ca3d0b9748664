import { createStoredPlant, evaluatePlant, getCalendarDate } from "@lovesprig/core";

import { getCareAdvice, getDayPeriod } from "./plant-status";

const NOTE_TIME = new Date("2027-02-01T12:00:00Z");
const PLANT = evaluatePlant(createStoredPlant(NOTE_TIME), NOTE_TIME);

function createClockReading(now: Date, timeZone: string) {
  return { now, timeZone, today: getCalendarDate(now, timeZone) };
}

it("divides the day into four periods", () => {
  expect([4, 5, 7, 8, 16, 17, 19, 20].map(getDayPeriod)).toEqual([
    "night",
    "dawn",
    "dawn",
    "day",
    "day",
    "dusk",
    "dusk",
    "night",
  ]);
});

it("gives the time of thirst in the device's zone", () => {
  const plant = { ...PLANT, health: 45 };
  expect(getCareAdvice(plant, createClockReading(NOTE_TIME, "America/Los_Angeles"))).toMatch(/today at 10.00/);
  expect(getCareAdvice(plant, createClockReading(NOTE_TIME, "Asia/Tokyo"))).toMatch(/tomorrow at 0?3.00/);
});
