import type { FontId, Stroke } from "@lovesprig/core";

import { INK_SHADES } from "../../../constants/ink-shades";
import { drawBrush, drawMarker, drawPen, fillPath } from "../pen";
import { formatShapePath, type Placement, type ShapeName } from "../shapes";

export const WHITE = INK_SHADES.Grey[0];
export const FACE_COLOR = INK_SHADES.Brown[5];

/** A picture that leaves the bottom fifth of the note plain for a caption. */
export type Motif = {
  description: string;
  captions: [string, ...string[]];
  captionColor: string;
  fontId?: FontId;
  backgroundColor: string | null;
  drawLayers: () => Stroke[][];
};

export function fillShapes(color: string, name: ShapeName, ...placements: Placement[]): Stroke[] {
  return placements.flatMap((placement) => fillPath(color, formatShapePath(name, placement)));
}

/** Fills the note below `horizonPath`, which runs from beyond its left edge to beyond its right. */
export function fillGround(color: string, horizonPath: string): Stroke[] {
  return fillPath(color, `${horizonPath}L81 101L-1 101Z`);
}

/** Returns a horizon of `crestCount` waves around `y`. */
export function formatWaves(y: number, height: number, crestCount: number): string {
  const step = 41 / crestCount;
  const formatCurve = (index: number): string =>
    `Q${(index + 0.5) * step - 1} ${y + (index % 2 ? height : -height)} ${(index + 1) * step - 1} ${y}`;
  return `M-1 ${y}${Array.from({ length: 2 * crestCount }, (_, index) => formatCurve(index)).join("")}`;
}

/** Two eyes, a smile and cheeks. `eyeOffset` is the distance from `x` to each eye. */
export function drawFace(x: number, y: number, eyeOffset: number, cheekColor: string = INK_SHADES.Red[2]): Stroke[] {
  const mouth = eyeOffset * 0.3 + 1;
  const formatCheek = (cheekX: number): string => `M${cheekX - 0.5} ${y + 3.4}L${cheekX + 0.5} ${y + 3.4}`;
  return [
    ...drawPen(FACE_COLOR, `M${x - eyeOffset} ${y}M${x + eyeOffset} ${y}`, "Thick"),
    ...drawPen(WHITE, `M${x - eyeOffset + 0.4} ${y - 0.4}M${x + eyeOffset + 0.4} ${y - 0.4}`, "Thin"),
    ...drawBrush(
      FACE_COLOR,
      `M${x - mouth} ${y + 1.6}Q${x} ${y + 1.6 + mouth * 1.4} ${x + mouth} ${y + 1.6}`,
      eyeOffset > 6 ? "Medium" : "Thin",
    ),
    ...drawMarker(cheekColor, formatCheek(x - eyeOffset - 2.4) + formatCheek(x + eyeOffset + 2.4)),
  ];
}
