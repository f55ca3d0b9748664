import { FIRST_NOTE_BONUS_POINTS, GROWTH_POINTS_PER_NOTE, HOUR_MS, MINUTE_MS } from "@lovesprig/core";
import fc from "fast-check";
import { afterAll, beforeAll, expect, it, onTestFinished } from "vitest";

import {
  callApi,
  completeMaintenance,
  createCouple,
  listMediaFiles,
  startTestServer,
} from "@/test/support/test-server";

import { startCluster, waitFor } from "./support/cluster";
import { connectDevice } from "./support/ConnectedDevice";
import { FAULTS } from "./support/faults";

const NOTE_COUNT = 1000;
const ROUND_COUNT = 20;
const ROUND_NOTE_COUNT = NOTE_COUNT / ROUND_COUNT;
/** The notes of a round that are queued before its fault. The two devices take turns. */
const INITIAL_NOTE_COUNT = 40;
/** A stall lasts until a query times out, so it occurs only once. */
const REPEATABLE_FAULT_NAMES = Object.keys(FAULTS).filter((name) => !name.startsWith("stalled"));

const cluster = await startCluster(2);
afterAll(cluster.stop);

let members, devices;

beforeAll(async () => {
  members = await createCouple(cluster.instances[0], { timeZone: "Asia/Tokyo" }, { timeZone: "America/Lima" });
  devices = await Promise.all(
    members.map((member, index) => connectDevice({ ...member, url: cluster.instances[index].url })),
  );
});

/** What each note that has not been deleted must contain, by id. */
const expectedNotes = new Map();

function generateRounds() {
  const createLengthOptions = (length) => ({ minLength: length, maxLength: length });
  const [repeatedNames] = fc.sample(
    fc.subarray(REPEATABLE_FAULT_NAMES, createLengthOptions(ROUND_COUNT - Object.keys(FAULTS).length)),
    1,
  );
  const [faultNames] = fc.sample(
    fc.shuffledSubarray([...Object.keys(FAULTS), ...repeatedNames], createLengthOptions(ROUND_COUNT)),
    1,
  );
  const roundArbitrary = fc.record({
    deviceIndex: fc.nat(1),
    isPartnerInForeground: fc.boolean(),
    postNumber: fc.integer({ min: 1, max: INITIAL_NOTE_COUNT / 4 }),
    fraction: fc.integer({ min: 5, max: 99 }).map((percentage) => percentage / 100),
    kinds: fc.array(
      fc.nat(9).map((digit) => (digit === 0 ? "photo" : "drawing")),
      createLengthOptions(ROUND_NOTE_COUNT),
    ),
  });
  const rounds = fc.sample(fc.noBias(roundArbitrary), ROUND_COUNT);
  return rounds.map((round, index) => ({ ...round, index, faultName: faultNames[index] }));
}

async function sendNotes(round, startIndex, endIndex) {
  for (let index = startIndex; index < endIndex; index += 1) {
    const [device, kind, text] = [devices[index % 2], round.kinds[index], `Round ${round.index}, note ${index}`];
    expectedNotes.set(await device.sendText(text, kind), { senderId: device.member.user.id, kind, text, liked: false });
  }
}

/** Hearts the partner's newest note and deletes the device's own, repeating the deletion as a user would. */
async function changeNewestNotes(device, { notes, latestNote }) {
  if (!latestNote) return;
  expectedNotes.get(latestNote.id).liked = true;
  await device.getScope().reactions.addReaction(latestNote.id, { liked: true });
  const { id } = notes.find(({ senderId }) => senderId === device.member.user.id);
  expectedNotes.delete(id);
  await waitFor(() => device.services.api.notes.deleteNote(id));
}

