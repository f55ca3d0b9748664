import { expect, it, onTestFinished } from "vitest";

import { startTcpProxy } from "@/test/support/tcp-proxy";
import { callApi, createCouple, sendNote, startTestServer } from "@/test/support/test-server";
import { stopAllDevices } from "@/test/support/TestDevice";

import { TEST_OPTIONS, waitFor } from "./support/cluster";
import { connectDevice } from "./support/ConnectedDevice";

const TABLE_NAMES = ["users", "couples", "sessions", "notes", "media"];

/** Does what a dump and restore does. Within one statement, the cyclic foreign keys are checked at the end. */
async function copyRows(source, destination) {
  const columns = TABLE_NAMES.map((name) => `(SELECT json_agg(${name}) FROM ${name})::text AS ${name}`);
  const { rows } = await source.context.pool.query(`SELECT ${columns}`);
  const insertions = TABLE_NAMES.map(
    (name, index) =>
      `${name}_copy AS (INSERT INTO ${name} SELECT * FROM json_populate_recordset(NULL::${name}, $${index + 1}))`,
  );
  await destination.context.pool.query(`WITH ${insertions} SELECT`, Object.values(rows[0]));
}

it.for([
  { relation: "ahead of", newNoteCount: 1 },
  { relation: "equal to", newNoteCount: 2 },
  { relation: "behind", newNoteCount: 3 },
])("reloads a device whose cursor is $relation the restored revision", TEST_OPTIONS, async ({ newNoteCount }) => {
  const original = await startTestServer();
  onTestFinished(original.stop);
  const environment = { LOVESPRIG_MEDIA_DIRECTORY: original.context.config.mediaDirectory };
  const restored = await startTestServer({ environment });
  onTestFinished(restored.stop);
  const proxy = await startTcpProxy(original.url);
  onTestFinished(() => stopAllDevices().then(proxy.stop));
  const [sender, recipient] = await createCouple(original);
  const expectedNotes = [await sendNote(sender)];
  const device = await connectDevice({ ...recipient, url: new URL(proxy.url).origin });
  await copyRows(original, restored);

  await callApi(recipient, `PATCH /notes/${expectedNotes[0].id}`, { liked: true });
  const lostNote = await sendNote(sender);
  await device.services.sync.runBackgroundSync();
  expect(await device.getScope().images.getCachedImageUri(lostNote.id, "full")).not.toBeNull();
  device.platform.state.isOnline.setValue(false);
  proxy.setTarget(restored.url);
  proxy.dropConnections();
  while (expectedNotes.length <= newNoteCount) expectedNotes.unshift(await sendNote({ ...sender, url: restored.url }));

  device.platform.state.isOnline.setValue(true);
  await waitFor(async () => expect(await device.services.sync.runBackgroundSync()).toBe(true));

  expect(device.getData().feed.notes).toEqual(expectedNotes);
  expect(await device.getScope().images.getCachedImageUri(lostNote.id, "full")).toBeNull();
  expect(device.services.widgetSnapshot.getValue().noteId).toBe(expectedNotes[0].id);
});
