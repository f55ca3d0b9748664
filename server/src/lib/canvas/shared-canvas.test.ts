import {
  CANVAS_INVITATION_INTERVAL_MS,
  CANVAS_SOCKET_PATH,
  PUSH_PATH,
  SOCKET_CLOSE_CODES,
  type CanvasOperation,
} from "@lovesprig/core";
import { randomUUID } from "node:crypto";
import { afterAll, describe, expect, it, onTestFinished, vi } from "vitest";

import {
  callApi,
  createAccount,
  createCouple,
  createNoteText,
  findTablesContaining,
  getOutcome,
  openSocket,
  prepareNote,
  registerPushToken,
  sendNote,
  startSecondInstance,
  startTestServer,
  type TestMember,
} from "@/test/support/test-server";
import { readZip } from "@/test/support/zip";

import { RETAINED_REVISION_COUNT } from "./canvas-rows";
import { MAX_FRAMES_PER_SECOND } from "../realtime/CanvasRelay";

const server = await startTestServer();
afterAll(server.stop);

const DOWN_FRAME = { type: "down", point: [500, 500], style: { color: "#E5322D", width: 12 } };

function createOperation(text: string = randomUUID()) {
  return { id: randomUUID(), version: 1, content: { texts: [createNoteText(text)] } };
}

function writeCanvas(member: TestMember, ...operations: CanvasOperation[]) {
  return getOutcome(member, "POST /canvas/operations", { coupleId: member.coupleId, operations });
}

async function connectToNewInstance(member: TestMember, environment = {}) {
  const instance = await startSecondInstance(server, { environment });
  onTestFinished(instance.stop);
  return { ...member, url: instance.url };
}

function waitForPresence(member: TestMember, isPartnerPresent: boolean) {
  const checkStatus = async () =>
    expect(await callApi(member, "GET /canvas/status")).toMatchObject({ isPartnerPresent });
  return vi.waitFor(checkStatus, { timeout: 20_000 });
}

async function getNoteBytes({ coupleId }: TestMember) {
  return Number(
    (await server.context.pool.query("SELECT note_bytes FROM couples WHERE id = $1", [coupleId])).rows[0].note_bytes,
  );
}

describe("the canvas socket", () => {
  it("relays frames in order to the partner on another instance, and to nobody else", async () => {
    const [[member, partner], [stranger]] = [await createCouple(server), await createCouple(server)];
    const partnerSocket = await openSocket(await connectToNewInstance(partner), CANVAS_SOCKET_PATH);
    const strangerSocket = await openSocket(stranger, CANVAS_SOCKET_PATH);
    const socket = await openSocket(member, CANVAS_SOCKET_PATH);
    const frames = [DOWN_FRAME, [510, 520], { type: "up" }];
    for (const frame of frames) socket.webSocket.send(JSON.stringify(frame));
    await partnerSocket.waitForFrame("up");

    expect(partnerSocket.frames.slice(1)).toEqual(frames);
    expect([socket.frames.length, strangerSocket.frames.length]).toEqual([1, 1]);
    expect((await callApi(member, "GET /canvas")).elements).toEqual([]);
  });

  it("drops frames above the rate limit", async () => {
    const [member, partner] = await createCouple(server);
    const [socket, partnerSocket] = [
      await openSocket(member, CANVAS_SOCKET_PATH),
      await openSocket(partner, CANVAS_SOCKET_PATH),
    ];
    await waitForPresence(partner, true);
    for (let index = 0; index < 10 * MAX_FRAMES_PER_SECOND; index++)
      socket.webSocket.send(JSON.stringify({ type: "heart", point: [index, 0] }));
    socket.webSocket.close();
    await partnerSocket.waitForFrame("heart", MAX_FRAMES_PER_SECOND);
    await waitForPresence(partner, false);
    expect(partnerSocket.frames.length).toBeLessThan(4 * MAX_FRAMES_PER_SECOND);
  });

  it("announces only the revision of an element that exceeds a NOTIFY payload", async () => {
    const [member, partner] = await createCouple(server);
    const socket = await openSocket(partner, CANVAS_SOCKET_PATH);
    const strokes = [{ color: "#E5322D", width: 12, points: Array(5000).fill([0.1234, 0.5678]) }];
    expect(await writeCanvas(member, { id: randomUUID(), version: 1, content: { strokes } })).toBe("200");
    expect(await socket.waitForFrame("revision")).toEqual({ type: "revision", revision: 1 });
  });

  it("ends a presence that no instance renews", async () => {
    const [member, partner] = await createCouple(server);
    await openSocket(member, CANVAS_SOCKET_PATH);
    await waitForPresence(partner, true);
    await server.context.pool.query("UPDATE canvas_visits SET expires_at = now() WHERE user_id = $1", [member.user.id]);
    expect((await callApi(partner, "GET /canvas/status")).isPartnerPresent).toBe(false);
  });

  it("needs a couple, and closes when it ends", async () => {
    await expect(openSocket(await createAccount(server), CANVAS_SOCKET_PATH)).rejects.toThrow("409");
    const [member, partner] = await createCouple(server);
    const socket = await openSocket(member, CANVAS_SOCKET_PATH);
    await waitForPresence(partner, true);
    await callApi(partner, "POST /unpair");
    expect(await socket.closed).toBe(SOCKET_CLOSE_CODES.revoked);
  });
});

