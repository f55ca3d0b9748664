import { MAX_JSON_BODY_BYTES, MAX_MEDIA_BYTES, MAX_NOTE_BODY_BYTES } from "@lovesprig/core";
import express, { type Request, type RequestHandler } from "express";
import { isUtf8 } from "node:buffer";

import { createBodySizeError } from "../lib/errors";

/** Refuses an oversized `Content-Length` at once. `parser` alone would first read the whole body. */
function addLengthCheck(limit: number, parser: RequestHandler): RequestHandler {
  return (request, response, next) => {
    if (Number(request.headers["content-length"]) > limit) throw createBodySizeError(limit);
    parser(request, response, next);
  };
}

/** The decoder would otherwise replace invalid bytes with U+FFFD, and damaged text would be stored. */
function verifyUtf8(_request: unknown, _response: unknown, bytes: Buffer): void {
  if (!isUtf8(bytes)) throw new Error("The request body is not UTF-8");
}

function createJsonParser(limit: number): RequestHandler {
  return addLengthCheck(limit, express.json({ limit, inflate: false, verify: verifyUtf8 }));
}

function createRawParser(limit: number): RequestHandler {
  return addLengthCheck(limit, express.raw({ limit, inflate: false, type: () => true }));
}

export const parseJsonBody = createJsonParser(MAX_JSON_BODY_BYTES);
export const parseNoteBody = createJsonParser(MAX_NOTE_BODY_BYTES);
export const parseSignedBody = createRawParser(MAX_JSON_BODY_BYTES);
export const parseImageBody = createRawParser(MAX_MEDIA_BYTES);

export function getRawBody(request: Request): Buffer {
  return request.body ?? Buffer.alloc(0);
}
