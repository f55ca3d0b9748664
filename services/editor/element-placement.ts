import { clamp, countGraphemes, MIN_TEXT_SCALE, type NoteKind, type NoteText, type Point } from "@lovesprig/core";

import { rotateVector, subtractVectors, toPoint, toVector, type Vector } from "./vector";

/** This many lines fit in the note at the smallest scale of the resize handle. */
export const MAX_TEXT_LINE_COUNT = 20;

const INITIAL_SCALE_BY_KIND: Record<NoteKind, number> = { drawing: 1.25, photo: 1 };
/** A longer text starts smaller, down to `MIN_LENGTH_FACTOR` of the initial scale. */
const FULL_SIZE_TEXT_LENGTH = 40;
const MIN_LENGTH_FACTOR = 0.62;
/** About how many characters, and how many lines, fill the note at a scale of 1. */
const NOTE_CAPACITY = { length: 100, lineCount: 10 };
/** Ideographs, kana and hangul. */
const WIDE_CHARACTER_PATTERN = /[\u3040-\uD7AF]/g;
const WIDE_CHARACTER_LENGTH = 2.5;
/** In note widths. */
const MAX_TEXT_HEIGHT = 1.2;
/** In note widths. A new element starts at least this far from the top and the bottom. */
const EDGE_MARGIN = 0.04;
const MAX_SHRINK_FACTOR = 0.95;
const ROTATION_SNAP_DEGREES = 4;

const FALLBACK_ROWS = Array.from({ length: 19 }, (_, index) => (index + 1) / 20);
const toCenters = (rows: number[]): Point[] => [...rows, ...FALLBACK_ROWS].map((y) => [0.5, y]);

/** In order of preference. On a photo, text starts low, clear of the subject. */
export const TEXT_CENTERS_BY_KIND: Record<NoteKind, Point[]> = {
  drawing: toCenters([0.5, 0.65, 0.35, 0.8, 0.2]),
  photo: toCenters([0.84, 0.71, 0.16, 0.29, 0.58, 0.42]),
};

/** In order of preference. */
export const STICKER_CENTERS: Point[] = [
  [0.5, 0.5],
  ...[0.22, 0.78, 0.5].flatMap((y) => [0.82, 0.18, 0.5].map((x): Point => [x, y])),
];

/** The fields that a text and a sticker share. */
export type Placement = Pick<NoteText, "x" | "y" | "scale" | "rotationDegrees">;

/** `size` is the width and height before rotation. */
export type ElementBox = Pick<Placement, "x" | "y" | "rotationDegrees"> & { size: Vector };

/** In Latin letters. */
function estimateLength(text: string): number {
  return countGraphemes(text) + (WIDE_CHARACTER_LENGTH - 1) * (text.match(WIDE_CHARACTER_PATTERN)?.length ?? 0);
}

export function getInitialTextScale(kind: NoteKind, text: string): number {
  const lengthFactor = Math.sqrt(FULL_SIZE_TEXT_LENGTH / estimateLength(text));
  return INITIAL_SCALE_BY_KIND[kind] * clamp(lengthFactor, MIN_LENGTH_FACTOR, 1);
}

/** Estimates the scale at which `text` fills the note, without measuring it. */
export function estimateMaxTextScale(text: string): number {
  const { length, lineCount } = NOTE_CAPACITY;
  return Math.min(Math.sqrt(length / estimateLength(text)), lineCount / text.split("\n").length);
}

/** Returns the width and height of the upright box around `box`, as fractions of the note's. */
function getExtent({ size, rotationDegrees = 0 }: ElementBox): Point {
  const first = rotateVector(size, rotationDegrees);
  const second = rotateVector({ x: size.x, y: -size.y }, rotationDegrees);
  const getMaximum = (axis: keyof Vector): number => Math.max(Math.abs(first[axis]), Math.abs(second[axis]));
  return toPoint({ x: getMaximum("x"), y: getMaximum("y") });
}

function clampCenter(center: number, length: number): number {
  const margin = Math.min(length, 1) / 2;
  return clamp(center, margin, 1 - margin);
}

/** Returns the nearest centre at which `box` is inside the note. */
export function clampPosition(box: ElementBox): Pick<Placement, "x" | "y"> {
  const [width, height] = getExtent(box);
  return { x: clampCenter(box.x, width), y: clampCenter(box.y, height) };
}

function getOverlapArea(first: ElementBox, second: ElementBox): number {
  const [firstExtent, secondExtent] = [getExtent(first), getExtent(second)];
  const getOverlap = (axis: 0 | 1, distance: number): number => {
    const lengths = [firstExtent[axis], secondExtent[axis]] as const;
    return clamp((lengths[0] + lengths[1]) / 2 - Math.abs(distance), 0, Math.min(...lengths));
  };
  return getOverlap(0, first.x - second.x) * getOverlap(1, first.y - second.y);
}

/** Returns the first of `centers` at which a box of `size` covers the least of `boxes`. */
export function findFreePosition(centers: Point[], size: Vector, boxes: ElementBox[]): Pick<Placement, "x" | "y"> {
  const positions = centers.map(([x, y]) => clampPosition({ x, y, size: { ...size, y: size.y + 2 * EDGE_MARGIN } }));
  const areas = positions.map((position) =>
    boxes.reduce((area, box) => area + getOverlapArea({ ...position, size }, box), 0),
  );
  return positions[areas.indexOf(Math.min(...areas))]!;
}

export function containsPosition({ x, y, size, rotationDegrees = 0 }: ElementBox, position: Vector): boolean {
  const offset = rotateVector(subtractVectors(position, toVector([x, y])), -rotationDegrees);
  return Math.abs(offset.x) <= size.x / 2 && Math.abs(offset.y) <= size.y / 2;
}

/** Returns whole degrees from -180 to 179, snapped to a right angle when near one. */
export function normalizeRotation(degrees: number): number {
  const rightAngle = Math.round(degrees / 90) * 90;
  const snappedDegrees = Math.abs(degrees - rightAngle) <= ROTATION_SNAP_DEGREES ? rightAngle : Math.round(degrees);
  return (((snappedDegrees % 360) + 540) % 360) - 180;
}

/** Moves `text` inside the note, or shrinks it when it is too tall. Its lines then break anew, so fit it again. */
export function fitText(text: NoteText, size: Vector): Partial<NoteText> {
  if (size.y <= MAX_TEXT_HEIGHT) return clampPosition({ ...text, size });
  const factor = Math.min(MAX_SHRINK_FACTOR, Math.sqrt(MAX_TEXT_HEIGHT / size.y));
  return { scale: Math.max(MIN_TEXT_SCALE, text.scale * factor) };
}
