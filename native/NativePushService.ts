import type { Unsubscribe } from "@/services/async/Store";
import { reportUnexpectedError } from "@/services/errors/errors";
import type { Platform, PushService } from "@/services/platform";
import { openPushSocket } from "@/services/realtime/push-socket";
import type { SocketPlatform } from "@/services/realtime/reconnecting-socket";
import { createSocketSwitch } from "@/services/realtime/socket-switch";

/** Receives pushes from the app's own server, on `/ws/push`. */
export class NativePushService implements PushService {
  private readonly listeners = new Set<() => Promise<unknown>>();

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

  /** Holds a connection to `address`, or none for null. Idempotent. */
  readonly setAddress = createSocketSwitch((address) =>
    openPushSocket(this.platform, address, () => {
      for (const listener of this.listeners) listener().catch(reportUnexpectedError);
    }),
  );
}
