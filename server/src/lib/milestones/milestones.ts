import {
  type CreateMilestoneRequest,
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

const MILESTONE_COLUMNS = `
  id, couple_id AS "coupleId", title, date, remind_yearly AS "remindYearly",
  created_by AS "createdBy", created_at AS "createdAt"`;

function publishChange(transaction: Transaction, { couple }: Member): Promise<void> {
  return publishEvents(transaction, couple, [{ type: "milestones.updated" }]);
}

export function listMilestones(database: Queryable, { couple }: Member): Promise<Milestone[]> {
  return queryRows(
    database,
    `SELECT ${MILESTONE_COLUMNS} FROM milestones WHERE couple_id = $1 ORDER BY date, created_at, id`,
    [couple.id],
  );
}

/** Idempotent by `id`: a repeat returns the stored milestone. */
export function createMilestone(
  context: Context,
  member: Member,
  { id, title, date, remindYearly }: CreateMilestoneRequest,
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

    const milestone = await queryRow<Milestone>(
      transaction,
      `INSERT INTO milestones (id, couple_id, title, date, remind_yearly, created_by, created_at)
       VALUES ($1, $2, $3, $4, $5, $6, $7) ON CONFLICT (id) DO NOTHING RETURNING ${MILESTONE_COLUMNS}`,
      [id, member.couple.id, title, date, remindYearly, member.user.id, context.clock.getNow()],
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
  { title, date, remindYearly }: MilestoneFields,
): Promise<Milestone> {
  return runCoupleTransaction(context, member, async (transaction) => {
    const milestone = await queryRow<Milestone>(
      transaction,
      `UPDATE milestones SET title = $3, date = $4, remind_yearly = $5
       WHERE id = $1 AND couple_id = $2 RETURNING ${MILESTONE_COLUMNS}`,
      [id, member.couple.id, title, date, remindYearly],
    );
    if (!milestone) throw createNotFoundError("milestone", "id");
    await publishChange(transaction, member);
    return milestone;
  });
}

/** An unknown `id` is treated as a repeated deletion. */
export function deleteMilestone(context: Context, member: Member, id: string): Promise<void> {
  return runCoupleTransaction(context, member, async (transaction) => {
    const milestone = await queryRow<Milestone>(
      transaction,
      `SELECT ${MILESTONE_COLUMNS} FROM milestones WHERE id = $1`,
      [id],
    );
    if (!milestone) return;
    if (milestone.coupleId !== member.couple.id) throw createNotFoundError("milestone", "id");
    await queryRows(transaction, "DELETE FROM milestones WHERE id = $1", [id]);
    await publishChange(transaction, member);
  });
}
