import * as z from "zod";

import { widgetStyleSchema } from "./couple";
import { milestoneSchema } from "./milestone";
import { noteSchema } from "./note";
import { scheduleSchema } from "./note-schedule";
import { plantSchema } from "./plant";
import { idSchema } from "./scalars";

export const widgetStateQuerySchema = z.object({ milestoneId: idSchema.optional() });

/** All that the widgets of a paired user show, except the note's image. */
const widgetStateSchema = z.object({
  partnerName: z.string(),
  hasPremium: z.boolean(),
  widgetStyle: widgetStyleSchema,
  /** The partner's latest. */
  note: noteSchema.nullable(),
  /** The partner's unseen notes in the free history, not counting `note`. */
  furtherNoteCount: z.number(),
  plant: plantSchema.nullable(),
  milestone: milestoneSchema.nullable(),
});
export type WidgetState = z.infer<typeof widgetStateSchema>;

/** `state` is null for an unpaired user. */
export const widgetStateResponseSchema = z.object({
  state: widgetStateSchema.nullable(),
  nextDeliveryAt: scheduleSchema.shape.nextDeliveryAt,
});
