import { type CalendarDate, MAX_MILESTONE_YEAR, MIN_MILESTONE_YEAR } from "@lovesprig/core";

export function convertToPickerDate(date: CalendarDate): Date {
  return new Date(`${date}T12:00:00Z`);
}

export function convertToCalendarDate(pickerDate: Date): CalendarDate {
  return pickerDate.toISOString().slice(0, 10);
}

/** The picker exchanges instants. With UTC on both sides, neither the device's zone nor Hermes's offset can shift the day. */
export const DATE_PICKER_OPTIONS = {
  mode: "date",
  timeZoneName: "UTC",
  minimumDate: convertToPickerDate(`${MIN_MILESTONE_YEAR}-01-01`),
  maximumDate: convertToPickerDate(`${MAX_MILESTONE_YEAR}-12-31`),
} as const;
