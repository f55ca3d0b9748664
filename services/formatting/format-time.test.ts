import { formatPastInstant } from "./format-time";

it.each([
  ["2027-01-07T12:00:30Z", /^Just now$/],
  ["2027-01-07T11:01:00Z", /^59 min ago$/],
  ["2027-01-07T00:41:00Z", /^Today, 0?9.41/],
  ["2027-01-06T14:59:00Z", /^Yesterday, /],
  ["2027-01-04T03:00:00Z", /^Monday, /],
  ["2026-12-24T03:00:00Z", /^Dec 24, 2026$/],
])("formats %s in Tokyo", (instant, expectedPattern) => {
  expect(formatPastInstant(instant, { now: new Date("2027-01-07T12:00:00Z"), timeZone: "Asia/Tokyo" })).toMatch(
    expectedPattern,
  );
});
