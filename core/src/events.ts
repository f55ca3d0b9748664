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
