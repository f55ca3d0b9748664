import { isPremiumActive, type Offer, type Subscription } from "@lovesprig/core";
import { openURL } from "expo-linking";

import type { Billing, BillingClient, Clock } from "@/services/platform";

/** The server supplies `url`; any other scheme could start another app or a phone call. */
async function openPaymentPage(url: string | null | undefined): Promise<void> {
  if (!url || !/^https:\/\//i.test(url)) throw new Error(`Expected an HTTPS billing URL, received ${url}`);
  await openURL(url);
}

/** Payment happens on the operator's own pages, whose provider then posts a signed event to the server. */
export function createBilling(api: BillingClient["premium"], clock: Pick<Clock, "getNow">): Billing {
  const getOffer = async (): Promise<Offer | null> => (await api.getBillingStatus()).offer;
  const getStatus = async (): Promise<Subscription | null> => (await api.getBillingStatus()).subscription;
  return {
    getOffer,
    getStatus,
    async purchaseSubscription() {
      const offer = await getOffer();
      if (!offer) return "refused";
      await openPaymentPage(offer.checkoutUrl);
      return "pending";
    },
    restorePurchases: async () => isPremiumActive((await getStatus())?.premiumUntil ?? null, clock.getNow()),
    manageSubscription: async () => openPaymentPage((await getStatus())?.manageUrl),
  };
}
