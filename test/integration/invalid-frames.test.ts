import { CANVAS_SOCKET_PATH, PUSH_PATH, REALTIME_PATH, SOCKET_CLOSE_CODES, touchFrameSchema } from "@lovesprig/core";
import fc from "fast-check";
import { randomUUID } from "node:crypto";
import { once } from "node:events";
import http from "node:http";
import { afterAll, afterEach, beforeEach, describe, expect, it } from "vitest";

import { createCouple, openSocket, registerPushToken, sendNote } from "@/test/support/test-server";

import { startCluster, TEST_OPTIONS } from "./support/cluster";
import { bytesArbitrary, createHeadersArbitrary } from "./support/invalid-values";

const HANDSHAKE_HEADERS = {
  connection: "Upgrade",
  upgrade: "websocket",
  "sec-websocket-version": "13",
  "sec-websocket-key": Buffer.alloc(16).toString("base64"),
};
const HEADER_NAMES = [
  ...Object.keys(HANDSHAKE_HEADERS),
  "authorization",
  "sec-websocket-protocol",
  "sec-websocket-extensions",
];
const FINAL_FLAG = 0x80;
const MASKED_FLAG = 0x80;
const MAX_SHORT_PAYLOAD_BYTES = 125;

/** Well-formed framing with an all-zero mask, around any flags, opcode and payload. */
const frameArbitrary = fc
  .tuple(
    fc.oneof(
      fc.nat(255),
      fc.constantFrom(0, 1, 2, 8, 9, 10).chain((opcode) => fc.constantFrom(opcode, FINAL_FLAG | opcode)),
    ),
    fc
      .oneof(
        bytesArbitrary,
        fc.json().map((text) => Buffer.from(text)),
      )
      .map((payload) => payload.subarray(0, MAX_SHORT_PAYLOAD_BYTES)),
  )
  .map(([firstByte, payload]) => Buffer.from([firstByte, MASKED_FLAG | payload.length, 0, 0, 0, 0, ...payload]));

const cluster = await startCluster(1);
afterAll(cluster.stop);

describe.each([
  { path: REALTIME_PATH, frameType: "note.created", createCaller: async (member) => member },
  { path: PUSH_PATH, frameType: "push", createCaller: registerPushToken },
  { path: CANVAS_SOCKET_PATH, frameType: "revision", createCaller: async (member) => member },
])("$path", TEST_OPTIONS, ({ path, frameType, createCaller }) => {
  let member, caller, partnerSocket;

  async function sendHandshake(method = "GET", overrides = {}) {
    const headers = { ...HANDSHAKE_HEADERS, authorization: `Bearer ${caller.token}`, ...overrides };
    const request = http.request(caller.url + path, { method, headers, agent: false }).end();
    const [{ statusCode, socket }] = await Promise.race([once(request, "upgrade"), once(request, "response")]);
    return { statusCode, socket: socket.on("error", () => {}) };
  }

  beforeEach(async () => {
    const members = await createCouple(cluster.instances[0]);
    member = members[0];
    caller = await createCaller(member);
    partnerSocket = await openSocket(await createCaller(members[1]), path);
  });

  afterEach(async () => {
    expect(partnerSocket.frames).toEqual([{ type: "ready" }]);
    await sendNote(member, { canvasElementIds: [randomUUID()] });
    await partnerSocket.waitForFrame(frameType);
    expect(cluster.listDefects()).toEqual([]);
  });

  it("accepts a generated handshake or refuses it with a 4xx, and keeps serving others", async () => {
    const methodArbitrary = fc.constantFrom("GET", "GET", "GET", "POST");
    const property = fc.asyncProperty(
      methodArbitrary,
      createHeadersArbitrary(HEADER_NAMES),
      async (method, headers) => {
        const { statusCode, socket } = await sendHandshake(method, headers);
        socket.destroy();
        expect([101, 400, 401, 404, 405]).toContain(statusCode);
      },
    );
    await fc.assert(property);
  });

  it("survives generated frames followed by a close or a reset, and keeps serving others", async () => {
    const chunksArbitrary = fc.array(fc.oneof(frameArbitrary, frameArbitrary, bytesArbitrary), { minLength: 1 });
    const property = fc.asyncProperty(chunksArbitrary, fc.boolean(), async (chunks, shouldReset) => {
      const { statusCode, socket } = await sendHandshake();
      expect(statusCode).toBe(101);
      socket.resume().write(Buffer.concat(chunks), () => (shouldReset ? socket.resetAndDestroy() : socket.end()));
      await new Promise((resolve) => socket.on("close", resolve));
    });
    await fc.assert(property);
  });
});

it("closes the canvas socket on a generated invalid touch frame, and relays nothing", TEST_OPTIONS, async () => {
  const [member, partner] = await createCouple(cluster.instances[0]);
  const partnerSocket = await openSocket(partner, CANVAS_SOCKET_PATH);
  const valueArbitrary = fc.oneof(fc.jsonValue({ maxDepth: 1 }), fc.array(fc.integer(), { maxLength: 3 }));
  const objectArbitrary = fc.record(
    {
      type: fc.constantFrom("down", "up", "heart", "revision", "ready"),
      point: valueArbitrary,
      style: valueArbitrary,
      elementId: valueArbitrary,
      revision: fc.nat(),
    },
    { requiredKeys: [] },
  );
  const invalidFrameArbitrary = fc
    .oneof(objectArbitrary, fc.array(fc.oneof(fc.nat(3000), valueArbitrary)))
    .filter((frame) => !touchFrameSchema.safeParse(frame).success && JSON.stringify(frame).length < 500);
  const property = fc.asyncProperty(invalidFrameArbitrary, async (frame) => {
    const socket = await openSocket(member, CANVAS_SOCKET_PATH);
    socket.webSocket.send(JSON.stringify(frame));
    expect(await socket.closed).toBe(SOCKET_CLOSE_CODES.invalidFrame);
  });
  await fc.assert(property);

  (await openSocket(member, CANVAS_SOCKET_PATH)).webSocket.send('{"type":"up"}');
  await partnerSocket.waitForFrame("up");
  expect(partnerSocket.frames).toEqual([{ type: "ready" }, { type: "up" }]);
  expect(cluster.listDefects()).toEqual([]);
});
