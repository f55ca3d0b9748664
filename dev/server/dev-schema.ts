// The dev server's own state. It lives beside the data that it describes, so dropping the database resets everything.
import type { Pool } from "pg";

import { queryRequiredRow, queryRow, queryRows } from "../../server/src/db";
import type { MediaStore } from "../../server/src/lib/media/store";

export type DevState = { isSeeded: boolean; clockOffsetMs: number };

const CREATE_SCHEMA = `
  CREATE SCHEMA IF NOT EXISTS dev;
  CREATE TABLE IF NOT EXISTS dev.media (name text PRIMARY KEY, bytes bytea NOT NULL);
  CREATE TABLE IF NOT EXISTS dev.state AS SELECT '{"isSeeded": false, "clockOffsetMs": 0}'::jsonb AS value`;

/** Creates the schema if it is missing. */
export async function loadDevState(pool: Pool): Promise<DevState> {
  await pool.query(CREATE_SCHEMA);
  return (await queryRequiredRow<{ value: DevState }>(pool, "SELECT value FROM dev.state")).value;
}

export async function updateDevState(pool: Pool, changes: Partial<DevState>): Promise<void> {
  await queryRows(pool, "UPDATE dev.state SET value = value || $1", [changes]);
}

/** Several checkouts can share one database, so a media directory inside a checkout would lack their images. */
export function createDatabaseMediaStore(pool: Pool): MediaStore {
  return {
    writeFile: async (name, bytes) =>
      void (await queryRows(pool, "INSERT INTO dev.media VALUES ($1, $2) ON CONFLICT DO NOTHING", [name, bytes])),
    readFile: async (name) =>
      (await queryRow<{ bytes: Buffer }>(pool, "SELECT bytes FROM dev.media WHERE name = $1", [name]))?.bytes ?? null,
    removeFiles: async (names) => void (await queryRows(pool, "DELETE FROM dev.media WHERE name = ANY($1)", [names])),
  };
}
