import { DAY_MS, HOUR_MS, MINUTE_MS } from "@lovesprig/core";
import { beforeEach, expect, it, vi } from "vitest";

import { WAIT_OPTIONS } from "@/test/support/concurrency";
import {
  callApi,
  completeMaintenance,
  createAccount,
  createCouple,
  createMilestoneBody,
  findTablesContaining,
  getOutcome,
  listMediaFiles,
  prepareNote,
  sendNote,
  startSecondInstance,
  startTestServer,
} from "@/test/support/test-server";

import { MAINTENANCE_LOCK_ID, runMaintenance } from "./maintenance";

let server;
beforeEach(async () => {
  server = await startTestServer();
  server.clock.advanceTime(0);
  return server.stop;
});

async function runMaintenanceAfter(durationMs) {
  server.clock.advanceTime(durationMs);
  await completeMaintenance(server);
}

it("purges every row and file of a couple 30 days after it dissolves, and nothing else", async () => {
  const [[member, partner], [nonMember]] = await Promise.all([createCouple(server), createCouple(server)]);
  const retainedNote = await sendNote(nonMember);
  const notes = [await sendNote(member, { kind: "photo" }), await sendNote(partner), await sendNote(partner)];
  await callApi(partner, `DELETE /notes/${notes[2].id}`);
  await Promise.all([320, 768].map((width) => callApi(partner, `GET /media/${notes[0].renderKey}?width=${width}`)));
  await callApi(member, "POST /milestones", createMilestoneBody());
  await callApi(member, "POST /unpair");

  await runMaintenanceAfter(30 * DAY_MS - 1);
  expect(await findTablesContaining(server, member.coupleId)).toEqual([
    "couples",
    "media",
    "milestones",
    "notes",
    "users",
  ]);
  expect(await listMediaFiles(server)).toHaveLength(6);

  await runMaintenanceAfter(1);
  // A user keeps the id of the couple that ended last.
  expect(await findTablesContaining(server, member.coupleId)).toEqual(["users"]);
  for (const { renderKey } of notes) expect(await findTablesContaining(server, renderKey)).toEqual([]);
  expect(await listMediaFiles(server)).toEqual([retainedNote.renderKey]);
  expect(await findTablesContaining(server, retainedNote.id)).toEqual(["media", "notes"]);
  expect(await getOutcome(member, "GET /me")).toBe("200");
});

it("removes an upload that no note claimed within 48 hours", async () => {
  const [member] = await createCouple(server);
  const { renderKey } = await sendNote(member);
  const unsentBody = await prepareNote(member);

  await runMaintenanceAfter(48 * HOUR_MS - 1);
  expect(await listMediaFiles(server)).toHaveLength(2);
  await runMaintenanceAfter(1);

  expect(await listMediaFiles(server)).toEqual([renderKey]);
  expect(await getOutcome(member, "POST /notes", unsentBody)).toBe("422 MEDIA_NOT_FOUND");
});

it("retries a failed removal when an instance starts", async () => {
  const [member] = await createCouple(server);
  const { id, renderKey } = await sendNote(member);
  await completeMaintenance(server);
  vi.spyOn(server.context.mediaStore, "removeFiles").mockRejectedValue(new Error("EIO"));
  expect(await getOutcome(member, `DELETE /notes/${id}`)).toBe("204");
  expect(await listMediaFiles(server)).toEqual([renderKey]);

  const secondInstance = await startSecondInstance(server);

  await vi
    .waitFor(async () => expect(await listMediaFiles(server)).toEqual([]), WAIT_OPTIONS)
    .finally(secondInstance.stop);
});

it("removes a variant that a crashed instance wrote after the deletion", async () => {
  const [member] = await createCouple(server);
  const { id, renderKey } = await sendNote(member);
  await callApi(member, `DELETE /notes/${id}`);
  await server.context.mediaStore.writeFile(`${renderKey}.320.webp`, Buffer.from("variant"));

  await runMaintenanceAfter(10 * MINUTE_MS);

  expect(await listMediaFiles(server)).toEqual([]);
  expect(await findTablesContaining(server, renderKey)).toEqual([]);
});

it("deletes expired rate limit windows, and invites 30 days after their expiry", async () => {
  const { invite } = await callApi(await createAccount(server), "POST /invites");
  await runMaintenanceAfter(30 * DAY_MS);
  expect(await findTablesContaining(server, invite.code)).toEqual(["invites"]);
  expect(await findTablesContaining(server, "accountsByAddress")).toEqual(["rate_limits"]);

  await server.context.pool.query("UPDATE rate_limits SET expire = 1");
  await runMaintenanceAfter(DAY_MS);

  for (const text of [invite.code, "accountsByAddress"]) expect(await findTablesContaining(server, text)).toEqual([]);
});

it("skips a run while another instance holds the lock", async () => {
  const client = await server.context.pool.connect();
  await client.query("SELECT pg_advisory_lock($1)", [MAINTENANCE_LOCK_ID]);
  expect(await runMaintenance(server.context).finally(() => client.release(true))).toBe(false);
});
