import fc from "fast-check";
import { expect, it } from "vitest";

import { addCalendarDays, getInstantAtLocalHour } from "./calendar";
import { DAY_MS } from "./limits";
import { advancePlant, applyNote, createStoredPlant, evaluatePlant } from "./plant";
import { addStreakNote, applyStreakTimeZones, EMPTY_STREAK_HISTORY, getLiveStreak } from "./streak";

const [SYDNEY, LONDON, LOS_ANGELES, TOKYO] = ["Australia/Sydney", "Europe/London", "America/Los_Angeles", "Asia/Tokyo"];

const zoneArbitrary = fc.constantFrom(
  SYDNEY,
  LONDON,
  LOS_ANGELES,
  TOKYO,
  "America/Santiago",
  "Asia/Kathmandu",
  "Pacific/Kiritimati",
  "Pacific/Pago_Pago",
);
/** Each precedes a clock change in one of the zones. */
const startDateArbitrary = fc.constantFrom("2027-03-10", "2027-03-25", "2027-04-01", "2027-09-01", "2027-10-29");
const dayFractionsArbitrary = fc.array(fc.double({ min: 0, max: 0.9999, noNaN: true }), {
  minLength: 1,
  maxLength: 12,
  size: "max",
});

function addNotes(instants, timeZones, history = EMPTY_STREAK_HISTORY) {
  return instants.reduce(
    (result, instant) => addStreakNote(result, timeZones, new Date(instant), new Date(instant)),
    history,
  );
}

const countDays = (history, instant) => getLiveStreak(history, new Date(instant))?.dayCount ?? 0;
const getMidnightMs = (startDate, dayIndex, timeZone) =>
  getInstantAtLocalHour(addCalendarDays(startDate, dayIndex), 0, timeZone).getTime();

/** Returns one instant on each consecutive day in `timeZone`. */
function listDailyInstants(startDate, dayFractions, timeZone) {
  return dayFractions.map((fraction, dayIndex) => {
    const [startMs, endMs] = [dayIndex, dayIndex + 1].map((index) => getMidnightMs(startDate, index, timeZone));
    return Math.floor(startMs + fraction * (endMs - startMs));
  });
}

it("continues a streak from Sydney with a note from London", () => {
  const mornings = [11, 12, 13, 14, 15, 16].map((day) => `2027-01-${day}T08:00+11:00`);
  const history = addNotes([...mornings, "2027-01-17T20:00+11:00"], [SYDNEY, LONDON]);
  const evening = "2027-01-18T18:00Z";
  expect(countDays(history, evening)).toBe(7);
  expect(countDays(addNotes([evening], [LONDON, SYDNEY], history), evening)).toBe(8);
});

it("survives a flight across the date line", () => {
  const history = applyStreakTimeZones(
    addNotes(
      [1, 2, 3, 4, 5].map((day) => `2027-01-0${day}T22:00-08:00`),
      [LOS_ANGELES, LOS_ANGELES],
    ),
    [SYDNEY, SYDNEY],
  );
  const arrival = "2027-01-07T09:00+11:00";
  expect(countDays(history, arrival)).toBe(5);
  expect(countDays(addNotes([arrival], [SYDNEY, SYDNEY], history), arrival)).toBe(6);
});

it("ignores the recipient's midnight", () => {
  const instants = ["2027-01-10T06:55-08:00", "2027-01-10T07:05-08:00"];
  expect(countDays(addNotes(instants, [LOS_ANGELES, TOKYO]), instants[1])).toBe(1);
});

it("expires on a phone at the instant that the server names, and keeps the best count", () => {
  const member = { id: "member", timeZone: TOKYO };
  const now = new Date("2027-06-02T08:00+09:00");
  const storedPlant = applyNote(createStoredPlant(now), member, member, now);
  const expiry = new Date("2027-06-04T00:00+09:00");
  for (const instant of [new Date(expiry.getTime() - 1), expiry])
    expect(advancePlant(evaluatePlant(storedPlant, now), instant)).toEqual(evaluatePlant(storedPlant, instant));
  expect(evaluatePlant(storedPlant, now).streakExpiresAt).toBe(expiry.toISOString());
  expect(evaluatePlant(storedPlant, expiry)).toMatchObject({ streakDays: 0, bestStreakDays: 1 });
});

