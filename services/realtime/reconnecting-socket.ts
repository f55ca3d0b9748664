import { SECOND_MS, SOCKET_CLOSE_CODES } from "@lovesprig/core";
import * as z from "zod";

import { REQUEST_TIMEOUT_MS } from "@/services/api/HttpClient";
import { getBackoffDelayMs } from "@/services/async/backoff";
import type { DuplexSocket, Platform, SocketAddress } from "@/services/platform";

const MAX_RECONNECT_DELAY_MS = 30 * SECOND_MS;
/** A restart closes every client's socket at once, so their first attempts are spread over this time. */
const RESTART_SPREAD_MS = 10 * SECOND_MS;
const RESTART_CLOSE_CODES: (number | undefined)[] = [SOCKET_CLOSE_CODES.shutdown, SOCKET_CLOSE_CODES.unavailable];
/** Shorter, because a lost connection is usually this device's alone. */
const CONNECTION_LOSS_SPREAD_MS = 3 * SECOND_MS;
const HEARTBEAT_TOLERANCE_MS = 20 * SECOND_MS;

export type SocketPlatform = Pick<Platform, "openSocket" | "connectivity">;

const frameSchema = z.union([z.looseObject({ type: z.string() }), z.array(z.number())]);
/** Only the canvas socket sends arrays. */
type Frame = z.infer<typeof frameSchema> & { type?: string };

type ReconnectingSocketOptions = {
  address: SocketAddress;
  heartbeatIntervalMs: number;
  /** The subscription is active: every later change produces an event, so this is the time to catch up. */
  onReady: () => void;
  /** Receives every frame except the control frames, also those of a newer version. */
  onEvent: (frame: Frame) => void;
  /** The handshake failed or the token was revoked. A socket does not expose the status, so a request must find out. */
  onRefusal: (failureCount: number) => void;
  /** A connection that was ready has ended. */
  onDisconnect?: () => void;
};

/** Holds a connection while the device is online. A missed heartbeat reconnects, because a half-open socket never closes. */
export function openReconnectingSocket(
  { openSocket, connectivity }: SocketPlatform,
  { address, heartbeatIntervalMs, onReady, onEvent, onRefusal, onDisconnect }: ReconnectingSocketOptions,
): DuplexSocket {
  let activeSocket: DuplexSocket | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  let isReady = false;

  function restartTimer(callback: () => void, delayMs: number): void {
    clearTimeout(timer);
    timer = setTimeout(callback, delayMs);
  }

  function closeSocket(): void {
    const socket = activeSocket;
    activeSocket = null;
    if (isReady) onDisconnect?.();
    isReady = false;
    clearTimeout(timer);
    socket?.close();
  }

  function handleFailure(closeCode?: number): void {
    const isRefusal = !isReady || closeCode === SOCKET_CLOSE_CODES.revoked;
    closeSocket();
    if (!isRefusal) {
      const spreadMs = RESTART_CLOSE_CODES.includes(closeCode) ? RESTART_SPREAD_MS : CONNECTION_LOSS_SPREAD_MS;
      return restartTimer(connectSocket, Math.random() * spreadMs);
    }
    failureCount += 1;
    restartTimer(connectSocket, getBackoffDelayMs(failureCount, MAX_RECONNECT_DELAY_MS));
    onRefusal(failureCount);
  }

  function handleMessage(data: string): void {
    const frame = parseFrame(data);
    if (!frame) return handleFailure();
    restartTimer(handleFailure, heartbeatIntervalMs + HEARTBEAT_TOLERANCE_MS);
    if (frame.type === "ready") {
      failureCount = 0;
      isReady = true;
      onReady();
    } else if (frame.type !== "heartbeat") {
      onEvent(frame);
    }
  }

  function connectSocket(): void {
    closeSocket();
    if (!connectivity.isOnline()) return;
    const socket: DuplexSocket = openSocket(address, {
      onMessage: (data) => socket === activeSocket && handleMessage(data),
      onClose: (closeCode) => socket === activeSocket && handleFailure(closeCode),
    });
    activeSocket = socket;
    restartTimer(handleFailure, REQUEST_TIMEOUT_MS);
  }

  const unsubscribe = connectivity.subscribe(connectSocket);
  connectSocket();
  return {
    send: (data) => void (isReady && activeSocket?.send(data)),
    close: () => {
      unsubscribe();
      closeSocket();
    },
  };
}

function parseFrame(data: string): Frame | null {
  try {
    return frameSchema.parse(JSON.parse(data));
  } catch {
    return null;
  }
}
