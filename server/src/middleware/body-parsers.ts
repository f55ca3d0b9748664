import { MAX_JSON_BODY_BYTES, MAX_MEDIA_BYTES, MAX_NOTE_BODY_BYTES } from "@lovesprig/core";
import express, { type Request, type RequestHandler } from "express";
import { isUtf8 } from "node:buffer";

function createJsonParser(limit: number): RequestHandler {
  return express.json({
    limit,
    inflate: false,
    // The decoder would otherwise replace invalid bytes with U+FFFD, and damaged text would be stored.
    verify(_request, _response, bytes) {
      if (!isUtf8(bytes)) throw new Error("The request body is not UTF-8");
    },
  });
}

function createRawParser(limit: number): RequestHandler {
  return express.raw({ limit, inflate: false, type: () => true });
}

export const parseJsonBody = createJsonParser(MAX_JSON_BODY_BYTES);
export const parseNoteBody = createJsonParser(MAX_NOTE_BODY_BYTES);
export const parseSignedBody = createRawParser(MAX_JSON_BODY_BYTES);
export const parseImageBody = createRawParser(MAX_MEDIA_BYTES);

export function getRawBody(request: Request): Buffer {
  return request.body ?? Buffer.alloc(0);
}
