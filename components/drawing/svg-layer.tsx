import { RENDER_HEIGHT_PX, RENDER_WIDTH_PX } from "@lovesprig/core";
import { createContext, type ReactNode, useContext } from "react";
import { Platform, StyleSheet, View } from "react-native";
import Svg from "react-native-svg";

import { FULL_REGION } from "@/services/editor/visible-region";

export const VisibleRegionContext = createContext(FULL_REGION);

type SvgLayerProps = { children: ReactNode };

/**
 * Draws `children` on the note, with coordinates in render pixels. On a phone each layer is one bitmap that any change
 * redraws completely, so content that changes every frame gets a layer of its own, and nothing else does. The bitmap
 * covers only the visible region, so a zoomed note stays sharp without more memory.
 */
export function SvgLayer({ children }: SvgLayerProps): ReactNode {
  const { left, top, size } = useContext(VisibleRegionContext);
  const viewBox = [left * RENDER_WIDTH_PX, top * RENDER_HEIGHT_PX, size * RENDER_WIDTH_PX, size * RENDER_HEIGHT_PX];
  const transform = [{ translateX: `${100 * left}%` }, { translateY: `${100 * top}%` }, { scale: size }] as const;
  return (
    <View style={[styles.layer, size < 1 && { transform, transformOrigin: "left top" }]}>
      <Svg width="100%" height="100%" viewBox={viewBox.join(" ")}>
        {children}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  // Without this hint, a browser paints all layers into one bitmap.
  layer: { position: "absolute", inset: 0, ...Platform.select({ web: { willChange: "transform" } }) },
});
