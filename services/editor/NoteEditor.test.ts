import { countPoints, createNoteSchema, getUtf8ByteLength, MAX_NOTE_BODY_BYTES } from "@lovesprig/core";
import fc from "fast-check";
import { randomUUID } from "node:crypto";

import { INK_COLORS } from "@/constants/brush";
import { DraftStore } from "@/services/drafts/DraftStore";
import { MemoryFileStorage } from "@/test/fakes/memory-storage";
import { createDraft, RENDER_BYTES } from "@/test/support/test-device";

import { getCapacityWarning } from "./drawing-capacity";
import { isVisuallyBlank } from "./note-visibility";
import { NoteEditor } from "./NoteEditor";
import { toVector } from "./vector";

const DARK_PAPER = { backgroundStyle: "dark", backgroundColor: null } as const;
const FIRST_TEXT = { field: "texts", index: 0 } as const;
const FIRST_STICKER = { field: "stickers", index: 0 } as const;

const captureRender = async () => RENDER_BYTES;

async function openEditor(savedDraft?, apiLevel?) {
  const files = new MemoryFileStorage("documents", fetch);
  const drafts = new DraftStore(files, randomUUID);
  const enqueueNote = jest.fn(({ kind }) => drafts.deleteDraft(kind));
  if (savedDraft) await drafts.saveDraft(savedDraft);
  const editor = await NoteEditor.openDraft(savedDraft?.kind ?? "drawing", {
    drafts,
    outbox: { enqueueNote },
    apiLevel,
  });
  return { editor, drafts, enqueueNote, getDraft: () => editor.document.getDraft() };
}

function traceGesture(editor, start, ...samples) {
  editor.touches.addPointer(0, toVector(start));
  for (const sample of samples) editor.touches.movePointer(0, toVector(sample));
  editor.touches.removePointer(0);
}

function tracePinch(editor, starts, ends) {
  starts.forEach((point, id) => editor.touches.addPointer(id, toVector(point)));
  ends.forEach((point, id) => editor.touches.movePointer(id, toVector(point)));
  editor.touches.removeAllPointers();
}

let timeMs = 0;
beforeAll(() => void jest.spyOn(performance, "now").mockImplementation(() => timeMs));

function typeText(editor, value, target = editor.document.getDraft().texts.length) {
  editor.openInput(target);
  editor.input.updateInput({ value });
}

function addText(editor, value) {
  typeText(editor, value);
  editor.input.submitInput();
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
    editor.ink.beginGesture([0, 0.2]);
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
    editor.selectPaper(DARK_PAPER);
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
    editor.input.submitInput();
    expect(getDraft().texts.map(({ text }) => text)).toEqual(expectedTexts);
    expect(getDraft().pendingInput?.value).toBe(isOpen ? value : undefined);
  });

  it("leaves no dot when a tap deselects a text", async () => {
    const { editor, getDraft } = await openEditor();
    addText(editor, "hi");
    traceGesture(editor, [0.1, 0.1]);
    expect(editor.elements.selection.getValue()).toBeNull();
    expect(getDraft().strokes).toEqual([]);
  });

  it("keeps a new text's colour when the next colour is chosen, and recolours a tapped one", async () => {
    const { editor, getDraft } = await openEditor();
    editor.selectColor(INK_COLORS.Red);
    addText(editor, "hi");
    editor.selectColor(INK_COLORS.Blue);
    traceGesture(editor, [0.1, 0.1], [0.9, 0.1]);
    expect(getDraft()).toMatchObject({ texts: [{ color: INK_COLORS.Red }], strokes: [{ color: INK_COLORS.Blue }] });
    traceGesture(editor, [0.5, 0.5]);
    editor.selectColor(INK_COLORS.Green);
    expect(getDraft()).toMatchObject({ texts: [{ color: INK_COLORS.Green }], strokes: [{ color: INK_COLORS.Blue }] });
  });

  it("draws a line that starts on an unselected text, and moves a selected one", async () => {
    const { editor, getDraft } = await openEditor(createDraft({ strokes: [] }));
    traceGesture(editor, [0.5, 0.5], [0.5, 0.75]);
    expect(getDraft()).toMatchObject({ texts: [{ y: 0.5 }], strokes: [{}] });
    traceGesture(editor, [0.5, 0.5]);
    traceGesture(editor, [0.5, 0.5], [0.5, 0.75]);
    expect(getDraft()).toMatchObject({ texts: [{ y: 0.75 }], strokes: [{}] });
  });

  it("stops growing at the longest word", async () => {
    const { editor, getDraft } = await openEditor(createDraft());
    editor.elements.reportMaxTextScale(0, 2.2);
    editor.elements.stepElement(FIRST_TEXT, { scaleFactor: 2.5 });
    expect(getDraft().texts[0].scale).toBe(2.2);
  });

  it("starts a long caption smaller, and puts the next text clear of it", async () => {
    const { editor, getDraft } = await openEditor(createDraft({ kind: "photo", texts: [] }));
    const heights = [0.35, 0.11];
    for (const [index, value] of ["a ".repeat(70), "PS"].entries()) {
      typeText(editor, value);
      editor.elements.reportTextSize(index, toVector([0.5, heights[index]]));
      editor.input.submitInput();
    }
    const [caption, postscript] = getDraft().texts;
    expect([caption.scale, postscript.scale]).toEqual([0.62, 1]);
    expect(Math.abs(caption.y - postscript.y)).toBeGreaterThanOrEqual((heights[0] + heights[1]) / 2);
  });

  it("removes a text that is confirmed blank, as one undo step", async () => {
    const { editor, getDraft } = await openEditor(createDraft());
    typeText(editor, " ", 0);
    editor.input.submitInput();
    expect(getDraft().texts).toEqual([]);
    editor.undoEdit();
    expect(getDraft().texts).toEqual(createDraft().texts);
  });

  it("keeps the description on undo", async () => {
    const { editor, getDraft } = await openEditor();
    traceGesture(editor, [0.5, 0.5]);
    typeText(editor, "A dot", "description");
    editor.input.submitInput();
    editor.undoEdit();
    expect(getDraft()).toMatchObject({ strokes: [], description: "A dot" });
  });
});

