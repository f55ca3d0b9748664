import { clamp } from "@lovesprig/core";
import type { ReactNode } from "react";
import { useWindowDimensions } from "react-native";

import { Text, type TextProps } from "@/components/ui/text";
import { estimateWidthEm } from "@/constants/text-width";
import { MAX_FONT_SCALE, TEXT_VARIANTS } from "@/constants/theme";
import type { DayCount } from "@/services/milestones/day-count";

// Mean advances in Nunito.
const DIGIT_WIDTH_EM = 0.6;
const LETTER_WIDTH_EM = 0.48;

type DayCountTextProps = Pick<TextProps, "align"> & {
  count: DayCount;
  variant: "title" | "numeral" | "display";
  /** The value shrinks to keep the count on one line of this width. */
  maxWidth?: number;
};

/** One text node that reads as `count.label`, with the value enlarged. */
export function DayCountText({
  count: { prefix, value, suffix },
  variant,
  align,
  maxWidth = Infinity,
}: DayCountTextProps): ReactNode {
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE.compact);
  const wordVariant = variant === "display" ? "heading" : "label";
  const wordFontSize = TEXT_VARIANTS[wordVariant].fontSize;
  const { fontSize, lineHeight } = TEXT_VARIANTS[variant];
  const [leadingText, trailingText] = [prefix && `${prefix} `, suffix && ` ${suffix}`];
  const valueWidth = maxWidth / fontScale - estimateWidthEm(leadingText + trailingText, LETTER_WIDTH_EM) * wordFontSize;
  const valueFontSize = clamp(Math.floor(valueWidth / estimateWidthEm(value, DIGIT_WIDTH_EM)), wordFontSize, fontSize);
  const sharedProps = { align, maxFontSizeMultiplier: MAX_FONT_SCALE.compact };
  // iOS takes a paragraph's line height from its first span, which would clip the value after a prefix.
  return (
    <Text {...sharedProps} variant={wordVariant} color="textMuted" style={{ lineHeight }}>
      {leadingText}
      <Text {...sharedProps} variant={variant} color="primary" style={{ fontSize: valueFontSize, lineHeight }}>
        {value}
      </Text>
      {trailingText}
    </Text>
  );
}
