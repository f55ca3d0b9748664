import { CANVAS_INVITATION_INTERVAL_MS, SECOND_MS, type CanvasStatus } from "@lovesprig/core";

import { IS_PRESENT_SQL, IS_VISIBLE_SQL } from "./canvas-rows";
import { queryRequiredRow, queryRow, queryRows, type Transaction } from "../../db";
import type { Context } from "../context";
import { runCoupleTransaction } from "../couple/couples";
import { publishEvents } from "../events/notifications";
import type { Member } from "../users/users";

export const VISIT_RENEWAL_INTERVAL_MS = 25 * SECOND_MS;
const VISIT_TTL_MS = 60 * SECOND_MS;

const SELECT_STATUS = `
  WITH own AS (SELECT seen_revision, seen_at FROM canvas_members WHERE couple_id = $1 AND user_id = $3)
  SELECT ${IS_PRESENT_SQL} AS "isPartnerPresent",
    EXISTS (
      SELECT FROM canvas_elements WHERE couple_id = $1 AND author_id = $2 AND ${IS_VISIBLE_SQL} AND field <> 'paper'
        AND stack_index > coalesce((SELECT seen_revision FROM own), 0)
    ) AS "hasUnseenElements",
    (SELECT invited_at FROM canvas_members
     WHERE couple_id = $1 AND user_id = $2 AND invited_at > greatest($4, (SELECT seen_at FROM own))) AS "invitedAt"`;

const MARK_SEEN = `
  INSERT INTO canvas_members (couple_id, user_id, seen_revision, seen_at)
  SELECT id, $2, canvas_revision, $3 FROM couples WHERE id = $1
  ON CONFLICT (couple_id, user_id) DO UPDATE SET seen_revision = excluded.seen_revision, seen_at = excluded.seen_at`;

const RECORD_INVITATION = `
  UPDATE canvas_members SET invited_at = $4
  WHERE couple_id = $1 AND user_id = $3 AND coalesce(invited_at <= $5, true) AND NOT ${IS_PRESENT_SQL} RETURNING 1`;

const UPSERT_VISIT = `
  INSERT INTO canvas_visits (couple_id, user_id, id, expires_at)
  VALUES ($1, $2, $3, now() + interval '${VISIT_TTL_MS} milliseconds')
  ON CONFLICT (couple_id, user_id, id) DO UPDATE SET expires_at = excluded.expires_at`;

const DELETE_VISITS =
  "DELETE FROM canvas_visits WHERE couple_id = $1 AND user_id = $2 AND (id = $3 OR expires_at <= now())";

function getInvitationCutoff(now: Date): Date {
  return new Date(now.getTime() - CANVAS_INVITATION_INTERVAL_MS);
}

export function getCanvasStatus({ pool, clock }: Context, { user, couple }: Member): Promise<CanvasStatus> {
  const values = [couple.id, couple.partner.id, user.id, getInvitationCutoff(clock.getNow())];
  return queryRequiredRow<CanvasStatus>(pool, SELECT_STATUS, values);
}

async function markCanvasSeen(transaction: Transaction, { user, couple }: Member, now: Date): Promise<void> {
  await queryRows(transaction, MARK_SEEN, [couple.id, user.id, now]);
  await publishEvents(transaction, couple, [{ type: "canvas.updated" }]);
}

/** Marks the canvas as seen. The invitation is skipped if the partner is present, or got one within the interval. */
export function invitePartner(context: Context, member: Member): Promise<void> {
  const { user, couple } = member;
  return runCoupleTransaction(context, member, async (transaction) => {
    const now = context.clock.getNow();
    await markCanvasSeen(transaction, member, now);
    const values = [couple.id, couple.partner.id, user.id, now, getInvitationCutoff(now)];
    if (await queryRow(transaction, RECORD_INVITATION, values))
      await publishEvents(transaction, { memberIds: [couple.partner.id] }, [{ type: "canvas.invited" }]);
  });
}

export function recordVisit(
  context: Context,
  member: Member,
  visitId: string,
  stage: "start" | "renewal" | "end",
): Promise<void> {
  return runCoupleTransaction(context, member, async (transaction) => {
    const values = [member.couple.id, member.user.id, visitId];
    await queryRows(transaction, stage === "end" ? DELETE_VISITS : UPSERT_VISIT, values);
    if (stage !== "renewal") await markCanvasSeen(transaction, member, context.clock.getNow());
  });
}
