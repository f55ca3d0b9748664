import { type BillingEvent, DAY_MS } from "@lovesprig/core";
import { randomUUID } from "node:crypto";
import { mkdtemp, readdir, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { Webhook } from "standardwebhooks";

import { callApi, type Caller, type TestAccount } from "./api-requests";
import { createScratchDatabase } from "./scratch-database";
import { parseConfig } from "../../server/src/config";
import { runMaintenance } from "../../server/src/lib/maintenance/maintenance";
import { RealtimeHub } from "../../server/src/lib/realtime/RealtimeHub";
import { createMounts } from "../../server/src/routes";
import { type RunningServer, type ServerOptions, startServer } from "../../server/src/server";

export * from "./api-requests";
export * from "./test-socket";

export const TEST_BILLING_SECRET = Buffer.from("billing secret used only by tests").toString("base64");

/** Follows real time until `setNow` or `advanceTime` freezes it. */
export class TestClock {
  private frozenTime: Date | null = null;

  getNow(): Date {
    return new Date(this.frozenTime ?? Date.now());
  }

  /** Null returns to real time. */
  setNow(instant: Date | string | null): void {
    this.frozenTime = instant === null ? null : new Date(instant);
  }

  advanceTime(durationMs: number): void {
    this.frozenTime = new Date(this.getNow().getTime() + durationMs);
  }
}

export type TestServerOptions = Omit<ServerOptions, "config" | "clock"> & {
  /** Overrides variables. With `DATABASE_URL`, the caller owns the database. */
  environment?: Record<string, string | undefined>;
};

/** `stop` also removes the scratch database and the media directory. */
export type TestServer = RunningServer & { clock: TestClock };

/** Starts the real server in this process. Rate limits are multiplied by 1,000 unless `environment` overrides that. */
export async function startTestServer({ environment, ...options }: TestServerOptions = {}): Promise<TestServer> {
  const database = environment?.DATABASE_URL ? null : await createScratchDatabase();
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), "lovesprig-media-"));
  const removeStorage = () => Promise.all([database?.drop(), rm(mediaDirectory, { recursive: true, force: true })]);
  try {
    const clock = new TestClock();
    const config = parseConfig({
      DATABASE_URL: database?.url,
      PORT: "0",
      LOG_LEVEL: process.env.LOG_LEVEL ?? "silent",
      LOVESPRIG_MEDIA_DIRECTORY: mediaDirectory,
      LOVESPRIG_RATE_LIMIT_MULTIPLIER: "1000",
      LOVESPRIG_BILLING_SECRET: TEST_BILLING_SECRET,
      ...environment,
    });
    const server = await startServer({ ...options, config, clock });
    return { ...server, clock, stop: () => server.stop().finally(removeStorage) };
  } catch (error) {
    await removeStorage();
    throw error;
  }
}

/** Starts another instance on the database and media directory of `server`. */
export function startSecondInstance(server: TestServer, options: TestServerOptions = {}): Promise<TestServer> {
  const { databaseUrl, mediaDirectory } = server.context.config;
  const environment = { DATABASE_URL: databaseUrl, LOVESPRIG_MEDIA_DIRECTORY: mediaDirectory, ...options.environment };
  return startTestServer({ ...options, environment });
}

export function signWebhook(body: Buffer, { secret = TEST_BILLING_SECRET, sentAt = new Date() } = {}) {
  const id = randomUUID();
  return {
    "webhook-id": id,
    "webhook-timestamp": String(Math.floor(sentAt.getTime() / 1000)),
    "webhook-signature": new Webhook(secret).sign(id, sentAt, body),
  };
}

export async function sendBillingEvent({ url }: Caller, event: BillingEvent): Promise<void> {
  const body = Buffer.from(JSON.stringify(event));
  await callApi({ url }, "POST /billing/events", body, signWebhook(body));
}

/** Gives `account` a renewing subscription for `dayCount` days from the server's time, and returns the event. */
export async function subscribeAccount(server: TestServer, account: TestAccount, dayCount = 30): Promise<BillingEvent> {
  const now = server.clock.getNow();
  const premiumUntil = new Date(now.getTime() + dayCount * DAY_MS).toISOString();
  const event = { userId: account.user.id, premiumUntil, willRenew: true, occurredAt: now.toISOString() };
  await sendBillingEvent(server, event);
  return event;
}

/** Returns every route in the form "GET /notes/:id". */
export function listMountedRoutes({ context }: RunningServer): Set<string> {
  return new Set(
    createMounts(context, new RealtimeHub(context)).flatMap(({ path: mountPath, router }) =>
      router.stack.flatMap(
        ({ route }) =>
          route?.stack.map(({ method }) => `${method.toUpperCase()} ${mountPath}${route.path.replace(/\/$/, "")}`) ??
          [],
      ),
    ),
  );
}

/** Completes one maintenance run, retrying while the start-up run holds the lock. */
export async function completeMaintenance({ context }: RunningServer): Promise<void> {
  while (!(await runMaintenance(context)));
}

/** Returns the sorted names of all files below the media directory. */
export async function listMediaFiles({ context }: RunningServer): Promise<string[]> {
  const entries = await readdir(context.config.mediaDirectory, { recursive: true, withFileTypes: true });
  return entries.flatMap((entry) => (entry.isFile() ? [entry.name] : [])).sort();
}

/** Returns the tables in which any row contains `text`. */
export async function findTablesContaining({ context: { pool } }: RunningServer, text: string): Promise<string[]> {
  const { rows } = await pool.query("SELECT tablename FROM pg_tables WHERE schemaname = 'public' ORDER BY tablename");
  const tableNames: string[] = [];
  for (const { tablename } of rows) {
    const { rowCount } = await pool.query(`SELECT FROM ${tablename} entry WHERE strpos(entry::text, $1) > 0`, [text]);
    if (rowCount) tableNames.push(tablename);
  }
  return tableNames;
}
