import { NOTE_ASPECT_RATIO } from "@lovesprig/core";
import { t } from "@lovesprig/locales";
import { type ReactNode, useEffect } from "react";
import { StyleSheet } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue } from "react-native-reanimated";

import { VisibleRegionContext } from "@/components/drawing/svg-layer";
import { SPACING } from "@/constants/theme";
import { useStore } from "@/hooks/ui/use-store";
import type { Viewport } from "@/services/editor/Viewport";

import { CanvasChip } from "./canvas-chip";

type ZoomedViewProps = { viewport: Viewport; noteWidth: number; children: ReactNode };

/** Follows a pinch through Reanimated, and has the SVG layers of `children` redrawn sharply when it ends. */
export function ZoomedView({ viewport, noteWidth, children }: ZoomedViewProps): ReactNode {
  const region = useSharedValue(viewport.region.getValue());
  const animatedStyle = useAnimatedStyle(() => {
    const { left, top, size } = region.get();
    const translateX = ((0.5 - left) / size - 0.5) * noteWidth;
    const translateY = (((0.5 - top) / size - 0.5) * noteWidth) / NOTE_ASPECT_RATIO;
    return { transform: [{ translateX }, { translateY }, { scale: 1 / size }] };
  });
  useEffect(() => viewport.region.subscribe(() => region.set(viewport.region.getValue())), [viewport, region]);
  return (
    <Animated.View style={[styles.content, animatedStyle]}>
      <VisibleRegionContext value={useStore(viewport.renderedRegion)}>{children}</VisibleRegionContext>
    </Animated.View>
  );
}

export function ResetZoomButton({ viewport }: Pick<ZoomedViewProps, "viewport">): ReactNode {
  const { size } = useStore(viewport.renderedRegion);
  if (size === 1) return null;
  return (
    <CanvasChip
      icon="contract"
      label={t("editor.resetZoom")}
      text={t("editor.percentage", { percent: Math.round(100 / size) })}
      onPress={() => viewport.resetZoom()}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  content: { pointerEvents: "none" },
  button: { position: "absolute", top: SPACING.xs, right: SPACING.sm },
});
