import type { ReadableStore } from "@/services/async/Store";
import type { Connectivity, OpenSocket } from "@/services/platform";

/** Requests and sockets that fail while `onlineStore` is false, without the console errors of the browser's offline mode. */
export class BrowserNetwork {
  readonly connectivity: Connectivity;
  /** Aborted while offline. */
  private controller = new AbortController();

  constructor(onlineStore: ReadableStore<boolean>) {
    this.connectivity = { isOnline: onlineStore.getValue, subscribe: onlineStore.subscribe, setServerUrl: () => {} };
    const updateController = (): void => {
      if (onlineStore.getValue()) this.controller = new AbortController();
      else this.controller.abort(new TypeError("Network request failed: airplane mode is on"));
    };
    onlineStore.subscribe(updateController);
    updateController();
  }

  readonly fetch = (url: string, request: RequestInit & { signal: AbortSignal }): Promise<Response> =>
    fetch(url, { ...request, signal: AbortSignal.any([request.signal, this.controller.signal]) });

  readonly openSocket: OpenSocket = ({ url, token }, { onMessage, onClose }) => {
    const { signal } = this.controller;
    if (signal.aborted) {
      setTimeout(onClose);
      return { close: () => {} };
    }
    // A browser cannot set a handshake header, so the dev server reads the token from the subprotocol.
    const socket = new WebSocket(url, token);
    const closeSocket = (): void => {
      socket.onmessage = null;
      // Chromium logs a warning when a connecting socket is closed.
      if (socket.readyState === WebSocket.CONNECTING) socket.onopen = () => socket.close();
      else socket.close();
    };
    signal.addEventListener("abort", closeSocket);
    socket.onmessage = (event: MessageEvent<string>) => onMessage(event.data);
    socket.onclose = ({ code }) => {
      signal.removeEventListener("abort", closeSocket);
      onClose(code);
    };
    return { close: closeSocket };
  };
}
