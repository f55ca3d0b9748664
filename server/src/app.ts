import express, { type Express, type RequestHandler } from "express";
import helmet from "helmet";

import type { Context } from "./lib/context";
import type { RealtimeHub } from "./lib/realtime/RealtimeHub";
import { handleError, rejectUnknownRoute } from "./middleware/error-handler";
import { createRequestLogger } from "./middleware/request-logger";
import { createMounts } from "./routes";

/** Image routes override this header. */
const disableCaching: RequestHandler = (_request, response, next) => {
  response.setHeader("Cache-Control", "no-store");
  next();
};

export function createApp(context: Context, hub: RealtimeHub, middleware: RequestHandler[]): Express {
  const app = express();
  app.set("trust proxy", context.config.trustedProxyCount);
  app.disable("etag");
  app.disable("x-powered-by");
  app.use(
    ...middleware,
    createRequestLogger(context.logger),
    helmet({
      contentSecurityPolicy: { useDefaults: false, directives: { defaultSrc: "'none'", frameAncestors: "'none'" } },
    }),
    disableCaching,
  );
  for (const { path, guards, router } of createMounts(context, hub)) app.use(path, ...guards, router);
  app.use(rejectUnknownRoute, handleError);
  return app;
}
