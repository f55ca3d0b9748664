export const QUICK_EMOJI_BY_NAME = {
  adore: "😍",
  kiss: "😘",
  laugh: "😂",
  touched: "🥺",
  hug: "🤗",
  fire: "🔥",
} as const;

export type QuickEmojiName = keyof typeof QUICK_EMOJI_BY_NAME;

/** Returns the quick emoji that ends `comment` as a word of its own. */
export function findQuickEmoji(comment: string | null): string | undefined {
  return Object.values(QUICK_EMOJI_BY_NAME).find((emoji) => comment === emoji || comment?.endsWith(` ${emoji}`));
}

export function isQuickEmoji(comment: string): boolean {
  return findQuickEmoji(comment) === comment;
}

/** A note has one comment, so `emoji` follows its text and replaces only an earlier quick emoji. */
export function setQuickEmoji(comment: string | null, emoji: string): string {
  const text = (comment ?? "").trim();
  const precedingText = text.slice(0, text.length - (findQuickEmoji(text)?.length ?? 0));
  return `${precedingText.trim()} ${emoji}`.trim();
}
