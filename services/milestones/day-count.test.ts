import { getCalendarDate } from "@lovesprig/core";

import { getDayCount } from "./day-count";

describe("getDayCount", () => {
  it.each([
    ["2026-01-31", "2026-02-24T00:05+01:00", "Europe/Paris", "24 days since"],
    ["2026-01-31", "2026-02-24T23:55+01:00", "Europe/Paris", "24 days since"],
    ["2027-03-14", "2027-03-15T00:00-07:00", "America/Los_Angeles", "1 day since"],
    ["2027-02-21", "2027-02-21T00:30+09:00", "Asia/Tokyo", "Today"],
    ["2027-02-21", "2027-02-21T00:30+09:00", "America/Los_Angeles", "in 1 day"],
    ["2027-01-19", "2027-01-07T12:00Z", "UTC", "in 12 days"],
  ])("labels %s at %s in %s as %j", (date, instant, timeZone, expectedLabel) => {
    expect(getDayCount(date, getCalendarDate(new Date(instant), timeZone)).label).toBe(expectedLabel);
  });
});
