import { NOTE_ASPECT_RATIO } from "@lovesprig/core";
import { t } from "@lovesprig/locales";
import { useNavigation } from "@react-navigation/native";
import { useState, type ReactNode } from "react";
import { View } from "react-native";

import { DelayReason } from "@/components/notes/delay-reason";
import { FailedNoteActions } from "@/components/notes/failed-note-actions";
import { NoteImage } from "@/components/notes/note-image";
import { StatusLabel } from "@/components/notes/status-label";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { MAX_FONT_SCALE, SPACING } from "@/constants/theme";
import { useClock, type ClockReading } from "@/hooks/device/use-clock";
import { useNoteCaption } from "@/hooks/notes/use-note-caption";
import { createStylesHook } from "@/hooks/ui/use-theme";
import { getNoteStatus, getStatusLabel } from "@/services/notes/note-labels";
import type { ListedNote } from "@/services/notes/note-list";

const COLLAPSED_ROW_COUNT = 2;
const THUMBNAIL_WIDTH = 30;

type OutboxRowProps = { note: ListedNote; clock: ClockReading; hasSeparator: boolean };

function OutboxRow({ note, clock, hasSeparator }: OutboxRowProps): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const { time, accessibleName } = useNoteCaption(note, clock);
  const hasFailed = getNoteStatus(note) === "failed";
  return (
    <View testID="own-note-status" style={[hasSeparator && styles.separator, hasFailed && styles.failedRow]}>
      <Touchable
        aria-label={`${accessibleName}. ${getStatusLabel(getNoteStatus(note))}`}
        onPress={() => navigation.navigate("NoteViewer", { noteId: note.id })}
        style={styles.summary}
      >
        <View style={styles.thumbnail}>
          <NoteImage note={note} variant="thumbnail" />
        </View>
        <View style={styles.labels}>
          <Text variant="label" maxFontSizeMultiplier={MAX_FONT_SCALE.compact}>
            {t(`home.ownNote.${note.kind}`)}
          </Text>
          <Text variant="caption" color="textMuted" maxFontSizeMultiplier={MAX_FONT_SCALE.compact}>
            {time}
          </Text>
        </View>
        <StatusLabel note={note} />
      </Touchable>
      {hasFailed ? <FailedNoteActions note={note} /> : <DelayReason note={note} style={styles.failedRow} />}
    </View>
  );
}

type OutboxCardProps = { notes: readonly ListedNote[] };

/** Notes with a failure come first, because they need a decision or explain the delay. */
export function OutboxCard({ notes }: OutboxCardProps): ReactNode {
  const styles = useStyles();
  const clock = useClock();
  const [isExpanded, setIsExpanded] = useState(false);
  const isFailed = (note: ListedNote): boolean =>
    getNoteStatus(note) === "failed" || Boolean(note.outboxEntry?.failureReason);
  const sortedNotes = [...notes.filter(isFailed), ...notes.filter((note) => !isFailed(note))];
  const hiddenRowCount = notes.length - COLLAPSED_ROW_COUNT;
  return (
    <Card style={styles.card}>
      {sortedNotes.slice(0, isExpanded ? undefined : COLLAPSED_ROW_COUNT).map((note, index) => (
        <OutboxRow key={note.id} note={note} clock={clock} hasSeparator={index > 0} />
      ))}
      {hiddenRowCount > 0 && (
        <View style={styles.separator}>
          <Button
            label={isExpanded ? t("home.showFewer") : t("home.showMore", { count: hiddenRowCount })}
            icon={isExpanded ? "chevron-up" : "chevron-down"}
            variant="text"
            isCompact
            onPress={() => setIsExpanded(!isExpanded)}
          />
        </View>
      )}
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: { paddingVertical: 0 },
  separator: { borderTopWidth: 1, borderTopColor: colors.border },
  failedRow: { paddingBottom: SPACING.md },
  summary: { flexDirection: "row", alignItems: "center", gap: SPACING.md, paddingVertical: SPACING.sm },
  thumbnail: {
    width: THUMBNAIL_WIDTH,
    aspectRatio: NOTE_ASPECT_RATIO,
    borderRadius: 6,
    borderWidth: 1,
    borderColor: colors.border,
    overflow: "hidden",
  },
  labels: { flex: 1 },
}));
