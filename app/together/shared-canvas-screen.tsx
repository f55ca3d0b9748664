import { t } from "@lovesprig/locales";
import { useIsFocused } from "@react-navigation/native";
import type { ReactNode } from "react";

import { EditorView } from "@/components/editor/editor-view";
import { CanvasProblemNotice, PresenceLine, SharedCanvasHint } from "@/components/together/canvas-status";
import { FinishedNoteDialog } from "@/components/together/finished-note-dialog";
import { PartnerLines } from "@/components/together/partner-lines";
import { TouchMarkers } from "@/components/together/touch-markers";
import { EmptyState } from "@/components/ui/empty-state";
import { CloseButton, Header } from "@/components/ui/header";
import { Screen } from "@/components/ui/screen";
import { useFinishedNote } from "@/hooks/together/use-finished-note";
import { useCanvasSession } from "@/hooks/together/use-shared-canvas";
import type { CanvasSession } from "@/services/together/CanvasSession";

function SharedCanvas({ session }: { session: CanvasSession }): ReactNode {
  const isFocused = useIsFocused();
  const { note, dismissNote } = useFinishedNote();
  return (
    <EditorView
      editor={session.editor}
      sharedParts={{
        presence: <PresenceLine session={session} />,
        partnerInk: <PartnerLines partnerInk={session.partnerInk} />,
        dialog: note && isFocused && <FinishedNoteDialog note={note} onClose={dismissNote} />,
        renderOverlay: (noteWidth, isEmpty) => (
          <>
            {isEmpty && <SharedCanvasHint session={session} noteWidth={noteWidth} />}
            <TouchMarkers session={session} noteWidth={noteWidth} />
            <CanvasProblemNotice session={session} />
          </>
        ),
      }}
    />
  );
}

export function SharedCanvasScreen(): ReactNode {
  const { session, isError, openSession } = useCanvasSession();
  if (session) return <SharedCanvas session={session} />;
  if (!isError) return <Screen aria-busy />;
  return (
    <Screen>
      <Header title={t("together.title")} left={<CloseButton />} />
      <EmptyState
        icon="people"
        title={t("errors.unknown")}
        action={{ label: t("common.tryAgain"), onPress: openSession }}
      />
    </Screen>
  );
}
