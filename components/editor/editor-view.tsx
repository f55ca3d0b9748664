import { hasRequiredContent, NOTE_ASPECT_RATIO } from "@lovesprig/core";
import { useIsFocused } from "@react-navigation/native";
import { useEffect, useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { NoteArea } from "@/components/drawing/note-area";
import { DiscardGuard } from "@/components/forms/discard-guard";
import { NightHint } from "@/components/schedule/night-hint";
import { Screen } from "@/components/ui/screen";
import { SIZES, SPACING } from "@/constants/theme";
import { usePendingText } from "@/hooks/editor/use-pending-text";
import { useSendNote } from "@/hooks/editor/use-send-note";
import { useStore } from "@/hooks/ui/use-store";

import { DrawingSurface } from "./drawing-surface";
import { EditorHeader } from "./editor-header";
import { EditorNotice } from "./editor-notice";
import { EditorSheet, type EditorProps, type SheetName } from "./editor-sheet";
import { EmptyCanvasHint } from "./empty-canvas-hint";
import { Toolbar } from "./toolbar";
import { TypingHeader, TypingToolbar } from "./typing-controls";

/** What the shared canvas adds to the screen. */
type SharedParts = {
  presence: ReactNode;
  partnerInk: ReactNode;
  /** Waits while a sheet is open or a text is typed. */
  dialog: ReactNode;
  renderOverlay: (noteWidth: number, isEmpty: boolean) => ReactNode;
};

/** The editing screen of a drawing, a cropped photo or the shared canvas. */
export function EditorView({ sharedParts, ...props }: EditorProps & { sharedParts?: SharedParts }): ReactNode {
  const { editor } = props;
  const { draft, isLocked, hasSaveFailed } = useStore(editor.document.state);
  const pendingText = usePendingText(editor);
  const { status, sendNote } = useSendNote(editor);
  const [sheetName, setSheetName] = useState<SheetName | null>(null);
  // A sheet would stay above a screen that a link opens.
  const isSheetVisible = useIsFocused() && (sheetName !== null || draft.pendingInput?.target === "description");
  const isEmptyCanvas = draft.kind === "drawing" && !hasRequiredContent(draft) && !pendingText;

  useEffect(() => () => editor.finishInteraction(), [editor]);

  return (
    <Screen style={isLocked && styles.lockedScreen}>
      <View style={styles.header}>
        {pendingText ? (
          <TypingHeader editor={editor} text={pendingText.text} />
        ) : (
          <EditorHeader
            editor={editor}
            isSending={status === "sending"}
            onSend={sendNote}
            onOpenOptions={() => setSheetName("options")}
          />
        )}
      </View>
      <View style={styles.content}>
        {!pendingText && sharedParts?.presence}
        <NoteArea
          focusedBand={pendingText && { center: pendingText.text.y, height: pendingText.size.y * NOTE_ASPECT_RATIO }}
        >
          {(width, visibleRange) => (
            <>
              <DrawingSurface
                editor={editor}
                width={width}
                visibleRange={visibleRange}
                partnerInk={sharedParts?.partnerInk}
              />
              {sharedParts?.renderOverlay(width, isEmptyCanvas)}
              {isEmptyCanvas && !sharedParts && (
                <EmptyCanvasHint editor={editor} noteWidth={width} onOpenSheet={setSheetName} />
              )}
              <EditorNotice editor={editor} hasSendFailed={status === "failed"} />
            </>
          )}
        </NoteArea>
        {pendingText ? (
          <TypingToolbar editor={editor} text={pendingText.text} />
        ) : (
          <Toolbar editor={editor} onOpenSheet={setSheetName} />
        )}
        <NightHint
          isReply={Boolean(draft.replyToId)}
          canSend={!sharedParts && hasRequiredContent(draft) && !pendingText && !hasSaveFailed && status === "idle"}
        />
      </View>
      {isSheetVisible && <EditorSheet {...props} sheetName={sheetName} onChangeSheet={setSheetName} />}
      {!isSheetVisible && !pendingText && sharedParts?.dialog}
      <DiscardGuard hasUnsavedChanges={hasSaveFailed && !isLocked} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  lockedScreen: { pointerEvents: "none" },
  header: {
    height: SIZES.header,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    paddingRight: SPACING.md,
  },
  content: {
    flex: 1,
    width: "100%",
    maxWidth: SIZES.contentWidth,
    alignSelf: "center",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingBottom: SPACING.xs,
  },
});
