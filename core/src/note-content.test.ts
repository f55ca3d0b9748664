import { expect, it } from "vitest";

import { getContentVersion, hasRequiredContent, noteContentSchema } from "./note-content";
import { getStrokePath } from "./stroke-paint";

const RING = [0.1, 0.2, 0.3].map((x) => [x, x * x]);
const STICKER = { stickerId: "heart", x: 0.5, y: 0.5, scale: 1, rotationDegrees: 0 };
const buildStrokes = (fields) => ({ strokes: [{ color: "#E5322D", width: 12, points: RING, ...fields }] });
const buildTexts = (fields) => ({ texts: [{ text: "hi", x: 0.5, y: 0.5, scale: 1, color: "#222222", ...fields }] });
const parseContent = (fields) => noteContentSchema.safeParse({ kind: "drawing", strokes: [], texts: [], ...fields });

it.each([
  [1, buildStrokes({})],
  [1, buildStrokes({ tool: "pen" })],
  [1, { ...buildTexts({ fontId: "handwriting", rotationDegrees: 0 }), stickers: [], backgroundColor: null }],
  [2, buildStrokes({ tool: "marker" })],
  [2, buildStrokes({ tool: "brush", pointWidths: [2, 12, 2] })],
  [2, buildStrokes({ tool: "fill", extraRings: [RING] })],
  [2, buildTexts({ fontId: "script" })],
  [2, buildTexts({ rotationDegrees: -15 })],
  [2, { backgroundColor: "#FFF0F5" }],
  [2, { stickers: [STICKER] }],
])("assigns version %i to %j", (expectedVersion, fields) => {
  const content = parseContent(fields).data;
  expect(content).toMatchObject(fields);
  expect(getContentVersion(content)).toBe(expectedVersion);
});

it.each([
  ["strokes.0.tool", buildStrokes({ tool: "spray" })],
  ["strokes.0.points", buildStrokes({ tool: "fill", points: [], extraRings: [RING] })],
  ["strokes.0.pointWidths", buildStrokes({ tool: "brush", pointWidths: [2] })],
  ["strokes.0.pointWidths", buildStrokes({ tool: "brush", pointWidths: [2, 13, 2] })],
  ["strokes.0.pointWidths", buildStrokes({ pointWidths: [2, 2, 2] })],
  ["strokes.0.extraRings", buildStrokes({ extraRings: [RING] })],
  ["texts.0.fontId", buildTexts({ fontId: "serif" })],
  ["backgroundColor", { backgroundColor: "red" }],
  ["stickers", { stickers: Array(51).fill(STICKER) }],
  ["stickers.0.stickerId", { stickers: [{ ...STICKER, stickerId: "<b>" }] }],
])("rejects an invalid %s", (expectedPath, fields) => {
  expect(parseContent(fields).error.issues[0].path.join(".")).toBe(expectedPath);
});

it("accepts a sticker alone as a drawing, but not on a photo", () => {
  expect(
    ["drawing", "photo"].map((kind) => hasRequiredContent(parseContent({ kind, stickers: [STICKER] }).data)),
  ).toEqual([true, false]);
});

it.each(["pen", "brush", "marker", "fill"])("has a finite path for every degenerate %s stroke", (tool) => {
  const [first, second] = RING;
  for (const points of [[first], [first, second], [first, first, first], [first, second, first, first, second]])
    expect(getStrokePath(parseContent(buildStrokes({ tool, points })).data.strokes[0])).toMatch(/^M[\d .ALQZl-]+$/);
});
