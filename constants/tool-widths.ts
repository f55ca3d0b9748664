import type { StrokeTool } from "@lovesprig/core";

/** Multiples of the pen's width. The brush reaches its width only when slow or pressed hard. */
const WIDTH_RATIO_BY_TOOL: Record<StrokeTool, number> = { pen: 1, brush: 2, marker: 2.9, fill: 1 };

export function getToolWidthPx(tool: StrokeTool, penWidthPx: number): number {
  return Math.round(penWidthPx * WIDTH_RATIO_BY_TOOL[tool]);
}
