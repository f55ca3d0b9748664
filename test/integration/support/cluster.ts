import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import pg from "pg";
import { vi } from "vitest";

import { startServerCommand } from "@/test/support/commands";
import { createScratchDatabase } from "@/test/support/scratch-database";
import { startTcpProxy, type TcpProxy } from "@/test/support/tcp-proxy";
import { callApi, TEST_BILLING_SECRET } from "@/test/support/test-server";
import { stopAllDevices } from "@/test/support/TestDevice";

/** Bounds a whole test, on a machine that other work has slowed down many times over. */
export const TEST_OPTIONS = { timeout: 300_000 };

const POLL_OPTIONS = { timeout: 120_000, interval: 25 };

export type Cluster = Awaited<ReturnType<typeof startCluster>>;

/** Repeats `check` until it does not throw. */
export function waitFor<Result>(check: () => Result | Promise<Result>): Promise<Result> {
  return vi.waitFor(check, POLL_OPTIONS);
}

/** A server process behind a proxy, which keeps its address the same across restarts. */
export class ServerInstance {
  readonly url: string;
  private readonly commands: ReturnType<typeof startServerCommand>[] = [];

  constructor(
    readonly proxy: TcpProxy,
    private readonly variables: Record<string, string>,
  ) {
    this.url = `http://127.0.0.1:${proxy.port}`;
  }

  async startProcess() {
    const command = startServerCommand("index.ts", [], this.variables);
    this.commands.push(command);
    await waitFor(() => {
      const url = command.output.stdout.match(/http:[^"]+/)?.[0];
      if (!url) throw new Error(`The server is not listening: ${command.output.stderr}`);
      this.proxy.setTarget(url);
    });
  }

  /** Resolves with the exit code, which is null if `signal` was not handled. */
  async stopProcess(signal: NodeJS.Signals) {
    const command = this.commands.at(-1);
    command?.child.kill(signal);
    return (await command?.result)?.exitCode;
  }

  /** Returns the output that shows a crash or a 500 response, from every process so far. */
  listDefects() {
    return this.commands.flatMap(({ child, output }) => [
      ...(child.exitCode || (child.signalCode && !child.killed) ? [`The process crashed: ${output.stderr}`] : []),
      ...output.stdout.split("\n").filter((line) => line.includes("Request failed") && !line.includes('"UNAVAILABLE"')),
    ]);
  }
}

/** Starts server processes that share a media directory, and reach a scratch database through a proxy. */
export async function startCluster(instanceCount: number) {
  const database = await createScratchDatabase();
  const databaseProxy = await startTcpProxy(database.url);
  // Bypasses `databaseProxy`. Dropping the database ends any connection that is still closing.
  const pool = new pg.Pool({ connectionString: database.url, max: 1 }).on("error", () => {});
  const scratchDirectory = await mkdtemp(path.join(tmpdir(), "lovesprig-cluster-"));
  const mediaDirectory = path.join(scratchDirectory, "media");
  const variables = {
    DATABASE_URL: databaseProxy.url,
    PORT: "0",
    LOVESPRIG_MEDIA_DIRECTORY: mediaDirectory,
    LOVESPRIG_RATE_LIMIT_MULTIPLIER: "1000",
    LOVESPRIG_BILLING_SECRET: TEST_BILLING_SECRET,
  };
  const instances: ServerInstance[] = [];
  while (instances.length < instanceCount) {
    instances.push(new ServerInstance(await startTcpProxy("http://127.0.0.1:0"), variables));
  }

  async function stop() {
    await stopAllDevices();
    for (const instance of instances) await Promise.all([instance.stopProcess("SIGKILL"), instance.proxy.stop()]);
    await Promise.all([databaseProxy.stop(), pool.end(), rm(scratchDirectory, { recursive: true })]);
    await database.drop();
  }

  await Promise.all(instances.map((instance) => instance.startProcess())).catch(async (error) => {
    await stop();
    throw error;
  });

  return {
    instances,
    variables,
    databaseProxy,
    pool,
    mediaDirectory,
    /** Also stops every device. */
    stop,
    waitUntilHealthy: () => waitFor(() => Promise.all(instances.map((instance) => callApi(instance, "GET /health")))),
    listDefects: () => instances.flatMap((instance) => instance.listDefects()),
  };
}
