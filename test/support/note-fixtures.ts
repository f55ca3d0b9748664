import { createEmptyContent, type Note, pickContentSummary } from "@lovesprig/core";
import { randomUUID } from "node:crypto";

import type { OutboxEntry } from "@/services/outbox/outbox-entry";

const INSTANT = "2027-03-15T12:00:00.000Z";
const CONTENT = { ...pickContentSummary(createEmptyContent("drawing")), imageKey: null };

export function buildNote(overrides: Partial<Note> = {}): Note {
  return {
    ...CONTENT,
    id: randomUUID(),
    coupleId: "couple",
    senderId: "partner",
    texts: [],
    renderKey: "render",
    seenAt: null,
    liked: false,
    likedAt: null,
    comment: null,
    commentedAt: null,
    replyToId: null,
    isJoint: false,
    createdAt: INSTANT,
    deletedAt: null,
    ...overrides,
  };
}

export function buildOutboxEntry(overrides: Partial<OutboxEntry> = {}): OutboxEntry {
  return {
    ...CONTENT,
    id: randomUUID(),
    texts: [],
    sequenceNumber: 1,
    queuedAt: INSTANT,
    retryWindowStart: INSTANT,
    deliveryState: "queued",
    failureReason: null,
    renderKey: null,
    hasDraft: false,
    ...overrides,
  };
}

/** The `texts` of a note that says `text`. */
export function buildTexts(text: string): Pick<Note, "texts"> {
  return { texts: [{ text, x: 0.5, y: 0.5, scale: 1, color: "#222222" }] };
}
