import { ApiClient } from "@/services/api/ApiClient";
import { CancellationError, NetworkError } from "@/services/errors/errors";

import { fetchResponse, MIN_PROGRESS_BODY_BYTES } from "./fetch";

const BODY = new Uint8Array(MIN_PROGRESS_BODY_BYTES);

let api, request;

function completeRequest(status: number, body: object, headers = {}) {
  Object.assign(request, {
    status,
    responseText: JSON.stringify(body),
    getResponseHeader: (name) => headers[name] ?? null,
  });
  request.onload();
  request.onloadend();
}

beforeEach(() => {
  api = new ApiClient({
    fetch: fetchResponse,
    getEndpoint: () => ({ serverUrl: "https://lovesprig.example", token: "token" }),
  });
  request = { upload: {}, open: jest.fn(), setRequestHeader: jest.fn(), send: jest.fn(), abort: jest.fn() };
  Object.assign(globalThis, { XMLHttpRequest: jest.fn(() => request) });
});

it("uploads a large body without cookies, and reports its progress", async () => {
  const onUploadProgress = jest.fn();
  const upload = api.media.uploadMedia(BODY, "image/jpeg", { onUploadProgress });
  request.upload.onprogress({ loaded: 4096 });
  completeRequest(201, { key: "abc" });

  expect(await upload).toEqual({ key: "abc" });
  expect(onUploadProgress.mock.calls).toEqual([[4096]]);
  expect(request.open).toHaveBeenCalledWith("POST", "https://lovesprig.example/media");
  expect(Object.fromEntries(request.setRequestHeader.mock.calls)).toEqual({
    Authorization: "Bearer token",
    "Content-Type": "image/jpeg",
  });
  expect(request.send.mock.calls[0][0]).toBe(BODY);
  expect(request.withCredentials).toBe(false);
});

it("passes on a refusal with its Retry-After", async () => {
  const upload = api.media.uploadMedia(BODY, "image/jpeg", { onUploadProgress: jest.fn() });
  completeRequest(503, { code: "UNAVAILABLE", message: "Overloaded" }, { "Retry-After": "2" });
  await expect(upload).rejects.toMatchObject({ code: "UNAVAILABLE", retryAfterMs: 2000 });
});

it("rejects when the connection fails", async () => {
  const upload = api.media.uploadMedia(BODY, "image/jpeg", { onUploadProgress: jest.fn() });
  request.onloadend();
  await expect(upload).rejects.toBeInstanceOf(NetworkError);
});

it("stops sending when its signal aborts", async () => {
  const controller = new AbortController();
  const upload = api.media.uploadMedia(BODY, "image/jpeg", { signal: controller.signal, onUploadProgress: jest.fn() });
  controller.abort();
  await expect(upload).rejects.toBeInstanceOf(CancellationError);
  expect(request.abort).toHaveBeenCalledTimes(1);
});
