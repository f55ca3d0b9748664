import { commentSchema } from "@lovesprig/core";
import { t } from "@lovesprig/locales";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/button";
import { SIZES, SPACING } from "@/constants/theme";
import { useNoteReaction } from "@/hooks/notes/use-note-reaction";
import { useSaveComment } from "@/hooks/replies/use-replies";
import { useShowError } from "@/hooks/ui/use-show-error";
import { useShowToast } from "@/hooks/ui/use-show-toast";
import type { ListedNote } from "@/services/notes/note-list";
import { setQuickEmoji } from "@/services/replies/comments";

import { CommentBubble } from "./comment-bubble";
import { EmojiRow } from "./emoji-row";

export const REPLY_BAR_HEIGHT = 2 * SIZES.touchTarget + SPACING.xs;

type ReplyBarProps = { note: ListedNote; onReply: () => void };

/** Below a received note in the full view: the quick emoji, the user's comment and Reply. */
export function ReplyBar({ note, onReply }: ReplyBarProps): ReactNode {
  const { comment } = useNoteReaction(note);
  const saveComment = useSaveComment(note.id);
  const showError = useShowError();
  const showToast = useShowToast();

  function submitEmoji(emoji: string): void {
    const { success, data } = commentSchema.safeParse(setQuickEmoji(comment, emoji));
    if (success) saveComment(data).catch(showError);
    else showToast(t("replies.noRoomForEmoji"));
  }

  return (
    <View style={styles.bar}>
      <EmojiRow comment={comment} onSelect={submitEmoji} />
      <View style={[styles.row, comment !== null && styles.commentRow]}>
        <Button isCompact variant="secondary" icon="chatbubble" label={t("replies.reply")} onPress={onReply} />
        <CommentBubble note={note} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { alignSelf: "stretch", gap: SPACING.xs },
  row: { flexDirection: "row", alignItems: "center", justifyContent: "center", gap: SPACING.sm },
  commentRow: { justifyContent: "space-between" },
});
