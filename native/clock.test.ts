import { formatTimeOfDay } from "@/services/formatting/format-time";
import { localization, setAppState } from "@/test/fakes/native";

import { createClock } from "./clock";
import { createLifecycle } from "./lifecycle";

it("reports the new time and zone on returning to the foreground after travel", () => {
  const clock = createClock(createLifecycle());
  const readings: string[][] = [];
  clock.subscribe(() => readings.push([clock.getNow().toISOString(), clock.getTimeZone()]));
  const options = new Intl.DateTimeFormat("en", { timeZone: "Pacific/Chatham" }).resolvedOptions();
  expect(clock.getTimeZone()).toBe(new Intl.DateTimeFormat().resolvedOptions().timeZone);

  setAppState("background");
  jest.useFakeTimers({ now: Date.parse("2027-06-01T00:00:00Z") });
  jest.spyOn(Intl.DateTimeFormat.prototype, "resolvedOptions").mockReturnValue(options);
  setAppState("active");

  expect(readings).toEqual([["2027-06-01T00:00:00.000Z", "Pacific/Chatham"]]);
});

it("follows the system's 24-hour switch at start-up and on returning from the settings", () => {
  const formatTimes = () =>
    [0, 21].map((hour) => formatTimeOfDay({ date: "2027-01-01", hour, minute: 5 }).replace(/\s/, " "));
  localization.getCalendars.mockReturnValue([{ uses24hourClock: true }]);
  const readings: string[][] = [];
  createClock(createLifecycle()).subscribe(() => readings.push(formatTimes()));
  expect(formatTimes()).toEqual(["00:05", "21:05"]);

  setAppState("background");
  localization.getCalendars.mockReturnValue([{ uses24hourClock: false }]);
  setAppState("active");
  expect(readings).toEqual([["12:05 AM", "9:05 PM"]]);
});
