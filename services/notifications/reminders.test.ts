import { addCalendarDays, getLocalTime, HOUR_MS } from "@lovesprig/core";
import fc from "fast-check";

import { createPairedDevice } from "@/test/support/test-device";

import { MAX_REMINDER_COUNT, planReminders } from "./plan-reminders";

const NOW = new Date("2027-01-07T12:00:00Z");
const INPUT = {
  user: { notifyDates: true, notifyPlant: true },
  milestones: [],
  plant: null,
  outboxEntries: [],
  deliveredAtById: {},
  now: NOW,
  timeZone: "UTC",
};
const PLANT = { name: "Fern", health: 45, updatedAt: NOW.toISOString() };
const LEAP_DAY = { id: "leap-day", kind: "anniversary", title: "First date", date: "2024-02-29", remindYearly: true };

describe("planReminders", () => {
  it("reminds of February 29 at 09:00 on February 27 and 28, and on 28 and 29 in a leap year", () => {
    const reminders = planReminders({ ...INPUT, milestones: [LEAP_DAY], timeZone: "America/Los_Angeles" });
    expect(reminders.slice(0, 4).map(({ triggerAt, body }) => [triggerAt, body])).toEqual([
      ["2027-02-27T17:00:00.000Z", "3 years tomorrow"],
      ["2027-02-28T17:00:00.000Z", "3 years today"],
      ["2028-02-28T17:00:00.000Z", "4 years tomorrow"],
      ["2028-02-29T17:00:00.000Z", "4 years today"],
    ]);
  });

  it.each([
    ["anniversary", "3 years tomorrow", "lovesprig://canvas/anniversary"],
    ["birthday", "It’s tomorrow", "lovesprig://canvas/birthday"],
    ["countdown", "It’s tomorrow", "lovesprig://canvas"],
  ])("leads from the reminder of a %s to its card", (kind, body, url) => {
    expect(planReminders({ ...INPUT, milestones: [{ ...LEAP_DAY, kind }] })[0]).toMatchObject({ body, url });
  });

  it("obeys remindYearly, notifyDates and notifyPlant", () => {
    const listChannels = (overrides) => [
      ...new Set(
        planReminders({ ...INPUT, milestones: [LEAP_DAY], plant: PLANT, ...overrides }).map(({ channel }) => channel),
      ),
    ];
    expect(listChannels({})).toEqual(["plant", "dates"]);
    expect(listChannels({ milestones: [{ ...LEAP_DAY, remindYearly: false }] })).toEqual(["plant"]);
    expect(listChannels({ user: { notifyDates: false, notifyPlant: true } })).toEqual(["plant"]);
    expect(listChannels({ user: { notifyDates: true, notifyPlant: false } })).toEqual(["dates"]);
  });

  it("plans the plant's reminder for the hour in which health reaches 39", () => {
    expect(planReminders({ ...INPUT, plant: PLANT })).toMatchObject([
      { title: "Fern may be thirsty", triggerAt: "2027-01-07T18:00:00.000Z", url: "lovesprig://garden" },
    ]);
  });

  it("plans at most 60 distinct reminders, each milestone's at 09:00 local time", () => {
    const milestonesArbitrary = fc.array(fc.nat(4000), { maxLength: 40, size: "max" }).map((dayCounts) =>
      dayCounts.map((dayCount, index) => ({
        ...LEAP_DAY,
        id: String(index),
        date: addCalendarDays("2020-01-01", dayCount),
      })),
    );
    fc.assert(
      fc.property(
        milestonesArbitrary,
        fc.constantFrom("Asia/Tokyo", "Europe/Berlin", "America/Santiago"),
        (milestones, timeZone) => {
          const [plantReminder, ...reminders] = planReminders({ ...INPUT, plant: PLANT, milestones, timeZone });
          expect(plantReminder.channel).toBe("plant");
          expect(reminders.length).toBeLessThan(MAX_REMINDER_COUNT);
          expect(new Set(reminders.map(({ identifier }) => identifier)).size).toBe(reminders.length);
          for (const { triggerAt } of reminders)
            expect(getLocalTime(new Date(triggerAt), timeZone)).toMatchObject({ hour: 9, minute: 0 });
        },
      ),
      { numRuns: 25 },
    );
  });
});

