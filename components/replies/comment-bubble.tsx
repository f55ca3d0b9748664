import { t } from "@lovesprig/locales";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { MAX_FONT_SCALE, SPACING } from "@/constants/theme";
import { useCouple } from "@/hooks/couple/use-couple";
import { useNoteReaction } from "@/hooks/notes/use-note-reaction";
import { createStylesHook } from "@/hooks/ui/use-theme";
import type { ListedNote } from "@/services/notes/note-list";
import { isQuickEmoji } from "@/services/replies/comments";

type CommentBubbleProps = {
  note: ListedNote;
  /** One line, for lying on the note. */
  isCompact?: boolean;
};

/** As in a chat, the user's own comment is tinted and points right. */
export function CommentBubble({ note, isCompact }: CommentBubbleProps): ReactNode {
  const styles = useStyles();
  const { user, couple } = useCouple();
  const { comment } = useNoteReaction(note);
  if (comment === null) return null;
  const isOwn = note.senderId !== user.id;
  const textVariant = isCompact ? "caption" : "body";
  const partnerName = couple.partner.displayName;
  return (
    <View
      accessible
      role="note"
      aria-label={
        isOwn ? t("replies.ownCommentLabel", { comment }) : t("replies.partnerCommentLabel", { partnerName, comment })
      }
      style={[styles.bubble, isOwn ? styles.ownBubble : styles.partnerBubble, isCompact && styles.compactBubble]}
    >
      {!isOwn && !isCompact && (
        <Text variant="label" color="primary" numberOfLines={1}>
          {partnerName}
        </Text>
      )}
      <Text
        variant={isQuickEmoji(comment) ? "title" : textVariant}
        {...(isCompact && { numberOfLines: 1, maxFontSizeMultiplier: MAX_FONT_SCALE.compact })}
      >
        {comment}
      </Text>
    </View>
  );
}

type CommentMarkProps = { comment: string; size: number };

/** Stands for a comment where its text has no room. */
export function CommentMark({ comment, size }: CommentMarkProps): ReactNode {
  return (
    <View accessible role="img" aria-label={t("replies.commented")}>
      {isQuickEmoji(comment) ? (
        <Text allowFontScaling={false} style={{ fontSize: size - 1, lineHeight: size + 4 }}>
          {comment}
        </Text>
      ) : (
        <Icon name="chatbubble" size={size} />
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  bubble: {
    flexShrink: 1,
    maxWidth: "100%",
    paddingHorizontal: SPACING.md,
    paddingVertical: 6,
    borderRadius: 18,
    borderWidth: 1,
    borderColor: colors.border,
  },
  compactBubble: { paddingHorizontal: 10, paddingVertical: 2 },
  ownBubble: { borderBottomRightRadius: SPACING.xs, backgroundColor: colors.surfaceTint },
  partnerBubble: { borderBottomLeftRadius: SPACING.xs, backgroundColor: colors.surface },
}));
