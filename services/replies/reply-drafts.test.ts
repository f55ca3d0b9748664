import {
  countReplaySteps,
  createEmptyContent,
  createFill,
  eraseStrokes,
  MAX_STROKES_BYTES,
  noteContentSchema,
  sliceStrokes,
  type Stroke,
} from "@lovesprig/core";

import { buildNote, buildTexts } from "@/test/support/note-fixtures";

import { createContinuation } from "./reply-drafts";

const LINE: Stroke = {
  color: "#E5322D",
  width: 12,
  points: [
    [0.1, 0.5],
    [0.9, 0.5],
  ],
};

it("copies the picture, and neither the description nor the note's metadata", () => {
  const content = createContinuation(
    buildNote({ ...buildTexts("hi"), backgroundStyle: "pink", description: "A cat" }),
    [LINE],
  );
  expect(content).toEqual({
    ...createEmptyContent("drawing"),
    backgroundStyle: "pink",
    strokes: [{ ...LINE, copyDepth: 1 }],
    texts: [{ ...buildTexts("hi").texts[0], copyDepth: 1 }],
  });
  expect(noteContentSchema.parse(content)).toEqual(content);
});

it("starts the replay from what the eraser left of the original", () => {
  const { strokes } = createContinuation(buildNote(), [createFill([], [0.5, 0.5], "#FFD43B")!, LINE])!;
  const remainingStrokes = eraseStrokes(strokes, { start: [0.5, 0.4], end: [0.5, 0.6], radiusPx: 10 });
  const replyStrokes = [...remainingStrokes, LINE];
  expect(remainingStrokes).toHaveLength(3);
  expect(countReplaySteps(replyStrokes)).toBe(LINE.points.length);
  expect(sliceStrokes(replyStrokes, 0)).toEqual(remainingStrokes);
  expect(sliceStrokes(replyStrokes, 1)).toEqual(replyStrokes);
});

it("refuses a drawing whose copy could not be sent with more ink", () => {
  const strokeCount = Math.floor(MAX_STROKES_BYTES / (JSON.stringify(LINE).length + 10));
  expect(createContinuation(buildNote(), Array(strokeCount).fill(LINE))).toBeNull();
});
