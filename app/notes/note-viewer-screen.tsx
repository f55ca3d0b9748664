import type { Stroke } from "@lovesprig/core";
import { t } from "@lovesprig/locales";
import { useCallback, useEffect, useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { MissingNote } from "@/components/notes/missing-note";
import { NotePage } from "@/components/notes/note-page";
import { NotePager, type PageStep } from "@/components/notes/note-pager";
import { NoteToolbar } from "@/components/notes/note-toolbar";
import { ReplySheet } from "@/components/replies/reply-sheet";
import { IconButton } from "@/components/ui/button";
import { BackButton, Header } from "@/components/ui/header";
import { Screen, ScrollContent } from "@/components/ui/screen";
import { SIZES, SPACING } from "@/constants/theme";
import { useClock } from "@/hooks/device/use-clock";
import { useIsScreenVisible } from "@/hooks/device/use-is-screen-visible";
import type { StackScreenProps } from "@/hooks/navigation/routes";
import { EMPTY_FILTER } from "@/hooks/notes/use-filtered-notes";
import type { FilteredPages } from "@/hooks/notes/use-filtered-pages";
import { useNoteCaption } from "@/hooks/notes/use-note-caption";
import { useOlderNotes } from "@/hooks/notes/use-older-notes";
import { useViewedNote } from "@/hooks/notes/use-viewed-note";
import { useAnnouncement } from "@/hooks/ui/use-announcement";
import type { ListedNote } from "@/services/notes/note-list";

/** Older notes load when at most this many remain after the current one. */
const PAGING_THRESHOLD = 5;

type NoteHeaderProps = { note: ListedNote };

/** Announces `note` on mount, because the screen reader's focus stays on the button that selected it. */
function NoteHeader({ note }: NoteHeaderProps): ReactNode {
  const { authorLabel, time, accessibleName } = useNoteCaption(note, useClock());
  const [initialName] = useState(accessibleName);
  useAnnouncement(initialName);
  return <Header title={authorLabel} subtitle={time} left={<BackButton />} />;
}

type NoteViewerProps = {
  notes: readonly ListedNote[];
  pages: FilteredPages | null;
  note: ListedNote;
  onSelect: (noteId: string) => void;
  onRemove: () => void;
};

function NoteViewer({ notes, pages, note, onSelect, onRemove }: NoteViewerProps): ReactNode {
  const isScreenVisible = useIsScreenVisible();
  const [pageNumber, setPageNumber] = useState(0);
  const [requestedReplay, setRequestedReplay] = useState<{ id: string; strokes: Stroke[] } | null>(null);
  if (requestedReplay && requestedReplay.id !== note.id) setRequestedReplay(null);
  const [repliedNoteId, setRepliedNoteId] = useState<string | null>(null);
  const repliedNote = notes.find(({ id }) => id === repliedNoteId);
  const index = notes.indexOf(note);
  const remainingCount = notes.length - 1 - index;
  useOlderNotes(remainingCount <= PAGING_THRESHOLD, pages);

  function stepPage(step: PageStep): void {
    const targetNote = notes[index + step];
    if (!targetNote) return;
    setPageNumber(pageNumber + step);
    onSelect(targetNote.id);
  }

  return (
    <Screen>
      <NoteHeader key={note.id} note={note} />
      <NotePager
        notes={notes}
        index={index}
        pageNumber={pageNumber}
        onStep={stepPage}
        renderPage={(pageNote, isCurrent, pageHeight) => (
          <NotePage
            note={pageNote}
            pageHeight={pageHeight}
            onRemove={onRemove}
            onReply={() => setRepliedNoteId(pageNote.id)}
            isVisible={isCurrent && isScreenVisible}
            requestedReplay={isCurrent ? requestedReplay?.strokes : null}
            onReplayEnd={() => setRequestedReplay(null)}
          />
        )}
      />
      <View style={styles.controls}>
        <IconButton
          icon="arrow-back"
          label={t("notes.previousNote")}
          disabled={index === 0}
          onPress={() => stepPage(-1)}
          style={styles.stepButton}
        />
        <NoteToolbar
          key={note.id}
          note={note}
          onReplay={(strokes) => setRequestedReplay({ id: note.id, strokes })}
          onRemove={onRemove}
        />
        <IconButton
          icon="arrow-forward"
          label={t("notes.nextNote")}
          disabled={remainingCount === 0}
          onPress={() => stepPage(1)}
          style={styles.stepButton}
        />
      </View>
      {repliedNote && <ReplySheet note={repliedNote} onClose={() => setRepliedNoteId(null)} />}
    </Screen>
  );
}

/** The route's `noteId` is the only record of the current note, so a link can change it while the screen is open. */
export function NoteViewerScreen({ navigation, route }: StackScreenProps<"NoteViewer">): ReactNode {
  const { noteId, filter = EMPTY_FILTER } = route.params;
  const selectNote = useCallback((nextNoteId: string) => navigation.setParams({ noteId: nextNoteId }), [navigation]);
  const { notes, pages, note, isLastNoteRemoved, lookup, expectRemoval } = useViewedNote(noteId, filter, selectNote);
  useEffect(() => {
    if (isLastNoteRemoved) navigation.goBack();
  }, [isLastNoteRemoved, navigation]);

  if (note)
    return <NoteViewer notes={notes} pages={pages} note={note} onSelect={selectNote} onRemove={expectRemoval} />;
  return (
    <Screen>
      <Header title={t("notes.note")} left={<BackButton />} />
      <ScrollContent contentContainerStyle={styles.missingNote}>
        {!isLastNoteRemoved && <MissingNote noteId={noteId} {...lookup} />}
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: {
    width: "100%",
    maxWidth: SIZES.contentWidth,
    alignSelf: "center",
    flexDirection: "row",
    padding: SPACING.sm,
  },
  stepButton: { height: SIZES.button },
  missingNote: { justifyContent: "center" },
});
