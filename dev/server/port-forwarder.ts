import { once } from "node:events";
import net from "node:net";
import { pipeline } from "node:stream";

export const LOOPBACK_HOST = "127.0.0.1";

export type PortForwarder = { origin: string; stop(): void };

/** Serves `targetUrl` at another loopback port. A browser gives each port its own storage. */
export async function startPortForwarder(port: number, targetUrl: string): Promise<PortForwarder> {
  const target = new URL(targetUrl);
  const server = net.createServer({ noDelay: true }, (client) => {
    // `pipeline` destroys both sockets on an error, which the browser then reports.
    pipeline(
      client,
      net.connect({ host: target.hostname, port: Number(target.port), noDelay: true }),
      client,
      () => {},
    );
  });
  await once(server.listen(port, LOOPBACK_HOST), "listening");
  return {
    origin: `http://${LOOPBACK_HOST}:${(server.address() as net.AddressInfo).port}`,
    stop: () => server.close(),
  };
}
