// Converts render pixels to the elements of a note.
import {
  type NoteSticker,
  type NoteText,
  type Point,
  quantizePoint,
  RENDER_HEIGHT_PX,
  RENDER_WIDTH_PX,
  type Stroke,
} from "@lovesprig/core";

import type { StickerId } from "@/constants/stickers";

import { type ShapeName, type ShapePlacement, traceShape, type Vertex } from "./card-shapes";

const FILL_WIDTH_PX = 2;

function normalizeVertex([x, y]: Vertex): Point {
  return quantizePoint([x / RENDER_WIDTH_PX, y / RENDER_HEIGHT_PX]);
}

export function createLine(color: string, width: number, vertices: readonly Vertex[]): Stroke {
  return { color, width, points: vertices.map(normalizeVertex) };
}

export function createFill(color: string, vertices: readonly Vertex[]): Stroke {
  return { ...createLine(color, FILL_WIDTH_PX, vertices), tool: "fill" };
}

/** Returns one fill per placement, cycling through `colors`. */
export function createShapes(name: ShapeName, colors: readonly string[], ...placements: ShapePlacement[]): Stroke[] {
  return placements.map((placement, index) => createFill(colors[index % colors.length]!, traceShape(name, placement)));
}

export function createSticker(
  stickerId: StickerId,
  center: Vertex,
  scale: number,
  rotationDegrees: number = 0,
): NoteSticker {
  const [x, y] = normalizeVertex(center);
  return { stickerId, x, y, scale, rotationDegrees };
}

/** The text is centred horizontally, so that a longer translation wraps inside the note. */
export function createText(text: string, centerY: number, style: Omit<NoteText, "text" | "x" | "y">): NoteText {
  const [x, y] = normalizeVertex([RENDER_WIDTH_PX / 2, centerY]);
  return { text, x, y, ...style };
}
