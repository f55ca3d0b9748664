import { getFreeHistoryStart, type Note, selectWidgetMilestone, type WidgetState } from "@lovesprig/core";

import { type Queryable, queryRow } from "../../db";
import type { Context } from "../context";
import { serializeCouple } from "../couple/couples";
import { listMilestones } from "../milestones/milestones";
import { findLatestPartnerNote } from "../notes/notes";
import { getPlant } from "../plant/plants";
import { type Account, isPaired } from "../users/users";

async function countFurtherNotes(database: Queryable, latestNote: Note, now: Date): Promise<number> {
  const row = await queryRow<{ noteCount: number }>(
    database,
    `SELECT count(*)::integer AS "noteCount" FROM notes
     WHERE sender_id = $1 AND couple_id = $2 AND created_at >= $3 AND id <> $4
       AND seen_at IS NULL AND deleted_at IS NULL`,
    [latestNote.senderId, latestNote.coupleId, getFreeHistoryStart(now), latestNote.id],
  );
  return row?.noteCount ?? 0;
}

/** Resolves to null for an unpaired `account`. `milestoneId` is a choice that the phone has not uploaded yet. */
export async function getWidgetState(
  context: Context,
  account: Account,
  milestoneId: string | null,
): Promise<WidgetState | null> {
  if (!isPaired(account)) return null;
  const { pool, clock } = context;
  const now = clock.getNow();
  const { partner, premiumUntil, widgetStyle } = serializeCouple(account, now);
  const note = await findLatestPartnerNote(pool, account);
  return {
    partnerName: partner.displayName,
    hasPremium: premiumUntil !== null,
    widgetStyle,
    note,
    furtherNoteCount: note ? await countFurtherNotes(pool, note, now) : 0,
    plant: await getPlant(context, account),
    milestone: selectWidgetMilestone(await listMilestones(pool, account), milestoneId, account.user.id),
  };
}
