import { addCalendarDays, addCalendarMonths } from "@lovesprig/core";
import fc from "fast-check";

import { listMemoryPeriods, listMonthsByYear } from "./history-periods";

it.each([
  ["2027-01-08", "2025-01-08", ["2026-12-08 2026-12-08", "2026-01-08 2026-01-08", "2025-01-08 2025-01-08"]],
  ["2027-01-08", "2026-12-09", []],
  ["2025-02-28", "2024-01-01", ["2025-01-28 2025-01-31", "2024-02-28 2024-02-29"]],
  ["2028-02-29", "2027-01-01", ["2028-01-29 2028-01-31"]],
  ["2027-03-30", "2027-01-01", []],
  ["2026-12-31", "2027-01-01", []],
])("on %s, with notes since %s, recalls %j", (today, earliestDate, expectedPeriods) => {
  expect(listMemoryPeriods(today, earliestDate).map(({ firstDate, lastDate }) => `${firstDate} ${lastDate}`)).toEqual(
    expectedPeriods,
  );
});

it("recalls each day exactly once at each distance", () => {
  fc.assert(
    fc.property(fc.nat(1500), fc.constantFrom(1, 12, 48), (dayCount, monthCount) => {
      const date = addCalendarDays("2024-01-01", dayCount);
      const offsets = [-3, -2, -1, 0, 1, 2, 3].filter((offset) =>
        listMemoryPeriods(addCalendarDays(addCalendarMonths(date, monthCount), offset), date).some(
          ({ firstDate, lastDate }) => firstDate <= date && date <= lastDate,
        ),
      );
      expect(offsets).toEqual([0]);
    }),
  );
});

it("lists the months since pairing, and at least the current one", () => {
  expect(listMonthsByYear("2026-11-30", "2027-01-08")).toEqual([
    [2027, ["2027-01-01"]],
    [2026, ["2026-11-01", "2026-12-01"]],
  ]);
  expect(listMonthsByYear("2027-02-01", "2027-01-31")).toEqual([[2027, ["2027-01-01"]]]);
});
