import { HOUR_MS, MAX_DELIVERY_DELAY_MS, MINUTE_MS } from "@lovesprig/core";

import { createPairedDevice, TestDevice } from "@/test/support/test-device";

const MORNING = "2027-03-02T08:00:00.000Z";
const EVENING = "2027-03-02T18:00:00.000Z";

beforeEach(() => jest.useFakeTimers({ now: new Date("2027-03-02T07:00:00Z") }));

async function setUpSender() {
  const { device, database, user, ...rest } = await createPairedDevice();
  /** Lets retries finish, and checks that the phone agrees with the server. */
  async function expectSchedule(expectedTimes: string[], expectedNoteIds: string[] = []) {
    await jest.advanceTimersByTimeAsync(MINUTE_MS);
    expect(database.listScheduledNotes(user).map(({ deliverAt }) => deliverAt)).toEqual(expectedTimes);
    expect(device.getData().schedule?.notes).toEqual(database.listScheduledNotes(user));
    expect(device.listNoteIds()).toEqual(expectedNoteIds);
    expect(device.getScope().outbox.entries.getValue()).toEqual([]);
  }
  return { ...rest, device, database, user, expectSchedule, isOnline: device.platform.state.isOnline };
}

it("schedules offline and across a restart, with the time that was chosen last, and keeps the render", async () => {
  const { device, isOnline, expectSchedule } = await setUpSender();
  isOnline.setValue(false);
  const noteId = await device.sendNote({ deliverAt: MORNING });
  await device.services.schedule.rescheduleNote(noteId, EVENING);
  await device.restartApp();
  isOnline.setValue(true);

  await expectSchedule([EVENING]);
  expect(await device.getScope().images.getCachedImageUri(noteId, "thumbnail")).not.toBeNull();
  expect(device.getData().plant?.growthPoints).toBe(0);
});

it("sends a note whose time passed offline on reconnection", async () => {
  const { device, isOnline, expectSchedule } = await setUpSender();
  isOnline.setValue(false);
  const noteId = await device.sendNote({ deliverAt: MORNING });
  await jest.advanceTimersByTimeAsync(2 * HOUR_MS);
  isOnline.setValue(true);
  await expectSchedule([], [noteId]);
});

describe.each([
  ["whose response was lost", { dropsResponse: true }],
  ["that is in flight", { delayMs: 1000 }],
  ["that has succeeded", {}],
])("after a post %s", (_name, fault) => {
  async function postNote() {
    const sender = await setUpSender();
    sender.server.addFault({ route: "POST /notes/scheduled", count: 1, ...fault });
    const noteId = await sender.device.sendNote({ deliverAt: MORNING });
    await jest.advanceTimersByTimeAsync(100);
    expect(sender.database.listScheduledNotes(sender.user)).toHaveLength(1);
    return { noteId, schedule: sender.device.services.schedule, expectSchedule: sender.expectSchedule };
  }

  it("reschedules", async () => {
    const { noteId, schedule, expectSchedule } = await postNote();
    await schedule.rescheduleNote(noteId, EVENING);
    await expectSchedule([EVENING]);
  });

  it("sends now", async () => {
    const { noteId, schedule, expectSchedule } = await postNote();
    await schedule.sendNoteNow(noteId);
    await expectSchedule([], [noteId]);
  });

  it("cancels", async () => {
    const { noteId, schedule, expectSchedule } = await postNote();
    await schedule.cancelNote(noteId);
    await expectSchedule([]);
  });
});

it("refuses offline to cancel a note that the server would still deliver", async () => {
  const { device, isOnline, expectSchedule } = await setUpSender();
  const noteId = await device.sendNote({ deliverAt: MORNING });
  await expectSchedule([MORNING]);
  isOnline.setValue(false);
  await expect(device.services.schedule.cancelNote(noteId)).rejects.toThrow();
  await expectSchedule([MORNING]);
});

it("follows the user's other phone, and the delivery", async () => {
  const { server, database, user, expectSchedule } = await setUpSender();
  const noteId = await (await new TestDevice(server).signIn(user.username)).sendNote({ deliverAt: MORNING });
  await expectSchedule([MORNING]);
  database.deliverScheduledNote(user, noteId);
  await expectSchedule([], [noteId]);
});

it("refreshes the recipient's phone at the delivery without any event, and shows nothing before", async () => {
  const { database, partner, device } = await createPairedDevice();
  const { id } = database.scheduleNote(partner, MORNING);
  await device.services.sync.runBackgroundSync();
  expect(device.getData().schedule).toEqual({ notes: [], nextDeliveryAt: MORNING });

  await jest.advanceTimersByTimeAsync(HOUR_MS);
  jest.spyOn(database, "publishEvents").mockImplementation(() => {});
  database.deliverScheduledNote(partner, id);
  await jest.advanceTimersByTimeAsync(MAX_DELIVERY_DELAY_MS - 1);
  expect(device.services.widgetSnapshot.getValue().noteId).toBeNull();

  await jest.advanceTimersByTimeAsync(100);
  expect(device.services.widgetSnapshot.getValue().noteId).toBe(id);
  expect(device.getData().schedule).toEqual({ notes: [] });
});
