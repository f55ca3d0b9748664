import { SECOND_MS, touchFrameSchema, type TouchFrame } from "@lovesprig/core";
import { randomUUID } from "node:crypto";
import { setTimeout as sleep } from "node:timers/promises";
import type { WebSocket } from "ws";

import type { ClientConnection } from "./ClientConnection";
import { describeError, hasErrorCode } from "../../errors";
import { recordVisit, VISIT_RENEWAL_INTERVAL_MS } from "../canvas/canvas-presence";
import type { Context } from "../context";
import {
  formatCanvasAddress,
  publishPayloads,
  serializeCanvasMessages,
  type CanvasMessage,
} from "../events/notifications";
import type { Member } from "../users/users";

/** Five times what a phone sends. Further frames in the same second are dropped. */
export const MAX_FRAMES_PER_SECOND = 100;
/** One statement carries the frames of every socket, so the load on the database does not grow with their number. */
const PUBLISH_INTERVAL_MS = 10;
const MAX_QUEUED_MESSAGE_COUNT = 5000;

type Visit = { connection: ClientConnection; end: () => Promise<void> };

function parseFrame(data: unknown): TouchFrame | undefined {
  try {
    return touchFrameSchema.safeParse(JSON.parse(String(data))).data;
  } catch {
    return undefined;
  }
}

/** Serves this instance's canvas sockets: records their presence, and relays their frames through PostgreSQL. */
export class CanvasRelay {
  private readonly visitsByAddress = new Map<string, Set<Visit>>();
  private readonly queuedMessages: CanvasMessage[] = [];
  private isPublishing = false;

  constructor(private readonly context: Context) {}

  addSocket(socket: WebSocket, connection: ClientConnection, member: Member): void {
    const { user, couple } = member;
    const address = formatCanvasAddress(couple.id, user.id);
    const visit = { connection, end: this.startVisit(connection, member) };
    const visits = (this.visitsByAddress.get(address) ?? new Set()).add(visit);
    this.visitsByAddress.set(address, visits);
    socket.on("close", async () => {
      await visit.end();
      visits.delete(visit);
      if (visits.size === 0) this.visitsByAddress.delete(address);
    });
    this.relayFrames(socket, connection, formatCanvasAddress(couple.id, couple.partner.id));
  }

  deliverMessages(messages: readonly CanvasMessage[]): void {
    for (const [address, frame] of messages)
      for (const { connection } of this.visitsByAddress.get(address) ?? []) connection.sendFrame(frame);
  }

  /** Ends every visit, without waiting for the sockets to close. */
  async stop(): Promise<void> {
    this.queuedMessages.length = 0;
    await Promise.all([...this.visitsByAddress.values()].flatMap((visits) => [...visits].map(({ end }) => end())));
  }

  /** Returns an idempotent function that ends the visit. */
  private startVisit(connection: ClientConnection, member: Member): () => Promise<void> {
    const visitId = randomUUID();
    let lastWrite = Promise.resolve();
    const recordStage = (stage: Parameters<typeof recordVisit>[3]): Promise<void> =>
      (lastWrite = lastWrite
        .then(() => recordVisit(this.context, member, visitId, stage))
        .catch((error: unknown) => {
          if (!hasErrorCode(error, "NOT_PAIRED")) this.logFailure(error);
          connection.close("unavailable");
        }));
    void recordStage("start");
    const timer = setInterval(() => void recordStage("renewal"), VISIT_RENEWAL_INTERVAL_MS);
    let ending: Promise<void> | undefined;
    return () => {
      clearInterval(timer);
      return (ending ??= recordStage("end"));
    };
  }

  private relayFrames(socket: WebSocket, connection: ClientConnection, partnerAddress: string): void {
    const rate = { second: 0, frameCount: 0 };
    socket.on("message", (data) => {
      const second = Math.floor(performance.now() / SECOND_MS);
      Object.assign(rate, { second, frameCount: second === rate.second ? rate.frameCount + 1 : 1 });
      if (socket.readyState !== socket.OPEN || rate.frameCount > MAX_FRAMES_PER_SECOND) return;
      const frame = parseFrame(data);
      if (!frame) return connection.close("invalidFrame");
      if (this.queuedMessages.length < MAX_QUEUED_MESSAGE_COUNT) this.queuedMessages.push([partnerAddress, frame]);
      if (!this.isPublishing) void this.publishMessages();
    });
  }

  private async publishMessages(): Promise<void> {
    this.isPublishing = true;
    while (this.queuedMessages.length > 0) {
      const publication = publishPayloads(this.context.pool, serializeCanvasMessages(this.queuedMessages.splice(0)));
      await Promise.all([publication.catch((error: unknown) => this.logFailure(error)), sleep(PUBLISH_INTERVAL_MS)]);
    }
    this.isPublishing = false;
  }

  private logFailure(error: unknown): void {
    this.context.logger.warn({ error: describeError(error) }, "A query of the canvas relay failed");
  }
}
