import { SECOND_MS } from "@lovesprig/core";
import type { Server, ServerResponse } from "node:http";
import { setTimeout as sleep } from "node:timers/promises";

const DRAIN_TIMEOUT_MS = 20 * SECOND_MS;
const POLL_INTERVAL_MS = 50;

/** Resolves once `condition` is true, or after `DRAIN_TIMEOUT_MS`. */
async function waitUntil(condition: () => boolean): Promise<void> {
  const deadlineMs = performance.now() + DRAIN_TIMEOUT_MS;
  while (!condition() && performance.now() < deadlineMs) await sleep(POLL_INTERVAL_MS);
}

/** Counts running handlers. Connections are no substitute: a handler continues after its client has disconnected. */
export class RequestTracker {
  private handlerCount = 0;

  constructor(private readonly httpServer: Server) {
    httpServer.on("request", (_request, response) => this.trackResponse(response));
  }

  /** Stops listening, and waits at most `DRAIN_TIMEOUT_MS` for every connection and handler. */
  async drainRequests(): Promise<void> {
    let isClosed = false;
    this.httpServer.close(() => (isClosed = true));
    await waitUntil(() => {
      // `close` ends only the keep-alive connections that are idle when it is called.
      this.httpServer.closeIdleConnections();
      return isClosed && this.handlerCount === 0;
    });
    this.httpServer.closeAllConnections();
  }

  private trackResponse(response: ServerResponse): void {
    this.handlerCount += 1;
    response.once("close", async () => {
      // A closed response emits no event when its handler ends it. A streaming handler stops by itself.
      if (!response.headersSent) await waitUntil(() => response.writableEnded);
      this.handlerCount -= 1;
    });
  }
}
