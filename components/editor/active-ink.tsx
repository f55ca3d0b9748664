import { getStrokePaint, NOTE_ASPECT_RATIO, type Point, RENDER_WIDTH_PX, type StrokeStyle } from "@lovesprig/core";
import { memo, type ReactNode, useDeferredValue, useEffect } from "react";
import { StyleSheet } from "react-native";
import Animated, { useAnimatedProps, useAnimatedStyle, useSharedValue } from "react-native-reanimated";
import { Path } from "react-native-svg";

import { SvgLayer } from "@/components/drawing/svg-layer";
import { INK_COLORS } from "@/constants/brush";
import { RADII } from "@/constants/theme";
import { playHaptic } from "@/hooks/ui/haptics";
import { useStore } from "@/hooks/ui/use-store";
import type { InkController } from "@/services/editor/InkController";

export const EMPTY_PATH = "M0 0";
const CURSOR_OPACITY = 0.6;

export const AnimatedPath = Animated.createAnimatedComponent(Path);

type ActiveInkProps = { ink: InkController };

/**
 * The editor draws the strokes as a deferred value. The path of a finished gesture stays until that same deferred
 * commit shows its result, so that no frame lacks both.
 */
export function ActiveInk({ ink }: ActiveInkProps): ReactNode {
  useEffect(
    () =>
      ink.activeShapeName.subscribe(() => {
        if (ink.activeShapeName.getValue()) playHaptic("impact");
      }),
    [ink],
  );
  useStore(ink.tool);
  useStore(ink.zoomFactor);
  const finishedCount = useStore(ink.finishedGestureCount);
  const drawnCount = useDeferredValue(finishedCount);
  const gestureIndexes = Array.from({ length: finishedCount - drawnCount + 1 }, (_, offset) => drawnCount + offset);
  return (
    <SvgLayer>
      {gestureIndexes.map((index) => (
        <ActivePath
          key={index}
          ink={ink}
          gestureIndex={index}
          style={ink.getActivePathStyle()}
          isFinished={index < finishedCount}
        />
      ))}
    </SvgLayer>
  );
}

type ActivePathProps = ActiveInkProps & { gestureIndex: number; style: StrokeStyle; isFinished: boolean };

/** A finished path is not rendered again, so it keeps its style when the tool changes. */
const ActivePath = memo(GesturePath, (_previous, { isFinished }) => isFinished);

function GesturePath({ ink, gestureIndex, style }: ActivePathProps): ReactNode {
  const path = useSharedValue(ink.activePath.getValue() ?? EMPTY_PATH);
  const animatedProps = useAnimatedProps(() => ({ d: path.get() }));
  useEffect(
    () =>
      ink.activePath.subscribe(() => {
        const activePath = ink.activePath.getValue();
        if (activePath && ink.finishedGestureCount.getValue() === gestureIndex) path.set(activePath);
      }),
    [ink, gestureIndex, path],
  );
  return <AnimatedPath {...getStrokePaint(style)} animatedProps={animatedProps} />;
}

type EraserCursorProps = ActiveInkProps & { noteWidth: number };

export function EraserCursor({ ink, noteWidth }: EraserCursorProps): ReactNode {
  useStore(ink.zoomFactor);
  const radius = (ink.getEraserRadiusPx() / RENDER_WIDTH_PX) * noteWidth;
  const noteHeight = noteWidth / NOTE_ASPECT_RATIO;
  const position = useSharedValue<Point | null>(null);
  const animatedStyle = useAnimatedStyle(() => {
    const point = position.get();
    const translateX = (point?.[0] ?? 0) * noteWidth - radius;
    const translateY = (point?.[1] ?? 0) * noteHeight - radius;
    return { opacity: point ? CURSOR_OPACITY : 0, transform: [{ translateX }, { translateY }] };
  });
  useEffect(() => ink.eraserPosition.subscribe(() => position.set(ink.eraserPosition.getValue())), [ink, position]);
  return <Animated.View style={[styles.cursor, { width: 2 * radius, height: 2 * radius }, animatedStyle]} />;
}

const styles = StyleSheet.create({
  cursor: {
    position: "absolute",
    borderRadius: RADII.pill,
    borderWidth: 1.5,
    borderColor: INK_COLORS.Black,
    backgroundColor: INK_COLORS.White,
  },
});
