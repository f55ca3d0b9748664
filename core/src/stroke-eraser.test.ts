import fc from "fast-check";
import { describe, expect, it } from "vitest";

import { createArc, pointArbitrary as point } from "@/test/support/stroke-fixtures";

import { strokeSchema } from "./note-content";
import { eraseStrokes } from "./stroke-eraser";
import { getDistancePx, interpolatePoint, toRenderPoint } from "./stroke-points";
import { isInsideFill } from "./stroke-rings";

const stroke = fc.record({
  color: fc.constant("#E5322D"),
  width: fc.constantFrom(6, 12, 22),
  points: fc.array(point, { minLength: 1, maxLength: 8 }),
});
const sweep = fc.record({ start: point, end: point, radiusPx: fc.integer({ min: 5, max: 80 }) });

const createStroke = (...points) => ({ color: "#E5322D", width: 12, points });
const listSegments = ({ points }) => points.map((start, index) => ({ start, end: points[index + 1] ?? start }));
const sampleStroke = (stroke) =>
  listSegments(stroke).flatMap(({ start, end }) =>
    Array.from({ length: 30 }, (_, index) => interpolatePoint(start, end, index / 30)),
  );

function getSegmentDistancePx(point, { start, end }) {
  const [p, a, b] = [point, start, end].map(toRenderPoint);
  const fraction = ((p.x - a.x) * (b.x - a.x) + (p.y - a.y) * (b.y - a.y)) / getDistancePx(start, end) ** 2 || 0;
  return getDistancePx(point, interpolatePoint(start, end, Math.min(1, Math.max(0, fraction))));
}

describe("eraseStrokes", () => {
  it("splits a line where a fast swipe crosses it, far from any point of either", () => {
    const fragments = eraseStrokes([createStroke([0, 0.5], [1, 0.5])], {
      start: [0.5, 0],
      end: [0.5, 1],
      radiusPx: 30,
    });
    expect(fragments).toEqual([createStroke([0, 0.5], [0.4528, 0.5]), createStroke([0.5472, 0.5], [1, 0.5])]);
  });

  it("removes a tapped dot and keeps the identity of other strokes", () => {
    const strokes = [createStroke([0.2, 0.2]), createStroke([0.8, 0.8])];
    const remainingStrokes = eraseStrokes(strokes, { start: [0.21, 0.2], end: [0.21, 0.2], radiusPx: 30 });
    expect(remainingStrokes).toHaveLength(1);
    expect(remainingStrokes[0]).toBe(strokes[1]);
  });

  it("leaves valid strokes with no ink under the sweep", () => {
    fc.assert(
      fc.property(stroke, sweep, (stroke, sweep) => {
        for (const fragment of eraseStrokes([stroke], sweep)) {
          strokeSchema.parse(fragment);
          const distances = sampleStroke(fragment).map((sample) => getSegmentDistancePx(sample, sweep));
          expect(Math.min(...distances)).toBeGreaterThanOrEqual(sweep.radiusPx + stroke.width / 2);
        }
      }),
    );
  });

  it("keeps all ink that is clear of the sweep, and adds none", () => {
    const isOnStrokes = (sample, strokes) =>
      strokes.flatMap(listSegments).some((segment) => getSegmentDistancePx(sample, segment) < 0.1);
    fc.assert(
      fc.property(stroke, sweep, (stroke, sweep) => {
        const fragments = eraseStrokes([stroke], sweep);
        const clearSamples = sampleStroke(stroke).filter(
          (sample) => getSegmentDistancePx(sample, sweep) > sweep.radiusPx + stroke.width / 2 + 5,
        );
        expect(clearSamples.filter((sample) => !isOnStrokes(sample, fragments))).toEqual([]);
        expect(fragments.flatMap(sampleStroke).filter((sample) => !isOnStrokes(sample, [stroke]))).toEqual([]);
      }),
    );
  });

  it("returns the same array when a sweep is repeated", () => {
    fc.assert(
      fc.property(fc.array(stroke), sweep, (strokes, sweep) => {
        const remainingStrokes = eraseStrokes(strokes, sweep);
        expect(eraseStrokes(remainingStrokes, sweep)).toBe(remainingStrokes);
      }),
    );
  });

  it("removes a stroke that the eraser retraces", () => {
    fc.assert(
      fc.property(stroke, (stroke) => {
        const sweeps = listSegments(stroke).map((segment) => ({ ...segment, radiusPx: 5 }));
        expect(sweeps.reduce(eraseStrokes, [stroke])).toEqual([]);
      }),
    );
  });
});

describe("eraseStrokes with other tools", () => {
  const ring = fc.array(point, { minLength: 3, maxLength: 8 });
  const fill = fc
    .tuple(ring, fc.array(ring, { maxLength: 2 }))
    .map(([points, extraRings]) => ({ color: "#E5322D", width: 1, tool: "fill", points, extraRings }));

  it("keeps the width of a brush at every remaining position", () => {
    const brush = { ...createStroke([0, 0.5], [0.25, 0.5], [1, 0.5]), tool: "brush", pointWidths: [2, 12, 3] };
    const fragments = eraseStrokes([brush], { start: [0.5, 0], end: [0.5, 1], radiusPx: 30 });
    expect(fragments.map(({ pointWidths }) => pointWidths.join())).toEqual(["2,12,9.6", "8.4,3"]);
  });

  it("removes exactly the swept area of a fill, and a repeated sweep changes nothing", () => {
    const samples = [40, 120, 200, 280, 360].flatMap((radiusPx) => createArc(() => radiusPx, 0, 6, 30));
    fc.assert(
      fc.property(fill, fc.array(sweep, { minLength: 1, maxLength: 4 }), (fill, sweeps) => {
        const remainder = sweeps.reduce(eraseStrokes, [fill]);
        strokeSchema.array().max(1).parse(remainder);
        expect(eraseStrokes(remainder, sweeps.at(-1))).toBe(remainder);
        const edges = [fill.points, ...fill.extraRings].flatMap((ring) => listSegments({ points: [...ring, ring[0]] }));
        for (const sample of samples) {
          const clearancePx = Math.min(...sweeps.map((sweep) => getSegmentDistancePx(sample, sweep) - sweep.radiusPx));
          const isFilled = remainder.some((stroke) => isInsideFill(stroke, sample));
          if (clearancePx <= 0) expect(isFilled).toBe(false);
          else if (clearancePx > 2 && edges.every((edge) => getSegmentDistancePx(sample, edge) > 2))
            expect(isFilled).toBe(isInsideFill(fill, sample));
        }
      }),
    );
  });
});
