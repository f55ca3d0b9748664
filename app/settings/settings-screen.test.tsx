import { DAY_MS, SECOND_MS } from "@lovesprig/core";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { renderApp } from "@/test/support/render-app";
import {
  acknowledgeConsequences,
  advanceTimers,
  expectText,
  fillFields,
  pressButton,
  queryButton,
} from "@/test/support/screen-actions";
import { createPairedDevice, type TestDevice } from "@/test/support/test-device";

beforeEach(() => jest.useFakeTimers());

async function openSettings(device: TestDevice) {
  await renderApp(device);
  await pressButton("Settings");
}

/** Queries by props, because the testing library does not recognise Android's native switch. */
function getSwitch(name: string) {
  return screen.UNSAFE_getByProps({ accessibilityLabel: name });
}

function getSwitchValues() {
  return ["New notes", "Anniversaries", "Plant reminders"].map((name) => getSwitch(name).props.value);
}

async function setSwitch(name: string, value: boolean) {
  fireEvent(getSwitch(name), "valueChange", value);
  await advanceTimers(1);
}

describe("notification switches", () => {
  it("change before the response, and the last of several quick changes wins", async () => {
    const { server, user, device } = await createPairedDevice();
    await openSettings(device);
    expect(device.platform.notifications.scheduled.size).toBe(1);
    server.addFault({ route: "PATCH /me", delayMs: SECOND_MS });
    for (const value of [false, true, false]) await setSwitch("Plant reminders", value);
    await setSwitch("New notes", false);
    expect(getSwitchValues()).toEqual([false, true, false]);
    await advanceTimers(5 * SECOND_MS);
    expect(getSwitchValues()).toEqual([false, true, false]);
    expect(user).toMatchObject({ notifyNotes: false, notifyDates: true, notifyPlant: false });
    expect(device.platform.notifications.scheduled.size).toBe(0);
  });

  it("revert with a message when saving fails", async () => {
    const { server, device } = await createPairedDevice();
    await openSettings(device);
    server.addFault({ route: "PATCH /me", delayMs: SECOND_MS, errorCode: "UNAVAILABLE" });
    await setSwitch("Anniversaries", false);
    expect(getSwitchValues()).toEqual([true, false, true]);
    await advanceTimers(SECOND_MS);
    await expectText(/^Not saved/);
    expect(getSwitchValues()).toEqual([true, true, true]);
    expect(screen.queryByText("Instant delivery")).toBeNull();
  });

  it("include instant delivery where it is supported", async () => {
    const { device } = await createPairedDevice(({ background }) => (background.supportsInstantDelivery = true));
    await openSettings(device);
    await setSwitch("Instant delivery", true);
    expect(device.platform.state.backgroundSettings?.isInstantDeliveryEnabled).toBe(true);
  });
});

describe("denied notification permission", () => {
  it("is requested again when the system allows it", async () => {
    const { device } = await createPairedDevice(({ notifications }) => (notifications.grantsPermission = false));
    await openSettings(device);
    device.platform.notifications.grantsPermission = true;
    await pressButton("Enable notifications");
    await waitFor(() => expect(queryButton("Enable notifications")).not.toBeOnTheScreen());
    expect(device.platform.state.openSettingsCount).toBe(0);
    expect(device.services.session.getValue()?.pushToken).toEqual(expect.any(String));
  });

  it("otherwise opens the system settings, and is checked again on return", async () => {
    const { device } = await createPairedDevice(({ notifications }) => (notifications.permission.canAskAgain = false));
    const { state, notifications } = device.platform;
    await openSettings(device);
    await pressButton("Enable notifications");
    expect(state.openSettingsCount).toBe(1);
    act(() => state.isForeground.setValue(false));
    notifications.permission = { isGranted: true, canAskAgain: true };
    act(() => state.isForeground.setValue(true));
    await waitFor(() => expect(queryButton("Enable notifications")).not.toBeOnTheScreen());
    expect(device.services.session.getValue()?.pushToken).toEqual(expect.any(String));
  });
});

it("keeps a typed name through a validation error and a failed save", async () => {
  const { server, user, device } = await createPairedDevice();
  await openSettings(device);
  await pressButton("Your name");
  await fillFields({ "Your name": "み".repeat(31) });
  await pressButton("Save");
  await expectText("Use at most 30 characters");
  server.addFault({ route: "PATCH /me", errorCode: "UNAVAILABLE", count: 1 });
  await fillFields({ "Your name": " みあ " });
  await pressButton("Save");
  await expectText(/^Lovesprig is unavailable/);
  await pressButton("Save");
  await expectText("みあ");
  expect(user.displayName).toBe("みあ");
});

it("shows a replaced recovery key again after a restart, until it is confirmed", async () => {
  const { server, device } = await createPairedDevice();
  server.addFault({ route: "POST /me/recovery-key", dropsResponse: true, count: 1 });
  await openSettings(device);
  await pressButton("New recovery key");
  await fillFields({ Password: "any-password" });
  await pressButton("Make a new key");
  await expectText(/old key may no longer work/);
  await pressButton("Make a new key");
  const keyLabel = (await screen.findByLabelText(/^Your recovery key/)).props["aria-label"];
  screen.unmount();
  await device.restartApp();
  await renderApp(device);
  await pressButton("Save your recovery key");
  await screen.findByLabelText(keyLabel);
  await pressButton("I’ve saved it");
  await expectText("Draw");
  expect(device.services.session.getValue()?.unconfirmedRecoveryKey).toBeNull();
});

it.each(["Sign out", "Unpair", "Delete account"])(
  "warns of unsent notes before %s, and cancelling keeps them",
  async (action) => {
    const { device } = await createPairedDevice();
    device.platform.state.isOnline.setValue(false);
    await device.sendNote();
    await openSettings(device);
    await pressButton(action);
    await expectText("1 note hasn’t been sent yet and will be lost.");
    await pressButton("Cancel");
    expect(device.getScope().outbox.entries.getValue()).toHaveLength(1);
  },
);

it.each([
  ["Unpair", "POST /unpair", /subscription stays with you/],
  ["Delete account", "DELETE /account", /subscription keeps renewing/],
])(
  "%s mentions the subscription, waits for an acknowledgement and an export, and reports a failure",
  async (action, route, expectedText) => {
    const { server, database, user, device } = await createPairedDevice();
    database.setSubscription(user, new Date(Date.now() + DAY_MS).toISOString());
    server.addFault({ route: "GET /export", delayMs: Infinity });
    server.addFault({ route, errorCode: "UNAVAILABLE" });
    await openSettings(device);
    await pressButton(action);
    await expectText(expectedText);
    expect(screen.getByLabelText(action)).toBeDisabled();
    await acknowledgeConsequences();
    await pressButton("Export notes first");
    expect(screen.getByLabelText(action)).toBeDisabled();
    await pressButton("Stop");
    await pressButton(action);
    await expectText(/^Lovesprig is unavailable/);
    expect(device.getScope().coupleId).toBe(user.coupleId);
    expect(device.platform.state.sharedItems).toEqual([]);
  },
);
