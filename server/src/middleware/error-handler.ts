import type { ErrorRequestHandler, RequestHandler } from "express";

import { ApiError, createNotFoundError, reportError } from "../lib/errors";

/** The shape of the errors that Express's router and body parsers raise. */
type HttpError = Error & { status?: number; limit?: number };

/** Replaces the original message, which can quote the request body. */
function translateHttpError(error: HttpError): Error {
  const { status = 500, limit } = error;
  if (error instanceof ApiError || status >= 500) return error;
  if (status === 413) return new ApiError("PAYLOAD_TOO_LARGE", `body: Expected at most ${limit} bytes`);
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
