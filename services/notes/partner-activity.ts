import type { Instant, Note } from "@lovesprig/core";
import { t } from "@lovesprig/locales";

/** The partner's latest heart or comment on a note of the user. */
export type PartnerReaction = { note: Note; type: "heart" | "comment"; occurredAt: Instant };

/** What a notification or a banner calls a note. */
export function getNoteCategory({ kind, replyToId }: Note): Note["kind"] | "reply" {
  return replyToId ? "reply" : kind;
}

function findReaction(note: Note): PartnerReaction | null {
  const likedAt = (note.liked && note.likedAt) || "";
  const commentedAt = (note.comment && note.commentedAt) || "";
  if (likedAt > commentedAt) return { note, type: "heart", occurredAt: likedAt };
  return commentedAt ? { note, type: "comment", occurredAt: commentedAt } : null;
}

/** Newest first. */
export function listPartnerReactions(notes: readonly Note[], userId: string): PartnerReaction[] {
  return notes
    .flatMap((note) => (note.senderId === userId && findReaction(note)) || [])
    .sort((left, right) => (left.occurredAt < right.occurredAt ? 1 : -1));
}

/** Leaves out the comment's text. */
export function describeReaction({ note, type }: PartnerReaction, partnerName: string): string {
  return t(`notifications.${type}.${note.kind}`, { name: partnerName });
}
