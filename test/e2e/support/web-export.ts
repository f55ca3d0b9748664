import express from "express";
import { once } from "node:events";
import { existsSync } from "node:fs";
import type { AddressInfo } from "node:net";
import path from "node:path";

import { DEV_DIRECTORY, spawnExpo } from "../../../dev/scripts/expo-cli";

const EXPORT_DIRECTORY = path.join(DEV_DIRECTORY, "dist");

export type StaticServer = { origin: string; stop(): Promise<void> };

/** Writes the production web export of the dev entry. With `REUSE_WEB_EXPORT` set, an existing export is kept. */
export async function buildWebExport(): Promise<void> {
  if (process.env.REUSE_WEB_EXPORT && existsSync(path.join(EXPORT_DIRECTORY, "index.html"))) return;
  const expo = spawnExpo(["export", "--platform", "web", "--output-dir", EXPORT_DIRECTORY], "pipe");
  let output = "";
  for (const stream of [expo.stdout, expo.stderr]) stream?.on("data", (chunk) => (output += chunk));
  const [exitCode] = await once(expo, "close");
  if (exitCode !== 0) throw new Error(`expo export exited with code ${exitCode}:\n${output}`);
}

/** Serves the export on a free loopback port. */
export async function serveWebExport(): Promise<StaticServer> {
  const server = express()
    .use(express.static(EXPORT_DIRECTORY))
    .get("/favicon.ico", (_request, response) => void response.status(204).end())
    .listen(0, "127.0.0.1");
  await once(server, "listening");
  return {
    origin: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    async stop() {
      server.close().closeAllConnections();
      await once(server, "close");
    },
  };
}
