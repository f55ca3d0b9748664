import { SERVICE_NAME } from "@lovesprig/core";
import { Router } from "express";

import { checkDatabase } from "../db";
import type { Context } from "../lib/context";
import type { RealtimeHub } from "../lib/realtime/RealtimeHub";

export function createHealthRouter(context: Context, hub: RealtimeHub): Router {
  return Router().get("/", async (_request, response) => {
    hub.assertListening();
    await checkDatabase(context.pool);
    response.json({ service: SERVICE_NAME });
  });
}
