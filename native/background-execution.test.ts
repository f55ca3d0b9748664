import { setTimeout as delay } from "node:timers/promises";
import { Platform } from "react-native";

import type { BackgroundSettings } from "@/services/platform";
import { backgroundActions, intentLauncher, periodicTaskOptionsByName, setAppState } from "@/test/fakes/native";

import { START_TIMEOUT_MS } from "./background-action";
import { createBackgroundExecution, registerBackgroundHandlers } from "./background-execution";
import { createLifecycle } from "./lifecycle";

const SETTINGS: BackgroundSettings = {
  isPeriodicSyncEnabled: true,
  isInstantDeliveryEnabled: true,
  pushAddress: { url: "wss://lovesprig.example/ws/push", token: "token" },
};
const setAddress = jest.fn();
const onActivity = jest.fn();
const startAction = jest.spyOn(backgroundActions, "start");
const createBackground = () => createBackgroundExecution({ setAddress, onActivity }, createLifecycle());

registerBackgroundHandlers(async () => true);

afterEach(() => {
  jest.useRealTimers();
  jest.clearAllMocks();
});

it("registers the periodic sync at the shortest interval, and removes it when disabled", async () => {
  const background = createBackground();
  await background.applySettings(SETTINGS);
  expect([...periodicTaskOptionsByName.values()]).toEqual([{ minimumInterval: 15 }]);

  await background.applySettings({ ...SETTINGS, isPeriodicSyncEnabled: false });
  expect(periodicTaskOptionsByName.size).toBe(0);
});

it("passes on a task's failure and leaves no background action running", async () => {
  await expect(createBackground().runWithoutSuspension(() => Promise.reject(new Error("ENOSPC")))).rejects.toThrow(
    "ENOSPC",
  );
  expect(backgroundActions.activeOptions).toBeNull();
});

