import { hasRequiredContent, type NoteOptions } from "@lovesprig/core";
import { t } from "@lovesprig/locales";
import { useState, type ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { SendLaterButton } from "@/components/schedule/send-later-button";
import { Button, IconButton } from "@/components/ui/button";
import { ConfirmDialog } from "@/components/ui/dialog";
import { CloseButton } from "@/components/ui/header";
import { SIZES } from "@/constants/theme";
import { useStore } from "@/hooks/ui/use-store";
import { isVisuallyBlank } from "@/services/editor/note-visibility";
import type { NoteEditor } from "@/services/editor/NoteEditor";

type EditorHeaderProps = {
  editor: NoteEditor;
  isSending: boolean;
  onSend: (options?: NoteOptions) => unknown;
  onOpenOptions: () => void;
};

/** The contents of the header while no text is typed. */
export function EditorHeader({ editor, isSending, onSend, onOpenOptions }: EditorHeaderProps): ReactNode {
  const { draft, undoStack, redoStack, isLocked } = useStore(editor.document.state);
  const [isConfirmingSend, setIsConfirmingSend] = useState(false);
  const isNarrow = useWindowDimensions().width < SIZES.narrowWindowWidth;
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
      <View style={styles.group}>
        {!editor.isShared && (
          <SendLaterButton
            draft={draft}
            disabled={!hasRequiredContent(draft) || isSending}
            onSelect={(deliverAt) => onSend({ deliverAt })}
          />
        )}
        <Button
          isCompact
          label={t("editor.send")}
          {...(isNarrow ? { maxFontScale: 1 } : { icon: "paper-plane" })}
          disabled={!hasRequiredContent(draft)}
          isLoading={isSending}
          onPress={() => (isVisuallyBlank(draft) ? setIsConfirmingSend(true) : onSend())}
        />
      </View>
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
