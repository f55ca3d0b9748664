import fc from "fast-check";
import sharp from "sharp";
import { describe, expect, it } from "vitest";

import { formatStrokesSvg } from "@/dev/seed/format-strokes";
import { createArc, pointArbitrary, toPoint } from "@/test/support/stroke-fixtures";

import { strokeSchema } from "./note-content";
import { createTaperedWidths } from "./stroke-brush";
import { eraseStrokes } from "./stroke-eraser";
import { createFill } from "./stroke-fill";
import { isInsideFill } from "./stroke-rings";

const [BLACK, RED, BLUE] = ["#000000", "#FF0000", "#0000FF"];
const CENTER = toPoint(384, 480);
const FULL_TURN = 2 * Math.PI;
const angle = fc.integer({ min: 0, max: 359 }).map((degrees) => (degrees * Math.PI) / 180);
const penWidth = fc.constantFrom(3, 6, 12, 22);

const createLine = (points, width = 12) => ({ color: BLACK, width, points });
const createCircle = (radiusPx) => createLine(createArc(() => radiusPx));
const appendFill = (strokes, point, color = RED) => [...strokes, createFill(strokes, point, color)];

/** Renders on green paper, which no ink contains. Returns how much paper each pixel shows, from 0 to 255. */
function renderPaper(strokes): Promise<Buffer> {
  const svg = `<svg width="768" height="960"><path d="M0 0H768V960H0" fill="#00FF00"/>${formatStrokesSvg(strokes)}</svg>`;
  return sharp(Buffer.from(svg)).extractChannel("green").raw().toBuffer();
}

const countPaperPixels = async (strokes) => (await renderPaper(strokes)).filter((value) => value > 24).length;

describe("createFill", () => {
  it("fills an empty note up to its corners", async () => {
    const strokes = appendFill([], [1, 1]);
    expect(strokes[0].points.length).toBeLessThanOrEqual(8);
    expect(await countPaperPixels(strokes)).toBe(0);
  });

  it("fills an area that several strokes enclose, except for a hole", () => {
    const corners = [toPoint(384, 60), toPoint(720, 760), toPoint(40, 760)];
    const sides = corners.map((corner, index) => createLine([corners.at(index - 1), corner]));
    const fill = createFill([...sides, createCircle(60)], toPoint(384, 300), RED);
    const samples = [toPoint(384, 90), toPoint(690, 745), CENTER, toPoint(100, 100)];
    expect(samples.map((sample) => isInsideFill(fill, sample))).toEqual([true, true, false, false]);
  });

  it("closes a gap of up to 16 px, wherever inside the tap is", () => {
    const [gap, tapRadius] = [fc.integer({ min: 0, max: 16 }), fc.integer({ min: 0, max: 186 })];
    fc.assert(
      fc.property(penWidth, angle, gap, tapRadius, (width, gapAngle, gapPx, tapRadiusPx) => {
        const halfGapAngle = (gapPx + width) / 200 / 2;
        const outline = createLine(
          createArc(() => 200, gapAngle + halfGapAngle, FULL_TURN - 2 * halfGapAngle),
          width,
        );
        const fill = createFill([outline], createArc(() => tapRadiusPx, gapAngle)[0], RED);
        expect(createArc(() => 186).every((point) => isInsideFill(fill, point))).toBe(true);
        expect(createArc(() => 214, gapAngle).some((point) => isInsideFill(fill, point))).toBe(false);
      }),
    );
  });

  it("passes a gap of 32 px", () => {
    const fill = createFill([createLine(createArc(() => 200, 0, FULL_TURN - (32 + 12) / 200))], CENTER, RED);
    expect(isInsideFill(fill, [0.05, 0.05])).toBe(true);
  });

  it("closes a gap between a line and the edge of the note", () => {
    const fill = createFill([createLine([toPoint(20, 500), toPoint(748, 520)])], [0.5, 0.1], RED);
    expect([isInsideFill(fill, toPoint(1, 480)), isInsideFill(fill, toPoint(1, 540))]).toEqual([true, false]);
  });

  it("fills the whole of a narrow, uneven band, and a small loop", () => {
    const outerLine = createLine(createArc((angle) => 232 + 3 * Math.sin(5 * angle)));
    const band = createFill([createCircle(200), outerLine], toPoint(384 + 216, 480), RED);
    expect(createArc(() => 216).every((point) => isInsideFill(band, point))).toBe(true);
    expect(isInsideFill(band, CENTER)).toBe(false);
    const loop = createFill([createCircle(10)], CENTER, RED);
    expect([isInsideFill(loop, CENTER), isInsideFill(loop, toPoint(402, 480))]).toEqual([true, false]);
  });

  it("leaves no paper along an outline and does not cross it, for any tool, width and speed", async () => {
    const outlineFields = fc.record({
      width: fc.constantFrom(6, 12, 22, 44),
      isBrush: fc.boolean(),
      phase: angle,
      lobeCount: fc.integer({ min: 2, max: 6 }),
      segmentCount: fc.integer({ min: 9, max: 200 }),
    });
    await fc.assert(
      fc.asyncProperty(outlineFields, async ({ width, isBrush, phase, lobeCount, segmentCount }) => {
        const points = createArc((angle) => 220 + 70 * Math.sin(lobeCount * angle), phase, FULL_TURN, segmentCount);
        const pointWidths = createTaperedWidths(points, width).map((widthPx) => Math.max(6, widthPx));
        const outline = { ...createLine(points, width), ...(isBrush && { tool: "brush", pointWidths }) };
        const [inner, outer] = [CENTER, [0, 0]].map((point) => createFill([outline], point, RED));
        expect(await countPaperPixels([outline, inner, outer])).toBe(0);

        const [bare, withInner, withOuter] = await Promise.all(
          [[outline], [outline, inner], [outline, outer]].map(renderPaper),
        );
        const showsBothFills = (paper, index) => paper - withInner[index] > 24 && paper - withOuter[index] > 24;
        expect(bare.filter(showsBothFills)).toHaveLength(0);
      }),
      { numRuns: 15 },
    );
  });

  it("recolours only the tapped part of a fill, and ignores a repeated tap", () => {
    const strokes = appendFill([...appendFill([], CENTER, BLUE), createCircle(100)], CENTER);
    expect([CENTER, [0.1, 0.1]].map((point) => isInsideFill(strokes.at(-1), point))).toEqual([true, false]);
    expect(createFill(strokes, CENTER, RED)).toBeNull();
    expect(createFill(strokes, CENTER, BLUE)).not.toBeNull();
  });

  it("refills an erased stripe without a seam", async () => {
    const erased = eraseStrokes(appendFill([], CENTER, BLUE), { start: [0.2, 0.3], end: [0.8, 0.7], radiusPx: 32 });
    const strokes = appendFill(erased, CENTER);
    expect(isInsideFill(strokes.at(-1), [0.8, 0.2])).toBe(false);
    expect(await countPaperPixels(strokes)).toBe(0);
  });

  it("returns valid strokes among any lines and fills", () => {
    const line = fc
      .tuple(fc.array(pointArbitrary, { minLength: 1, maxLength: 8 }), penWidth)
      .map((fields) => createLine(...fields));
    fc.assert(
      fc.property(fc.array(line), fc.array(pointArbitrary, { minLength: 1, maxLength: 3 }), (lines, taps) => {
        const strokes = [...lines];
        for (const [index, tap] of taps.entries()) {
          const fill = createFill(strokes, tap, index % 2 ? RED : BLUE);
          if (fill) strokes.push(fill);
        }
        expect(strokeSchema.array().parse(strokes)).toEqual(strokes);
      }),
    );
  });
});
