import {
  ERROR_STATUS_BY_CODE,
  type ErrorBody,
  type ErrorCode,
  SESSION_END_REASONS,
  type SessionEndReason,
} from "@lovesprig/core";

const RETRYABLE_CLIENT_CODES: ErrorCode[] = ["UNAUTHORIZED", "PAYLOAD_TOO_LARGE", "RATE_LIMITED"];

/** A non-2xx response. `code` is null when the body is not the API's, as from a proxy. */
export class ApiError extends Error {
  readonly code: ErrorCode | null;
  readonly reason: SessionEndReason | null;

  constructor(
    readonly status: number,
    body?: Partial<ErrorBody> | null,
    /** From the `Retry-After` header; 0 without one. */
    readonly retryAfterMs: number = 0,
  ) {
    super(body?.message ?? `Request failed with status ${status}`);
    this.name = "ApiError";
    this.code = body?.code && ERROR_STATUS_BY_CODE[body.code] === status ? body.code : null;
    this.reason = SESSION_END_REASONS.find((reason) => reason === body?.reason) ?? null;
  }
}

/** No complete response arrived. The server may still have processed the request. */
export class NetworkError extends Error {
  override readonly name = "NetworkError";
}

/** The session or couple that an operation belongs to has ended. */
export class CancellationError extends Error {
  override readonly name = "CancellationError";
}

/** A stored record or file is missing, or does not match its schema. */
export class UnreadableRecordError extends Error {
  override readonly name = "UnreadableRecordError";
}

export function hasErrorCode(error: unknown, ...codes: ErrorCode[]): error is ApiError & { code: ErrorCode } {
  return error instanceof ApiError && error.code !== null && codes.includes(error.code);
}

/** True when the API says that repeating the same request cannot succeed. A 401 can, after the next sign-in. */
export function isPermanentError(error: unknown): boolean {
  return (
    error instanceof ApiError &&
    error.code !== null &&
    error.status < 500 &&
    !RETRYABLE_CLIENT_CODES.includes(error.code)
  );
}

export function getRetryAfterMs(error: unknown): number {
  return error instanceof ApiError ? error.retryAfterMs : 0;
}

/** Request failures are expected on a phone; anything else indicates a defect or a storage fault. */
export function reportUnexpectedError(error: unknown): void {
  if (!(error instanceof ApiError || error instanceof NetworkError || error instanceof CancellationError))
    console.warn(error);
}
