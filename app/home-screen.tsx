import { NOTE_ASPECT_RATIO } from "@lovesprig/core";
import { useNavigation } from "@react-navigation/native";
import { type ReactNode, useState } from "react";
import { RefreshControl, ScrollView, StyleSheet, View } from "react-native";

import { ConnectionBanner } from "@/components/connection-banner";
import { NextDateCard } from "@/components/dates/next-date-card";
import { EmptyNote } from "@/components/notes/home/empty-note";
import { OwnNoteStatus, UnsentNotes } from "@/components/notes/home/own-note-status";
import { BYLINE_HEIGHT, PartnerNote } from "@/components/notes/home/partner-note";
import { PlantCard } from "@/components/plant/plant-card";
import { SyncPlaceholder } from "@/components/sync-placeholder";
import { Button, IconButton } from "@/components/ui/button";
import { Header } from "@/components/ui/header";
import { Screen } from "@/components/ui/screen";
import { HomePrompts } from "@/components/widgets/home-prompts";
import { SPACING } from "@/constants/theme";
import { useClock } from "@/hooks/use-clock";
import { useContentWidth } from "@/hooks/use-content-width";
import { useCouple } from "@/hooks/use-couple";
import { useIsScreenVisible } from "@/hooks/use-is-screen-visible";
import { useManualRefresh } from "@/hooks/use-manual-refresh";
import { useResource } from "@/hooks/use-resource";
import { formatPartnerTime } from "@/services/format-partner-time";

/** The note takes the height that the other content leaves. Below this, the screen scrolls instead. */
const MIN_NOTE_HEIGHT = 270;
const SCROLL_THROTTLE_MS = 100;

export function HomeScreen(): ReactNode {
  const navigation = useNavigation();
  const partnerTime = formatPartnerTime(useCouple().couple.partner, useClock());
  const feed = useResource("feed");
  const refreshProps = useManualRefresh();
  const width = useContentWidth();
  const isScreenVisible = useIsScreenVisible();
  const [isNoteInViewport, setIsNoteInViewport] = useState(true);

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
        {feed.latestNote ? (
          <View style={[styles.note, { maxHeight: width / NOTE_ASPECT_RATIO + BYLINE_HEIGHT }]}>
            <PartnerNote note={feed.latestNote} isVisible={isScreenVisible && isNoteInViewport} />
          </View>
        ) : (
          <EmptyNote />
        )}
        <UnsentNotes />
        <View style={[styles.row, styles.summaries]}>
          <PlantCard />
          <NextDateCard />
        </View>
        <HomePrompts />
      </>
    );
  }

  return (
    <Screen>
      <Header
        title="Lovesprig"
        subtitle={partnerTime ?? undefined}
        left={<OwnNoteStatus />}
        right={
          <IconButton
            icon="settings"
            label="Settings"
            color="textMuted"
            onPress={() => navigation.navigate("Settings")}
          />
        }
      />
      <ConnectionBanner />
      <ScrollView
        refreshControl={<RefreshControl {...refreshProps} />}
        scrollEventThrottle={SCROLL_THROTTLE_MS}
        onScroll={({ nativeEvent }) => setIsNoteInViewport(nativeEvent.contentOffset.y < MIN_NOTE_HEIGHT / 2)}
        contentContainerStyle={styles.scrollContent}
      >
        <View style={[styles.column, { width }]}>{renderContent()}</View>
      </ScrollView>
      <View style={[styles.row, styles.actions, { width }]}>
        <Button label="Draw" icon="brush" onPress={() => navigation.navigate("Canvas")} style={styles.action} />
        <Button
          label="Photo"
          icon="camera"
          variant="secondary"
          onPress={() => navigation.navigate("Photo")}
          style={styles.action}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  scrollContent: { flexGrow: 1, alignItems: "center" },
  column: { flexGrow: 1, gap: SPACING.md },
  note: { flexGrow: 1, height: MIN_NOTE_HEIGHT },
  row: { flexDirection: "row", gap: SPACING.md },
  summaries: { flexWrap: "wrap" },
  action: { flex: 1, paddingHorizontal: SPACING.xs },
  actions: { alignSelf: "center", paddingVertical: SPACING.sm },
});
