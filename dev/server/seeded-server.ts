import type { Pool } from "pg";

import { createDatabaseMediaStore, ensureDevSchema, loadDevState, updateDevState } from "./dev-schema";
import { type DevServer, startDevServer } from "./dev-server";
import { OffsetClock } from "./OffsetClock";
import { createPool } from "../../server/src/db";
import { generateCode } from "../../server/src/lib/security/secrets";
import { seedPremiumCouple } from "../seed/premium-couple";
import { seedDatabase } from "../seed/seed-database";
import { resetTestCredentials } from "../seed/test-accounts";
import { TEST_LOGIN_PASSWORD } from "../test-logins";

const PRIVATE_PASSWORD_LENGTH = 12;

export type SeededServerOptions = {
  databaseUrl: string;
  host: string;
  port: number;
  appOrigins: string[];
  /** Whether other machines may reach the server. */
  isShared?: boolean;
};
export type SeededServer = DevServer & {
  clock: OffsetClock;
  testLoginPassword: string;
  /** Seeds the premium couple, once for each database. It is separate, so that start-up need not wait for it. */
  ensurePremiumCouple(): Promise<void>;
};

/** Replaces the published password of the test logins, once for each database. */
async function ensurePrivatePassword(pool: Pool): Promise<void> {
  if ((await loadDevState(pool)).testLoginPassword !== TEST_LOGIN_PASSWORD) return;
  const testLoginPassword = generateCode(PRIVATE_PASSWORD_LENGTH).toLowerCase();
  await resetTestCredentials(pool, testLoginPassword);
  await updateDevState(pool, { testLoginPassword });
}

/** Starts the dev server on a lasting database, with its stored clock offset, and seeds it on the first run. */
export async function startSeededServer({
  databaseUrl,
  host,
  port,
  appOrigins,
  isShared = false,
}: SeededServerOptions): Promise<SeededServer> {
  const pool = createPool(databaseUrl);
  await ensureDevSchema(pool);
  if (isShared) await ensurePrivatePassword(pool);
  const { isSeeded, hasPremiumCouple, clockOffsetMs, testLoginPassword } = await loadDevState(pool);
  const clock = new OffsetClock(clockOffsetMs);
  const server = await startDevServer({
    clock,
    appOrigins,
    mediaStore: createDatabaseMediaStore(pool),
    environment: { DATABASE_URL: databaseUrl, HOST: host, PORT: String(port), LOVESPRIG_RATE_LIMIT_MULTIPLIER: "10" },
  });
  if (!isSeeded) {
    await seedDatabase(server, clock, testLoginPassword);
    await updateDevState(pool, { isSeeded: true });
  }
  let premiumSeeding = hasPremiumCouple ? Promise.resolve() : undefined;
  return {
    ...server,
    clock,
    testLoginPassword,
    ensurePremiumCouple: () =>
      (premiumSeeding ??= seedPremiumCouple(server, testLoginPassword).then(() =>
        updateDevState(pool, { hasPremiumCouple: true }),
      )),
    stop: () => server.stop().finally(() => pool.end()),
  };
}
