import { setAppState } from "@/test/fakes/native";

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
