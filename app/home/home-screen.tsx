import { NOTE_ASPECT_RATIO } from "@lovesprig/core";
import { t } from "@lovesprig/locales";
import { useNavigation } from "@react-navigation/native";
import { useState, type ReactNode } from "react";
import { RefreshControl, ScrollView, StyleSheet, View } from "react-native";

import { EmptyNote } from "@/components/home/empty-note";
import { HomeNote, NOTE_FOOTER_HEIGHT } from "@/components/home/home-note";
import { HomePrompts } from "@/components/home/home-prompts";
import { NextNoteButton } from "@/components/home/next-note-button";
import { OwnNoteStatus, UnsentNotes } from "@/components/home/own-note-status";
import { ScheduleSummary } from "@/components/home/schedule-summary";
import { SummaryCards } from "@/components/home/summary-cards";
import { ReplySheet } from "@/components/replies/reply-sheet";
import { ConnectionBanner } from "@/components/sync/connection-banner";
import { SyncPlaceholder } from "@/components/sync/sync-placeholder";
import { Button, IconButton } from "@/components/ui/button";
import { Header } from "@/components/ui/header";
import { Screen } from "@/components/ui/screen";
import { SPACING } from "@/constants/theme";
import { useCouple } from "@/hooks/couple/use-couple";
import { useClock } from "@/hooks/device/use-clock";
import { useIsScreenVisible } from "@/hooks/device/use-is-screen-visible";
import { useHomeNote } from "@/hooks/notes/use-home-note";
import { useCachedNote } from "@/hooks/notes/use-notes";
import { useManualRefresh } from "@/hooks/sync/use-manual-refresh";
import { useResource } from "@/hooks/sync/use-resource";
import { useContentWidth } from "@/hooks/ui/use-content-width";
import { formatPartnerTime } from "@/services/formatting/format-partner-time";

/** The note yields height to keep its footer and the notices in view. Below this, the screen scrolls instead. */
const MIN_NOTE_HEIGHT = 240;
const SCROLL_THROTTLE_MS = 100;

export function HomeScreen(): ReactNode {
  const navigation = useNavigation();
  const partnerTime = formatPartnerTime(useCouple().couple.partner, useClock());
  const feed = useResource("feed");
  const refreshProps = useManualRefresh();
  const width = useContentWidth();
  const isScreenVisible = useIsScreenVisible();
  const [isNoteInViewport, setIsNoteInViewport] = useState(true);
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const [noticesHeight, setNoticesHeight] = useState(0);
  const [repliedNoteId, setRepliedNoteId] = useState<string | null>(null);
  const { note, remainingCount, showNextNote } = useHomeNote();
  const repliedNote = useCachedNote(repliedNoteId);
  const noteHeight = Math.min(
    width / NOTE_ASPECT_RATIO + NOTE_FOOTER_HEIGHT,
    Math.max(MIN_NOTE_HEIGHT, viewportHeight - noticesHeight),
  );

  function renderContent(): ReactNode {
    if (!feed)
      return (
        <>
          <SyncPlaceholder />
          <UnsentNotes />
        </>
      );
    return (
      <>
        <View style={!note && styles.emptyNote}>
          {note ? (
            <View style={{ height: noteHeight }}>
              <HomeNote note={note} isVisible={isScreenVisible && isNoteInViewport} onReply={setRepliedNoteId} />
              {showNextNote && <NextNoteButton remainingCount={remainingCount} onPress={showNextNote} />}
            </View>
          ) : (
            <EmptyNote />
          )}
          <View onLayout={({ nativeEvent }) => setNoticesHeight(nativeEvent.layout.height)} style={styles.notices}>
            {/* Gives the first notice, if there is one, its gap from the note. */}
            <View />
            <UnsentNotes />
            <ScheduleSummary />
            <HomePrompts />
          </View>
        </View>
        <SummaryCards />
      </>
    );
  }

  return (
    <Screen>
      <Header
        title={t("common.appName")}
        subtitle={partnerTime ?? undefined}
        left={(!feed || feed.latestNote) && <OwnNoteStatus />}
        right={
          <IconButton
            icon="settings"
            label={t("home.settings")}
            color="textMuted"
            onPress={() => navigation.navigate("Settings")}
          />
        }
      />
      <ConnectionBanner />
      <ScrollView
        refreshControl={<RefreshControl {...refreshProps} />}
        onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
        scrollEventThrottle={SCROLL_THROTTLE_MS}
        onScroll={({ nativeEvent }) => setIsNoteInViewport(nativeEvent.contentOffset.y < MIN_NOTE_HEIGHT / 2)}
        contentContainerStyle={styles.scrollContent}
      >
        <View style={[styles.column, { width }]}>{renderContent()}</View>
      </ScrollView>
      <View style={[styles.actions, { width }]}>
        <Button
          label={t("home.draw")}
          icon="brush"
          onPress={() => navigation.navigate("Canvas")}
          style={styles.action}
        />
        <Button
          label={t("home.photo")}
          icon="camera"
          variant="secondary"
          onPress={() => navigation.navigate("Photo")}
          style={styles.action}
        />
      </View>
      {repliedNote && <ReplySheet note={repliedNote} onClose={() => setRepliedNoteId(null)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  scrollContent: { flexGrow: 1, alignItems: "center" },
  column: { flexGrow: 1, gap: SPACING.md },
  emptyNote: { flexGrow: 1 },
  notices: { gap: SPACING.md },
  action: { flex: 1, paddingHorizontal: SPACING.xs },
  actions: { flexDirection: "row", gap: SPACING.md, alignSelf: "center", paddingVertical: SPACING.sm },
});
