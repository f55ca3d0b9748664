import { getLocalTime, HOUR_MS } from "@lovesprig/core";
import fc from "fast-check";

import { formatDeliveryTime, getNextMorning, getZoneInstant, listDateSuggestions } from "./delivery-times";

const BERLIN = { displayName: "Mia", timeZone: "Europe/Berlin", utcOffsetMinutes: 60 };
const TIME_ZONES = [
  "Europe/Berlin",
  "America/New_York",
  "America/Santiago",
  "Australia/Lord_Howe",
  "Asia/Kathmandu",
  "Pacific/Kiritimati",
];

it("finds the next 08:00 in any zone, at any instant", () => {
  const instants = fc.date({ min: new Date("2027-01-01"), max: new Date("2029-01-01"), noInvalidDate: true });
  fc.assert(
    fc.property(fc.constantFrom(...TIME_ZONES), instants, (timeZone, now) => {
      const morning = new Date(getNextMorning({ timeZone }, now));
      expect(getLocalTime(morning, timeZone)).toMatchObject({ hour: 8, minute: 0 });
      expect(morning.getTime()).toBeGreaterThan(now.getTime());
      expect(morning.getTime()).toBeLessThanOrEqual(now.getTime() + 25 * HOUR_MS);
    }),
  );
});

it.each([
  ["2027-03-27T21:00:00Z", BERLIN, "2027-03-28T06:00:00.000Z"],
  ["2027-10-30T21:00:00Z", BERLIN, "2027-10-31T07:00:00.000Z"],
  ["2027-01-10T02:30:00Z", BERLIN, "2027-01-10T07:00:00.000Z"],
  ["2027-01-10T02:30:00Z", { timeZone: "Unknown/Zone", utcOffsetMinutes: -210 }, "2027-01-10T11:30:00.000Z"],
])("at %s, the morning in %j is %s", (now, zone, expectedMorning) => {
  expect(getNextMorning(zone, new Date(now))).toBe(expectedMorning);
});

it("moves a skipped time forward, and takes the first of a repeated one", () => {
  expect(getZoneInstant({ date: "2027-03-28", hour: 2, minute: 31 }, BERLIN)).toBe("2027-03-28T01:31:00.000Z");
  expect(getZoneInstant({ date: "2027-10-31", hour: 2, minute: 31 }, BERLIN)).toBe("2027-10-31T00:31:00.000Z");
});

it("suggests the mornings of upcoming dates that have not begun and are within a year", () => {
  const milestones = [
    { title: "Today", kind: "birthday", date: "1995-01-10" },
    { title: "Finished", kind: "countdown", date: "2026-12-01" },
    { title: "Distant", kind: "countdown", date: "2029-01-01" },
    { title: "Summer", kind: "anniversary", date: "2020-07-01" },
  ];
  const suggestions = listDateSuggestions(milestones, BERLIN, new Date("2027-01-10T09:00:00Z"));
  expect(suggestions.map(({ milestone, deliverAt }) => [milestone.title, deliverAt])).toEqual([
    ["Summer", "2027-07-01T06:00:00.000Z"],
    ["Today", "2028-01-10T07:00:00.000Z"],
  ]);
});

it.each([
  ["2027-01-10T07:00:00Z", "America/New_York", "Today, 8:00 AM for Mia / Tomorrow, 2:00 AM for you"],
  ["2027-03-20T07:00:00Z", "America/New_York", "Mar 20, 8:00 AM for Mia / Mar 20, 3:00 AM for you"],
  ["2028-01-05T07:00:00Z", "Europe/Paris", "Jan 5, 2028, 8:00 AM"],
])("formats %s for a user in %s", (deliverAt, timeZone, expectedText) => {
  const labels = formatDeliveryTime(deliverAt, BERLIN, { now: new Date("2027-01-10T02:30:00Z"), timeZone });
  expect(labels.join(" / ").replace(/\s/g, " ")).toBe(expectedText);
});
