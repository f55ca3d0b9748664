import { DAY_MS, MINUTE_MS, SECOND_MS } from "@lovesprig/core";

import { createDraft, createPairedDevice, RENDER_BYTES, TestDevice } from "@/test/support/test-device";

const PHOTO_BYTES = Uint8Array.of(9, 8, 7);

let server, database, user, partner, device;

const advanceTime = (durationMs = 0) => jest.advanceTimersByTimeAsync(durationMs);
const getEntries = () => device.getScope().outbox.entries.getValue();
const getStates = () => getEntries().map(({ deliveryState }) => deliveryState);
const listReceivedIds = () =>
  database
    .listNotes(partner)
    .map(({ id }) => id)
    .reverse();
const setOnline = (isOnline) => device.platform.state.isOnline.setValue(isOnline);
const sendPhoto = async () =>
  device.sendNote({ kind: "photo", photoPath: await device.getScope().drafts.savePhoto(PHOTO_BYTES) });

async function queueNotes(noteCount) {
  setOnline(false);
  const noteIds = [];
  while (noteIds.length < noteCount) noteIds.push(await device.sendNote());
  setOnline(true);
  return noteIds;
}

beforeEach(async () => {
  // The middle of the jitter range.
  jest.spyOn(Math, "random").mockReturnValue(0.5);
  jest.useFakeTimers({ now: Date.parse("2027-06-01T12:00:00Z") });
  ({ server, database, user, partner, device } = await createPairedDevice());
  await advanceTime();
});

afterEach(() => jest.restoreAllMocks());

describe("delivery", () => {
  it("moves a note from the outbox to the feed and leaves no file behind", async () => {
    const noteId = await device.sendNote();
    await advanceTime();
    expect(listReceivedIds()).toEqual([noteId]);
    expect(device.listNoteIds()).toEqual([noteId]);
    expect(getEntries()).toEqual([]);
    expect([...device.platform.documentFiles.files.keys()]).toEqual([]);
  });

  it("queues offline, and sends in order on reconnection", async () => {
    setOnline(false);
    const noteIds = [await device.sendNote(), await device.sendNote(), await device.sendNote()];
    await advanceTime(MINUTE_MS);
    expect(getStates()).toEqual(["queued", "queued", "queued"]);
    setOnline(true);
    await advanceTime();
    expect(listReceivedIds()).toEqual(noteIds);
  });

  it("stores one note and adds health once when the response is lost and the client retries", async () => {
    database.getCoupleRecord(user).plant.health = 50;
    server.addFault({ route: "POST /notes", count: 1, dropsResponse: true });
    for (const connection of server.connections) connection.isSilent = true;
    const noteId = await device.sendNote();
    await advanceTime(2 * SECOND_MS);
    expect(server.countRequests("POST /notes")).toBe(2);
    expect(server.countRequests("POST /media")).toBe(1);
    expect(listReceivedIds()).toEqual([noteId]);
    expect(database.getPlant(user).health).toBe(65);
    expect([getStates(), device.listNoteIds()]).toEqual([[], [noteId]]);
  });

  it("times out a hanging upload, and retries it before the next note", async () => {
    server.addFault({ route: "POST /media", count: 1, delayMs: Infinity });
    const [firstId, secondId] = [await device.sendNote(), await device.sendNote()];
    await advanceTime(10 * SECOND_MS);
    expect(listReceivedIds()).toEqual([]);
    await advanceTime(2 * SECOND_MS);
    expect(listReceivedIds()).toEqual([firstId, secondId]);
  });

  it("gives a large upload a longer timeout", async () => {
    server.addFault({ route: "POST /media", delayMs: 3 * MINUTE_MS });
    const noteId = await device.sendNote({}, new Uint8Array(2_000_000));
    await advanceTime(3 * MINUTE_MS);
    expect(listReceivedIds()).toEqual([noteId]);
  });

  it("runs a photo's two uploads in parallel", async () => {
    server.addFault({ route: "POST /media", delayMs: 5 * SECOND_MS });
    const noteId = await sendPhoto();
    await advanceTime(5 * SECOND_MS);
    expect(listReceivedIds()).toEqual([noteId]);
  });

  it("uploads again when the server no longer has the media", async () => {
    server.addFault({ route: "POST /notes", count: 1, errorCode: "UNAVAILABLE" });
    const noteId = await device.sendNote();
    await advanceTime();
    database.mediaByKey.clear();
    await advanceTime(6 * SECOND_MS);
    expect(server.countRequests("POST /media")).toBe(2);
    expect(listReceivedIds()).toEqual([noteId]);
  });

  it("sends a changed time zone before the note", async () => {
    server.requestLog.length = 0;
    device.platform.state.timeZone.setValue("Asia/Tokyo");
    await device.sendNote();
    await advanceTime();
    expect(server.requestLog.filter((route) => !route.startsWith("GET"))).toEqual([
      "PATCH /me",
      "POST /media",
      "POST /notes",
    ]);
    expect(user.timeZone).toBe("Asia/Tokyo");
  });

  it("never posts a queued note into the sender's next couple", async () => {
    setOnline(false);
    await device.sendNote();
    database.dissolveCouple(partner);
    const nextPartner = database.findOrCreateUser("alex");
    database.createCouple(user, nextPartner);
    // The outbox runs before the device learns of the new couple.
    const removeFault = server.addFault({ route: "GET /me", errorCode: "UNAVAILABLE" });
    setOnline(true);
    await advanceTime();
    expect(getStates()).toEqual(["failed"]);
    removeFault();
    await advanceTime(10 * MINUTE_MS);
    expect(database.listNotes(nextPartner)).toEqual([]);
    expect(getEntries()).toEqual([]);
    expect(device.platform.documentFiles.files.size).toBe(0);
  });
});

