import { getActiveLocale } from "@lovesprig/locales";
import DateTimePicker from "@react-native-community/datetimepicker";
import type { ReactNode } from "react";
import { useWindowDimensions } from "react-native";

import { SPACING } from "@/constants/theme";
import type { DatePickerProps } from "@/services/platform";

import { PICKER_MODES } from "./date-picker-options";

/** The iOS picker. It uses wheels, because the calendar style would mark the current UTC day as today. */
export function DatePicker({ mode = "date", value, onChange }: DatePickerProps): ReactNode {
  const { options, parseValue, formatValue } = PICKER_MODES[mode];
  // The wheels need 280 points, so on the narrowest screens they extend into their card's padding.
  const maxWidth = useWindowDimensions().width - 2 * SPACING.lg;
  return (
    <DateTimePicker
      {...options}
      display="spinner"
      // Without a locale, the time wheels follow the system's 24-hour switch.
      locale={mode === "date" ? getActiveLocale().formatTag : undefined}
      value={parseValue(value)}
      onValueChange={(_event, pickerDate) => onChange(formatValue(pickerDate))}
      style={{ alignSelf: "center", maxWidth }}
    />
  );
}
