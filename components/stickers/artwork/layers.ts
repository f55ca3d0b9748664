import { COLORS, type GradientName } from "./palette";
import { type Placement, transformPath } from "./paths";

/** Stickers are drawn around the origin, in a square with this side. */
export const VIEW_SIZE = 120;

const EDGE_WIDTH = 4.4;
const SHADOW = { offsetY: 0.9, spread: 0.8, opacity: 0.13 };

/** One SVG path. The die-cut edge surrounds the layers with `hasEdge`. */
export type Layer = {
  path: string;
  gradient?: GradientName;
  fill?: string;
  stroke?: string;
  strokeWidth?: number;
  opacity?: number;
  hasEdge?: boolean;
};

/** Layers and groups of layers, from back to front. */
export type Drawing = (Layer | Layer[])[];

export function fillShape(path: string, gradient: GradientName): Layer {
  return { path, gradient, hasEdge: true };
}

export function strokeShape(path: string, stroke: string, strokeWidth: number): Layer {
  return { path, stroke, strokeWidth, hasEdge: true };
}

export function fillDetail(path: string, fill: string, opacity?: number): Layer {
  return { path, fill, opacity };
}

export function strokeDetail(path: string, stroke: string, strokeWidth: number, opacity?: number): Layer {
  return { path, stroke, strokeWidth, opacity };
}

/** Extends the white backing, to join separate parts and to close the gaps between them. */
export function fillBacking(path: string): Layer {
  return { path, fill: COLORS.white, hasEdge: true };
}

export function placeGroup(placement: Placement, ...drawing: Drawing): Layer[] {
  return drawing.flat().map((layer) => ({
    ...layer,
    path: transformPath(layer.path, placement),
    strokeWidth: layer.strokeWidth && layer.strokeWidth * (placement.scale ?? 1),
  }));
}

/** Outlines of a similar stroke width share one path, because each path is a native view. */
export function addDieCutEdge(drawing: Drawing): Layer[] {
  const layers = drawing.flat();
  const pathsByWidth = new Map<number, string>();
  for (const { path, strokeWidth = 0, hasEdge } of layers) {
    const width = 2 * EDGE_WIDTH + (strokeWidth < 3 ? 0 : Math.round(strokeWidth));
    if (hasEdge) pathsByWidth.set(width, (pathsByWidth.get(width) ?? "") + path);
  }
  const edges = [...pathsByWidth].map(([strokeWidth, path]) => ({
    path,
    strokeWidth,
    fill: COLORS.white,
    stroke: COLORS.white,
  }));
  const shadows = edges.map(({ path, strokeWidth }) =>
    strokeDetail(
      transformPath(path, { y: SHADOW.offsetY }),
      COLORS.ink,
      strokeWidth + 2 * SHADOW.spread,
      SHADOW.opacity,
    ),
  );
  return [...shadows, ...edges, ...layers];
}