describe("order", () => {
  it.each([1, 2, 3])("survives %i dropped requests", async (count) => {
    server.addFault({ route: "POST /media", count, dropsRequest: true });
    const noteIds = await queueNotes(3);
    await advanceTime(MINUTE_MS);
    expect(listReceivedIds()).toEqual(noteIds);
  });

  it("survives an outage that ends after any number of requests", async () => {
    for (let count = 1; count <= 30; count += 1) {
      server.addFault({ count, dropsRequest: true });
      const noteIds = await queueNotes(2);
      await advanceTime(60 * MINUTE_MS);
      expect(listReceivedIds().slice(-2)).toEqual(noteIds);
    }
  });

  it("lets later notes overtake one that fails a fourth time on a working server", async () => {
    let failingId;
    const removeFault = server.addFault({
      route: "POST /notes",
      proxyStatus: 413,
      matchesRequest: ({ body }) => body.includes((failingId ??= getEntries()[0].id)),
    });
    const [firstId, ...laterIds] = await queueNotes(3);
    while (listReceivedIds().length === 0) await advanceTime(SECOND_MS);
    expect(listReceivedIds()).toEqual(laterIds);
    expect(server.countRequests("POST /notes")).toBe(4 + laterIds.length);
    removeFault();
    await advanceTime(MINUTE_MS);
    expect(listReceivedIds()).toEqual([...laterIds, firstId]);
  });

  it("counts a note for the streak on the day of Send", async () => {
    await device.sendNote();
    await advanceTime();
    setOnline(false);
    jest.setSystemTime(Date.parse("2027-06-02T23:50:00Z"));
    await device.sendNote();
    await advanceTime(15 * MINUTE_MS);
    setOnline(true);
    await advanceTime();
    expect(device.getData().plant.streakDays).toBe(2);
  });
});

describe("a scheduled note", () => {
  const NEXT_WEEK = "2027-06-08T08:00:00.000Z";

  it("is rescheduled without sending an earlier note that failed", async () => {
    setOnline(false);
    await device.sendNote();
    await advanceTime(DAY_MS);
    const noteId = await device.sendNote({ deliverAt: "2027-06-03T08:00:00.000Z" });
    await device.services.schedule.rescheduleNote(noteId, NEXT_WEEK);
    expect(getStates()).toEqual(["failed", "queued"]);
  });

  it("does not stay failed when only its response was lost", async () => {
    server.addFault({ route: "POST /notes/scheduled", count: 1, dropsResponse: true });
    const noteId = await device.sendNote({ deliverAt: NEXT_WEEK });
    await advanceTime();
    setOnline(false);
    await advanceTime(DAY_MS);
    expect(getStates()).toEqual(["failed"]);

    setOnline(true);
    await advanceTime();
    expect(getEntries()).toEqual([]);
    expect(device.getData().schedule.notes).toMatchObject([{ id: noteId }]);
  });

  it("keeps its cancellation queued while an instance of API level 1 answers", async () => {
    let isLevel1 = false;
    const fetch = async (url, request) => {
      if (!isLevel1 || request.method !== "DELETE") return server.fetch(url, request);
      const body = { code: "NOT_FOUND", message: url.includes("/v2/") ? "Route not found" : "Note not found" };
      return { status: 404, headers: new Headers(), text: async () => JSON.stringify(body) };
    };
    device = await new TestDevice({ ...server, fetch }).signIn(user.username);
    server.addFault({ route: "POST /notes/scheduled", dropsResponse: true });
    const noteId = await device.sendNote({ deliverAt: NEXT_WEEK });
    await advanceTime();

    isLevel1 = true;
    await device.services.schedule.cancelNote(noteId);
    await advanceTime();
    expect(database.listScheduledNotes(user)).toHaveLength(1);
    isLevel1 = false;
    await advanceTime(MINUTE_MS);
    expect(database.listScheduledNotes(user)).toEqual([]);
  });
});

