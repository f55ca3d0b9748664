import type { ReactNode } from "react";
import { Platform, Text as NativeText, type TextProps as NativeTextProps, type TextStyle } from "react-native";

import { type ColorName, MAX_FONT_SCALE, TEXT_VARIANTS, type TextVariant } from "@/constants/theme";
import { useColors } from "@/hooks/ui/use-theme";

export type TextProps = NativeTextProps & {
  variant?: TextVariant;
  color?: ColorName;
  align?: "left" | "center" | "right";
};

const MAX_FONT_SCALE_BY_VARIANT: Partial<Record<TextVariant, number>> = {
  title: MAX_FONT_SCALE.title,
  numeral: MAX_FONT_SCALE.compact,
  display: MAX_FONT_SCALE.compact,
};

/** The browser's equivalent of the line break strategies below, which avoid a single word on the last line. */
const getWrapStyle = (isCentered: boolean): TextStyle | undefined =>
  Platform.select({ web: { textWrapStyle: isCentered ? "balance" : "pretty" } as TextStyle });

/** Alignment is explicit, so that a right-to-left name stays in line with its row. */
export function Text({ variant = "body", color = "text", align = "left", style, ...props }: TextProps): ReactNode {
  const colors = useColors();
  const isCentered = align === "center";
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE_BY_VARIANT[variant] ?? MAX_FONT_SCALE.content}
      textBreakStrategy={isCentered ? "balanced" : "highQuality"}
      lineBreakStrategyIOS="standard"
      {...props}
      style={[
        TEXT_VARIANTS[variant],
        { color: colors[color], textAlign: align, maxWidth: "100%" },
        getWrapStyle(isCentered),
        style,
      ]}
    />
  );
}
