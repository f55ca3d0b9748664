import type { RealtimeEvent } from "@lovesprig/core";

import { queryRows, type Transaction } from "../../db";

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
export type Notification = ({ kind: "delivery" } & Delivery) | ({ kind: "revocation" } & Revocation);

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
  await queryRows(transaction, "SELECT pg_notify($1, payload) FROM unnest($2::text[]) payload", [
    NOTIFICATION_CHANNEL,
    payloads,
  ]);
}
