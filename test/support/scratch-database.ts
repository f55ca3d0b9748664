import { randomUUID } from "node:crypto";

import {
  createDatabaseIfMissing,
  findDatabaseUrl,
  replaceDatabaseName,
  runMaintenanceStatement,
} from "../../dev/server/local-database";

export type ScratchDatabase = { url: string; drop(): Promise<void> };

let serverUrl: Promise<string> | undefined;

/** Creates an empty database with a unique name, on the server that `npm run dev` uses. */
export async function createScratchDatabase(): Promise<ScratchDatabase> {
  const name = `lovesprig_test_${randomUUID().replaceAll("-", "")}`;
  const url = replaceDatabaseName(await (serverUrl ??= findDatabaseUrl()), name);
  await createDatabaseIfMissing(url);
  return { url, drop: () => runMaintenanceStatement(url, `DROP DATABASE IF EXISTS ${name} WITH (FORCE)`) };
}
