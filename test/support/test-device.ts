import type { FakePlatform } from "@/test/fakes/fake-platform";
import { InMemoryServer } from "@/test/fakes/InMemoryServer";

import { stopAllDevices, TestDevice } from "./TestDevice";

export * from "./TestDevice";

afterEach(stopAllDevices);

/** Mia's signed-in device, paired with Noah. Act as Noah through `server.database`. */
export async function createPairedDevice(configurePlatform?: (platform: FakePlatform) => void) {
  const server = new InMemoryServer();
  const user = server.database.findOrCreateUser("mia");
  const partner = server.database.findOrCreateUser("noah");
  server.database.createCouple(user, partner);
  const device = await new TestDevice(server, configurePlatform).signIn(user.username);
  return { server, database: server.database, user, partner, device };
}
