import { t } from "@lovesprig/locales";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";

import { NoteImage } from "@/components/notes/note-image";
import { StatusLabel } from "@/components/notes/status-label";
import { FadeInView } from "@/components/ui/fade-in-view";
import { Touchable } from "@/components/ui/touchable";
import { RADII, SIZES, SPACING } from "@/constants/theme";
import { useOutboxNotes } from "@/hooks/notes/use-notes";
import { useResource } from "@/hooks/sync/use-resource";
import { createStylesHook } from "@/hooks/ui/use-theme";
import { getNoteStatus, getStatusLabel } from "@/services/notes/note-labels";
import type { ListedNote } from "@/services/notes/note-list";

import { OutboxCard } from "./outbox-card";
import { UnreadableNotes } from "./unreadable-notes";

const THUMBNAIL_SIZE = 28;

/** An ordinary send needs no list, so it does not move the layout. */
function needsOutboxCard(outboxNotes: readonly ListedNote[]): boolean {
  return (
    outboxNotes.length > 1 ||
    outboxNotes.some((note) => getNoteStatus(note) === "failed" || note.outboxEntry?.failureReason)
  );
}

export function UnsentNotes(): ReactNode {
  const outboxNotes = useOutboxNotes();
  return (
    <>
      {needsOutboxCard(outboxNotes) && <OutboxCard notes={outboxNotes} />}
      <UnreadableNotes />
    </>
  );
}

type OwnNoteStatusProps = {
  /** For the footer of the note itself: without a thumbnail or an outline. */
  isPlain?: boolean;
};

/** A chip that follows the user's latest note from "Queued" to "Seen", unless `UnsentNotes` lists it. */
export function OwnNoteStatus({ isPlain }: OwnNoteStatusProps): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const { width } = useWindowDimensions();
  const outboxNotes = useOutboxNotes();
  const feed = useResource("feed");
  const note = outboxNotes[0] ?? feed?.ownLatestNote;
  if (!note || needsOutboxCard(outboxNotes)) return null;
  return (
    <Touchable
      key={note.id}
      testID="own-note-status"
      aria-label={[
        t("home.yourLatestNote"),
        getStatusLabel(getNoteStatus(note)),
        note.liked && t("common.hearted"),
        note.comment && t("replies.commented"),
      ]
        .filter(Boolean)
        .join(". ")}
      onPress={() => navigation.navigate("NoteViewer", { noteId: note.id })}
      style={[styles.target, isPlain && styles.plainTarget]}
    >
      {isPlain ? (
        <StatusLabel note={note} />
      ) : (
        <FadeInView style={styles.chip}>
          <View style={styles.thumbnail}>
            <NoteImage note={note} variant="thumbnail" />
          </View>
          <StatusLabel note={note} hasIcon={width > SIZES.narrowWindowWidth && !note.comment} hasCommentMark />
        </FadeInView>
      )}
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => {
  const outline = { borderRadius: RADII.pill, borderWidth: 1, borderColor: colors.border };
  return {
    target: { height: SIZES.touchTarget, justifyContent: "center", paddingLeft: SPACING.sm },
    plainTarget: { paddingRight: SPACING.sm },
    chip: {
      ...outline,
      flexDirection: "row",
      alignItems: "center",
      gap: SPACING.xs,
      padding: 2,
      paddingRight: SPACING.sm,
      backgroundColor: colors.surface,
    },
    thumbnail: { ...outline, width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, overflow: "hidden" },
  };
});
