import { ApiClient } from "@/services/api/ApiClient";
import { REQUEST_TIMEOUT_MS } from "@/services/api/HttpClient";
import { isPermanentError, NetworkError } from "@/services/errors/errors";
import { handleRequest } from "@/test/fakes/native";

import { fetchResponse } from "./fetch";

const api = new ApiClient({
  fetch: fetchResponse,
  getEndpoint: () => ({ serverUrl: "https://lovesprig.example", token: "token" }),
});

function mockResponse(status: number, text: string, headers?: Record<string, string>) {
  handleRequest.mockResolvedValue({
    status,
    headers,
    body: Promise.resolve(Uint8Array.from(Buffer.from(text)).buffer),
  });
}

afterEach(() => jest.useRealTimers());

it("uploads bytes without cookies, caching or redirects", async () => {
  mockResponse(201, '{"key":"abc"}');

  expect(await api.media.uploadMedia(Uint8Array.of(1, 2), "image/png")).toEqual({ key: "abc" });
  expect(handleRequest).toHaveBeenCalledWith(
    "https://lovesprig.example/media",
    {
      method: "POST",
      credentials: "omit",
      redirect: "manual",
      headers: Object.entries({
        Authorization: "Bearer token",
        "Content-Type": "image/png",
        "Cache-Control": "no-store",
      }),
    },
    Uint8Array.of(1, 2),
  );
});

it("treats a redirect as a retryable failure", async () => {
  mockResponse(302, "<html>Maintenance</html>");
  const error = await api.couple.createInvite().catch((reason: unknown) => reason);

  expect(error).toMatchObject({ status: 302 });
  expect(isPermanentError(error)).toBe(false);
});

it("rejects an image that is shorter than its Content-Length", async () => {
  mockResponse(200, "RIFF", { "content-length": "5", "content-type": "image/webp" });
  await expect(api.media.downloadMedia("key")).rejects.toBeInstanceOf(NetworkError);
});

it.each<Record<string, string>>([
  { "content-length": "4" },
  {},
  { "content-length": "24", "content-encoding": "gzip" },
])("accepts a complete image with the headers %j", async (headers) => {
  mockResponse(200, "RIFF", { ...headers, "content-type": "image/webp" });
  expect(await api.media.downloadMedia("key")).toHaveLength(4);
});

it.each([
  ["headers", () => new Promise<never>(() => {})],
  ["body", async () => ({ status: 200, body: new Promise<never>(() => {}) })],
])("times out although the native wait for the %s never settles", async (_phase, handler) => {
  jest.useFakeTimers();
  handleRequest.mockImplementation(handler);
  const result = api.account.getProfile().catch((error: unknown) => error);
  await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);

  expect(await result).toBeInstanceOf(NetworkError);
});
