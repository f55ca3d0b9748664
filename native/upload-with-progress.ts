import type { HttpRequest, HttpResponse } from "@/services/platform";

/**
 * Uses React Native's `XMLHttpRequest`, because `expo/fetch` reports no upload progress. It follows redirects, so the
 * caller must validate the response body, which must be text.
 */
export function uploadWithProgress(
  url: string,
  { method, headers, body, signal }: HttpRequest,
  onProgress: (sentBytes: number) => void,
): Promise<HttpResponse> {
  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open(method, url);
    request.withCredentials = false;
    for (const [name, value] of Object.entries(headers)) request.setRequestHeader(name, value);
    request.upload.onprogress = ({ loaded }) => onProgress(loaded);
    request.onload = () =>
      resolve({
        status: request.status,
        headers: { get: (name) => request.getResponseHeader(name) },
        text: async () => request.responseText,
        arrayBuffer: async () => new TextEncoder().encode(request.responseText).buffer,
      });
    // This also follows `load`, when the promise is already settled.
    request.onloadend = () => reject(new Error(`${method} ${url} ended without a response`));
    signal.addEventListener("abort", () => request.abort());
    request.send(body);
  });
}
