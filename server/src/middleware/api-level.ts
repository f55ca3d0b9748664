import { API_LEVEL } from "@lovesprig/core";
import type { RequestHandler } from "express";

import { ApiError } from "../errors";

const LEVEL_PREFIX_PATTERN = /^\/v(\d{1,4})(?=\/)/;

/** Removes the path prefix that names the API level which a request needs, and refuses a level above this server's. */
export const checkApiLevel: RequestHandler = (request, _response, next) => {
  const apiLevel = Number(LEVEL_PREFIX_PATTERN.exec(request.url)?.[1] ?? 1);
  if (apiLevel > API_LEVEL)
    throw new ApiError("UNAVAILABLE", `The request needs API level ${apiLevel}; this instance has level ${API_LEVEL}`);
  request.url = request.originalUrl = request.url.replace(LEVEL_PREFIX_PATTERN, "");
  next();
};
