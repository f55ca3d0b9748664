import { DAY_MS, MINUTE_MS, SECOND_MS, SOCKET_CLOSE_CODES } from "@lovesprig/core";
import fc from "fast-check";

import { MAX_PERSISTED_CACHE_BYTES } from "@/services/cache/DeviceCache";
import { STORAGE_KEYS } from "@/services/storage/storage-keys";
import { createPairedDevice, TestDevice } from "@/test/support/test-device";

let server, database, user, partner, device;

const advanceTime = (durationMs = 0) => jest.advanceTimersByTimeAsync(durationMs);
const setOnline = (isOnline) => device.platform.state.isOnline.setValue(isOnline);
const getInstant = (offsetMs) => new Date(Date.now() + offsetMs).toISOString();
const listServerIds = () => database.listNotes(user).map(({ id }) => id);

async function createNotesAndReload(noteCount, fields?) {
  setOnline(false);
  for (let index = 0; index < noteCount; index += 1) database.createNote(partner, fields);
  setOnline(true);
  await device.services.sync.reloadFeed();
  await advanceTime();
}

async function loadAllNotes() {
  while (device.getData().feed.hasOlderNotes) await device.services.sync.loadOlderNotes();
}

beforeEach(async () => {
  jest.useFakeTimers({ now: Date.parse("2027-06-01T12:00:00Z") });
  ({ server, database, user, partner, device } = await createPairedDevice());
  await advanceTime();
});

it("counts the notes that became locked while the device was offline, and finds the latest among them", async () => {
  database.createNote(partner);
  await advanceTime();
  setOnline(false);
  const notes = [database.createNote(partner), database.createNote(partner)];
  jest.setSystemTime(Date.now() + 31 * DAY_MS);
  setOnline(true);
  await advanceTime();
  expect(device.getData().feed).toMatchObject({ notes: [], lockedNoteCount: 3, latestNote: notes[1] });
});

it("keeps a locked latest note out of the window after a reaction", async () => {
  const { id } = database.createNote(partner);
  await advanceTime();
  jest.setSystemTime(Date.now() + 31 * DAY_MS);
  await device.services.sync.syncDevice();
  await device.services.sync.addReaction(id, { liked: true });
  await advanceTime();
  expect(device.getData().feed).toMatchObject({ notes: [], lockedNoteCount: 1, latestNote: { id, liked: true } });
});

