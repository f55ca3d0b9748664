import type { Instant, Partner, User, WidgetStyle } from "@lovesprig/core";

import { type Queryable, queryRow, queryRows, type Transaction } from "../../db";
import { createNotPairedError, createUnauthorizedError } from "../../errors";

export const USER_COLUMNS = `
  users.id, users.username, users.display_name AS "displayName", users.time_zone AS "timeZone",
  users.couple_id AS "coupleId", users.notify_notes AS "notifyNotes", users.notify_dates AS "notifyDates",
  users.notify_plant AS "notifyPlant", users.created_at AS "createdAt"`;

/** With `ACCOUNT_TABLES`, these columns load a user, couple and partner in one query. */
export const ACCOUNT_COLUMNS = `
  ${USER_COLUMNS}, greatest(users.premium_until, users.granted_until) AS "premiumUntil",
  users.premium_until AS "paidUntil", users.premium_will_renew AS "willRenew",
  users.ended_couple_id AS "endedCoupleId", couples.inviter_id = users.id AS "isInviter",
  couples.widget_style AS "widgetStyle", couples.created_at AS "pairedAt", partner.id AS "partnerId",
  partner.display_name AS "partnerName", partner.time_zone AS "partnerTimeZone",
  greatest(partner.premium_until, partner.granted_until) AS "partnerPremiumUntil",
  CASE WHEN partner.premium_will_renew THEN partner.premium_until END AS "partnerRenewsAt"`;

export const ACCOUNT_TABLES = `
  users LEFT JOIN couples ON couples.id = users.couple_id
  LEFT JOIN users partner ON partner.couple_id = users.couple_id AND partner.id <> users.id`;

/** An active couple as stored, from the perspective of one member. */
export type StoredCouple = {
  id: string;
  memberIds: [inviterId: string, inviteeId: string];
  partner: Omit<Partner, "utcOffsetMinutes">;
  partnerPremiumUntil: Instant | null;
  partnerRenewsAt: Instant | null;
  widgetStyle: WidgetStyle;
  createdAt: Instant;
};

export type Account = {
  user: User;
  /** The later end of the user's own purchase and grant. It may have passed. */
  premiumUntil: Instant | null;
  /** `paidUntil` and `willRenew` describe the purchase alone. */
  paidUntil: Instant | null;
  willRenew: boolean;
  couple: StoredCouple | null;
  endedCoupleId: string | null;
};
export type Member = Account & { couple: StoredCouple };

/** The couple and partner columns are null when `coupleId` is. */
export type AccountRow = User &
  Pick<Account, "premiumUntil" | "paidUntil" | "willRenew" | "endedCoupleId"> &
  Pick<StoredCouple, "partnerPremiumUntil" | "partnerRenewsAt" | "widgetStyle"> & {
    isInviter: boolean;
    pairedAt: Instant;
    partnerId: string;
    partnerName: string;
    partnerTimeZone: string;
  };

export function mapAccountRow(row: AccountRow): Account {
  const { id, username, displayName, timeZone, coupleId, notifyNotes, notifyDates, notifyPlant, createdAt } = row;
  return {
    user: { id, username, displayName, timeZone, coupleId, notifyNotes, notifyDates, notifyPlant, createdAt },
    premiumUntil: row.premiumUntil,
    paidUntil: row.paidUntil,
    willRenew: row.willRenew,
    endedCoupleId: row.endedCoupleId,
    couple: coupleId
      ? {
          id: coupleId,
          memberIds: row.isInviter ? [id, row.partnerId] : [row.partnerId, id],
          partner: { id: row.partnerId, displayName: row.partnerName, timeZone: row.partnerTimeZone },
          partnerPremiumUntil: row.partnerPremiumUntil,
          partnerRenewsAt: row.partnerRenewsAt,
          widgetStyle: row.widgetStyle,
          createdAt: row.pairedAt,
        }
      : null,
  };
}

/** Throws `UNAUTHORIZED` if the user has been deleted since the request was authenticated. */
export async function getAccount(database: Queryable, userId: string): Promise<Account> {
  const row = await queryRow<AccountRow>(
    database,
    `SELECT ${ACCOUNT_COLUMNS} FROM ${ACCOUNT_TABLES} WHERE users.id = $1`,
    [userId],
  );
  if (!row) throw createUnauthorizedError();
  return mapAccountRow(row);
}

export function isPaired(account: Account): account is Member {
  return account.couple !== null;
}

export function assertPaired(account: Account): asserts account is Member {
  if (!isPaired(account)) throw createNotPairedError();
}

export async function lockUsers(transaction: Transaction, userIds: string[]): Promise<void> {
  await queryRows(transaction, "SELECT FROM users WHERE id = ANY($1) ORDER BY id FOR NO KEY UPDATE", [userIds]);
}
