import { evaluatePlant, type CreateNoteRequest } from "@lovesprig/core";

import { insertNote, validateNote, type CreationResult } from "./note-creation";
import { serializeNote } from "./note-rows";
import { findNoteRow } from "./notes";
import { findSentNoteId, markElementsSent } from "../canvas/canvas-writes";
import type { Context } from "../context";
import { runCoupleTransaction } from "../couple/couples";
import type { Member } from "../users/users";

/**
 * Creates a note and takes `elementIds` off the shared canvas, in one transaction.
 * If all of them are sent already, it returns that note and has no effect.
 */
export function createJointNote(
  context: Context,
  member: Member,
  request: CreateNoteRequest,
  elementIds: string[],
): Promise<CreationResult> {
  return runCoupleTransaction(context, member, async (transaction, { plant }) => {
    const validation = await validateNote(transaction, context, member, request);
    if ("previousResult" in validation) return validation.previousResult;

    const sentNoteId = await findSentNoteId(transaction, member, elementIds);
    const sentNote = sentNoteId && (await findNoteRow(transaction, member.couple.id, sentNoteId));
    if (sentNote)
      return { note: serializeNote(sentNote), plant: evaluatePlant(plant, context.clock.getNow()), isCreated: false };

    const { version, validatedNote } = validation;
    const result = await insertNote(transaction, context, member, version, {
      ...validatedNote,
      sentAt: request.sentAt,
    });
    if (!result) throw new Error(`The row of couple ${member.couple.id} changed under its lock`);
    await markElementsSent(transaction, member, elementIds, request.id);
    return result;
  });
}
