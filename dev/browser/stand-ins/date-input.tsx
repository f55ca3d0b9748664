import { MAX_MILESTONE_YEAR, MIN_MILESTONE_YEAR } from "@lovesprig/core";
import type { ReactNode } from "react";

import { FONTS, RADII, SIZES, SPACING } from "@/constants/theme";
import { useColors, useScheme } from "@/hooks/ui/use-theme";
import type { DatePickerProps } from "@/services/platform";

const ATTRIBUTES_BY_MODE = {
  date: { "aria-label": "Date picker", min: `${MIN_MILESTONE_YEAR}-01-01`, max: `${MAX_MILESTONE_YEAR}-12-31` },
  time: { "aria-label": "Time picker" },
};

/** An inline picker, as on iOS. It is uncontrolled, because a partly typed year is out of range. */
export function DateInput({ mode = "date", value, onChange }: DatePickerProps): ReactNode {
  const colors = useColors();
  return (
    <input
      type={mode}
      {...ATTRIBUTES_BY_MODE[mode]}
      required
      defaultValue={value}
      onChange={({ target }) => target.validity.valid && onChange(target.value)}
      style={{
        boxSizing: "border-box",
        minHeight: SIZES.button,
        paddingInline: SPACING.lg,
        border: `1px solid ${colors.outline}`,
        borderRadius: RADII.control,
        background: colors.background,
        color: colors.text,
        colorScheme: useScheme(),
        font: `17px ${FONTS.regular}`,
      }}
    />
  );
}
