import { hasRequiredContent } from "@lovesprig/core";
import { t } from "@lovesprig/locales";
import { useIsFocused } from "@react-navigation/native";
import { useEffect, useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { NoteArea } from "@/components/drawing/note-area";
import { DiscardGuard } from "@/components/forms/discard-guard";
import { Button, IconButton } from "@/components/ui/button";
import { CloseButton } from "@/components/ui/header";
import { Screen } from "@/components/ui/screen";
import { SIZES, SPACING } from "@/constants/theme";
import { useSendNote } from "@/hooks/editor/use-send-note";
import { useStore } from "@/hooks/ui/use-store";

import { DrawingSurface } from "./drawing-surface";
import { EditorDialog, type EditorDialogProps } from "./editor-dialog";
import { EditorNotice } from "./editor-notice";
import { EmptyCanvasHint } from "./empty-canvas-hint";
import { Toolbar } from "./toolbar";

/** The editing screen of a drawing or a cropped photo. */
export function EditorView(props: EditorDialogProps): ReactNode {
  const { editor } = props;
  const { draft, undoStack, redoStack, isLocked, hasSaveFailed } = useStore(editor.document.state);
  const { status, sendNote } = useSendNote(editor);
  const [areOptionsOpen, setAreOptionsOpen] = useState(false);
  // A dialog would stay above a screen that a link opens.
  const isDialogVisible = useIsFocused() && (areOptionsOpen || draft.pendingInput !== undefined);
  const canSend = hasRequiredContent(draft);

  useEffect(() => () => editor.finishInteraction(), [editor]);

  return (
    <Screen style={isLocked && styles.lockedScreen}>
      <View style={styles.header}>
        <View style={styles.headerSide}>
          <CloseButton />
          <IconButton
            icon="options"
            label={t("editor.noteOptions")}
            disabled={isLocked}
            onPress={() => setAreOptionsOpen(true)}
          />
        </View>
        <IconButton
          icon="arrow-undo"
          label={t("editor.undo")}
          disabled={undoStack.length === 0}
          onPress={() => editor.undoEdit()}
        />
        <IconButton
          icon="arrow-redo"
          label={t("editor.redo")}
          disabled={redoStack.length === 0}
          onPress={() => editor.redoEdit()}
        />
        <View style={[styles.headerSide, styles.headerEnd]}>
          <Button
            isCompact
            label={t("editor.send")}
            icon="paper-plane"
            disabled={!canSend}
            isLoading={status === "sending"}
            onPress={sendNote}
            style={styles.sendButton}
          />
        </View>
      </View>
      <View style={styles.content}>
        <NoteArea>
          {(width) => (
            <>
              <DrawingSurface editor={editor} width={width} />
              {draft.kind === "drawing" && !canSend && <EmptyCanvasHint editor={editor} />}
              <EditorNotice editor={editor} hasSendFailed={status === "failed"} />
            </>
          )}
        </NoteArea>
        <Toolbar editor={editor} />
      </View>
      {isDialogVisible && <EditorDialog {...props} onCloseOptions={() => setAreOptionsOpen(false)} />}
      <DiscardGuard hasUnsavedChanges={hasSaveFailed && !isLocked} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  lockedScreen: { pointerEvents: "none" },
  header: { height: SIZES.header, flexDirection: "row", alignItems: "center", paddingHorizontal: SPACING.sm },
  headerSide: { flex: 1, flexDirection: "row" },
  headerEnd: { justifyContent: "flex-end" },
  sendButton: { marginRight: SPACING.xs },
  content: {
    flex: 1,
    width: "100%",
    maxWidth: SIZES.contentWidth,
    alignSelf: "center",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingBottom: SPACING.md,
  },
});
