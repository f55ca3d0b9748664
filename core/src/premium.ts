import * as z from "zod";

import { DAY_MS, FREE_HISTORY_DAYS } from "./limits";
import { idSchema, type Instant, instantSchema } from "./scalars";

const offerSchema = z.object({ priceLabel: z.string(), checkoutUrl: z.string() });
const subscriptionSchema = z.object({
  premiumUntil: instantSchema,
  willRenew: z.boolean(),
  manageUrl: z.string().nullable(),
});
export const billingStatusSchema = z.object({
  offer: offerSchema.nullable(),
  subscription: subscriptionSchema.nullable(),
});

export type Offer = z.infer<typeof offerSchema>;
export type Subscription = z.infer<typeof subscriptionSchema>;
export type BillingStatus = z.infer<typeof billingStatusSchema>;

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
