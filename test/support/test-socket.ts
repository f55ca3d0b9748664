import { once } from "node:events";
import { WebSocket } from "ws";

import type { Caller } from "./api-requests";

export type TestSocket = {
  webSocket: WebSocket;
  /** Every frame received so far, starting with `ready`. Heartbeats are omitted, because they depend on timing. */
  frames: any[];
  /** Resolves with the close code. */
  closed: Promise<number>;
  /** Resolves with the `count`th frame of `type`, whether it has arrived already or not. Rejects on close. */
  waitForFrame(type: string, count?: number): Promise<any>;
};

/** Resolves after the `ready` frame. A refused handshake rejects with "Unexpected server response: <status>". */
export async function openSocket({ url, token }: Caller, path = "/ws"): Promise<TestSocket> {
  const headers = token ? { authorization: `Bearer ${token}` } : {};
  const webSocket = new WebSocket(`${url.replace(/^http/, "ws")}${path}`, { headers });
  const frames: any[] = [];
  const closed = new Promise<number>((resolve) => webSocket.on("close", resolve));
  webSocket.on("message", (data) => {
    const frame = JSON.parse(String(data));
    if (frame.type !== "heartbeat") frames.push(frame);
  });
  webSocket.on("error", () => {});

  async function waitForFrame(type: string, count = 1) {
    for (;;) {
      const frame = frames.filter((candidate) => candidate.type === type)[count - 1];
      if (frame) return frame;
      if (webSocket.readyState === WebSocket.CLOSED) throw new Error(`The socket closed before frame ${type}`);
      await Promise.race([once(webSocket, "message"), closed]);
    }
  }

  await once(webSocket, "open");
  await waitForFrame("ready");
  return { webSocket, frames, closed, waitForFrame };
}
