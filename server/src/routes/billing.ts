import { Router } from "express";

import type { Context } from "../lib/context";
import { applyBillingEvent, getBillingStatus, verifyBillingEvent } from "../lib/premium/billing";
import { createAuthenticator, getSession } from "../middleware/authentication";
import { getRawBody, readRawBody } from "../middleware/body-parsers";

export function createBillingRouter(context: Context): Router {
  return Router()
    .get("/status", createAuthenticator(context), (_request, response) => {
      response.json(getBillingStatus(context, getSession(response)));
    })
    .post("/events", readRawBody, async (request, response) => {
      await applyBillingEvent(context, verifyBillingEvent(context, getRawBody(request), request.headers));
      response.status(204).end();
    });
}
