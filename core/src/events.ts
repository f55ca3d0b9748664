import type { Note } from "./note";
import type { Plant } from "./plant";

export const REALTIME_PATH = "/ws";
export const PUSH_PATH = "/ws/push";

export type ControlFrame = { type: "ready" } | { type: "heartbeat" };

export type RealtimeEvent =
  | { type: "note.created"; note: Note }
  | { type: "note.updated"; note: Note }
  | { type: "note.deleted"; noteId: string }
  | { type: "plant.updated"; plant: Plant }
  | { type: "milestones.updated" }
  | { type: "couple.created" }
  | { type: "couple.updated" }
  | { type: "couple.dissolved" };

export type PushEvent = { type: "push" };

export const SOCKET_CLOSE_CODES = { shutdown: 1001, unavailable: 1013, revoked: 4401, replaced: 4429 } as const;

/** Whether `event` can change a widget, notification or reminder on a closed phone of the user with `userId`. */
export function requiresPush(event: RealtimeEvent, userId: string): boolean {
  return event.type !== "note.updated" || event.note.senderId !== userId;
}
