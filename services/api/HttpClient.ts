import { type ErrorBody, type MediaContentType, SECOND_MS } from "@lovesprig/core";

import type { Bytes, Fetch, HttpResponse } from "@/services/platform";

import { ApiError, CancellationError, hasErrorCode, NetworkError } from "./errors";

export const REQUEST_TIMEOUT_MS = 10 * SECOND_MS;
/** The slowest uplink on which an upload must complete, per request. */
const MIN_UPLOAD_BYTES_PER_SECOND = 5 * 1024;

export type Endpoint = { serverUrl: string; token: string | null };

export type RequestOptions = {
  json?: unknown;
  media?: { bytes: Bytes; contentType: MediaContentType };
  timeoutMs?: number;
};

export type HttpClientOptions = {
  fetch: Fetch;
  /** Returns null when no server address is set. */
  getEndpoint: () => Endpoint | null;
  onUnauthorized?: () => void;
};

async function readJsonBody<T>(response: HttpResponse): Promise<T> {
  return (response.status === 204 ? undefined : JSON.parse(await response.text())) as T;
}

/** Adds authentication and timeouts to `fetch`, and maps every failure to one of the types in `errors.ts`. */
export class HttpClient {
  private readonly activeControllers = new Set<AbortController>();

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

  /** The timeout also covers `readBody`. */
  async sendRequest<T>(
    method: string,
    path: string,
    { json, media, timeoutMs = REQUEST_TIMEOUT_MS }: RequestOptions = {},
    readBody: (response: HttpResponse) => Promise<T> = readJsonBody,
  ): Promise<T> {
    const { fetch, onUnauthorized } = this.options;
    const { url, headers } = this.getRequestTarget(path);
    const body = media?.bytes ?? (json === undefined ? undefined : JSON.stringify(json));
    if (body !== undefined) headers["Content-Type"] = media?.contentType ?? "application/json";

    const controller = new AbortController();
    const uploadMs = Math.floor((body?.length ?? 0) / MIN_UPLOAD_BYTES_PER_SECOND) * SECOND_MS;
    const timer = setTimeout(() => controller.abort(), timeoutMs + uploadMs);
    const assertActive = (): void => {
      if (!this.activeControllers.has(controller)) throw new CancellationError(`${method} ${path} was cancelled`);
    };
    this.activeControllers.add(controller);
    try {
      const response = await fetch(url, { method, headers, body, signal: controller.signal });
      if (response.status >= 300)
        throw new ApiError(response.status, await readJsonBody<ErrorBody>(response).catch(() => null));
      const result = await readBody(response);
      assertActive();
      return result;
    } catch (error) {
      assertActive();
      if (headers.Authorization && hasErrorCode(error, "UNAUTHORIZED")) onUnauthorized?.();
      throw error instanceof ApiError
        ? error
        : new NetworkError(`${method} ${path} did not complete`, { cause: error });
    } finally {
      clearTimeout(timer);
      this.activeControllers.delete(controller);
    }
  }
}
