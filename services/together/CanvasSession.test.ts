import { MAX_NOTE_TEXT_COUNT } from "@lovesprig/core";

import { INK_COLORS } from "@/constants/brush";
import { joinCanvas, traceLine } from "@/test/support/canvas-actions";
import { createDraft, createPairedDevice, RENDER_BYTES, TestDevice } from "@/test/support/test-device";

import { REST_DURATION_MS } from "./SharedTouch";
import { TOUCH_FRAME_INTERVAL_MS } from "./touch-frames";

beforeEach(() => void jest.useFakeTimers());
afterEach(() => void jest.useRealTimers());

const advanceTime = (durationMs = TOUCH_FRAME_INTERVAL_MS) => jest.advanceTimersByTimeAsync(durationMs);
const getDraft = ({ editor }) => editor.document.getDraft();
const listTexts = (phone) => getDraft(phone).texts.map(({ text }) => text);
const setOnline = ({ device }, isOnline) => device.platform.state.isOnline.setValue(isOnline);
const sendCanvas = ({ editor }) => editor.sendNote(async () => ({ render: RENDER_BYTES, overlay: null }));

function addText({ editor }, value) {
  editor.openInput(editor.document.getDraft().texts.length);
  editor.input.updateInput({ value });
  editor.input.submitInput();
}

async function joinOnBothPhones() {
  const context = await createPairedDevice();
  const partnerDevice = await new TestDevice(context.server).signIn(context.partner.username);
  const mia = { device: context.device, ...(await joinCanvas(context.device)) };
  const noah = { device: partnerDevice, ...(await joinCanvas(partnerDevice)) };
  await advanceTime();
  return { ...context, mia, noah };
}

it("shows a line while it is drawn, and keeps it until its element arrives", async () => {
  const { server, mia, noah } = await joinOnBothPhones();
  const { lines, position } = noah.session.partnerInk;
  mia.editor.ink.beginGesture([0.2, 0.2]);
  for (const x of [0.3, 0.4, 0.5]) mia.editor.ink.extendGesture([x, 0.4]);
  await advanceTime();
  expect(position.getValue()).toEqual([0.5, 0.4]);
  expect(lines.getValue()[0].path.getValue()).toBe(mia.editor.ink.activePath.getValue());

  server.addFault({ route: "POST /canvas/operations", dropsRequest: true, count: 1 });
  mia.editor.ink.finishGesture();
  await advanceTime();
  expect([position.getValue(), lines.getValue().length, getDraft(noah).strokes.length]).toEqual([null, 1, 0]);
  await advanceTime(3000);
  expect([lines.getValue().length, getDraft(noah).strokes.length]).toEqual([0, 1]);
});

it.each(["pen", "brush", "marker", "fill"])(
  "erases and restores only the user's own ink of the %s",
  async (strokeTool) => {
    const { mia, noah } = await joinOnBothPhones();
    mia.editor.selectTool({ strokeTool, color: INK_COLORS.Red });
    traceLine(mia.editor, [0.1, 0.3], [0.9, 0.3]);
    await advanceTime();
    traceLine(noah.editor, [0.1, 0.6], [0.9, 0.6]);
    await advanceTime();
    const { strokes } = getDraft(noah);

    mia.editor.selectTool({ isEraser: true });
    traceLine(mia.editor, [0.5, 0.1], [0.5, 0.9]);
    await advanceTime();
    expect(getDraft(noah).strokes[0]).not.toEqual(strokes[0]);
    expect(getDraft(noah).strokes.at(-1)).toBe(strokes[1]);
    expect(getDraft(mia).strokes).toEqual(getDraft(noah).strokes);

    mia.editor.undoEdit();
    await advanceTime();
    expect(getDraft(noah).strokes).toEqual(strokes);
    mia.editor.undoEdit();
    mia.editor.undoEdit();
    expect(getDraft(mia).strokes).toEqual([strokes[1]]);
  },
);

it("keeps typing and dragging on their elements while the partner adds and removes others", async () => {
  const { mia, noah } = await joinOnBothPhones();
  mia.editor.openInput(0);
  mia.editor.input.updateInput({ value: "mine" });
  addText(noah, "his");
  await advanceTime();
  mia.editor.input.submitInput();
  expect(listTexts(mia)).toEqual(["his", "mine"]);

  const { elements } = mia.editor;
  elements.selectElement({ field: "texts", index: 0 });
  expect(elements.selection.getValue().index).toBe(1);
  elements.beginGesture({ field: "texts", index: 1 });
  noah.editor.undoEdit();
  await advanceTime();
  elements.transformElement({ rotationDegrees: 30 });
  elements.finishGesture();
  await advanceTime();
  expect(getDraft(noah).texts).toMatchObject([{ text: "mine", rotationDegrees: 30 }]);
});

