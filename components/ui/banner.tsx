import type { ReactNode } from "react";
import type { StyleProp, ViewStyle } from "react-native";

import { type ColorName, MAX_FONT_SCALE, RADII, SPACING } from "@/constants/theme";
import { createStylesHook } from "@/hooks/ui/use-theme";

import { FadeInView } from "./fade-in-view";
import { Icon, type IconName } from "./icon";
import { Text } from "./text";

type BannerProps = { icon: IconName; message: string; color?: ColorName; style?: StyleProp<ViewStyle> };

export function Banner({ icon, message, color = "warning", style }: BannerProps): ReactNode {
  const styles = useStyles();
  return (
    <FadeInView
      role={color === "danger" ? "alert" : "status"}
      aria-live="polite"
      style={[styles.banner, color === "warning" && styles.warning, style]}
    >
      <Icon name={icon} size={16} color={color} />
      <Text variant="label" color={color} maxFontSizeMultiplier={MAX_FONT_SCALE.compact} style={styles.message}>
        {message}
      </Text>
    </FadeInView>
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
  warning: { backgroundColor: colors.warningTint },
  message: { flexShrink: 1 },
}));
