import type { CanvasChanges, CanvasFrame, RealtimeEvent } from "@lovesprig/core";

import { queryRows, type Queryable, type Transaction } from "../../db";

export const NOTIFICATION_CHANNEL = "lovesprig_events";
/** PostgreSQL refuses a NOTIFY payload of this size or more. */
const PAYLOAD_LIMIT_BYTES = 8000;

/** Replaces an event whose note does not fit in a payload. The receiving instance loads the note. */
export type NoteReference = {
  type: "note.reference";
  eventType: "note.created" | "note.updated";
  coupleId: string;
  noteId: string;
};

export type Delivery = { userIds: string[]; events: (RealtimeEvent | NoteReference)[] };
export type Revocation = { userId: string; tokenHash: string };
/** A frame for the canvas sockets at an address from `formatCanvasAddress`. */
export type CanvasMessage = [address: string, frame: CanvasFrame];
export type Notification =
  | ({ kind: "delivery" } & Delivery)
  | ({ kind: "revocation" } & Revocation)
  | { kind: "canvas"; messages: CanvasMessage[] };

type Recipients = { memberIds: string[] };

function replaceNoteWithReference(event: RealtimeEvent): RealtimeEvent | NoteReference {
  if (!("note" in event)) return event;
  return { type: "note.reference", eventType: event.type, coupleId: event.note.coupleId, noteId: event.note.id };
}

/** Returns the NOTIFY payload that sends `events` to the recipients' sockets on every instance. */
export function serializeDelivery({ memberIds }: Recipients, events: RealtimeEvent[]): string {
  const notification: Notification = { kind: "delivery", userIds: memberIds, events };
  const payload = JSON.stringify(notification);
  if (Buffer.byteLength(payload) < PAYLOAD_LIMIT_BYTES) return payload;
  return JSON.stringify({ ...notification, events: events.map(replaceNoteWithReference) });
}

/** Includes the couple, so that a frame of a former partner reaches no later canvas. */
export function formatCanvasAddress(coupleId: string, userId: string): string {
  return `${coupleId}/${userId}`;
}

/** Packs `messages`, in order, into as few NOTIFY payloads as possible. Each must be ASCII, and fit in one. */
export function serializeCanvasMessages(messages: readonly CanvasMessage[]): string[] {
  const [prefix, suffix] = ['{"kind":"canvas","messages":[', "]}"];
  const payloads: string[] = [];
  for (const message of messages) {
    const json = JSON.stringify(message);
    const payload = payloads.at(-1);
    if (payload && payload.length + json.length + suffix.length + 1 < PAYLOAD_LIMIT_BYTES)
      payloads[payloads.length - 1] = `${payload},${json}`;
    else payloads.push(prefix + json);
  }
  return payloads.map((payload) => payload + suffix);
}

/** The partner gets the elements if they fit in the payload. The author, who has them, gets only the revision. */
export function serializeCanvasChanges(
  coupleId: string,
  authorId: string,
  partnerId: string,
  changes: CanvasChanges | Pick<CanvasChanges, "revision">,
): string {
  const revisionFrame: CanvasFrame = { type: "revision", revision: changes.revision };
  const serializeFrames = (partnerFrame: CanvasFrame): string =>
    JSON.stringify({
      kind: "canvas",
      messages: [
        [formatCanvasAddress(coupleId, authorId), revisionFrame],
        [formatCanvasAddress(coupleId, partnerId), partnerFrame],
      ],
    } satisfies Notification);
  const payload = "elements" in changes && serializeFrames({ type: "changes", ...changes });
  return payload && Buffer.byteLength(payload) < PAYLOAD_LIMIT_BYTES ? payload : serializeFrames(revisionFrame);
}

export async function publishPayloads(database: Queryable, payloads: string[]): Promise<void> {
  await queryRows(database, "SELECT pg_notify($1, payload) FROM unnest($2::text[]) payload", [
    NOTIFICATION_CHANNEL,
    payloads,
  ]);
}

/** Delivers `events` if and when `transaction` commits. */
export async function publishEvents(
  transaction: Transaction,
  recipients: Recipients,
  events: RealtimeEvent[],
): Promise<void> {
  const payload = serializeDelivery(recipients, events);
  await queryRows(transaction, "SELECT pg_notify($1, $2)", [NOTIFICATION_CHANNEL, payload]);
}

/** Closes the sockets of the given tokens on every instance, if and when `transaction` commits. */
export async function publishRevocations(transaction: Transaction, revocations: Revocation[]): Promise<void> {
  const payloads = revocations.map((revocation) =>
    JSON.stringify({ kind: "revocation", ...revocation } satisfies Notification),
  );
  await publishPayloads(transaction, payloads);
}
