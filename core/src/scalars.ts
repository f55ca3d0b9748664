import * as z from "zod";

/** ISO 8601 instant in UTC with milliseconds, so that string order is time order. */
export type Instant = string;

/** `YYYY-MM-DD`, with no time zone. */
export type CalendarDate = string;

export const idSchema = z.uuid().toLowerCase();
export const idParametersSchema = z.object({ id: idSchema });

export const instantSchema = z.iso.datetime({ offset: true });

export const colorSchema = z.string().regex(/^#[0-9a-fA-F]{6}$/, "Expected a colour in #RRGGBB format");

export function clamp(value: number, minimum: number, maximum: number): number {
  "worklet";
  return Math.min(maximum, Math.max(minimum, value));
}
