// `npm run dev`: the server, Metro and the two-phone preview.
import { setTimeout as sleep } from "node:timers/promises";

import { spawnExpo } from "./expo-cli";
import { findFreePortRange } from "./ports";
import { linkChildProcess, runDevScript } from "./run-dev-script";
import { createPreviewPageRouter } from "../server/preview-page";
import { startPreviewServer } from "../server/preview-server";

const PREFERRED_PORT = 4100;
const POLL_INTERVAL_MS = 250;

/** Resolves once Metro has built the web bundle. A build error is printed by Metro and shown in the phones. */
async function waitForBundle(metroUrl: string): Promise<void> {
  let page: Response | null;
  while (!(page = await fetch(metroUrl).catch(() => null))) await sleep(POLL_INTERVAL_MS);
  const scriptPath = (await page.text()).match(/<script src="([^"]+)"/)?.[1];
  // A build that outlasts fetch's 5 min timeout continues, and the phones wait for it.
  if (scriptPath)
    await fetch(new URL(scriptPath, metroUrl)).then(
      (response) => response.arrayBuffer(),
      () => null,
    );
}

void runDevScript(async (databaseUrl) => {
  console.log("Starting Lovesprig. The first build can take a few minutes.");
  const port = await findFreePortRange(PREFERRED_PORT, 4);
  const metroPort = String(port + 3);
  const appUrl = `http://localhost:${metroPort}`;
  // Metro's standard output advertises its own address, which has no server to talk to.
  linkChildProcess(
    spawnExpo(["start", "--localhost", "--port", metroPort], ["ignore", "ignore", "inherit"], {
      EXPO_UNSTABLE_HEADLESS: "1",
    }),
  );
  const [server] = await Promise.all([
    startPreviewServer({
      databaseUrl,
      appUrl,
      port,
      phonePorts: [port + 1, port + 2],
      pageRouter: await createPreviewPageRouter(),
    }),
    waitForBundle(appUrl),
  ]);
  console.log(`\n  Open ${server.url}\n\nPress Ctrl-C to stop.`);
  await server.ensurePremiumCouple();
});