describe("realtime", () => {
  it("keeps every resource current where WebSockets are blocked", async () => {
    const openSocket = (address, handlers) => server.openSocket({ ...address, token: "refused" }, handlers);
    const blockedDevice = await new TestDevice({ ...server, openSocket }).signIn(user.username);
    await advanceTime(MINUTE_MS);
    const note = database.createNote(partner);
    const milestone = database.saveMilestone(partner, { title: "First date", date: "2024-02-29" });
    await advanceTime(30 * SECOND_MS);
    expect(blockedDevice.getData()).toMatchObject({
      feed: { notes: [note] },
      plant: { growthPoints: 20 },
      milestones: [milestone],
    });
  });

  it("spreads its reconnection after a server restart, and sends no request before it", async () => {
    const randomSpy = jest.spyOn(Math, "random").mockReturnValue(0.8);
    server.requestLog.length = 0;
    for (const connection of server.connections) connection.disconnect(SOCKET_CLOSE_CODES.shutdown);
    await advanceTime(8 * SECOND_MS - 1);
    randomSpy.mockRestore();
    expect([...server.connections, ...server.requestLog]).toEqual([]);
    await advanceTime(1);
    expect(server.connections.size).toBe(1);
  });

  it("applies the partner's note, plant and milestones", async () => {
    const note = database.createNote(partner);
    const milestone = database.saveMilestone(partner, { title: "First date", date: "2024-02-29" });
    await advanceTime();
    expect(device.getData()).toMatchObject({
      feed: { notes: [note], latestNote: note },
      plant: { growthPoints: 20 },
      milestones: [milestone],
    });
    expect(await device.getScope().images.getCachedImageUri(note.id, "full")).not.toBeNull();
  });

  it("restores no earlier state when events are repeated in reverse order", async () => {
    const publishSpy = jest.spyOn(database, "publishToCouple");
    const deletedNoteId = await device.sendNote();
    const note = database.createNote(partner);
    await advanceTime();
    await device.services.sync.addReaction(note.id, { liked: true });
    await device.services.notes.deleteNote(deletedNoteId);
    await device.services.plant.renamePlant("Fern");
    await advanceTime();

    for (const [, ...events] of publishSpy.mock.calls.splice(0).reverse()) database.publishToCouple(user, ...events);
    await advanceTime();

    expect(device.getData()).toMatchObject({
      feed: { notes: [{ id: note.id, liked: true }], ownLatestNote: null },
      plant: { growthPoints: 40, name: "Fern" },
    });
  });

  it("shows a sent note from the response alone, and later catches up on a note that it missed", async () => {
    for (const connection of server.connections) connection.isSilent = true;
    const missedNote = database.createNote(partner);
    const noteId = await device.sendNote();
    await advanceTime();
    expect(device.getData()).toMatchObject({ feed: { ownLatestNote: { id: noteId } }, plant: { growthPoints: 40 } });

    await advanceTime(MINUTE_MS);
    expect(device.listNoteIds()).toEqual([noteId, missedNote.id]);
  });

  it("keeps one connection while heartbeats arrive", async () => {
    const [connection] = server.connections;
    await advanceTime(10 * MINUTE_MS);
    expect([...server.connections]).toEqual([connection]);
  });

  it("reconnects within 60 s of a socket going silent, then catches up", async () => {
    const [silentConnection] = server.connections;
    silentConnection.isSilent = true;
    const note = database.createNote(partner);
    await advanceTime(30 * SECOND_MS);
    expect(device.listNoteIds()).toEqual([]);
    await advanceTime(30 * SECOND_MS);
    expect([...server.connections].map(({ isSilent }) => isSilent)).toEqual([false]);
    expect(device.listNoteIds()).toEqual([note.id]);
  });

  it("closes the socket in the background, and catches up on foregrounding", async () => {
    device.platform.state.isForeground.setValue(false);
    expect(server.connections.size).toBe(0);
    const note = database.createNote(partner);
    device.platform.state.isForeground.setValue(true);
    await advanceTime();
    expect(device.listNoteIds()).toEqual([note.id]);
  });

  it("keeps the session through a 15 s outage, and delivers the queued note afterwards", async () => {
    const removeFault = server.addFault({ errorCode: "UNAVAILABLE" });
    for (const connection of server.connections) connection.disconnect();
    const noteId = await device.sendNote();
    await advanceTime(15 * SECOND_MS);
    expect(device.services.sync.hasFailed.getValue()).toBe(true);
    removeFault();
    await advanceTime(MINUTE_MS);
    expect(device.listNoteIds()).toEqual([noteId]);
    expect(device.services.sync.hasFailed.getValue()).toBe(false);
  });

  it("does not loop when one user has devices in two time zones", async () => {
    await new TestDevice(server, ({ state }) => state.timeZone.setValue("Asia/Tokyo")).signIn(user.username);
    await advanceTime(MINUTE_MS);
    expect(server.countRequests("PATCH /me")).toBe(2);
    expect(user.timeZone).toBe("Asia/Tokyo");
  });
});

