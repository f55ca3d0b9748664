// Sets of cells on a grid over the note. Operations handle 32 cells at a time, because Hermes has no JIT compiler.
import { RENDER_HEIGHT_PX, RENDER_WIDTH_PX } from "./limits";

export const CELL_SIZE_PX = 2;
export const COLUMN_COUNT = RENDER_WIDTH_PX / CELL_SIZE_PX;
export const ROW_COUNT = RENDER_HEIGHT_PX / CELL_SIZE_PX;

const WORDS_PER_ROW = COLUMN_COUNT / 32;
const WORD_COUNT = WORDS_PER_ROW * ROW_COUNT;

/** One bit per cell, row by row. The lowest bit of a word is its leftmost cell. */
export type CellMask = Int32Array;
export type Cell = { column: number; row: number };

export function createMask(): CellMask {
  return new Int32Array(WORD_COUNT);
}

/** False outside the grid. */
export function hasCell(mask: CellMask, column: number, row: number): boolean {
  if (column < 0 || column >= COLUMN_COUNT || row < 0 || row >= ROW_COUNT) return false;
  return (mask[row * WORDS_PER_ROW + (column >> 5)]! & (1 << (column & 31))) !== 0;
}

export function addCell(mask: CellMask, column: number, row: number): void {
  mask[row * WORDS_PER_ROW + (column >> 5)]! |= 1 << (column & 31);
}

/** Sets or clears the cells from `startColumn` up to, but excluding, `endColumn`. */
export function writeSpan(mask: CellMask, row: number, startColumn: number, endColumn: number, isSet: boolean): void {
  for (let column = startColumn; column < endColumn; column = (column | 31) + 1) {
    const index = row * WORDS_PER_ROW + (column >> 5);
    const bits = (endColumn - column < 32 ? ~(-1 << (endColumn - column)) : -1) << (column & 31);
    mask[index] = isSet ? mask[index]! | bits : mask[index]! & ~bits;
  }
}

export function uniteMasks(first: CellMask, second: CellMask): CellMask {
  const result = createMask();
  for (let index = 0; index < WORD_COUNT; index++) result[index] = first[index]! | second[index]!;
  return result;
}

export function subtractMask(mask: CellMask, excluded: CellMask): CellMask {
  const result = createMask();
  for (let index = 0; index < WORD_COUNT; index++) result[index] = mask[index]! & ~excluded[index]!;
  return result;
}

export function invertMask(mask: CellMask): CellMask {
  return subtractMask(createMask().fill(-1), mask);
}

type DilationOptions = { hasDiagonals?: boolean; isOutsideSet?: boolean };

/** Adds the 4 neighbours of each cell, or all 8 with `hasDiagonals`. Alternating the two approximates a disc. */
export function dilateMask(mask: CellMask, { hasDiagonals, isOutsideSet }: DilationOptions = {}): CellMask {
  const result = createMask();
  const outside = isOutsideSet ? -1 : 0;
  for (let rowStart = 0; rowStart < WORD_COUNT; rowStart += WORDS_PER_ROW) {
    const rowEnd = rowStart + WORDS_PER_ROW;
    let previous = outside;
    for (let index = rowStart; index < rowEnd; index++) {
      const word = mask[index]!;
      const above = rowStart > 0 ? mask[index - WORDS_PER_ROW]! : outside;
      const vertical = word | above | (rowEnd < WORD_COUNT ? mask[index + WORDS_PER_ROW]! : outside);
      const source = hasDiagonals ? vertical : word;
      result[index] = vertical | (source << 1) | (source >>> 1) | (previous >>> 31);
      if (source & 1 && index > rowStart) result[index - 1]! |= 1 << 31;
      previous = source;
    }
    result[rowEnd - 1]! |= outside << 31;
  }
  return result;
}

/** Moves the 4 neighbours of each cell of `mask` from `available` into `mask`. Changes both in place. */
export function claimNeighbors(mask: CellMask, available: CellMask): void {
  const source = mask.slice();
  for (let index = 0; index < WORD_COUNT; index++) {
    if (available[index] === 0) continue;
    let bits = (source[index]! << 1) | (source[index]! >>> 1);
    if (index >= WORDS_PER_ROW) bits |= source[index - WORDS_PER_ROW]!;
    if (index < WORD_COUNT - WORDS_PER_ROW) bits |= source[index + WORDS_PER_ROW]!;
    if (index % WORDS_PER_ROW > 0) bits |= source[index - 1]! >>> 31;
    if ((index + 1) % WORDS_PER_ROW > 0) bits |= source[index + 1]! << 31;
    mask[index]! |= bits & available[index]!;
    available[index]! &= ~bits;
  }
}

