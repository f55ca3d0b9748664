import compression from "compression";
import type { RequestHandler } from "express";
import { constants } from "node:zlib";

/** A smaller body fits in one packet. This includes every response that carries a token or a recovery key. */
const MIN_BODY_BYTES = 1024;

/** The lowest levels take a quarter of the default levels' time for strokes, and give at most a tenth more bytes. */
export const compressResponse: RequestHandler = compression({
  threshold: MIN_BODY_BYTES,
  level: constants.Z_BEST_SPEED,
  brotli: { params: { [constants.BROTLI_PARAM_QUALITY]: 2, [constants.BROTLI_PARAM_LGWIN]: 16 } },
});
