import type { ChildProcess } from "node:child_process";

import { createDatabaseIfMissing, DatabaseSetupError, findDatabaseUrl } from "../server/local-database";

/** Runs `start` on the dev database. A signal exits at once: all of the dev server's state is transactional. */
export async function runDevScript(start: (databaseUrl: string) => Promise<void>): Promise<void> {
  for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"]) process.on(signal, () => process.exit(0));
  try {
    const databaseUrl = await findDatabaseUrl();
    await createDatabaseIfMissing(databaseUrl);
    await start(databaseUrl);
  } catch (error) {
    console.error(error instanceof DatabaseSetupError ? error.message : error);
    process.exit(1);
  }
}

/** Makes this process and `child` exit together. */
export function linkChildProcess(child: ChildProcess): void {
  process.on("exit", () => child.kill());
  child.on("exit", (exitCode) => process.exit(exitCode ?? 1));
}
