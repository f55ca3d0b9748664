import { type ControlFrame, SECOND_MS } from "@lovesprig/core";

import { REQUEST_TIMEOUT_MS } from "@/services/api/HttpClient";
import { getBackoffDelayMs } from "@/services/async/backoff";
import type { Platform, Socket, SocketAddress } from "@/services/platform";

const MAX_RECONNECT_DELAY_MS = 30 * SECOND_MS;
const HEARTBEAT_TOLERANCE_MS = 20 * SECOND_MS;

export type SocketPlatform = Pick<Platform, "openSocket" | "connectivity">;

type ReconnectingSocketOptions<Event> = {
  address: SocketAddress;
  heartbeatIntervalMs: number;
  /** The subscription is active: every later change produces an event, so this is the time to catch up. */
  onReady: () => void;
  onEvent: (event: Event) => void;
  onDisconnect?: () => void;
};

/** Holds a connection while the device is online. A missed heartbeat reconnects, because a half-open socket never closes. */
export function openReconnectingSocket<Event extends { type: string }>(
  { openSocket, connectivity }: SocketPlatform,
  { address, heartbeatIntervalMs, onReady, onEvent, onDisconnect }: ReconnectingSocketOptions<Event>,
): Socket {
  let activeSocket: Socket | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  function restartTimer(callback: () => void, delayMs: number): void {
    clearTimeout(timer);
    timer = setTimeout(callback, delayMs);
  }

  function closeSocket(): void {
    const socket = activeSocket;
    activeSocket = null;
    clearTimeout(timer);
    socket?.close();
  }

  function handleFailure(): void {
    closeSocket();
    // Jitter spreads the reconnections that follow a server restart.
    restartTimer(connectSocket, getBackoffDelayMs(failureCount, MAX_RECONNECT_DELAY_MS) * (0.5 + Math.random() / 2));
    failureCount += 1;
    onDisconnect?.();
  }

  function handleMessage(data: string): void {
    const frame = parseFrame<Event | ControlFrame>(data);
    if (!frame) return handleFailure();
    restartTimer(handleFailure, heartbeatIntervalMs + HEARTBEAT_TOLERANCE_MS);
    if (frame.type === "ready") {
      failureCount = 0;
      onReady();
    } else if (frame.type !== "heartbeat") {
      onEvent(frame as Event);
    }
  }

  function connectSocket(): void {
    closeSocket();
    if (!connectivity.isOnline()) return;
    const socket: Socket = openSocket(address, {
      onMessage: (data) => socket === activeSocket && handleMessage(data),
      onClose: () => socket === activeSocket && handleFailure(),
    });
    activeSocket = socket;
    restartTimer(handleFailure, REQUEST_TIMEOUT_MS);
  }

  const unsubscribe = connectivity.subscribe(connectSocket);
  connectSocket();
  return {
    close: () => {
      unsubscribe();
      closeSocket();
    },
  };
}

function parseFrame<Frame>(data: string): Frame | null {
  try {
    return JSON.parse(data) as Frame | null;
  } catch {
    return null;
  }
}
