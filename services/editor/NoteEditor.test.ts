import { countPoints, createNoteSchema, getUtf8ByteLength, MAX_NOTE_BODY_BYTES } from "@lovesprig/core";
import fc from "fast-check";
import { randomUUID } from "node:crypto";

import { INK_COLORS } from "@/constants/brush";
import { DraftStore } from "@/services/drafts/DraftStore";
import { MemoryFileStorage } from "@/test/fakes/memory-storage";
import { createDraft, RENDER_BYTES } from "@/test/support/test-device";

import { getCapacityWarning } from "./drawing-capacity";
import { NoteEditor } from "./NoteEditor";

const captureRender = async () => RENDER_BYTES;

async function openEditor(savedDraft?) {
  const files = new MemoryFileStorage("documents", fetch);
  const drafts = new DraftStore(files, randomUUID);
  const enqueueNote = jest.fn(({ kind }) => drafts.deleteDraft(kind));
  if (savedDraft) await drafts.saveDraft(savedDraft);
  const editor = await NoteEditor.openDraft(savedDraft?.kind ?? "drawing", { drafts, outbox: { enqueueNote } });
  return { editor, drafts, enqueueNote, getDraft: () => editor.document.getDraft() };
}

function traceGesture(editor, start, ...samples) {
  editor.beginInkGesture(start);
  for (const sample of samples) editor.ink.extendGesture(sample);
  editor.ink.finishGesture();
}

function typeText(editor, value, target = editor.document.getDraft().texts.length) {
  editor.openInput(target);
  editor.updateInput(value);
}

function addText(editor, value) {
  typeText(editor, value);
  editor.submitInput();
}

const createZigzag = (pointCount, y = 0.1234) =>
  Array.from({ length: pointCount }, (_, index) => [index % 2 ? 0.1234 : 0.1567, y]);
const createStroke = (points) => ({ color: INK_COLORS.Red, width: 12, points });
const parseRequest = (draft) =>
  createNoteSchema.parse({ ...draft, id: randomUUID(), coupleId: randomUUID(), imageKey: null, renderKey: "key" });

describe("ink", () => {
  it("breaks a line where the finger leaves the note, as one undo step", async () => {
    const { editor, getDraft } = await openEditor();
    traceGesture(editor, [0.8, 0.2], [1.1, 0.2], [1.2, 0.5], [1.1, 0.8], [0.8, 0.8]);
    expect(getDraft().strokes.map(({ points }) => points.join(" "))).toEqual(["0.8,0.2 1,0.2", "1,0.8 0.8,0.8"]);
    editor.undoEdit();
    expect(getDraft().strokes).toEqual([]);
  });

  it("makes one undo step of an eraser gesture that hits, and none of one that misses", async () => {
    const { editor, getDraft } = await openEditor();
    traceGesture(editor, [0, 0.5], [1, 0.5]);
    const { strokes } = getDraft();
    editor.selectTool({ isEraser: true });
    traceGesture(editor, [0.3, 0.1], [0.3, 0.9], [0.7, 0.9], [0.7, 0.1]);
    traceGesture(editor, [0.1, 0.1], [0.9, 0.1]);
    expect(getDraft().strokes).toHaveLength(3);
    editor.undoEdit();
    expect(getDraft().strokes).toBe(strokes);
  });

  it.each([
    ["drawing", 1000],
    ["photo", 3000],
  ])("covers dense ink on a %s during an eraser gesture, and cuts it at the end", async (kind, pointCount) => {
    const strokes = [0.2, 0.8].map((y) => createStroke(createZigzag(pointCount, y)));
    const { editor, getDraft } = await openEditor(createDraft({ kind, strokes }));
    editor.selectTool({ isEraser: true });
    editor.beginInkGesture([0, 0.2]);
    editor.ink.extendGesture([1, 0.2]);
    expect(editor.ink.activePath.getValue()).toBe("M0 192L768 192");
    expect(getDraft().strokes).toHaveLength(2);
    editor.ink.finishGesture();
    expect(getDraft().strokes).toEqual([strokes[1]]);
  });

  it("warns near the size limit, stops the brush there and stays sendable", async () => {
    const strokes = Array.from({ length: 116 }, () => createStroke(createZigzag(1000)));
    const { editor, getDraft } = await openEditor(createDraft({ strokes, texts: [] }));
    expect(getCapacityWarning(getDraft().strokes)).toBe("almostFull");
    traceGesture(editor, ...createZigzag(8000, 0.8765));
    expect(getCapacityWarning(getDraft().strokes)).toBe("full");
    const pointCount = countPoints(getDraft().strokes);
    traceGesture(editor, [0.5, 0.5]);
    expect(countPoints(getDraft().strokes)).toBe(pointCount);

    for (let index = 0; index < 21; index++) addText(editor, "👨‍👩‍👧‍👦".repeat(140));
    expect(getDraft().texts).toHaveLength(20);
    expect(getUtf8ByteLength(JSON.stringify(parseRequest(getDraft())))).toBeLessThanOrEqual(MAX_NOTE_BODY_BYTES);

    editor.selectTool({ isEraser: true });
    traceGesture(editor, [0.14, 0.8765]);
    expect(getCapacityWarning(getDraft().strokes)).toBe("almostFull");
  });

  it("exchanges black and white ink with the dark background, also on undo", async () => {
    const { editor, getDraft } = await openEditor(createDraft({ texts: [] }));
    const listColors = () => [...getDraft().strokes, editor.ink.tool.getValue()].map(({ color }) => color);
    traceGesture(editor, [0.5, 0.5]);
    editor.selectBackground("dark");
    expect(listColors()).toEqual([INK_COLORS.Red, INK_COLORS.White, INK_COLORS.White]);
    editor.undoEdit();
    expect(listColors()).toEqual([INK_COLORS.Red, INK_COLORS.Black, INK_COLORS.Black]);
  });
});

