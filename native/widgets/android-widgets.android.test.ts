import { addCalendarDays, DAY_MS, getCalendarDate } from "@lovesprig/core";
import { AppRegistry } from "react-native";

import { androidLauncher } from "@/test/fakes/android-launcher";
import { createPairedDevice, type TestDevice } from "@/test/support/test-device";

import { WIDGET_TASK_TIMEOUT_MS } from "./android-widgets";
import { createNativeWidgets, registerWidgetTask } from "./index";

jest.mock("react-native-android-widget", () => jest.requireActual("@/test/fakes/android-launcher").loadWidgetLibrary());
jest.mock("expo-widgets", () => {
  throw new Error("expo-widgets must not be evaluated on Android");
});
jest.mock("@expo/ui/swift-ui", () => {
  throw new Error("@expo/ui must not be evaluated on Android");
});

beforeEach(() => void jest.useFakeTimers({ now: new Date("2027-04-11T12:00:00Z") }));
afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

/** Returns the function that Android calls, in a process that has restored nothing and mounted nothing. */
async function startHeadlessProcess(device: TestDevice) {
  device.platform.state.isForeground.setValue(false);
  await device.restartApp({ restoresState: false });
  androidLauncher.treesByName.clear();
  const registration = jest.spyOn(AppRegistry, "registerHeadlessTask").mockImplementation(() => {});
  registerWidgetTask(device.services);
  const task = registration.mock.lastCall![1]();
  return (widgetName: string, widgetAction = "WIDGET_UPDATE") =>
    task({ widgetName, widgetAction, widgetId: 1, ...androidLauncher.size });
}

async function createFixture() {
  const fixture = await createPairedDevice((platform) =>
    Object.assign(platform, { widgets: createNativeWidgets(platform) }),
  );
  const { database, partner, device } = fixture;
  const note = database.createNote(partner);
  database.saveMilestone(partner, {
    title: "First date",
    date: addCalendarDays(getCalendarDate(new Date(), "UTC"), -100),
  });
  await device.services.sync.runBackgroundSync();
  return { ...fixture, note };
}

function expectNoteShown({ id }: { id: string }) {
  expect(androidLauncher.listImageUris("NoteWidget")).toEqual([`file:///documents/widget/${id}.webp`]);
}

test("a sync draws every widget, and sign-out clears them", async () => {
  const { device, note } = await createFixture();
  expectNoteShown(note);
  expect(androidLauncher.listTexts("DateWidget")).toEqual(["First date", "100", "days since"]);
  expect(androidLauncher.listImageUris("PlantWidget")).toEqual(["plant_classic_seed_healthy"]);

  await device.services.account.signOut();
  expect(androidLauncher.listImageUris("NoteWidget")).toEqual([]);
  expect(androidLauncher.listTexts("DateWidget")).toEqual(["Sign in", "to count your days together"]);
});

test("each orientation has a layout of its own size, in both schemes", async () => {
  await createFixture();
  for (const isDark of [false, true]) {
    const getArea = (isPortrait: boolean) =>
      androidLauncher.getTree("DateWidget", { isPortrait, isDark }).children![0]!.props;
    expect([getArea(true), getArea(false)]).toMatchObject([
      { width: 160, height: 200 },
      { width: 300, height: 130 },
    ]);
  }
  expect(androidLauncher.getTree("DateWidget", { isDark: true })).not.toEqual(androidLauncher.getTree("DateWidget"));
});

test("hiding notes redraws the widget offline", async () => {
  const { device } = await createFixture();
  device.platform.state.isOnline.setValue(false);
  await device.services.preferences.updateFields({ isWidgetNoteHidden: true });
  await jest.advanceTimersByTimeAsync(0);
  expect(androidLauncher.listImageUris("NoteWidget")).toEqual([]);
  expect(androidLauncher.listTexts("NoteWidget")).toEqual(["A note is waiting", "Tap to open it"]);
});

test.each([true, false])("requestPin resolves to the launcher's answer, %s", async (isAccepted) => {
  const { device } = await createFixture();
  androidLauncher.requestPinWidget.mockResolvedValueOnce(isAccepted);
  expect(await device.services.platform.widgets.requestPin?.("date")).toBe(isAccepted);
  expect(androidLauncher.requestPinWidget).toHaveBeenLastCalledWith("DateWidget");
});

