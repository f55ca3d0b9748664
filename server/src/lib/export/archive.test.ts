import { createTranslator } from "@lovesprig/locales";
import { PassThrough } from "node:stream";
import { afterAll, afterEach, expect, it, vi } from "vitest";

import { WAIT_OPTIONS } from "@/test/support/concurrency";
import {
  callApi,
  createCouple,
  createMilestoneBody,
  createNoteText,
  getOutcome,
  sendNote,
  sendRequest,
  startTestServer,
} from "@/test/support/test-server";
import { readZip } from "@/test/support/zip";

import { writeArchive } from "./archive";
import { getAccount } from "../users/users";

const server = await startTestServer();
afterAll(server.stop);
afterEach(() => vi.restoreAllMocks());

const { mediaStore, pool } = server.context;
const MARKUP = '"><script>../x</script>';

async function downloadArchive(member) {
  const files = await readZip(await callApi(member, "GET /export"));
  return { files, data: JSON.parse(files["data.json"]), album: String(files["index.html"]) };
}

async function createHistory(noteCount) {
  const [sender, recipient] = await createCouple(server);
  const notes = [];
  while (notes.length < noteCount) notes.push(await sendNote(sender));
  return { sender, recipient, notes };
}

/** Awaits `intercept` just before the store reads `key`. */
function interceptRead(key, intercept) {
  const { readFile } = mediaStore;
  vi.spyOn(mediaStore, "readFile").mockImplementation(async (name) => {
    if (name === key) await intercept();
    return readFile(name);
  });
}

it("holds every live note, locked ones included, with the dates and an album that escapes user text", async () => {
  server.clock.setNow("2027-01-31T20:00:00Z");
  const [member, partner] = await createCouple(
    server,
    { timeZone: "Asia/Tokyo", displayName: MARKUP },
    { displayName: MARKUP },
  );
  const drawing = await sendNote(member, { texts: [createNoteText(MARKUP)], description: MARKUP });
  const drawingWithStrokes = (await callApi(member, `GET /notes/${drawing.id}`)).note;
  await callApi(member, `DELETE /notes/${(await sendNote(member)).id}`);
  server.clock.setNow("2027-04-01T00:00:00Z");
  const photo = await sendNote(partner, { kind: "photo" });
  const { milestone } = await callApi(member, "POST /milestones", createMilestoneBody({ title: MARKUP }));
  const imagePaths = [
    `notes/2027-02-01-${drawing.id}.png`,
    `notes/2027-04-01-${photo.id}.png`,
    `photos/2027-04-01-${photo.id}.jpg`,
  ];

  const { files, data, album } = await downloadArchive(member);

  expect(Object.keys(files)).toEqual([...imagePaths, "data.json", "index.html"]);
  expect(imagePaths.map((path) => files[path])).toEqual(
    await Promise.all([drawing.renderKey, photo.renderKey, photo.imageKey].map(mediaStore.readFile)),
  );
  expect(data).toMatchObject({
    user: member.user,
    milestones: [milestone],
    notes: [
      { ...drawingWithStrokes, renderFile: imagePaths[0], imageFile: null },
      { ...photo, imageFile: imagePaths[2] },
    ],
  });
  expect(new Set(album.match(/(?<=(?:src|href)=")[^"]*/g))).toEqual(new Set(imagePaths));
  expect(album).not.toContain("<script");
  for (const text of ["&quot;&gt;&lt;script&gt;", "<h2>February 2027</h2>", "29 February 2024"])
    expect(album).toContain(text);
});

it("is an uncacheable attachment, also for a couple without notes", async () => {
  const [member] = await createCouple(server);
  expect(Object.fromEntries((await sendRequest(member, "GET /export")).headers)).toMatchObject({
    "content-type": "application/zip",
    "content-disposition": expect.stringMatching(/^attachment; filename="?lovesprig-[\d-]{10}\.zip"?$/),
    "cache-control": "no-store",
  });
  expect(await downloadArchive(member)).toMatchObject({
    data: { notes: [] },
    album: expect.stringContaining("No notes yet"),
  });
});