describe("cancellation", () => {
  it.each([
    ["waits in backoff", { route: "POST /media", count: 1, errorCode: "UNAVAILABLE" }],
    ["is uploading", { route: "POST /media", count: 1, delayMs: Infinity }],
    ["awaits the response to its post", { route: "POST /notes", count: 1, delayMs: Infinity }],
    ["lost the response to its post", { route: "POST /notes", count: 1, dropsResponse: true }],
  ])("removes a note that %s, across an offline restart", async (_state, fault) => {
    for (const connection of server.connections) connection.isSilent = true;
    server.addFault({ ...fault });
    const noteId = await device.sendNote();
    await advanceTime();
    setOnline(false);
    await device.getScope().outbox.cancelEntry(noteId);
    const nextId = await device.sendNote();
    await device.restartApp();
    setOnline(true);
    await advanceTime();
    expect(listReceivedIds()).toEqual([nextId]);
    expect(device.listNoteIds()).toEqual([nextId]);
    expect(device.getScope().outbox.cancelledNoteIds.getValue()).toEqual([]);
  });

  it("aborts the upload, so that the next note goes at once", async () => {
    server.addFault({ route: "POST /media", count: 1, delayMs: Infinity });
    const [firstId, secondId] = await queueNotes(2);
    await advanceTime();
    await device.getScope().outbox.cancelEntry(firstId);
    await advanceTime();
    expect(listReceivedIds()).toEqual([secondId]);
  });
});

describe("failure", () => {
  it.each(["UNAVAILABLE", "RATE_LIMITED", "PAYLOAD_TOO_LARGE"])(
    "backs off from 2 s to a cap of 5 min after %s",
    async (errorCode) => {
      server.addFault({ route: "POST /media", errorCode });
      await device.sendNote();
      await advanceTime();
      for (const [index, delaySeconds] of [2, 4, 8, 16, 32, 64, 128, 256, 300, 300].entries()) {
        await advanceTime(delaySeconds * SECOND_MS - 1);
        expect(server.countRequests("POST /media")).toBe(index + 1);
        await advanceTime(1);
        expect(server.countRequests("POST /media")).toBe(index + 2);
      }
    },
  );

  it("retries at once on foregrounding", async () => {
    const removeFault = server.addFault({ route: "POST /media", errorCode: "UNAVAILABLE" });
    const noteId = await device.sendNote();
    device.platform.state.isForeground.setValue(false);
    await advanceTime(10 * MINUTE_MS);
    removeFault();
    device.platform.state.isForeground.setValue(true);
    await advanceTime();
    expect(listReceivedIds()).toEqual([noteId]);
  });

  it("fails after 24 h, and Retry starts a new retry window", async () => {
    const removeFault = server.addFault({ route: "POST /media", errorCode: "UNAVAILABLE" });
    const noteId = await device.sendNote();
    await advanceTime(DAY_MS - 1);
    expect(getStates()).toEqual(["queued"]);
    await advanceTime(5 * MINUTE_MS);
    expect(getStates()).toEqual(["failed"]);
    await device.getScope().outbox.retryEntry(noteId);
    await advanceTime();
    expect(getStates()).toEqual(["queued"]);
    removeFault();
    await advanceTime(2 * SECOND_MS);
    expect(listReceivedIds()).toEqual([noteId]);
  });

  it("fails 24 h after Send while offline, with a notification, and Retry keeps the order", async () => {
    setOnline(false);
    const deadline = new Date(Date.now() + DAY_MS).toISOString();
    const noteIds = [await device.sendNote(), await device.sendNote()];
    const listReminders = () =>
      [...device.platform.notifications.scheduled.values()].filter(({ channel }) => channel === "notes");
    await advanceTime(DAY_MS - 1);
    expect(getStates()).toEqual(["queued", "queued"]);
    await advanceTime(1);
    expect(getStates()).toEqual(["failed", "failed"]);
    expect(listReminders()).toMatchObject([{ title: "Your note wasn’t sent", triggerAt: deadline }]);

    setOnline(true);
    await advanceTime();
    expect(listReceivedIds()).toEqual([]);
    await device.getScope().outbox.retryEntry(noteIds[1]);
    await advanceTime();
    expect(listReceivedIds()).toEqual(noteIds);
    expect(listReminders()).toEqual([]);
  });

  it.each([401, 403, 404])("treats a proxy's %i as an outage", async (proxyStatus) => {
    server.addFault({ route: "POST /media", count: 6, proxyStatus });
    const noteIds = await queueNotes(2);
    await advanceTime(10 * MINUTE_MS);
    expect(listReceivedIds()).toEqual(noteIds);
  });

  it("waits for Retry-After, also across foregrounding", async () => {
    server.addFault({ route: "POST /media", count: 1, errorCode: "UNAVAILABLE", retryAfterSeconds: 20 });
    const noteId = await device.sendNote();
    await advanceTime(19 * SECOND_MS);
    await device.services.sync.runBackgroundSync();
    expect(server.countRequests("POST /media")).toBe(1);
    await advanceTime(5 * SECOND_MS);
    expect(listReceivedIds()).toEqual([noteId]);
  });

  it("fails at once with the reason when the quota is reached, and can be discarded", async () => {
    server.addFault({ route: "POST /media", errorCode: "QUOTA_EXCEEDED" });
    const noteId = await device.sendNote();
    await advanceTime(MINUTE_MS);
    await device.restartApp();
    expect(server.countRequests("POST /media")).toBe(1);
    expect(getEntries()).toMatchObject([
      { deliveryState: "failed", failureReason: expect.stringContaining("storage is full") },
    ]);
    await device.getScope().outbox.cancelEntry(noteId);
    expect(getEntries()).toEqual([]);
    expect(device.platform.documentFiles.files.size).toBe(0);
  });
});