describe("feed", () => {
  it("removes a note deleted while offline, with its images, and falls back to the previous note", async () => {
    const [previousNote, deletedNote] = [database.createNote(partner), database.createNote(partner)];
    await advanceTime();
    setOnline(false);
    database.deleteNote(partner, deletedNote.id);
    setOnline(true);
    await advanceTime();
    expect(device.getData().feed).toMatchObject({ notes: [previousNote], latestNote: previousNote });
    expect([...device.platform.cacheFiles.files.keys()].filter((path) => path.includes(deletedNote.id))).toEqual([]);
  });

  it("reloads when premium starts and lapses, and keeps the partner's latest note at any age", async () => {
    const oldNote = database.createNote(partner, { createdAt: getInstant(-40 * DAY_MS) });
    await device.services.sync.reloadFeed();
    expect(device.getData().feed).toMatchObject({ notes: [], lockedNoteCount: 1, latestNote: oldNote });
    database.setSubscription(partner, getInstant(DAY_MS));
    await advanceTime();
    expect(device.getData().feed).toMatchObject({ notes: [oldNote], lockedNoteCount: 0 });
    database.setSubscription(partner, getInstant(-1));
    await advanceTime();
    expect(device.getData().feed).toMatchObject({ notes: [], lockedNoteCount: 1 });
  });

  it("reloads when the server was restored to before the cursor", async () => {
    const [keptNote, lostNote] = [database.createNote(partner), database.createNote(partner)];
    await advanceTime();
    const couple = database.getCoupleRecord(user);
    couple.notes.delete(lostNote.id);
    couple.revision = 1;
    await device.services.sync.syncDevice();
    expect(device.listNoteIds()).toEqual([keptNote.id]);
    expect(await device.getScope().storage.cacheFiles.listDirectory("images")).toEqual([keptNote.id]);
  });

  it("persists at most 1 MB, newest first, and pages past the truncation after a restart", async () => {
    await createNotesAndReload(1500, { description: "愛".repeat(140) });
    await loadAllNotes();
    const storedJson = device.platform.storage.items.get(STORAGE_KEYS.cache);
    expect(Buffer.byteLength(storedJson)).toBeLessThanOrEqual(MAX_PERSISTED_CACHE_BYTES);
    expect(storedJson).not.toContain("strokes");

    setOnline(false);
    await advanceTime(3 * DAY_MS);
    await device.restartApp();
    const restoredIds = device.listNoteIds();
    expect(restoredIds.length).toBeGreaterThan(1000);
    expect(restoredIds.length).toBeLessThan(1500);
    expect(restoredIds).toEqual(listServerIds().slice(0, restoredIds.length));
    setOnline(true);
    await loadAllNotes();
    expect(device.listNoteIds()).toEqual(listServerIds());
  });

  it("holds a gapless prefix of the server's notes after any sequence of changes, outages and restarts", async () => {
    await createNotesAndReload(230);
    const selectNote = (index) => database.listNotes(user)[index % listServerIds().length];
    const operations = {
      receiveNote: () => database.createNote(partner),
      sendNote: () => device.sendNote(),
      deleteNote: (index) => database.deleteNote(partner, selectNote(index).id),
      likeNote: (index) => database.replaceNote(partner, { ...selectNote(index), liked: true }),
      toggleNetwork: (index) => setOnline(index % 2 === 0),
      dropResponse: () => server.addFault({ count: 1, dropsResponse: true }),
      loadOlderNotes: () => void device.services.sync.loadOlderNotes().catch(() => {}),
      reloadFeed: () => void device.services.sync.reloadFeed(),
      restartApp: () => device.restartApp(),
      advanceTime: (index) => advanceTime(index * 10),
    };
    const stepsArbitrary = fc.array(fc.tuple(fc.constantFrom(...Object.keys(operations)), fc.nat(500)), {
      minLength: 5,
      maxLength: 20,
    });
    await fc.assert(
      fc.asyncProperty(stepsArbitrary, async (steps) => {
        for (const [name, index] of steps) await operations[name](index);
        setOnline(true);
        await advanceTime(30 * MINUTE_MS);
        const { notes, hasOlderNotes } = device.getData().feed;
        expect(notes).toEqual(database.listNotes(user).slice(0, hasOlderNotes ? notes.length : undefined));
        expect(device.getScope().outbox.entries.getValue()).toEqual([]);
      }),
      { numRuns: 40, endOnFailure: true },
    );
  });
});

describe("reactions", () => {
  it("sends seen and heart changes that were made offline before a restart", async () => {
    const note = database.createNote(partner);
    await advanceTime();
    setOnline(false);
    await device.getScope().reactions.addReaction(note.id, { seen: true });
    await device.getScope().reactions.addReaction(note.id, { liked: true });
    await device.restartApp();
    setOnline(true);
    await advanceTime();
    expect(device.getData().feed.latestNote).toMatchObject({ liked: true, seenAt: expect.any(String) });
    expect(device.getScope().reactions.pendingReactions.getValue()).toEqual({});
  });

  it("keeps a change made while the previous one is in flight", async () => {
    const note = database.createNote(partner);
    await advanceTime();
    server.addFault({ route: "PATCH /notes/:id", delayMs: SECOND_MS });
    for (const liked of [true, false]) {
      await device.getScope().reactions.addReaction(note.id, { liked });
      void device.services.sync.syncDevice(["feed"]);
      await advanceTime(100);
    }
    await advanceTime(MINUTE_MS);
    expect(server.countRequests("PATCH /notes/:id")).toBe(2);
    expect(database.listNotes(user)[0].liked).toBe(false);
  });

  it("receives notes while a reaction keeps failing, and drops the reaction once its note is deleted", async () => {
    const firstNote = database.createNote(partner);
    const removeFault = server.addFault({ route: "PATCH /notes/:id", errorCode: "UNAVAILABLE" });
    await device.getScope().reactions.addReaction(firstNote.id, { liked: true });
    const secondNote = database.createNote(partner);
    await advanceTime();
    expect(device.listNoteIds()).toEqual([secondNote.id, firstNote.id]);
    removeFault();
    database.deleteNote(partner, firstNote.id);
    await advanceTime();
    expect(device.getScope().reactions.pendingReactions.getValue()).toEqual({});
  });
});
