import { createStoredPlant, evaluatePlant, getCalendarDate } from "@lovesprig/core";

import { getCareAdvice, getDayPeriod, getStreakAdvice } from "./plant-status";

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

it("gives the streak's last safe minute in the device's zone", () => {
  const plant = { ...PLANT, streakDays: 3, streakExpiresAt: "2027-02-02T00:00:00.000Z" };
  expect(getStreakAdvice(plant, createClockReading(NOTE_TIME, "UTC"))).toMatch(/^Safe until (11|23).59.* today/);
  expect(getStreakAdvice(plant, createClockReading(NOTE_TIME, "Asia/Tokyo"))).toMatch(/^Safe until 0?8.59.* tomorrow/);
  expect(getStreakAdvice({ ...plant, streakExpiresAt: null }, createClockReading(NOTE_TIME, "UTC"))).toBeNull();
});
