import * as z from "zod";

export const SERVICE_NAME = "lovesprig";

/** Increases with each release that accepts a request which an earlier one would misread. Version 1.0.0 is level 1. */
export const API_LEVEL = 2;

export const healthSchema = z.object({
  service: z.literal(SERVICE_NAME),
  serverVersion: z.string().default("1.0.0"),
  apiLevel: z.int().default(1),
});
export type Health = z.infer<typeof healthSchema>;

/** Returns the path prefix that makes a server below `apiLevel` refuse a request. */
export function formatLevelPrefix(apiLevel: number): string {
  return apiLevel > 1 ? `/v${apiLevel}` : "";
}
