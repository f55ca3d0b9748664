import { billingEventSchema } from "@lovesprig/core";
import { json, Router } from "express";

import { parseInput } from "../../server/src/lib/validation";
import { createAuthenticator, getSession } from "../../server/src/middleware/authentication";
import type { RunningServer } from "../../server/src/server";
import { sendBillingEvent, TEST_BILLING_SECRET } from "../../test/support/test-server";
import { DEV_ROUTES } from "../dev-routes";

/** The fake `Billing` never opens these URLs. */
export const SANDBOX_BILLING_VARIABLES = {
  LOVESPRIG_BILLING_SECRET: TEST_BILLING_SECRET,
  LOVESPRIG_BILLING_PRICE_LABEL: "$3.99 a month",
  LOVESPRIG_BILLING_CHECKOUT_URL: "https://billing.invalid/checkout/{userId}",
  LOVESPRIG_BILLING_MANAGE_URL: "https://billing.invalid/manage/{userId}",
};

/** Acts as the billing provider: it posts the caller's new subscription state, signed, to `POST /billing/events`. */
export function createBillingSandbox(server: RunningServer): Router {
  const { context } = server;
  return Router().put(DEV_ROUTES.subscription, createAuthenticator(context), json(), async (request, response) => {
    const event = {
      ...request.body,
      userId: getSession(response).user.id,
      occurredAt: context.clock.getNow().toISOString(),
    };
    await sendBillingEvent(server, parseInput(billingEventSchema, event));
    response.status(204).end();
  });
}
