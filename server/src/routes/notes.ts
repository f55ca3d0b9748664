import {
  createNoteSchema,
  deleteNoteQuerySchema,
  idParametersSchema,
  listNotesQuerySchema,
  noteReactionSchema,
} from "@lovesprig/core";
import { Router } from "express";

import type { Context } from "../lib/context";
import { createNote } from "../lib/notes/note-creation";
import { listNoteChanges, listNotePage } from "../lib/notes/note-lists";
import { deleteNote, reactToNote } from "../lib/notes/note-updates";
import { findLatestNotes, getNoteWithStrokes } from "../lib/notes/notes";
import { parseInput } from "../lib/validation";
import { getMember } from "../middleware/authentication";
import { parseJsonBody } from "../middleware/body-parsers";

export function createNotesRouter(context: Context): Router {
  return Router()
    .post("/", parseJsonBody, async (request, response) => {
      const fields = parseInput(createNoteSchema, request.body);
      const { note, plant, isCreated } = await createNote(context, getMember(response), fields);
      response.status(isCreated ? 201 : 200).json({ note, plant });
    })
    .get("/", async (request, response) => {
      const { since, pageToken, limit, ...filter } = parseInput(listNotesQuerySchema, request.query);
      response.json(
        since === undefined
          ? await listNotePage(context, getMember(response), pageToken, limit, filter)
          : await listNoteChanges(context, getMember(response), since, limit),
      );
    })
    .get("/latest", async (_request, response) => {
      response.json(await findLatestNotes(context.pool, getMember(response)));
    })
    .get("/:id", async (request, response) => {
      const { id } = parseInput(idParametersSchema, request.params);
      response.json({ note: await getNoteWithStrokes(context, getMember(response), id) });
    })
    .patch("/:id", parseJsonBody, async (request, response) => {
      const { id } = parseInput(idParametersSchema, request.params);
      const reaction = parseInput(noteReactionSchema, request.body);
      response.json({ note: await reactToNote(context, getMember(response), id, reaction) });
    })
    .delete("/:id", async (request, response) => {
      const { id } = parseInput(idParametersSchema, request.params);
      await deleteNote(context, getMember(response), id, parseInput(deleteNoteQuerySchema, request.query));
      response.status(204).end();
    });
}
