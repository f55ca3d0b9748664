import {
  type BillingEvent,
  billingEventSchema,
  type BillingStatus,
  DAY_MS,
  type Instant,
  isPremiumActive,
  MINUTE_MS,
} from "@lovesprig/core";
import type { IncomingHttpHeaders } from "node:http";
import { isDeepStrictEqual } from "node:util";
import { Webhook } from "standardwebhooks";

import { queryRow, queryRows, runTransaction, type Transaction } from "../../db";
import { ApiError } from "../../errors";
import type { Context } from "../context";
import { publishEvents } from "../events/notifications";
import { type Account, getAccount } from "../users/users";
import { parseInput } from "../validation";

/** The tolerance for the provider's clock, which Standard Webhooks also applies to `webhook-timestamp`. */
const MAX_CLOCK_SKEW_MS = 5 * MINUTE_MS;

type PurchaseState = Pick<BillingEvent, "premiumUntil" | "willRenew">;
/** `tiedStates` are those of the earlier events that have the same `occurredAt`. */
type PurchaseRow = PurchaseState & { occurredAt: Instant | null; tiedStates: PurchaseState[] };
type EventOutcome = "applied" | "unknownUser" | "stale" | "duplicate";

export function getBillingStatus(
  { config, clock }: Context,
  { user, premiumUntil, paidUntil, willRenew }: Account,
): BillingStatus {
  const { offer, manageUrl } = config.billing;
  const now = clock.getNow();
  const expandUrl = (template: string): string => template.replaceAll("{userId}", user.id);
  return {
    offer: offer && { ...offer, checkoutUrl: expandUrl(offer.checkoutUrl) },
    subscription:
      premiumUntil && isPremiumActive(premiumUntil, now)
        ? {
            premiumUntil,
            willRenew: willRenew && isPremiumActive(paidUntil, now),
            manageUrl: manageUrl && expandUrl(manageUrl),
          }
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

async function publishPremiumChange(transaction: Transaction, userId: string): Promise<Account> {
  const account = await getAccount(transaction, userId);
  if (account.couple) await publishEvents(transaction, account.couple, [{ type: "couple.updated" }]);
  return account;
}

async function storeBillingEvent(transaction: Transaction, event: BillingEvent): Promise<EventOutcome> {
  const row = await queryRow<PurchaseRow>(
    transaction,
    `SELECT premium_until AS "premiumUntil", premium_will_renew AS "willRenew", billing_occurred_at AS "occurredAt",
       billing_tied_states AS "tiedStates"
     FROM users WHERE id = $1 FOR NO KEY UPDATE`,
    [event.userId],
  );
  if (!row) return "unknownUser";
  const { occurredAt, tiedStates, ...storedState } = row;
  const intervalMs = occurredAt ? Date.parse(event.occurredAt) - Date.parse(occurredAt) : Infinity;
  if (intervalMs < 0) return "stale";

  // A retry may have a new `webhook-id`, so the state identifies an event among those of one `occurredAt`.
  const premiumUntil = event.premiumUntil && new Date(event.premiumUntil);
  const state: PurchaseState = { premiumUntil: premiumUntil && premiumUntil.toISOString(), willRenew: event.willRenew };
  const earlierStates = intervalMs === 0 ? [...tiedStates, storedState] : [];
  if (earlierStates.some((earlierState) => isDeepStrictEqual(earlierState, state))) return "duplicate";

  await queryRows(
    transaction,
    `UPDATE users SET premium_until = $2, premium_will_renew = $3, billing_occurred_at = $4, billing_tied_states = $5
     WHERE id = $1`,
    [event.userId, premiumUntil, event.willRenew, new Date(event.occurredAt), JSON.stringify(earlierStates)],
  );
  await publishPremiumChange(transaction, event.userId);
  return "applied";
}

/** The greatest `occurredAt` wins, and of distinct events that tie, the later arrival. An ignored event is logged. */
export async function applyBillingEvent({ pool, clock, logger }: Context, event: BillingEvent): Promise<void> {
  const now = clock.getNow();
  if (Date.parse(event.occurredAt) > now.getTime() + MAX_CLOCK_SKEW_MS) {
    throw new ApiError(
      "VALIDATION_FAILED",
      `occurredAt: ${event.occurredAt} is in the future; the server's time is ${now.toISOString()}`,
    );
  }
  const outcome = await runTransaction(pool, (transaction) => storeBillingEvent(transaction, event));
  if (outcome !== "applied") logger.warn({ reason: outcome, event }, "Billing event ignored");
}

/** Replaces the user's grant, and leaves their purchase as it is. Returns the end of their premium, or null for none. */
export function grantPremium(
  { pool, clock }: Pick<Context, "pool" | "clock">,
  username: string,
  dayCount: number,
): Promise<Instant | null> {
  const now = clock.getNow();
  return runTransaction(pool, async (transaction) => {
    const user = await queryRow<{ id: string }>(
      transaction,
      "UPDATE users SET granted_until = $2 WHERE username = $1 RETURNING id",
      [username, dayCount > 0 ? new Date(now.getTime() + dayCount * DAY_MS) : null],
    );
    if (!user) throw new Error(`No user has the username "${username}"`);
    const { premiumUntil } = await publishPremiumChange(transaction, user.id);
    return isPremiumActive(premiumUntil, now) ? premiumUntil : null;
  });
}
