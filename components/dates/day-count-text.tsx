import type { DayCount } from "@lovesprig/core";
import type { ReactNode } from "react";

import { Text, type TextProps } from "@/components/ui/text";
import { MAX_FONT_SCALE, TEXT_VARIANTS } from "@/constants/theme";

type DayCountTextProps = Pick<TextProps, "align" | "style"> & {
  count: DayCount;
  variant: "title" | "numeral" | "display";
};

/** One text node that reads exactly as `count.label`, with the value enlarged. */
export function DayCountText({
  count: { prefix, value, suffix },
  variant,
  style,
  ...props
}: DayCountTextProps): ReactNode {
  return (
    <Text
      {...props}
      variant={variant === "display" ? "heading" : "label"}
      color="textMuted"
      maxFontSizeMultiplier={MAX_FONT_SCALE.compact}
      // iOS takes a paragraph's line height from its first span, which would clip the value after a prefix.
      style={[{ lineHeight: TEXT_VARIANTS[variant].lineHeight }, style]}
    >
      {prefix && `${prefix} `}
      <Text {...props} variant={variant} color="primary" maxFontSizeMultiplier={MAX_FONT_SCALE.compact}>
        {value}
      </Text>
      {suffix && ` ${suffix}`}
    </Text>
  );
}
