import fc from "fast-check";
import { describe, expect, it } from "vitest";

import { strokeSchema } from "./note-content";
import { formatStrokePath, MIN_POINT_SPACING_PX, StrokeBuilder } from "./stroke-path";
import { getDistancePx } from "./stroke-points";
import { MAX_POINT_BYTES } from "./stroke-size";

const coordinate = fc.integer({ min: -200_000, max: 1_200_000 }).map((step) => step / 999_983);
const samples = fc.array(fc.tuple(coordinate, coordinate), { minLength: 1, maxLength: 60 });

const formatPoints = (...points) => formatStrokePath(points);

function buildStroke(samples) {
  const builder = new StrokeBuilder();
  for (const sample of samples) builder.addSample(sample);
  return builder;
}

describe("formatStrokePath", () => {
  it("gives a single point a non-zero length", () => {
    expect(formatPoints([0.5, 0.5])).toBe("M384 480l0.1 0");
  });

  it("rounds only the tip of a corner between long segments", () => {
    expect(formatPoints([0, 0], [0.5, 0], [0.5, 0.5])).toBe("M0 0L336 0Q384 0 384 48L384 480");
  });

  it("accepts repeated points", () => {
    expect(formatPoints([0.5, 0.5], [0.5, 0.5], [0.5, 0.5], [1, 1])).toMatch(/^[MLQ\d. ]+$/);
  });
});

describe("StrokeBuilder", () => {
  it("produces the path that the finished stroke has", () => {
    fc.assert(
      fc.property(samples.map(buildStroke), (builder) => {
        expect(builder.getPath()).toBe(formatStrokePath(builder.points));
      }),
    );
  });

  it("produces valid, short and spaced points, also from samples outside the note", () => {
    fc.assert(
      fc.property(samples.map(buildStroke), ({ points }) => {
        strokeSchema.parse({ color: "#000000", width: 6, points });
        points.forEach((point, index) => {
          expect(JSON.stringify(point).length).toBeLessThan(MAX_POINT_BYTES);
          if (index > 0) expect(getDistancePx(points[index - 1], point)).toBeGreaterThanOrEqual(MIN_POINT_SPACING_PX);
        });
      }),
    );
  });
});
