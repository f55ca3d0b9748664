import { getStrokePaint, NOTE_ASPECT_RATIO, type Point, RENDER_WIDTH_PX } from "@lovesprig/core";
import { type ReactNode, useEffect } from "react";
import { StyleSheet } from "react-native";
import Animated, { useAnimatedProps, useAnimatedStyle, useSharedValue } from "react-native-reanimated";
import { Path } from "react-native-svg";

import { SvgLayer } from "@/components/drawing/svg-layer";
import { INK_COLORS } from "@/constants/brush";
import { RADII } from "@/constants/theme";
import { playHaptic } from "@/hooks/ui/haptics";
import { useStore } from "@/hooks/ui/use-store";
import type { InkController } from "@/services/editor/InkController";

const EMPTY_PATH = "M0 0";
const CURSOR_OPACITY = 0.6;

const AnimatedPath = Animated.createAnimatedComponent(Path);

type ActiveInkProps = { ink: InkController };

/** The key replaces the active path in the same React commit that shows its result, so that no frame lacks both. */
export function ActiveInk({ ink }: ActiveInkProps): ReactNode {
  useEffect(
    () =>
      ink.activeShapeName.subscribe(() => {
        if (ink.activeShapeName.getValue()) playHaptic("impact");
      }),
    [ink],
  );
  return (
    <SvgLayer>
      <ActivePath key={useStore(ink.finishedGestureCount)} ink={ink} />
    </SvgLayer>
  );
}

function ActivePath({ ink }: ActiveInkProps): ReactNode {
  useStore(ink.tool);
  useStore(ink.zoomFactor);
  const path = useSharedValue(ink.activePath.getValue() ?? EMPTY_PATH);
  const animatedProps = useAnimatedProps(() => ({ d: path.get() }));
  useEffect(
    () =>
      ink.activePath.subscribe(() => {
        const activePath = ink.activePath.getValue();
        if (activePath) path.set(activePath);
      }),
    [ink, path],
  );
  return <AnimatedPath {...getStrokePaint(ink.getActivePathStyle())} animatedProps={animatedProps} />;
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
