import {
  CANVAS_SOCKET_PATH,
  PUSH_HEARTBEAT_INTERVAL_MS,
  PUSH_PATH,
  REALTIME_HEARTBEAT_INTERVAL_MS,
  requiresPush,
  touchFrameSchema,
  type ErrorCode,
  type RealtimeEvent,
  type User,
} from "@lovesprig/core";
import { URL } from "node:url";
import { ZodError } from "zod";

import { ApiError } from "@/services/errors/errors";
import type { Fetch, HttpRequest, OpenSocket } from "@/services/platform";

import { InMemoryDatabase, throwApiError } from "./InMemoryDatabase";
import { SESSION_ROUTES } from "./routes";
import { PUBLIC_ROUTES } from "./routes/account";
import type { RouteResult } from "./routes/route-support";

const UUID_PATTERN = /[0-9a-f-]{36}(?=\/|$)/;

export type Fault = {
  /** Such as `POST /notes` or `GET /media/:id`; every route when absent. */
  route?: string;
  /** How many requests are affected; all when absent. */
  count?: number;
  /** Responds with this error instead of processing the request. */
  errorCode?: ErrorCode;
  errorMessage?: string;
  /** Responds as a proxy would: with this status and an HTML page. */
  proxyStatus?: number;
  retryAfterSeconds?: number;
  /** Limits the fault to the requests for which it returns true. */
  matchesRequest?: (request: HttpRequest) => boolean;
  /** Fails the connection without processing the request. */
  dropsRequest?: boolean;
  /** Delays the response; `Infinity` waits until the client aborts. */
  delayMs?: number;
  /** Processes the request, then fails the connection. */
  dropsResponse?: boolean;
};

type Connection = {
  user: User;
  isPush: boolean;
  isCanvas: boolean;
  isSilent: boolean;
  sendFrame: (frame: object) => void;
  disconnect: (closeCode?: number) => void;
};

function waitUnlessAborted(delayMs: number, signal: AbortSignal) {
  return new Promise<void>((resolve, reject) => {
    if (Number.isFinite(delayMs)) setTimeout(resolve, delayMs);
    signal.addEventListener("abort", () => reject(new Error("The request was aborted")));
  });
}

/** The API and both WebSocket paths in process, so that app tests can use fake timers. */
export class InMemoryServer {
  readonly url = "https://lovesprig.example";
  readonly database = new InMemoryDatabase((members, ...events) => this.publishEvents(members, events));
  /** The route of every request received, in order. */
  readonly requestLog: string[] = [];
  readonly connections = new Set<Connection>();
  /** Rewrites every JSON response and frame, as a server of another version would send them. */
  jsonReplacer?: (key: string, value: unknown) => unknown;
  private readonly faults = new Set<Fault>();

  /** Returns a function that removes the fault. */
  addFault(fault: Fault) {
    this.faults.add(fault);
    return () => void this.faults.delete(fault);
  }

  countRequests(route: string) {
    return this.requestLog.filter((loggedRoute) => loggedRoute === route).length;
  }

  readonly fetch: Fetch = async (url, request) => {
    const parsedUrl = new URL(url);
    if (parsedUrl.origin !== this.url) throw new Error(`Host ${parsedUrl.host} is unreachable`);
    const route = `${request.method} ${parsedUrl.pathname.replace(/^\/v\d+/, "").replace(UUID_PATTERN, ":id")}`;
    this.requestLog.push(route);
    const fault = [...this.faults].find(
      (candidate) =>
        (candidate.route ?? route) === route && candidate.count !== 0 && candidate.matchesRequest?.(request) !== false,
    );
    if (fault?.count) fault.count -= 1;

    if (fault?.dropsRequest) throw new Error("The connection was reset");
    const [status, body] = fault?.proxyStatus
      ? [fault.proxyStatus, "<html></html>"]
      : this.handleRequest(route, parsedUrl, request, fault);
    const bytes =
      body instanceof Uint8Array || typeof body === "string"
        ? Buffer.from(body)
        : Buffer.from(JSON.stringify(body, this.jsonReplacer) ?? "");
    if (fault?.delayMs) await waitUnlessAborted(fault.delayMs, request.signal);
    if (fault?.dropsResponse) throw new Error("The connection was reset");
    const headers = new Headers({
      "Content-Type": body instanceof Uint8Array ? "image/webp" : fault?.proxyStatus ? "text/html" : "application/json",
      ...(fault?.retryAfterSeconds && { "Retry-After": String(fault.retryAfterSeconds) }),
    });
    return {
      status,
      headers,
      text: async () => bytes.toString(),
      arrayBuffer: async () => new Uint8Array(bytes).buffer,
    };
  };