it("counts consecutive calendar days in one shared zone", () => {
  fc.assert(
    fc.property(
      zoneArbitrary,
      startDateArbitrary,
      dayFractionsArbitrary,
      fc.nat(),
      (timeZone, startDate, dayFractions, seed) => {
        const instants = listDailyInstants(startDate, [...dayFractions, 0.5], timeZone);
        const missedIndex = seed % dayFractions.length;
        const history = addNotes(instants.toSpliced(missedIndex, 1), [timeZone, timeZone]);
        const expiryMs = getMidnightMs(startDate, instants.length + 1, timeZone);
        const expectedCount = dayFractions.length - missedIndex;
        expect([countDays(history, expiryMs - 1), countDays(history, expiryMs)]).toEqual([expectedCount, 0]);
        expect(history.bestDayCount).toBe(Math.max(expectedCount, missedIndex));
      },
    ),
  );
});

it("counts each date once when one, the other or both partners write on it", () => {
  const writersArbitrary = fc.infiniteStream(fc.constantFrom([0], [1], [0, 1]));
  fc.assert(
    fc.property(
      zoneArbitrary,
      zoneArbitrary,
      startDateArbitrary,
      dayFractionsArbitrary,
      writersArbitrary,
      (firstZone, secondZone, startDate, dayFractions, writers) => {
        const zones = [firstZone, secondZone];
        const instants = zones.map((zone) => listDailyInstants(startDate, dayFractions, zone));
        const notes = dayFractions
          .flatMap((_, dayIndex) =>
            writers.next().value.map((sender) => ({ dayIndex, sender, instant: instants[sender][dayIndex] })),
          )
          .sort((left, right) => left.instant - right.instant);
        let history = EMPTY_STREAK_HISTORY;
        const countedDayIndexes = [-1];
        for (const { dayIndex, sender, instant } of notes) {
          history = addNotes([instant], [zones[sender], zones[1 - sender]], history);
          if (dayIndex > countedDayIndexes.at(-1)) countedDayIndexes.push(dayIndex);
          expect(countDays(history, instant)).toBe(countedDayIndexes.length - 1);
          expect(history.segments.length).toBeLessThan(7);
        }
      },
    ),
  );
});

it("gives the same streak when notes arrive up to 24 h late and in another order", () => {
  const noteArbitrary = fc.record({ offsetMs: fc.nat(8 * DAY_MS), delayMs: fc.nat(DAY_MS), isReversed: fc.boolean() });
  fc.assert(
    fc.property(
      zoneArbitrary,
      zoneArbitrary,
      startDateArbitrary,
      fc.array(fc.noBias(noteArbitrary), { minLength: 1 }),
      (firstZone, secondZone, startDate, notes) => {
        const computeStreak = (getDelayMs) => {
          const arrivals = notes.map((note) => {
            const sentAtMs = Date.parse(startDate) + note.offsetMs;
            return [
              note.isReversed ? [secondZone, firstZone] : [firstZone, secondZone],
              new Date(sentAtMs),
              new Date(sentAtMs + getDelayMs(note)),
            ];
          });
          const history = arrivals
            .sort((left, right) => left[2] - right[2])
            .reduce((result, arrival) => addStreakNote(result, ...arrival), EMPTY_STREAK_HISTORY);
          return getLiveStreak(history, new Date(0));
        };
        expect(computeStreak(({ delayMs }) => delayMs)).toEqual(computeStreak(() => 0));
      },
    ),
  );
});

it("keeps the count, and lasts through the next day in both the old and the new zone, after travel", () => {
  fc.assert(
    fc.property(
      zoneArbitrary,
      zoneArbitrary,
      startDateArbitrary,
      dayFractionsArbitrary,
      (homeZone, newZone, startDate, dayFractions) => {
        const history = addNotes(listDailyInstants(startDate, dayFractions, homeZone), [homeZone, homeZone]);
        const expiryMs = Math.max(
          ...[homeZone, newZone].map((zone) => getMidnightMs(startDate, dayFractions.length + 1, zone)),
        );
        const movedHistory = applyStreakTimeZones(history, [newZone, newZone]);
        expect([countDays(movedHistory, expiryMs - 1), countDays(movedHistory, expiryMs)]).toEqual([
          dayFractions.length,
          0,
        ]);
      },
    ),
  );
});

it("clamps the time of a phone whose clock is wrong", () => {
  const now = new Date("2027-06-10T12:00Z");
  const getLastDate = (sentAt) =>
    getLiveStreak(addStreakNote(EMPTY_STREAK_HISTORY, ["UTC", "UTC"], new Date(sentAt), now), now).lastDate;
  expect(["2001-01-01", "2099-01-01"].map(getLastDate)).toEqual(["2027-06-09", "2027-06-10"]);
});
