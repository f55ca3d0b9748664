import { describe, expect, it } from "vitest";

import { sliceStrokes } from "./stroke-replay";
import { isInsideFill } from "./stroke-rings";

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

  it("slices the widths of a brush with its points", () => {
    const brush = { ...LINE, tool: "brush", pointWidths: [2, 12, 2] };
    expect(sliceStrokes([brush], 0.5)).toEqual([{ ...brush, ...createStroke([0, 0], [0.5, 0]), pointWidths: [2, 7] }]);
  });

  it("spreads a fill from its middle", () => {
    const fill = { ...createStroke([0, 0], [1, 0], [1, 1], [0, 1]), tool: "fill" };
    const [part] = sliceStrokes([fill], 0.5);
    expect([isInsideFill(part, [0.5, 0.3]), isInsideFill(part, [0.1, 0.1])]).toEqual([true, false]);
    expect(sliceStrokes([fill], 1)[0]).toBe(fill);
  });
});
