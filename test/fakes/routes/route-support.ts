import { CODE_ALPHABET, type User } from "@lovesprig/core";
import { randomInt } from "node:crypto";

import type { InMemoryDatabase } from "@/test/fakes/InMemoryDatabase";

export type PublicRequest = { database: InMemoryDatabase; body: unknown };
export type SessionRequest = PublicRequest & { user: User; token: string; id: string; query: Record<string, string> };
export type RouteResult = [status: number, body?: unknown];

/** A handler that returns nothing responds with 204. */
export type SessionRoutes = Record<string, (request: SessionRequest) => RouteResult | void>;

export function createCode(length: number) {
  return Array.from({ length }, () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)]).join("");
}
