import fc from "fast-check";
import { describe, expect, it } from "vitest";

import { addCalendarDays, countDaysBetween } from "./calendar";
import { getNextOccurrence, milestoneFieldsSchema, selectFeaturedOccurrence, selectWidgetMilestone } from "./milestone";

const createMilestone = (id, date, remindYearly = false, createdAt = "2027-01-01T00:00:00.000Z") => ({
  id,
  date,
  remindYearly,
  createdAt,
});

describe("occurrences", () => {
  it("moves February 29 to February 28 in non-leap years only", () => {
    expect(getNextOccurrence("2024-02-29", "2027-01-07")).toBe("2027-02-28");
    expect(getNextOccurrence("2024-02-29", "2027-03-01")).toBe("2028-02-29");
  });

  it("finds the anniversary of any past date within 365 days", () => {
    fc.assert(
      fc.property(fc.nat(20_000), fc.nat(20_000), (startDays, elapsedDays) => {
        const date = addCalendarDays("1980-01-01", startDays);
        const today = addCalendarDays(date, elapsedDays);
        const remainingDays = countDaysBetween(today, getNextOccurrence(date, today));
        return remainingDays >= 0 && remainingDays <= 365;
      }),
    );
  });

  it("features the nearest upcoming date or yearly anniversary, else the most recent past date", () => {
    const pastMilestones = [createMilestone("recent", "2026-12-01"), createMilestone("old", "2020-01-08")];
    const future = createMilestone("future", "2027-03-01");
    const yearly = createMilestone("yearly", "2019-02-14", true);
    expect(selectFeaturedOccurrence([...pastMilestones, future, yearly], "2027-01-07")).toEqual({
      milestone: yearly,
      date: "2027-02-14",
    });
    expect(selectFeaturedOccurrence([...pastMilestones, future], "2027-03-01").milestone).toBe(future);
    expect(selectFeaturedOccurrence(pastMilestones, "2027-01-07").milestone.id).toBe("recent");
    expect(selectFeaturedOccurrence([], "2027-01-07")).toBeNull();
  });
});

it("selects the chosen widget milestone, else the one added last", () => {
  const milestones = [
    createMilestone("last", "2020-01-01", false, "2027-01-02T00:00:00.000Z"),
    createMilestone("first", "2021-01-01"),
  ];
  expect(selectWidgetMilestone(milestones, "first").id).toBe("first");
  expect(selectWidgetMilestone(milestones, "deleted").id).toBe("last");
  expect(selectWidgetMilestone([], null)).toBeNull();
});

it.each(["2027-02-29", "1899-12-31", "2101-01-01", "2027-02-21T00:00:00Z"])("refuses the milestone date %s", (date) => {
  expect(milestoneFieldsSchema.safeParse({ title: "First date", date, remindYearly: true }).success).toBe(false);
});
