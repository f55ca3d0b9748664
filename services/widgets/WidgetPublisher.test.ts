import { DAY_MS } from "@lovesprig/core";

import { SIGNED_OUT_SNAPSHOT, widgetSnapshotSchema } from "@/services/storage/widget-snapshot";
import { createPairedDevice } from "@/test/support/test-device";
import { createLayout, listTexts } from "@/test/support/widget-cases";

beforeEach(() => void jest.useFakeTimers({ now: new Date("2027-04-11T23:55:00Z") }));
afterEach(() => void jest.useRealTimers());

async function createFixture() {
  const fixture = await createPairedDevice();
  const { database, partner, device } = fixture;
  const { state, documentFiles } = device.platform;
  const runSync = () => device.services.sync.runBackgroundSync();
  const note = database.createNote(partner);
  const milestone = database.saveMilestone(partner, { title: "First date", date: "2027-01-01" });
  await runSync();
  return {
    ...fixture,
    state,
    note,
    milestone,
    runSync,
    getSnapshot: () => state.widgetSnapshots.at(-1)!,
    listImages: () => documentFiles.listDirectory("widget"),
  };
}

type Fixture = Awaited<ReturnType<typeof createFixture>>;

describe("the note", () => {
  test("is the partner's latest, never the user's own, and only its image is kept", async () => {
    const { database, user, partner, device, runSync, getSnapshot, listImages } = await createFixture();
    const { id, createdAt } = database.createNote(partner);
    database.createNote(user);
    await runSync();
    expect(getSnapshot()).toMatchObject({ noteId: id, senderName: "Noah", receivedAt: createdAt });
    expect(await listImages()).toEqual([`${id}.webp`]);
    expect(await device.platform.documentFiles.readText(getSnapshot().latestImagePath!)).toBe(`render of ${id}`);
  });

  test("comes with the number of the partner's further unseen notes", async () => {
    const { database, user, partner, device, note, runSync, getSnapshot } = await createFixture();
    for (const sender of [partner, user, partner]) database.createNote(sender);
    await runSync();
    expect(getSnapshot()).toMatchObject({ furtherNoteCount: 2, isNoteSeen: false });

    await device.services.api.notes.updateNote(note.id, { seen: true });
    await runSync();
    expect(getSnapshot().furtherNoteCount).toBe(1);
  });

  test("stays until the next image has been downloaded", async () => {
    const { server, database, partner, note, runSync, getSnapshot } = await createFixture();
    const removeFault = server.addFault({ route: "GET /media/:id", errorCode: "UNAVAILABLE" });
    const newNote = database.createNote(partner);
    await runSync();
    expect(getSnapshot().noteId).toBe(note.id);

    removeFault();
    await jest.advanceTimersByTimeAsync(120_000);
    expect(getSnapshot().noteId).toBe(newNote.id);
  });

  test("deleted while the device is offline gives way to the previous note, then to the empty state", async () => {
    const { database, partner, state, note, runSync, getSnapshot, listImages } = await createFixture();
    const newNote = database.createNote(partner);
    await runSync();
    for (const [deletedId, expectedId] of [
      [newNote.id, note.id],
      [note.id, null],
    ] as const) {
      state.isOnline.setValue(false);
      database.deleteNote(partner, deletedId);
      await runSync();
      expect(getSnapshot().noteId).toBe(deletedId);

      state.isOnline.setValue(true);
      await jest.advanceTimersByTimeAsync(0);
      expect(getSnapshot().noteId).toBe(expectedId);
      expect(await listImages()).toEqual(expectedId ? [`${expectedId}.webp`] : []);
    }
  });

  test("gives way to a placeholder on deletion if the previous image cannot be downloaded", async () => {
    const { server, database, partner, device, runSync, getSnapshot, listImages } = await createFixture();
    const newNote = database.createNote(partner);
    await runSync();
    device.platform.cacheFiles.files.clear();
    server.addFault({ route: "GET /media/:id", errorCode: "UNAVAILABLE" });
    database.deleteNote(partner, newNote.id);
    await runSync();
    expect(listTexts(createLayout("note", getSnapshot()))).toContain("A note from Noah");
    expect(await listImages()).toEqual([]);
  });

  test("survives a purged cache directory and an offline restart", async () => {
    const { device, state, note, runSync, getSnapshot, listImages } = await createFixture();
    state.isOnline.setValue(false);
    device.platform.cacheFiles.files.clear();
    await device.restartApp();
    await runSync();
    expect(getSnapshot().noteId).toBe(note.id);
    expect(await listImages()).toEqual([`${note.id}.webp`]);
  });
});