describe("the headless task", () => {
  test("draws the stored note before the server responds, then the new one, and notifies once", async () => {
    const { server, database, partner, device, note } = await createFixture();
    const runTask = await startHeadlessProcess(device);
    const newNote = database.createNote(partner);
    server.addFault({ route: "GET /me", delayMs: 5000, count: 1 });

    const tasks = Promise.all([runTask("NoteWidget"), runTask("DateWidget")]);
    await jest.advanceTimersByTimeAsync(0);
    expectNoteShown(note);

    await jest.advanceTimersByTimeAsync(5000);
    await tasks;
    expectNoteShown(newNote);
    expect(device.platform.notifications.history).toMatchObject([{ title: "Noah sent you 2 notes" }]);
  });

  test("advances the count after midnight while offline", async () => {
    const { device } = await createFixture();
    device.platform.state.isOnline.setValue(false);
    const runTask = await startHeadlessProcess(device);
    jest.setSystemTime(Date.now() + DAY_MS / 2);
    await runTask("DateWidget");
    expect(androidLauncher.listTexts("DateWidget")).toEqual(["First date", "101", "days since"]);
  });

  test("lets the plant decay offline, and then learns of the partner's note", async () => {
    const { database, partner, device } = await createFixture();
    device.platform.state.isOnline.setValue(false);
    const runTask = await startHeadlessProcess(device);
    jest.setSystemTime(Date.now() + 3 * DAY_MS);
    await runTask("PlantWidget");
    expect(androidLauncher.listTexts("PlantWidget")).toEqual(["Thirsty", "28"]);

    database.createNote(partner);
    device.platform.state.isOnline.setValue(true);
    await runTask("PlantWidget");
    expect(androidLauncher.listTexts("PlantWidget")).toEqual(["Healthy", "43", "1"]);
  });

  test("sends a queued note", async () => {
    const { database, user, device } = await createFixture();
    device.platform.state.isOnline.setValue(false);
    await device.sendNote();
    await device.services.stop();
    device.platform.state.isOnline.setValue(true);
    const runTask = await startHeadlessProcess(device);
    expect(database.listNotes(user)).toHaveLength(1);
    await runTask("NoteWidget");
    expect(database.listNotes(user)).toHaveLength(2);
  });

  test("only redraws after a resize, and does nothing after a removal", async () => {
    const { server, device, note } = await createFixture();
    const runTask = await startHeadlessProcess(device);
    server.requestLog.length = 0;
    await runTask("NoteWidget", "WIDGET_RESIZED");
    expectNoteShown(note);
    await jest.advanceTimersByTimeAsync(0);
    androidLauncher.treesByName.clear();
    await runTask("DateWidget", "WIDGET_DELETED");
    expect(androidLauncher.treesByName.size).toBe(0);
    expect(server.requestLog).toEqual([]);
  });

  test("finishes before the library's 30 s limit when the sync hangs", async () => {
    const { device } = await createFixture();
    const runTask = await startHeadlessProcess(device);
    jest.spyOn(device.services.sync, "runBackgroundSync").mockReturnValue(new Promise(() => {}));
    const onFinish = jest.fn();
    void runTask("NoteWidget").then(onFinish);
    await jest.advanceTimersByTimeAsync(WIDGET_TASK_TIMEOUT_MS - 1);
    expect(onFinish).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(30_000 - WIDGET_TASK_TIMEOUT_MS);
    expect(onFinish).toHaveBeenCalled();
  });

  test("leaves the widget unchanged and resolves when storage is unreadable", async () => {
    const { device } = await createFixture();
    const runTask = await startHeadlessProcess(device);
    const error = new Error("The keystore is locked");
    jest.spyOn(device.platform.secureStorage, "getItem").mockRejectedValue(error);
    const warn = jest.spyOn(console, "warn").mockImplementation(() => {});
    await runTask("NoteWidget");
    expect(androidLauncher.treesByName.size).toBe(0);
    expect(warn).toHaveBeenCalledWith(error);
  });

  test("does not restore the note when the user signs out while it is loading", async () => {
    const { device } = await createFixture();
    const runTask = await startHeadlessProcess(device);
    jest.spyOn(device.platform.documentFiles, "getFileUri").mockImplementationOnce(async () => {
      await device.services.account.signOut();
      return "file:///documents/stale.webp";
    });
    await runTask("NoteWidget", "WIDGET_RESIZED");
    expect(androidLauncher.listTexts("NoteWidget")).toEqual(["Sign in", "to see your partner’s notes here"]);
  });
});
