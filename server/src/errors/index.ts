import { ERROR_STATUS_BY_CODE, type ErrorBody, type ErrorCode, FIXED_ERROR_MESSAGES } from "@lovesprig/core";
import type { Logger } from "pino";

const OVERLOAD_RETRY_AFTER_SECONDS = 2;

export class ApiError extends Error {
  readonly code: ErrorCode;
  readonly status: number;
  readonly retryAfterSeconds: number | undefined;

  constructor(code: ErrorCode, message: string, options: ErrorOptions & { retryAfterSeconds?: number } = {}) {
    super(message, options);
    this.code = code;
    this.status = ERROR_STATUS_BY_CODE[code];
    this.retryAfterSeconds = options.retryAfterSeconds;
  }

  toJSON(): ErrorBody {
    return { code: this.code, message: this.message };
  }
}

/** A refusal by admission control. The request has had no effect. */
export class OverloadError extends ApiError {
  constructor(message: string) {
    super("UNAVAILABLE", message, { retryAfterSeconds: OVERLOAD_RETRY_AFTER_SECONDS });
  }
}

export function createFixedError(code: keyof typeof FIXED_ERROR_MESSAGES): ApiError {
  return new ApiError(code, FIXED_ERROR_MESSAGES[code]);
}

export function createUnauthorizedError(): ApiError {
  return new ApiError("UNAUTHORIZED", "Authorization: The bearer token is missing or revoked");
}

export function createNotPairedError(): ApiError {
  return new ApiError("NOT_PAIRED", "Expected a caller with an active couple, but coupleId is null");
}

/** The message omits the value, which can be the identifier of another couple's record. */
export function createNotFoundError(resourceName: string, parameterName: string): ApiError {
  return new ApiError("NOT_FOUND", `${parameterName}: Matches no ${resourceName} that the caller can access`);
}

export function createBodySizeError(limitBytes: number): ApiError {
  return new ApiError("PAYLOAD_TOO_LARGE", `body: Expected at most ${limitBytes} bytes`);
}

export function hasErrorCode(error: unknown, ...codes: ErrorCode[]): boolean {
  return error instanceof ApiError && codes.includes(error.code);
}

/** Returns the loggable fields of `error`. Others hold user data, such as pg's `detail` and body-parser's `body`. */
export function describeError(error: unknown): object | undefined {
  if (!(error instanceof Error)) return undefined;
  return { code: (error as NodeJS.ErrnoException).code, stack: error.stack, cause: describeError(error.cause) };
}

/** Logs `error` if the server is at fault, and returns the error to send to the client. */
export function reportError(logger: Logger, error: unknown): ApiError {
  const apiError = error instanceof ApiError ? error : new ApiError("INTERNAL_ERROR", "Internal server error");
  const isFault = apiError.status >= 500 && !(error instanceof OverloadError);
  if (isFault) logger.error({ error: describeError(error) }, "Request failed");
  return apiError;
}
