import {
  type CanvasFrame,
  type ControlFrame,
  PUSH_HEARTBEAT_INTERVAL_MS,
  type PushEvent,
  REALTIME_HEARTBEAT_INTERVAL_MS,
  type RealtimeEvent,
  SECOND_MS,
  SOCKET_CLOSE_CODES,
} from "@lovesprig/core";
import type { WebSocket } from "ws";

/** A client that falls this far behind is disconnected, and catches up over HTTP. */
export const MAX_BUFFERED_BYTES = 1024 * 1024;
const CLOSE_TIMEOUT_MS = 2 * SECOND_MS;

const HEARTBEAT_INTERVAL_MS_BY_CHANNEL = {
  realtime: REALTIME_HEARTBEAT_INTERVAL_MS,
  push: PUSH_HEARTBEAT_INTERVAL_MS,
  canvas: REALTIME_HEARTBEAT_INTERVAL_MS,
};

export type SocketChannel = keyof typeof HEARTBEAT_INTERVAL_MS_BY_CHANNEL;
export type CloseReason = keyof typeof SOCKET_CLOSE_CODES;

/** ws closes the socket after a protocol error. An unhandled event would end the process. */
function ignoreProtocolError(): void {}

/** One authenticated socket, with its heartbeat and its bounded send buffer. */
export class ClientConnection {
  private isAwaitingPong = false;

  constructor(
    private readonly socket: WebSocket,
    readonly channel: SocketChannel,
    readonly tokenHash: string,
  ) {
    // A timer per socket spreads the heartbeats out; one sweep over every socket would delay deliveries.
    const timer = setInterval(() => this.sendHeartbeat(), HEARTBEAT_INTERVAL_MS_BY_CHANNEL[channel]);
    socket.on("error", ignoreProtocolError);
    socket.on("pong", () => (this.isAwaitingPong = false));
    socket.on("close", () => clearInterval(timer));
  }

  sendFrame(frame: ControlFrame | RealtimeEvent | PushEvent | CanvasFrame): void {
    if (this.socket.bufferedAmount > MAX_BUFFERED_BYTES) this.socket.terminate();
    else this.socket.send(JSON.stringify(frame));
  }

  close(reason: CloseReason): void {
    this.socket.close(SOCKET_CLOSE_CODES[reason], reason);
    setTimeout(() => this.socket.terminate(), CLOSE_TIMEOUT_MS).unref();
  }

  /** The ping detects a dead client. The frame is for the client, whose JavaScript cannot observe pings. */
  private sendHeartbeat(): void {
    if (this.isAwaitingPong) {
      this.socket.terminate();
      return;
    }
    this.isAwaitingPong = true;
    this.socket.ping();
    this.sendFrame({ type: "heartbeat" });
  }
}
