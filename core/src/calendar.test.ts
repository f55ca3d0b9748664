import fc from "fast-check";
import { describe, expect, it, vi } from "vitest";

import {
  addCalendarDays,
  countDaysBetween,
  getCalendarDate,
  getInstantAtLocalHour,
  getLocalTime,
  getUtcOffsetMinutes,
} from "./calendar";

const TIME_ZONES = [
  "UTC",
  "America/Los_Angeles",
  "America/Santiago",
  "America/Havana",
  "Asia/Kathmandu",
  "Australia/Lord_Howe",
  "Pacific/Kiritimati",
];
const dateArbitrary = fc.integer({ min: 0, max: 3650 }).map((dayCount) => addCalendarDays("2024-01-01", dayCount));

describe("calendar", () => {
  it("reports fractional and daylight saving offsets", () => {
    expect(getUtcOffsetMinutes(new Date("2027-01-07T18:15:59Z"), "Asia/Kathmandu")).toBe(345);
    expect(getUtcOffsetMinutes(new Date("2027-03-14T09:59:59Z"), "America/Los_Angeles")).toBe(-480);
    expect(getUtcOffsetMinutes(new Date("2027-03-14T10:00:00Z"), "America/Los_Angeles")).toBe(-420);
  });

  it("finds 09:00 and the first instant of any date in any zone", () => {
    fc.assert(
      fc.property(dateArbitrary, fc.constantFrom(...TIME_ZONES), (date, timeZone) => {
        expect(getLocalTime(getInstantAtLocalHour(date, 9, timeZone), timeZone)).toEqual({ date, hour: 9, minute: 0 });
        const midnight = getInstantAtLocalHour(date, 0, timeZone);
        expect(getCalendarDate(midnight, timeZone)).toBe(date);
        expect(getCalendarDate(new Date(midnight.getTime() - 1), timeZone)).toBe(addCalendarDays(date, -1));
      }),
    );
  });

  it("handles a skipped and a repeated midnight", () => {
    expect(getInstantAtLocalHour("2024-03-10", 0, "America/Havana").toISOString()).toBe("2024-03-10T05:00:00.000Z");
    expect(getInstantAtLocalHour("2024-11-03", 0, "America/Havana").toISOString()).toBe("2024-11-03T04:00:00.000Z");
  });

  it("counts the days that were added", () => {
    fc.assert(
      fc.property(
        dateArbitrary,
        fc.integer({ min: -40_000, max: 20_000 }),
        (date, dayCount) => countDaysBetween(date, addCalendarDays(date, dayCount)) === dayCount,
      ),
    );
  });
});

describe("getUtcOffsetMinutes on other engines", () => {
  it.each([
    ["2027-05-31T15:30:00Z", "6/1/2027, 24:30"],
    ["2027-05-31T15:30:00Z", "6/1/2027, 12:30\u202fAM"],
    ["2027-06-01T03:30:00Z", "6/1/2027, 12:30\u202fPM"],
    ["2027-06-01T12:30:00Z", "6/1/2027, 9:30 PM"],
  ])("reads %s formatted as %s", (instant, formattedTime) => {
    const getFormat = vi.spyOn(Intl.DateTimeFormat.prototype as { format: unknown }, "format", "get");
    getFormat.mockReturnValue(() => formattedTime);
    const offsetMinutes = getUtcOffsetMinutes(new Date(instant), "Asia/Tokyo");
    getFormat.mockRestore();
    expect(offsetMinutes).toBe(540);
  });
});
