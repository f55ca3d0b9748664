import type { ReadableStore } from "@/services/async/Store";
import type { Socket, SocketAddress } from "@/services/platform";
import { openPushSocket } from "@/services/realtime/push-socket";
import type { SocketPlatform } from "@/services/realtime/reconnecting-socket";

/** Keeps `/ws/push` open while `addressStore` holds an address. */
export function holdPushSocket(
  network: SocketPlatform,
  addressStore: ReadableStore<SocketAddress | null>,
  onPush: () => void,
): void {
  let connection: { token: string; socket: Socket } | null = null;
  addressStore.subscribe(() => {
    const address = addressStore.getValue();
    if (address?.token === connection?.token) return;
    connection?.socket.close();
    connection = address && { token: address.token, socket: openPushSocket(network, address, onPush) };
  });
}
