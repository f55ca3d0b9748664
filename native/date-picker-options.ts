import { MAX_MILESTONE_YEAR, MIN_MILESTONE_YEAR } from "@lovesprig/core";

function parseDate(date: string): Date {
  return new Date(`${date}T12:00:00Z`);
}

/** The picker exchanges instants. With UTC on both sides, neither the device's zone nor Hermes's offset can shift a value. */
export const PICKER_MODES = {
  date: {
    options: {
      mode: "date",
      timeZoneName: "UTC",
      minimumDate: parseDate(`${MIN_MILESTONE_YEAR}-01-01`),
      maximumDate: parseDate(`${MAX_MILESTONE_YEAR}-12-31`),
    },
    parseValue: parseDate,
    formatValue: (pickerDate: Date) => pickerDate.toISOString().slice(0, 10),
  },
  time: {
    options: { mode: "time", timeZoneName: "UTC" },
    parseValue: (time: string) => new Date(`2000-01-01T${time}:00Z`),
    formatValue: (pickerDate: Date) => pickerDate.toISOString().slice(11, 16),
  },
} as const;
