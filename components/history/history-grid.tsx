import { isFilterEmpty, type NoteFilter } from "@lovesprig/core";
import { useNavigation, useScrollToTop } from "@react-navigation/native";
import { useCallback, useEffect, useMemo, useRef, useState, type ReactElement, type ReactNode } from "react";
import { FlatList, Keyboard, RefreshControl, StyleSheet, View } from "react-native";

import { Text } from "@/components/ui/text";
import { MAX_FONT_SCALE, SPACING } from "@/constants/theme";
import { useClock } from "@/hooks/device/use-clock";
import { useFilteredNotes } from "@/hooks/notes/use-filtered-notes";
import { useOlderNotes } from "@/hooks/notes/use-older-notes";
import { useManualRefresh } from "@/hooks/sync/use-manual-refresh";
import { useContentWidth } from "@/hooks/ui/use-content-width";
import { HISTORY_COLUMN_COUNT, listHistoryRows, type HistoryRow } from "@/services/history/history-rows";

import { EmptyHistory, NoMatches } from "./empty-history";
import { HistoryFooter } from "./history-footer";
import { getTileHeight, NoteTile } from "./note-tile";
import { OnThisDay } from "./on-this-day";

const HEADING_HEIGHT = 40;
const TILE_GAP = SPACING.sm;
const RENDER_BATCH_ROW_COUNT = 5;
/** In viewport heights. The next page loads once the last row is within it. */
const RENDER_WINDOW_SIZE = 5;

type RowLayout = { index: number; offset: number; length: number };

/** Known row positions let the list scroll any distance without measuring. */
function computeRowLayouts(rows: readonly HistoryRow[], tileWidth: number, headerHeight: number): RowLayout[] {
  let endOffset = headerHeight;
  return rows.map(({ type }, index) => {
    const length = type === "heading" ? HEADING_HEIGHT : getTileHeight(tileWidth) + TILE_GAP;
    endOffset += length;
    return { index, offset: endOffset - length, length };
  });
}

/** `onEndReached` misses a jump to the end, and a page that adds no row. */
function EndMarker({ noteId, onMount }: { noteId: string; onMount: (noteId: string) => void }): null {
  useEffect(() => onMount(noteId), [noteId, onMount]);
  return null;
}

type HistoryGridProps = { filter: NoteFilter; onClearFilter: () => void };

export function HistoryGrid({ filter, onClearFilter }: HistoryGridProps): ReactNode {
  const navigation = useNavigation();
  const clock = useClock();
  const refreshProps = useManualRefresh();
  const isFiltered = !isFilterEmpty(filter);
  const { notes, lockedNoteCount, pages } = useFilteredNotes(filter);
  const [headerHeight, setHeaderHeight] = useState(0);
  const listRef = useRef<FlatList<HistoryRow>>(null);
  useScrollToTop(listRef);
  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [filter]);

  // Paging is requested while the oldest note is the one at which the user reached the end.
  const oldestNoteId = notes.at(-1)?.id;
  const [endNoteId, setEndNoteId] = useState<string>();
  const olderNotes = useOlderNotes(!oldestNoteId || endNoteId === oldestNoteId, pages);

  const width = useContentWidth();
  const tileWidth = (width - (HISTORY_COLUMN_COUNT - 1) * TILE_GAP) / HISTORY_COLUMN_COUNT;
  const rows = useMemo(() => listHistoryRows(notes, clock.timeZone), [notes, clock.timeZone]);
  const layouts = useMemo(() => computeRowLayouts(rows, tileWidth, headerHeight), [rows, tileWidth, headerHeight]);
  const openNote = useCallback(
    (noteId: string) => {
      Keyboard.dismiss();
      navigation.navigate("NoteViewer", { noteId, ...(isFiltered && { filter }) });
    },
    [navigation, isFiltered, filter],
  );

  function renderEmptyState(): ReactElement | null {
    if (!isFiltered) return <EmptyHistory hasLockedNotes={lockedNoteCount > 0} />;
    return olderNotes.hasOlderNotes && !olderNotes.error ? null : (
      <NoMatches hasSearchText={filter.searchText !== undefined} onClearFilter={onClearFilter} />
    );
  }

  function renderRow({ item: row, index }: { item: HistoryRow; index: number }): ReactElement {
    return row.type === "heading" ? (
      <View style={styles.heading}>
        <Text variant="heading" role="heading" maxFontSizeMultiplier={MAX_FONT_SCALE.compact}>
          {row.title}
        </Text>
      </View>
    ) : (
      <View style={styles.tiles}>
        {row.notes.map((note) => (
          <NoteTile key={note.id} note={note} width={tileWidth} clock={clock} onPress={openNote} />
        ))}
        {index === rows.length - 1 && oldestNoteId && <EndMarker noteId={oldestNoteId} onMount={setEndNoteId} />}
      </View>
    );
  }

  return (
    <FlatList
      ref={listRef}
      testID="history-grid"
      data={rows}
      renderItem={renderRow}
      getItemLayout={(_rows, index) => layouts[index] ?? { index, offset: 0, length: 0 }}
      initialNumToRender={RENDER_BATCH_ROW_COUNT}
      maxToRenderPerBatch={RENDER_BATCH_ROW_COUNT}
      windowSize={RENDER_WINDOW_SIZE}
      refreshControl={<RefreshControl {...refreshProps} />}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={Keyboard.dismiss}
      ListHeaderComponent={
        <View onLayout={({ nativeEvent }) => setHeaderHeight(nativeEvent.layout.height)}>
          {!isFiltered && <OnThisDay />}
        </View>
      }
      ListEmptyComponent={renderEmptyState()}
      ListFooterComponent={<HistoryFooter {...olderNotes} lockedNoteCount={lockedNoteCount} />}
      contentContainerStyle={[styles.content, { width }]}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, alignSelf: "center", paddingBottom: SPACING.lg },
  heading: { height: HEADING_HEIGHT, justifyContent: "center", paddingHorizontal: SPACING.xs },
  tiles: { flexDirection: "row", gap: TILE_GAP, paddingBottom: TILE_GAP },
});
