import { PUSH_HEARTBEAT_INTERVAL_MS } from "@lovesprig/core";

import type { Socket, SocketAddress } from "@/services/platform";

import { openReconnectingSocket, type SocketPlatform } from "./reconnecting-socket";

/** Holds `/ws/push`. `onPush` also runs on each connection, because the server does not queue pushes. */
export function openPushSocket(platform: SocketPlatform, address: SocketAddress, onPush: () => void): Socket {
  return openReconnectingSocket(platform, {
    address,
    heartbeatIntervalMs: PUSH_HEARTBEAT_INTERVAL_MS,
    onReady: onPush,
    onEvent: ({ type }) => type === "push" && onPush(),
    // One sync suffices, because it retries until it has an answer.
    onRefusal: (failureCount) => failureCount === 1 && onPush(),
  });
}
