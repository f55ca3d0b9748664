import { createMilestoneSchema, idParametersSchema, milestoneFieldsSchema } from "@lovesprig/core";
import { Router } from "express";

import type { Context } from "../lib/context";
import {
  chooseWidgetMilestone,
  createMilestone,
  deleteMilestone,
  listMilestones,
  updateMilestone,
} from "../lib/milestones/milestones";
import { parseInput } from "../lib/validation";
import { getMember } from "../middleware/authentication";
import { parseJsonBody } from "../middleware/body-parsers";

export function createMilestonesRouter(context: Context): Router {
  return Router()
    .get("/", async (_request, response) => {
      response.json({ milestones: await listMilestones(context.pool, getMember(response)) });
    })
    .post("/", parseJsonBody, async (request, response) => {
      const fields = parseInput(createMilestoneSchema, request.body);
      const { milestone, isCreated } = await createMilestone(context, getMember(response), fields);
      response.status(isCreated ? 201 : 200).json({ milestone });
    })
    .put("/:id", parseJsonBody, async (request, response) => {
      const { id } = parseInput(idParametersSchema, request.params);
      const fields = parseInput(milestoneFieldsSchema, request.body);
      response.json({ milestone: await updateMilestone(context, getMember(response), id, fields) });
    })
    .put("/:id/widget", async (request, response) => {
      await chooseWidgetMilestone(context, getMember(response), parseInput(idParametersSchema, request.params).id);
      response.status(204).end();
    })
    .delete("/:id", async (request, response) => {
      await deleteMilestone(context, getMember(response), parseInput(idParametersSchema, request.params).id);
      response.status(204).end();
    });
}