if (Platform.OS === "ios") {
  it("offers no instant delivery", async () => {
    const background = createBackground();
    await background.applySettings(SETTINGS);
    expect(background.supportsInstantDelivery).toBe(false);
    expect(startAction).not.toHaveBeenCalled();
  });

  it("holds the background assertion until the last concurrent task ends", async () => {
    const background = createBackground();
    await background.runWithoutSuspension(async () => {
      await background.runWithoutSuspension(async () => {});
      expect(backgroundActions.activeOptions).not.toBeNull();
    });
    expect(backgroundActions.activeOptions).toBeNull();
  });

  it("runs the task even if the assertion is refused", async () => {
    jest.spyOn(console, "warn").mockImplementationOnce(() => {});
    startAction.mockRejectedValueOnce(new Error("Refused"));
    const task = jest.fn(async () => {});
    await createBackground().runWithoutSuspension(task);
    expect(task).toHaveBeenCalledTimes(1);
  });
} else {
  it("starts one specialUse service and holds the push socket", async () => {
    const background = createBackground();
    await Promise.all([background.applySettings(SETTINGS), background.applySettings(SETTINGS)]);

    expect(startAction).toHaveBeenCalledTimes(1);
    expect(backgroundActions.activeOptions).toMatchObject({ foregroundServiceType: ["specialUse"] });
    expect(setAddress).toHaveBeenLastCalledWith(SETTINGS.pushAddress);
  });

  it.each([{ isInstantDeliveryEnabled: false }, { pushAddress: null }])("stops the service on %j", async (changes) => {
    const background = createBackground();
    await Promise.all([background.applySettings(SETTINGS), background.applySettings({ ...SETTINGS, ...changes })]);

    expect(backgroundActions.activeOptions).toBeNull();
    expect(setAddress).toHaveBeenLastCalledWith(null);
  });

  it("keeps the service through rapid toggling and an outbox flush", async () => {
    const background = createBackground();
    await Promise.all(
      [true, false, true].map((isInstantDeliveryEnabled) =>
        background.applySettings({ ...SETTINGS, isInstantDeliveryEnabled }),
      ),
    );
    await background.runWithoutSuspension(async () => {});
    expect(backgroundActions.activeOptions).not.toBeNull();
  });

  it("tolerates a refused background start, and tries again on the next sync", async () => {
    setAppState("background");
    const background = createBackground();
    startAction.mockRejectedValueOnce(new Error("ForegroundServiceStartNotAllowedException"));
    await background.applySettings(SETTINGS);
    expect(setAddress).toHaveBeenLastCalledWith(null);

    await background.applySettings(SETTINGS);
    expect(setAddress).toHaveBeenLastCalledWith(SETTINGS.pushAddress);
  });

  it("rejects in the foreground when the service never starts its task", async () => {
    jest.useFakeTimers();
    startAction.mockResolvedValueOnce();
    const result = createBackground().applySettings(SETTINGS).catch(String);
    await jest.advanceTimersByTimeAsync(START_TIMEOUT_MS);
    expect(await result).toContain("did not start");
  });

  it("runs an upload at once, under a short service that outlasts leaving the app", async () => {
    jest.useFakeTimers();
    const background = createBackground();
    await background.runWithoutSuspension(async () => {
      expect(startAction).not.toHaveBeenCalled();
      setAppState("background");
      await jest.advanceTimersByTimeAsync(0);
      await background.runWithoutSuspension(async () => {});
      expect(backgroundActions.activeOptions).toMatchObject({ foregroundServiceType: ["shortService"] });
      expect(backgroundActions.wakeLockEndMs - Date.now()).toBe(180_000);
    });
    expect(startAction).toHaveBeenCalledTimes(1);
    expect(backgroundActions).toMatchObject({ activeOptions: null, wakeLockEndMs: 0 });
  });

  it("keeps an upload under a service when Instant delivery is turned off", async () => {
    const background = createBackground();
    await background.applySettings(SETTINGS);
    await background.runWithoutSuspension(async () => {
      await background.applySettings({ ...SETTINGS, isInstantDeliveryEnabled: false });
      expect(backgroundActions.activeOptions).toMatchObject({ foregroundServiceType: ["shortService"] });
      expect(setAddress).toHaveBeenLastCalledWith(null);
    });
    expect(backgroundActions.activeOptions).toBeNull();
  });

  it("completes an upload whose service is refused", async () => {
    const background = createBackground();
    await background.applySettings({ ...SETTINGS, isInstantDeliveryEnabled: false });
    setAppState("background");
    startAction.mockRejectedValueOnce(new Error("ForegroundServiceStartNotAllowedException"));
    await expect(background.runWithoutSuspension(() => delay(1))).resolves.toBeUndefined();
    expect(startAction).toHaveBeenCalledTimes(1);
  });

  it("leaves a restarted service alone during an upload that precedes the settings", async () => {
    setAppState("background");
    await createBackground().runWithoutSuspension(() => delay(1));
    expect(startAction).not.toHaveBeenCalled();
  });

  it("holds the wake lock for 30 s after the start and after a push, and not while idle", async () => {
    const background = createBackground();
    await background.applySettings(SETTINGS);
    jest.useFakeTimers({ now: Date.now() + 30_001 });
    await background.applySettings(SETTINGS);
    expect(backgroundActions.wakeLockEndMs).toBeLessThan(Date.now());

    onActivity.mock.lastCall[0]();
    expect(backgroundActions.wakeLockEndMs - Date.now()).toBe(30_000);
  });

  it("does not let a push shorten an upload's wake lock", async () => {
    const background = createBackground();
    await background.applySettings(SETTINGS);
    jest.useFakeTimers();
    await background.runWithoutSuspension(async () => {
      onActivity.mock.lastCall[0]();
      expect(backgroundActions.wakeLockEndMs - Date.now()).toBe(180_000);
    });
    expect(backgroundActions.wakeLockEndMs - Date.now()).toBe(30_000);
  });

  it("requests the battery exemption for this app", async () => {
    await createBackground().requestBatteryExemption();
    expect(intentLauncher.startActivity).toHaveBeenCalledWith("android.settings.REQUEST_IGNORE_BATTERY_OPTIMIZATIONS", {
      data: "package:app.lovesprig",
    });
  });
}
