import { MINUTE_MS } from "@lovesprig/core";
import { act, screen } from "@testing-library/react-native";
import { StyleSheet } from "react-native";

import { renderApp } from "@/test/support/render-app";
import { advanceTimers, expectText, pressButton } from "@/test/support/screen-actions";
import { createPairedDevice } from "@/test/support/test-device";

beforeEach(() => jest.useFakeTimers({ now: new Date("2027-02-01T23:59:00Z") }));

async function openDates(dateByTitle: Record<string, string>) {
  const context = await createPairedDevice();
  for (const [title, date] of Object.entries(dateByTitle))
    context.database.saveMilestone(context.partner, { title, date });
  await renderApp(context.device);
  act(() => context.device.platform.emitLink("lovesprig://dates"));
  await expectText("On your widget");
  return context;
}

it("lists the widget's date, then upcoming dates, then past dates, each nearest first", async () => {
  await openDates({
    Met: "2020-01-01",
    Trip: "2027-06-01",
    Moved: "2026-01-01",
    Dinner: "2027-02-01",
    Kiss: "2021-01-01",
  });
  expect(screen.getAllByLabelText(/^Options for /).map(({ props }) => props.accessibilityLabel)).toEqual(
    ["Kiss", "Dinner", "Trip", "Moved", "Met"].map((title) => `Options for ${title}`),
  );
});

it("advances the count when midnight passes with the screen open", async () => {
  await openDates({ Kiss: "2026-10-24" });
  await expectText("100 days since");
  await advanceTimers(MINUTE_MS);
  await expectText("101 days since");
});

it("shows why a deletion failed, and deletes on a retry", async () => {
  const { server } = await openDates({ Kiss: "2026-10-24" });
  server.addFault({ route: "DELETE /milestones/:id", count: 1, errorCode: "UNAVAILABLE" });
  await pressButton("Options for Kiss");
  await pressButton("Delete");
  await expectText("Delete this date?");
  expect(server.countRequests("DELETE /milestones/:id")).toBe(0);

  await pressButton("Delete");
  await expectText(/unavailable right now/);
  await pressButton("Delete");
  await expectText("Add your first date");
});

it.each(["2026-10-24", "2027-05-12"])(
  "gives the count for %s a line height at which iOS does not clip its digits",
  async (date) => {
    await openDates({ Met: date, Kiss: "2021-01-01" });
    const [digits, paragraph] = [screen.getByText("100"), screen.getByText(/100\sdays/)].map(({ props }) =>
      StyleSheet.flatten(props.style),
    );
    const [descentEm, digitHeightEm] = [0.353, 0.72];
    expect(digits.fontSize).toBeGreaterThan(paragraph.fontSize);
    // iOS takes the line height from the paragraph's first span.
    for (const { lineHeight } of [digits, paragraph])
      expect(lineHeight).toBeGreaterThanOrEqual((descentEm + digitHeightEm) * digits.fontSize);
  },
);

it("does not promise a reminder while notifications are denied", async () => {
  const { database, partner, device } = await createPairedDevice(
    ({ notifications }) => (notifications.grantsPermission = false),
  );
  database.saveMilestone(partner, { title: "Trip", date: "2027-06-01", remindYearly: true });
  await renderApp(device);
  act(() => device.platform.emitLink("lovesprig://dates"));
  await expectText("Notifications are off");
});
