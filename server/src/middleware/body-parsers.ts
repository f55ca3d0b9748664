import { MAX_JSON_BODY_BYTES } from "@lovesprig/core";
import express, { type Request, type RequestHandler } from "express";

import { ApiError, createBodySizeError } from "../errors";

/** Without `fatal`, invalid bytes would become U+FFFD, and damaged text would be stored. */
const utf8Decoder = new TextDecoder("utf-8", { fatal: true });
const readSmallBody = express.raw({ limit: MAX_JSON_BODY_BYTES, inflate: false, type: () => true });

/** Returns the declared length, or `maxBytes` without one. Throws for a body that its headers already rule out. */
export function getBodyLength({ headers }: Request, maxBytes: number): number {
  const length = Number(headers["content-length"] ?? maxBytes);
  if (length > maxBytes) throw createBodySizeError(maxBytes);
  if (!/^(identity)?$/i.test(headers["content-encoding"] ?? "")) {
    throw new ApiError("VALIDATION_FAILED", "Content-Encoding: Expected identity");
  }
  return length;
}

function parseJsonBytes(bytes: Buffer, request: Request): unknown {
  if (!request.is("json") || /charset=(?!"?utf-8)/i.test(request.get("Content-Type") ?? "")) {
    throw new ApiError("VALIDATION_FAILED", "Content-Type: Expected application/json in UTF-8");
  }
  try {
    return JSON.parse(utf8Decoder.decode(bytes));
  } catch {
    // The original message can quote the body.
    throw new ApiError("VALIDATION_FAILED", "body: Expected JSON in UTF-8");
  }
}

/**
 * Unlike `express.raw`, it drops what it has read as soon as `signal` aborts, and keeps the connection open for the
 * response. The rest of a refused body is discarded as it arrives. `signal` must abort if the connection closes.
 */
export function readBody(
  request: Request,
  maxBytes: number,
  signal: AbortSignal,
  onChunk: (chunkBytes: number, receivedBytes: number) => void,
): Promise<Buffer> {
  return new Promise((resolve, reject) => {
    signal.throwIfAborted();
    const chunks: Buffer[] = [];
    let receivedBytes = 0;

    function handleChunk(chunk: Buffer): void {
      chunks.push(chunk);
      receivedBytes += chunk.length;
      if (receivedBytes > maxBytes) stopReading();
      else onChunk(chunk.length, receivedBytes);
    }

    function stopReading(): void {
      request.off("data", handleChunk).off("end", stopReading);
      signal.removeEventListener("abort", stopReading);
      if (signal.aborted) reject(signal.reason);
      else if (receivedBytes > maxBytes) reject(createBodySizeError(maxBytes));
      else resolve(Buffer.concat(chunks));
      chunks.length = 0;
    }

    request.on("data", handleChunk).on("end", stopReading);
    signal.addEventListener("abort", stopReading);
  });
}

/** Reads a small body into `request.body`, unless admission control has read the body within the route's own limit. */
export const readRawBody: RequestHandler = (request, response, next) => {
  if (request.body) return next();
  // `readSmallBody` alone would read the whole of an oversized body before it refuses it.
  getBodyLength(request, MAX_JSON_BODY_BYTES);
  readSmallBody(request, response, next);
};

export const parseJsonBody: RequestHandler = async (request, response, next) => {
  const error = await new Promise((resolve) => readRawBody(request, response, resolve));
  if (!error) request.body = request.body?.length ? parseJsonBytes(request.body, request) : undefined;
  next(error);
};

export function getRawBody(request: Request): Buffer {
  return request.body ?? Buffer.alloc(0);
}
