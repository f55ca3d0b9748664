// The dev server's own state. It lives beside the data that it describes, so dropping the database resets everything.
import type { Pool } from "pg";

import { DatabaseSetupError } from "./local-database";
import { queryRequiredRow, queryRow, queryRows } from "../../server/src/db";
import type { MediaStore } from "../../server/src/lib/media-store/store";
import { TEST_LOGIN_PASSWORD } from "../test-logins";

export type DevState = {
  isSeeded: boolean;
  hasPremiumCouple: boolean;
  clockOffsetMs: number;
  testLoginPassword: string;
};

const INITIAL_STATE: DevState = {
  isSeeded: false,
  hasPremiumCouple: false,
  clockOffsetMs: 0,
  testLoginPassword: TEST_LOGIN_PASSWORD,
};

/** `dev.state` is created before any other table, so tables without it are from another program. */
const SELECT_FOREIGN_DATABASE = `
  SELECT current_database() AS name FROM pg_tables
  WHERE schemaname NOT IN ('pg_catalog', 'information_schema') AND to_regclass('dev.state') IS NULL LIMIT 1`;

const CREATE_SCHEMA = `
  CREATE SCHEMA IF NOT EXISTS dev;
  CREATE TABLE IF NOT EXISTS dev.media (name text PRIMARY KEY, bytes bytea NOT NULL);
  CREATE TABLE IF NOT EXISTS dev.state AS SELECT '{}'::jsonb AS value`;

/** Refuses, without changing it, a database that is neither empty nor a dev database: it may be a production one. */
export async function ensureDevSchema(pool: Pool): Promise<void> {
  const database = await queryRow<{ name: string }>(pool, SELECT_FOREIGN_DATABASE);
  if (database) {
    throw new DatabaseSetupError(
      `The database "${database.name}" has tables that the dev server did not create. Set DATABASE_URL to a new or empty database; the environment overrides .env.`,
    );
  }
  await pool.query(CREATE_SCHEMA);
}

export async function loadDevState(pool: Pool): Promise<DevState> {
  const { value } = await queryRequiredRow<{ value: Partial<DevState> }>(pool, "SELECT value FROM dev.state");
  return { ...INITIAL_STATE, ...value };
}

export async function updateDevState(pool: Pool, changes: Partial<DevState>): Promise<void> {
  await queryRows(pool, "UPDATE dev.state SET value = value || $1", [changes]);
}

/** Several checkouts can share one database, so a media directory inside a checkout would lack their images. */
export function createDatabaseMediaStore(pool: Pool): MediaStore {
  return {
    description: "DATABASE_URL (table dev.media)",
    hasFile: async (name) => (await queryRow(pool, "SELECT FROM dev.media WHERE name = $1", [name])) !== null,
    writeFile: async (name, bytes) =>
      void (await queryRows(pool, "INSERT INTO dev.media VALUES ($1, $2) ON CONFLICT DO NOTHING", [name, bytes])),
    readFile: async (name) =>
      (await queryRow<{ bytes: Buffer }>(pool, "SELECT bytes FROM dev.media WHERE name = $1", [name]))?.bytes ?? null,
    removeFiles: async (names) => void (await queryRows(pool, "DELETE FROM dev.media WHERE name = ANY($1)", [names])),
  };
}