/** Returns `seeds` and the cells that they reach by horizontal and vertical steps outside `barrier`. */
export function floodMask(seeds: CellMask, barrier: CellMask): CellMask {
  const region = seeds.slice();
  const pendingIndexes: number[] = [];
  const addBits = (index: number, bits: number): void => {
    const newBits = bits & ~barrier[index]! & ~region[index]!;
    if (newBits === 0) return;
    region[index]! |= newBits;
    pendingIndexes.push(index);
  };
  for (let index = 0; index < WORD_COUNT; index++) if (region[index]) pendingIndexes.push(index);
  while (pendingIndexes.length > 0) {
    const index = pendingIndexes.pop()!;
    const passable = ~barrier[index]!;
    let word = region[index]!;
    for (let previous = 0; word !== previous; word |= ((word << 1) | (word >>> 1)) & passable) previous = word;
    region[index] = word;
    if (index >= WORDS_PER_ROW) addBits(index - WORDS_PER_ROW, word);
    if (index < WORD_COUNT - WORDS_PER_ROW) addBits(index + WORDS_PER_ROW, word);
    if (index % WORDS_PER_ROW > 0) addBits(index - 1, word << 31);
    if ((index + 1) % WORDS_PER_ROW > 0) addBits(index + 1, word >>> 31);
  }
  return region;
}

/** Follows a boundary from the top edge of `start`, with `mask` on the right, and clears the `topEdges` that it passes. */
function traceBoundary(mask: CellMask, start: Cell, topEdges: CellMask): Cell[] {
  const corners: Cell[] = [];
  let { column, row } = start;
  let stepX = 1;
  let stepY = 0;
  do {
    corners.push({ column, row });
    if (stepX === 1) writeSpan(topEdges, row, column, column + 1, false);
    column += stepX;
    row += stepY;
    const isRightSet = hasCell(mask, column + ((stepX - stepY) >> 1), row + ((stepY + stepX) >> 1));
    if (isRightSet && !hasCell(mask, column + ((stepX + stepY) >> 1), row + ((stepY - stepX) >> 1))) continue;
    const previousStepX = stepX;
    stepX = isRightSet ? stepY : -stepY;
    stepY = isRightSet ? -previousStepX : previousStepX;
  } while (column !== start.column || row !== start.row || stepX !== 1);
  return corners;
}

/** Returns each outer and inner boundary of `mask` as a ring of the top left corners of cells, one cell apart. */
export function traceBoundaries(mask: CellMask): Cell[][] {
  const rowsAbove = createMask();
  rowsAbove.set(mask.subarray(0, -WORDS_PER_ROW), WORDS_PER_ROW);
  const topEdges = subtractMask(mask, rowsAbove);
  const boundaries: Cell[][] = [];
  for (let index = 0; index < WORD_COUNT; index++) {
    while (topEdges[index]) {
      const column = (index % WORDS_PER_ROW) * 32 + 31 - Math.clz32(topEdges[index]!);
      boundaries.push(traceBoundary(mask, { column, row: Math.floor(index / WORDS_PER_ROW) }, topEdges));
    }
  }
  return boundaries;
}

/** Returns the nearest cell outside `excluded` that `start` reaches in `maxStepCount` steps outside `barrier`. */
export function findNearestCell(start: Cell, excluded: CellMask, barrier: CellMask, maxStepCount: number): Cell | null {
  const unvisited = invertMask(barrier);
  const queue = [{ ...start, stepCount: 0 }];
  for (const { column, row, stepCount } of queue) {
    if (stepCount > maxStepCount || !hasCell(unvisited, column, row)) continue;
    if (!hasCell(excluded, column, row)) return { column, row };
    writeSpan(unvisited, row, column, column + 1, false);
    for (const offset of [-1, 1]) {
      queue.push({ column: column + offset, row, stepCount: stepCount + 1 });
      queue.push({ column, row: row + offset, stepCount: stepCount + 1 });
    }
  }
  return null;
}
