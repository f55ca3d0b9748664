import type { DuplexSocket, SocketAddress, SocketHandlers } from "@/services/platform";

/** The DOM typings lack React Native's third parameter. */
type WebSocketWithHeaders = new (
  url: string,
  protocols: null,
  options: { headers: Record<string, string> },
) => WebSocket;

export function openSocket({ url, token }: SocketAddress, { onMessage, onClose }: SocketHandlers): DuplexSocket {
  const socket = new (WebSocket as unknown as WebSocketWithHeaders)(url, null, {
    headers: { Authorization: `Bearer ${token}` },
  });
  socket.onmessage = ({ data }) => onMessage(String(data));
  socket.onclose = ({ code }) => onClose(code);
  return {
    send(data) {
      if (socket.readyState === WebSocket.OPEN) socket.send(data);
    },
    close() {
      socket.onmessage = null;
      socket.onclose = null;
      // Android ignores `close` during the handshake, and would keep the connection open.
      socket.onopen = () => socket.close();
      socket.close();
    },
  };
}
