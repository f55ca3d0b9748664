import { getContentVersion, MAX_POINT_BYTES, MAX_STROKES_BYTES, strokeSchema } from "@lovesprig/core";

import { createArc, toPoint } from "@/test/support/stroke-fixtures";
import { createDraft } from "@/test/support/test-device";

import { DraftDocument } from "./DraftDocument";
import { getCapacityWarning } from "./drawing-capacity";
import { InkController } from "./InkController";

const TOOLS = [{ strokeTool: "pen" }, { strokeTool: "brush" }, { strokeTool: "marker" }, { strokeTool: "fill" }];
const WOBBLY_CIRCLE = createArc((angle) => 150 + 10 * Math.sin(3 * angle), 0, 6);
const HORIZONTAL_LINE = Array.from({ length: 61 }, (_, index) => toPoint(84 + index * 10, 480));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function createController(tool = {}, strokes = []) {
  const document = new DraftDocument(createDraft({ strokes }), { saveDraft: async () => undefined });
  const ink = new InkController(document, "#E5322D");
  ink.updateTool(tool);
  const pressAlong = ([start, ...samples], getDynamics = (_index) => ({})) => {
    ink.beginGesture(start, false, getDynamics(0));
    samples.forEach((sample, index) => ink.extendGesture(sample, getDynamics(index + 1)));
  };
  const getStrokes = () => document.getDraft().strokes;
  const drawStroke = (...parameters) => {
    pressAlong(...parameters);
    ink.finishGesture();
    return getStrokes().at(-1);
  };
  return { document, ink, pressAlong, drawStroke, getStrokes };
}

describe.each(TOOLS)("the $strokeTool", (tool) => {
  it("appends one valid stroke, which erases and undoes", () => {
    const { document, ink, drawStroke, getStrokes } = createController(tool);
    const stroke = drawStroke(HORIZONTAL_LINE);
    expect(getStrokes()).toEqual([strokeSchema.parse(stroke)]);
    expect(stroke.tool ?? "pen").toBe(tool.strokeTool);
    expect(getContentVersion(document.getDraft())).toBe(tool.strokeTool === "pen" ? 1 : 2);

    ink.updateTool({ isEraser: true });
    drawStroke([toPoint(384, 0), toPoint(384, 960)]);
    const parts = strokeSchema
      .array()
      .parse(getStrokes())
      .flatMap(({ points, extraRings = [] }) => [points, ...extraRings]);
    expect(parts).toHaveLength(2);
    document.undoEdit();
    expect(getStrokes()).toEqual([stroke]);
    document.undoEdit();
    expect(getStrokes()).toEqual([]);
  });

  it("leaves no mark for a tap that only deselects", () => {
    const { ink, getStrokes } = createController(tool);
    ink.beginGesture([0.5, 0.5], true);
    ink.finishGesture();
    expect(getStrokes()).toEqual([]);
  });

  it("adds nothing to a full note", () => {
    const strokes = [
      {
        color: "#000000",
        width: 6,
        points: Array(Math.floor(MAX_STROKES_BYTES / MAX_POINT_BYTES) - 2000).fill([0.1234, 0.1234]),
      },
    ];
    expect(getCapacityWarning(strokes)).toBe("full");
    const { drawStroke, getStrokes } = createController(tool, strokes);
    drawStroke(HORIZONTAL_LINE);
    expect(getStrokes().length).toBe(1);
  });
});

it.each([...TOOLS, { isEraser: true }])("cancels a gesture of %j without a mark or an undo step", (tool) => {
  const { document, ink, pressAlong } = createController(tool, [{ color: "#000000", width: 6, points: WOBBLY_CIRCLE }]);
  const state = document.state.getValue();
  pressAlong(HORIZONTAL_LINE);
  ink.cancelGesture();
  jest.runAllTimers();
  ink.finishGesture();
  expect(document.state.getValue()).toBe(state);
  expect([ink.activePath.getValue(), ink.previewStrokes.getValue()]).toEqual([null, null]);
});

