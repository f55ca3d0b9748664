import { WebSocket } from "ws";

import type { Network } from "@/test/fakes/fake-platform";

/** Connects the app's services to a real server from Node. */
export function createNodeNetwork(url: string): Network {
  return {
    url,
    fetch: (requestUrl, request) => fetch(requestUrl, request),
    openSocket: (address, { onMessage, onClose }) => {
      const socket = new WebSocket(address.url, { headers: { Authorization: `Bearer ${address.token}` } });
      socket.on("message", (data) => onMessage(String(data)));
      socket.on("close", onClose);
      // ws emits `close` after every `error`.
      socket.on("error", () => {});
      return {
        close: () => socket.terminate(),
        send: (data) => void (socket.readyState === socket.OPEN && socket.send(data)),
      };
    },
  };
}
