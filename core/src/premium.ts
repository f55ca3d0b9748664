import { z } from "zod";

import { DAY_MS, FREE_HISTORY_DAYS } from "./limits";
import { idSchema, type Instant, instantSchema } from "./scalars";

export type Offer = { priceLabel: string; checkoutUrl: string };
export type Subscription = { premiumUntil: Instant; willRenew: boolean; manageUrl: string | null };
export type BillingStatus = { offer: Offer | null; subscription: Subscription | null };

export const billingEventSchema = z.object({
  userId: idSchema,
  premiumUntil: instantSchema.nullable(),
  willRenew: z.boolean(),
  occurredAt: instantSchema,
});

export type BillingEvent = z.infer<typeof billingEventSchema>;

export function isPremiumActive(premiumUntil: Instant | null, now: Date): boolean {
  return premiumUntil !== null && Date.parse(premiumUntil) > now.getTime();
}

/** Without premium, a note created before the returned instant is locked. */
export function getFreeHistoryStart(now: Date): Date {
  return new Date(now.getTime() - FREE_HISTORY_DAYS * DAY_MS);
}
