import type { RequestHandler, Response } from "express";
import type { IncomingMessage } from "node:http";

import { createUnauthorizedError } from "../errors";
import type { Context } from "../lib/context";
import { authenticateToken, type Session, type TokenScope } from "../lib/users/sessions";
import { assertPaired, type Member } from "../lib/users/users";

export function readBearerToken(request: IncomingMessage): string | undefined {
  return request.headers.authorization?.match(/^Bearer +(\S+)$/i)?.[1];
}

export function createAuthenticator(context: Context, scope: TokenScope = "session"): RequestHandler {
  return async (request, response, next) => {
    const token = readBearerToken(request);
    if (!token) throw createUnauthorizedError();
    response.locals.session = await authenticateToken(context, scope, token);
    next();
  };
}

export function getSession(response: Response): Session {
  const session: Session | undefined = response.locals.session;
  if (!session) throw new Error("getSession requires a route that is mounted behind createAuthenticator");
  return session;
}

export function getMember(response: Response): Member {
  const session = getSession(response);
  assertPaired(session);
  return session;
}

/** Refuses an unpaired caller before the request body is read. */
export const requireCouple: RequestHandler = (_request, response, next) => {
  assertPaired(getSession(response));
  next();
};
