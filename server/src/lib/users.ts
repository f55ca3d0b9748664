import type { Instant, Partner, UpdateUserRequest, User, WidgetStyle } from "@lovesprig/core";

import { type Queryable, queryRequiredRow, queryRow, queryRows, runTransaction, type Transaction } from "../db";
import type { Context } from "./context";
import { createNotPairedError, createUnauthorizedError } from "./errors";
import { publishEvents } from "./realtime/notifications";

export const USER_COLUMNS = `
  users.id, users.username, users.display_name AS "displayName", users.time_zone AS "timeZone",
  users.couple_id AS "coupleId", users.notify_notes AS "notifyNotes", users.notify_dates AS "notifyDates",
  users.notify_plant AS "notifyPlant", users.created_at AS "createdAt"`;

/** An active couple as stored, from the perspective of one member. */
export type StoredCouple = {
  id: string;
  memberIds: [inviterId: string, inviteeId: string];
  partner: Omit<Partner, "utcOffsetMinutes">;
  partnerPremiumUntil: Instant | null;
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
};
export type Member = Account & { couple: StoredCouple };

/** The couple and partner columns are null when `coupleId` is. */
type AccountRow = User &
  Pick<Account, "premiumUntil" | "paidUntil" | "willRenew"> &
  Pick<StoredCouple, "partnerPremiumUntil" | "widgetStyle"> & {
    isInviter: boolean;
    pairedAt: Instant;
    partnerId: string;
    partnerName: string;
    partnerTimeZone: string;
  };

function mapAccountRow(row: AccountRow): Account {
  const { id, username, displayName, timeZone, coupleId, notifyNotes, notifyDates, notifyPlant, createdAt } = row;
  return {
    user: { id, username, displayName, timeZone, coupleId, notifyNotes, notifyDates, notifyPlant, createdAt },
    premiumUntil: row.premiumUntil,
    paidUntil: row.paidUntil,
    willRenew: row.willRenew,
    couple: coupleId
      ? {
          id: coupleId,
          memberIds: row.isInviter ? [id, row.partnerId] : [row.partnerId, id],
          partner: { id: row.partnerId, displayName: row.partnerName, timeZone: row.partnerTimeZone },
          partnerPremiumUntil: row.partnerPremiumUntil,
          widgetStyle: row.widgetStyle,
          createdAt: row.pairedAt,
        }
      : null,
  };
}

/** Returns a function that loads a user, couple and partner in one query. `userIdSql` derives the user id from `$1`. */
export function createAccountFinder(userIdSql: string): (database: Queryable, key: string) => Promise<Account | null> {
  const text = `
    SELECT ${USER_COLUMNS}, greatest(users.premium_until, users.granted_until) AS "premiumUntil",
      users.premium_until AS "paidUntil", users.premium_will_renew AS "willRenew",
      couples.inviter_id = users.id AS "isInviter", couples.widget_style AS "widgetStyle",
      couples.created_at AS "pairedAt", partner.id AS "partnerId", partner.display_name AS "partnerName",
      partner.time_zone AS "partnerTimeZone",
      greatest(partner.premium_until, partner.granted_until) AS "partnerPremiumUntil"
    FROM users
    LEFT JOIN couples ON couples.id = users.couple_id
    LEFT JOIN users partner ON partner.couple_id = users.couple_id AND partner.id <> users.id
    WHERE users.id = (${userIdSql})`;
  return async (database, key) => {
    const row = await queryRow<AccountRow>(database, text, [key]);
    return row && mapAccountRow(row);
  };
}

const findAccountById = createAccountFinder("$1");

/** Throws `UNAUTHORIZED` if the user has been deleted since the request was authenticated. */
export async function getAccount(database: Queryable, userId: string): Promise<Account> {
  const account = await findAccountById(database, userId);
  if (!account) throw createUnauthorizedError();
  return account;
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

export function updateUser({ pool }: Context, userId: string, changes: UpdateUserRequest): Promise<User> {
  return runTransaction(pool, async (transaction) => {
    await lockUsers(transaction, [userId]);
    const { user: previous, couple } = await getAccount(transaction, userId);
    const { displayName, timeZone, notifyNotes, notifyDates, notifyPlant } = { ...previous, ...changes };
    if (couple && (displayName !== previous.displayName || timeZone !== previous.timeZone)) {
      await publishEvents(transaction, couple, [{ type: "couple.updated" }]);
    }
    return queryRequiredRow<User>(
      transaction,
      `UPDATE users SET display_name = $2, time_zone = $3, notify_notes = $4, notify_dates = $5, notify_plant = $6
       WHERE id = $1 RETURNING ${USER_COLUMNS}`,
      [userId, displayName, timeZone, notifyNotes, notifyDates, notifyPlant],
    );
  });
}
