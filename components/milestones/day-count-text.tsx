import type { ReactNode } from "react";

import { Text, type TextProps } from "@/components/ui/text";
import { MAX_FONT_SCALE, TEXT_VARIANTS } from "@/constants/theme";
import type { DayCount } from "@/services/milestones/day-count";

/** iOS keeps the font's descent (0.353 em) and clips from the top, where a digit needs 0.72 em. */
const STACKED_LINE_HEIGHT_EM = 1.09;

type DayCountTextProps = Pick<TextProps, "align"> & {
  count: DayCount;
  variant: "title" | "numeral" | "display";
  /** Puts the suffix on a second line. */
  isStacked?: boolean;
};

/** One text node that reads as `count.label`, with the value enlarged. */
export function DayCountText({
  count: { prefix, value, suffix },
  variant,
  align,
  isStacked,
}: DayCountTextProps): ReactNode {
  const { fontSize, lineHeight } = TEXT_VARIANTS[variant];
  const sharedProps = {
    align,
    maxFontSizeMultiplier: MAX_FONT_SCALE.compact,
    // iOS takes a paragraph's line height from its first span, which would clip the value after a prefix.
    style: { lineHeight: isStacked && suffix ? Math.ceil(fontSize * STACKED_LINE_HEIGHT_EM) : lineHeight },
  };
  return (
    <Text {...sharedProps} variant={variant === "display" ? "heading" : "label"} color="textMuted">
      {prefix && `${prefix} `}
      <Text {...sharedProps} variant={variant} color="primary">
        {value}
      </Text>
      {suffix && `${isStacked ? "\n" : " "}${suffix}`}
    </Text>
  );
}