describe("touches", () => {
  const SPREAD = [
    [
      [0.45, 0.5],
      [0.55, 0.5],
    ],
    [
      [0, 0.5],
      [1, 0.5],
    ],
  ] as const;
  const PALM = toVector([0.9, 0.9]);

  it.each([{ strokeTool: "pen" }, { strokeTool: "fill" }, { isEraser: true }] as const)(
    "zooms up to 4× with %j, and leaves no mark",
    async (tool) => {
      const { editor, getDraft } = await openEditor(createDraft({ texts: [], strokes: [createStroke([[0.45, 0.5]])] }));
      const { strokes } = getDraft();
      editor.selectTool(tool);
      tracePinch(editor, ...SPREAD);
      expect(editor.viewport.region.getValue()).toEqual({ left: 0.375, top: 0.375, size: 0.25 });
      expect(getDraft().strokes).toBe(strokes);
      expect(editor.document.state.getValue().undoStack).toEqual([]);
    },
  );

  it("pans no further than the note's edge, and draws under the finger", async () => {
    const { editor, getDraft } = await openEditor();
    tracePinch(editor, ...SPREAD);
    tracePinch(
      editor,
      [
        [0, 0],
        [0.25, 0],
      ],
      [
        [2, 2],
        [2.25, 2],
      ],
    );
    traceGesture(editor, [0.4, 0.8]);
    expect(getDraft().strokes).toMatchObject([{ points: [[0.1, 0.2]] }]);
  });

  it("zooms when the second finger lands late and both move", async () => {
    const { editor, getDraft } = await openEditor();
    editor.touches.addPointer(0, { x: 0.4, y: 0.5 });
    timeMs += 400;
    editor.touches.addPointer(1, { x: 0.6, y: 0.5 });
    for (let offset = 0.01; offset < 0.3; offset += 0.01)
      [0.4 - offset, 0.6 + offset].forEach((x, id) => editor.touches.movePointer(id, { x, y: 0.5 }));
    editor.touches.removeAllPointers();
    expect(editor.viewport.region.getValue().size).toBeLessThan(0.5);
    expect(getDraft().strokes).toEqual([]);
  });

  it("continues a stroke while a palm lands, slides and lifts", async () => {
    const { editor, getDraft } = await openEditor();
    editor.touches.addPointer(0, toVector([0.1, 0.2]));
    editor.touches.movePointer(0, toVector([0.3, 0.2]));
    editor.touches.addPointer(1, PALM);
    editor.touches.movePointer(1, toVector([0.8, 0.9]));
    editor.touches.movePointer(0, toVector([0.5, 0.4]));
    editor.touches.removePointer(1);
    editor.touches.movePointer(0, toVector([0.7, 0.2]));
    editor.touches.removePointer(0);
    expect(getDraft().strokes.map(({ points }) => points.join(" "))).toEqual(["0.1,0.2 0.3,0.2 0.5,0.4 0.7,0.2"]);
  });

  it("draws with a finger that had not moved yet when the palm landed", async () => {
    const { editor, getDraft } = await openEditor();
    editor.touches.addPointer(0, toVector([0.1, 0.2]));
    timeMs += 300;
    editor.touches.addPointer(1, PALM);
    editor.touches.movePointer(0, toVector([0.5, 0.2]));
    editor.touches.removeAllPointers();
    expect(getDraft().strokes.map(({ points }) => points.join(" "))).toEqual(["0.1,0.2 0.5,0.2"]);
  });

  it("draws beside a resting palm, which leaves no mark", async () => {
    const { editor, getDraft } = await openEditor();
    for (const rows of [[], [0.2, 0.4]]) {
      editor.touches.addPointer(1, PALM);
      timeMs += 1000;
      for (const y of rows) traceGesture(editor, [0.1, y], [0.15, y], [0.5, y]);
      editor.touches.removePointer(1);
    }
    expect(getDraft().strokes.map(({ points }) => String(points[0]))).toEqual(["0.1,0.2", "0.1,0.4"]);
  });

  it("resizes and rotates the selected sticker with two fingers, as one undo step", async () => {
    const { editor, getDraft } = await openEditor();
    editor.addSticker("heart");
    tracePinch(
      editor,
      [
        [0.25, 0.5],
        [0.75, 0.5],
      ],
      [
        [0.5, 0.1],
        [0.5, 0.9],
      ],
    );
    expect(getDraft()).toMatchObject({ strokes: [], stickers: [{ scale: 2, rotationDegrees: 90 }] });
    expect(editor.viewport.region.getValue().size).toBe(1);
    editor.undoEdit();
    expect(getDraft().stickers).toMatchObject([{ scale: 1, rotationDegrees: 0 }]);
  });

  it.each([
    [undefined, FIRST_TEXT],
    [1, FIRST_STICKER],
  ])("selects the upper of a sticker and a text with copyDepth %s", async (copyDepth, expectedElement) => {
    const placement = { x: 0.5, y: 0.5, scale: 1, rotationDegrees: 0 };
    const texts = [{ ...placement, text: "hi", color: INK_COLORS.Black, copyDepth }];
    const { editor } = await openEditor(createDraft({ texts, stickers: [{ ...placement, stickerId: "heart" }] }));
    editor.elements.reportTextSize(0, { x: 0.3, y: 0.2 });
    traceGesture(editor, [0.5, 0.5]);
    expect(editor.elements.selection.getValue()).toMatchObject(expectedElement);
  });
});

