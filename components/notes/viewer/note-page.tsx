import { NOTE_ASPECT_RATIO } from "@lovesprig/core";
import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { FailedNoteActions } from "@/components/notes/failed-note-actions";
import { NoteFrame, type NoteFrameProps } from "@/components/notes/note-frame";
import { StatusLabel } from "@/components/notes/status-label";
import { Card } from "@/components/ui/card";
import { Text } from "@/components/ui/text";
import { SPACING } from "@/constants/theme";
import { useContentWidth } from "@/hooks/use-content-width";
import { useCouple } from "@/hooks/use-couple";

/** The height that a short screen keeps below the note, for its status. */
const DETAILS_MIN_HEIGHT = 48;
const TOP_MARGIN_FRACTION = 0.4;

type NotePageProps = NoteFrameProps & { pageHeight: number };

/** One page of the full view: the note, its description and, for the user's own, its delivery state. */
export function NotePage({ pageHeight, ...frameProps }: NotePageProps): ReactNode {
  const { note } = frameProps;
  const { user } = useCouple();
  const width = useContentWidth();
  const noteWidth = Math.min(width, (pageHeight - DETAILS_MIN_HEIGHT) * NOTE_ASPECT_RATIO);
  const noteHeight = noteWidth / NOTE_ASPECT_RATIO;
  // The margin ignores the details, so that neighbouring notes stay aligned during a swipe.
  const marginTop = Math.max(0, (pageHeight - noteHeight - DETAILS_MIN_HEIGHT) * TOP_MARGIN_FRACTION);
  return (
    <ScrollView alwaysBounceVertical={false} contentContainerStyle={[styles.content, { width }]}>
      <View style={{ width: noteWidth, height: noteHeight, marginTop }}>
        <NoteFrame {...frameProps} />
      </View>
      {note.senderId === user.id && <StatusLabel note={note} />}
      {note.outboxEntry?.deliveryState === "failed" && (
        <Card style={styles.failure}>
          <FailedNoteActions entry={note.outboxEntry} />
        </Card>
      )}
      {note.description !== null && (
        <Text color="textMuted" align="center" aria-hidden>
          {note.description}
        </Text>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    alignSelf: "center",
    alignItems: "center",
    gap: SPACING.md,
    paddingVertical: SPACING.xs,
  },
  failure: { alignSelf: "stretch" },
});
