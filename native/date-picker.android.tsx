import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { type ReactNode, useEffect, useEffectEvent } from "react";

import { reportUnexpectedError } from "@/services/errors/errors";
import type { DatePickerProps } from "@/services/platform";

import { PICKER_MODES } from "./date-picker-options";

/** Opens the dialog once. The library's component reopens it, and resets the selection, whenever a callback prop changes. */
export function DatePicker({ mode = "date", value, onChange, onClose }: DatePickerProps): ReactNode {
  const { options, parseValue, formatValue } = PICKER_MODES[mode];
  const handleClose = useEffectEvent((pickerDate?: Date) => {
    if (pickerDate) onChange(formatValue(pickerDate));
    onClose();
  });
  const getInitialDate = useEffectEvent(() => parseValue(value));

  useEffect(() => {
    DateTimePickerAndroid.open({
      ...options,
      value: getInitialDate(),
      onValueChange: (_event, pickerDate) => handleClose(pickerDate),
      onDismiss: () => handleClose(),
      onError: (error) => {
        reportUnexpectedError(error);
        handleClose();
      },
    });
    return () => void DateTimePickerAndroid.dismiss(options.mode).catch(reportUnexpectedError);
  }, [options]);
  return null;
}
