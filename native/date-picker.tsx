import DateTimePicker from "@react-native-community/datetimepicker";
import type { ReactNode } from "react";
import { useWindowDimensions } from "react-native";

import { SPACING } from "@/constants/theme";
import type { DatePickerProps } from "@/services/platform";

import { convertToCalendarDate, convertToPickerDate, DATE_PICKER_OPTIONS } from "./date-picker-options";

/** The iOS picker. It uses wheels, because the calendar style would mark the current UTC day as today. */
export function DatePicker({ value, onChange }: DatePickerProps): ReactNode {
  // The wheels need 280 points, so on the narrowest screens they extend into their card's padding.
  const maxWidth = useWindowDimensions().width - 2 * SPACING.lg;
  return (
    <DateTimePicker
      {...DATE_PICKER_OPTIONS}
      display="spinner"
      value={convertToPickerDate(value)}
      onValueChange={(_event, pickerDate) => onChange(convertToCalendarDate(pickerDate))}
      style={{ alignSelf: "center", maxWidth }}
    />
  );
}
