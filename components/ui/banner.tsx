import type { ReactNode } from "react";
import { type StyleProp, View, type ViewStyle } from "react-native";

import { type ColorName, MAX_FONT_SCALE, RADII, SPACING } from "@/constants/theme";
import { createStylesHook } from "@/hooks/use-theme";

import { Icon, type IconName } from "./icon";
import { Text } from "./text";

type BannerProps = { icon: IconName; message: string; color?: ColorName; style?: StyleProp<ViewStyle> };

export function Banner({ icon, message, color = "warning", style }: BannerProps): ReactNode {
  const styles = useStyles();
  return (
    <View role="status" aria-live="polite" style={[styles.banner, style]}>
      <Icon name={icon} size={16} color={color} />
      <Text variant="label" color={color} maxFontSizeMultiplier={MAX_FONT_SCALE.compact} style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  banner: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.control,
    backgroundColor: colors.surfaceTint,
  },
  message: { flexShrink: 1 },
}));
