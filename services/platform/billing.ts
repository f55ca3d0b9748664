import type { BillingStatus, Offer, Subscription } from "@lovesprig/core";

/** `pending` means that checkout continues outside the app; the provider's event completes it. */
export type PurchaseResult = "granted" | "pending" | "refused";

export interface Billing {
  getOffer(): Promise<Offer | null>;
  purchaseSubscription(): Promise<PurchaseResult>;
  /** Resolves to whether the user has an active subscription. */
  restorePurchases(): Promise<boolean>;
  /** The user's own subscription, which may have ended. */
  getStatus(): Promise<Subscription | null>;
  /** Opens the provider's page for changing or cancelling the subscription. */
  manageSubscription(): Promise<void>;
}

/** The signed-in user's access to the server. An adapter can report a purchase with `sendRequest`. */
export interface BillingClient {
  premium: { getBillingStatus(): Promise<BillingStatus> };
  sendRequest(method: string, path: string, options: { json: unknown }): Promise<void>;
}
