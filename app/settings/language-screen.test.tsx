import { act, fireEvent, screen } from "@testing-library/react-native";

import { formatByteCount } from "@/services/formatting/format-bytes";
import { formatCalendarDate, formatTimeOfDay } from "@/services/formatting/format-time";
import { renderApp } from "@/test/support/render-app";
import { advanceTimers, expectText, pressButton } from "@/test/support/screen-actions";
import { createPairedDevice, type TestDevice } from "@/test/support/test-device";

beforeEach(() => jest.useFakeTimers());

async function chooseLanguage(name: string) {
  fireEvent.press(await screen.findByRole("radio", { name }));
  await advanceTimers(1);
}

function listReminderTitles({ platform }: TestDevice) {
  return [...platform.notifications.scheduled.values()].map(({ title }) => title);
}

it("applies a chosen language at once to the open screens, the reminders and the widgets", async () => {
  const { device } = await createPairedDevice();
  await renderApp(device);
  await pressButton("Settings");
  await pressButton("Language");
  await chooseLanguage("Deutsch");
  expect(screen.getByRole("radio", { name: "Deutsch" })).toBeChecked();
  expect(listReminderTitles(device)).toEqual(["Eure Pflanze hat vielleicht Durst"]);
  expect(device.platform.state.widgetSnapshots.at(-1)?.chosenLanguage).toBe("de");

  await pressButton("Zurück");
  await pressButton("Datenschutz");
  expect(device.platform.state.openedWebPages).toEqual([expect.stringMatching(/\/privacy\?lang=de$/)]);
  await pressButton("Sprache");
  await chooseLanguage("Wie dein Handy");
  expect(screen.getByRole("radio", { name: "Same as your phone" })).toBeChecked();
  expect(listReminderTitles(device)).toEqual(["Your plant may be thirsty"]);
});

it("follows a change of the system's language, in the background too", async () => {
  const { device } = await createPairedDevice();
  const { state } = device.platform;
  await renderApp(device);
  act(() => state.isForeground.setValue(false));
  await advanceTimers(1);
  const snapshotCount = state.widgetSnapshots.length;
  state.preferredLocales = ["ja-JP"];
  await act(() => device.platform.emitPush());
  expect(listReminderTitles(device)).toEqual(["植物がお水をほしがっているかも"]);
  expect(state.widgetSnapshots).toHaveLength(snapshotCount + 1);
  await expectText("最初の手紙を送ろう");
});

it("keeps the choice for a background start, and after a sign-out", async () => {
  const { device } = await createPairedDevice();
  await device.services.language.chooseLanguage("de");
  await device.restartApp({ restoresState: false });
  await device.services.sync.runBackgroundSync();
  expect(listReminderTitles(device)).toEqual(["Eure Pflanze hat vielleicht Durst"]);
  await device.services.account.signOut();
  await renderApp(device);
  await expectText("Los geht’s");
});

it.each([
  ["en-US", "Jan 8, 2027", "9:05 PM", "1.5 MB"],
  ["en-GB", "8 Jan 2027", "21:05", "1.5 MB"],
  ["de-DE", "8. Jan. 2027", "21:05", "1,5 MB"],
  ["ja-JP", "2027年1月8日", "21:05", "1.5 MB"],
])("formats dates, times and sizes on a phone set to %s", async (tag, ...expectedTexts) => {
  await createPairedDevice(({ state }) => (state.preferredLocales = [tag]));
  const time = formatTimeOfDay({ date: "2027-01-08", hour: 21, minute: 5 }).replace(/\s/, " ");
  expect([formatCalendarDate("2027-01-08"), time, formatByteCount(1_500_000)]).toEqual(expectedTexts);
});
