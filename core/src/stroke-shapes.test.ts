import { describe, expect, it } from "vitest";

import { createArc, toPoint } from "@/test/support/stroke-fixtures";

import { getDistancePx } from "./stroke-points";
import { recognizeShape } from "./stroke-shapes";

const samplePath = (getPosition) => Array.from({ length: 81 }, (_, index) => toPoint(...getPosition(index / 80)));
const createPolyline = (...positions) => positions.map((position) => toPoint(...position));

function createHeart({ scaleX = 12, scaleY = 12, tilt = 0, start = 0, turnCount = 1 } = {}) {
  return samplePath((fraction) => {
    const angle = 2 * Math.PI * (start + fraction * turnCount);
    const x = scaleX * 16 * Math.sin(angle) ** 3 + 6 * Math.sin(7 * angle + 1);
    const y =
      -scaleY * (13 * Math.cos(angle) - 5 * Math.cos(2 * angle) - 2 * Math.cos(3 * angle) - Math.cos(4 * angle));
    return [384 + x * Math.cos(tilt) - y * Math.sin(tilt), 480 + x * Math.sin(tilt) + y * Math.cos(tilt)];
  });
}

describe("recognizeShape", () => {
  it.each([
    [
      "a wobbly line",
      samplePath((fraction) => [100 + 500 * fraction, 200 + 300 * fraction + 12 * Math.sin(9 * fraction)]),
      "line",
    ],
    ["a wobbly circle", createArc((angle) => 150 + 14 * Math.sin(3 * angle)), "circle"],
    ["an unclosed circle", createArc(() => 40, 1, 5.6), "circle"],
    ["an overlapping, anticlockwise circle", createArc((angle) => 200 + 3 * angle, 0, -6.9), "circle"],
    ["a heart", createHeart(), "heart"],
    ["a tall heart from its tip", createHeart({ scaleX: 7, start: 0.5, turnCount: -1 }), "heart"],
    ["a tilted, unclosed heart", createHeart({ tilt: 0.35, start: 0.55, turnCount: 0.87 }), "heart"],
    [
      "an angular, lopsided heart",
      createPolyline(
        [380, 400],
        [440, 290],
        [540, 290],
        [580, 390],
        [520, 540],
        [370, 700],
        [250, 560],
        [200, 420],
        [240, 330],
        [320, 330],
        [385, 420],
      ),
      "heart",
    ],
    ["a square", createPolyline([100, 100], [500, 100], [500, 500], [100, 500], [100, 100]), null],
    ["a triangle on its tip", createPolyline([100, 100], [500, 100], [300, 480], [100, 100]), null],
    ["a diamond", createArc(() => 200, 0, 2 * Math.PI, 4), null],
    ["a star", createArc((angle) => 160 + 60 * Math.cos(5 * angle), 0, 2 * Math.PI, 10), null],
    ["a smile", createArc(() => 150, 0.6, 1.9), null],
    ["a line that returns", createPolyline([100, 100], [500, 100], [100, 102]), null],
    ["a short dash", createPolyline([100, 100], [140, 100]), null],
    ["a dot", createPolyline([100, 100]), null],
  ])("classifies %s", (_description, points, expectedName) => {
    expect(recognizeShape(points, 70)?.name ?? null).toBe(expectedName);
  });

  it("levels a nearly horizontal line, and keeps its ends on the edges", () => {
    const { points } = recognizeShape(createPolyline([0, 470], [400, 490], [768, 490]), 70);
    expect([points[0], points.at(-1)]).toEqual(createPolyline([0, 480], [768, 480]));
  });

  it.each([
    [185, 1],
    [100, 2],
  ])("closes an ellipse of 200 by %i px with an axis ratio of %i", (radiusYPx, expectedRatio) => {
    const ellipse = samplePath((fraction) => [
      384 + 200 * Math.cos(6 * fraction),
      480 + radiusYPx * Math.sin(6 * fraction),
    ]);
    const { points } = recognizeShape(ellipse, 70);
    const radii = points.map((point) => getDistancePx(point, [0.5, 0.5]));
    expect(Math.max(...radii) / Math.min(...radii)).toBeCloseTo(expectedRatio, 1);
    expect(points.at(-1)).toEqual(points[0]);
  });
});
