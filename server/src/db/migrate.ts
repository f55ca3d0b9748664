import { runner } from "node-pg-migrate";
import { createRequire } from "node:module";
import path from "node:path";
import pg from "pg";
import type { Logger } from "pino";

import { ConfigError } from "../config";
import { configureSession, getConnectionConfig } from "./index";

/** Resolved through the package's `imports`, because `src/db/` and `dist/` are at different depths. */
const MIGRATIONS_DIRECTORY = path.join(createRequire(import.meta.url).resolve("#package"), "../migrations");

async function connectClient(databaseUrl: string): Promise<pg.Client> {
  const client = new pg.Client({ ...getConnectionConfig(databaseUrl), query_timeout: 0 });
  // A connection error also rejects the running query.
  client.on("error", () => {});
  await client.connect();
  return client;
}

/** Waits for any other instance that is migrating, then applies the pending migrations in one transaction. */
export async function applyMigrations(databaseUrl: string, logger: Logger): Promise<void> {
  const client = await connectClient(databaseUrl).catch((error: NodeJS.ErrnoException) => {
    throw new ConfigError(`DATABASE_URL: Cannot connect (${error.message || error.code})`);
  });
  try {
    await configureSession(client, { statement_timeout: 0 });
    const migrations = await runner({
      dbClient: client,
      dir: MIGRATIONS_DIRECTORY,
      migrationsTable: "migrations",
      direction: "up",
      singleTransaction: true,
      advisoryLockMode: "wait",
      log: (message) => logger.debug(message),
    });
    for (const { name } of migrations) logger.info({ migration: name }, "Applied migration");
  } finally {
    await client.end();
  }
}
