import { DAY_MS, MAX_PAGE_SIZE } from "@lovesprig/core";

import { createPairedDevice } from "@/test/support/test-device";

let server, database, partner, device;

const getCachedUri = (noteId) => device.getScope().images.getCachedImageUri(noteId, "thumbnail");

beforeEach(async () => {
  jest.useFakeTimers();
  ({ server, database, partner, device } = await createPairedDevice());
  device.platform.state.isForeground.setValue(false);
});

it("makes every note of the last 30 days available offline, also those that a closed app received or sent", async () => {
  database.setSubscription(partner, "2100-01-01T00:00:00.000Z");
  const oldNote = database.createNote(partner, { createdAt: new Date(Date.now() - 31 * DAY_MS).toISOString() });
  const notes = Array.from({ length: MAX_PAGE_SIZE + 1 }, () => database.createNote(partner));
  await device.services.sync.reloadFeed();
  const sentNoteId = await device.sendNote();
  await device.services.sync.runBackgroundSync();
  const strokes = await device.getScope().images.getStrokes(notes[0].id);
  device.platform.state.isOnline.setValue(false);
  await device.restartApp();

  expect(await Promise.all([sentNoteId, ...notes.map(({ id }) => id)].map(getCachedUri))).not.toContain(null);
  expect(await getCachedUri(oldNote.id)).toBeNull();
  expect(server.countRequests("GET /media/:id")).toBe(notes.length);
  expect(await device.getScope().images.getStrokes(notes[0].id)).toEqual(strokes);
  expect(await device.getScope().images.getSharedImage(notes[0])).toEqual({
    uri: expect.stringContaining("Lovesprig note.webp"),
    mimeType: "image/webp",
  });
});

it("continues past an image that fails, and never stores a captive portal's page as one", async () => {
  const notes = [database.createNote(partner), database.createNote(partner)];
  const removeFault = server.addFault({ route: "GET /media/:id", proxyStatus: 200 });
  await device.services.sync.runBackgroundSync();
  expect(await getCachedUri(notes[1].id)).toBeNull();
  removeFault();
  server.addFault({ route: "GET /media/:id", count: 1, errorCode: "UNAVAILABLE", retryAfterSeconds: 60 });
  await device.services.sync.runBackgroundSync();
  expect(await Promise.all(notes.map(({ id }) => getCachedUri(id)))).toEqual([expect.any(String), null]);
});
