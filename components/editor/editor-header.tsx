import { hasRequiredContent } from "@lovesprig/core";
import { t } from "@lovesprig/locales";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import { Button, IconButton } from "@/components/ui/button";
import { ConfirmDialog } from "@/components/ui/dialog";
import { CloseButton } from "@/components/ui/header";
import { useStore } from "@/hooks/ui/use-store";
import { isVisuallyBlank } from "@/services/editor/note-visibility";
import type { NoteEditor } from "@/services/editor/NoteEditor";

type EditorHeaderProps = { editor: NoteEditor; isSending: boolean; onSend: () => unknown; onOpenOptions: () => void };

/** The contents of the header while no text is typed. */
export function EditorHeader({ editor, isSending, onSend, onOpenOptions }: EditorHeaderProps): ReactNode {
  const { draft, undoStack, redoStack, isLocked } = useStore(editor.document.state);
  const [isConfirmingSend, setIsConfirmingSend] = useState(false);
  return (
    <>
      <View style={styles.group}>
        <CloseButton />
        <IconButton icon="options" label={t("editor.sheet.options")} disabled={isLocked} onPress={onOpenOptions} />
      </View>
      <View style={styles.group}>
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
      </View>
      <Button
        isCompact
        label={t("editor.send")}
        icon="paper-plane"
        disabled={!hasRequiredContent(draft)}
        isLoading={isSending}
        onPress={() => (isVisuallyBlank(draft) ? setIsConfirmingSend(true) : onSend())}
      />
      {isConfirmingSend && (
        <ConfirmDialog
          icon="eye-off"
          title={t("editor.blankNoteQuestion")}
          message={t("editor.blankNoteMessage")}
          confirmLabel={t("editor.sendAnyway")}
          cancelLabel={t("common.keepEditing")}
          onConfirm={() => {
            setIsConfirmingSend(false);
            onSend();
          }}
          onClose={() => setIsConfirmingSend(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ group: { flexDirection: "row" } });
