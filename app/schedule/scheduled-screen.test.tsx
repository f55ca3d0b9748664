import { MAX_SCHEDULED_NOTE_COUNT } from "@lovesprig/core";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { layOutCapture, layOutNote, mockCapture } from "@/test/support/editor-actions";
import { renderApp } from "@/test/support/render-app";
import { advanceTimers, expectText, pressButton, queryButton } from "@/test/support/screen-actions";
import { createDraft, createPairedDevice } from "@/test/support/test-device";

jest.mock("react-native-view-shot", () => ({ captureRef: jest.fn() }));

const MORNING = "2027-01-10T07:00:00.000Z";
const NIGHT_HINT = /^It’s 3:30\sAM for Noah/;

beforeEach(() => jest.useFakeTimers({ now: new Date("2027-01-10T02:30:00Z") }));

async function openApp(prepareServer?) {
  const setup = await createPairedDevice();
  const { device, database, user, partner } = setup;
  partner.timeZone = "Europe/Berlin";
  prepareServer?.(setup);
  await device.services.sync.runBackgroundSync();
  await device.getScope().drafts.saveDraft(createDraft());
  mockCapture(device);
  await renderApp(device);
  const expectTimes = (expectedTimes: string[]) =>
    waitFor(() => expect(database.listScheduledNotes(user).map(({ deliverAt }) => deliverAt)).toEqual(expectedTimes));
  return { ...setup, expectTimes };
}

async function openCanvas() {
  await pressButton("Draw");
  await layOutNote();
}

async function pressRow(title: string) {
  fireEvent.press(await screen.findByText(title));
}

async function pickValue(fieldName: string, value: string) {
  await pressRow(fieldName);
  fireEvent(screen.getByTestId("date-picker"), "change", value);
}

it("suggests the morning during the partner's night, for a few seconds, and schedules it", async () => {
  const { expectTimes, device } = await openApp();
  await openCanvas();
  await expectText(NIGHT_HINT);
  await advanceTimers(8000);
  expect(screen.queryByText(NIGHT_HINT)).toBeNull();

  await pressButton("Send later");
  await expectText(/^Today, 8:00\sAM for Noah\sToday, 7:00\sAM for you$/);
  await pressRow("Noah’s morning");
  await layOutCapture();

  await expectTimes([MORNING]);
  await expectText("1 note scheduled");
  expect(screen.queryByTestId("own-note-status")).toBeNull();
  expect(await device.getScope().drafts.loadDraft("drawing")).toBeNull();
});

it("reschedules to a date's morning or to any future time on either clock, then sends now", async () => {
  const { expectTimes, device } = await openApp(({ database, user }) => {
    database.scheduleNote(user, MORNING);
    database.saveMilestone(user, { title: "Lisbon", date: "2027-07-01", kind: "countdown" });
  });
  await pressRow("1 note scheduled");
  await pressButton("Reschedule");
  await pressRow("Lisbon");
  await expectTimes(["2027-07-01T06:00:00.000Z"]);
  await waitFor(() => expect(screen.queryByText("Pick a date and time")).toBeNull());

  await pressButton("Reschedule");
  await pressRow("Pick a date and time");
  await pickValue("Date", "2027-01-09");
  await expectText("That time has passed. Pick a later one.");
  expect(queryButton("Schedule")).toBeDisabled();
  fireEvent(screen.getByLabelText("Use Noah’s time zone"), "valueChange", false);
  await pickValue("Date", "2027-01-12");
  await pickValue("Time", "21:45");
  await pressButton("Schedule");
  await expectTimes(["2027-01-12T21:45:00.000Z"]);
  await waitFor(() => expect(queryButton("Schedule")).toBeNull());

  await pressButton("Send now");
  await expectText("Send this note now?");
  fireEvent.press(screen.getAllByText("Send now").at(-1));
  await expectText("Nothing is waiting");
  await waitFor(() => expect(device.listNoteIds()).toHaveLength(1));
});

it("reports a cancellation that fails, and cancels on the next try", async () => {
  const { server, expectTimes } = await openApp(({ database, user }) => database.scheduleNote(user, MORNING));
  server.addFault({ route: "DELETE /notes/:id", count: 1, dropsRequest: true });
  await pressRow("1 note scheduled");
  await pressButton("Cancel note");
  await pressRow("Cancel note");
  await expectText(/^Can’t reach Lovesprig/);
  await expectTimes([MORNING]);

  await pressRow("Cancel note");
  await expectText("Nothing is waiting");
  await expectTimes([]);
});

it("keeps a refused note, with its reason and Retry", async () => {
  const { server, device, expectTimes } = await openApp();
  server.addFault({ route: "POST /notes/scheduled", count: 1, errorCode: "QUOTA_EXCEEDED" });
  await act(() => device.sendNote({ deliverAt: MORNING }));
  await pressRow("A note couldn’t be scheduled");
  await expectText(/^There’s no room for this note/);
  await pressButton("Retry");
  await expectTimes([MORNING]);
  await expectText("Arrives even if your phone is off");
});

it("explains the limit before the draft leaves the editor", async () => {
  await openApp(({ database, user }) => {
    for (let index = 0; index < MAX_SCHEDULED_NOTE_COUNT; index++) database.scheduleNote(user, MORNING);
  });
  await openCanvas();
  await pressButton("Send later");
  await expectText(/^You have 50 notes waiting/);
  expect(screen.queryByText("Noah’s morning")).toBeNull();
});

it("offers nothing, and asks for no schedule, on a server of API level 1", async () => {
  const { server } = await openApp(({ server }) => {
    server.jsonReplacer = (key, value) => (key === "apiLevel" ? undefined : value);
    server.requestLog.length = 0;
  });
  await openCanvas();
  expect([queryButton("Send later"), screen.queryByText(NIGHT_HINT)]).toEqual([null, null]);
  expect(server.countRequests("GET /notes/scheduled")).toBe(0);
});
