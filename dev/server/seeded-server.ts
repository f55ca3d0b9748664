import { createDatabaseMediaStore, loadDevState, updateDevState } from "./dev-schema";
import { type DevServer, startDevServer } from "./dev-server";
import { OffsetClock } from "./OffsetClock";
import { createPool } from "../../server/src/db";
import { seedDatabase } from "../seed/seed-database";

export type SeededServerOptions = { databaseUrl: string; host: string; port: number; appOrigins: string[] };
export type SeededServer = DevServer & { clock: OffsetClock };

/** Starts the dev server on a lasting database, with its stored clock offset, and seeds it on the first run. */
export async function startSeededServer({
  databaseUrl,
  host,
  port,
  appOrigins,
}: SeededServerOptions): Promise<SeededServer> {
  const pool = createPool(databaseUrl);
  const { isSeeded, clockOffsetMs } = await loadDevState(pool);
  const clock = new OffsetClock(clockOffsetMs);
  const server = await startDevServer({
    clock,
    appOrigins,
    mediaStore: createDatabaseMediaStore(pool),
    environment: { DATABASE_URL: databaseUrl, HOST: host, PORT: String(port), LOVESPRIG_RATE_LIMIT_MULTIPLIER: "10" },
  });
  if (!isSeeded) {
    await seedDatabase(server, clock);
    await updateDevState(pool, { isSeeded: true });
  }
  return { ...server, clock, stop: () => server.stop().finally(() => pool.end()) };
}
