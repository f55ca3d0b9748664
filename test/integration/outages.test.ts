import { SECOND_MS } from "@lovesprig/core";
import { rename } from "node:fs/promises";
import { setTimeout as sleep } from "node:timers/promises";
import { afterAll, afterEach, beforeEach, expect, it } from "vitest";

import { callApi, createCouple, getOutcome, sendNote } from "@/test/support/test-server";
import { stopAllDevices } from "@/test/support/TestDevice";

import { startCluster, TEST_OPTIONS, waitFor } from "./support/cluster";
import { connectDevice, PHOTO_JPEG, RENDER_PNG } from "./support/ConnectedDevice";

/** Longer than every request, query and connection timeout. */
const DATABASE_OUTAGE_MS = 15 * SECOND_MS;

const cluster = await startCluster(1);
afterAll(cluster.stop);

let sender, recipient;

beforeEach(async () => {
  [sender, recipient] = await Promise.all((await createCouple(cluster.instances[0])).map(connectDevice));
});

afterEach(async () => {
  await stopAllDevices();
  expect(cluster.listDefects()).toEqual([]);
});

async function expectDelivery(noteIds) {
  await recipient.reopenApp();
  await sender.drainOutbox();
  for (const device of [sender, recipient]) {
    await waitFor(() => expect(device.listNoteIds().sort()).toEqual(noteIds.toSorted()));
  }
}

it("signs nobody out during a 15 s database outage, and delivers the queued notes after it", TEST_OPTIONS, async () => {
  cluster.databaseProxy.setMode("refuse");
  const noteIds = [await sender.sendText("first"), await sender.sendText("second", "photo")];
  await Promise.all([sender.waitForOutcome(/POST \/media 503/), sleep(DATABASE_OUTAGE_MS)]);

  for (const device of [sender, recipient]) {
    await device.waitForOutcome(/GET \/me 503/);
    expect(device.services.session.getValue()).not.toBeNull();
  }
  expect(await getOutcome(sender.member, "GET /health")).toBe("503 UNAVAILABLE");
  await waitFor(() => expect(sender.listDeliveryStates()).toEqual(["queued", "queued"]));

  cluster.databaseProxy.setMode("forward");
  await cluster.waitUntilHealthy();

  await expectDelivery(noteIds);
});

it("returns 503 while the media store is down, and delivers the note after it", TEST_OPTIONS, async () => {
  const earlierNote = await sendNote(sender.member);
  const detachedDirectory = `${cluster.mediaDirectory}-detached`;

  await rename(cluster.mediaDirectory, detachedDirectory);
  const noteId = await sender.sendText("hi", "photo");

  await sender.waitForOutcome(/POST \/media 503/);
  await waitFor(() => expect(sender.listDeliveryStates()).toEqual(["queued"]));
  expect(await getOutcome(recipient.member, `GET /media/${earlierNote.renderKey}`)).toBe("503 UNAVAILABLE");
  expect((await callApi(recipient.member, "GET /notes")).notes).toEqual([earlierNote]);

  await rename(detachedDirectory, cluster.mediaDirectory);

  await expectDelivery([earlierNote.id, noteId]);
  const { renderKey, imageKey } = recipient.getData().feed.latestNote;
  expect(await callApi(recipient.member, `GET /media/${renderKey}`)).toEqual(RENDER_PNG);
  expect(await callApi(recipient.member, `GET /media/${imageKey}`)).toEqual(PHOTO_JPEG);
});