it("reopens a draft with its last tool, unless the server cannot store that", async () => {
  const tool = { strokeTool: "marker", color: INK_COLORS.Mint, widthPx: 22, isEraser: false } as const;
  const { editor, drafts } = await openEditor(createDraft());
  editor.selectTool(tool);
  const draft = await drafts.loadDraft("drawing");
  expect((await openEditor(draft)).editor.ink.tool.getValue()).toEqual(tool);
  expect((await openEditor(draft, 1)).editor.ink.tool.getValue()).toEqual({ ...tool, strokeTool: "pen" });
});

it.each([
  [INK_COLORS.White, {}, true],
  [INK_COLORS.White, { backgroundStyle: "lined" }, true],
  [INK_COLORS.Red, { backgroundColor: INK_COLORS.Red }, true],
  [INK_COLORS.Green, { backgroundColor: INK_COLORS.Red }, false],
  [INK_COLORS.White, { kind: "photo" }, false],
] as const)("tells whether %s ink on %j looks blank", (color, fields, expected) => {
  const strokes = [{ ...createStroke([[0.5, 0.5]]), color }];
  expect(isVisuallyBlank(createDraft({ strokes, texts: [], ...fields }))).toBe(expected);
});

describe("sending", () => {
  it("queues one note, and accepts no edit or save during or after it", async () => {
    const { editor, drafts, enqueueNote } = await openEditor(createDraft());
    function attemptEdits() {
      traceGesture(editor, [0.9, 0.9]);
      addText(editor, "late");
      editor.elements.reportTextSize(0, { x: 1, y: 2 });
      editor.addSticker("heart");
      editor.selectPaper(DARK_PAPER);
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
    editor.ink.beginGesture([0.5, 0.5]);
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
      (editor, [x, y]) => editor.elements.reportTextSize(0, { x: x ** 2, y: 40 * y ** 2 }),
      (editor) => editor.addSticker("heart"),
      (editor, [a]) => editor.elements.beginGesture(a > 0.5 ? FIRST_TEXT : FIRST_STICKER),
      (editor, [x, y]) => editor.elements.transformElement({ translation: { x, y } }),
      (editor, [x, y]) => editor.elements.dragResizeHandle({ x, y }),
      (editor, [x, y]) => editor.elements.dragRotateHandle({ x, y }),
      (editor, [a, b, c, d]) =>
        tracePinch(
          editor,
          [
            [a, b],
            [1 - a, 1 - b],
          ],
          [
            [c, d],
            [b, c],
          ],
        ),
      (editor, [a]) => editor.elements.deleteElement(a > 0.5 ? FIRST_TEXT : FIRST_STICKER),
      (editor) => editor.selectPaper(DARK_PAPER),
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
