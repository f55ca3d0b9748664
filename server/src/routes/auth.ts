import { createAccountSchema, deviceFieldsSchema, recoverAccountSchema, signInSchema } from "@lovesprig/core";
import { Router } from "express";

import { createAccount, deleteAccountByPassword, recoverAccount, signIn } from "../lib/account/credentials";
import type { Context } from "../lib/context";
import { revokeSession } from "../lib/users/sessions";
import { parseInput } from "../lib/validation";
import { createAuthenticator, getSession } from "../middleware/authentication";
import { parseJsonBody } from "../middleware/body-parsers";
import { getClientAddress } from "../middleware/client-address";

const accountBodySchema = createAccountSchema.extend(deviceFieldsSchema.shape);
const sessionBodySchema = signInSchema.extend(deviceFieldsSchema.shape);
const recoveryBodySchema = recoverAccountSchema.extend(deviceFieldsSchema.shape);

export function createAuthRouter(context: Context): Router {
  return Router()
    .post("/account", parseJsonBody, async (request, response) => {
      const fields = parseInput(accountBodySchema, request.body);
      response.status(201).json(await createAccount(context, fields, getClientAddress(request)));
    })
    .post("/session", parseJsonBody, async (request, response) => {
      response.json(await signIn(context, parseInput(sessionBodySchema, request.body), getClientAddress(request)));
    })
    .post("/recovery", parseJsonBody, async (request, response) => {
      const fields = parseInput(recoveryBodySchema, request.body);
      response.json(await recoverAccount(context, fields, getClientAddress(request)));
    })
    .post("/account-deletion", parseJsonBody, async (request, response) => {
      await deleteAccountByPassword(context, parseInput(signInSchema, request.body), getClientAddress(request));
      response.status(204).end();
    })
    .delete("/session", createAuthenticator(context), async (_request, response) => {
      await revokeSession(context, getSession(response));
      response.status(204).end();
    });
}
