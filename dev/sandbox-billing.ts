import type { Billing } from "@/services/platform";
import { FakeBilling, type FakeBillingOptions } from "@/test/fakes/FakeBilling";

import { DEV_ROUTES } from "./dev-routes";

/** Purchases and cancellations go to the dev server's sandbox, which posts them to the API as signed events. */
export function createSandboxBilling(options: Omit<FakeBillingOptions, "reportChange">): Billing {
  return new FakeBilling({
    ...options,
    reportChange: (json) => options.api.sendRequest("PUT", DEV_ROUTES.subscription, { json }),
  });
}
