import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, G, Path, Rect } from "react-native-svg";

import { INK_PATH_PROPS } from "@/components/drawing/stroke-layer";
import { INK_COLORS } from "@/constants/brush";
import { SPACING } from "@/constants/theme";
import { useColors } from "@/hooks/ui/use-theme";

const PALETTE = {
  border: "#EBCBD4",
  daySky: "#BFE3F7",
  sea: "#6FB5DE",
  sand: "#F6DFB2",
  eveningSky: "#F9B9C6",
  sun: "#FFE9A8",
  farHill: "#8CC7A1",
  nearHill: "#4E9A74",
};

/** Two prints, the upper one with a drawn heart. */
export function PhotoIllustration(): ReactNode {
  const print = <Rect width={112} height={140} rx={12} fill={INK_COLORS.White} stroke={PALETTE.border} />;
  return (
    <View aria-hidden style={styles.illustration}>
      <Svg width="100%" height="100%" viewBox="0 0 260 210" style={StyleSheet.absoluteFill}>
        <Circle cx={130} cy={105} r={102} fill={useColors().surfaceTint} />
        <G transform="translate(22 52) rotate(-12)">
          {print}
          <Rect x={8} y={8} width={96} height={104} rx={6} fill={PALETTE.daySky} />
          <Path d="M20 38a7 7 0 0 1 6-11a10 10 0 0 1 19 0a6 6 0 0 1 3 11z" fill={INK_COLORS.White} />
          <Rect x={8} y={68} width={96} height={34} fill={PALETTE.sea} />
          <Path d="M8 90q40-8 96 10v6q0 6-6 6H14q-6 0-6-6z" fill={PALETTE.sand} />
        </G>
        <G transform="translate(122 30) rotate(8)">
          {print}
          <Rect x={8} y={8} width={96} height={104} rx={6} fill={PALETTE.eveningSky} />
          <Circle cx={70} cy={74} r={17} fill={PALETTE.sun} />
          <Path d="M8 80q22-18 50 2t46-2v24H8z" fill={PALETTE.farHill} />
          <Path d="M8 100q50-20 96-4v10q0 6-6 6H14q-6 0-6-6z" fill={PALETTE.nearHill} />
          <G {...INK_PATH_PROPS} strokeWidth={3}>
            <Path d="M40 56C16 42 20 22 32 24q6 1 8 9q3-9 10-9c12 1 11 20-12 33" stroke={INK_COLORS.Red} />
            <Path d="M26 127q5-8 9-2t9-1t9 1t9-1m8 2q4-6 8-1t9-1" stroke={INK_COLORS.Black} strokeWidth={2} />
          </G>
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  illustration: { flexGrow: 1, minHeight: 120, maxHeight: 226, marginBottom: SPACING.md },
});
