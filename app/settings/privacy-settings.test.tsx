import { act, configure, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { InMemoryServer } from "@/test/fakes/InMemoryServer";
import { reportImageEvent } from "@/test/support/note-screens";
import { renderApp } from "@/test/support/render-app";
import { expectText, fillFields, pressButton, queryButton } from "@/test/support/screen-actions";
import { createPairedDevice, TestDevice } from "@/test/support/test-device";

beforeEach(() => jest.useFakeTimers());

function enableAppLock() {
  return act(async () => fireEvent(screen.UNSAFE_getByProps({ accessibilityLabel: "App lock" }), "valueChange", true));
}

async function lockApp({ platform: { state } }: TestDevice) {
  state.authenticationResult = "refused";
  for (const isForeground of [false, true]) await act(async () => state.isForeground.setValue(isForeground));
  await expectText("Lovesprig is locked");
}

async function unlockApp({ platform: { state } }: TestDevice) {
  state.authenticationResult = "granted";
  await pressButton("Unlock");
}

describe("the app lock", () => {
  it("needs a passcode, protects the app switcher, and offers to hide the widget's note", async () => {
    const { device } = await createPairedDevice();
    const { state } = device.platform;
    await renderApp(device);
    await pressButton("Settings");
    state.authenticationResult = "unavailable";
    await enableAppLock();
    await expectText("Set a passcode on this phone first");
    expect(state.hasSwitcherProtection).toBe(false);

    state.authenticationResult = "granted";
    await enableAppLock();
    await pressButton("Hide notes");
    expect(state.hasSwitcherProtection).toBe(true);
    expect(device.services.preferences.getValue()).toMatchObject({ isAppLockEnabled: true, isWidgetNoteHidden: true });
  });

  it("holds the link that started the app until it is unlocked", async () => {
    const { device } = await createPairedDevice();
    await device.services.appLock.setEnabled(true);
    device.platform.state.authenticationResult = "refused";
    await device.restartApp({ restoresState: false });
    await renderApp(device);
    await act(async () => device.platform.emitLink("lovesprig://garden"));
    expect(screen.queryByText("Garden", { includeHiddenElements: true })).toBeNull();
    await unlockApp(device);
    await waitFor(() => expect(screen.getByLabelText("Garden")).toBeSelected());
  });

  it("covers an open dialog, and keeps typed text", async () => {
    const { device } = await createPairedDevice();
    await device.services.appLock.setEnabled(true);
    await renderApp(device);
    for (const name of ["Settings", "Your name"]) await pressButton(name);
    await fillFields({ "Your name": "Mimi" });
    await pressButton("Back");
    await lockApp(device);
    expect(screen.queryByText("Keep editing", { includeHiddenElements: true })).toBeNull();
    expect(screen.queryByLabelText("Your name")).toBeNull();
    await unlockApp(device);
    await pressButton("Keep editing");
    expect(screen.getByLabelText("Your name")).toHaveDisplayValue("Mimi");
  });

  it("keeps a note unseen while it is covered", async () => {
    const { device, database, partner } = await createPairedDevice();
    await device.services.appLock.setEnabled(true);
    database.createNote(partner, { kind: "photo" });
    await renderApp(device);
    await lockApp(device);
    configure({ defaultIncludeHiddenElements: true });
    await reportImageEvent(await screen.findByTestId("partner-note"), "load").finally(() =>
      configure({ defaultIncludeHiddenElements: false }),
    );
    await act(() => device.services.sync.syncDevice());
    expect(database.listNotes(partner)[0]?.seenAt).toBeNull();
    await unlockApp(device);
    await waitFor(() => expect(database.listNotes(partner)[0]?.seenAt).not.toBeNull());
  });
});

it("lists the signed-in phones, and signs one out although the first response is lost", async () => {
  const { server, device } = await createPairedDevice();
  const otherDevice = await new TestDevice(server, (platform) => (platform.deviceName = "iPhone 15")).signIn("mia");
  await new TestDevice(server, (platform) => (platform.deviceName = "x".repeat(99))).signIn("mia");
  await renderApp(device);
  for (const name of ["Settings", "Signed-in phones", "iPhone 15"]) await pressButton(name);
  server.addFault({ route: "DELETE /me/sessions/:id", dropsResponse: true, count: 1 });
  await pressButton("Sign out");
  await expectText(/^Can’t reach/);
  await pressButton("Sign out");
  await expectText("That phone is signed out");
  expect(["iPhone 15", "Pixel 9", "Phone"].filter(queryButton)).toEqual(["Pixel 9", "Phone"]);
  await act(() => otherDevice.services.sync.runBackgroundSync());
  await waitFor(() => expect(otherDevice.services.sessionEndReason.getValue()).toBe("signedOut"));
});

it("shows the version and the licences, and opens the server's pages", async () => {
  const { server, device } = await createPairedDevice();
  await renderApp(device);
  for (const name of ["Settings", "Report a problem or abuse", "Privacy policy", "Terms of use"])
    await pressButton(name);
  expect(device.platform.state.openedWebPages).toEqual(
    ["support", "privacy", "terms"].map((name) => `${server.url}/${name}`),
  );
  await expectText("1.2.3 (45)");
  for (const name of ["Open-source licences", "Nunito"]) await pressButton(name);
  await expectText(/SIL OPEN FONT LICENSE/);
});

it("offers no page, invitation link or list of phones on a server of API level 1", async () => {
  const server = new InMemoryServer();
  server.jsonReplacer = (key, value) => (key === "apiLevel" ? undefined : value);
  const device = new TestDevice(server);
  await renderApp(device);
  await pressButton("Get started");
  await waitFor(() => expect(queryButton("Terms of use")).not.toBeOnTheScreen());
  await fillFields({ "Your name": "Mia", Password: "any-password" });
  for (const name of ["Create account", "Share"]) await pressButton(name);
  expect(device.platform.state.sharedItems).toEqual([
    { text: expect.stringMatching(/\nOur server is https:\/\/lovesprig.example$/) },
  ]);
  server.database.createCouple(server.database.findOrCreateUser("mia"), server.database.findOrCreateUser("noah"));
  await pressButton("Settings");
  expect(["Signed-in phones", "Report", "Privacy policy", "Open-source"].filter(queryButton)).toEqual(["Open-source"]);
});
