import type { Subscription } from "@lovesprig/core";

import type { SessionRoutes } from "./route-support";

export const PREMIUM_ROUTES: SessionRoutes = {
  "GET /billing/status": ({ database, user }) => [
    200,
    { offer: database.offer, subscription: database.getActiveSubscription(user.id) },
  ],
  // Replaces the payment provider and its signed event.
  "PUT /sandbox/subscription": ({ database, user, body }) => {
    const { premiumUntil, willRenew } = body as Subscription;
    database.setSubscription(user, premiumUntil, willRenew);
  },
};
