import { MINUTE_MS, SECOND_MS } from "@lovesprig/core";

import { createDraft, createPairedDevice, RENDER_BYTES, TestDevice } from "@/test/support/test-device";

const PHOTO_BYTES = Uint8Array.of(9, 8, 7);
const OVERLAY_BYTES = Uint8Array.of(5);

let server, database, partner, device;

const advanceTime = (durationMs = 0) => jest.advanceTimersByTimeAsync(durationMs);
const getReceivedRender = () => database.mediaByKey.get(database.listNotes(partner)[0].renderKey).bytes;

async function sendPhoto(overlay = OVERLAY_BYTES) {
  const { drafts, outbox } = device.getScope();
  const draft = createDraft({ kind: "photo", photoPath: await drafts.savePhoto(PHOTO_BYTES) });
  return outbox.enqueueNote(draft, { render: RENDER_BYTES, overlay });
}

async function downgradeServer() {
  server.jsonReplacer = (key, value) => (key === "apiLevel" ? undefined : value);
  await device.services.sync.syncDevice();
}

beforeEach(async () => {
  jest.useFakeTimers({ now: Date.parse("2027-06-01T12:00:00Z") });
  ({ server, database, partner, device } = await createPairedDevice());
  await advanceTime();
});

describe("a photo note", () => {
  it("uploads the photo and its overlay, and not the render", async () => {
    await sendPhoto();
    await advanceTime();
    expect(getReceivedRender()).toEqual(Uint8Array.of(...PHOTO_BYTES, ...OVERLAY_BYTES));
    expect(server.countRequests("POST /media")).toBe(2);
  });

  it("uploads the complete render to a server of level 1", async () => {
    await downgradeServer();
    await sendPhoto();
    await advanceTime();
    expect(getReceivedRender()).toEqual(RENDER_BYTES);
  });

  it("uploads the complete render when the server is downgraded after the overlay's upload", async () => {
    const removeFault = server.addFault({
      route: "POST /notes",
      errorCode: "NOT_FOUND",
      errorMessage: "Route not found",
    });
    await sendPhoto();
    await advanceTime();
    await downgradeServer();
    removeFault();
    await advanceTime(MINUTE_MS);
    expect(getReceivedRender()).toEqual(RENDER_BYTES);
    expect(server.countRequests("POST /media")).toBe(3);
  });

  it("uploads the complete render of an entry without an overlay, as version 1.0.0 stored it", async () => {
    await sendPhoto(null);
    await advanceTime();
    expect(getReceivedRender()).toEqual(RENDER_BYTES);
  });

  it("uploads both images again once they have expired", async () => {
    server.addFault({ route: "POST /notes", count: 1, errorCode: "UNAVAILABLE" });
    await sendPhoto();
    await advanceTime();
    database.mediaByKey.clear();
    await advanceTime(MINUTE_MS);
    expect(getReceivedRender()).toEqual(Uint8Array.of(...PHOTO_BYTES, ...OVERLAY_BYTES));
  });

  it("reports progress by bytes after a second, until the attempt ends", async () => {
    const { uploadProgress } = device.getScope().outbox;
    server.addFault({
      delayMs: 3 * SECOND_MS,
      matchesRequest: ({ headers }) => headers["Content-Type"] === "image/jpeg",
    });
    const entryId = await sendPhoto();
    await advanceTime(SECOND_MS - 1);
    expect(uploadProgress.getValue()).toBeNull();
    await advanceTime(1);
    expect(uploadProgress.getValue()).toEqual({ entryId, percentage: 24 });
    await advanceTime(2 * SECOND_MS);
    expect(uploadProgress.getValue()).toBeNull();
  });
});

it.each([
  ["drawing", () => device.sendNote(), "GET /notes/:id"],
  ["photo", () => sendPhoto(), "POST /media"],
])("takes 7 requests on both phones from Send to Seen for a %s", async (_kind, sendNote, specificRoute) => {
  const recipient = await new TestDevice(server).signIn(partner.username);
  await advanceTime();
  server.requestLog.length = 0;

  const noteId = await sendNote();
  for (let count = 0; count < 2; count += 1) {
    await advanceTime();
    await recipient.services.sync.addReaction(noteId, { seen: true });
  }
  await advanceTime(MINUTE_MS);

  expect(server.requestLog.sort()).toEqual(
    [
      "POST /media",
      "POST /notes",
      "GET /notes",
      "GET /media/:id",
      "PATCH /notes/:id",
      "GET /notes",
      specificRoute,
    ].sort(),
  );
  for (const { feed, plant } of [device.getData(), recipient.getData()]) {
    expect(feed.notes).toMatchObject([{ id: noteId, seenAt: expect.any(String) }]);
    expect(plant.growthPoints).toBe(20);
  }
});
