import DateTimePicker from "@react-native-community/datetimepicker";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import type { DatePickerProps } from "@/services/platform";

import { convertToCalendarDate, convertToPickerDate, DATE_PICKER_OPTIONS } from "./date-picker-options";

/** The iOS picker. It uses wheels, because the calendar style would mark the current UTC day as today. */
export function DatePicker({ value, onChange }: DatePickerProps): ReactNode {
  return (
    <DateTimePicker
      {...DATE_PICKER_OPTIONS}
      display="spinner"
      value={convertToPickerDate(value)}
      onValueChange={(_event, pickerDate) => onChange(convertToCalendarDate(pickerDate))}
      style={styles.picker}
    />
  );
}

const styles = StyleSheet.create({ picker: { alignSelf: "center", maxWidth: "100%" } });