async function runRound(round) {
  const [device, instance] = [devices[round.deviceIndex], cluster.instances[round.deviceIndex]];
  const previousFeed = device.getData().feed;
  // In the background, an app keeps sending but holds no socket, so it depends on catch-up.
  devices[1 - round.deviceIndex].platform.state.isForeground.setValue(round.isPartnerInForeground);
  let remainingSends;
  const sendRemainingNotes = () => (remainingSends ??= sendNotes(round, INITIAL_NOTE_COUNT, ROUND_NOTE_COUNT));
  await Promise.all([device.waitForRequest("POST /notes", round.postNumber), sendNotes(round, 0, INITIAL_NOTE_COUNT)]);

  expect(device.listDeliveryStates()).toEqual(expect.arrayContaining(["uploading", "queued"]));
  device.outcomes = [];
  await Promise.all([
    changeNewestNotes(device, previousFeed),
    FAULTS[round.faultName]({ cluster, device, instance, fraction: round.fraction, sendRemainingNotes }),
  ]);

  await cluster.waitUntilHealthy();
  await sendRemainingNotes();
  await Promise.all(devices.map((device) => device.reopenApp().then(() => device.drainOutbox())));
  // From here on, only realtime events can bring the partner's last notes.
  const { notes } = await waitFor(() => callApi(members[0], "GET /notes"));
  for (const each of devices) {
    await waitFor(() => {
      expect(each.getData().feed.notes.slice(0, notes.length)).toEqual(notes);
      expect(each.listNoteIds().sort()).toEqual([...expectedNotes.keys()].sort());
    });
  }
}

async function listServerNotes(query = "") {
  const { notes, nextPageToken } = await callApi(members[0], `GET /notes${query}`);
  return nextPageToken ? [...notes, ...(await listServerNotes(`?pageToken=${nextPageToken}`))] : notes;
}

async function expectEachNoteCountedOnce() {
  const { rows } = await cluster.pool.query(
    `SELECT count(*)::integer AS "noteCount",
       count(DISTINCT (sender_id, (notes.created_at AT TIME ZONE time_zone)::date))::integer AS "senderDayCount"
     FROM notes JOIN users ON users.id = sender_id`,
  );
  const growthPoints = NOTE_COUNT * GROWTH_POINTS_PER_NOTE + rows[0].senderDayCount * FIRST_NOTE_BONUS_POINTS;
  expect(rows[0].noteCount).toBe(NOTE_COUNT);
  expect((await callApi(members[0], "GET /plant")).plant).toMatchObject({ growthPoints });
  for (const device of devices) await waitFor(() => expect(device.getData().plant).toMatchObject({ growthPoints }));
}

async function expectNoOrphanAfterMaintenance(notes) {
  // Exiting also completes every variant that is being written.
  for (const instance of cluster.instances) expect(await instance.stopProcess("SIGTERM")).toBe(0);
  const server = await startTestServer({ environment: cluster.variables });
  onTestFinished(server.stop);
  const expectedKeys = notes.flatMap(({ renderKey, imageKey }) => (imageKey ? [renderKey, imageKey] : renderKey));
  const listOrphans = async () =>
    (await listMediaFiles(server)).filter((name) => !expectedKeys.includes(name.split(".")[0]));
  expect(await listOrphans()).not.toEqual([]);

  server.clock.advanceTime(49 * HOUR_MS);
  await completeMaintenance(server);

  expect(await listOrphans()).toEqual([]);
  expect((await listMediaFiles(server)).filter((name) => !name.includes("."))).toEqual(expectedKeys.sort());
  const { rows } = await cluster.pool.query(
    `SELECT media_bytes = (SELECT sum(byte_size) FROM media) AS "isQuotaExact",
       (SELECT count(*) FROM media)::integer AS "mediaCount", (SELECT count(*) FROM file_removals)::integer AS "removalCount"
     FROM couples`,
  );
  expect(rows).toEqual([{ isQuotaExact: true, mediaCount: expectedKeys.length, removalCount: 0 }]);
}

it("delivers 1,000 notes exactly once through every kind of fault", { timeout: 20 * MINUTE_MS }, async () => {
  const rounds = generateRounds();
  expect(new Set(rounds.map(({ faultName }) => faultName))).toEqual(new Set(Object.keys(FAULTS)));

  for (const round of rounds) {
    await runRound(round).catch((cause) => {
      throw new Error(`Round ${round.index} failed, with the fault "${round.faultName}"`, { cause });
    });
  }

  const notes = await listServerNotes();
  const summarizeNote = ({ id, senderId, kind, texts, liked }) => [id, { senderId, kind, text: texts[0].text, liked }];
  // Every round but the first deletes one note.
  expect(notes).toHaveLength(NOTE_COUNT - (ROUND_COUNT - 1));
  expect(Object.fromEntries(notes.map(summarizeNote))).toEqual(Object.fromEntries(expectedNotes));
  expect(new Set(notes.map(({ kind }) => kind))).toEqual(new Set(["drawing", "photo"]));
  for (const device of devices) expect(device.getData().feed.notes).toEqual(notes);
  await expectEachNoteCountedOnce();
  await expectNoOrphanAfterMaintenance(notes);
  expect(cluster.listDefects()).toEqual([]);
});
