import { SECOND_MS } from "@lovesprig/core";
import type { ErrorRequestHandler, Request, RequestHandler, Response } from "express";
import { finished } from "node:stream";

import { ApiError, createBodySizeError, createNotFoundError, OverloadError, reportError } from "../errors";

/** Discarding a smaller body costs less than replacing its connection. */
const DEFERRED_DISCARD_BYTES = 1.5 * 1024 * 1024;
const DISCARD_SPREAD_MS = 3 * SECOND_MS;

/** The shape of the errors that Express's router and body parsers raise. `limit` is set for an oversized body. */
type HttpError = Error & { status?: number; limit?: number };

/** Replaces the original message, which can quote the request body. */
function translateHttpError(error: HttpError): Error {
  const { status = 500, limit } = error;
  if (error instanceof ApiError || status >= 500) return error;
  if (limit !== undefined) return createBodySizeError(limit);
  return new ApiError(
    "VALIDATION_FAILED",
    error instanceof URIError
      ? "path: Invalid percent-encoding"
      : "body: Malformed content, or an unsupported charset or content encoding",
  );
}

/**
 * Sends `error` now and discards the request body after a random delay, so that a burst of large bodies does not block
 * the event loop. Closing without reading would reset the connection, and the client could lose the response.
 */
function refuseLargeBody(error: ApiError, request: Request, response: Response): void {
  const body = JSON.stringify(error);
  // A further request on this connection would wait for the delay.
  response.set({ Connection: "close", "Content-Length": Buffer.byteLength(body) }).write(body);
  finished(request.pause(), () => response.end());
  setTimeout(() => request.resume(), Math.random() * DISCARD_SPREAD_MS);
}

export const rejectUnknownRoute: RequestHandler = () => {
  throw createNotFoundError("route", "path");
};

export const handleError: ErrorRequestHandler = (error: HttpError, request, response, _next) => {
  const apiError = reportError(request.log, translateHttpError(error));
  if (response.headersSent) {
    // Ending the response normally would present a truncated body as complete.
    response.destroy();
    return;
  }
  if (apiError.retryAfterSeconds) response.setHeader("Retry-After", apiError.retryAfterSeconds);
  response.removeHeader("Content-Disposition");
  response.status(apiError.status).type("json");
  const hasLargeBody = !request.complete && Number(request.headers["content-length"]) > DEFERRED_DISCARD_BYTES;
  if (error instanceof OverloadError && hasLargeBody) refuseLargeBody(error, request, response);
  else response.json(apiError);
};
