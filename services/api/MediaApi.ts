import type { MediaContentType, VariantWidth } from "@lovesprig/core";
import * as z from "zod";

import type { Bytes, HttpResponse } from "@/services/platform";

import { DOWNLOAD_OPTIONS, type HttpClient, type RequestOptions } from "./HttpClient";

const keyResponseSchema = z.object({ key: z.string() });

/** A captive portal answers with its own page and status 200. */
async function readImageBody(response: HttpResponse): Promise<Bytes> {
  const contentType = response.headers.get("Content-Type");
  if (!contentType?.startsWith("image/")) throw new Error(`Expected an image, received Content-Type ${contentType}`);
  return new Uint8Array(await response.arrayBuffer());
}

export class MediaApi {
  constructor(private readonly http: HttpClient) {}

  uploadMedia(
    bytes: Bytes,
    contentType: MediaContentType,
    options?: Pick<RequestOptions, "signal" | "onUploadProgress">,
  ): Promise<{ key: string }> {
    return this.http.fetchJson(keyResponseSchema, "POST", "/media", { ...options, media: { bytes, contentType } });
  }

  downloadMedia(key: string, width?: VariantWidth): Promise<Bytes> {
    const path = `/media/${key}${width ? `?width=${width}` : ""}`;
    return this.http.fetchBody(readImageBody, "GET", path, DOWNLOAD_OPTIONS);
  }
}
