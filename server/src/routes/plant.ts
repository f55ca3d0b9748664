import { updatePlantSchema } from "@lovesprig/core";
import { Router } from "express";

import type { Context } from "../lib/context";
import { getPlant, renamePlant } from "../lib/plant/plants";
import { parseInput } from "../lib/validation";
import { getMember } from "../middleware/authentication";
import { parseJsonBody } from "../middleware/body-parsers";

export function createPlantRouter(context: Context): Router {
  return Router()
    .get("/", async (_request, response) => {
      response.json({ plant: await getPlant(context, getMember(response)) });
    })
    .put("/", parseJsonBody, async (request, response) => {
      const { name } = parseInput(updatePlantSchema, request.body);
      response.json({ plant: await renamePlant(context, getMember(response), name) });
    });
}
