import { MINUTE_MS, PUSH_HEARTBEAT_INTERVAL_MS } from "@lovesprig/core";

import type { Unsubscribe } from "@/services/async/Store";
import { reportUnexpectedError } from "@/services/errors/errors";
import type { DuplexSocket, Platform, PushService, SocketAddress, SocketHandlers } from "@/services/platform";
import { openPushSocket } from "@/services/realtime/push-socket";
import type { SocketPlatform } from "@/services/realtime/reconnecting-socket";
import { createSocketSwitch } from "@/services/realtime/socket-switch";

export const MAX_SILENCE_MS = PUSH_HEARTBEAT_INTERVAL_MS + MINUTE_MS;

/** Receives pushes from the app's own server, on `/ws/push`. */
export class NativePushService implements PushService {
  private readonly listeners = new Set<() => Promise<unknown>>();
  private activityListener?: () => void;
  private lastTrafficTimeMs = 0;

  constructor(private readonly platform: SocketPlatform & Pick<Platform, "notifications" | "createUuid">) {}

  async registerDevice(): Promise<string | null> {
    const { notifications, createUuid } = this.platform;
    // Two version 4 UUIDs hold 244 random bits.
    return (await notifications.requestPermission()).isGranted ? createUuid() + createUuid() : null;
  }

  onReceive(listener: () => Promise<unknown>): Unsubscribe {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  /** `listener` runs when the processor must stay awake: before a push is handled, and when a connection is lost. */
  onActivity(listener: () => void): void {
    this.activityListener = listener;
  }

  /** Holds a connection to `address`, or none for null. Idempotent. */
  setAddress(address: SocketAddress | null): void {
    // The socket's heartbeat and reconnection timers do not advance while the processor sleeps.
    if (Date.now() - this.lastTrafficTimeMs > MAX_SILENCE_MS) this.switchSocket(null);
    this.switchSocket(address);
  }

  private readonly switchSocket = createSocketSwitch((address) =>
    openPushSocket({ ...this.platform, openSocket: this.openObservedSocket.bind(this) }, address, () => {
      this.activityListener?.();
      for (const listener of this.listeners) listener().catch(reportUnexpectedError);
    }),
  );

  private openObservedSocket(address: SocketAddress, { onMessage, onClose }: SocketHandlers): DuplexSocket {
    let isEstablished = false;
    this.lastTrafficTimeMs = Date.now();
    return this.platform.openSocket(address, {
      onMessage: (data) => {
        isEstablished = true;
        this.lastTrafficTimeMs = Date.now();
        onMessage(data);
      },
      onClose: (closeCode) => {
        // Failed attempts are not reported, or an outage would keep the processor awake.
        if (isEstablished) this.activityListener?.();
        onClose(closeCode);
      },
    });
  }
}