  readonly openSocket: OpenSocket = ({ url, token }, { onMessage, onClose }) => {
    const isPush = url.endsWith(PUSH_PATH);
    const { sessionsByToken } = this.database;
    const session = isPush
      ? [...sessionsByToken.values()].find(({ pushToken }) => pushToken === token)
      : sessionsByToken.get(token);
    const isCanvas = url.endsWith(CANVAS_SOCKET_PATH);
    if (!session || (isCanvas && !session.user.coupleId)) {
      void Promise.resolve(undefined).then(onClose);
      return { close: () => {}, send: () => {} };
    }
    const connection: Connection = {
      user: session.user,
      isPush,
      isCanvas,
      isSilent: false,
      sendFrame: (frame) =>
        void (connection.isSilent || Promise.resolve(JSON.stringify(frame, this.jsonReplacer)).then(onMessage)),
      disconnect: (closeCode) => {
        clearInterval(heartbeatTimer);
        endVisit?.();
        if (this.connections.delete(connection)) void Promise.resolve(closeCode).then(onClose);
      },
    };
    const heartbeatTimer = setInterval(
      () => connection.sendFrame({ type: "heartbeat" }),
      isPush ? PUSH_HEARTBEAT_INTERVAL_MS : REALTIME_HEARTBEAT_INTERVAL_MS,
    );
    this.connections.add(connection);
    connection.sendFrame({ type: "ready" });
    const canvas = isCanvas ? this.database.getCoupleRecord(session.user).canvas : null;
    const endVisit = canvas?.startVisit(session.user, connection.sendFrame);
    return {
      close: connection.disconnect,
      send: (data) => canvas?.relayFrame(session.user, touchFrameSchema.parse(JSON.parse(data))),
    };
  };

  private publishEvents(members: readonly User[], events: RealtimeEvent[]) {
    for (const { user, isPush, isCanvas, sendFrame } of this.connections) {
      if (isCanvas || !members.includes(user)) continue;
      if (!isPush) events.forEach((event) => sendFrame(event));
      else if (events.some((event) => requiresPush(event, user.id))) sendFrame({ type: "push" });
    }
  }

  private handleRequest(route: string, url: URL, request: HttpRequest, fault?: Fault): RouteResult {
    const { database } = this;
    try {
      if (fault?.errorCode) throwApiError(fault.errorCode, fault.errorMessage);
      const body: unknown = typeof request.body === "string" ? JSON.parse(request.body) : request.body;
      const publicHandler = PUBLIC_ROUTES[route];
      if (publicHandler) return publicHandler({ database, body });
      const token = request.headers.Authorization?.replace("Bearer ", "") ?? "";
      const reason = database.endReasonByToken.get(token);
      if (reason) return [401, { code: "UNAUTHORIZED", message: "The session has ended", reason }];
      const { user } = database.sessionsByToken.get(token) ?? throwApiError("UNAUTHORIZED");
      const handler = SESSION_ROUTES[route] ?? throwApiError("NOT_FOUND");
      return (
        handler({
          database,
          body,
          user,
          token,
          id: UUID_PATTERN.exec(url.pathname)?.[0] ?? "",
          query: Object.fromEntries(url.searchParams),
        }) ?? [204]
      );
    } catch (error) {
      if (error instanceof ZodError) return [400, { code: "VALIDATION_FAILED", message: error.message }];
      if (error instanceof ApiError) return [error.status, { code: error.code, message: error.message }];
      throw error;
    }
  }
}
