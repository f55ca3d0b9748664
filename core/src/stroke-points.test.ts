import { describe, expect, it } from "vitest";

import { sliceStrokes } from "./stroke-points";

const createStroke = (...points) => ({ color: "#E5322D", width: 12, points });
const DOT = createStroke([0.1, 0.1]);
const LINE = createStroke([0, 0], [1, 0], [1, 1]);

describe("sliceStrokes", () => {
  it.each([
    [0, []],
    [0.25, [DOT]],
    [0.625, [DOT, createStroke([0, 0], [0.5, 0])]],
    [1, [DOT, LINE]],
  ])("returns the first %d of the points", (fraction, expectedStrokes) => {
    expect(sliceStrokes([DOT, LINE], fraction)).toEqual(expectedStrokes);
  });
});
