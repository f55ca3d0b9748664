import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { type ReactNode, useEffect, useEffectEvent } from "react";

import { reportUnexpectedError } from "@/services/errors/errors";
import type { DatePickerProps } from "@/services/platform";

import { convertToCalendarDate, convertToPickerDate, DATE_PICKER_OPTIONS } from "./date-picker-options";

/** Opens the dialog once. The library's component reopens it, and resets the selection, whenever a callback prop changes. */
export function DatePicker({ value, onChange, onClose }: DatePickerProps): ReactNode {
  const handleClose = useEffectEvent((pickerDate?: Date) => {
    if (pickerDate) onChange(convertToCalendarDate(pickerDate));
    onClose();
  });
  const getInitialDate = useEffectEvent(() => convertToPickerDate(value));

  useEffect(() => {
    DateTimePickerAndroid.open({
      ...DATE_PICKER_OPTIONS,
      value: getInitialDate(),
      onValueChange: (_event, pickerDate) => handleClose(pickerDate),
      onDismiss: () => handleClose(),
      onError: (error) => {
        reportUnexpectedError(error);
        handleClose();
      },
    });
    return () => void DateTimePickerAndroid.dismiss(DATE_PICKER_OPTIONS.mode).catch(reportUnexpectedError);
  }, []);
  return null;
}
