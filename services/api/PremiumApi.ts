import { billingStatusSchema, type BillingStatus } from "@lovesprig/core";

import type { HttpClient } from "./HttpClient";

export class PremiumApi {
  constructor(private readonly http: HttpClient) {}

  getBillingStatus(): Promise<BillingStatus> {
    return this.http.fetchJson(billingStatusSchema, "GET", "/billing/status");
  }
}
