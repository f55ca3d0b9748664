import { ERROR_STATUS_BY_CODE, type ErrorBody, type ErrorCode } from "@lovesprig/core";

const RETRYABLE_CLIENT_STATUSES = [401, 408, 413, 429];

/** A non-2xx response. `code` is null when the body is not the API's, as from a proxy. */
export class ApiError extends Error {
  readonly code: ErrorCode | null;

  constructor(
    readonly status: number,
    body?: Partial<ErrorBody> | null,
  ) {
    super(body?.message ?? `Request failed with status ${status}`);
    this.name = "ApiError";
    this.code = body?.code && body.code in ERROR_STATUS_BY_CODE ? body.code : null;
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

export function hasErrorCode(error: unknown, ...codes: ErrorCode[]): boolean {
  return error instanceof ApiError && error.code !== null && codes.includes(error.code);
}

/** True when repeating the same request cannot succeed. A 401 can, after the next sign-in. */
export function isPermanentError(error: unknown): boolean {
  return (
    error instanceof ApiError &&
    error.status >= 400 &&
    error.status < 500 &&
    !RETRYABLE_CLIENT_STATUSES.includes(error.status)
  );
}

/** Request failures are expected on a phone; anything else indicates a defect or a storage fault. */
export function reportUnexpectedError(error: unknown): void {
  if (!(error instanceof ApiError || error instanceof NetworkError || error instanceof CancellationError))
    console.warn(error);
}
