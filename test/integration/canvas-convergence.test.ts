import fc from "fast-check";
import { setTimeout as sleep } from "node:timers/promises";
import { afterAll, expect, it, vi } from "vitest";

import { joinCanvas, traceLine } from "@/test/support/canvas-actions";
import { createNodeNetwork } from "@/test/support/node-network";
import { callApi, createCouple, startSecondInstance, startTestServer, TEST_PASSWORD } from "@/test/support/test-server";
import { stopAllDevices, TestDevice } from "@/test/support/TestDevice";

import { TEST_OPTIONS } from "./support/cluster";
import { RENDER_PNG } from "./support/ConnectedDevice";

const RUN_COUNT = 12;

const server = await startTestServer();
let secondServer = await startSecondInstance(server);
afterAll(() => secondServer.stop().then(server.stop));

const coordinateArbitrary = fc.integer({ min: 1, max: 9 }).map((tenths) => tenths / 10);
const stepArbitrary = fc.record({
  action: fc.constantFrom(
    ...["draw", "draw", "draw", "draw", "draw", "draw", "erase", "erase", "undo", "undo", "redo"],
    ...["toggleNetwork", "dropResponse", "dropFrame", "repeatRequest", "restartApp", "restartServer"],
    ...["send", "sendFromBoth", "settle"],
  ),
  phoneIndex: fc.nat(1),
  position: coordinateArbitrary,
  delayMs: fc.constantFrom(0, 0, 5, 30),
});

/** A phone on the shared canvas, whose network loses and repeats what the test tells it to. */
class CanvasPhone {
  faults = { dropsResponse: false, dropsFrame: false };
  sentRequests = [];
  hasDroppedFrame = false;

  constructor(member) {
    const network = createNodeNetwork(member.url);
    this.device = new TestDevice({
      url: network.url,
      fetch: async (url, request) => {
        const response = await network.fetch(url, request);
        if (request.method !== "POST" || !/(operations|notes)$/.test(url)) return response;
        this.sentRequests.push(() => network.fetch(url, { ...request, signal: undefined }).catch(() => {}));
        if (!this.faults.dropsResponse) return response;
        this.faults.dropsResponse = false;
        throw new Error("The connection was reset");
      },
      openSocket: (address, { onMessage, onClose }) =>
        network.openSocket(address, {
          onClose,
          onMessage: (data) => {
            if (!this.faults.dropsFrame || !data.startsWith('{"type":"changes"')) return onMessage(data);
            this.faults.dropsFrame = false;
            this.hasDroppedFrame = true;
          },
        }),
    });
  }

  async openCanvas() {
    this.leaveCanvas?.();
    Object.assign(this, await joinCanvas(this.device));
  }

  /** As JSON would carry them. */
  listStrokes() {
    return JSON.parse(JSON.stringify(this.editor.document.getDraft().strokes));
  }

  /** Ends every backoff. Only a phone that has lost its socket or a frame reconnects, and so reloads the canvas. */
  async resumeWork() {
    const { isOnline } = this.device.platform.state;
    if (this.hasDroppedFrame || !this.session.isConnected.getValue()) isOnline.setValue(false);
    this.hasDroppedFrame = false;
    isOnline.setValue(true);
    await this.device.services.sync.runBackgroundSync();
    await vi.waitUntil(this.session.isConnected.getValue, { timeout: 10_000, interval: 5 });
    await this.session.replica.syncElements();
  }
}

