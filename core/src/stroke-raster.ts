import {
  addCell,
  type Cell,
  CELL_SIZE_PX,
  type CellMask,
  COLUMN_COUNT,
  createMask,
  dilateMask,
  ROW_COUNT,
  uniteMasks,
  writeSpan,
} from "./cell-mask";
import type { Point, Stroke } from "./note-content";
import { flattenCurve } from "./stroke-path";
import { isFill, listRings, memoizeByStroke } from "./stroke-points";

const CURVE_TOLERANCE_PX = 0.6;
/** Maps a coordinate of exactly 1 to the last cell. */
const EDGE_FACTOR = 1 - 1e-9;
const CELLS_PER_PX = EDGE_FACTOR / CELL_SIZE_PX;
/** The cells of a line stay this far inside its ink, so that every visible sliver of paper is a connected set of cells. */
const LINE_INSET_PX = 2.5;
/** The largest mean distance that alternating dilations add. */
const DILATION_STEP_PX = 1.12 * CELL_SIZE_PX;

export function getCell([x, y]: Point): Cell {
  return { column: Math.floor(x * COLUMN_COUNT * EDGE_FACTOR), row: Math.floor(y * ROW_COUNT * EDGE_FACTOR) };
}

/** Adds each part of the centre line to the mask whose index is the number of dilations that its width needs. */
function plotCenterLine(stroke: Stroke, masks: (CellMask | undefined)[]): void {
  let previousX = stroke.points[0]![0] * COLUMN_COUNT * EDGE_FACTOR;
  let previousY = stroke.points[0]![1] * ROW_COUNT * EDGE_FACTOR;
  let previousWidthPx = stroke.pointWidths?.[0] ?? stroke.width;
  const getMask = (widthPx: number): CellMask =>
    (masks[Math.max(0, (widthPx / 2 - LINE_INSET_PX) / DILATION_STEP_PX) | 0] ??= createMask());
  flattenCurve(stroke, CURVE_TOLERANCE_PX, (xPx, yPx, widthPx) => {
    const endMask = getMask(widthPx);
    const hasOneMask = previousWidthPx === widthPx || getMask(previousWidthPx) === endMask;
    const x = xPx * CELLS_PER_PX;
    const y = yPx * CELLS_PER_PX;
    const deltaX = previousX - x;
    const deltaY = previousY - y;
    const stepCount = (Math.abs(deltaX * deltaX > deltaY * deltaY ? deltaX : deltaY) | 0) + 1;
    for (let step = 0; step < stepCount; step++) {
      const fraction = step / stepCount;
      const mask = hasOneMask ? endMask : getMask(widthPx + (previousWidthPx - widthPx) * fraction);
      addCell(mask, (x + deltaX * fraction) | 0, (y + deltaY * fraction) | 0);
    }
    previousWidthPx = widthPx;
    previousX = x;
    previousY = y;
  });
}

/** Returns the cells under the lines of `strokes`. Lines are widened together, so a wide one costs no more time. */
export function rasterizeLines(strokes: readonly Stroke[]): CellMask {
  const centerLines: (CellMask | undefined)[] = [];
  for (const stroke of strokes) if (!isFill(stroke)) plotCenterLine(stroke, centerLines);
  let mask = centerLines.at(-1) ?? createMask();
  for (let index = centerLines.length - 2; index >= 0; index--) {
    mask = dilateMask(mask, { hasDiagonals: index % 2 === 1 });
    if (centerLines[index]) mask = uniteMasks(mask, centerLines[index]!);
  }
  return mask;
}

type Span = { row: number; startColumn: number; endColumn: number };

/** Returns the cells whose centres are inside `fill`. */
const listSpans = memoizeByStroke((fill): Span[] => {
  const crossingsByRow: number[][] = [];
  for (const ring of listRings(fill)) {
    let start = ring.at(-1)!;
    for (const end of ring) {
      const endRow = Math.round(Math.max(start[1], end[1]) * ROW_COUNT);
      const slope = (end[0] - start[0]) / (end[1] - start[1]);
      for (let row = Math.round(Math.min(start[1], end[1]) * ROW_COUNT); row < endRow; row++) {
        const x = start[0] + ((row + 0.5) / ROW_COUNT - start[1]) * slope;
        (crossingsByRow[row] ??= []).push(Math.round(x * COLUMN_COUNT));
      }
      start = end;
    }
  }
  const spans: Span[] = [];
  crossingsByRow.forEach((crossings, row) => {
    crossings.sort((left, right) => left - right);
    for (let index = 1; index < crossings.length; index += 2)
      spans.push({ row, startColumn: crossings[index - 1]!, endColumn: crossings[index]! });
  });
  return spans;
});

/** Returns the colour of the topmost fill at `cell`, or null for bare paper. */
export function getFillColor(strokes: readonly Stroke[], { column, row }: Cell): string | null {
  const containsCell = (span: Span): boolean =>
    span.row === row && span.startColumn <= column && column < span.endColumn;
  return (
    strokes
      .filter(isFill)
      .reverse()
      .find((fill) => listSpans(fill).some(containsCell))?.color ?? null
  );
}

/** Returns the cells where `getFillColor` differs from `color`. */
export function rasterizeOtherColors(strokes: readonly Stroke[], color: string | null): CellMask {
  const mask = createMask().fill(color === null ? 0 : -1);
  for (const fill of strokes.filter(isFill)) {
    const isOtherColor = fill.color !== color;
    for (const span of listSpans(fill)) writeSpan(mask, span.row, span.startColumn, span.endColumn, isOtherColor);
  }
  return mask;
}
