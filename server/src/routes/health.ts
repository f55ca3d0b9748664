import { API_LEVEL, SERVICE_NAME, type Health } from "@lovesprig/core";
import { Router } from "express";
import { createRequire } from "node:module";

import { checkDatabase } from "../db";
import type { Context } from "../lib/context";
import type { RealtimeHub } from "../lib/realtime/RealtimeHub";

const { version } = createRequire(import.meta.url)("#package") as { version: string };

export function createHealthRouter(context: Context, hub: RealtimeHub): Router {
  return Router().get("/", async (_request, response) => {
    hub.assertListening();
    await checkDatabase(context.pool);
    response.json({ service: SERVICE_NAME, serverVersion: version, apiLevel: API_LEVEL } satisfies Health);
  });
}
