import * as z from "zod";

import { noteSchema } from "./note";
import { plantSchema } from "./plant";

export const REALTIME_PATH = "/ws";
export const PUSH_PATH = "/ws/push";

export type ControlFrame = { type: "ready" } | { type: "heartbeat" };

export const realtimeEventSchema = z.discriminatedUnion("type", [
  z.object({ type: z.literal("note.created"), note: noteSchema }),
  z.object({ type: z.literal("note.updated"), note: noteSchema }),
  z.object({ type: z.literal("note.deleted"), noteId: z.string() }),
  z.object({ type: z.literal("plant.updated"), plant: plantSchema }),
  z.object({ type: z.literal("schedule.updated") }),
  z.object({ type: z.literal("canvas.updated") }),
  z.object({ type: z.literal("canvas.invited") }),
  z.object({ type: z.literal("milestones.updated") }),
  z.object({ type: z.literal("couple.created") }),
  z.object({ type: z.literal("couple.updated") }),
  z.object({ type: z.literal("couple.dissolved") }),
]);
export type RealtimeEvent = z.infer<typeof realtimeEventSchema>;

export type PushEvent = { type: "push" };

export const SOCKET_CLOSE_CODES = {
  shutdown: 1001,
  unavailable: 1013,
  invalidFrame: 4400,
  revoked: 4401,
  replaced: 4429,
} as const;

/** Whether `event` can change a widget, notification or reminder on a closed phone of the user with `userId`. */
export function requiresPush(event: RealtimeEvent, userId: string): boolean {
  if (event.type === "schedule.updated" || event.type === "canvas.updated") return false;
  if (event.type !== "note.updated" || event.note.senderId !== userId) return true;
  return event.note.likedAt !== null || event.note.commentedAt !== null;
}
