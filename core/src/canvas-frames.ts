import * as z from "zod";

import { strokeSchema } from "./note-content";
import { canvasChangesSchema } from "./shared-canvas";

export const CANVAS_SOCKET_PATH = "/ws/canvas";
/** A frame's coordinates are integers, in this many steps across the note. */
export const TOUCH_STEP_COUNT = 1000;
/** Keeps a frame within the socket's payload limit. */
export const MAX_FRAME_POINT_COUNT = 64;

const { color, width, tool } = strokeSchema.shape;
/** A finger can leave the note during a gesture. */
const coordinateSchema = z
  .int()
  .min(-TOUCH_STEP_COUNT)
  .max(2 * TOUCH_STEP_COUNT);
const pointSchema = z.tuple([coordinateSchema, coordinateSchema]);

/**
 * The x and y of a sample, then the difference to each next one. Nearly all frames are moves, and field names would
 * double their size.
 */
const moveFrameSchema = z
  .array(
    z
      .int()
      .min(-3 * TOUCH_STEP_COUNT)
      .max(3 * TOUCH_STEP_COUNT),
  )
  .min(2)
  .max(2 * MAX_FRAME_POINT_COUNT)
  .refine(({ length }) => length % 2 === 0, "Expected pairs of coordinates");

/** What a phone sends about an unfinished gesture. The server relays it to the partner, and stores nothing. */
export const touchFrameSchema = z.union([
  moveFrameSchema,
  /** `style` is absent for a tool that draws no line. */
  z.object({ type: z.literal("down"), point: pointSchema, style: z.object({ color, width, tool }).optional() }),
  /** `elementId` names the element that replaces the line; a cancelled gesture has none. */
  z.object({ type: z.literal("up"), elementId: z.uuid().optional() }),
  z.object({ type: z.literal("heart"), point: pointSchema }),
]);

/** What the server sends. `revision` announces changes that the phone must fetch. */
export const canvasFrameSchema = z.union([
  touchFrameSchema,
  canvasChangesSchema.extend({ type: z.literal("changes") }),
  z.object({ type: z.literal("revision"), revision: z.int() }),
]);

export type TouchFrame = z.infer<typeof touchFrameSchema>;
export type CanvasFrame = z.infer<typeof canvasFrameSchema>;
