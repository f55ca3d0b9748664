import { MINUTE_MS } from "@lovesprig/core";

import { createPairedDevice, type TestDevice } from "@/test/support/test-device";

async function createLockableDevice(hasExternalSystemScreens = true) {
  const context = await createPairedDevice(
    ({ deviceLock }) => (deviceLock.hasExternalSystemScreens = hasExternalSystemScreens),
  );
  const { platform, services } = context.device;
  await services.appLock.setEnabled(true);
  return { ...context, state: platform.state, appLock: services.appLock };
}

function simulateBackground({ platform: { state } }: TestDevice, durationMs = 0) {
  state.isForeground.setValue(false);
  state.clockOffsetMs.setValue(state.clockOffsetMs.getValue() + durationMs);
  state.isForeground.setValue(true);
}

it("locks on leaving the app and after a restart, until sign-out", async () => {
  const { device, appLock } = await createLockableDevice();
  expect(appLock.isLocked.getValue()).toBe(false);
  simulateBackground(device);
  expect(appLock.isLocked.getValue()).toBe(true);
  await appLock.unlockApp();
  await device.restartApp();
  expect(device.services.appLock.isLocked.getValue()).toBe(true);
  await device.services.account.signOut();
  expect(device.services.appLock.isLocked.getValue()).toBe(false);
});

it("keeps the privacy settings for the next sign-in when a session is revoked", async () => {
  const { device, database, user } = await createLockableDevice();
  await device.services.preferences.updateFields({ isWidgetNoteHidden: true, hasSeenWidgetOffer: true });
  database.revokeSessions(user);
  await device.services.sync.runBackgroundSync();
  await device.restartApp();
  expect(device.services.session.getValue()).toBeNull();
  await device.signIn("mia");
  expect(device.services.appLock.isLocked.getValue()).toBe(true);
  expect(device.services.preferences.getValue()).toMatchObject({ isWidgetNoteHidden: true, hasSeenWidgetOffer: false });
});

it("sends, receives and notifies while locked", async () => {
  const { device, database, partner, state, appLock } = await createLockableDevice();
  state.isForeground.setValue(false);
  await device.sendNote();
  database.createNote(partner);
  await device.services.sync.runBackgroundSync();
  expect(appLock.isLocked.getValue()).toBe(true);
  expect(database.listNotes(partner)).toHaveLength(2);
  expect(device.platform.notifications.history).toMatchObject([{ title: "Noah sent you a note" }]);
});

it.each([
  [true, MINUTE_MS, false],
  [true, 3 * MINUTE_MS, true],
  [true, -MINUTE_MS, true],
  [false, 0, true],
])(
  "with hasExternalSystemScreens %s, a picker that took %i ms gives isLocked %s",
  async (isExternal, durationMs, isLocked) => {
    const { device, appLock } = await createLockableDevice(isExternal);
    await appLock.runWithSystemScreen(async () => simulateBackground(device, durationMs));
    expect(appLock.isLocked.getValue()).toBe(isLocked);
    simulateBackground(device);
    expect(appLock.isLocked.getValue()).toBe(true);
  },
);

it.each([
  ["granted", 0, false],
  ["granted", MINUTE_MS, true],
  ["refused", 0, true],
] as const)(
  "after the result %s from a passcode screen, a return in %i ms gives isLocked %s",
  async (result, delayMs, isLocked) => {
    const { device, state, appLock } = await createLockableDevice();
    simulateBackground(device);
    state.authenticationCount = 0;
    state.authenticationResult = result;
    const prompts = [appLock.promptIfDue(), appLock.unlockApp()];
    state.isForeground.setValue(false);
    await Promise.all(prompts);
    simulateBackground(device, delayMs);
    await appLock.promptIfDue();
    expect(appLock.isLocked.getValue()).toBe(isLocked);
    expect(state.authenticationCount).toBe(1);
  },
);

it("stays on after a refusal, and opens and turns off once the device has no passcode", async () => {
  const { device, state, appLock } = await createLockableDevice();
  const isEnabled = () => device.services.preferences.getValue().isAppLockEnabled;
  state.authenticationResult = "refused";
  await appLock.setEnabled(false);
  expect(isEnabled()).toBe(true);
  simulateBackground(device);
  state.authenticationResult = "unavailable";
  await appLock.unlockApp();
  expect(appLock.isLocked.getValue()).toBe(false);
  await appLock.setEnabled(false);
  await appLock.setEnabled(true);
  expect(isEnabled()).toBe(false);
});

it("can be unlocked on the next visit after a prompt that never reports a result", async () => {
  const { device, appLock } = await createLockableDevice();
  simulateBackground(device);
  const authenticateOwner = jest
    .spyOn(device.platform.deviceLock, "authenticateOwner")
    .mockReturnValueOnce(new Promise(() => {}));
  void appLock.promptIfDue();
  simulateBackground(device);
  const unlock = appLock.unlockApp();
  expect(authenticateOwner).toHaveBeenCalledTimes(2);
  await unlock;
  expect(appLock.isLocked.getValue()).toBe(false);
});
