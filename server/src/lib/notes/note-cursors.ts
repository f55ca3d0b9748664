import type { Instant } from "@lovesprig/core";

import { ApiError } from "../../errors";

/**
 * A restored database issues revisions again that devices have already passed, so a revision identifies a state only
 * within an epoch. Restoring a dump gives the table a new file; a physical restore or a failover, a new start time.
 */
export const SYNC_POSITION_COLUMNS = `
  couples.revision,
  left(md5(extract(epoch FROM pg_postmaster_start_time()) || pg_relation_filepath(couples.tableoid)), 12) AS epoch`;

export type SyncPosition = { revision: number; epoch: string };

function parseInteger(parameterName: string, digits: string): number {
  if (!/^\d{1,14}$/.test(digits)) throw new ApiError("VALIDATION_FAILED", `${parameterName}: Malformed cursor`);
  return Number(digits);
}

export function formatPageToken(createdAt: Instant): string {
  return String(Date.parse(createdAt));
}

export function parsePageToken(pageToken: string): Date {
  return new Date(parseInteger("pageToken", pageToken));
}

/** Revision 0 is the start of every epoch. */
export function formatSyncCursor(revision: number, epoch: string): string {
  return revision === 0 ? "0" : `${revision}.${epoch}`;
}

export function parseSyncRevision(since: string): number {
  return parseInteger("since", since.replace(/\..*/, ""));
}

export function assertCursorValid(since: string, position: SyncPosition): void {
  const revision = parseSyncRevision(since);
  if (revision > position.revision || since !== formatSyncCursor(revision, position.epoch)) {
    throw new ApiError("VALIDATION_FAILED", "since: The cursor has expired; reload the note list");
  }
}
