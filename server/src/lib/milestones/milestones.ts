import {
  type CreateMilestoneRequest,
  DEFAULT_MILESTONE_KIND,
  MAX_MILESTONE_COUNT,
  type Milestone,
  type MilestoneFields,
} from "@lovesprig/core";

import { type Queryable, queryRow, queryRows, type Transaction } from "../../db";
import { ApiError, createNotFoundError } from "../../errors";
import type { Context } from "../context";
import { runCoupleTransaction } from "../couple/couples";
import { publishEvents } from "../events/notifications";
import type { Member } from "../users/users";

/** `$1` is the caller's id. */
const MILESTONE_COLUMNS = `
  id, couple_id AS "coupleId", title, date, remind_yearly AS "remindYearly", kind,
  id IS NOT DISTINCT FROM (SELECT widget_milestone_id FROM users WHERE users.id = $1) AS "isChosenForWidget",
  created_by AS "createdBy", created_at AS "createdAt"`;

function publishChange(transaction: Transaction, { couple }: Member): Promise<void> {
  return publishEvents(transaction, couple, [{ type: "milestones.updated" }]);
}

export function listMilestones(database: Queryable, { user, couple }: Member): Promise<Milestone[]> {
  return queryRows(
    database,
    `SELECT ${MILESTONE_COLUMNS} FROM milestones WHERE couple_id = $2 ORDER BY date, created_at, id`,
    [user.id, couple.id],
  );
}

/** Idempotent by `id`: a repeat returns the stored milestone. */
export function createMilestone(
  context: Context,
  member: Member,
  { id, title, date, remindYearly, kind = DEFAULT_MILESTONE_KIND }: CreateMilestoneRequest,
): Promise<{ milestone: Milestone; isCreated: boolean }> {
  return runCoupleTransaction(context, member, async (transaction) => {
    const milestones = await listMilestones(transaction, member);
    const existing = milestones.find((milestone) => milestone.id === id);
    if (existing) return { milestone: existing, isCreated: false };
    if (milestones.length >= MAX_MILESTONE_COUNT) {
      throw new ApiError(
        "QUOTA_EXCEEDED",
        `Milestone ${id} would exceed the couple's limit of ${MAX_MILESTONE_COUNT} milestones`,
      );
    }

    // The default widget date depends on the order of creation, which skewed clocks must not change.
    const createdAt = new Date(
      Math.max(context.clock.getNow().getTime(), ...milestones.map((earlier) => Date.parse(earlier.createdAt) + 1)),
    );
    const milestone = await queryRow<Milestone>(
      transaction,
      `INSERT INTO milestones (created_by, couple_id, id, title, date, remind_yearly, kind, created_at)
       VALUES ($1, $2, $3, $4, $5, $6, $7, $8) ON CONFLICT (id) DO NOTHING RETURNING ${MILESTONE_COLUMNS}`,
      [member.user.id, member.couple.id, id, title, date, remindYearly, kind, createdAt],
    );
    // A conflict here is with another couple's milestone.
    if (!milestone) throw createNotFoundError("milestone", "id");
    await publishChange(transaction, member);
    return { milestone, isCreated: true };
  });
}

export function updateMilestone(
  context: Context,
  member: Member,
  id: string,
  { title, date, remindYearly, kind }: MilestoneFields,
): Promise<Milestone> {
  return runCoupleTransaction(context, member, async (transaction) => {
    const milestone = await queryRow<Milestone>(
      transaction,
      `UPDATE milestones SET title = $4, date = $5, remind_yearly = $6, kind = coalesce($7, kind)
       WHERE id = $3 AND couple_id = $2 RETURNING ${MILESTONE_COLUMNS}`,
      [member.user.id, member.couple.id, id, title, date, remindYearly, kind],
    );
    if (!milestone) throw createNotFoundError("milestone", "id");
    await publishChange(transaction, member);
    return milestone;
  });
}

/** The choice is the caller's own, so only their other devices are told. */
export function chooseWidgetMilestone(context: Context, member: Member, id: string): Promise<void> {
  const { user, couple } = member;
  return runCoupleTransaction(context, member, async (transaction) => {
    const row = await queryRow(
      transaction,
      `UPDATE users SET widget_milestone_id = $3
       WHERE id = $1 AND EXISTS (SELECT FROM milestones WHERE id = $3 AND couple_id = $2) RETURNING id`,
      [user.id, couple.id, id],
    );
    if (!row) throw createNotFoundError("milestone", "id");
    await publishEvents(transaction, { memberIds: [user.id] }, [{ type: "milestones.updated" }]);
  });
}

/** An unknown `id` is treated as a repeated deletion. */
export function deleteMilestone(context: Context, member: Member, id: string): Promise<void> {
  return runCoupleTransaction(context, member, async (transaction) => {
    const milestone = await queryRow<Pick<Milestone, "coupleId">>(
      transaction,
      `SELECT couple_id AS "coupleId" FROM milestones WHERE id = $1`,
      [id],
    );
    if (!milestone) return;
    if (milestone.coupleId !== member.couple.id) throw createNotFoundError("milestone", "id");
    await queryRows(transaction, "DELETE FROM milestones WHERE id = $1", [id]);
    await publishChange(transaction, member);
  });
}
