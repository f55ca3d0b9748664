// Converts render pixels to the elements of a note.
import {
  DEFAULT_FONT_ID,
  quantizePoint,
  RENDER_HEIGHT_PX,
  RENDER_WIDTH_PX,
  type NoteSticker,
  type NoteText,
  type Point,
  type Stroke,
} from "@lovesprig/core";

import { NOTE_FONTS } from "@/constants/note-fonts";
import type { StickerId } from "@/constants/stickers";
import { estimateWidthEm } from "@/constants/text-width";

import { traceShape, type ShapeName, type ShapePlacement, type Vertex } from "./card-shapes";

const FILL_WIDTH_PX = 2;
/** In the units of `NOTE_FONTS`. */
const MAX_LINE_WIDTH = 300;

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

/** The text is centred horizontally, and a longer translation shrinks to stay on one line. */
export function createText(text: string, centerY: number, style: Omit<NoteText, "text" | "x" | "y">): NoteText {
  const [x, y] = normalizeVertex([RENDER_WIDTH_PX / 2, centerY]);
  const { fontSize, advanceEm } = NOTE_FONTS[style.fontId ?? DEFAULT_FONT_ID];
  const maxScale = MAX_LINE_WIDTH / (fontSize * estimateWidthEm(text, advanceEm));
  return { text, x, y, ...style, scale: Math.min(style.scale, Number(maxScale.toFixed(2))) };
}
