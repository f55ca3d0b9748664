import { type CreateNoteRequest, createNoteSchema, type Note, type NoteContent } from "@lovesprig/core";

import { renderNote } from "./render-note";
import type { Context } from "../../server/src/lib/context";
import { createNote } from "../../server/src/lib/notes/note-creation";
import { assertPaired, getAccount } from "../../server/src/lib/users/users";
import { prepareNote, type TestMember, uploadMedia } from "../../test/support/api-requests";

/**
 * Renders and sends a note. The server never dates a note before the couple's previous one, so notes with a
 * `createdAt` must be sent oldest first.
 */
export async function sendDrawing(
  context: Context,
  sender: TestMember,
  fields: NoteContent & Partial<CreateNoteRequest>,
  createdAt?: Date,
): Promise<Note> {
  const renderKey = fields.renderKey ?? (await uploadMedia(sender, await renderNote(fields)));
  const request = createNoteSchema.parse(await prepareNote(sender, { ...fields, renderKey }));
  const account = await getAccount(context.pool, sender.user.id);
  assertPaired(account);
  // A clock for this call alone leaves the time of concurrent requests unchanged.
  const clock = createdAt ? { getNow: () => createdAt } : context.clock;
  return (await createNote({ ...context, clock }, account, request)).note as Note;
}