it("keeps both partners' default ink legible when one changes the paper", async () => {
  const { mia, noah } = await joinOnBothPhones();
  for (const { editor } of [mia, noah]) traceLine(editor, [0.1, 0.3], [0.9, 0.3]);
  const listColors = () =>
    [mia, noah].flatMap((phone) =>
      [...getDraft(phone).strokes, phone.editor.ink.tool.getValue()].map(({ color }) => color),
    );
  mia.editor.selectPaper({ backgroundStyle: "dark", backgroundColor: null });
  await advanceTime();
  expect(listColors()).toEqual(Array(6).fill(INK_COLORS.White));
  mia.editor.undoEdit();
  await advanceTime();
  expect(listColors()).toEqual(Array(6).fill(INK_COLORS.Black));
});

it("shows a heart on both phones only where both fingers rest, and leaves no dot", async () => {
  const { mia, noah } = await joinOnBothPhones();
  const listHearts = () => [mia, noah].map(({ session }) => session.sharedTouch.heartPosition.getValue());
  mia.editor.ink.beginGesture([0.5, 0.5]);
  noah.editor.ink.beginGesture([0.9, 0.5]);
  await advanceTime(REST_DURATION_MS);
  expect(listHearts()).toEqual([null, null]);

  noah.editor.ink.extendGesture([0.54, 0.5]);
  await advanceTime(REST_DURATION_MS + TOUCH_FRAME_INTERVAL_MS);
  expect(listHearts()).toEqual(Array(2).fill([0.52, 0.5]));
  for (const { editor } of [mia, noah]) editor.ink.finishGesture();
  await advanceTime();
  expect(getDraft(mia).strokes.map(({ points }) => points[0])).toEqual([[0.9, 0.5]]);
});

it("merges offline drawing after a restart, without the screen", async () => {
  const { mia, noah } = await joinOnBothPhones();
  noah.leaveCanvas();
  setOnline(mia, false);
  addText(mia, "for tonight");
  await advanceTime();
  await mia.device.restartApp();
  mia.leaveCanvas();
  setOnline(mia, true);
  await advanceTime();
  expect(noah.device.getData().canvas).toMatchObject({ isPartnerPresent: false, hasUnseenElements: true });
});

it("keeps what a full canvas refuses, and sends it once the partner makes room", async () => {
  const { mia, noah } = await joinOnBothPhones();
  setOnline(mia, false);
  addText(mia, "offline");
  for (let index = 0; index < MAX_NOTE_TEXT_COUNT; index++) addText(noah, "online");
  await advanceTime();
  setOnline(mia, true);
  await advanceTime();
  expect(mia.session.replica.problem.getValue()).toBe("full");
  expect(await sendCanvas(mia)).toBe(false);

  noah.editor.undoEdit();
  await advanceTime();
  expect(mia.session.replica.problem.getValue()).toBeNull();
  expect(listTexts(noah).at(-1)).toBe("offline");
});

it("leaves the private draft alone, and restores the canvas when a queued Send is cancelled", async () => {
  const { mia, noah } = await joinOnBothPhones();
  const { drafts, outbox } = mia.device.getScope();
  await drafts.saveDraft(createDraft());
  addText(noah, "ours");
  await advanceTime();
  setOnline(mia, false);
  await sendCanvas(mia);
  expect(listTexts(mia)).toEqual([]);
  expect(await drafts.loadDraft("drawing")).toEqual(createDraft());

  await outbox.cancelEntry(outbox.entries.getValue()[0].id);
  expect(listTexts(mia)).toEqual(["ours"]);
});

it("moves an unreadable copy aside, and loads the server's", async () => {
  jest.spyOn(console, "warn").mockImplementation(() => {});
  const { mia, noah } = await joinOnBothPhones();
  addText(noah, "ours");
  await mia.device.getScope().storage.documentFiles.writeFile("canvas/canvas.json", "{");
  await mia.device.restartApp();
  const phone = await joinCanvas(mia.device);
  await advanceTime();
  expect([listTexts(phone), phone.session.replica.problem.getValue()]).toEqual([["ours"], "unreadable"]);
  expect(await mia.device.getScope().storage.documentFiles.readText("canvas/unreadable.json")).toBe("{");
});

it("notifies a closed app of an invitation once, and withdraws that on a visit", async () => {
  const { device, database, partner } = await createPairedDevice();
  const { notifications, state, emitPush } = device.platform;
  const showNotification = jest.spyOn(notifications, "showNotification");
  state.isForeground.setValue(false);
  database.getCoupleRecord(partner).canvas.invitePartner(partner);
  await emitPush();
  await device.restartApp();
  await emitPush();
  expect(showNotification.mock.calls).toMatchObject([
    [{ title: "Noah invites you to draw together", url: "lovesprig://together" }],
  ]);

  state.isForeground.setValue(true);
  await joinCanvas(device);
  await advanceTime();
  expect(await notifications.listPresentedIdentifiers()).toEqual([]);
});
