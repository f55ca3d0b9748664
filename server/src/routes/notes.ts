import {
  createNoteSchema,
  deleteNoteQuerySchema,
  idParametersSchema,
  listNotesQuerySchema,
  scheduleNoteSchema,
  updateNoteSchema,
} from "@lovesprig/core";
import { Router } from "express";

import type { Context } from "../lib/context";
import { createJointNote } from "../lib/notes/joint-notes";
import { createNote } from "../lib/notes/note-creation";
import { listNoteChanges, listNotePage } from "../lib/notes/note-lists";
import { rescheduleNote, scheduleNote } from "../lib/notes/note-scheduling";
import { deleteNote, reactToNote } from "../lib/notes/note-updates";
import { findLatestNotes, getNoteWithStrokes } from "../lib/notes/notes";
import { getSchedule } from "../lib/notes/scheduled-rows";
import { parseInput } from "../lib/validation";
import { getMember } from "../middleware/authentication";
import { parseJsonBody } from "../middleware/body-parsers";

export function createNotesRouter(context: Context): Router {
  return Router()
    .post("/", parseJsonBody, async (request, response) => {
      const fields = parseInput(createNoteSchema, request.body);
      const { note, plant, isCreated } = await (fields.canvasElementIds
        ? createJointNote(context, getMember(response), fields, fields.canvasElementIds)
        : createNote(context, getMember(response), fields));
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
    .post("/scheduled", parseJsonBody, async (request, response) => {
      const fields = parseInput(scheduleNoteSchema, request.body);
      const { isCreated, ...body } = await scheduleNote(context, getMember(response), fields);
      response.status(isCreated ? 201 : 200).json(body);
    })
    .get("/scheduled", async (_request, response) => {
      response.json(await getSchedule(context, getMember(response)));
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
      const { deliverAt, ...reaction } = parseInput(updateNoteSchema, request.body);
      const member = getMember(response);
      const update = deliverAt
        ? rescheduleNote(context, member, id, deliverAt)
        : reactToNote(context, member, id, reaction);
      response.json({ note: await update });
    })
    .delete("/:id", async (request, response) => {
      const { id } = parseInput(idParametersSchema, request.params);
      await deleteNote(context, getMember(response), id, parseInput(deleteNoteQuerySchema, request.query));
      response.status(204).end();
    });
}
