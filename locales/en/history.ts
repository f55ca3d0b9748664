export const HISTORY_MESSAGES = {
  lockedNotes_one: "{{count, number}} older note is kept safe",
  lockedNotes_other: "{{count, number}} older notes are kept safe",
  noRecentNotes: "No notes in the last {{dayCount}} days",
  emptyTitle: "Your notes will collect here",
  emptyMessage: "Every drawing and photo that you send each other, month by month.",
  drawANote: "Draw a note",
  premiumDetail: "Look back beyond {{dayCount}} days, together.",
  loadingOlderNotes: "Loading older notes",
  pagingFailure: "Older notes can’t be loaded right now",
  new: "New",
  outbox: "Outbox",
} as const;
