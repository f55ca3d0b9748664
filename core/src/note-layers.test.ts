import fc from "fast-check";
import { expect, it } from "vitest";

import { createEmptyContent, MAX_COPY_DEPTH, noteContentSchema, type Stroke } from "./note-content";
import { getCopyDepth, lowerLayers, splitNoteLayers, type NoteElements } from "./note-layers";

const LINE: Stroke = { color: "#000000", width: 10, points: [[0.5, 0.5]] };

/** Each round is one reply, which adds a line whose width is 10 plus its index, and optionally a text. */
function drawRounds(textFlags: boolean[]): NoteElements {
  return textFlags.reduce<NoteElements>((previous, hasText, index) => {
    const { strokes, texts, stickers } = lowerLayers(previous);
    const text = { text: `text ${index}`, x: 0.5, y: 0.5, scale: 1, color: "#000000" };
    return {
      strokes: [...strokes, { ...LINE, width: 10 + index }],
      texts: hasText ? [...texts, text] : texts,
      stickers,
    };
  }, createEmptyContent("drawing"));
}

function listPaintOrder(elements: NoteElements): string[] {
  return splitNoteLayers(elements).flatMap(({ copyDepth, strokes }) => [
    ...strokes.map(({ tool, width }) => tool ?? `line ${width - 10}`),
    ...elements.texts.filter((text) => getCopyDepth(text) === copyDepth).map(({ text }) => text),
  ]);
}

it("paints each reply above everything that it copied", () => {
  const textFlags = fc
    .array(fc.boolean(), { maxLength: 20, size: "max" })
    .filter((flags) => flags.filter(Boolean).length <= MAX_COPY_DEPTH - 1);
  fc.assert(
    fc.property(textFlags, (flags) => {
      expect(listPaintOrder(drawRounds(flags))).toEqual(
        flags.flatMap((hasText, index) => (hasText ? [`line ${index}`, `text ${index}`] : [`line ${index}`])),
      );
    }),
  );
});

it("paints a new fill below a copied text", () => {
  const elements = drawRounds([true, false]);
  const strokes = [...elements.strokes, { ...LINE, tool: "fill" as const }];
  expect(listPaintOrder({ ...elements, strokes })).toEqual(["line 0", "fill", "text 0", "line 1"]);
});

it("keeps every element valid and the layer count bounded after any number of replies", () => {
  const sticker = { stickerId: "heart", x: 0.5, y: 0.5, scale: 1, rotationDegrees: 0 };
  let content = createEmptyContent("drawing");
  for (let roundCount = 0; roundCount < 30; roundCount += 1) {
    const { strokes, stickers } = lowerLayers(content);
    content = noteContentSchema.parse({ ...content, strokes: [...strokes, LINE], stickers: [...stickers, sticker] });
  }
  const layers = splitNoteLayers(content);
  expect(layers).toHaveLength(MAX_COPY_DEPTH + 1);
  expect(layers.flatMap(({ strokes }) => strokes)).toHaveLength(30);
});
