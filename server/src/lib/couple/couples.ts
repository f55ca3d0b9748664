import {
  API_LEVEL,
  FREE_WIDGET_STYLE,
  getUtcOffsetMinutes,
  isPremiumActive,
  type Couple,
  type Profile,
  type StoredPlant,
  type WidgetStyle,
} from "@lovesprig/core";

import { PLANT_COLUMN } from "./stored-plants";
import { queryRow, queryRows, runTransaction, type Transaction } from "../../db";
import { ApiError, createNotPairedError } from "../../errors";
import type { Context } from "../context";
import { publishEvents } from "../events/notifications";
import { isPaired, lockUsers, type Account, type Member, type StoredCouple } from "../users/users";

type Premium = Pick<Couple, "premiumUntil" | "premiumPayerId">;

export type LockedCouple = { plant: StoredPlant; revision: number; lastNoteOrdinal: number; widgetStyle: WidgetStyle };

/** Returns the active subscription that ends last. The inviter's wins a tie, so both members see one payer. */
function getPremium({ user, couple, premiumUntil: ownPremiumUntil }: Member, now: Date): Premium {
  let premium: Premium = { premiumUntil: null, premiumPayerId: null };
  for (const memberId of couple.memberIds) {
    const premiumUntil = memberId === user.id ? ownPremiumUntil : couple.partnerPremiumUntil;
    if (isPremiumActive(premiumUntil, new Date(premium.premiumUntil ?? now))) {
      premium = { premiumUntil, premiumPayerId: memberId };
    }
  }
  return premium;
}

export function hasPremium(member: Member, now: Date): boolean {
  return getPremium(member, now).premiumUntil !== null;
}

export function serializeCouple(member: Member, now: Date): Couple {
  const { id, memberIds, partner, partnerPremiumUntil, partnerRenewsAt, widgetStyle, createdAt } = member.couple;
  const premium = getPremium(member, now);
  return {
    id,
    memberIds,
    partner: { ...partner, utcOffsetMinutes: getUtcOffsetMinutes(now, partner.timeZone) },
    ...premium,
    partnerSubscription:
      partnerPremiumUntil && isPremiumActive(partnerPremiumUntil, now)
        ? { premiumUntil: partnerPremiumUntil, willRenew: isPremiumActive(partnerRenewsAt, now) }
        : null,
    widgetStyle: premium.premiumUntil ? widgetStyle : FREE_WIDGET_STYLE,
    status: "active",
    createdAt,
  };
}

export function getProfile(account: Account, now: Date): Profile {
  const { user, endedCoupleId } = account;
  return { user, couple: isPaired(account) ? serializeCouple(account, now) : null, endedCoupleId, apiLevel: API_LEVEL };
}

/** Throws `NOT_PAIRED` if the couple has dissolved since the request was authenticated. */
export async function assertCoupleActive({ pool }: Context, { couple }: Member): Promise<void> {
  const row = await queryRow(pool, "SELECT FROM couples WHERE id = $1 AND dissolved_at IS NULL", [couple.id]);
  if (!row) throw createNotPairedError();
}

/**
 * Runs a transaction under the couple's row lock, which serialises every write to the couple's data.
 * Throws `NOT_PAIRED` if the couple has dissolved since the request was authenticated.
 */
export function runCoupleTransaction<Result>(
  { pool }: Context,
  member: Member,
  run: (transaction: Transaction, couple: LockedCouple) => Promise<Result>,
): Promise<Result> {
  return runTransaction(pool, async (transaction) => {
    const couple = await queryRow<LockedCouple>(
      transaction,
      `SELECT ${PLANT_COLUMN}, revision, last_note_ordinal AS "lastNoteOrdinal", widget_style AS "widgetStyle"
       FROM couples WHERE id = $1 AND dissolved_at IS NULL FOR NO KEY UPDATE`,
      [member.couple.id],
    );
    if (!couple) throw createNotPairedError();
    return run(transaction, couple);
  });
}

export async function setWidgetStyle(context: Context, member: Member, widgetStyle: WidgetStyle): Promise<Couple> {
  const { couple } = member;
  const now = context.clock.getNow();
  if (widgetStyle !== FREE_WIDGET_STYLE && !hasPremium(member, now)) {
    throw new ApiError("PREMIUM_REQUIRED", `widgetStyle: "${widgetStyle}" requires premium`);
  }
  await runCoupleTransaction(context, member, async (transaction, previous) => {
    if (previous.widgetStyle === widgetStyle) return;
    await queryRows(transaction, "UPDATE couples SET widget_style = $2 WHERE id = $1", [couple.id, widgetStyle]);
    await publishEvents(transaction, couple, [{ type: "couple.updated" }]);
  });
  return serializeCouple({ ...member, couple: { ...couple, widgetStyle } }, now);
}

/** Has no effect on a couple that is already dissolved. */
export async function dissolveCouple(transaction: Transaction, couple: StoredCouple, now: Date): Promise<void> {
  const row = await queryRow(
    transaction,
    "UPDATE couples SET dissolved_at = $2 WHERE id = $1 AND dissolved_at IS NULL RETURNING 1",
    [couple.id, now],
  );
  if (!row) return;
  await lockUsers(transaction, couple.memberIds);
  await queryRows(transaction, "UPDATE users SET couple_id = NULL, ended_couple_id = $1 WHERE couple_id = $1", [
    couple.id,
  ]);
  await publishEvents(transaction, couple, [{ type: "couple.dissolved" }]);
}

/** `coupleId` is the couple that the user confirmed leaving. */
export async function unpairAccount({ pool, clock }: Context, { couple }: Account, coupleId?: string): Promise<void> {
  if (!couple) return;
  if (coupleId !== undefined && coupleId !== couple.id)
    throw new ApiError("COUPLE_MISMATCH", `coupleId: Expected ${couple.id}, received ${coupleId}`);
  await runTransaction(pool, (transaction) => dissolveCouple(transaction, couple, clock.getNow()));
}
