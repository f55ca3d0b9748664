import {
  applyStreakTimeZones,
  evaluatePlant,
  type StoredPlant,
  type UpdateUserRequest,
  type User,
} from "@lovesprig/core";
import { isDeepStrictEqual } from "node:util";

import { queryRow, queryRows, runTransaction, type Transaction } from "../../db";
import type { Context } from "../context";
import { PLANT_COLUMN, storePlant } from "../couple/stored-plants";
import { publishEvents } from "../events/notifications";
import { getAccount, lockUsers, type StoredCouple } from "../users/users";

async function extendStreak(
  transaction: Transaction,
  couple: StoredCouple,
  plant: StoredPlant,
  timeZone: string,
  now: Date,
): Promise<void> {
  const streakHistory = applyStreakTimeZones(plant.streakHistory, [timeZone, couple.partner.timeZone]);
  if (isDeepStrictEqual(streakHistory, plant.streakHistory)) return;
  const storedPlant = { ...plant, streakHistory };
  await storePlant(transaction, couple.id, storedPlant);
  await publishEvents(transaction, couple, [{ type: "plant.updated", plant: evaluatePlant(storedPlant, now) }]);
}

export function updateUser({ pool, clock }: Context, userId: string, changes: UpdateUserRequest): Promise<User> {
  return runTransaction(pool, async (transaction) => {
    const lockedCouple = await queryRow<{ id: string; plant: StoredPlant }>(
      transaction,
      `SELECT id, ${PLANT_COLUMN} FROM couples WHERE id = (SELECT couple_id FROM users WHERE id = $1) FOR NO KEY UPDATE`,
      [userId],
    );
    await lockUsers(transaction, [userId]);
    const { user: previous, couple } = await getAccount(transaction, userId);
    const user = { ...previous, ...changes };
    if (isDeepStrictEqual(user, previous)) return user;

    const { displayName, timeZone, notifyNotes, notifyDates, notifyPlant } = user;
    await queryRows(
      transaction,
      `UPDATE users SET display_name = $2, time_zone = $3, notify_notes = $4, notify_dates = $5, notify_plant = $6
       WHERE id = $1`,
      [userId, displayName, timeZone, notifyNotes, notifyDates, notifyPlant],
    );
    const isVisibleToPartner = displayName !== previous.displayName || timeZone !== previous.timeZone;
    const recipients = couple && isVisibleToPartner ? couple : { memberIds: [userId] };
    await publishEvents(transaction, recipients, [{ type: "couple.updated" }]);
    if (couple && couple.id === lockedCouple?.id && timeZone !== previous.timeZone)
      await extendStreak(transaction, couple, lockedCouple.plant, timeZone, clock.getNow());
    return user;
  });
}
