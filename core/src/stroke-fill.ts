import {
  addCell,
  type Cell,
  type CellMask,
  claimNeighbors,
  COLUMN_COUNT,
  createMask,
  dilateMask,
  findNearestCell,
  floodMask,
  invertMask,
  ROW_COUNT,
  subtractMask,
  traceBoundaries,
  uniteMasks,
} from "./cell-mask";
import type { Point, Stroke } from "./note-content";
import { quantizePoint } from "./stroke-points";
import { getCell, getFillColor, rasterizeLines, rasterizeOtherColors } from "./stroke-raster";
import { createFillFromRings } from "./stroke-rings";

/** A disc of this radius cannot pass a gap of 16 render pixels between lines, whose cells are narrower than their ink. */
const MAX_DISC_RADIUS_CELLS = 6;
/** An area has this much room around the disc somewhere, so that an uneven band or a corner is not divided. */
const DISC_CLEARANCE_CELLS = 2;
const MAX_SEED_STEP_COUNT = 8;
/** Normalised. A ring passes this far outside the note's edge until it is simplified, which would otherwise bare the edge. */
const EDGE_OVERSHOOT = 0.01;

/** `blocked` holds the cells that the centre of the disc cannot enter, and `narrow` also those without its clearance. */
type Disc = { center: Cell; radius: number; blocked: CellMask; narrow: CellMask };

/** Moves `seed` away from `barrier`, and returns the largest useful disc that fits there. */
function fitDisc(seed: Cell, barrier: CellMask): Disc {
  const dilations = [barrier];
  let center = seed;
  while (dilations.length <= MAX_DISC_RADIUS_CELLS + DISC_CLEARANCE_CELLS) {
    const blocked = dilations.at(-1)!;
    const dilation = dilateMask(blocked, { hasDiagonals: dilations.length % 2 === 0, isOutsideSet: true });
    const nextCenter = findNearestCell(center, dilation, blocked, MAX_SEED_STEP_COUNT);
    if (!nextCenter) break;
    center = nextCenter;
    dilations.push(dilation);
  }
  const radius = Math.max(0, dilations.length - 1 - DISC_CLEARANCE_CELLS);
  return { center, radius, blocked: dilations[radius]!, narrow: dilations.at(-1)! };
}

/**
 * Trapped-ball segmentation: floods the positions of a disc that cannot pass a gap. That area and all others then grow
 * at one speed, so they meet in the middle of each gap, and a last flood adds the corners that the disc could not enter.
 */
function findEnclosedArea(seed: Cell, barrier: CellMask): CellMask {
  const { center, radius, blocked, narrow } = fitDisc(seed, barrier);
  const centerMask = createMask();
  addCell(centerMask, center.column, center.row);
  const area = floodMask(centerMask, blocked);
  const otherAreas = floodMask(invertMask(uniteMasks(narrow, area)), blocked);
  const available = invertMask(uniteMasks(barrier, uniteMasks(area, otherAreas)));
  for (let step = 0; step < 2 * radius; step++) {
    claimNeighbors(otherAreas, available);
    claimNeighbors(area, available);
  }
  return floodMask(area, uniteMasks(barrier, otherAreas));
}

/** Extends `area` under the lines around and within it, and over the edges of adjacent fills, so that no seam shows. */
function addOverlap(area: CellMask, lines: CellMask, otherColors: CellMask): CellMask {
  const visibleArea = uniteMasks(area, subtractMask(dilateMask(area), uniteMasks(lines, invertMask(otherColors))));
  const exterior = floodMask(invertMask(uniteMasks(visibleArea, lines)), visibleArea);
  return dilateMask(invertMask(exterior));
}

function normalizeCorner(index: number, cellCount: number): number {
  if (index === 0) return -EDGE_OVERSHOOT;
  return index === cellCount ? 1 + EDGE_OVERSHOOT : index / cellCount;
}

/** Replaces each pair of steps by its centroid. A boundary has an even number of corners. */
function smoothBoundary(corners: Cell[]): Point[] {
  const xValues = corners.map(({ column }) => normalizeCorner(column, COLUMN_COUNT));
  const yValues = corners.map(({ row }) => normalizeCorner(row, ROW_COUNT));
  const getMean = (values: number[], index: number): number =>
    (values[index]! + 2 * values[index + 1]! + values[(index + 2) % values.length]!) / 4;
  const ring: Point[] = [];
  for (let index = 0; index < corners.length; index += 2) ring.push([getMean(xValues, index), getMean(yValues, index)]);
  return ring;
}

/**
 * Returns the stroke to append that fills the area around `point`, bounded by lines, other colours and the note's edge.
 * Returns null when that area already has `color`, or when lines cover everything near `point`.
 */
export function createFill(strokes: readonly Stroke[], point: Point, color: string): Stroke | null {
  const lines = rasterizeLines(strokes);
  const seed = findNearestCell(getCell(quantizePoint(point)), lines, createMask(), MAX_SEED_STEP_COUNT);
  if (!seed) return null;
  const previousColor = getFillColor(strokes, seed);
  if (previousColor === color) return null;
  const otherColors = rasterizeOtherColors(strokes, previousColor);
  const area = addOverlap(findEnclosedArea(seed, uniteMasks(lines, otherColors)), lines, otherColors);
  return createFillFromRings(traceBoundaries(area).map(smoothBoundary), color);
}
