import { isPremiumActive, type Partner, type Subscription } from "@lovesprig/core";
import type { UseQueryResult } from "@tanstack/react-query";
import { useContext } from "react";

import { useAccountQuery } from "./use-account-query";
import { CoupleContext } from "./use-couple";
import { useServices } from "./use-services";

/** The user's own subscription; the data is null when none is active. */
export function useSubscription(): UseQueryResult<Subscription | null> {
  const { billing, platform } = useServices();
  return useAccountQuery("subscription", async () => {
    const subscription = await billing.getStatus();
    return subscription && isPremiumActive(subscription.premiumUntil, platform.clock.getNow()) ? subscription : null;
  });
}

/** The partner, if the couple's premium comes from their subscription. Usable without a couple. */
export function usePayingPartner(): Partner | null {
  const context = useContext(CoupleContext);
  return context?.hasPremium && context.couple.premiumPayerId !== context.user.id ? context.couple.partner : null;
}
