import { CANVAS_SOCKET_PATH, PUSH_PATH, REALTIME_PATH } from "@lovesprig/core";
import { type IncomingMessage, STATUS_CODES } from "node:http";
import type { Duplex } from "node:stream";
import { type WebSocket, WebSocketServer } from "ws";

import { type ApiError, createNotFoundError, createUnauthorizedError, reportError } from "./errors";
import type { Context } from "./lib/context";
import type { SocketChannel } from "./lib/realtime/ClientConnection";
import type { RealtimeHub } from "./lib/realtime/RealtimeHub";

/** Clients send only control frames and touch frames. */
const MAX_INCOMING_PAYLOAD_BYTES = 1024;

const CHANNEL_BY_PATH = new Map<string, SocketChannel>([
  [REALTIME_PATH, "realtime"],
  [PUSH_PATH, "push"],
  [CANVAS_SOCKET_PATH, "canvas"],
]);

export type SocketTokenReader = (request: IncomingMessage) => string | null | undefined;

function rejectHandshake(socket: Duplex, error: ApiError): void {
  const body = JSON.stringify(error);
  const lines = [
    `HTTP/1.1 ${error.status} ${STATUS_CODES[error.status]}`,
    "Connection: close",
    "Cache-Control: no-store",
    ...(error.retryAfterSeconds ? [`Retry-After: ${error.retryAfterSeconds}`] : []),
    "Content-Type: application/json",
    `Content-Length: ${Buffer.byteLength(body)}`,
    "",
    body,
  ];
  socket.end(lines.join("\r\n"), () => socket.destroy());
}

/** Declared at module scope, so that a long-lived socket retains no closure over its handshake request. */
function destroySocket(this: Duplex): void {
  this.destroy();
}

function countSocket({ metrics }: Context, channel: SocketChannel, socket: WebSocket): WebSocket {
  metrics.sockets.inc({ channel });
  return socket.on("close", () => metrics.sockets.dec({ channel }));
}

export function createUpgradeHandler(
  context: Context,
  hub: RealtimeHub,
  readToken: SocketTokenReader,
): (request: IncomingMessage, socket: Duplex, head: Buffer) => Promise<void> {
  const server = new WebSocketServer({ noServer: true, clientTracking: false, maxPayload: MAX_INCOMING_PAYLOAD_BYTES });
  for (const channel of CHANNEL_BY_PATH.values()) context.metrics.sockets.set({ channel }, 0);

  return async (request, socket, head) => {
    socket.on("error", destroySocket);
    try {
      const path = request.url?.split("?")[0] ?? "";
      const channel = CHANNEL_BY_PATH.get(path);
      if (!channel) throw createNotFoundError("route", "path");
      const token = readToken(request);
      if (!token) throw createUnauthorizedError();
      context.admission.assertDatabaseCapacity();
      await hub.acceptSocket(channel, token, (onOpen) =>
        server.handleUpgrade(request, socket, head, (webSocket) => onOpen(countSocket(context, channel, webSocket))),
      );
    } catch (error) {
      rejectHandshake(socket, reportError(context.logger, error));
    }
  };
}
