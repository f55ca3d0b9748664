import { once } from "node:events";
import net from "node:net";

/**
 * - `forward` relays bytes.
 * - `refuse` closes existing and new connections, like a stopped server.
 * - `stall` keeps connections open and relays nothing, like a network partition.
 */
export type ProxyMode = "forward" | "refuse" | "stall";

export type Truncation = {
  /** Selects the first chunk from a client that matches. */
  requestPattern: RegExp;
  /** Whether that chunk or the server's next one is truncated. */
  direction: "request" | "response";
  /** The share of the chunk, from 0 to below 1, that is relayed before the connection closes. */
  fraction: number;
};

export type TcpProxy = {
  port: number;
  /** The target URL with the proxy's host and port. */
  url: string;
  /** Leaving `stall` closes the stalled connections, because they have lost bytes. */
  setMode(mode: ProxyMode): void;
  dropConnections(): void;
  /** Applies to new connections. */
  setTarget(targetUrl: string): void;
  /** Resolves with the whole text of the chunk, once it has been truncated. */
  truncateOnce(truncation: Truncation): Promise<string>;
  stop(): Promise<void>;
};

type PendingTruncation = Truncation & { source?: net.Socket; resolve(text: string): void };

const DEFAULT_POSTGRES_PORT = 5432;

/** A PostgreSQL URL without a host names the directory of a Unix socket in its `host` parameter. */
function connectToTarget({ hostname, port, searchParams }: URL): net.Socket {
  const targetPort = Number(port || searchParams.get("port") || DEFAULT_POSTGRES_PORT);
  return hostname
    ? net.connect(targetPort, hostname)
    : net.connect(`${searchParams.get("host")}/.s.PGSQL.${targetPort}`);
}

function getProxyUrl(targetUrl: string, proxyPort: number): string {
  const url = Object.assign(new URL(targetUrl), { hostname: "127.0.0.1", port: String(proxyPort) });
  for (const name of ["host", "port"]) url.searchParams.delete(name);
  return url.href;
}

/** Starts a loopback proxy to the host and port of `targetUrl`, which is a database or HTTP URL. */
export async function startTcpProxy(targetUrl: string): Promise<TcpProxy> {
  let target = new URL(targetUrl);
  const sockets = new Set<net.Socket>();
  let mode: ProxyMode = "forward";
  let truncation: PendingTruncation | null = null;

  function relayChunk(chunk: Buffer, source: net.Socket, destination: net.Socket) {
    if (
      truncation &&
      !truncation.source &&
      source.localPort === port &&
      truncation.requestPattern.test(String(chunk))
    ) {
      truncation.source = truncation.direction === "request" ? source : destination;
    }
    if (truncation?.source !== source) {
      destination.write(chunk);
      return;
    }
    destination.write(chunk.subarray(0, Math.floor(chunk.length * truncation.fraction)));
    source.destroy();
    truncation.resolve(String(chunk));
    truncation = null;
  }

  function relayBytes(source: net.Socket, destination: net.Socket) {
    sockets.add(source);
    source.setNoDelay();
    source.on("data", (chunk) => {
      if (mode === "forward") relayChunk(chunk, source, destination);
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
    const upstream = connectToTarget(target);
    relayBytes(client, upstream);
    relayBytes(upstream, client);
  });
  await once(server.listen(0, "127.0.0.1"), "listening");
  const { port } = server.address() as net.AddressInfo;

  return {
    port,
    url: getProxyUrl(targetUrl, port),
    dropConnections,
    setTarget: (nextUrl) => void (target = new URL(nextUrl)),
    truncateOnce: (options) => new Promise((resolve) => (truncation = { ...options, resolve })),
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