describe("the date", () => {
  test("counts from 100 to 101 after midnight, without the server", async () => {
    const { state, runSync, getSnapshot } = await createFixture();
    expect(getSnapshot()).toMatchObject({
      nextMilestoneTitle: "First date",
      milestoneDate: "2027-01-01",
      daysCount: 100,
    });
    state.isForeground.setValue(false);
    state.isOnline.setValue(false);
    jest.setSystemTime(new Date("2027-04-12T00:00:00Z"));
    await runSync();
    expect(getSnapshot().daysCount).toBe(101);
  });

  test("is the chosen one, else the couple's first", async () => {
    const { database, partner, device, runSync, getSnapshot } = await createFixture();
    await jest.advanceTimersByTimeAsync(1000);
    const trip = database.saveMilestone(partner, { title: "Trip", date: "2027-04-23" });
    await runSync();
    expect(getSnapshot().nextMilestoneTitle).toBe("First date");

    await device.services.milestones.showOnWidget(trip.id);
    await jest.advanceTimersByTimeAsync(0);
    expect(getSnapshot()).toMatchObject({ nextMilestoneTitle: "Trip", daysCount: -12 });

    database.deleteMilestone(partner, trip.id);
    await runSync();
    expect(getSnapshot().nextMilestoneTitle).toBe("First date");
  });
});

test("a snapshot of version 1.0.0 opens whole", () => {
  const releasedSnapshot = {
    accountState: "paired",
    style: "pastel",
    senderName: "Noah",
    noteId: "note",
    latestImagePath: "widget/note.webp",
    receivedAt: "2027-04-11T08:00:00.000Z",
    nextMilestoneTitle: "First date",
    milestoneDate: "2027-01-01",
    daysCount: 100,
  };
  expect(widgetSnapshotSchema.parse(releasedSnapshot)).toEqual({ ...SIGNED_OUT_SNAPSHOT, ...releasedSnapshot });
});

test("a premium style applies until the subscription lapses", async () => {
  const { database, partner, runSync, getSnapshot } = await createFixture();
  database.getCoupleRecord(partner).widgetStyle = "pastel";
  database.setSubscription(partner, new Date(Date.now() + DAY_MS).toISOString());
  await runSync();
  expect(getSnapshot().style).toBe("pastel");

  jest.setSystemTime(Date.now() + 2 * DAY_MS);
  await runSync();
  expect(getSnapshot().style).toBe("classic");
});

test("one widget token is created per session", async () => {
  const { server, device, state, runSync } = await createFixture();
  const expectedCredential = state.widgetCredential;
  await device.restartApp();
  await runSync();
  expect(server.countRequests("POST /me/widget-token")).toBe(1);
  expect(state.widgetCredential).toEqual(expectedCredential);
});

describe.each<[string, string, (fixture: Fixture) => unknown]>([
  ["sign-out", "signedOut", ({ device }) => device.services.account.signOut()],
  ["account deletion", "signedOut", ({ device }) => device.services.account.deleteAccount()],
  [
    "a revoked session",
    "signedOut",
    ({ database, user, device }) => {
      database.revokeSessions(user);
      return device.services.sync.syncDevice();
    },
  ],
  ["unpairing", "unpaired", ({ device }) => device.services.couple.dissolveCouple(device.getScope().coupleId)],
  ["the partner's unpairing", "unpaired", ({ database, partner }) => database.dissolveCouple(partner)],
])("%s", (_, accountState, endPairing) => {
  async function expectCleared({ state, getSnapshot, listImages }: Fixture) {
    expect(getSnapshot()).toEqual({ ...SIGNED_OUT_SNAPSHOT, accountState });
    expect(await listImages()).toEqual([]);
    expect(state.widgetCredential).toBeNull();
  }

  test("clears the snapshot, the image and the credential", async () => {
    const fixture = await createFixture();
    await endPairing(fixture);
    await jest.advanceTimersByTimeAsync(0);
    await expectCleared(fixture);
  });

  test("clears them without waiting for a download, whose note is never published", async () => {
    const fixture = await createFixture();
    const { server, database, partner, state } = fixture;
    server.addFault({ route: "GET /media/:id", delayMs: 5000 });
    const note = database.createNote(partner);
    await jest.advanceTimersByTimeAsync(1000);
    await endPairing(fixture);
    await jest.advanceTimersByTimeAsync(0);
    await expectCleared(fixture);

    await jest.advanceTimersByTimeAsync(10_000);
    await expectCleared(fixture);
    expect(state.widgetSnapshots.map(({ noteId }) => noteId)).not.toContain(note.id);
  });
});