it("pushes at most one invitation per interval", async () => {
  onTestFinished(() => server.clock.setNow(null));
  const [member, partner] = await createCouple(server);
  const pushSocket = await openSocket(await registerPushToken(partner), PUSH_PATH);
  const invitationTimes = [];
  for (const delayMs of [0, CANVAS_INVITATION_INTERVAL_MS - 1, 1]) {
    server.clock.advanceTime(delayMs);
    await writeCanvas(member, createOperation());
    await callApi(member, "POST /canvas/invitation");
    invitationTimes.push((await callApi(partner, "GET /canvas/status")).invitedAt);
  }
  await pushSocket.waitForFrame("push", 2);
  expect(invitationTimes).toEqual([expect.any(String), invitationTimes[0], server.clock.getNow().toISOString()]);
  expect(pushSocket.frames).toHaveLength(3);
});

it("counts elements toward the quota, and frees it on removal and clearing", async () => {
  const [member] = await createCouple(server);
  const [first, second] = [createOperation(), createOperation()];
  await writeCanvas(member, first, second);
  expect(await getNoteBytes(member)).toBeGreaterThan(0);
  await server.context.pool.query("UPDATE couples SET media_bytes = $2 WHERE id = $1", [
    member.coupleId,
    server.context.config.coupleQuotaBytes,
  ]);

  expect(await writeCanvas(member, createOperation())).toBe("403 QUOTA_EXCEEDED");
  expect(await writeCanvas(member, { id: first.id, version: 2 })).toBe("200");
  await callApi(member, "POST /canvas/clear", { elementIds: [second.id, second.id] });
  expect(await getNoteBytes(member)).toBe(0);
});

it("limits the rate of writes", async () => {
  const member = await connectToNewInstance((await createCouple(server))[0], {
    LOVESPRIG_RATE_LIMIT_MULTIPLIER: "0.001",
  });
  expect(await writeCanvas(member, createOperation())).toBe("200");
  expect(await writeCanvas(member, createOperation())).toBe("429 RATE_LIMITED");
});

it("purges old sent elements, and gives an older cursor the whole canvas", async () => {
  const [member] = await createCouple(server);
  const [sent, retained] = [createOperation("sent long ago"), createOperation()];
  await writeCanvas(member, sent, retained);
  await sendNote(member, { canvasElementIds: [sent.id] });
  await server.context.pool.query("UPDATE couples SET canvas_revision = canvas_revision + $2 WHERE id = $1", [
    member.coupleId,
    RETAINED_REVISION_COUNT,
  ]);
  await writeCanvas(member, { id: randomUUID(), version: 1 });

  expect(await findTablesContaining(server, "sent long ago")).toEqual([]);
  expect(await callApi(member, "GET /canvas?since=2")).toMatchObject({ baseRevision: 0, elements: [retained] });
});

it("refuses to schedule a joint note", async () => {
  const [member] = await createCouple(server);
  const body = await prepareNote(member, { canvasElementIds: [randomUUID()], deliverAt: new Date().toISOString() });
  expect(await getOutcome(member, "POST /notes/scheduled", body)).toBe("400 VALIDATION_FAILED");
});

it.each(["DELETE /notes/:id", "POST /unpair", "DELETE /account"])("keeps no content after %s", async (route) => {
  const [member, partner] = await createCouple(server);
  const operation = createOperation(`private until ${route}`);
  await writeCanvas(partner, operation);
  const { id } = await sendNote(member, { canvasElementIds: [operation.id] });
  expect(await findTablesContaining(server, `private until ${route}`)).toEqual(["canvas_elements"]);
  await callApi(member, route.replace(":id", id));
  expect(await findTablesContaining(server, `private until ${route}`)).toEqual([]);
});

it("exports the canvas, and labels a joint note", async () => {
  const [member] = await createCouple(server);
  const operation = createOperation('"quoted" %s </script>');
  await writeCanvas(member, operation);
  await sendNote(member, { canvasElementIds: [randomUUID()] });
  const files = await readZip(await callApi(member, "GET /export"));

  expect(JSON.parse(String(files["data.json"]))).toMatchObject({
    sharedCanvas: { elements: [operation] },
    notes: [{ isJoint: true }],
  });
  expect(String(files["index.html"])).toContain("By you both");
});
