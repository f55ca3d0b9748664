import {
  clamp,
  errorBodySchema,
  formatLevelPrefix,
  HOUR_MS,
  MINUTE_MS,
  SECOND_MS,
  type MediaContentType,
} from "@lovesprig/core";
import * as z from "zod";

import { ApiError, CancellationError, hasErrorCode, NetworkError } from "@/services/errors/errors";
import type { Bytes, Fetch, HttpRequest, HttpResponse } from "@/services/platform";

export const REQUEST_TIMEOUT_MS = 10 * SECOND_MS;
/** For a response of up to several megabytes. */
export const DOWNLOAD_OPTIONS = { bodyTimeoutMs: 2 * MINUTE_MS };
/** The slowest uplink on which an upload must complete, per request. */
const MIN_UPLOAD_BYTES_PER_SECOND = 5 * 1024;

const MAX_RETRY_AFTER_MS = HOUR_MS;

export type Endpoint = { serverUrl: string; token: string | null };

export type RequestOptions = {
  json?: unknown;
  media?: { bytes: Bytes; contentType: MediaContentType };
  /** Applies from the arrival of the response headers. */
  bodyTimeoutMs?: number;
  signal?: AbortSignal;
  onUploadProgress?: HttpRequest["onUploadProgress"];
  /** The lowest API level that reads the request correctly. A server below it fails with `UNAVAILABLE`. */
  apiLevel?: number;
};

export type HttpClientOptions = {
  fetch: Fetch;
  /** Returns null when no server address is set. */
  getEndpoint: () => Endpoint | null;
  onUnauthorized?: (error: ApiError) => void;
};

async function readJsonBody<T>(schema: z.ZodType<T>, response: HttpResponse): Promise<T> {
  return schema.parse(JSON.parse(await response.text()));
}

async function readError(response: HttpResponse, apiLevel: number): Promise<ApiError> {
  const body = await readJsonBody(errorBodySchema, response).catch(() => null);
  // A server of level 1 does not know the level prefix.
  if (apiLevel > 1 && body?.message === "Route not found")
    return new ApiError(503, { code: "UNAVAILABLE", message: `The server is below API level ${apiLevel}` });
  return new ApiError(response.status, body, parseRetryAfterMs(response));
}

/** `Retry-After` is a number of seconds or, from some proxies, a date. */
function parseRetryAfterMs({ headers }: HttpResponse): number {
  const value = headers.get("Retry-After") ?? "0";
  const delayMs = /^\d+$/.test(value) ? Number(value) * SECOND_MS : Date.parse(value) - Date.now();
  return clamp(delayMs || 0, 0, MAX_RETRY_AFTER_MS);
}

/** Adds authentication and timeouts to `fetch`, and maps every failure to one of the types in `errors.ts`. */
export class HttpClient {
  private readonly activeControllers = new Set<AbortController>();
  private readonly refusalByRequestKey = new Map<string, { error: ApiError; refusedAtMs: number }>();

  constructor(private readonly options: HttpClientOptions) {}

  getRequestTarget(path: string): { url: string; headers: Record<string, string> } {
    const endpoint = this.options.getEndpoint();
    if (!endpoint) throw new NetworkError(`No server address is set for ${path}`);
    return {
      url: endpoint.serverUrl + path,
      headers: endpoint.token ? { Authorization: `Bearer ${endpoint.token}` } : {},
    };
  }

  /** Makes every request in flight reject with `CancellationError`, even if its response has arrived. */
  cancelRequests(): void {
    const controllers = [...this.activeControllers];
    this.activeControllers.clear();
    for (const controller of controllers) controller.abort();
  }

  /** For a response without a body. */
  async sendRequest(method: string, path: string, options?: RequestOptions): Promise<void> {
    // A captive portal answers with its own page and status 200.
    await this.fetchBody(
      async (response) => response.status === 204 || readJsonBody(z.unknown(), response),
      method,
      path,
      options,
    );
  }

  /** A body that does not match `schema` rejects with `NetworkError`. */
  fetchJson<T>(schema: z.ZodType<T>, method: string, path: string, options?: RequestOptions): Promise<T> {
    return this.fetchBody((response) => readJsonBody(schema, response), method, path, options);
  }

  /** Until the `Retry-After` of a refusal has elapsed, the same request fails again without being sent. */
  async fetchBody<T>(
    readBody: (response: HttpResponse) => Promise<T>,
    method: string,
    path: string,
    { json, media, bodyTimeoutMs = REQUEST_TIMEOUT_MS, signal, onUploadProgress, apiLevel = 1 }: RequestOptions = {},
  ): Promise<T> {
    const { fetch, onUnauthorized } = this.options;
    const { url, headers } = this.getRequestTarget(formatLevelPrefix(apiLevel) + path);
    const requestKey = `${method} ${url} ${headers.Authorization}`;
    this.assertRetryAllowed(requestKey);
    const body = media?.bytes ?? (json === undefined ? undefined : JSON.stringify(json));
    if (body !== undefined) headers["Content-Type"] = media?.contentType ?? "application/json";

    const controller = new AbortController();
    const uploadMs = Math.floor((body?.length ?? 0) / MIN_UPLOAD_BYTES_PER_SECOND) * SECOND_MS;
    let timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS + uploadMs);
    const assertActive = (): void => {
      if (signal?.aborted || !this.activeControllers.has(controller))
        throw new CancellationError(`${method} ${path} was cancelled`);
    };
    this.activeControllers.add(controller);
    try {
      assertActive();
      const combinedSignal = signal ? AbortSignal.any([signal, controller.signal]) : controller.signal;
      const response = await fetch(url, { method, headers, body, signal: combinedSignal, onUploadProgress });
      clearTimeout(timer);
      timer = setTimeout(() => controller.abort(), bodyTimeoutMs);
      if (response.status >= 300) {
        const error = await readError(response, apiLevel);
        if (error.retryAfterMs > 0) this.refusalByRequestKey.set(requestKey, { error, refusedAtMs: Date.now() });
        throw error;
      }
      const result = await readBody(response);
      assertActive();
      return result;
    } catch (error) {
      assertActive();
      if (headers.Authorization && hasErrorCode(error, "UNAUTHORIZED")) onUnauthorized?.(error);
      throw error instanceof ApiError
        ? error
        : new NetworkError(`${method} ${path} did not complete`, { cause: error });
    } finally {
      clearTimeout(timer);
      this.activeControllers.delete(controller);
    }
  }

  private assertRetryAllowed(requestKey: string): void {
    const refusal = this.refusalByRequestKey.get(requestKey);
    if (!refusal) return;
    const { status, code, message, retryAfterMs } = refusal.error;
    // The absolute value bounds the delay when the device's clock is set back.
    const remainingMs = retryAfterMs - Math.abs(Date.now() - refusal.refusedAtMs);
    if (remainingMs > 0) throw new ApiError(status, { code: code ?? undefined, message }, remainingMs);
    this.refusalByRequestKey.delete(requestKey);
  }
}
