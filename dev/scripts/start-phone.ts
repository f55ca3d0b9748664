// `npm run dev:phone`: the server and Metro on the local network, for a development build.
import { networkInterfaces } from "node:os";

import { spawnExpo } from "./expo-cli";
import { findFreePortRange } from "./ports";
import { linkChildProcess, runDevScript } from "./run-dev-script";
import { LOOPBACK_HOST } from "../server/port-forwarder";
import { startSeededServer } from "../server/seeded-server";
import { TEST_LOGINS } from "../test-logins";

const PREFERRED_PORT = 4200;

/** Without a network it returns loopback, which a simulator can reach. */
function findLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flatMap((entries) => entries ?? []);
  return addresses.find(({ family, internal }) => family === "IPv4" && !internal)?.address ?? LOOPBACK_HOST;
}

void runDevScript(async (databaseUrl) => {
  const host = process.env.REACT_NATIVE_PACKAGER_HOSTNAME || findLanAddress();
  const port = await findFreePortRange(PREFERRED_PORT, 2);
  const server = await startSeededServer({ databaseUrl, host, port, appOrigins: [], isShared: true });
  console.log(`Server: ${server.url}`);
  console.log(
    `Test logins: ${TEST_LOGINS.map(({ username }) => username).join(", ")}; password: ${server.testLoginPassword}`,
  );
  if (server.clock.offsetMs > 0)
    console.log(`The preview advanced this database's clock to ${server.clock.getNow().toLocaleString()}.`);
  linkChildProcess(
    spawnExpo(["start", "--dev-client", "--port", String(port + 1)], "inherit", {
      REACT_NATIVE_PACKAGER_HOSTNAME: host,
      EXPO_PUBLIC_DEV_SERVER_URL: server.url,
    }),
  );
  await server.ensurePremiumCouple();
});