it("spans several batches, and omits notes that are deleted or sent midway", async () => {
  const { sender, recipient, notes } = await createHistory(103);
  const [deletedNote] = notes.splice(1, 1);
  interceptRead(deletedNote.renderKey, () =>
    Promise.all([callApi(sender, `DELETE /notes/${deletedNote.id}`), sendNote(sender)]),
  );

  const { files, data, album } = await downloadArchive(recipient);

  expect(data.notes).toMatchObject(notes);
  expect(Object.keys(files).slice(0, -2)).toEqual(data.notes.map(({ renderFile }) => renderFile));
  expect(album.match(/<img /g)).toHaveLength(notes.length);
});

it("returns 503 for a store failure at the start, and aborts the download for one midway", async () => {
  const { recipient, notes } = await createHistory(2);
  interceptRead(notes[1].renderKey, () => Promise.reject(new Error("EIO")));
  await expect(sendRequest(recipient, "GET /export")).rejects.toThrow(TypeError);

  vi.mocked(mediaStore.readFile).mockRejectedValue(new Error("EIO"));
  expect(await getOutcome(recipient, "GET /export")).toBe("503 UNAVAILABLE");
});

it("names the files that the store has lost, and holds everything else", async () => {
  const [sender] = await createCouple(server);
  const notes = [await sendNote(sender, { kind: "photo" }), await sendNote(sender, { kind: "photo" })];
  await mediaStore.removeFiles([notes[0].renderKey, notes[1].imageKey]);

  const { files, data, album } = await downloadArchive(sender);

  const [first, second] = data.notes;
  expect(data).toMatchObject({ notes, missingFiles: [first.renderFile, second.imageFile] });
  expect(Object.keys(files)).toEqual([first.imageFile, second.renderFile, "data.json", "index.html"]);
  expect(new Set(album.match(/(?<=(?:src|href)=")[^"]*/g))).toEqual(new Set([first.imageFile, second.renderFile]));
  for (const fileName of data.missingFiles) expect(album).toContain(fileName);
});

it("aborts the download when the partner's account is deleted midway", async () => {
  const { sender, recipient, notes } = await createHistory(2);
  interceptRead(notes[1].renderKey, () => callApi(sender, "DELETE /account"));
  await expect(sendRequest(recipient, "GET /export")).rejects.toThrow(TypeError);
});

it("waits for a stalled client without holding a connection, and stops when it disconnects", async () => {
  const { recipient } = await createHistory(8);
  const readFile = vi.spyOn(mediaStore, "readFile").mockResolvedValue(Buffer.alloc(1024 * 1024));
  const destination = new PassThrough();

  const completion = writeArchive(
    server.context,
    await getAccount(pool, recipient.user.id),
    createTranslator({ language: "en" }),
    destination,
  );

  await vi.waitUntil(() => destination.writableNeedDrain, WAIT_OPTIONS);
  await callApi(recipient, "GET /notes");
  expect(pool.idleCount).toBe(pool.totalCount);
  destination.destroy();
  await completion;
  expect(readFile.mock.calls.length).toBeLessThanOrEqual(2);
});

it("writes simultaneous albums each in the language of its request", async () => {
  server.clock.setNow("2027-05-03T12:00:00Z");
  const { sender, recipient } = await createHistory(1);
  const downloadAlbum = async (member, language) => {
    const { body } = await sendRequest(member, "GET /export", undefined, { "Accept-Language": language });
    return String((await readZip(body))["index.html"]);
  };
  const [germanAlbum, japaneseAlbum] = await Promise.all([
    downloadAlbum(sender, "de-DE"),
    downloadAlbum(recipient, "ja"),
  ]);
  expect(germanAlbum).toMatch(/<html lang="de">.*Unsere Briefchen seit dem 3\. Mai 2027/s);
  expect(japaneseAlbum).toMatch(/<html lang="ja">.*2027年5月3日からのふたりの手紙/s);
});
