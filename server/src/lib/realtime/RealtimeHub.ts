import { type RealtimeEvent, requiresPush } from "@lovesprig/core";
import type { WebSocket } from "ws";

import { ApiError, createUnauthorizedError, describeError } from "../../errors";
import type { Context } from "../context";
import { CanvasRelay } from "./CanvasRelay";
import { ClientConnection, type CloseReason, type SocketChannel } from "./ClientConnection";
import { NotificationListener } from "./NotificationListener";
import type { Delivery, Revocation } from "../events/notifications";
import { findNoteRow } from "../notes/notes";
import { hashSecret } from "../security/secrets";
import { authenticateToken } from "../users/sessions";
import { assertPaired, isPaired, type Account } from "../users/users";

const MAX_SOCKETS_PER_USER = 10;

/** `rejection` is set when a revocation or an outage overtakes the token query. */
type PendingHandshake = { tokenHash: string; rejection: ApiError | null };

function createUnavailableError(): ApiError {
  return new ApiError("UNAVAILABLE", "Realtime delivery is unavailable");
}

/** Routes the notifications of every instance to this instance's sockets, by user id. */
export class RealtimeHub {
  /** Oldest first. Arrays are replaced and never mutated, so closing during iteration is safe. */
  private readonly connectionsByUserId = new Map<string, readonly ClientConnection[]>();
  private readonly lastDeliveryByUserId = new Map<string, Promise<void>>();
  private readonly pendingHandshakes = new Set<PendingHandshake>();
  private readonly listener: NotificationListener;
  private readonly canvasRelay: CanvasRelay;

  constructor(private readonly context: Context) {
    this.canvasRelay = new CanvasRelay(context);
    this.listener = new NotificationListener(context.config.databaseUrl, context.logger, {
      onNotification: (notification) => {
        if (notification.kind === "delivery") this.enqueueDelivery(notification);
        else if (notification.kind === "canvas") this.canvasRelay.deliverMessages(notification.messages);
        else this.revokeToken(notification);
      },
      // Notifications are lost while disconnected. Closing the sockets makes clients reconnect and catch up.
      onDisconnect: () => this.closeAllSockets("unavailable"),
    });
  }

  start(): Promise<void> {
    return this.listener.connect();
  }

  async stop(): Promise<void> {
    await this.listener.stop();
    this.closeAllSockets("shutdown");
    await this.canvasRelay.stop();
  }

  assertListening(): void {
    if (!this.listener.isListening) throw createUnavailableError();
  }

  /** Verifies `token`, then calls `upgrade`, which must call `onOpen` synchronously so that no revocation is missed. */
  async acceptSocket(
    channel: SocketChannel,
    token: string,
    upgrade: (onOpen: (socket: WebSocket) => void) => void,
  ): Promise<void> {
    this.assertListening();
    const handshake: PendingHandshake = { tokenHash: hashSecret(token), rejection: null };
    this.pendingHandshakes.add(handshake);
    try {
      const session = await authenticateToken(this.context, channel === "push" ? "push" : "session", token);
      if (handshake.rejection) throw handshake.rejection;
      if (channel === "canvas") assertPaired(session);
      upgrade((socket) => this.addSocket(socket, channel, session, session.tokenHash));
    } finally {
      this.pendingHandshakes.delete(handshake);
    }
  }

  private getConnections(userId: string): readonly ClientConnection[] {
    return this.connectionsByUserId.get(userId) ?? [];
  }

  private addSocket(socket: WebSocket, channel: SocketChannel, account: Account, tokenHash: string): void {
    const userId = account.user.id;
    const connection = new ClientConnection(socket, channel, tokenHash);
    const connections = [...this.getConnections(userId), connection];
    this.connectionsByUserId.set(userId, connections);
    socket.on("close", () => this.removeConnection(userId, connection));
    this.closeConnections(userId, "replaced", connections.slice(0, -MAX_SOCKETS_PER_USER));
    if (channel === "canvas" && isPaired(account)) this.canvasRelay.addSocket(socket, connection, account);
    connection.sendFrame({ type: "ready" });
  }

  private removeConnection(userId: string, connection: ClientConnection): void {
    const remaining = this.getConnections(userId).filter((candidate) => candidate !== connection);
    if (remaining.length > 0) this.connectionsByUserId.set(userId, remaining);
    else this.connectionsByUserId.delete(userId);
  }

  private closeConnections(userId: string, reason: CloseReason, connections = this.getConnections(userId)): void {
    for (const connection of connections) {
      this.removeConnection(userId, connection);
      connection.close(reason);
    }
  }

  private closeAllSockets(reason: CloseReason): void {
    for (const handshake of this.pendingHandshakes) handshake.rejection ??= createUnavailableError();
    for (const userId of [...this.connectionsByUserId.keys()]) this.closeConnections(userId, reason);
  }

  private revokeToken({ userId, tokenHash }: Revocation): void {
    for (const handshake of this.pendingHandshakes) {
      if (handshake.tokenHash === tokenHash) handshake.rejection = createUnauthorizedError();
    }
    const connections = this.getConnections(userId).filter((connection) => connection.tokenHash === tokenHash);
    this.closeConnections(userId, "revoked", connections);
  }

  /** Chains deliveries per user, so that later events wait for a referenced note and other users' events do not. */
  private enqueueDelivery({ userIds, events }: Delivery): void {
    const connectedUserIds = userIds.filter((userId) => this.connectionsByUserId.has(userId));
    if (connectedUserIds.length === 0) return;
    const resolution = this.resolveReferences(events);
    for (const userId of connectedUserIds) {
      const delivery: Promise<void> = Promise.all([resolution, this.lastDeliveryByUserId.get(userId)])
        .then(([resolvedEvents]) => this.sendEvents(userId, resolvedEvents))
        .catch((error: unknown) => {
          this.context.logger.warn({ error: describeError(error) }, "Event delivery failed");
          this.closeConnections(userId, "unavailable");
        })
        .finally(() => {
          if (this.lastDeliveryByUserId.get(userId) === delivery) this.lastDeliveryByUserId.delete(userId);
        });
      this.lastDeliveryByUserId.set(userId, delivery);
    }
  }

  private async resolveReferences(events: Delivery["events"]): Promise<RealtimeEvent[]> {
    const resolvedEvents: RealtimeEvent[] = [];
    for (const event of events) {
      if (event.type === "note.reference") {
        const note = await findNoteRow(this.context.pool, event.coupleId, event.noteId);
        // A note that has been deleted since is skipped: its `note.deleted` event follows.
        if (note?.deletedAt === null) resolvedEvents.push({ type: event.eventType, note });
      } else {
        resolvedEvents.push(event);
      }
    }
    return resolvedEvents;
  }

  private sendEvents(userId: string, events: RealtimeEvent[]): void {
    const shouldPush = events.some((event) => requiresPush(event, userId));
    const isDissolved = events.some(({ type }) => type === "couple.dissolved");
    for (const connection of this.getConnections(userId)) {
      if (connection.channel === "realtime") for (const event of events) connection.sendFrame(event);
      else if (connection.channel === "push" && shouldPush) connection.sendFrame({ type: "push" });
      else if (connection.channel === "canvas" && isDissolved) this.closeConnections(userId, "revoked", [connection]);
    }
  }
}
