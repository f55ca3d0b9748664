import {
  type ErrorCode,
  PUSH_HEARTBEAT_INTERVAL_MS,
  PUSH_PATH,
  REALTIME_HEARTBEAT_INTERVAL_MS,
  type RealtimeEvent,
  type User,
} from "@lovesprig/core";
import { URL } from "node:url";
import { ZodError } from "zod";

import { ApiError } from "@/services/api/errors";
import type { Fetch, HttpRequest, OpenSocket } from "@/services/platform";

import { PUBLIC_ROUTES, type RouteResult, SESSION_ROUTES } from "./in-memory-routes";
import { InMemoryDatabase, throwApiError } from "./InMemoryDatabase";

const UUID_PATTERN = /[0-9a-f-]{36}$/;
const PUSHED_EVENT_TYPES = ["note.created", "note.deleted", "milestones.updated", "couple.dissolved"];

export type Fault = {
  /** Such as `POST /notes` or `GET /media/:id`; every route when absent. */
  route?: string;
  /** How many requests are affected; all when absent. */
  count?: number;
  /** Responds with this error instead of processing the request. */
  errorCode?: ErrorCode;
  /** Delays the response; `Infinity` waits until the client aborts. */
  delayMs?: number;
  /** Processes the request, then fails the connection. */
  dropsResponse?: boolean;
};

type Connection = {
  user: User;
  isPush: boolean;
  isSilent: boolean;
  sendFrame: (frame: object) => void;
  disconnect: () => void;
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
  readonly database = new InMemoryDatabase((members, event, actor) => this.publishEvent(members, event, actor));
  /** The route of every request received, in order. */
  readonly requestLog: string[] = [];
  readonly connections = new Set<Connection>();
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
    const route = `${request.method} ${parsedUrl.pathname.replace(UUID_PATTERN, ":id")}`;
    this.requestLog.push(route);
    const fault = [...this.faults].find((candidate) => (candidate.route ?? route) === route && candidate.count !== 0);
    if (fault?.count) fault.count -= 1;

    const [status, body] = this.handleRequest(route, parsedUrl, request, fault?.errorCode);
    const bytes = body instanceof Uint8Array ? Buffer.from(body) : Buffer.from(JSON.stringify(body) ?? "");
    if (fault?.delayMs) await waitUnlessAborted(fault.delayMs, request.signal);
    if (fault?.dropsResponse) throw new Error("The connection was reset");
    return { status, text: async () => bytes.toString(), arrayBuffer: async () => new Uint8Array(bytes).buffer };
  };

  readonly openSocket: OpenSocket = ({ url, token }, { onMessage, onClose }) => {
    const isPush = url.endsWith(PUSH_PATH);
    const { sessionsByToken } = this.database;
    const session = isPush
      ? [...sessionsByToken.values()].find(({ pushToken }) => pushToken === token)
      : sessionsByToken.get(token);
    if (!session) {
      void Promise.resolve().then(onClose);
      return { close: () => {} };
    }
    const connection: Connection = {
      user: session.user,
      isPush,
      isSilent: false,
      sendFrame: (frame) => void (connection.isSilent || Promise.resolve(JSON.stringify(frame)).then(onMessage)),
      disconnect: () => {
        clearInterval(heartbeatTimer);
        if (this.connections.delete(connection)) void Promise.resolve().then(onClose);
      },
    };
    const heartbeatTimer = setInterval(
      () => connection.sendFrame({ type: "heartbeat" }),
      isPush ? PUSH_HEARTBEAT_INTERVAL_MS : REALTIME_HEARTBEAT_INTERVAL_MS,
    );
    this.connections.add(connection);
    connection.sendFrame({ type: "ready" });
    return { close: connection.disconnect };
  };

  private publishEvent(members: readonly User[], event: RealtimeEvent, actor?: User) {
    for (const { user, isPush, sendFrame } of this.connections) {
      if (!members.includes(user)) continue;
      if (!isPush) sendFrame(event);
      else if (user !== actor && PUSHED_EVENT_TYPES.includes(event.type)) sendFrame({ type: "push" });
    }
  }

  private handleRequest(route: string, url: URL, request: HttpRequest, errorCode?: ErrorCode): RouteResult {
    const { database } = this;
    try {
      if (errorCode) throwApiError(errorCode);
      const body: unknown = typeof request.body === "string" ? JSON.parse(request.body) : request.body;
      const publicHandler = PUBLIC_ROUTES[route];
      if (publicHandler) return publicHandler({ database, body });
      const token = request.headers.Authorization?.replace("Bearer ", "") ?? "";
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
