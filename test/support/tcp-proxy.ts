import { once } from "node:events";
import net from "node:net";

/**
 * - `forward` relays bytes.
 * - `refuse` closes existing and new connections, like a stopped server.
 * - `stall` keeps connections open and relays nothing, like a network partition.
 */
export type ProxyMode = "forward" | "refuse" | "stall";

export type TcpProxy = {
  port: number;
  /** The target URL with the proxy's host and port. */
  url: string;
  /** Leaving `stall` closes the stalled connections, because they have lost bytes. */
  setMode(mode: ProxyMode): void;
  dropConnections(): void;
  stop(): Promise<void>;
};

const DEFAULT_POSTGRES_PORT = 5432;

/** Starts a loopback proxy to the host and port of `targetUrl`, which is a database or HTTP URL. */
export async function startTcpProxy(targetUrl: string): Promise<TcpProxy> {
  const target = new URL(targetUrl);
  const sockets = new Set<net.Socket>();
  let mode: ProxyMode = "forward";

  function relayBytes(source: net.Socket, destination: net.Socket) {
    sockets.add(source);
    source.setNoDelay();
    source.on("data", (chunk) => {
      if (mode === "forward") destination.write(chunk);
    });
    source.on("error", () => destination.destroy());
    source.on("close", () => {
      sockets.delete(source);
      destination.end();
    });
  }

  function dropConnections() {
    for (const socket of sockets) socket.destroy();
  }

  const server = net.createServer((client) => {
    if (mode === "refuse") {
      client.destroy();
      return;
    }
    const upstream = net.connect(Number(target.port || DEFAULT_POSTGRES_PORT), target.hostname);
    relayBytes(client, upstream);
    relayBytes(upstream, client);
  });
  await once(server.listen(0, "127.0.0.1"), "listening");
  const { port } = server.address() as net.AddressInfo;

  return {
    port,
    url: Object.assign(new URL(targetUrl), { host: `127.0.0.1:${port}` }).href,
    dropConnections,
    setMode(nextMode) {
      if (nextMode === "refuse" || (mode === "stall" && nextMode !== "stall")) dropConnections();
      mode = nextMode;
    },
    async stop() {
      dropConnections();
      await once(server.close(), "close");
    },
  };
}
