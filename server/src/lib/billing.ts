import {
  type BillingEvent,
  billingEventSchema,
  type BillingStatus,
  DAY_MS,
  type Instant,
  isPremiumActive,
} from "@lovesprig/core";
import type { IncomingHttpHeaders } from "node:http";
import type { Pool } from "pg";
import { Webhook } from "standardwebhooks";

import { queryRow, runTransaction } from "../db";
import type { Context } from "./context";
import { ApiError } from "./errors";
import { publishEvents } from "./realtime/notifications";
import { type Account, getAccount } from "./users";
import { parseInput } from "./validation";

export function getBillingStatus(
  { config, clock }: Context,
  { user, premiumUntil, willRenew }: Account,
): BillingStatus {
  const { offer, manageUrl } = config.billing;
  const expandUrl = (template: string): string => template.replaceAll("{userId}", user.id);
  return {
    offer: offer && { ...offer, checkoutUrl: expandUrl(offer.checkoutUrl) },
    subscription:
      premiumUntil && isPremiumActive(premiumUntil, clock.getNow())
        ? { premiumUntil, willRenew, manageUrl: manageUrl && expandUrl(manageUrl) }
        : null,
  };
}

function createSignatureError(): ApiError {
  return new ApiError("INVALID_SIGNATURE", "The webhook signature or timestamp is invalid");
}

/** Checks the Standard Webhooks signature of `body`, then parses it. */
export function verifyBillingEvent({ config }: Context, body: Buffer, headers: IncomingHttpHeaders): BillingEvent {
  if (!config.billing.secret) throw createSignatureError();
  let payload: unknown;
  try {
    payload = new Webhook(config.billing.secret).verify(body, headers as Record<string, string>);
  } catch (error) {
    throw error instanceof SyntaxError
      ? new ApiError("VALIDATION_FAILED", "body: Expected JSON")
      : createSignatureError();
  }
  return parseInput(billingEventSchema, payload);
}

/** Returns false, with no effect, for an unknown user or an event that is not later than the stored one. */
export function applyBillingEvent(pool: Pool, event: BillingEvent): Promise<boolean> {
  return runTransaction(pool, async (transaction) => {
    const row = await queryRow(
      transaction,
      `UPDATE users SET premium_until = $2, premium_will_renew = $3, billing_occurred_at = $4
       WHERE id = $1 AND (billing_occurred_at IS NULL OR billing_occurred_at < $4) RETURNING 1`,
      [event.userId, event.premiumUntil && new Date(event.premiumUntil), event.willRenew, new Date(event.occurredAt)],
    );
    if (!row) return false;
    const { couple } = await getAccount(transaction, event.userId);
    if (couple) await publishEvents(transaction, couple, [{ type: "couple.updated" }]);
    return true;
  });
}

/** Applies a billing event that occurs now and does not renew. Returns its `premiumUntil`, null for 0 days. */
export async function grantPremium(
  { pool, clock }: Pick<Context, "pool" | "clock">,
  username: string,
  dayCount: number,
): Promise<Instant | null> {
  const user = await queryRow<{ id: string }>(pool, "SELECT id FROM users WHERE username = $1", [username]);
  if (!user) throw new Error(`No user has the username "${username}"`);
  const now = clock.getNow();
  const premiumUntil = dayCount > 0 ? new Date(now.getTime() + dayCount * DAY_MS).toISOString() : null;
  const event = { userId: user.id, premiumUntil, willRenew: false, occurredAt: now.toISOString() };
  if (!(await applyBillingEvent(pool, event))) {
    throw new Error(`Nothing changed: "${username}" has a billing event whose occurredAt is after ${event.occurredAt}`);
  }
  return premiumUntil;
}
