import { DAY_MS, isPremiumActive, type Partner, type Subscription } from "@lovesprig/core";
import type { UseQueryResult } from "@tanstack/react-query";
import { useContext } from "react";

import { useAccountQuery } from "./use-account-query";
import { useClock } from "./use-clock";
import { CoupleContext } from "./use-couple";
import { useServices } from "./use-services";
import { useStore } from "./use-store";

/** A checkout that has not been paid within this time counts as abandoned. */
const PENDING_PAYMENT_TTL_MS = DAY_MS;

/** The user's own subscription; the data is null when none is active. */
export function useSubscription(): UseQueryResult<Subscription | null> {
  const { billing, platform, preferences } = useServices();
  return useAccountQuery("subscription", async () => {
    const subscription = await billing.getStatus();
    if (!subscription || !isPremiumActive(subscription.premiumUntil, platform.clock.getNow())) return null;
    await preferences.updateFields({ checkoutStartedAt: null });
    return subscription;
  });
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
