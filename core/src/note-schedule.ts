import * as z from "zod";

import { DAY_MS, SECOND_MS } from "./limits";
import {
  createNoteResponseSchema,
  createNoteSchema,
  noteReactionSchema,
  noteSchema,
  type Note,
  type Tombstone,
} from "./note";
import { instantSchema, type Instant } from "./scalars";

/** The lowest API level that stores scheduled notes. */
export const SCHEDULE_API_LEVEL = 2;
export const MAX_SCHEDULED_NOTE_COUNT = 50;
export const MAX_SCHEDULE_DAYS = 366;
/** A recipient learns the time of a delivery at most this long before it. */
export const NEXT_DELIVERY_WINDOW_MS = DAY_MS;
/** The server delivers a note within this time after its `deliverAt`. */
export const MAX_DELIVERY_DELAY_MS = 5 * SECOND_MS;

const deliveryTimeSchema = z.object({ deliverAt: instantSchema });

export const scheduleNoteSchema = createNoteSchema.safeExtend(deliveryTimeSchema.shape);

/** The recipient's reaction, or the sender's new time for a waiting note. */
export const updateNoteSchema = noteReactionSchema
  .extend(deliveryTimeSchema.partial().shape)
  .refine((fields) => fields.deliverAt === undefined || Object.keys(fields).length === 1, {
    path: ["deliverAt"],
    message: "Cannot be combined with a reaction",
  });

/** A note that waits. Its `createdAt` is the time of scheduling, which delivery replaces. */
export type ScheduledNote = Note & { deliverAt: Instant };
const scheduledNoteSchema: z.ZodType<ScheduledNote> = z.intersection(deliveryTimeSchema, noteSchema);

export const scheduleSchema = z.object({
  /** The caller's own waiting notes, soonest first. */
  notes: z.array(scheduledNoteSchema),
  /** When the partner's next note is due. It only times a refresh, and is never shown. */
  nextDeliveryAt: instantSchema.optional(),
});

/** In both responses, a note without `deliverAt` has been delivered. */
export const scheduleNoteResponseSchema = createNoteResponseSchema.extend({
  note: z.union([scheduledNoteSchema, createNoteResponseSchema.shape.note]),
});
export const rescheduleNoteResponseSchema = z.object({ note: z.union([scheduledNoteSchema, noteSchema]) });

export type ScheduleNoteRequest = z.infer<typeof scheduleNoteSchema>;
export type Schedule = z.infer<typeof scheduleSchema>;

export function isScheduledNote(note: Note | Tombstone): note is ScheduledNote {
  return "deliverAt" in note;
}

export function isDeliveryDue(deliverAt: Instant, now: Date): boolean {
  return Date.parse(deliverAt) <= now.getTime();
}

export function exceedsScheduleRange(deliverAt: Instant, now: Date): boolean {
  return Date.parse(deliverAt) > now.getTime() + MAX_SCHEDULE_DAYS * DAY_MS;
}
