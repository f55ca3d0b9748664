// Finds the developer's PostgreSQL server, for `npm run dev` and for the tests.
import { existsSync, readFileSync } from "node:fs";
import { userInfo } from "node:os";
import { parseEnv } from "node:util";
import pg from "pg";

const DEFAULT_DATABASE_NAME = "lovesprig_dev";
const MAINTENANCE_DATABASE_NAME = "postgres";
const UNKNOWN_DATABASE_SQLSTATE = "3D000";
const CONNECTION_TIMEOUT_MS = 5000;
/** The defaults of Debian and Fedora, and of source builds and Homebrew. */
const SOCKET_DIRECTORIES = ["/var/run/postgresql", "/tmp"];

/** Its message is one line that tells the developer what to do. */
export class DatabaseSetupError extends Error {}

function describeError(error: unknown): string {
  const { message, code } = error as NodeJS.ErrnoException;
  return message.includes("client password must be") ? "a password is required" : message || String(code);
}

function createConnectionError(errors: unknown[]): DatabaseSetupError {
  const reasons = [...new Set(errors.map(describeError))].join("; ");
  return new DatabaseSetupError(
    `Cannot connect to PostgreSQL (${reasons}). Start it, or set DATABASE_URL in the environment or in .env.`,
  );
}

export function replaceDatabaseName(databaseUrl: string, name: string): string {
  return Object.assign(new URL(databaseUrl), { pathname: `/${name}` }).href;
}

async function runStatement(databaseUrl: string, text: string): Promise<void> {
  const client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: CONNECTION_TIMEOUT_MS });
  try {
    await client.connect();
    await client.query(text);
  } finally {
    await client.end();
  }
}

/** Runs `text` on the server of `databaseUrl`, whose own database need not exist. */
export function runMaintenanceStatement(databaseUrl: string, text: string): Promise<void> {
  return runStatement(replaceDatabaseName(databaseUrl, MAINTENANCE_DATABASE_NAME), text);
}

/** pg takes its default user from $USER, which may be unset. A socket URL has no authority to hold one. */
function addDefaults(databaseUrl: string): string {
  const url = URL.parse(databaseUrl);
  if (!url || !/^postgres(ql)?:$/.test(url.protocol))
    throw new DatabaseSetupError("DATABASE_URL must have the form postgres://user:password@host:5432/database.");
  const user = process.env.PGUSER || userInfo().username;
  if (url.host) url.username ||= user;
  else if (!url.searchParams.has("user")) url.searchParams.set("user", user);
  if (url.pathname.length <= 1) url.pathname = `/${DEFAULT_DATABASE_NAME}`;
  return url.href;
}

/**
 * Returns `DATABASE_URL` from the environment or from the working directory's `.env`. Without one, returns the default
 * database at the first local address that accepts the current user: TCP, then a Unix socket for peer authentication.
 */
export async function findDatabaseUrl(): Promise<string> {
  const fileVariables: NodeJS.Dict<string> = existsSync(".env") ? { ...parseEnv(readFileSync(".env", "utf8")) } : {};
  const configuredUrl = process.env.DATABASE_URL?.trim() || fileVariables.DATABASE_URL;
  if (configuredUrl) return addDefaults(configuredUrl);

  const port = process.env.PGPORT || "5432";
  const socketUrls = SOCKET_DIRECTORIES.filter((directory) => existsSync(`${directory}/.s.PGSQL.${port}`)).map(
    (directory) => `postgres:///?host=${directory}&port=${port}`,
  );
  const errors: unknown[] = [];
  for (const databaseUrl of [`postgres://127.0.0.1:${port}`, ...socketUrls].map(addDefaults)) {
    try {
      await runMaintenanceStatement(databaseUrl, "SELECT 1");
      return databaseUrl;
    } catch (error) {
      errors.push(error);
    }
  }
  throw createConnectionError(errors);
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  try {
    return await runStatement(databaseUrl, "SELECT 1");
  } catch (error) {
    if ((error as pg.DatabaseError).code !== UNKNOWN_DATABASE_SQLSTATE) throw createConnectionError([error]);
  }
  const name = pg.escapeIdentifier(decodeURI(new URL(databaseUrl).pathname.slice(1)));
  await runMaintenanceStatement(databaseUrl, `CREATE DATABASE ${name} TEMPLATE template0 ENCODING 'UTF8'`).catch(
    (error: unknown) => {
      throw new DatabaseSetupError(
        `Cannot create the database ${name} (${describeError(error)}). Create it, or set DATABASE_URL to another.`,
      );
    },
  );
}
