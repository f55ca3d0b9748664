import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { StatusLabel } from "@/components/notes/status-label";
import { Text } from "@/components/ui/text";
import { MAX_FONT_SCALE, SPACING } from "@/constants/theme";
import { useClock } from "@/hooks/use-clock";
import { useCouple } from "@/hooks/use-couple";
import { useOutboxNotes } from "@/hooks/use-notes";
import { useResource } from "@/hooks/use-resource";
import { formatPastInstant } from "@/services/format-time";
import { getNoteStatus } from "@/services/notes/note-labels";

import { OutboxCard } from "./outbox-card";

/** One line follows the user's latest note from "Queued" to "Seen", so that an ordinary send does not move the layout. */
export function OwnNoteStatus(): ReactNode {
  const { user } = useCouple();
  const clock = useClock();
  const outboxNotes = useOutboxNotes();
  const feed = useResource("feed");
  const note = outboxNotes[0] ?? feed?.notes.find(({ senderId }) => senderId === user.id);
  if (!note) return null;
  if (outboxNotes.length > 1 || getNoteStatus(note) === "failed") return <OutboxCard notes={outboxNotes} />;
  return (
    <View key={note.id} testID="own-note-status" style={styles.line}>
      <Text
        variant="caption"
        color="textMuted"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_FONT_SCALE.compact}
        style={styles.summary}
      >
        {`Your note · ${formatPastInstant(note.createdAt, clock)}`}
      </Text>
      <StatusLabel note={note} />
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    marginVertical: -SPACING.md / 2,
    paddingHorizontal: SPACING.sm,
  },
  summary: { flex: 1 },
});
