import { reportUnexpectedError } from "@/services/api/errors";
import type { Unsubscribe } from "@/services/async/Store";
import type { Platform, PushService, Socket, SocketAddress } from "@/services/platform";
import { openPushSocket } from "@/services/realtime/push-socket";
import type { SocketPlatform } from "@/services/realtime/reconnecting-socket";

/** Receives pushes from the app's own server, on `/ws/push`. */
export class NativePushService implements PushService {
  private readonly listeners = new Set<() => Promise<unknown>>();
  private connection: { address: SocketAddress; socket: Socket } | null = null;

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
  setAddress(address: SocketAddress | null): void {
    const currentAddress = this.connection?.address;
    if (address?.url === currentAddress?.url && address?.token === currentAddress?.token) return;
    this.connection?.socket.close();
    this.connection = address && {
      address,
      socket: openPushSocket(this.platform, address, () => {
        for (const listener of this.listeners) listener().catch(reportUnexpectedError);
      }),
    };
  }
}
