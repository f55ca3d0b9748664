import { DAY_MS, isPremiumActive, type BillingEvent, type Offer, type Subscription } from "@lovesprig/core";

import type { Billing, BillingClient, Clock, PurchaseResult } from "@/services/platform";

const BILLING_PERIOD_MS = 30 * DAY_MS;

export type SubscriptionChange = Pick<BillingEvent, "premiumUntil" | "willRenew">;

export type FakeBillingOptions = {
  api: BillingClient;
  clock: Pick<Clock, "getNow">;
  getPurchaseResult: () => PurchaseResult;
  /** Acts as the provider: reports the signed-in user's new subscription state to the server. */
  reportChange: (change: SubscriptionChange) => Promise<unknown>;
};

/** Grants or refuses a purchase without a payment provider. */
export class FakeBilling implements Billing {
  constructor(private readonly options: FakeBillingOptions) {}

  async getOffer(): Promise<Offer | null> {
    return (await this.options.api.premium.getBillingStatus()).offer;
  }

  async getStatus(): Promise<Subscription | null> {
    return (await this.options.api.premium.getBillingStatus()).subscription;
  }

  async purchaseSubscription(): Promise<PurchaseResult> {
    const { clock, getPurchaseResult, reportChange } = this.options;
    const result = getPurchaseResult();
    const premiumUntil = new Date(clock.getNow().getTime() + BILLING_PERIOD_MS).toISOString();
    if (result === "granted") await reportChange({ premiumUntil, willRenew: true });
    return result;
  }

  async restorePurchases(): Promise<boolean> {
    return isPremiumActive((await this.getStatus())?.premiumUntil ?? null, this.options.clock.getNow());
  }

  /** Cancels a renewing subscription, and resumes a cancelled one. */
  async manageSubscription(): Promise<void> {
    const subscription = await this.getStatus();
    if (subscription)
      await this.options.reportChange({ premiumUntil: subscription.premiumUntil, willRenew: !subscription.willRenew });
  }
}