describe("text", () => {
  it.each([
    ["adds valid text", " one\r\ntwo\n", ["one\ntwo"], false],
    ["closes a blank input", " \n", [], false],
    ["keeps the input open with too many characters", "a".repeat(141), [], true],
    ["keeps the input open with too many lines", "a\n".repeat(21), [], true],
  ])("%s on the back button", async (_description, value, expectedTexts, isOpen) => {
    const { editor, getDraft } = await openEditor();
    typeText(editor, value);
    editor.dismissInput();
    expect(getDraft().texts.map(({ text }) => text)).toEqual(expectedTexts);
    expect(getDraft().pendingInput?.value).toBe(isOpen ? value : undefined);
  });

  it("leaves no dot when a tap deselects a text", async () => {
    const { editor, getDraft } = await openEditor();
    addText(editor, "hi");
    traceGesture(editor, [0.1, 0.1]);
    expect(editor.texts.selectedIndex.getValue()).toBeNull();
    expect(getDraft().strokes).toEqual([]);
  });

  it("keeps the description on undo", async () => {
    const { editor, getDraft } = await openEditor();
    traceGesture(editor, [0.5, 0.5]);
    typeText(editor, "A dot", "description");
    editor.submitInput();
    editor.undoEdit();
    expect(getDraft()).toMatchObject({ strokes: [], description: "A dot" });
  });
});

describe("sending", () => {
  it("queues one note, and accepts no edit or save during or after it", async () => {
    const { editor, drafts, enqueueNote } = await openEditor(createDraft());
    function attemptEdits() {
      traceGesture(editor, [0.9, 0.9]);
      addText(editor, "late");
      editor.texts.reportSize(0, { width: 1, height: 2 });
      editor.selectBackground("pink");
    }
    const results = Promise.all([editor.sendNote(captureRender), editor.sendNote(captureRender)]);
    attemptEdits();
    expect(await results).toEqual([true, false]);
    attemptEdits();
    expect(await editor.sendNote(captureRender)).toBe(false);
    expect(enqueueNote.mock.calls).toEqual([[createDraft(), RENDER_BYTES]]);
    expect(await drafts.loadDraft("drawing")).toBeNull();
  });

  it("includes a stroke that another finger is still drawing", async () => {
    const { editor, drafts, enqueueNote } = await openEditor();
    editor.beginInkGesture([0.5, 0.5]);
    await editor.sendNote(captureRender);
    editor.ink.finishGesture();
    expect(enqueueNote.mock.calls[0][0].strokes).toHaveLength(1);
    expect(await drafts.loadDraft("drawing")).toBeNull();
  });

  it("has a saved draft that the note schema accepts after any commands", async () => {
    const number = fc.double({ min: -0.5, max: 1.5, noNaN: true });
    const commands = [
      (editor, [a, b, c, d]) => traceGesture(editor, [a, b], [c, d], [b, c]),
      (editor, [a]) => editor.selectTool({ isEraser: a > 0.5 }),
      (editor, [a]) => addText(editor, String(a)),
      (editor, [width, height]) => editor.texts.reportSize(0, { width: width ** 2, height: 40 * height ** 2 }),
      (editor) => editor.texts.beginGesture(0),
      (editor, [x, y]) => editor.texts.moveText({ x, y }),
      (editor, [x, y]) => editor.texts.resizeText({ x, y }),
      (editor) => editor.texts.deleteText(0),
      (editor) => editor.selectBackground("dark"),
      (editor) => editor.undoEdit(),
      (editor) => editor.redoEdit(),
    ];
    const step = fc.tuple(fc.constantFrom(...commands), fc.tuple(number, number, number, number));
    await fc.assert(
      fc.asyncProperty(fc.array(step, { minLength: 20, maxLength: 60 }), async (steps) => {
        const { editor, drafts, getDraft } = await openEditor();
        for (const [runCommand, numbers] of steps) runCommand(editor, numbers);
        addText(editor, "hi");
        parseRequest(getDraft());
        expect(await drafts.loadDraft("drawing")).toEqual(getDraft());
      }),
    );
  });
});

it("keeps the texts of a photo draft whose file is missing", async () => {
  const { editor, getDraft } = await openEditor(createDraft({ kind: "photo", photoPath: "missing.jpg" }));
  expect(editor.photoUri.getValue()).toBeNull();
  await editor.replacePhoto(RENDER_BYTES);
  expect(editor.photoUri.getValue()).toContain(getDraft().photoPath);
  expect(getDraft().texts).toEqual(createDraft().texts);
});
