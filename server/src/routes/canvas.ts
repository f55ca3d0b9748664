import { canvasQuerySchema, clearCanvasSchema, writeCanvasSchema } from "@lovesprig/core";
import { Router } from "express";

import { getCanvasStatus, invitePartner } from "../lib/canvas/canvas-presence";
import { readCanvasJson } from "../lib/canvas/canvas-rows";
import { clearCanvas, writeCanvas } from "../lib/canvas/canvas-writes";
import type { Context } from "../lib/context";
import { parseInput } from "../lib/validation";
import { getMember } from "../middleware/authentication";
import { parseJsonBody } from "../middleware/body-parsers";

export function createCanvasRouter(context: Context): Router {
  return Router()
    .get("/", async (request, response) => {
      const { since } = parseInput(canvasQuerySchema, request.query);
      response.type("json").send(await readCanvasJson(context.pool, getMember(response), since));
    })
    .get("/status", async (_request, response) => {
      response.json(await getCanvasStatus(context, getMember(response)));
    })
    .post("/operations", parseJsonBody, async (request, response) => {
      const fields = parseInput(writeCanvasSchema, request.body);
      response.json(await writeCanvas(context, getMember(response), fields));
    })
    .post("/clear", parseJsonBody, async (request, response) => {
      await clearCanvas(context, getMember(response), parseInput(clearCanvasSchema, request.body).elementIds);
      response.status(204).end();
    })
    .post("/invitation", async (_request, response) => {
      await invitePartner(context, getMember(response));
      response.status(204).end();
    });
}
