import * as z from "zod";

import { getRequiredVersion, introduceField } from "./field-versions";
import { idSchema, instantSchema } from "./scalars";
import { canvasElementIdsSchema } from "./shared-canvas";

/**
 * What the sender chooses for a note apart from its content. The draft, the outbox entry and the request all extend
 * this schema, so a new field is one line here. Each field is optional, and undo does not change it.
 */
export const noteOptionsSchema = z.object({
  /** The note of this couple that the new note answers. It may be deleted or locked. */
  replyToId: introduceField(2, idSchema.nullish(), null),
  /** The time until which the server holds the note. */
  deliverAt: introduceField(2, instantSchema.optional()),
  /** The elements of the shared canvas that the note shows. They leave the canvas, and the note is `isJoint`. */
  canvasElementIds: introduceField(2, canvasElementIdsSchema.optional()),
});

export type NoteOptions = z.infer<typeof noteOptionsSchema>;

/** Returns the fields of `source` that belong to `NoteOptions`. */
export function pickNoteOptions(source: NoteOptions): NoteOptions {
  return noteOptionsSchema.parse(source);
}

/** Returns the lowest API level at which a server honours `options`. */
export function getOptionsApiLevel(options: NoteOptions): number {
  return getRequiredVersion(noteOptionsSchema, options);
}
