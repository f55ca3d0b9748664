import { t } from "@lovesprig/locales";
import { useIsFocused, useNavigation } from "@react-navigation/native";
import { useState, type ReactNode } from "react";
import { RefreshControl } from "react-native";

import { WaitingNoteCard } from "@/components/schedule/waiting-note-card";
import { DIALOG_BY_ACTION, type WaitingNoteAction } from "@/components/schedule/waiting-note-dialogs";
import { ConnectionBanner } from "@/components/sync/connection-banner";
import { EmptyState } from "@/components/ui/empty-state";
import { BackButton, Header } from "@/components/ui/header";
import { Screen, ScrollContent } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { useCouple } from "@/hooks/couple/use-couple";
import { useClock } from "@/hooks/device/use-clock";
import { useWaitingNotes } from "@/hooks/schedule/use-schedule";
import { useManualRefresh } from "@/hooks/sync/use-manual-refresh";

export function ScheduledScreen(): ReactNode {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const clock = useClock();
  const refreshProps = useManualRefresh();
  const partnerName = useCouple().couple.partner.displayName;
  const notes = useWaitingNotes();
  const [selection, setSelection] = useState<{ noteId: string; action: WaitingNoteAction } | null>(null);
  // A dialog closes by itself when its note is delivered, or cancelled on another phone.
  const selectedNote = notes.find(({ id }) => id === selection?.noteId);
  const ActionDialog = selection && DIALOG_BY_ACTION[selection.action];

  return (
    <Screen>
      <Header title={t("schedule.title")} left={<BackButton />} />
      <ConnectionBanner />
      <ScrollContent refreshControl={<RefreshControl {...refreshProps} />}>
        {notes.map((note) => (
          <WaitingNoteCard
            key={note.id}
            note={note}
            clock={clock}
            onAction={(action) => setSelection({ noteId: note.id, action })}
          />
        ))}
        {notes.length > 0 ? (
          <Text variant="caption" color="textMuted" align="center">
            {t("schedule.privacyNotice", { partnerName })}
          </Text>
        ) : (
          <EmptyState
            icon="time"
            title={t("schedule.emptyTitle")}
            message={t("schedule.emptyMessage", { partnerName })}
            action={{ label: t("home.draw"), icon: "brush", onPress: () => navigation.navigate("Canvas") }}
          />
        )}
      </ScrollContent>
      {ActionDialog && selectedNote && isFocused && (
        <ActionDialog note={selectedNote} onClose={() => setSelection(null)} />
      )}
    </Screen>
  );
}
