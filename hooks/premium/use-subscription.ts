import { DAY_MS, type Couple, type Offer, type Partner, type Subscription } from "@lovesprig/core";
import type { UseQueryResult } from "@tanstack/react-query";
import { useContext } from "react";

import { CoupleContext } from "@/hooks/couple/use-couple";
import { useClock } from "@/hooks/device/use-clock";
import { useAccountQuery } from "@/hooks/services/use-account-query";
import { useServices } from "@/hooks/services/use-services";
import { useStore } from "@/hooks/ui/use-store";
import type { PremiumService } from "@/services/premium/PremiumService";

/** A checkout that has not been paid within this time counts as abandoned. */
const PENDING_PAYMENT_TTL_MS = DAY_MS;

/** The user's own subscription; the data is null when none is active. */
export function useSubscription(): UseQueryResult<Subscription | null> {
  const { premium } = useServices();
  return useAccountQuery("subscription", () => premium.getSubscription());
}

export function useOffer(): UseQueryResult<Offer | null> {
  const { premium } = useServices();
  return useAccountQuery("offer", () => premium.getOffer());
}

export function usePremiumCommands(): Pick<
  PremiumService,
  "purchaseSubscription" | "restorePurchases" | "manageSubscription"
> {
  return useServices().premium;
}

/** Null without a couple. */
export function usePartnerSubscription(): Couple["partnerSubscription"] {
  return useContext(CoupleContext)?.couple.partnerSubscription ?? null;
}

/** The partner, if the couple's premium comes from their subscription. Usable without a couple. */
export function usePayingPartner(): Partner | null {
  const context = useContext(CoupleContext);
  return context?.hasPremium && context.couple.premiumPayerId !== context.user.id ? context.couple.partner : null;
}

export function useIsPaymentPending(): boolean {
  const { checkoutStartedAt } = useStore(useServices().preferences);
  const { now } = useClock();
  return Boolean(checkoutStartedAt && now.getTime() - Date.parse(checkoutStartedAt) < PENDING_PAYMENT_TTL_MS);
}
