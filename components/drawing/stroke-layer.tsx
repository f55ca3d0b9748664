import { formatStrokePath, memoizeByStroke, RENDER_HEIGHT_PX, RENDER_WIDTH_PX, type Stroke } from "@lovesprig/core";
import { memo, type ReactNode } from "react";
import { Platform, StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";

export const INK_PATH_PROPS = { fill: "none", strokeLinecap: "round", strokeLinejoin: "round" } as const;

/** Strokes move to the lower bitmap in batches of this size. */
const STROKE_BATCH_SIZE = 48;
/** In characters. The time to rasterise a path grows faster than its length. */
const MAX_MERGED_PATH_LENGTH = 20_000;

type SvgLayerProps = { children: ReactNode };

/**
 * Fills the note, with coordinates in render pixels. On a phone each layer is one bitmap that any change redraws
 * completely, so content that changes every frame gets a layer of its own, and nothing else does.
 */
export function SvgLayer({ children }: SvgLayerProps): ReactNode {
  return (
    <View style={styles.layer}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${RENDER_WIDTH_PX} ${RENDER_HEIGHT_PX}`}>
        {children}
      </Svg>
    </View>
  );
}

let nextStrokeKey = 0;

/** React skips an identical element, so an edit renders only the strokes that it created. */
const renderStroke = memoizeByStroke(({ color, width, points }) => (
  <Path key={nextStrokeKey++} {...INK_PATH_PROPS} d={formatStrokePath(points)} stroke={color} strokeWidth={width} />
));

type StrokeLayerProps = { strokes: readonly Stroke[] };

function hasSameStrokes({ strokes: previous }: StrokeLayerProps, { strokes: next }: StrokeLayerProps): boolean {
  return previous.length === next.length && previous.every((stroke, index) => stroke === next[index]);
}

const StrokeGroup = memo(function StrokeGroup({ strokes }: StrokeLayerProps): ReactNode {
  return strokes.length > 0 && <SvgLayer>{strokes.map(renderStroke)}</SvgLayer>;
}, hasSameStrokes);

/** The newest strokes have a bitmap of their own, so that adding or extending one does not redraw the others. */
export const StrokeLayer = memo(function StrokeLayer({ strokes }: StrokeLayerProps): ReactNode {
  const batchedCount = Math.trunc((strokes.length - 1) / STROKE_BATCH_SIZE) * STROKE_BATCH_SIZE;
  return (
    <>
      <StrokeGroup strokes={strokes.slice(0, batchedCount)} />
      <StrokeGroup strokes={strokes.slice(batchedCount)} />
    </>
  );
});

/** Draws consecutive strokes of one colour and width as one path, which mounts faster but cannot be updated cheaply. */
export const MergedStrokeLayer = memo(function MergedStrokeLayer({ strokes }: StrokeLayerProps): ReactNode {
  const paths: { d: string; stroke: string; strokeWidth: number }[] = [];
  for (const { color, width, points } of strokes) {
    const d = formatStrokePath(points);
    const path = paths.at(-1);
    if (path?.stroke === color && path.strokeWidth === width && path.d.length < MAX_MERGED_PATH_LENGTH) path.d += d;
    else paths.push({ d, stroke: color, strokeWidth: width });
  }
  return (
    <SvgLayer>
      {paths.map((path, index) => (
        <Path key={index} {...INK_PATH_PROPS} {...path} />
      ))}
    </SvgLayer>
  );
});

const styles = StyleSheet.create({
  // Without this hint, a browser paints all layers into one bitmap.
  layer: { position: "absolute", inset: 0, ...Platform.select({ web: { willChange: "transform" } }) },
});
