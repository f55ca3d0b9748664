import { describe, expect, it } from "vitest";

import { MAX_NOTE_BODY_BYTES, MAX_NOTE_TEXT_COUNT } from "./limits";
import { createNoteSchema } from "./note";
import { MAX_NOTE_STICKER_COUNT } from "./note-content";
import { getStrokesByteLength, MAX_STROKES_BYTES, stringifyStrokes } from "./stroke-size";
import { getUtf8ByteLength } from "./text";

describe("stroke sizes", () => {
  it("measures the serialised strokes without the opening bracket", () => {
    const strokes = [6, 22].map((width) => ({ color: "#E5322D", width, points: Array(width).fill([0.25, 1]) }));
    expect(getStrokesByteLength(strokes)).toBe(getUtf8ByteLength(JSON.stringify(strokes)) - 1);
    expect(stringifyStrokes(strokes)).toBe(JSON.stringify(strokes));
  });

  it("reserves room for the largest valid texts, stickers and description", () => {
    const text = "\u0001".repeat(139) + "あ" + "\u20D7".repeat(2100);
    const placement = { x: 1e-5 / 3, y: 1e-5 / 3, scale: 1 / 3, rotationDegrees: -1e-5 / 3 };
    const request = createNoteSchema.parse({
      id: crypto.randomUUID(),
      coupleId: crypto.randomUUID(),
      kind: "photo",
      strokes: [],
      texts: Array(MAX_NOTE_TEXT_COUNT).fill({ text, ...placement, color: "#E5322D", fontId: "handwriting" }),
      stickers: Array(MAX_NOTE_STICKER_COUNT).fill({ stickerId: "s".repeat(40), ...placement }),
      description: text,
      imageKey: "k".repeat(128),
      renderKey: "k".repeat(128),
    });
    expect(getUtf8ByteLength(JSON.stringify(request)) + MAX_STROKES_BYTES).toBeLessThanOrEqual(MAX_NOTE_BODY_BYTES);
  });
});
