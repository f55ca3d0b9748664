import type { ReactNode } from "react";
import { Text as NativeText, type TextProps as NativeTextProps } from "react-native";

import { type ColorName, MAX_FONT_SCALE, TEXT_VARIANTS, type TextVariant } from "@/constants/theme";
import { useColors } from "@/hooks/use-theme";

export type TextProps = NativeTextProps & {
  variant?: TextVariant;
  color?: ColorName;
  align?: "left" | "center" | "right";
};

/** Alignment is explicit, so that a right-to-left name stays in line with its row. */
export function Text({ variant = "body", color = "text", align = "left", style, ...props }: TextProps): ReactNode {
  const colors = useColors();
  const isNumeral = variant === "numeral" || variant === "display";
  return (
    <NativeText
      maxFontSizeMultiplier={isNumeral ? MAX_FONT_SCALE.compact : MAX_FONT_SCALE.content}
      {...props}
      style={[TEXT_VARIANTS[variant], { color: colors[color], textAlign: align }, style]}
    />
  );
}
