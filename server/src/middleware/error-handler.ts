import type { ErrorRequestHandler, RequestHandler } from "express";

import { ApiError, createBodySizeError, createNotFoundError, reportError } from "../lib/errors";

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

export const rejectUnknownRoute: RequestHandler = () => {
  throw createNotFoundError("Route");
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
  response.status(apiError.status).type("json").json(apiError);
};
