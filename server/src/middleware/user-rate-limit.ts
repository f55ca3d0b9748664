import type { RequestHandler } from "express";

import { getSession } from "./authentication";
import type { Context } from "../lib/context";
import { type RateLimitName, reserveAttempt } from "../lib/rate-limits";

/** Counts every request of the authenticated user against the limit `name`. */
export function createUserRateLimit(context: Context, name: RateLimitName): RequestHandler {
  return async (_request, response, next) => {
    await reserveAttempt(context.rateLimiters[name], getSession(response).user.id);
    next();
  };
}
