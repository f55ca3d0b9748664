import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { BackHandler } from "react-native";

import { renderApp } from "@/test/support/render-app";
import { expectText, fillFields, pressButton } from "@/test/support/screen-actions";
import { createPairedDevice } from "@/test/support/test-device";

const DELETED_MESSAGE = "This date was just deleted. Save to add it again.";

beforeEach(() => jest.useFakeTimers({ now: new Date("2027-02-01T12:00:00Z") }));

async function openForm(buttonName: string) {
  const context = await createPairedDevice();
  const { database, partner, device } = context;
  const milestone = database.saveMilestone(partner, { title: "First kiss", date: "2026-10-24" });
  await renderApp(device);
  act(() => device.platform.emitLink("lovesprig://dates"));
  await expectText("On your widget");
  await pressButton(buttonName);
  return { ...context, milestone, listMilestones: () => [...database.getCoupleRecord(partner).milestones.values()] };
}

async function pickDate(date: string) {
  await pressButton("Date: ");
  await act(async () => fireEvent(screen.getByTestId("date-picker"), "change", date));
  fireEvent(screen.getByTestId("date-picker"), "close");
}

async function leaveForm(buttonName: string) {
  await pressButton(buttonName);
  await waitFor(() => expect(screen.queryAllByLabelText("Title").length).toBe(0));
}

it("creates one milestone with the latest fields when a save is retried after a lost response", async () => {
  const { server, milestone, listMilestones } = await openForm("New date");
  await fillFields({ Title: "Trip" });
  server.addFault({ route: "POST /milestones", count: 1, dropsResponse: true });
  await pressButton("Save");
  await expectText(/Can’t reach Lovesprig/);

  await fillFields({ Title: " Trip to Lisbon " });
  await pickDate("2027-02-13");
  await expectText("in 12 days");
  await leaveForm("Save");
  expect(listMilestones()).toMatchObject([milestone, { title: "Trip to Lisbon", date: "2027-02-13" }]);
});

it("follows the kind's default for repeating, until the user sets it", async () => {
  const { listMilestones } = await openForm("New date");
  const selectKind = (name: string) => act(async () => fireEvent.press(screen.getByRole("radio", { name })));
  await fillFields({ Title: "Noah" });
  await pickDate("1999-02-11");
  await selectKind("Countdown");
  await expectText("10,217 days since");
  await act(async () => fireEvent(screen.getByLabelText("Repeat and remind us every year"), "valueChange", true));
  await selectKind("Birthday");
  await expectText("Turns 28");
  await selectKind("Countdown");
  await expectText("in 10 days");
  await leaveForm("Save");
  expect(listMilestones()[1]).toMatchObject({ kind: "countdown", date: "1999-02-11", remindYearly: true });
});

it("refuses a blank title, an overlong title and an out-of-range year without a request", async () => {
  const { server } = await openForm("New date");
  await pressButton("Save");
  await expectText("Enter a title");
  await fillFields({ Title: "あ".repeat(41) });
  await pickDate("1899-12-31");
  await pressButton("Save");
  await expectText("Use at most 40 characters");
  await expectText("Choose a year from 1900 to 2100");
  expect(server.countRequests("POST /milestones")).toBe(0);
});

it("closes at once without changes, and asks before the hardware back button discards any", async () => {
  const addBackListener = jest.spyOn(BackHandler, "addEventListener");
  const { milestone, listMilestones } = await openForm("First kiss, ");
  await leaveForm("Close");

  await pressButton("First kiss, ");
  await fillFields({ Title: "Our day" });
  act(() => void addBackListener.mock.calls.findLast(([, listener]) => listener()));
  await expectText("Discard your changes?");
  await leaveForm("Discard");
  expect(listMilestones()).toEqual([milestone]);
});

it("keeps both the user's edit and the partner's concurrent edit of another field", async () => {
  const { database, partner, milestone, listMilestones } = await openForm("First kiss, ");
  await fillFields({ Title: "Our day" });
  database.saveMilestone(partner, { ...milestone, date: "2026-10-25" });
  await expectText("October 25, 2026");
  await pressButton("Close");
  await pressButton("Keep editing");
  await leaveForm("Save");
  expect(listMilestones()).toMatchObject([{ title: "Our day", date: "2026-10-25" }]);
});

it.each(["an event", "the failed save"])(
  "offers to add a milestone again when %s reports its deletion",
  async (source) => {
    const { server, database, partner, milestone, listMilestones } = await openForm("First kiss, ");
    await fillFields({ Title: "Our day" });
    const isEventLost = source === "the failed save";
    for (const connection of server.connections) connection.isSilent = isEventLost;
    database.deleteMilestone(partner, milestone.id);
    if (isEventLost) await pressButton("Save");
    await expectText(DELETED_MESSAGE);
    expect(listMilestones()).toEqual([]);

    await leaveForm("Save");
    expect(listMilestones()).toMatchObject([{ title: "Our day", date: "2026-10-24" }]);
  },
);
