import { getStrokePaint, getStrokePath, memoizeByStroke, splitPaintLayers, type Stroke } from "@lovesprig/core";
import { memo, type ReactNode } from "react";
import { Path } from "react-native-svg";

import { SvgLayer } from "./svg-layer";

export const INK_PATH_PROPS = { fill: "none", strokeLinecap: "round", strokeLinejoin: "round" } as const;

/** Lines move to the lower bitmap in batches of this size. */
const LINE_BATCH_SIZE = 48;
/** In characters. The time to rasterise a path grows faster than its length. */
const MAX_MERGED_PATH_LENGTH = 20_000;

let nextStrokeKey = 0;

/** React skips an identical element, so an edit renders only the strokes that it created. */
const renderStroke = memoizeByStroke((stroke) => (
  <Path key={nextStrokeKey++} {...getStrokePaint(stroke)} d={getStrokePath(stroke)} />
));

type StrokeLayerProps = { strokes: readonly Stroke[] };

function hasSameStrokes({ strokes: previous }: StrokeLayerProps, { strokes: next }: StrokeLayerProps): boolean {
  return previous.length === next.length && previous.every((stroke, index) => stroke === next[index]);
}

const StrokeGroup = memo(function StrokeGroup({ strokes }: StrokeLayerProps): ReactNode {
  return strokes.length > 0 && <SvgLayer>{strokes.map(renderStroke)}</SvgLayer>;
}, hasSameStrokes);

/** The fills and the newest lines each have a bitmap, so that adding or extending one does not redraw the other lines. */
export const StrokeLayer = memo(function StrokeLayer({ strokes }: StrokeLayerProps): ReactNode {
  const [fills, lines] = splitPaintLayers(strokes);
  const batchedCount = Math.trunc((lines.length - 1) / LINE_BATCH_SIZE) * LINE_BATCH_SIZE;
  return (
    <>
      <StrokeGroup strokes={fills} />
      <StrokeGroup strokes={lines.slice(0, batchedCount)} />
      <StrokeGroup strokes={lines.slice(batchedCount)} />
    </>
  );
}, hasSameStrokes);

/** Within one path, markers would not darken where they cross, and filled outlines could cancel. */
function canMergeStrokes(first: Stroke, second: Stroke): boolean {
  return !first.tool && !second.tool && first.color === second.color && first.width === second.width;
}

/** Draws consecutive pen lines of one style as one path, which mounts faster but cannot be updated cheaply. */
export const MergedStrokeLayer = memo(function MergedStrokeLayer({ strokes }: StrokeLayerProps): ReactNode {
  const groups: { firstStroke: Stroke; path: string }[] = [];
  for (const stroke of splitPaintLayers(strokes).flat()) {
    const group = groups.at(-1);
    const path = getStrokePath(stroke);
    if (group && canMergeStrokes(group.firstStroke, stroke) && group.path.length < MAX_MERGED_PATH_LENGTH)
      group.path += path;
    else groups.push({ firstStroke: stroke, path });
  }
  return (
    <SvgLayer>
      {groups.map(({ firstStroke, path }, index) => (
        <Path key={index} {...getStrokePaint(firstStroke)} d={path} />
      ))}
    </SvgLayer>
  );
}, hasSameStrokes);