describe("reconcileReminders", () => {
  let database, user, partner, device, notifications;

  async function syncAt(elapsedHours, change = () => {}) {
    jest.setSystemTime(NOW.getTime() + elapsedHours * HOUR_MS);
    change();
    await device.services.sync.runBackgroundSync();
  }

  const listTriggerHours = (channel) =>
    [...notifications.scheduled.values()]
      .filter((reminder) => reminder.channel === channel)
      .map(({ triggerAt }) => (Date.parse(triggerAt) - NOW.getTime()) / HOUR_MS);

  function deliverDueReminders(elapsedHours) {
    jest.setSystemTime(NOW.getTime() + elapsedHours * HOUR_MS);
    for (const reminder of notifications.scheduled.values()) {
      if (Date.parse(reminder.triggerAt) > Date.now()) continue;
      notifications.scheduled.delete(reminder.identifier);
      notifications.showNotification(reminder);
    }
  }
  const saveAnniversary = () =>
    database.saveMilestone(partner, { title: "Anniversary", date: "2020-01-09", remindYearly: true });

  beforeEach(async () => {
    jest.useFakeTimers({ now: NOW });
    ({ database, user, partner, device } = await createPairedDevice());
    ({ notifications } = device.platform);
  });

  it("keeps a due reminder that is not yet delivered, and does not repeat a delivered one", async () => {
    await syncAt(0, () =>
      database.saveMilestone(partner, { title: "Anniversary", date: "2020-01-09", remindYearly: true }),
    );
    expect(listTriggerHours("dates").slice(0, 2)).toEqual([21, 45]);
    const scheduleSpy = jest.spyOn(notifications, "scheduleNotification");
    await syncAt(21.1);
    expect(listTriggerHours("dates").slice(0, 2)).toEqual([21, 45]);
    notifications.scheduled.delete(
      [...notifications.scheduled.keys()].find((identifier) => identifier.endsWith("2027-01-08")),
    );
    await syncAt(21.2);
    expect(listTriggerHours("dates")[0]).toBe(45);
    expect(scheduleSpy).not.toHaveBeenCalled();
  });

  it("follows a new title, a new time zone and a deletion", async () => {
    const milestone = database.saveMilestone(partner, { title: "Anniversary", date: "2020-01-09", remindYearly: true });
    await syncAt(0);
    device.platform.state.timeZone.setValue("Asia/Tokyo");
    await syncAt(0, () => database.saveMilestone(partner, { ...milestone, title: "Wedding" }));
    expect(listTriggerHours("dates").slice(0, 2)).toEqual([12, 36]);
    expect([...notifications.scheduled.values()].map(({ title }) => title)).not.toContain("Anniversary");
    await syncAt(0, () => database.deleteMilestone(partner, milestone.id));
    expect(listTriggerHours("dates")).toEqual([]);
  });

  it("defers the plant's next reminder to 24 h after the last, also across a new sign-in", async () => {
    deliverDueReminders(61);
    await syncAt(62);
    expect(notifications.presentedIdentifiers.size).toBe(1);
    // Health rises from 35 to 50, so the plant is thirsty again 15 h after the first reminder.
    await syncAt(65, () => database.createNote(user));
    expect(notifications.presentedIdentifiers.size).toBe(0);
    expect(listTriggerHours("plant")).toEqual([85]);
    await device.services.account.signOut();
    await device.signIn(user.username);
    expect(listTriggerHours("plant")).toEqual([85]);
    await syncAt(66, () => database.createNote(partner));
    expect(listTriggerHours("plant")).toEqual([91]);
  });

  it("does not repeat a reminder after a flight from Tokyo to Los Angeles", async () => {
    device.platform.state.timeZone.setValue("Asia/Tokyo");
    await syncAt(0, saveAnniversary);
    deliverDueReminders(12);
    device.platform.state.timeZone.setValue("America/Los_Angeles");
    await syncAt(24);
    deliverDueReminders(60);
    expect(notifications.history.map(({ body }) => body)).toEqual(["7 years tomorrow", "7 years today"]);
  });

  it.each([true, false])(
    "shows each reminder once when the clock is set 72 h ahead and back (delivered early: %s)",
    async (isDeliveredEarly) => {
      await syncAt(0, saveAnniversary);
      if (isDeliveredEarly) deliverDueReminders(72);
      await syncAt(72);
      await syncAt(1);
      deliverDueReminders(100);
      expect(notifications.history.map(({ channel }) => channel).sort()).toEqual(["dates", "dates", "plant"]);
    },
  );

  it("schedules every reminder again when the system has lost them", async () => {
    await syncAt(0, saveAnniversary);
    const reminders = new Map(notifications.scheduled);
    notifications.scheduled.clear();
    await syncAt(1);
    expect(notifications.scheduled).toEqual(reminders);
  });
});
