import type { Socket, SocketAddress } from "@/services/platform";

/** Returns an idempotent function that holds one socket for its `address`, or none for null. */
export function createSocketSwitch(
  openSocket: (address: SocketAddress) => Socket,
): (address: SocketAddress | null) => void {
  let connection: (SocketAddress & { socket: Socket }) | null = null;
  return (address) => {
    if (address?.url === connection?.url && address?.token === connection?.token) return;
    connection?.socket.close();
    connection = address && { ...address, socket: openSocket(address) };
  };
}
