import { render, screen } from "@testing-library/react-native";
import Svg, { Path } from "react-native-svg";

import { MergedStrokeLayer, StrokeLayer } from "./stroke-layer";

const STROKES = Array.from({ length: 101 }, (_, index) => ({
  color: `#${String(index).padStart(6, "0")}`,
  width: 6,
  points: [[0.5, 0.5]],
}));

it("keeps the drawing order while strokes move between its bitmaps", () => {
  render(<StrokeLayer strokes={[]} />);
  for (const strokeCount of [1, 48, 49, 101, 47, 0]) {
    const strokes = STROKES.slice(0, strokeCount);
    screen.rerender(<StrokeLayer strokes={strokes} />);
    const drawnColors = screen.UNSAFE_queryAllByType(Path).map(({ props }) => props.stroke);
    expect(drawnColors).toEqual(strokes.map(({ color }) => color));
  }
});

it("adds a stroke without updating the bitmap of the older ones", () => {
  render(<StrokeLayer strokes={STROKES.slice(0, -1)} />);
  const getLowerBitmapProps = () => screen.UNSAFE_getAllByType(Svg)[0].props;
  const previousProps = getLowerBitmapProps();
  screen.rerender(<StrokeLayer strokes={STROKES} />);
  expect(getLowerBitmapProps()).toBe(previousProps);
});

it.each([
  ["editing", StrokeLayer],
  ["capture", MergedStrokeLayer],
])("draws a later fill below the lines, and each marker separately, for %s", (_purpose, Layer) => {
  render(<Layer strokes={["brush", "marker", "marker", "fill"].map((tool) => ({ ...STROKES[0], tool }))} />);
  expect(screen.UNSAFE_getAllByType(Path).map(({ props }) => props.fillRule ?? props.strokeOpacity)).toEqual([
    "evenodd",
    "nonzero",
    0.45,
    0.45,
  ]);
});
