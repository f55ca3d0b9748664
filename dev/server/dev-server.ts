import cors from "cors";
import { Router } from "express";

import { createBillingSandbox, SANDBOX_BILLING_VARIABLES } from "./billing-sandbox";
import { parseConfig } from "../../server/src/config";
import { readBearerToken } from "../../server/src/middleware/authentication";
import { type RunningServer, type ServerOptions, startServer } from "../../server/src/server";

const PREFLIGHT_MAX_AGE_SECONDS = 7200;

export type DevServerOptions = Pick<ServerOptions, "clock" | "mediaStore"> & {
  /** The server's variables. The process environment is not read, so production settings cannot apply by accident. */
  environment: Record<string, string | undefined>;
  /** The origins that serve the browser build; CORS allows no other. */
  appOrigins: string[];
};

/** `router` handles requests before the API does, and accepts further routes. */
export type DevServer = RunningServer & { router: Router };

/** Starts the real server with what a browser needs, and the billing sandbox. */
export async function startDevServer({ environment, appOrigins, ...options }: DevServerOptions): Promise<DevServer> {
  const router = Router();
  const server = await startServer({
    ...options,
    config: parseConfig({ LOG_LEVEL: process.env.LOG_LEVEL ?? "warn", ...SANDBOX_BILLING_VARIABLES, ...environment }),
    middleware: [
      cors({ origin: appOrigins, exposedHeaders: "Retry-After", maxAge: PREFLIGHT_MAX_AGE_SECONDS }),
      router,
    ],
    readSocketToken: (request) => readBearerToken(request) ?? request.headers["sec-websocket-protocol"],
  });
  router.use(createBillingSandbox(server));
  return { ...server, router };
}
