import { createEmptyContent, type NoteContent, type Point, type Stroke } from "@lovesprig/core";
import { t } from "@lovesprig/locales";

import { INK_COLORS } from "./brush";

const { Black, Blue, Pink, Purple, Red, Yellow } = INK_COLORS;
const GRID_SIZE = { width: 100, height: 125 };
const SAMPLES_PER_CURVE = 12;

/** Two mugs whose steam is a heart. Each line is a start point, then three points per cubic curve, on the grid. */
const LINES: [color: string, width: number, coordinates: number[]][] = [
  [Blue, 15, [19, 57, 27, 56, 38, 56, 46, 58, 47, 72, 45, 85, 32, 85, 19, 85, 18, 72, 19, 57]],
  [Blue, 15, [18, 62, 7, 59, 7, 77, 20, 76]],
  [Purple, 15, [54, 58, 62, 56, 73, 56, 81, 57, 82, 72, 81, 85, 68, 85, 55, 85, 53, 72, 54, 58]],
  [Purple, 15, [82, 62, 93, 59, 93, 77, 80, 76]],
  [Red, 17, [35, 51, 40, 45, 68, 41, 68, 27, 68, 16, 53, 14, 50, 26, 47, 14, 32, 16, 32, 27, 32, 41, 60, 45, 65, 51]],
  [Black, 22, [28, 68]],
  [Black, 22, [39, 68]],
  [Black, 10, [30.5, 73, 32, 76, 35, 76, 36.5, 73]],
  [Black, 10, [59, 69, 60, 66.5, 62, 66.5, 63, 69]],
  [Black, 10, [70, 69, 71, 66.5, 73, 66.5, 74, 69]],
  [Black, 10, [63.5, 73, 65, 76, 68, 76, 69.5, 73]],
  ...[25, 41.5, 58.5, 75].map((x): [string, number, number[]] => [Pink, 26, [x, 73]]),
  [Yellow, 13, [79, 24, 79, 27, 79, 30, 79, 33]],
  [Yellow, 13, [74.5, 28.5, 78, 28.5, 80, 28.5, 83.5, 28.5]],
  [Yellow, 13, [21, 35, 21, 37, 21, 39, 21, 42]],
  [Yellow, 13, [17.5, 38.5, 20, 38.5, 22, 38.5, 24.5, 38.5]],
];

function sampleCurves(coordinates: number[]): Point[] {
  const curveCount = (coordinates.length - 2) / 6;
  return Array.from({ length: curveCount * SAMPLES_PER_CURVE + 1 }, (_, sampleIndex) => {
    const offset = 6 * Math.floor(sampleIndex / SAMPLES_PER_CURVE);
    const u = (sampleIndex % SAMPLES_PER_CURVE) / SAMPLES_PER_CURVE;
    const weights = [(1 - u) ** 3, 3 * u * (1 - u) ** 2, 3 * u ** 2 * (1 - u), u ** 3];
    const interpolateAxis = (axis: number): number =>
      weights.reduce((sum, weight, index) => sum + weight * (coordinates[offset + 2 * index + axis] ?? 0), 0);
    return [interpolateAxis(0) / GRID_SIZE.width, interpolateAxis(1) / GRID_SIZE.height];
  });
}

/** The note on the first screen. All of it lies within the central square. */
export function createSampleNote(): NoteContent {
  return {
    ...createEmptyContent("drawing"),
    strokes: LINES.map(([color, width, coordinates]): Stroke => ({ color, width, points: sampleCurves(coordinates) })),
    texts: [{ text: t("onboarding.sampleText"), x: 0.5, y: 0.785, scale: 1.4, color: Black }],
  };
}