it("draws and erases finer when zoomed in", () => {
  const { ink, drawStroke } = createController({ widthPx: 6 });
  ink.zoomFactor.setValue(4);
  const points = [100, 101, 102].map((x) => toPoint(x, 100));
  expect(drawStroke(points)).toMatchObject({ width: 3, points });
  expect(ink.getEraserRadiusPx()).toBe(8);
});

it("previews an eraser gesture, and keeps a stroke that is appended during it", () => {
  const { document, ink, pressAlong, getStrokes } = createController({ isEraser: true }, [
    { color: "#000000", width: 6, points: HORIZONTAL_LINE },
  ]);
  pressAlong(HORIZONTAL_LINE);
  expect(ink.previewStrokes.getValue()).toEqual([]);
  const dot = { color: "#000000", width: 6, points: [[0.1, 0.1]] };
  document.amendDraft({ strokes: [...getStrokes(), dot] });
  ink.finishGesture();
  expect(getStrokes()).toEqual([dot]);
});

describe("the brush's width", () => {
  const drawWidths = (getDynamics, points = HORIZONTAL_LINE) =>
    createController({ strokeTool: "brush" }).drawStroke(points, getDynamics).pointWidths;

  it("tapers at both ends, except in a dab", () => {
    const widths = drawWidths(() => ({ pressure: 1 }));
    expect([widths[0], widths[30], widths[60]]).toEqual([2, 24, 2]);
    expect(drawWidths(() => ({ pressure: 1 }), [[0.5, 0.5]])).toEqual([24]);
  });

  it("falls with speed, unless a stylus reports its pressure", () => {
    const getMiddleWidth = (intervalMs, pressure?) =>
      drawWidths((index) => ({ timeMs: index * intervalMs, pressure }))[30];
    expect(getMiddleWidth(50)).toBeGreaterThan(1.8 * getMiddleWidth(2));
    expect(getMiddleWidth(2, 0.9)).toBeGreaterThan(1.8 * getMiddleWidth(50, 0.1));
  });
});

describe("holding still", () => {
  it.each(TOOLS.slice(0, 3))("tidies a circle of the $strokeTool, despite a trembling finger", (tool) => {
    const { ink, pressAlong, getStrokes } = createController(tool);
    pressAlong(WOBBLY_CIRCLE);
    const [x, y] = WOBBLY_CIRCLE.at(-1);
    for (let index = 0; index < 10; index++) {
      ink.extendGesture([x + (index % 2) * 0.005, y]);
      jest.advanceTimersByTime(100);
    }
    expect(ink.activeShapeName.getValue()).toBe("circle");
    ink.finishGesture();
    const { points } = strokeSchema.parse(getStrokes()[0]);
    expect(points.at(-1)).toEqual(points[0]);
  });

  it("keeps the freehand line when the finger moves on", () => {
    const { ink, pressAlong, getStrokes } = createController();
    pressAlong(HORIZONTAL_LINE);
    jest.advanceTimersByTime(1000);
    expect(ink.activeShapeName.getValue()).toBe("line");
    ink.extendGesture([0.9, 0.9]);
    ink.finishGesture();
    expect(getStrokes()[0].points).toEqual([...HORIZONTAL_LINE, [0.9, 0.9]]);
  });
});

it("erases the same ink when every sample exceeds its time budget", () => {
  const strokes = Array.from({ length: 60 }, (_, index) => ({
    color: "#000000",
    width: 6,
    points: createArc(() => 20 + 4 * index),
  }));
  const eraseAcross = () => {
    const { drawStroke, getStrokes } = createController({ isEraser: true }, strokes);
    drawStroke(HORIZONTAL_LINE);
    return getStrokes();
  };
  const expectedStrokes = eraseAcross();
  let timeMs = 0;
  const clock = jest.spyOn(performance, "now").mockImplementation(() => (timeMs += 3));
  const remainingStrokes = eraseAcross();
  clock.mockRestore();
  expect(expectedStrokes.length).toBeGreaterThan(100);
  expect(remainingStrokes).toEqual(expectedStrokes);
});
