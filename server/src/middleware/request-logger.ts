import type { RequestHandler } from "express";
import type { IncomingMessage, ServerResponse } from "node:http";
import type { Logger } from "pino";
import { pinoHttp } from "pino-http";

/** Logs the method, path, status and duration. Headers, query strings and bodies can hold secrets. */
export function createRequestLogger(logger: Logger): RequestHandler {
  return pinoHttp({
    logger,
    wrapSerializers: false,
    serializers: {
      req: ({ id, method, url }: IncomingMessage) => ({ id, method, path: url?.split("?")[0] }),
      res: ({ statusCode }: ServerResponse) => ({ statusCode }),
      // pino-http synthesises an error for every 5xx response; `reportError` has logged the real one.
      err: () => undefined,
    },
  });
}
