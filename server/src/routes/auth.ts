import { createAccountSchema, recoverAccountSchema, signInSchema } from "@lovesprig/core";
import { Router } from "express";

import { createAccount, recoverAccount, signIn } from "../lib/account/credentials";
import type { Context } from "../lib/context";
import { revokeSession } from "../lib/users/sessions";
import { parseInput } from "../lib/validation";
import { createAuthenticator, getSession } from "../middleware/authentication";
import { parseJsonBody } from "../middleware/body-parsers";
import { getClientAddress } from "../middleware/client-address";

export function createAuthRouter(context: Context): Router {
  return Router()
    .post("/account", parseJsonBody, async (request, response) => {
      const fields = parseInput(createAccountSchema, request.body);
      response.status(201).json(await createAccount(context, fields, getClientAddress(request)));
    })
    .post("/session", parseJsonBody, async (request, response) => {
      response.json(await signIn(context, parseInput(signInSchema, request.body), getClientAddress(request)));
    })
    .post("/recovery", parseJsonBody, async (request, response) => {
      const fields = parseInput(recoverAccountSchema, request.body);
      response.json(await recoverAccount(context, fields, getClientAddress(request)));
    })
    .delete("/session", createAuthenticator(context), async (_request, response) => {
      await revokeSession(context, getSession(response));
      response.status(204).end();
    });
}
