import type { ReactNode } from "react";
import { type StyleProp, StyleSheet, type ViewStyle } from "react-native";

import { type ColorName, MAX_FONT_SCALE, OPACITY, RADII, SIZES, SPACING } from "@/constants/theme";
import { playHaptic } from "@/hooks/ui/haptics";
import { useColors } from "@/hooks/ui/use-theme";

import { Icon, type IconName } from "./icon";
import { Spinner } from "./spinner";
import { Text } from "./text";
import { Touchable } from "./touchable";

const VARIANT_COLORS = {
  primary: { fill: "primary", content: "surface" },
  secondary: { fill: "surfaceTint", content: "primary" },
  danger: { fill: "danger", content: "surface" },
  text: { fill: null, content: "primary" },
  dangerText: { fill: null, content: "danger" },
} as const satisfies Record<string, { fill: ColorName | null; content: ColorName }>;

export type ButtonProps = {
  label: string;
  onPress: () => unknown;
  variant?: keyof typeof VARIANT_COLORS;
  icon?: IconName;
  /** For headers and rows: 44 high, with smaller text. */
  isCompact?: boolean;
  maxFontScale?: number;
  isLoading?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function Button({
  label,
  onPress,
  variant = "primary",
  icon,
  isCompact,
  maxFontScale = isCompact ? MAX_FONT_SCALE.compact : MAX_FONT_SCALE.content,
  isLoading,
  disabled,
  style,
}: ButtonProps): ReactNode {
  const colors = useColors();
  const { fill, content } = VARIANT_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      onPress={() => {
        if (fill) playHaptic("impact");
        void onPress();
      }}
      style={[
        styles.button,
        isCompact && styles.compact,
        fill && { backgroundColor: colors[fill] },
        disabled && styles.disabled,
        style,
      ]}
    >
      {isLoading ? (
        <Spinner color={content} />
      ) : (
        icon && <Icon name={icon} size={isCompact ? 17 : 20} color={content} />
      )}
      <Text
        variant={isCompact || !fill ? "bodyBold" : "heading"}
        color={content}
        align="center"
        maxFontSizeMultiplier={maxFontScale}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

type IconButtonProps = Pick<ButtonProps, "label" | "onPress" | "disabled" | "style"> & {
  icon: IconName;
  color?: ColorName;
};

export function IconButton({ label, icon, color = "text", onPress, disabled, style }: IconButtonProps): ReactNode {
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => void onPress()}
      style={[styles.iconButton, disabled && styles.disabled, style]}
    >
      <Icon name={icon} size={24} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: SIZES.button,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.control,
  },
  compact: { minHeight: SIZES.touchTarget, paddingHorizontal: SPACING.md },
  label: { flexShrink: 1 },
  iconButton: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.pill,
  },
  disabled: { opacity: OPACITY.disabled },
});
