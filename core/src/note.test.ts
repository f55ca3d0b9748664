import { describe, expect, it } from "vitest";

import { createNoteSchema } from "./note";

const STROKE = { color: "#E5322D", width: 12, points: [[0, 1]] };
const TEXT = { text: "hi", x: 0.5, y: 0.5, scale: 1, color: "#222222" };
const DRAWING = {
  id: "3f0e1c52-7a54-4c0b-9a1e-0d6f5b6f7a11",
  coupleId: "8c1d2e63-1b65-4d1c-8b2f-1e7a6c7a8b22",
  kind: "drawing",
  strokes: [STROKE],
  texts: [],
  imageKey: null,
  renderKey: "render",
};

describe("createNoteSchema", () => {
  it("applies defaults and lowercases ids", () => {
    const note = createNoteSchema.parse({ ...DRAWING, id: DRAWING.id.toUpperCase(), description: "  " });
    expect(note).toEqual({
      ...DRAWING,
      backgroundStyle: "plain",
      backgroundColor: null,
      stickers: [],
      description: null,
    });
  });

  it.each([
    ["an empty drawing", { strokes: [] }, "texts"],
    ["a drawing with an imageKey", { imageKey: "image" }, "imageKey"],
    ["a photo without an imageKey", { kind: "photo", texts: [TEXT] }, "imageKey"],
    ["a photo without a text", { kind: "photo", imageKey: "image" }, "texts"],
    ["a coordinate above 1", { strokes: [{ ...STROKE, points: [[0, 1.01]] }] }, "strokes.0.points.0"],
    ["a stroke width of 65", { strokes: [{ ...STROKE, width: 65 }] }, "strokes.0.width"],
    ["a named colour", { texts: [{ ...TEXT, color: "red" }] }, "texts.0.color"],
    ["21 texts", { texts: Array(21).fill(TEXT) }, "texts"],
  ])("refuses %s", (_description, overrides, expectedPath) => {
    const { error } = createNoteSchema.safeParse({ ...DRAWING, ...overrides });
    expect(error.issues.map(({ path }) => path.join("."))).toEqual([expectedPath]);
  });
});
