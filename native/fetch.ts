import { fetch } from "expo/fetch";

import type { HttpRequest, HttpResponse } from "@/services/platform";

import { runUntilAborted } from "./run-until-aborted";
import { uploadWithProgress } from "./upload-with-progress";

/** Progress counts the bytes handed to the socket, whose buffer takes a smaller body at once. */
export const MIN_PROGRESS_BODY_BYTES = 128 * 1024;

export async function fetchResponse(url: string, { onUploadProgress, ...request }: HttpRequest): Promise<HttpResponse> {
  const { signal } = request;
  if (onUploadProgress && (request.body?.length ?? 0) >= MIN_PROGRESS_BODY_BYTES)
    return runUntilAborted(signal, () => uploadWithProgress(url, request, onUploadProgress));
  const response = await runUntilAborted(signal, () =>
    fetch(url, {
      ...request,
      // The system's HTTP cache would keep a note's image after deletion and sign-out.
      headers: { ...request.headers, "Cache-Control": "no-store" },
      credentials: "omit",
      // A followed redirect turns a POST into a GET, whose 200 would mark an undelivered note as sent.
      redirect: "manual",
    }),
  );
  return {
    status: response.status,
    headers: response.headers,
    text: () => runUntilAborted(signal, () => response.text()),
    async arrayBuffer() {
      const body = await runUntilAborted(signal, () => response.arrayBuffer());
      // When the connection drops, Android resolves with the bytes received so far. Truncated JSON fails to parse,
      // but a truncated image would be cached.
      const { headers } = response;
      const expectedByteCount = headers.has("Content-Encoding") ? 0 : Number(headers.get("Content-Length"));
      if (body.byteLength < expectedByteCount)
        throw new Error(`The response body has ${body.byteLength} of ${expectedByteCount} bytes`);
      return body;
    },
  };
}
