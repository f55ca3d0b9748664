import { once } from "node:events";
import net from "node:net";

const PORT_RANGE_STEP = 10;

async function isPortFree(port: number): Promise<boolean> {
  // macOS lets a wildcard listener and a loopback listener share a port, so each address is checked.
  for (const host of [undefined, "127.0.0.1", "localhost"]) {
    const server = net.createServer().listen(port, host);
    try {
      await once(server, "listening");
    } catch (error) {
      if (["EADDRINUSE", "EACCES"].includes((error as NodeJS.ErrnoException).code ?? "")) return false;
      throw error;
    }
    await once(server.close(), "close");
  }
  return true;
}

/**
 * Returns the first of `portCount` consecutive free ports. A range moves as a whole, so a phone's origin always
 * belongs to the same server address, which its stored session names.
 */
export async function findFreePortRange(preferredPort: number, portCount: number): Promise<number> {
  const results = await Promise.all(Array.from({ length: portCount }, (_, index) => isPortFree(preferredPort + index)));
  return results.every(Boolean) ? preferredPort : findFreePortRange(preferredPort + PORT_RANGE_STEP, portCount);
}
