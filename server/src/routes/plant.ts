import { updatePlantSchema } from "@lovesprig/core";
import { Router } from "express";

import type { Context } from "../lib/context";
import { getPlant, updatePlant } from "../lib/plant/plants";
import { parseInput } from "../lib/validation";
import { getMember } from "../middleware/authentication";
import { parseJsonBody } from "../middleware/body-parsers";

export function createPlantRouter(context: Context): Router {
  return Router()
    .get("/", async (_request, response) => {
      response.json({ plant: await getPlant(context, getMember(response)) });
    })
    .put("/", parseJsonBody, async (request, response) => {
      const changes = parseInput(updatePlantSchema, request.body);
      response.json({ plant: await updatePlant(context, getMember(response), changes) });
    });
}
