import { API_LEVEL } from "@lovesprig/core";
import { act, screen } from "@testing-library/react-native";

import { getFailureChanges } from "@/services/outbox/outbox-entry";
import { DEFAULT_PREFERENCES } from "@/services/storage/preferences";
import { STORAGE_KEYS } from "@/services/storage/storage-keys";
import { openNoteLink, reportImageEvent } from "@/test/support/note-screens";
import { renderApp } from "@/test/support/render-app";
import { expectText, pressButton, queryButton } from "@/test/support/screen-actions";
import { createPairedDevice } from "@/test/support/test-device";

const LEVEL_2_FIELDS = [
  "apiLevel",
  "bestStreakDays",
  "contentVersion",
  "endedCoupleId",
  "historyStart",
  "ownNote",
  "partnerSubscription",
  "streakExpiresAt",
];

afterEach(() => jest.restoreAllMocks());

describe("a newer peer", () => {
  it.each([
    { backgroundStyle: "holographic" },
    { kind: "video", texts: [{ spans: [] }] },
    { contentVersion: API_LEVEL + 1, layers: [] },
  ])("gets its note with %j shown as an image without replay, also after a restart", async (fields) => {
    const { device, database, partner, server } = await createPairedDevice();
    const note = database.createNote(partner, fields);
    await device.services.sync.runBackgroundSync();
    await device.restartApp();
    expect(device.listNoteIds()).toEqual([note.id]);

    await renderApp(device);
    expect(await reportImageEvent(await screen.findByTestId("partner-note"), "load")).toContain(note.id);
    await openNoteLink(device, note.id);
    await expectText("Share");
    expect(queryButton("Replay")).toBeNull();
    expect(server.countRequests("GET /notes/:id")).toBe(0);
  });

  it("has its unknown events and fields ignored", async () => {
    const { device, database, partner, server } = await createPairedDevice();
    server.jsonReplacer = (key, value) => (key === "couple" ? { ...value, widgetStyle: "neon", theme: "new" } : value);
    const [connection] = server.connections;
    connection.sendFrame({ type: "voice.created" });
    const note = database.createNote(partner);
    expect(await device.services.sync.runBackgroundSync()).toBe(true);
    expect(device.listNoteIds()).toEqual([note.id]);
    expect(device.getData().profile.couple.widgetStyle).toBe("classic");
    expect(server.connections.has(connection)).toBe(true);
  });
});

describe("a server of API level 1", () => {
  it("exchanges notes with the app", async () => {
    const { device, database, partner, server } = await createPairedDevice();
    server.jsonReplacer = (key, value) => (LEVEL_2_FIELDS.includes(key) ? undefined : value);
    const receivedNote = database.createNote(partner);
    const sentNoteId = await device.sendNote();
    expect(await device.services.sync.runBackgroundSync()).toBe(true);
    expect(device.listNoteIds()).toEqual([sentNoteId, receivedNote.id]);
    expect(device.getData().profile.apiLevel).toBe(1);
  });

  it("fails a request of a higher level as an outage, which the outbox retries", async () => {
    const { device, server } = await createPairedDevice();
    server.addFault({ errorCode: "NOT_FOUND", errorMessage: "Route not found" });
    const error = await device.services.api
      .sendRequest("POST", "/notes", { apiLevel: 2 })
      .catch((rejection) => rejection);
    expect([error.code, getFailureChanges({}, error).deliveryState]).toEqual(["UNAVAILABLE", "queued"]);
  });
});

describe("an unreadable record", () => {
  beforeEach(() => jest.spyOn(console, "warn").mockImplementation(() => {}));

  it.each(["{", "[7]"])("%j in the preferences and the cache gives their defaults", async (json) => {
    const { device } = await createPairedDevice();
    for (const name of ["preferences", "cache", "widgetSnapshot", "reminderLog", "endedCoupleIds"])
      device.platform.storage.items.set(STORAGE_KEYS[name], json);
    await device.restartApp();
    expect(device.services.preferences.getValue()).toEqual(DEFAULT_PREFERENCES);
    await renderApp(device);
    await expectText("Draw");
  });

  it("in the outbox is kept and reported until it is discarded, and blocks no other note", async () => {
    const { device, database, partner } = await createPairedDevice();
    const { state, storage, documentFiles } = device.platform;
    state.isOnline.setValue(false);
    const [unreadableId, readableId] = [await device.sendNote(), await device.sendNote()];
    const key = [...storage.items.keys()].find((candidate) => candidate.endsWith(unreadableId));
    const hasFiles = () => [...documentFiles.files.keys()].some((path) => path.includes(unreadableId));
    storage.items.set(key, "{");
    await device.restartApp();
    state.isOnline.setValue(true);
    await device.services.sync.runBackgroundSync();
    expect(database.listNotes(partner).map(({ id }) => id)).toEqual([readableId]);
    expect([storage.items.get(key), hasFiles()]).toEqual(["{", true]);

    await renderApp(device);
    await expectText("1 unsent note can’t be read");
    await pressButton("Discard");
    await pressButton("Discard");
    await act(() => device.services.sync.runBackgroundSync());
    expect([storage.items.has(key), hasFiles()]).toEqual([false, false]);
  });
});

it("confines a render error to its screen, which recovers on a retry", async () => {
  jest.spyOn(console, "error").mockImplementation(() => {});
  const { device } = await createPairedDevice();
  await renderApp(device);
  await act(() => device.services.sync.runBackgroundSync());
  await act(async () => device.services.cache.publishData({ milestones: [null] }));
  await expectText("This screen couldn’t be shown");
  expect(screen.getByLabelText("History")).toBeOnTheScreen();

  await act(async () => device.services.cache.publishData({ milestones: [] }));
  await pressButton("Try again");
  await expectText("Draw");
});
