import { NOTE_ASPECT_RATIO } from "@lovesprig/core";
import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View, type ViewStyle } from "react-native";

import { CommentBubble } from "@/components/replies/comment-bubble";
import { REPLY_BAR_HEIGHT, ReplyBar } from "@/components/replies/reply-bar";
import { Card } from "@/components/ui/card";
import { Text } from "@/components/ui/text";
import { SIZES, SPACING } from "@/constants/theme";
import { useCouple } from "@/hooks/couple/use-couple";
import { useCanReply } from "@/hooks/replies/use-replies";
import { useContentWidth } from "@/hooks/ui/use-content-width";
import { getNoteStatus } from "@/services/notes/note-labels";
import type { ListedNote } from "@/services/notes/note-list";

import { DelayReason } from "./delay-reason";
import { FailedNoteActions } from "./failed-note-actions";
import { NoteFrame, type NoteFrameProps } from "./note-frame";
import { OriginalNoteLink } from "./original-note-link";
import { StatusLabel } from "./status-label";

/** The heights that the note leaves for the details below it. Details that need more scroll. */
const RESERVED_HEIGHTS = {
  status: 40,
  failure: 136,
  description: 54,
  comment: 64,
  original: SIZES.touchTarget + SPACING.sm,
  replyBar: REPLY_BAR_HEIGHT + SPACING.lg,
};
const TOP_MARGIN_FRACTION = 0.4;

/** Neighbouring notes get the same position wherever their details leave room, so that they align during a swipe. */
function computeNoteBounds(note: ListedNote, canReply: boolean, pageWidth: number, pageHeight: number): ViewStyle {
  const { status, failure, description, comment, original, replyBar } = RESERVED_HEIGHTS;
  const availableHeight =
    pageHeight -
    (canReply ? replyBar : status + (note.comment ? comment : 0)) -
    (note.replyToId ? original : 0) -
    (getNoteStatus(note) === "failed" ? failure : 0) -
    (note.description || note.outboxEntry?.failureReason ? description : 0);
  const height = Math.min(pageWidth / NOTE_ASPECT_RATIO, Math.max(availableHeight, pageHeight / 2));
  const marginTop = Math.min((pageHeight - replyBar - height) * TOP_MARGIN_FRACTION, availableHeight - height);
  return { width: height * NOTE_ASPECT_RATIO, height, marginTop: Math.max(0, marginTop) };
}

type NotePageProps = NoteFrameProps & { pageHeight: number; onRemove: () => void; onReply: () => void };

/** One page of the full view: the note, its description, its answers and, for the user's own, its delivery state. */
export function NotePage({ pageHeight, onRemove, onReply, ...frameProps }: NotePageProps): ReactNode {
  const { note } = frameProps;
  const { user } = useCouple();
  const width = useContentWidth();
  const canReply = useCanReply(note);
  return (
    <ScrollView
      tabIndex={frameProps.isVisible ? 0 : -1}
      alwaysBounceVertical={false}
      contentContainerStyle={[styles.content, { width }]}
    >
      <View style={computeNoteBounds(note, canReply, width, pageHeight)}>
        <NoteFrame {...frameProps} />
      </View>
      {note.senderId === user.id && <StatusLabel note={note} />}
      <DelayReason note={note} align="center" />
      {note.outboxEntry?.deliveryState === "failed" && (
        <Card style={styles.failure}>
          <FailedNoteActions note={note} onRemove={onRemove} />
        </Card>
      )}
      {note.description !== null && (
        <Text color="textMuted" align="center" aria-hidden>
          {note.description}
        </Text>
      )}
      {note.replyToId !== null && <OriginalNoteLink noteId={note.replyToId} />}
      {canReply ? <ReplyBar note={note} onReply={onReply} /> : <CommentBubble note={note} />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    alignSelf: "center",
    alignItems: "center",
    gap: SPACING.sm,
    paddingVertical: SPACING.xs,
  },
  failure: { alignSelf: "stretch" },
});
