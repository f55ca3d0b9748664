import type { RequestHandler } from "express";

import type { Metrics } from "../lib/metrics";

/** nginx's status for a request whose connection closed before a successful response was complete. */
const CLOSED_STATUS = 499;

/** Labels each request with its route's pattern. A path would give unlimited label values, and reveal ids. */
export function createRequestMetrics({ requestDuration }: Metrics, mountPaths: string[]): RequestHandler {
  return (request, response, next) => {
    const stopTimer = requestDuration.startTimer();
    response.once("close", () => {
      const mountPath = request.originalUrl.split(/[/?]/, 2).join("/");
      const routePath: string = request.route?.path ?? "";
      stopTimer({
        method: request.method,
        route: mountPaths.includes(mountPath) ? mountPath + routePath.replace(/\/$/, "") : "unknown",
        status: response.writableEnded || response.statusCode >= 400 ? response.statusCode : CLOSED_STATUS,
      });
    });
    next();
  };
}
