import fc from "fast-check";
import { describe, expect, it } from "vitest";

import { addCalendarDays, countDaysBetween } from "./calendar";
import {
  getCountedDate,
  getNextOccurrence,
  listNextCelebrations,
  listRoundDays,
  MILESTONE_KINDS,
  milestoneFieldsSchema,
  selectFeaturedOccurrence,
  selectWidgetMilestone,
} from "./milestone";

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

it.each([
  ["anniversary", true, "1999-01-08"],
  ["birthday", false, "2027-01-08"],
  ["countdown", false, "1999-01-08"],
  ["countdown", true, "2027-01-08"],
])("counts a past %s with remindYearly %s to %s", (kind, remindYearly, expectedDate) => {
  expect(getCountedDate({ kind, remindYearly, date: "1999-01-08" }, "2027-01-07")).toBe(expectedDate);
});

describe("celebrations", () => {
  const anniversary = { kind: "anniversary", date: "2020-01-01", remindYearly: false };

  it.each([
    [-30, [100, 200, 500]],
    [100, [100, 200, 500]],
    [101, [200, 500, 1000]],
    [1000, [1000, 2000, 3000]],
    [10_227, [11_000, 12_000, 13_000]],
  ])("lists the round days after %i days as %j", (elapsedDays, expectedCounts) => {
    expect(listRoundDays(anniversary, addCalendarDays(anniversary.date, elapsedDays), 3)).toEqual(
      expectedCounts.map((count) => ({ count, unit: "days", date: addCalendarDays(anniversary.date, count) })),
    );
  });

  it("orders the next celebrations by date, and gives a finished countdown none", () => {
    const listDates = (kind, today) => listNextCelebrations({ ...anniversary, kind }, today).map(({ date }) => date);
    expect(listDates("anniversary", "2020-02-01")).toEqual(["2020-04-10", "2021-01-01"]);
    expect(listDates("anniversary", "2021-01-01")).toEqual(["2021-01-01", "2021-05-15"]);
    expect(listDates("birthday", "2020-02-01")).toEqual(["2021-01-01"]);
    expect(listDates("countdown", "2020-01-01")).toEqual(["2020-01-01"]);
    expect(listDates("countdown", "2020-01-02")).toEqual([]);
  });
});

describe("selectWidgetMilestone", () => {
  const createMilestones = (entries) =>
    entries.map(([createdBy, kind], index) => ({
      id: `${index}`,
      createdBy,
      kind,
      createdAt: new Date(index).toISOString(),
    }));

  it("prefers a pending choice, then the stored one, then the user's newest anniversary", () => {
    const milestones = createMilestones([
      ["partner", "anniversary"],
      ["user", "anniversary"],
      ["user", "anniversary"],
      ["user", "birthday"],
    ]);
    expect(selectWidgetMilestone(milestones, "deleted", "user").id).toBe("2");
    milestones[3].isChosenForWidget = true;
    expect(selectWidgetMilestone(milestones, null, "user").id).toBe("3");
    expect(selectWidgetMilestone(milestones, "0", "user").id).toBe("0");
    expect(selectWidgetMilestone([], null, "user")).toBeNull();
  });

  it("never changes when the partner adds a milestone", () => {
    const kindArbitrary = fc.constantFrom(...MILESTONE_KINDS);
    const entriesArbitrary = fc.array(fc.tuple(fc.constantFrom("user", "partner"), kindArbitrary), { minLength: 1 });
    const selectId = (entries) => selectWidgetMilestone(createMilestones(entries).reverse(), null, "user").id;
    fc.assert(
      fc.property(
        entriesArbitrary,
        kindArbitrary,
        (entries, kind) => selectId([...entries, ["partner", kind]]) === selectId(entries),
      ),
    );
  });
});

it.each(["2027-02-29", "1899-12-31", "2101-01-01", "2027-02-21T00:00:00Z"])("refuses the milestone date %s", (date) => {
  expect(milestoneFieldsSchema.safeParse({ title: "First date", date, remindYearly: true }).success).toBe(false);
});
