import { t } from "@lovesprig/locales";
import { useState, type ReactNode } from "react";
import { View, type ViewStyle } from "react-native";
import { useReducedMotion } from "react-native-reanimated";

import type { KeyframeAnimation } from "@/components/plant/keyframe-animation";
import { PlantArtwork } from "@/components/plant/plant-artwork";
import { Text } from "@/components/ui/text";
import { FONTS, MAX_FONT_SCALE, RADII, SPACING } from "@/constants/theme";
import { useCouple } from "@/hooks/couple/use-couple";
import { useIsScreenVisible } from "@/hooks/device/use-is-screen-visible";
import { createStylesHook } from "@/hooks/ui/use-theme";
import { useTimeout } from "@/hooks/ui/use-timeout";

const ARTWORK_SIZES = { minimum: 88, maximum: 220 };
const PLANTING_DURATION_MS = 1600;

/** The seed falls into the soil and settles. */
function createPlantingAnimation(size: number): KeyframeAnimation {
  const createFrame = (offsetRatio: number, scaleY: number, opacity = 1): Pick<ViewStyle, "opacity" | "transform"> => ({
    opacity,
    transform: [{ translateY: offsetRatio * size }, { scaleY }],
  });
  return {
    animationName: {
      "0%": createFrame(-0.3, 1, 0),
      "40%": createFrame(-0.26, 1),
      "65%": createFrame(0, 1),
      "78%": createFrame(0, 0.8),
      "100%": createFrame(0, 1),
    },
    animationDuration: PLANTING_DURATION_MS,
    animationTimingFunction: "ease-in",
  };
}

/** A new couple's names, and their seed being planted. It grows with the free height of its parent. */
export function PlantedSeed(): ReactNode {
  const styles = useStyles();
  const { user, couple } = useCouple();
  const [size, setSize] = useState(0);
  const [isPlanted, setIsPlanted] = useState(useReducedMotion());
  const isAnimated = useIsScreenVisible() && !isPlanted && size > 0;
  useTimeout(() => setIsPlanted(true), isAnimated ? PLANTING_DURATION_MS : null);
  return (
    <>
      <View style={styles.stage} onLayout={({ nativeEvent }) => setSize(nativeEvent.layout.height)}>
        <View style={[styles.circle, { width: size, height: size }]}>
          <PlantArtwork
            stage="seed"
            state="healthy"
            size={0.9 * size}
            isDelighted={isPlanted}
            foliageStyle={isAnimated && createPlantingAnimation(size)}
          />
        </View>
      </View>
      <Text color="primary" align="center" maxFontSizeMultiplier={MAX_FONT_SCALE.compact} style={styles.names}>
        {t("onboarding.coupleNames", { name: user.displayName, partnerName: couple.partner.displayName })}
      </Text>
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  stage: {
    flexGrow: 1,
    alignSelf: "stretch",
    alignItems: "center",
    height: ARTWORK_SIZES.minimum,
    maxHeight: ARTWORK_SIZES.maximum,
  },
  circle: { position: "absolute", alignItems: "center", borderRadius: RADII.pill, backgroundColor: colors.surfaceTint },
  names: { paddingHorizontal: SPACING.sm, fontFamily: FONTS.handwriting, fontSize: 32, lineHeight: 40 },
}));
