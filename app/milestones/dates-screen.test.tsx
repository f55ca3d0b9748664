import { MINUTE_MS } from "@lovesprig/core";
import { act, screen, waitFor } from "@testing-library/react-native";
import { StyleSheet } from "react-native";

import { renderApp } from "@/test/support/render-app";
import { advanceTimers, expectText, pressButton } from "@/test/support/screen-actions";
import { createPairedDevice, TestDevice } from "@/test/support/test-device";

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

it("lists the widget's date, then the others by what comes next, then finished countdowns", async () => {
  const { database, partner } = await openDates({
    Kiss: "2021-01-01",
    Met: "2020-01-01",
    Wedding: "2024-02-01",
    Moved: "2026-12-01",
  });
  database.saveMilestone(partner, { title: "Visit", date: "2027-01-20", kind: "countdown" });
  database.saveMilestone(partner, { title: "Noah", date: "1999-02-03", kind: "birthday" });
  for (const text of ["in 2 days", "Turns 28", "2,588 days since", "3 years today", "100 days on Mar 11, 2027"])
    await expectText(text);
  expect(screen.getAllByLabelText(/^Options for /).map(({ props }) => props.accessibilityLabel)).toEqual(
    ["Kiss", "Wedding", "Noah", "Moved", "Met", "Visit"].map((title) => `Options for ${title}`),
  );
});

it("adds a suggested countdown that does not repeat", async () => {
  const { database, user, device } = await createPairedDevice();
  await renderApp(device);
  act(() => device.platform.emitLink("lovesprig://dates"));
  await pressButton("Our next visit");
  await pressButton("Save");
  await expectText("On your widget");
  expect([...database.getCoupleRecord(user).milestones.values()]).toMatchObject([
    { title: "Our next visit", kind: "countdown", remindYearly: false },
  ]);
});

it("keeps a widget choice through an outage, the partner's additions and a new sign-in", async () => {
  const { server, database, user, partner, device } = await openDates({ Kiss: "2021-01-01", Trip: "2027-06-01" });
  const getWidgetTitle = ({ services }) => services.widgetSnapshot.getValue().nextMilestoneTitle;
  server.addFault({ route: "PUT /milestones/:id/widget", count: 1, dropsRequest: true });
  await pressButton("Options for Trip");
  await pressButton("Show on widget");
  await waitFor(() => expect(getWidgetTitle(device)).toBe("Trip"));

  database.saveMilestone(partner, { title: "Newest", date: "2022-01-01" });
  await waitFor(() => expect(device.services.preferences.getValue().widgetMilestoneId).toBeNull());
  const newDevice = await new TestDevice(server).signIn(user.username);
  await newDevice.services.sync.runBackgroundSync();
  expect([device, newDevice].map(getWidgetTitle)).toEqual(["Trip", "Trip"]);
});

it("celebrates each of today's dates on Home in turn, until it is dismissed", async () => {
  const { database, partner, device } = await createPairedDevice();
  database.saveMilestone(partner, { title: "Kiss", date: "2026-10-24" });
  database.saveMilestone(partner, { title: "Noah’s birthday", date: "1999-02-01", kind: "birthday" });
  await renderApp(device);
  await expectText("Kiss: 100 days today!");
  await pressButton("Dismiss the celebration");
  await expectText("Noah’s birthday is today!");
  await advanceTimers(MINUTE_MS);
  expect(screen.queryByText(/today!$/)).toBeNull();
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
    await openDates({ Kiss: "2021-01-01", Met: date });
    const [digits, paragraph] = [screen.getByText("100"), screen.getByText(/^(in 100 days|100 days since)$/)].map(
      ({ props }) => StyleSheet.flatten(props.style),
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
