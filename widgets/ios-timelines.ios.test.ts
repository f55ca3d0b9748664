import { addCalendarDays, getCalendarDate } from "@lovesprig/core";

import { getDayCount } from "@/services/milestones/day-count";
import { SIGNED_OUT_SNAPSHOT } from "@/services/storage/widget-snapshot";
import { createSnapshot, IMAGE_URI, TODAY } from "@/test/support/widget-cases";

import { createDateTimeline, createNoteTimeline, type Timeline } from "./ios-timelines";

const START = { now: new Date(`${TODAY}T12:00:00Z`), timeZone: "Asia/Tokyo" };

function describeEntries(timeline: Timeline) {
  return timeline.map(({ date, props }) => [date.toISOString(), props.accessibilityLabel]);
}

test("the count advances from 100 to 101 at local midnight", () => {
  expect(describeEntries(createDateTimeline(createSnapshot(), START).slice(0, 2))).toEqual([
    ["2027-04-11T12:00:00.000Z", "First date, 100 days since"],
    ["2027-04-11T15:00:00.000Z", "First date, 101 days since"],
  ]);
});

test("a future date counts down, passes a 23-hour day, and then counts up", () => {
  const start = { now: new Date("2027-03-13T20:00:00Z"), timeZone: "America/Los_Angeles" };
  const timeline = createDateTimeline(createSnapshot({ milestoneDate: "2027-03-14" }), start);
  expect(describeEntries(timeline.slice(0, 3))).toEqual([
    ["2027-03-13T20:00:00.000Z", "First date, in 1 day"],
    ["2027-03-14T08:00:00.000Z", "First date, Today"],
    ["2027-03-15T07:00:00.000Z", "First date, 1 day since"],
  ]);
});

// Santiago and Havana change their offset at midnight.
test.each(["America/Santiago", "America/Havana", "Australia/Lord_Howe"])(
  "every entry of a year starts at the first instant of its day in %s",
  (timeZone) => {
    const timeline = createDateTimeline(createSnapshot(), { ...START, timeZone });
    for (let dayIndex = 1; dayIndex <= 366; dayIndex++) {
      const { date, props } = timeline[dayIndex]!;
      const expectedDate = addCalendarDays(TODAY, dayIndex);
      expect(getCalendarDate(date, timeZone)).toBe(expectedDate);
      expect(getCalendarDate(new Date(date.getTime() - 1), timeZone)).not.toBe(expectedDate);
      expect(props.content).toMatchObject(getDayCount("2027-01-01", expectedDate));
    }
  },
);

test("the date timeline ends with a message instead of a stale count", () => {
  expect(createDateTimeline(createSnapshot(), START).at(-1)?.props.accessibilityLabel).toBe(
    "Open Lovesprig, to keep counting",
  );
});

test("the date timeline has one entry without a date", () => {
  expect(createDateTimeline(SIGNED_OUT_SNAPSHOT, START)).toHaveLength(1);
});

test.each([
  ["with", createSnapshot()],
  ["without", createSnapshot({ noteId: null, latestImagePath: null })],
])("%s a note, the extension can select the latest note or the empty state", (_, snapshot) => {
  expect(createNoteTimeline(snapshot, START, IMAGE_URI).map(({ props }) => props)).toMatchObject([
    { content: { imageUri: IMAGE_URI, senderName: "Noah" }, url: "lovesprig://notes/latest" },
    { content: { title: "No notes yet" }, url: "lovesprig://home" },
  ]);
});

test("no entry can show an image after sign-out", () => {
  expect(JSON.stringify(createNoteTimeline(SIGNED_OUT_SNAPSHOT, START, IMAGE_URI))).not.toContain(IMAGE_URI);
});
