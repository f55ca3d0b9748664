import type { ReadableStore } from "@/services/async/Store";
import type { Connectivity, HttpRequest, OpenSocket } from "@/services/platform";

import { createSlowLink } from "../../slow-link";

type BrowserRequest = Partial<HttpRequest> & Pick<HttpRequest, "signal">;

/**
 * Requests and sockets that fail while `onlineStore` is false, without the console errors of the browser's offline mode.
 * While `isSlow` returns true, they pass through a slow link.
 */
export class BrowserNetwork {
  readonly connectivity: Connectivity;
  /** Aborted while offline. */
  private controller = new AbortController();

  private readonly link = createSlowLink();

  constructor(
    onlineStore: ReadableStore<boolean>,
    private readonly isSlow: () => boolean = () => false,
  ) {
    this.connectivity = { isOnline: onlineStore.getValue, subscribe: onlineStore.subscribe, setServerUrl: () => {} };
    const updateController = (): void => {
      if (onlineStore.getValue()) this.controller = new AbortController();
      else this.controller.abort(new TypeError("Network request failed: airplane mode is on"));
    };
    onlineStore.subscribe(updateController);
    updateController();
  }

  readonly fetch = (url: string, request: BrowserRequest): Promise<Response> => {
    const options = { ...request, signal: AbortSignal.any([request.signal, this.controller.signal]) };
    return this.isSlow() ? this.fetchSlowly(url, options) : fetch(url, options);
  };

  readonly openSocket: OpenSocket = ({ url, token }, { onMessage, onClose }) => {
    const { signal } = this.controller;
    if (signal.aborted) {
      setTimeout(onClose);
      return { close: () => {}, send: () => {} };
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
    socket.onmessage = async ({ data }: MessageEvent<string>) => {
      if (this.isSlow()) await this.link.downlink.waitForArrival();
      if (socket.onmessage) onMessage(data);
    };
    socket.onclose = ({ code }) => {
      socket.onmessage = null;
      signal.removeEventListener("abort", closeSocket);
      onClose(code);
    };
    const sendFrame = async (data: string): Promise<void> => {
      if (this.isSlow()) await this.link.uplink.waitForArrival();
      if (socket.readyState === WebSocket.OPEN) socket.send(data);
    };
    return { close: closeSocket, send: (data) => void sendFrame(data) };
  };

  /** A response is delayed by its decompressed size, because the browser does not report the other. */
  private async fetchSlowly(url: string, request: BrowserRequest): Promise<Response> {
    const { body = "", signal, onUploadProgress } = request;
    const { uplink, downlink } = this.link;
    let sentBytes = 0;
    const bodyBytes = typeof body === "string" ? new TextEncoder().encode(body) : body;
    await uplink.sendBytes(bodyBytes, ({ length }) => onUploadProgress?.((sentBytes += length)), signal);
    await uplink.waitForArrival();
    const response = await fetch(url, request);
    const responseBytes = await response.bytes();
    await downlink.sendBytes(responseBytes, () => {}, signal);
    await downlink.waitForArrival();
    return new Response(responseBytes.length > 0 ? responseBytes : null, response);
  }
}