describe("durability", () => {
  it("delivers four 1.9 MB drawings that were queued before a restart, from small storage items", async () => {
    const strokes = [{ color: "#E5322D", width: 6, points: Array(119_000).fill([0.1234, 0.5678]) }];
    expect(JSON.stringify(strokes).length).toBeGreaterThan(1_900_000);
    setOnline(false);
    const noteIds = [];
    for (let index = 0; index < 4; index += 1) noteIds.push(await device.sendNote({ strokes }));
    expect([...device.platform.storage.items.values()].join("").length).toBeLessThan(10_000);
    await device.restartApp();
    setOnline(true);
    await advanceTime();
    expect(listReceivedIds()).toEqual(noteIds);
    expect(database.getNoteRecord(user, noteIds[3]).strokes[0].points).toHaveLength(119_000);
  });

  it("delivers a photo after the cache directory is purged and the app restarts", async () => {
    setOnline(false);
    await sendPhoto();
    device.platform.cacheFiles.files.clear();
    await device.restartApp();
    setOnline(true);
    await advanceTime();
    const [{ imageKey, renderKey }] = database.listNotes(partner);
    expect(database.mediaByKey.get(imageKey).bytes).toEqual(PHOTO_BYTES);
    expect(database.mediaByKey.get(renderKey).bytes).toEqual(RENDER_BYTES);
  });

  it("resumes a note that was uploading when the process died", async () => {
    server.addFault({ route: "POST /media", count: 1, delayMs: Infinity });
    const noteId = await device.sendNote();
    await advanceTime();
    expect(getStates()).toEqual(["uploading"]);
    await device.restartApp();
    await advanceTime();
    expect(listReceivedIds()).toEqual([noteId]);
  });

  it("keeps the draft, and queues nothing, when the entry cannot be written", async () => {
    await device.getScope().drafts.saveDraft(createDraft());
    jest.spyOn(device.platform.storage, "setItem").mockRejectedValueOnce(new Error("Disk full"));
    await expect(device.sendNote()).rejects.toThrow("Disk full");
    await device.restartApp();
    expect(getEntries()).toEqual([]);
    expect(await device.getScope().drafts.loadDraft("drawing")).toEqual(createDraft());
    expect(device.platform.documentFiles.files.size).toBe(1);
  });

  it("does not restore the draft of a note that was queued just before the process died", async () => {
    await device.getScope().drafts.saveDraft(createDraft());
    const { storage } = device.platform;
    const setItem = storage.setItem.bind(storage);
    let restart;
    jest.spyOn(storage, "setItem").mockImplementationOnce(async (key, value) => {
      await setItem(key, value);
      restart = device.restartApp();
    });
    const noteId = await device.sendNote();
    await restart;
    await advanceTime();
    expect(await device.getScope().drafts.loadDraft("drawing")).toBeNull();
    expect(listReceivedIds()).toEqual([noteId]);
  });
});