/** Each gesture has a colour of its own. The model holds what its author last made of it, and what each Send showed. */
function createScenario(members, phones) {
  const expectedStrokesByColor = new Map();
  const authorByColor = new Map();
  const sentDrawings = [];
  const filterByColor = (strokes, color) => strokes.filter((stroke) => stroke.color === color);

  function recordEdit(phone, edit) {
    const previousStrokes = phone.listStrokes();
    edit(phone.editor);
    for (const [color, author] of authorByColor) {
      const strokes = filterByColor(phone.listStrokes(), color);
      if (JSON.stringify(strokes) === JSON.stringify(filterByColor(previousStrokes, color))) continue;
      expect(author === phone, "an edit changes only its author's strokes").toBe(true);
      expectedStrokesByColor.set(color, strokes);
    }
  }

  async function sendCanvas(phone) {
    const strokes = phone.listStrokes();
    if (await phone.editor.sendNote(async () => ({ render: new Uint8Array(RENDER_PNG), overlay: null })))
      sentDrawings.push(strokes);
  }

  async function waitForConvergence() {
    await Promise.all(phones.map((phone) => phone.resumeWork()));
    const { elements } = await callApi(members[0], "GET /canvas");
    const strokes = elements.flatMap(({ content }) => content.strokes);
    for (const phone of phones) {
      expect(phone.device.getScope().outbox.entries.getValue()).toEqual([]);
      expect(phone.session.replica.hasUnsentChanges()).toBe(false);
      expect(phone.listStrokes()).toEqual(strokes);
    }
    return strokes;
  }

  async function checkInvariants() {
    const canvasStrokes = await vi.waitFor(waitForConvergence, { timeout: 30_000, interval: 10 });
    const { notes } = await callApi(members[0], "GET /notes");
    const noteStrokes = [];
    for (const { id } of notes) {
      const { note } = await callApi(members[0], `GET /notes/${id}`);
      expect(sentDrawings).toContainEqual(note.strokes);
      noteStrokes.unshift(note.strokes);
    }
    const sentColors = new Set();
    for (const strokes of noteStrokes) {
      expect(
        strokes.some(({ color }) => !sentColors.has(color)),
        "a note adds a gesture",
      ).toBe(true);
      for (const { color } of strokes) sentColors.add(color);
    }
    for (const { color } of sentDrawings.flat()) expect(sentColors).toContain(color);
    for (const color of authorByColor.keys())
      expect(filterByColor(canvasStrokes, color)).toEqual(
        sentColors.has(color) ? [] : expectedStrokesByColor.get(color),
      );
  }

  return {
    draw(phone, y) {
      const color = `#${String(100_000 + authorByColor.size)}`;
      authorByColor.set(color, phone);
      phone.editor.selectColor(color);
      recordEdit(phone, (editor) => traceLine(editor, [0.2, y], [0.8, y]));
    },
    erase(phone, position) {
      phone.editor.selectTool({ isEraser: true });
      recordEdit(phone, (editor) => traceLine(editor, [0, position], [1, 1 - position]));
    },
    undo: (phone) => recordEdit(phone, (editor) => editor.undoEdit()),
    redo: (phone) => recordEdit(phone, (editor) => editor.redoEdit()),
    toggleNetwork: ({ device }) => device.platform.state.isOnline.setValue(!device.platform.connectivity.isOnline()),
    dropResponse: ({ faults }) => (faults.dropsResponse = true),
    dropFrame: ({ faults }) => (faults.dropsFrame = true),
    repeatRequest: ({ sentRequests }, position) => sentRequests[Math.floor(position * sentRequests.length)]?.(),
    restartApp: (phone) => phone.device.restartApp().then(() => phone.openCanvas()),
    async restartServer() {
      await secondServer.stop();
      secondServer = await startSecondInstance(server, { environment: { PORT: new URL(secondServer.url).port } });
    },
    send: sendCanvas,
    sendFromBoth: () => Promise.all(phones.map(sendCanvas)),
    settle: checkInvariants,
  };
}

it("converges on two phones and two instances, and loses no finished gesture", TEST_OPTIONS, async () => {
  const property = fc.asyncProperty(fc.array(stepArbitrary, { minLength: 25, maxLength: 40 }), async (steps) => {
    const [first, second] = await createCouple(server);
    const members = [first, { ...second, url: secondServer.url }];
    const phones = members.map((member) => new CanvasPhone(member));
    try {
      for (const [index, phone] of phones.entries()) {
        await phone.device.signIn(members[index].user.username, TEST_PASSWORD);
        await phone.openCanvas();
      }
      const actions = createScenario(members, phones);
      for (const { action, phoneIndex, position, delayMs } of steps) {
        await actions[action](phones[phoneIndex], position);
        await sleep(delayMs);
      }
      await actions.settle();
    } finally {
      await stopAllDevices();
      for (const phone of phones) phone.leaveCanvas?.();
    }
  });
  await fc.assert(property, { numRuns: RUN_COUNT, endOnFailure: true });
});
